import { countSyllables, removeStress, STRESS } from '../../../src/utils/text/script';

/** Stands before the word that a question asks about, in the source and in spoken text. */
export const FOCUS = '^';

/** The word may be a gap: `Це ^_твоя́_ пі́ца?` */
const MARK = /\^(?=_?\p{Script=Cyrillic})/gu;
const WORD = /\p{L}[\p{L}\p{M}'-]*/gu;
const QUESTION_WORD = new RegExp(
  `^(?:${[
    'хто|кого|кому|ким|що|чого|чому|чим',
    'де|куди|звідки|коли|відколи|доки|як|навіщо|наскільки|скільк(?:и|ох|ом|ома)',
    '(?:як|котр)(?:ий|а|е|і|ого|ому|им|ім|ої|ій|у|ою|их|ими)',
    'чи(?:й|я|є|ї|його|йому|єму|їм|єї|їй|ю|єю|їх|їми)',
  ].join('|')})$`,
);

const plain = (word: string): string => removeStress(word).toLowerCase();

/** The words that the source marks as asked about. */
export const findMarkedWords = (text: string): string[] =>
  text
    .split(MARK)
    .slice(1)
    .map(rest => plain(rest.match(WORD)?.[0] ?? ''));

export const removeFocus = (text: string): string => text.replace(MARK, '');

function findFocus(words: string[], marked: string[]): number | undefined {
  const chosen = words.findIndex(word => marked.includes(word));
  if (chosen >= 0) return chosen;
  if (words.some(word => QUESTION_WORD.test(word))) return undefined;
  // The particle чи opens a question. Later on it means "or", and the first choice rises.
  const opening = words[0] === 'а' || words[0] === 'і' ? 2 : 1;
  const or = words.indexOf('чи', opening);
  return (or < 0 ? words.length : or) - 1;
}

/**
 * Marks the word on which a question rises: one of `marked`, or else its last. A question word
 * does the asking by itself, so an unmarked question that has one gets no rise.
 */
export function placeFocus(sentence: string, marked: string[]): string {
  if (!sentence.endsWith('?')) return sentence;
  const words = [...sentence.matchAll(WORD)];
  const focus = findFocus(
    words.map(([word]) => plain(word)),
    marked,
  );
  const at = focus === undefined ? undefined : words[focus]?.index;
  return at === undefined ? sentence : sentence.slice(0, at) + FOCUS + sentence.slice(at);
}

/** Which of the sentence's vowels rises, counting from 0. */
export function findRisingVowel(sentence: string): number | undefined {
  const [before = '', rest] = sentence.split(FOCUS);
  const [word] = rest?.match(WORD) ?? [];
  if (word === undefined) return undefined;
  const [upToStress = ''] = word.split(STRESS);
  return countSyllables(before + upToStress) - 1;
}

export const toStatement = (question: string): string => removeFocus(question).replace(/\?$/, '.');
