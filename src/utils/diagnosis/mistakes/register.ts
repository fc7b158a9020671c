import { inClass, isPersonal } from '../dictionary/analysis';
import { can, isOf, type Token } from '../sentence/token';
import { introduce, say, spell, spellAll, spellTyped, withMeaning } from '../wording/words';
import { type Check, type Difference, mistake, type Mistake } from './mistake';

const CLOSE = 'one friend, relative or child';
const POLITE = 'someone you are being polite to, or several people';

export function explainRegister(typed: string, expected: string, needsPolite: boolean): Mistake {
  const [has, needs] = needsPolite ? [CLOSE, POLITE] : [POLITE, CLOSE];
  const text = say(`${typed} is for ${has}.`, `Here you are speaking to ${needs}: ${expected}.`);
  return mistake('register', text);
}

export const wrongYou: Check = (typed, expected) => {
  const needsPolite = isOf(typed, 'familiar') && isOf(expected, 'polite');
  const isOther = needsPolite || (isOf(typed, 'polite') && isOf(expected, 'familiar'));
  if (!isOther || can(typed, isPersonal) !== can(expected, isPersonal)) return undefined;
  return explainRegister(spellTyped(typed), spell(expected), needsPolite);
};

const GREETINGS = [
  { casual: /^(?:привіт|здоров)$/, polite: /^добр\S+ (?:день|дня|ран(?:ок|ку)|веч(?:ір|ора))$/ },
  { casual: /^(?:па-па|па|бувай)$/, polite: /^до побачення$/ },
];

const keysOf = (tokens: Token[]): string => tokens.map(({ key }) => key).join(' ');

export function wrongGreeting({ typed, expected }: Difference): Mistake | undefined {
  const [ours, theirs] = [keysOf(expected), keysOf(typed)];
  const own = typed[0]?.phrase || typed[0]?.analyses.length ? spellAll(typed) : `“${theirs}”`;
  if (GREETINGS.some(({ casual, polite }) => casual.test(theirs) && polite.test(ours))) {
    return mistake(
      'register',
      say(`${own} is for friends.`, `The polite words are ${introduce(expected)}.`),
    );
  }
  if (GREETINGS.some(({ casual, polite }) => polite.test(theirs) && casual.test(ours))) {
    return mistake(
      'register',
      say(`${own} is polite.`, `Between friends it is ${introduce(expected)}.`),
    );
  }
  return undefined;
}

/** Він for вона́, я for ми: the pronoun of another person. */
export const wrongPronoun: Check = (typed, expected) => {
  const [own, wanted] = [typed, expected].map(token => token.analyses.find(isPersonal));
  const analysis = typed.analyses.find(it => inClass(it, 'fixed-possessive'));
  if (analysis && isOf(expected, 'fixed-possessive')) {
    const text = `You used ${withMeaning(spellTyped(typed), analysis)}, but here it is ${introduce([expected])}.`;
    return mistake('gender', text, 'word-choice');
  }
  if (!own || !wanted) return undefined;

  const kind =
    own.person !== wanted.person ? 'person' : own.number !== wanted.number ? 'number' : 'gender';
  const text = say(
    `You used ${withMeaning(own.value, own)}, but here it is ${introduce([expected])}.`,
    kind === 'gender' &&
      'For a thing too, the pronoun follows the gender of its word: він, вона́ or воно́.',
  );
  return mistake(kind, text, 'word-choice');
};
