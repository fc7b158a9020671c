import { isCase, isPersonal } from '../dictionary/analysis';
import { can, clauseOf, isOf, must, type Token } from '../sentence/token';
import { introduce, quote, say, spell, spellTyped } from '../wording/words';
import { type Check, mistake } from './mistake';

/** "the subject of its clause, here він". */
function theSubject(word: Token, sentence: Token[]): string {
  const subjects = clauseOf(word, sentence).filter(({ role }) => role?.name === 'subject');
  const [subject] = subjects;
  const isNamed = subject && subjects.length === 1 && word.role?.by !== subject;
  return `the subject of its clause${isNamed ? `, here ${spell(subject)}` : ''}`;
}

/** In Вона́ попроси́ла мене́ взя́ти свою́ су́мку, the bag could be either person's. */
const hasTwoDoers = (word: Token, sentence: Token[]): boolean =>
  clauseOf(word, sentence).some(
    ({ role }) =>
      role?.name === 'infinitive' && isOf(role.by, 'keeps-object') && !isOf(role.by, 'have'),
  );

/** Свій for a possessive that names its owner, or the other way round. */
export const wrongOwner: Check = (typed, expected, { sentence }) => {
  if (hasTwoDoers(expected, sentence)) return undefined;
  const needsOwn = isOf(expected, 'own') && isOf(typed, 'possessive');
  const hasOwn = isOf(typed, 'own') && isOf(expected, 'possessive');
  // In У ньо́го своя́ маши́на it only means "own".
  if (!hasOwn && (!needsOwn || must(expected, isCase('nom')))) return undefined;
  const rule = `Свій is for what belongs to ${theSubject(expected, sentence)}.`;
  const word = spell(expected);
  if (needsOwn) {
    const other = isOf(typed, 'third-person')
      ? `${spellTyped(typed)} would mean someone else's.`
      : `It is then the usual word for ${quote('my')}, ${quote('your')} and ${quote('our')} too.`;
    return mistake('word-choice', say(rule, other, `So it is ${word}.`));
  }
  const owned = expected.role?.by;
  const isSubject = owned?.role?.name === 'subject';
  const isPlain = must(owned, isCase('nom'));
  const text = say(
    rule,
    isSubject && 'It does not describe the subject itself.',
    !isPlain && isOf(expected, 'third-person') && 'Here the owner is someone else.',
    `This exercise has ${introduce([expected])}.`,
  );
  return mistake('word-choice', text);
};

/** Мене́ for себе́, or себе́ for мене́. */
export const wrongSelf: Check = (typed, expected, { sentence }) => {
  if (hasTwoDoers(expected, sentence)) return undefined;
  const needsSelf = isOf(expected, 'self') && can(typed, isPersonal);
  if (!needsSelf && !(isOf(typed, 'self') && must(expected, isPersonal))) return undefined;
  const text = say(
    `Себе́ stands for whoever is ${needsSelf ? theSubject(expected, sentence) : 'the subject of its clause'}.`,
    needsSelf &&
      `It is one word for ${quote('myself')}, ${quote('yourself')}, ${quote('herself')} and the rest.`,
    `Here it is ${needsSelf ? spell(expected) : introduce([expected])}.`,
  );
  return mistake('word-choice', text);
};
