import { isPlayable, listEpisodes, type PlayableEpisode } from '../podcasts/listing';
import type { Motif } from './common';
import type { Lesson, Unit } from './lesson';
import type { CultureItem } from './library';
import type { ContentPack } from './pack';

export type LessonOutline = Pick<
  Lesson,
  'id' | 'unitId' | 'order' | 'title' | 'situation' | 'review' | 'wordIds'
> & { exerciseIds: string[] };

export type SeasonOutline = Pick<
  CultureItem,
  'id' | 'title' | 'summary' | 'activeFrom' | 'activeTo'
> & {
  /** An index into `seasonMotifs`, as each picture returns every year. */
  motif: number;
};

/** What Home and the Course Map need. It is always in memory. */
export interface Outline {
  version: number;
  units: Unit[];
  lessons: LessonOutline[];
  seasons: SeasonOutline[];
  seasonMotifs: Motif[];
  episodes: PlayableEpisode[];
  twins: ContentPack['twins'];
}

export const EMPTY_OUTLINE: Outline = {
  version: 0,
  units: [],
  lessons: [],
  seasons: [],
  seasonMotifs: [],
  episodes: [],
  twins: [],
};

export type Lexicon = Pick<ContentPack, 'words' | 'names'>;

/** The pieces in which a pack is stored and read. */
export type CourseParts = Pick<
  ContentPack,
  'grammar' | 'guides' | 'culture' | 'podcasts' | 'credits'
> & {
  outline: Outline;
  /** The outline with only the path itself, which is all that the first frame waits for. */
  sketch: Outline;
  lexicon: Lexicon;
  [unit: `unit/${string}`]: Lesson[];
};
export type PartName = keyof CourseParts;

function outlineOf(pack: ContentPack): Outline {
  const pictures = new Map<string, number>();
  const seasonMotifs: Motif[] = [];
  const seasons = pack.culture
    .filter(item => item.kind === 'seasonal')
    .map(({ id, title, summary, activeFrom, activeTo, motif }) => {
      const picture = String(motif);
      const index = pictures.get(picture) ?? seasonMotifs.push(motif ?? []) - 1;
      pictures.set(picture, index);
      return { id, title, summary, activeFrom, activeTo, motif: index };
    });

  const lessons = new Map(pack.lessons.map(lesson => [lesson.id, lesson]));
  return {
    version: pack.version,
    units: pack.units,
    lessons: pack.units
      .flatMap(unit => unit.lessonIds.flatMap(id => lessons.get(id) ?? []))
      .map(({ cards, exercises, xp, ...outline }) => ({
        ...outline,
        exerciseIds: exercises.map(({ id }) => id),
      })),
    seasons,
    seasonMotifs,
    episodes: pack.podcasts.flatMap(listEpisodes).filter(isPlayable),
    twins: pack.twins,
  };
}

const sketchOf = ({ version, units, lessons }: Outline): Outline => ({
  ...EMPTY_OUTLINE,
  version,
  units,
  lessons: lessons.map(lesson => ({ ...lesson, wordIds: [], exerciseIds: [] })),
});

export function splitPack(pack: ContentPack): CourseParts {
  const { grammar, guides, culture, podcasts, credits, words, names } = pack;
  const outline = outlineOf(pack);
  const parts: CourseParts = {
    outline,
    sketch: sketchOf(outline),
    lexicon: { words, names },
    grammar,
    guides,
    culture,
    podcasts,
    credits,
  };
  for (const lesson of pack.lessons) (parts[`unit/${lesson.unitId}`] ??= []).push(lesson);
  return parts;
}
