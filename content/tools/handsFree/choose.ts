import type { Phrase } from '../../../src/utils/course/common';
import type { Lesson } from '../../../src/utils/course/lesson';
import type { ContentPack } from '../../../src/utils/course/pack';
import { dictionaryOf } from '../../../src/utils/diagnosis/dictionary/Dictionary';
import { parse } from '../../../src/utils/diagnosis/sentence/parse';
import { readWords } from '../../../src/utils/diagnosis/sentence/read';
import { isOf, must, type Token } from '../../../src/utils/diagnosis/sentence/token';
import { toSentenceWord } from '../../../src/utils/diagnosis/sentenceWords';
import { kindOf } from '../../../src/utils/exercise/kinds';
import { normalize } from '../../../src/utils/grading/normalize';
import { hasCyrillic } from '../../../src/utils/text/script';

/** A lesson takes lines until it has the fewest, and more only for its words that they lack. */
const FEWEST_IN_LESSON = 6;
const MOST_IN_LESSON = 9;

/** More is too much to hold in the head. An editor's translation exercise may be a little longer. */
const MOST_WORDS = { translation: 8, line: 6 };

export interface Chosen extends Phrase {
  lessonId: string;
  wordIds: string[];
}

/** One sentence that needs nothing said before it, and quotes nobody. */
const STANDS_ALONE = /^(?!(?:А|І|Але́|Так,|Ні,) )[^.!?…«:;]+[.!?]$/;

/** A cue must say when it wants ти. Будь ла́ска has the form of ти, but is said to anyone. */
function isInformal(token: Token): boolean {
  if (token.phrase?.analyses[0]?.lexeme.lemma === 'будь ласка') return false;
  return isOf(token, 'familiar') || must(token, it => it.person === '2' && it.number === 'sg');
}

const translationsIn = ({ exercises }: Lesson): Phrase[] =>
  exercises
    .filter(exercise => kindOf(exercise).tests === 'production' && !kindOf(exercise).frame)
    .map(({ phrase }) => phrase);

/** The best to say first: the dialogue's lines, the patterns' examples, and the other exercises. */
const linesIn = ({ cards, exercises }: Lesson): Phrase[] =>
  [
    ...cards.flatMap(card => (card.kind === 'dialogue' ? card.lines : [])),
    ...cards.flatMap(card => (card.kind === 'pattern' ? card.examples : [])),
    ...exercises.map(({ phrase }) => phrase),
  ].filter(({ uk }) => STANDS_ALONE.test(uk));

/**
 * The phrases worth saying aloud: each lesson's translations, and the lines that bring in most of
 * its other words. A lesson chooses from its own text, so an edit seldom changes another's cues.
 */
export function choosePhrases(pack: Pick<ContentPack, 'lessons' | 'words' | 'names'>): Chosen[] {
  const dictionary = dictionaryOf(pack);
  const taught = new Set(pack.words.map(({ id }) => id));
  /** The Ukrainian and the English so far. One cue must never ask for two answers. */
  const used = new Set<string>();
  const keysOf = ({ uk, en }: Phrase) => [normalize(uk), normalize(en)];
  const isNew = (phrase: Phrase) => !keysOf(phrase).some(key => used.has(key));

  function describe({ uk, en, audioKey }: Phrase, lessonId: string) {
    const read = readWords(uk, dictionary);
    parse(read);
    const ids = read.tokens.map(token => toSentenceWord(token).lexemeId ?? '');
    const needsRemark = !en.includes('(') && read.tokens.some(isInformal);
    const phrase: Chosen = {
      uk,
      en: needsRemark ? `${en} (informal)` : en,
      audioKey,
      lessonId,
      wordIds: [...new Set(ids.filter(id => taught.has(id)))],
    };
    const hasName = read.tokens.some(token => must(token, ({ lexeme }) => !taught.has(lexeme.id)));
    return { phrase, length: ids.length, hasName };
  }

  return pack.lessons.flatMap(lesson => {
    const chosen: Chosen[] = [];
    const missing = new Set(lesson.wordIds);
    const describeAll = (phrases: Phrase[]) =>
      phrases.filter(({ en }) => !hasCyrillic(en)).map(each => describe(each, lesson.id));
    function take(phrase: Chosen) {
      chosen.push(phrase);
      keysOf(phrase).forEach(key => used.add(key));
      phrase.wordIds.forEach(id => missing.delete(id));
    }

    for (const { phrase, length } of describeAll(translationsIn(lesson)))
      if (length <= MOST_WORDS.translation && isNew(phrase)) take(phrase);

    const lines = describeAll(linesIn(lesson))
      .filter(({ length, hasName }) => length <= MOST_WORDS.line && !hasName)
      .map(({ phrase }) => phrase);
    const gain = ({ wordIds }: Chosen) => wordIds.filter(id => missing.has(id)).length;
    while (chosen.length < MOST_IN_LESSON) {
      const [best] = lines.filter(isNew).sort((a, b) => gain(b) - gain(a));
      if (!best || (gain(best) === 0 && chosen.length >= FEWEST_IN_LESSON)) break;
      take(best);
    }
    return chosen;
  });
}
