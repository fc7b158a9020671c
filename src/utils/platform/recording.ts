import { AppState } from 'react-native';

import { audio } from './audio';
import { microphone } from './microphone';
import type { Capture, Take } from './types';

export const LONGEST_TAKE_MS = 30_000;

export type RecordingProblem = 'refused' | 'unavailable' | 'empty';

export type RecordingState =
  | { status: 'idle' | 'starting' | 'recording' }
  /** A take is cut short by a call, by another sound, or by the app going to the background. */
  | { status: 'recorded'; url: string; wasCutShort: boolean }
  | { status: 'failed'; problem: RecordingProblem };

export interface Recording {
  stop(): void;
  /** Stops it and erases its take. The listener hears no more. */
  discard(): void;
}

type Ending = 'stopped' | 'cutShort';

/** Ends a recording at the time limit or in the background, until the returned function is called. */
function enforceLimits(end: (how: Ending) => void): () => void {
  const timer = setTimeout(() => end('stopped'), LONGEST_TAKE_MS);
  const follow = (state: string) => state === 'background' && end('cutShort');
  const subscription = AppState.addEventListener('change', follow);
  follow(AppState.currentState);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Records one take. The player is silent meanwhile, and the next sound or recording ends it. */
export function record(listener: (state: RecordingState) => void): Recording {
  let ending: Ending | undefined;
  let isDiscarded = false;
  let take: Take | undefined;
  let onEnd: (() => void) | undefined;

  const report = (state: RecordingState) => isDiscarded || listener(state);

  function end(how: Ending) {
    ending ??= how;
    onEnd?.();
  }

  async function takeFrom(capture: Capture): Promise<RecordingState> {
    // Only now, since Android counts its permission prompt as the background.
    const liftLimits = enforceLimits(end);
    if (!ending) {
      await new Promise<void>(resolve => {
        onEnd = resolve;
        report({ status: 'recording' });
      });
    }
    liftLimits();
    take = await capture.stop();
    const wasCutShort = ending !== 'stopped';
    if (take) return { status: 'recorded', url: take.url, wasCutShort };
    return wasCutShort ? { status: 'idle' } : { status: 'failed', problem: 'empty' };
  }

  async function run(): Promise<RecordingState> {
    await audio.lend(async () => {
      end('cutShort');
      await over;
    });
    if (ending) return { status: 'idle' };
    const capture = await microphone.start(() => end('cutShort'));
    return capture === 'refused' ? { status: 'failed', problem: 'refused' } : takeFrom(capture);
  }

  report({ status: 'starting' });
  const over = run().then(report, () => report({ status: 'failed', problem: 'unavailable' }));

  return {
    stop: () => end('stopped'),
    discard() {
      isDiscarded = true;
      end('cutShort');
      void over.then(() => take?.erase());
    },
  };
}
