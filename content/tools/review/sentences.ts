import { seededRandom } from '../../../src/utils/chance/random';
import type { Phrase } from '../../../src/utils/course/common';
import type { Lesson } from '../../../src/utils/course/lesson';
import type { ContentPack } from '../../../src/utils/course/pack';
import type { Sentence } from '../../../src/utils/course/sentence';
import { dictionaryOf } from '../../../src/utils/diagnosis/dictionary/Dictionary';
import { parse } from '../../../src/utils/diagnosis/sentence/parse';
import { readWords } from '../../../src/utils/diagnosis/sentence/read';
import { must, type Token } from '../../../src/utils/diagnosis/sentence/token';
import { kindOf } from '../../../src/utils/exercise/kinds';
import { normalize } from '../../../src/utils/grading/normalize';
import { translates } from '../../../src/utils/text/english';
import { phraseOf } from '../../../src/utils/words/describe';
import { digest } from '../files';
import { Kinship } from './Kinship';
import { addMeanings } from './meanings';
import { describeWords } from './words';

/** A longer line is too much to hold in the ear, or to fit above a keyboard. */
const MOST_WORDS = 10;

interface Source extends Pick<Sentence, 'builtIn' | 'writtenIn'> {
  phrase: Phrase;
  /** The place of its lesson in the course. */
  place: number;
  /** A dialogue's line, whose English may lean on the line before it. */
  isReply?: boolean;
}

function sourcesIn({ exercises, cards }: Lesson, place: number): Source[] {
  const asked = exercises.map((exercise): Source => {
    const { tests, frame, answered } = kindOf(exercise);
    const role = answered === 'typing' ? 'writtenIn' : 'builtIn';
    return {
      phrase: exercise.phrase,
      place,
      ...(tests === 'production' && !frame && { [role]: exercise.id }),
    };
  });
  const shown = cards.flatMap((card): Source[] => {
    const isReply = card.kind === 'dialogue';
    const phrases = isReply ? card.lines : card.kind === 'pattern' ? card.examples : [];
    return phrases.map(({ uk, en, audioKey }) => ({
      phrase: { uk, en, audioKey },
      place,
      isReply,
    }));
  });
  return [...asked, ...shown];
}

/** English answers "I do" where Ukrainian repeats the verb, so such a line is no translation alone. */
const leansOnContext = ({ en }: Phrase, tokens: Token[]): boolean =>
  /\b(?:do|does|did|can|am|are|is|have|will|very well)(?:n?'t| not)?[.,!]/i.test(en) &&
  tokens.some(token => must(token, it => !translates(en, it.lexeme)));

/**
 * Every sentence of the lessons and of the words' examples, and every word by itself. They are read
 * with the app's whole dictionary, so that an answer credits the words that they list.
 */
export function listSentences(pack: Pick<ContentPack, 'lessons' | 'words' | 'names'>): Sentence[] {
  const { lessons } = pack;
  const dictionary = dictionaryOf(pack);
  const kinship = new Kinship(pack.words);
  const words = new Map(pack.words.map(word => [word.id, word]));
  const taughtAt = new Map(
    lessons.flatMap(({ wordIds }, place) => wordIds.map(id => [id, place] as const)),
  );
  const placeOf = (id: string) => taughtAt.get(id) ?? 0;
  function knownFrom(token: Token): number {
    const { analyses } = token.phrase ?? token;
    const places = analyses.flatMap(({ lexeme }) => taughtAt.get(lexeme.id) ?? []);
    return places.length > 0 ? Math.min(...places) : 0;
  }

  const sources = [
    ...lessons.flatMap(sourcesIn),
    ...pack.words.flatMap(word =>
      [...word.examples, phraseOf(word)].map((phrase): Source => ({
        phrase,
        place: placeOf(word.id),
      })),
    ),
  ]
    .map(source => {
      const read = readWords(source.phrase.uk, dictionary);
      parse(read);
      return { ...source, ...read, place: Math.max(source.place, ...read.tokens.map(knownFrom)) };
    })
    .filter(({ tokens, text, phrase }) => tokens.length <= MOST_WORDS && text === phrase.uk)
    .filter(({ isReply, phrase, tokens }) => !(isReply && leansOnContext(phrase, tokens)))
    .sort((a, b) => a.place - b.place);

  const metBy = lessons.map((_, place) => pack.words.filter(({ id }) => placeOf(id) <= place));
  const seen = new Set<string>();
  const sentences = sources.flatMap(({ phrase, place, tokens, builtIn, writtenIn }): Sentence[] => {
    const lesson = lessons[place];
    const key = normalize(phrase.uk);
    if (!lesson || (seen.has(key) && !builtIn && !writtenIn)) return [];
    seen.add(key);

    // An id only remembers when the sentence was last asked, so it may change with the wording.
    const hash = digest(key, builtIn ?? writtenIn ?? '').slice(0, 8);
    const met = metBy[place] ?? [];
    const random = seededRandom(parseInt(hash, 16));
    const described = describeWords({ phrase, tokens, words, met, kinship, dictionary, random });
    if (described.length === 0) return [];
    return [
      {
        id: `${lesson.id}.s-${hash}`,
        lessonId: lesson.id,
        phrase,
        words: described,
        builtIn,
        writtenIn,
      },
    ];
  });
  addMeanings(sentences, words, dictionary, kinship);
  return sentences;
}
