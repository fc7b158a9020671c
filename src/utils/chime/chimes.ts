export type Chime = 'right' | 'wrong';

export const SAMPLE_RATE = 16_000;

/** Two notes in hertz: up a fifth, or lower and down a tone. */
const NOTES: Record<Chime, number[]> = { right: [784, 1175], wrong: [392, 349] };
const NOTE_GAP_SEC = 0.08;
const NOTE_SEC = 0.2;
const ATTACK_SEC = 0.005;
/** Well under the voice, which may start while it rings. */
const LOUDNESS = 0.16;

/** A plucked note with a little of its octave. It starts and ends in silence, so it cannot click. */
function pluck(hertz: number, time: number): number {
  if (time <= 0 || time >= NOTE_SEC) return 0;
  const phase = 2 * Math.PI * hertz * time;
  const envelope = Math.min(1, time / ATTACK_SEC) * (1 - time / NOTE_SEC) ** 3;
  return LOUDNESS * envelope * (Math.sin(phase) + 0.3 * Math.sin(2 * phase));
}

/** Mono, from -1 to 1. */
export function samplesOf(chime: Chime): number[] {
  const notes = NOTES[chime];
  const length = Math.ceil(((notes.length - 1) * NOTE_GAP_SEC + NOTE_SEC) * SAMPLE_RATE);
  return Array.from({ length }, (_, index) =>
    notes.reduce(
      (sum, hertz, place) => sum + pluck(hertz, index / SAMPLE_RATE - place * NOTE_GAP_SEC),
      0,
    ),
  );
}
