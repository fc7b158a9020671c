import type { ContentPack } from '../../../src/utils/course/pack';
import { choosePhrases } from '../handsFree/choose';
import type { Compilation } from './Compilation';
import type { LessonOutline } from './outline';

/** The lengths that a pause can have. */
const SILENCES_SEC = [2, 3, 4, 5, 6, 7, 8, 9, 10];

/** Voices the English of the chosen phrases, and the pauses that a round puts between them. */
export function listCues(
  pack: Pick<ContentPack, 'lessons' | 'words' | 'names'>,
  outlines: LessonOutline[],
  course: Compilation,
): Pick<ContentPack, 'cuedPhrases' | 'silences'> {
  const chosen = choosePhrases(pack);
  const lengthOf = (key: string) => Math.round(10 * (course.secondsOf(key) ?? 0)) / 10;
  const cuedPhrases = outlines.flatMap(({ id, field }) =>
    chosen
      .filter(({ lessonId }) => lessonId === id)
      .map(phrase => {
        const cueAudioKey = course.cue(field, phrase.en);
        const [sec, cueSec] = [lengthOf(phrase.audioKey), lengthOf(cueAudioKey)];
        return { ...phrase, cueAudioKey, sec, cueSec };
      }),
  );
  const silences = outlines
    .slice(0, 1)
    .flatMap(({ field }) =>
      SILENCES_SEC.map(sec => ({ sec, audioKey: course.clips.addSilence(field, sec) })),
    );
  return { cuedPhrases, silences };
}
