import { type Analysis, clash, inClass, isFinite, isVerb } from '../dictionary/analysis';
import { looksLikeVerb } from '../dictionary/verbShapes';
import { can, isOf, must, type Token } from './token';

export const isFutureHelper = (token: Token | undefined): boolean =>
  token?.role?.name !== 'impersonal' && can(token, it => inClass(it, 'be') && it.tense === 'fut');

/** Було́ or бу́де: the forms of "to be" that can do without a subject. */
export const isItWas = (it: Analysis): boolean =>
  inClass(it, 'be') &&
  (it.gender === 'n' || (it.tense === 'fut' && it.person === '3' && it.number === 'sg'));

export const takesInfinitive = (token: Token): boolean =>
  isFutureHelper(token) ||
  (isOf(token, 'takes-infinitive') && !can(token, it => it.animacy === 'anim'));

export const isVerbToken = (token: Token): boolean => must(token, isVerb);

/** A verb, or a word that the lexicon lacks and that ends as verbs do. */
export const mayBeVerb = (token: Token): boolean =>
  token.analyses.length > 0
    ? isVerbToken(token)
    : !token.role &&
      looksLikeVerb(token.key) &&
      (token.opensSentence || !/^\p{Lu}/u.test(token.text));

export const isMotion = (token: Token): boolean => can(token, ({ lexeme }) => !!lexeme.motion);

export const isFiniteToken = (token: Token): boolean => isVerbToken(token) && can(token, isFinite);

/** A verb other than "to be". */
export const isAction = (token: Token): boolean => isVerbToken(token) && !isOf(token, 'be');

/** A noun is "he", "she", "it" or "they" to its verb. */
export const canDo = (subject: Analysis, verb: Analysis): boolean =>
  isFinite(verb) &&
  (subject.case ?? 'nom') === 'nom' &&
  !clash(verb, { person: subject.person ?? '3' }, 'person') &&
  !clash(verb, subject, 'number') &&
  !clash(verb, subject, 'gender');

/** The nearest of some tokens, looking back before looking ahead. */
export const nearest = (tokens: Token[], to: Token): Token | undefined =>
  tokens.filter(token => token.start < to.start).at(-1) ??
  tokens.find(token => token.start > to.start);

export function readInfinitives(clause: Token[]): void {
  const helpers = clause.filter(takesInfinitive);
  for (const token of clause) {
    // A perfective makes no future with бу́ду, so it depends on another word: ра́дий бу́ду допомогти́.
    const isPerfective = can(token, ({ lexeme }) => lexeme.aspect === 'perfective');
    const able = helpers.filter(it => it !== token && !(isPerfective && isFutureHelper(it)));
    // In хо́чу кра́ще зна́ти and щоб кра́ще зна́ти, the adverb only says how.
    const isLed = clause.some(
      it =>
        it.start < token.start &&
        (isOf(it, 'so-that', 'modal') || (isAction(it) && able.includes(it))),
    );
    const leaders = able.filter(
      it => !isLed || !isOf(it, 'feeling') || isOf(it, 'modal') || isAction(it),
    );
    const by = must(token, analysis => analysis.tense === 'inf') && nearest(leaders, token);
    if (by && !token.role) token.role = { name: 'infinitive', by };
  }
}
