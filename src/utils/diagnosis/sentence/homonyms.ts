import { meansThat } from '../../grading/that';
import { isGuessed } from '../dictionary/analogy';
import {
  agreesWith,
  type Analysis,
  inClass,
  isCardinal,
  isFinite,
  isModifier,
  isNominal,
  isNoun,
  isPersonal,
  isPreposition,
  isVerb,
} from '../dictionary/analysis';
import { AND_OR_THAT, THERE_IS, THIS_IS } from '../spellings';
import { meansThan } from './comparisons';
import { can, isOf, must, narrow, type Sentence, type Token } from './token';
import { canDo, isAction, mayBeVerb, takesInfinitive } from './verbs';

const isUninflected = (analysis: Analysis): boolean =>
  !isNominal(analysis) && !isVerb(analysis) && !isModifier(analysis);

const isAmount = (analysis: Analysis): boolean =>
  isUninflected(analysis) && analysis.lexeme.governs !== undefined;

const describes = (modifier: Token | undefined, noun: Token | undefined): boolean =>
  (noun?.isJoined ?? false) &&
  can(modifier, own => isModifier(own) && can(noun, it => isDescribed(it) && agreesWith(own, it)));

const isDescribed = (analysis: Analysis): boolean => isNoun(analysis) || isModifier(analysis);

const isObject = (token: Token): boolean =>
  can(
    token,
    it => isNoun(it) && (it.case === 'acc' || (it.case === 'gen' && it.number === 'sg')),
  ) && !can(token, it => it.case === 'nom');

/** Живу́ is otherwise only an adjective, and in Я живу́ тут no word agrees with that. */
const describesNothing = (token: Token, others: Token[]): boolean =>
  must(
    token,
    own =>
      isVerb(own) ||
      (own.lexeme.pos === 'adjective' &&
        !others.some(other =>
          can(other, it => (isNoun(it) || isPersonal(it)) && agreesWith(own, it)),
        )),
  );

function fitsAsVerb(token: Token, clause: Token[]): boolean {
  const others = clause.filter(other => other !== token);
  if (!can(token, isFinite)) {
    const isOffer =
      token === clause[0] && !can(token, it => it.case === 'nom' && it.number === 'sg');
    return others.some(other => takesInfinitive(other) || (isOffer && isObject(other)));
  }
  if (others.some(other => must(other, isVerb) && can(other, isFinite))) return false;

  if (describesNothing(token, others)) return true;

  const agrees = (subject: Analysis) => can(token, verb => canDo(subject, verb));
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
  can(
    token,
    analysis => isModifier(analysis) && analysis.gender === 'n' && analysis.case === 'nom',
  );

function choose(token: Token, index: number, clause: Token[]): void {
  const [before, after] = [clause[index - 1], clause[index + 1]];
  const keep = (test: (analysis: Analysis) => boolean) => narrow(token, test);

  if (token.key === THIS_IS) {
    const isDemonstrative = opensNounPhrase(index, clause);
    keep(analysis => isModifier(analysis) === isDemonstrative);
    return;
  }
  const isBeforeUnknown = after?.isJoined && after.analyses.length === 0 && !mayBeVerb(after);
  if (isBeforeUnknown && keep(analysis => inClass(analysis, 'fixed-possessive'))) return;
  const isGoverned =
    token.isJoined &&
    (must(before, isPreposition) || must(before, isCardinal) || isOf(before, 'absence', 'much'));
  const hasNounAhead = clause.slice(index + 1).some(other => can(other, isNoun));
  if (can(after, analysis => analysis.case === 'gen') && keep(isAmount)) return;
  if (
    describes(token, after) &&
    hasNounAhead &&
    !must(token, isNoun) &&
    !must(before, isModifier)
  ) {
    keep(isModifier);
  } else if (isGoverned || (must(before, isModifier) && describes(before, token))) {
    if (describes(token, after)) keep(isModifier);
    if (!keep(isNoun) && !keep(analysis => isNominal(analysis) && !isModifier(analysis)))
      keep(isNominal);
  } else if (can(token, isVerb) && fitsAsVerb(token, clause)) {
    keep(isVerb);
  } else {
    keep(analysis => !isVerb(analysis));
    const isVerbless = !clause.some(isAction);
    const hasSubject =
      isVerbless && clause.some(other => other !== token && isSubjectOf(token, other));
    if (hasSubject && keep(analysis => isModifier(analysis) && analysis.case === 'nom')) return;
    if (isOf(before, 'intensifier')) keep(analysis => !isNoun(analysis));
    if (keep(isUninflected)) return;
    if (clause.length < 3 && isVerbless) keep(analysis => analysis.case === 'nom');
    keep(analysis => !isModifier(analysis));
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
    const isShared = token.analyses.some(({ lexeme }) => lexeme !== token.analyses[0]?.lexeme);
    // Є is one word, which the lexicon lists both by itself and under бу́ти.
    if (isShared && token.key !== THERE_IS && !can(token, isGuessed)) choose(token, index, clause);
    narrow(token, it => !isPersonal(it) || it.gender !== 'n');
  });
}

/** Settles the conjunctions that are spelled like another word: та and ніж. */
export function resolveConjunctions({ text, tokens }: Sentence): void {
  tokens.forEach((token, index) => {
    if (token.key === AND_OR_THAT) narrow(token, it => isModifier(it) === meansThat(text, index));
  });
  for (const token of tokens.filter(each => isOf(each, 'than'))) {
    const isThan = meansThan(token, tokens);
    narrow(token, it => inClass(it, 'than') === isThan);
  }
}

/** Alone, ніж has nothing to compare, and бі́льше no noun to describe. */
export function resolveLoneWord(token: Token): void {
  narrow(token, it => !inClass(it, 'than') && !(isModifier(it) && it.lexeme.comparison));
}
