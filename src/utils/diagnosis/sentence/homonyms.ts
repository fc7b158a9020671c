import { isGuessed } from '../dictionary/analogy';
import {
  agreesWith,
  type Entry,
  isCardinal,
  isFinite,
  isModifier,
  isNominal,
  isNoun,
  isPersonal,
  isPreposition,
  isVerb,
} from '../dictionary/entry';
import { can, isWord, must, narrow, type Token } from './token';
import { canDo, isAction, takesInfinitive } from './verbs';

const INTENSIFIERS = ['дуже', 'трохи', 'досить'];

const isUninflected = (entry: Entry): boolean =>
  !isNominal(entry) && !isVerb(entry) && !isModifier(entry);

const isAmount = (entry: Entry): boolean =>
  isUninflected(entry) && entry.lexeme.governs !== undefined;

const describes = (modifier: Token | undefined, noun: Token | undefined): boolean =>
  (noun?.isJoined ?? false) &&
  can(modifier, own => isModifier(own) && can(noun, it => isDescribed(it) && agreesWith(own, it)));

const isDescribed = (entry: Entry): boolean => isNoun(entry) || isModifier(entry);

const isObject = (token: Token): boolean =>
  can(
    token,
    it => isNoun(it) && (it.case === 'acc' || (it.case === 'gen' && it.number === 'sg')),
  ) && !can(token, it => it.case === 'nom');

function fitsAsVerb(token: Token, clause: Token[]): boolean {
  const others = clause.filter(other => other !== token);
  if (!can(token, isFinite)) {
    const isOffer =
      token === clause[0] && !can(token, it => it.case === 'nom' && it.number === 'sg');
    return others.some(other => takesInfinitive(other) || (isOffer && isObject(other)));
  }
  if (others.some(other => must(other, isVerb) && can(other, isFinite))) return false;

  const agrees = (subject: Entry) => can(token, verb => canDo(subject, verb));
  const subject = others.find(other => must(other, it => isPersonal(it) && it.case === 'nom'));
  const isCompleted = others.some(
    other => must(other, it => it.tense === 'inf') || isObject(other),
  );
  if (subject) return can(subject, agrees) && (isCompleted || !can(token, isModifier));
  if (others.some(other => must(other, isUninflected) && takesInfinitive(other))) return false;
  return isCompleted;
}

/** Це is "this is", unless it describes a noun of which the clause goes on to say something. */
function opensNounPhrase(index: number, clause: Token[]): boolean {
  if (!describes(clause[index], clause[index + 1])) return false;
  const noun = clause.findIndex((token, at) => at > index && must(token, isNoun));
  return clause.some(
    (token, at) =>
      isAction(token) ||
      (at === index - 1 && must(token, isPreposition)) ||
      (at > noun && at === clause.length - 1 && describesNeuter(token)),
  );
}

const describesNeuter = (token: Token): boolean =>
  can(token, entry => isModifier(entry) && entry.gender === 'n' && entry.case === 'nom');

function choose(token: Token, index: number, clause: Token[]): void {
  const [before, after] = [clause[index - 1], clause[index + 1]];
  const keep = (test: (entry: Entry) => boolean) => narrow(token, test);

  if (token.key === 'це') {
    const isDemonstrative = opensNounPhrase(index, clause);
    keep(entry => isModifier(entry) === isDemonstrative);
    return;
  }
  const isGoverned =
    token.isJoined &&
    (must(before, isPreposition) ||
      must(before, isCardinal) ||
      isWord(before, ['немає', 'багато']));
  const hasNounAhead = clause.slice(index + 1).some(other => can(other, isNoun));
  if (can(after, entry => entry.case === 'gen') && keep(isAmount)) return;
  if (
    describes(token, after) &&
    hasNounAhead &&
    !must(token, isNoun) &&
    !must(before, isModifier)
  ) {
    keep(isModifier);
  } else if (isGoverned || (must(before, isModifier) && describes(before, token))) {
    if (describes(token, after)) keep(isModifier);
    if (!keep(isNoun) && !keep(entry => isNominal(entry) && !isModifier(entry))) keep(isNominal);
  } else if (can(token, isVerb) && fitsAsVerb(token, clause)) {
    keep(isVerb);
  } else {
    keep(entry => !isVerb(entry));
    const isVerbless = !clause.some(isAction);
    const hasSubject =
      isVerbless && clause.some(other => other !== token && isSubjectOf(token, other));
    if (hasSubject && keep(entry => isModifier(entry) && entry.case === 'nom')) return;
    if (isWord(before, INTENSIFIERS)) keep(entry => !isNoun(entry));
    if (keep(isUninflected)) return;
    if (clause.length < 3 && isVerbless) keep(entry => entry.case === 'nom');
    keep(entry => !isModifier(entry));
  }
}

/** As in Оре́нда дорога́: a noun, and an adjective that says what it is like. */
const isSubjectOf = (adjective: Token, noun: Token): boolean =>
  can(
    noun,
    it =>
      it.case === 'nom' &&
      (isNoun(it) || (isPersonal(it) && !describesNeuter(adjective))) &&
      can(adjective, own => own.lexeme.pos === 'adjective' && agreesWith(own, it)),
  );

/** Settles which word a spelling is, where it could be several: їм "I eat" or "to them". */
export function resolveHomonyms(clause: Token[]): void {
  clause.forEach((token, index) => {
    const isShared = token.entries.some(({ lexeme }) => lexeme !== token.entries[0]?.lexeme);
    // Є is one word, which the lexicon lists both by itself and under бу́ти.
    if (isShared && token.key !== 'є' && !can(token, isGuessed)) choose(token, index, clause);
    narrow(token, ({ lexeme }) => lexeme.lemma !== 'воно');
  });
}
