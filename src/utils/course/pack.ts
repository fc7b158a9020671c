import * as z from 'zod';

import { textSchema } from './common';
import { lessonSchema, unitSchema } from './lesson';
import { cultureItemSchema, grammarModuleSchema, guideSchema, podcastShowSchema } from './library';
import { lexemeSchema, wordSchema } from './word';

export const PACK_FORMAT = 1;

const packShape = z.object({
  format: z.literal(PACK_FORMAT),
  version: z.int().min(1),
  publishedAt: z.iso.datetime(),
  units: z.array(unitSchema).min(1),
  /** In course order. */
  lessons: z.array(lessonSchema).min(1),
  words: z.array(wordSchema),
  /** People in the sentences: inflected like words, but never taught or listed. */
  names: z.array(lexemeSchema),
  /** Groups of unstressed lower-case spellings that may stand for each other (йду, іду). */
  twins: z.array(z.array(textSchema).min(2)),
  grammar: z.array(grammarModuleSchema),
  guides: z.array(guideSchema),
  culture: z.array(cultureItemSchema),
  podcasts: z.array(podcastShowSchema),
  /** Who made the voices, recordings and other borrowed work. */
  credits: z.array(z.object({ title: textSchema, text: textSchema })),
});
export type ContentPack = z.infer<typeof packShape>;

function findBrokenLinks(pack: ContentPack): string[] {
  const problems: string[] = [];
  const index = (kind: string, items: { id: string }[]) => {
    const ids = new Set<string>();
    for (const { id } of items) {
      if (ids.has(id)) problems.push(`${kind} "${id}" appears twice`);
      ids.add(id);
    }
    return (owner: string, id: string | null | undefined) => {
      if (id && !ids.has(id)) problems.push(`"${owner}" refers to a missing ${kind}, "${id}"`);
    };
  };

  const exercises = [
    ...pack.lessons.flatMap(lesson => lesson.exercises),
    ...pack.grammar.flatMap(module => module.miniExercises),
    ...pack.culture.flatMap(item => item.quiz),
  ];
  const episodes = pack.podcasts.flatMap(show => show.episodes);
  const needUnit = index('unit', pack.units);
  const needLesson = index('lesson', pack.lessons);
  const needWord = index('word', pack.words);
  const needGrammar = index('grammar module', pack.grammar);
  const needCulture = index('culture item', pack.culture);
  index('guide', pack.guides);
  index('exercise', exercises);
  index('episode', episodes);

  for (const owner of [...pack.units, ...pack.words]) {
    owner.lessonIds.forEach(id => needLesson(owner.id, id));
  }
  for (const lesson of pack.lessons) {
    needUnit(lesson.id, lesson.unitId);
    lesson.wordIds.forEach(id => needWord(lesson.id, id));
  }
  for (const exercise of exercises) {
    needGrammar(exercise.id, exercise.grammarId);
    needCulture(exercise.id, exercise.cultureId);
  }
  for (const episode of episodes) {
    needUnit(episode.id, episode.unitTag);
    episode.keyWordIds.forEach(id => needWord(episode.id, id));
  }
  return problems;
}

/** The whole course. The compiler checks what it writes, and the app what it downloads. */
export const packSchema = packShape.superRefine((pack, context) => {
  for (const message of findBrokenLinks(pack)) context.addIssue({ code: 'custom', message });
});
