import { meansThat } from '../../grading/that';
import { capitalize } from '../../text/script';
import { isGuessed } from '../dictionary/analogy';
import {
  agreesWith,
  type Analysis,
  inClass,
  isCardinal,
  isCase,
  isModifier,
  isNominal,
  isNoun,
  isPersonal,
  isPreposition,
  isUninflected,
  isVerb,
} from '../dictionary/analysis';
import { AND_OR_THAT, NOT, THERE_IS, THIS_IS } from '../spellings';
import { meansThan } from './comparisons';
import { resolveHisOrHim } from './hisOrHim';
import { can, isOf, must, narrow, prefer, type Sentence, type Token } from './token';
import { couldBeVerb, fitsAsVerb } from './verbHomonyms';
import { isAction, isItWas, mayBeVerb } from './verbs';

const isAmount = (analysis: Analysis): boolean =>
  isUninflected(analysis) && analysis.lexeme.governs !== undefined;

const describes = (modifier: Token | undefined, noun: Token | undefined): boolean =>
  (noun?.isJoined ?? false) &&
  can(modifier, own => isModifier(own) && can(noun, it => isDescribed(it) && agreesWith(own, it)));

const isDescribed = (analysis: Analysis): boolean => isNoun(analysis) || isModifier(analysis);

/** Це is "this is", unless it describes a noun of which the clause goes on to say something. */
function opensNounPhrase(index: number, clause: Token[]): boolean {
  if (!describes(clause[index], clause[index + 1])) return false;
  const noun = clause.findIndex((token, at) => at > index && must(token, isNoun));
  // Це до́бре and Це все have no noun for it to describe.
  if (noun < 0 && clause.slice(index + 1).every(token => token.analyses.length > 0)) return false;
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

/** As in Сві́тла нема́є or Сві́тла ма́ло: no other word of the clause could be what is lacking. */
const isMissing = (token: Token, clause: Token[]): boolean =>
  clause.some(
    (other, at) =>
      isOf(other, 'absence') ||
      (can(other, isAmount) && !can(other, isPreposition)) ||
      (can(other, isItWas) && clause[at - 1]?.key === NOT),
  ) &&
  !clause.some(
    (other, at) =>
      other !== token &&
      (other.analyses.length === 0 || can(other, isCase('gen'))) &&
      !must(clause[at - 1], isPreposition),
  );

/** What is left when nothing describes or governs a word, and nothing shows it to be a verb. */
function chooseNonVerb(token: Token, before: Token | undefined, clause: Token[]): void {
  const keep = (test: (analysis: Analysis) => boolean) => narrow(token, test);
  (couldBeVerb(token, clause) ? prefer : narrow)(token, analysis => !isVerb(analysis));
  if (isMissing(token, clause) && keep(it => isNoun(it) && it.case === 'gen')) return;
  const isVerbless = !clause.some(other => mayBeVerb(other) && !isOf(other, 'be'));
  const hasSubject =
    isVerbless &&
    clause.some(
      (other, at) =>
        other !== token && !must(clause[at - 1], isPreposition) && isSubjectOf(token, other),
    );
  if (hasSubject && keep(analysis => isModifier(analysis) && analysis.case === 'nom')) return;
  if (isOf(before, 'intensifier')) keep(analysis => !isNoun(analysis));
  if (keep(isUninflected)) return;
  const isFirst = clause.slice(0, clause.indexOf(token)).every(other => must(other, isUninflected));
  if (isVerbless && (clause.length < 3 || isFirst)) keep(analysis => analysis.case === 'nom');
  // With nothing beside it, дорога is as likely to be "expensive" as "road".
  const isAlone = clause.every(other => other === token || must(other, isUninflected));
  (isAlone && !token.rivals ? prefer : narrow)(token, analysis => !isModifier(analysis));
}

function choose(token: Token, index: number, clause: Token[], earlier: Token[]): void {
  const [before, after] = [clause[index - 1], clause[index + 1]];
  const keep = (test: (analysis: Analysis) => boolean) => narrow(token, test);

  if (token.key === THIS_IS) {
    const isDemonstrative = opensNounPhrase(index, clause);
    keep(analysis => isModifier(analysis) === isDemonstrative);
    return;
  }
  // Став is also a command of another verb, which takes no instrumental.
  const isBecoming = isOf(token, 'becoming') && can(after, isCase('ins'));
  if (isBecoming && keep(it => inClass(it, 'becoming'))) return;
  // Ніко́ли, "never", goes with не. Ні́коли, "there is no time", does not.
  if (clause.some(other => other.key === NOT) && keep(it => inClass(it, 'negative'))) return;
  const hasNounAhead = clause.slice(index + 1).some(other => can(other, isNoun));
  if (isOf(token, 'fixed-possessive')) {
    const isBeforeUnknown = !!after?.isJoined && after.analyses.length === 0 && !mayBeVerb(after);
    const describesNext = isBeforeUnknown || (hasNounAhead && describes(token, after));
    return resolveHisOrHim(token, describesNext, clause, earlier);
  }
  // In Усе́ до́бре, усе́ is the subject and describes nothing.
  if (isOf(before, 'all') && !hasNounAhead && keep(isUninflected)) return;
  const isGoverned =
    token.isJoined &&
    (must(before, isPreposition) ||
      must(before, isCardinal) ||
      isOf(before, 'absence', 'much') ||
      (isOf(before, 'measure') && can(token, it => isNoun(it) && it.case === 'gen')));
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
    if (!isGoverned) keep(it => isDescribed(it) && can(before, own => agreesWith(own, it)));
    if (!keep(isNoun) && !keep(analysis => isNominal(analysis) && !isModifier(analysis)))
      keep(isNominal);
  } else if (can(token, isVerb) && fitsAsVerb(token, clause)) {
    keep(isVerb);
  } else {
    chooseNonVerb(token, before, clause);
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

const isShared = ({ analyses }: Token): boolean =>
  analyses.some(({ lexeme }) => lexeme !== analyses[0]?.lexeme);

/** Settles which word a spelling is, where it could be several: їм "I eat" or "to them". */
export function resolveHomonyms(clause: Token[], earlier: Token[]): void {
  clause.forEach((token, index) => {
    // Nobody calls to a thing, if the spelling can be another word: до́рого is not "O road".
    if (isShared(token)) narrow(token, it => it.case !== 'voc' || it.animacy !== 'inan');
    // Са́ме is a part of таке́ са́ме only beside the other part.
    if (!token.phrase) narrow(token, it => it.lexeme.meanings.length > 0);
    // Двох and двома́ are forms of дво́є too, with no difference in meaning.
    narrow(token, it => !inClass(it, 'collective'));
    // Є is one word, which the lexicon lists both by itself and under бу́ти.
    if (isShared(token) && token.key !== THERE_IS && !can(token, isGuessed))
      choose(token, index, clause, earlier);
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
  // With a capital it is a whole sentence, and not a form that is quoted: До́бре. Чому́? Бу́дьмо!
  if (token.text === capitalize(token.text)) narrow(token, isUninflected);
}
