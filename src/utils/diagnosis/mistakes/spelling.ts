import { isModifier, isVerb } from '../dictionary/analysis';
import { can, must, type Token } from '../sentence/token';
import { areClose, areConfused, areNeighbouringKeys, SOUNDS } from '../spelling/confusions';
import { type Edit, findEdits, isTransposition } from '../spelling/letters';
import { quote, say, spell, spellAll, withMeaning } from '../wording/words';
import { type Check, type Difference, type Kind, mistake, type Mistake } from './mistake';

const APOSTROPHE_SOUND = `The apostrophe is a tiny break, so that the next letter starts with a ${quote('y')} sound.`;

const isAbout = (sign: string) => (edit: Edit) => edit.typed + edit.expected === sign;
const isApostrophe = (edit: Edit): boolean => /^(?:ь?'|'ь)$/.test(edit.typed + edit.expected);

/** How many letters may be wrong in a word that is still recognizably this one. */
const slipsAllowed = (length: number): number =>
  length < 3 ? 0 : length < 6 ? 1 : length < 10 ? 2 : 3;

const sizeOf = (edit: Edit): number =>
  isTransposition(edit) || areConfused(edit.typed, edit.expected)
    ? 1
    : Math.max(edit.typed.length, edit.expected.length);

/** Whether one word could be a misspelling of the other. */
export function isNear(typed: string, expected: string): boolean {
  if (Math.abs(typed.length - expected.length) > 3) return false;
  const edits = findEdits(typed, expected);
  const isExplained = (edit: Edit) =>
    areConfused(edit.typed, edit.expected) || isApostrophe(edit) || isAbout('ь')(edit);
  const size = edits.reduce((sum, edit) => sum + sizeOf(edit), 0);
  const allowed = slipsAllowed(Math.max(typed.length, expected.length));
  return size <= allowed + (edits.every(isExplained) ? 1 : 0);
}

function explainEdit(edit: Edit, word: string): [Kind, string] {
  const { typed, expected, at } = edit;
  const place = at[1] === 0 ? 'at the start' : `after ${word.charAt(at[1] - 1)}`;
  if (isApostrophe(edit)) {
    if (expected !== "'") {
      return [
        'apostrophe',
        expected
          ? `It has the soft sign ь ${place}, not an apostrophe.`
          : `It has no apostrophe ${place}.`,
      ];
    }
    return [
      'apostrophe',
      `It needs an apostrophe ${place}${typed ? ', not the soft sign' : ''}. ${APOSTROPHE_SOUND}`,
    ];
  }
  if (isAbout('ь')(edit)) {
    return expected
      ? [
          'soft-sign',
          `It needs the soft sign ь ${place}. That has no sound of its own, but softens the letter before it.`,
        ]
      : ['soft-sign', `It has no soft sign ь ${place}.`];
  }
  if (isTransposition(edit)) {
    if (typed.includes("'")) return ['apostrophe', 'The apostrophe is in the wrong place.'];
    return ['typo', `Two letters have changed places: it has ${expected}, not ${typed}.`];
  }
  if (!typed && expected === word.charAt(at[1] - 1))
    return ['typo', `It has a double ${expected}.`];
  if (!expected && typed === word.charAt(at[1] - 1))
    return ['typo', `You have one ${typed} too many.`];
  if (!typed) return ['typo', `It needs ${expected === '-' ? 'a hyphen' : expected} ${place}.`];
  if (!expected) return ['typo', `You have an extra ${typed === '-' ? 'hyphen' : typed} ${place}.`];
  const isLetter = SOUNDS[typed] !== undefined && SOUNDS[expected] !== undefined;
  if (areConfused(typed, expected) || (isLetter && !areNeighbouringKeys(typed, expected))) {
    const sound = (letter: string) => (SOUNDS[letter] ? `${letter} (${SOUNDS[letter]})` : letter);
    return ['letter', `It has ${sound(expected)}, where you have ${sound(typed)}.`];
  }
  return ['typo', `It has ${expected}, where you have ${typed}.`];
}

function explainSlips(typed: Token, expected: Token): Mistake | undefined {
  const edits = findEdits(typed.key, expected.key);
  const moved = (sign: string) =>
    typed.key.replaceAll(sign, '') === expected.key.replaceAll(sign, '');
  const slips = edits.map(edit => explainEdit(edit, expected.key));
  const [first, ...others] = slips.map(([kind]) => kind);
  if (!first) return undefined;
  const other = typed.analyses.find(own => !can(expected, ({ lexeme }) => lexeme === own.lexeme));
  const isScrambled = slips.length > 1 && slips.every(([kind]) => kind === 'typo');
  const text = say(
    `The word is ${spell(expected)}.`,
    ...(isScrambled
      ? [`Compare it with your ${quote(typed.text)}, letter by letter.`]
      : new Set(slips.map(([, line]) => line))),
    other?.lexeme.meanings[0] &&
      `Your spelling makes another word, ${withMeaning(other.value, other)}.`,
  );
  const main = moved("'") ? 'apostrophe' : moved('ь') ? 'soft-sign' : first;
  return mistake(main, text, ...others);
}

const slipsWhere =
  (test: (edit: Edit) => boolean): Check =>
  (typed, expected) =>
    findEdits(typed.key, expected.key).every(test) && isNear(typed.key, expected.key)
      ? explainSlips(typed, expected)
      : undefined;

export const wrongSign = slipsWhere(edit => isApostrophe(edit) || isAbout('ь')(edit));

/** Іду́ for ї́ду is a choice between two verbs, though only a letter tells them apart. */
export const closeLetter: Check = (typed, expected, context) =>
  must(typed, isVerb) && must(expected, isVerb)
    ? undefined
    : slipsWhere(edit => areClose(edit.typed, edit.expected))(typed, expected, context);

/** До́брій is a form of до́брий, but a beginner who writes it has mixed up и and і. */
export const softenedAdjective: Check = (typed, expected, context) =>
  can(expected, isModifier) && expected.key.endsWith('ий') && typed.key.endsWith('ій')
    ? closeLetter(typed, expected, context)
    : undefined;

export const loneLetter: Check = ({ key: own }, { key: wanted }, { sentence }) => {
  const [has, needs] = [own, wanted].map(letter => letter.length === 1 && SOUNDS[letter]);
  if (sentence.length > 1 || !has || !needs) return undefined;
  return mistake('letter', `The letter is ${wanted} (${needs}), and you have ${own} (${has}).`);
};

export const misspelling: Check = (typed, expected) =>
  typed.analyses.length === 0 && isNear(typed.key, expected.key)
    ? explainSlips(typed, expected)
    : undefined;

export const lettersOf = (keys: string[]): string => keys.join('').replace(/['-]/g, '');

/** The right letters, with a space too many or too few. */
export function wrongSpacing({ typed, expected }: Difference): Mistake | undefined {
  const [theirs = '', ours] = [typed, expected].map(side => lettersOf(side.map(({ key }) => key)));
  if (theirs !== ours || typed.length === expected.length) return undefined;
  const word = spellAll(expected);
  if (expected.length > 1) return mistake('typo', say(`${word} is written as separate words.`));
  if (word.includes("'")) {
    return mistake(
      'apostrophe',
      say(`${word} is one word, with an apostrophe inside.`, APOSTROPHE_SOUND),
    );
  }
  return mistake(
    'typo',
    say(`${word} is written ${word.includes('-') ? 'with a hyphen' : 'as one word'}.`),
  );
}
