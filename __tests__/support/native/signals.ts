import { files } from './files';

/** What the phone has done to mark verdicts. */
export const signals = {
  /** The files that react-native-nitro-sound has played. */
  chimes: [] as string[],
  haptics: [] as string[],
  reset: () => void Object.assign(signals, { chimes: [], haptics: [] }),
};

export async function startPlayer(path: string) {
  if (!files.contents.has(path)) throw new Error(`Audio file does not exist at path: ${path}`);
  signals.chimes.push(path);
  return path;
}

/** The native half of react-native-haptic-feedback. */
export const nativeHaptics = { trigger: (type: string) => void signals.haptics.push(type) };
