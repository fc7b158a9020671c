import { certain, isNoun, isPersonal } from '../dictionary/analysis';
import { isUnknown } from '../sentence/comparisons';
import { casesAfter, casesAfterPreposition } from '../sentence/neighbours';
import { can, isOf, must, type RoleName, type Token } from '../sentence/token';
import { isFutureHelper } from '../sentence/verbs';
import { whyAgreement } from './agreement';
import { caseOf, explainCase, sharedFeatures, subjectOf } from './forms';
import { describePair, introduce, quote, spell, spellAll } from './words';

interface Facts {
  token: Token;
  by: Token | undefined;
  /** The word that decides the form, ready to quote. */
  cause: string;
  /** The case that is needed, in words. */
  form: string;
}

const OF_FORM = explainCase('gen');

function phrase({ token }: Facts): string {
  const words = token.phrase?.tokens ?? [];
  return isOf(words[1], 'calling')
    ? `Мене́ зва́ти is literally ${quote('to call me')}, so it has ${quote('me')}, not ${quote('I')}.`
    : `${spellAll(words)} is a set phrase, to be learned whole.`;
}

function count({ by, cause }: Facts): string {
  if (isOf(by, 'few'))
    return `After two, three and four (here ${cause}) a noun is in the plain plural.`;
  const rule = isOf(by, 'zero') ? '' : ', as after most numbers from five up,';
  return `After ${cause}${rule} a noun takes the genitive plural, as if ${quote('so many of them')}.`;
}

function preposition({ token, by, cause, form }: Facts): string {
  const pair = describePair(by);
  if (pair) return `${pair}, and the word after it takes ${form}.`;
  if (caseOf(token) && casesAfterPreposition(by).length > 1 && by && !isOf(by, 'in', 'on')) {
    return `Here it follows ${introduce([by])}, which in this meaning calls for ${form}.`;
  }
  return caseOf(token)
    ? `Here it follows ${cause}, which calls for ${form}.`
    : `Here it follows ${cause}, which decides its ending.`;
}

/** The form that an accusative is spelled like. */
function likenessOf(token: Token): string {
  if (can(token, ({ value, lexeme }) => value === lexeme.stressed)) {
    return ', which for this word is the dictionary form';
  }
  const isPeople = must(token, it => isNoun(it) && it.animacy === 'anim' && it.number === 'pl');
  return isPeople && !isUnknown(token)
    ? ', which in the plural of people and animals is like the genitive'
    : '';
}

function nameTarget(token: Token): string {
  const noun = token.refersTo?.[0] ?? token;
  if (isUnknown(noun) || !must(noun, it => isNoun(it) || isPersonal(it)))
    return 'whoever or whatever';
  return must(noun, it => it.animacy === 'inan') ? 'the thing that' : 'the one that';
}

function compared({ by, cause, form }: Facts): string {
  return isOf(by, 'than')
    ? `${cause} (${quote('than')}) sets no case: the word after it has the case of the one that it is compared with.`
    : `After a comparative, ${cause} means ${quote('than')} and takes ${form}.`;
}

function complement({ by, cause, form }: Facts): string {
  const verb = by ? introduce([by]) : cause;
  if (isOf(by, 'working'))
    return `With ${verb}, the job takes ${form}, with no word for ${quote('as')}.`;
  if (isOf(by, 'labelling'))
    return `With ${verb}, what someone or something is called or taken for takes ${form}.`;
  return isOf(by, 'be')
    ? `With ${cause}, what someone or something is usually takes ${form}.`
    : `With ${verb}, what someone or something becomes takes ${form}.`;
}

function date({ token }: Facts): string {
  if (!can(token, ({ lexeme }) => lexeme.pos === 'numeral')) {
    return `As in ${quote('the first of May')}, the month of a date takes ${OF_FORM}.`;
  }
  return caseOf(token) === 'nom'
    ? 'To say what the date is, the number is in its plain neuter form.'
    : `To say on which date, the number takes ${OF_FORM}.`;
}

function object({ token, by, cause, form }: Facts): string {
  const verb = by ? introduce([by]) : cause;
  if (isOf(by, 'calling')) {
    return `Зва́ти means ${quote('to call')}, and the person who is called takes ${form}.`;
  }
  if (isOf(by, 'feeling') && caseOf(token) === 'dat')
    return `With ${verb}, the person concerned is not the subject, and takes ${form}.`;
  if (casesAfter(by).length === 1 && !casesAfter(by).includes('acc') && caseOf(token)) {
    return `${verb} has a case of its own: it takes ${form}, not the accusative.`;
  }
  if (caseOf(token) === 'dat')
    return `With ${verb}, the person on the receiving end takes ${form}.`;
  if (caseOf(token) !== 'acc') return `Here ${verb} is followed by ${form}.`;
  return (
    `Here it is the object of ${verb}: ${nameTarget(token)} the action is aimed at. ` +
    `An object takes the accusative${likenessOf(token)}.`
  );
}

function naming({ by, cause }: Facts): string {
  if (!by) return 'Here it just names someone or something, and so keeps its plain form.';
  const who = isOf(by, 'needed') ? 'what is needed' : 'the one who has to do something';
  return `With ${cause}, ${who} is the subject, and keeps its plain form.`;
}

function agrees({ token, by, cause, form }: Facts): string {
  const noun = by ? cause : 'its noun';
  if (by?.role?.name === 'count' && by.role.by === token)
    return `Here the number is in its plain form, which has the gender of ${noun}.`;
  return caseOf(token)
    ? `It goes with ${noun}, and like that word it takes ${form} here.`
    : `It goes with ${noun}, and its ending must match.`;
}

function doer({ token, by, cause }: Facts): string | undefined {
  if (certain(token.analyses, 'tense') === 'past') return whyAgreement(token);
  const subject = subjectOf(sharedFeatures(token.analyses));
  if (!subject) return `The verb must match ${cause}.`;
  if (by?.role?.name === 'liked') {
    return `This verb means ${quote('to please')}, so it goes with what is liked, ${cause}, and takes the ${subject} form.`;
  }
  return can(by, isPersonal)
    ? `A verb's ending shows who acts, and here that is ${cause}.`
    : `The verb goes with ${cause}, which calls for the ${subject} form.`;
}

const REASONS: Record<RoleName, (facts: Facts) => string | undefined> = {
  phrase,
  count,
  object,
  agrees,
  doer,
  preposition,
  compared,
  complement,
  date,
  host: ({ cause }) =>
    `Before a person, ${cause} means ${quote('at')} or ${quote('with')} them, and takes ${OF_FORM}.`,
  year: () => `To give the year with no preposition, the word for it takes ${OF_FORM}.`,
  ago: ({ cause }) =>
    `Before ${cause} (${quote('ago')}), a length of time takes ${explainCase('acc')}.`,
  unchanged: ({ cause }) =>
    `In an ordinal of several words only the last one changes, here ${cause}.`,
  impersonal: ({ cause }) =>
    `${cause} has no subject to agree with, so its past is always made with було́ and its future with бу́де.`,
  owner: ({ cause }) =>
    `Ukrainian says that someone has a thing by saying that it is ${quote('at')} them: ` +
    `${cause}, then the person in ${OF_FORM}.`,
  possession: () =>
    `Ukrainian says ${quote('at me there is…')}, so what someone has is not an object and keeps its plain form.`,
  quantity: ({ token, by, cause }) =>
    by && by.start > token.start
      ? `With a word for an amount, here ${cause}, what is counted or measured takes ${OF_FORM}.`
      : `After a word for an amount, here ${cause}, a noun takes ${OF_FORM}.`,
  absence: ({ by, cause }) =>
    `With ${isOf(by, 'be') ? `не ${cause}` : cause}, whatever is missing takes ${OF_FORM}.`,
  of: ({ cause }) => `It adds ${quote('of…')} to ${cause}, and the genitive is the form for that.`,
  address: () => `When you speak to someone, the word for them takes ${explainCase('voc')}.`,
  subject: ({ cause }) =>
    `Here it is the subject, the word that the verb ${cause} goes with, and a subject keeps its plain form.`,
  negated: ({ cause }) => `After не ${cause}, the object often takes ${OF_FORM}, as it does here.`,
  age: () =>
    `Ukrainian gives an age as ${quote('to me there are so many years')}, so the person takes ${explainCase('dat')}.`,
  feeling: ({ cause }) => `With ${cause}, the person concerned takes ${explainCase('dat')}.`,
  liker: ({ cause }) =>
    `${cause} means that something is pleasing to someone, so the one who likes it takes ${explainCase('dat')}.`,
  liked: ({ cause }) =>
    `With ${cause}, what is liked does the pleasing: it is the subject, and keeps its plain form.`,
  means: () =>
    `How you travel or pay takes ${explainCase('ins')}, with no word for ${quote('by')}.`,
  time: () =>
    `To say when, as in ${quote('last week')} or ${quote('every day')}, both words take ${OF_FORM}.`,
  duration: () => `To say how long or how often, the words take ${explainCase('acc')}.`,
  request: () =>
    `A verb such as ${quote('give me')} is left unsaid, and this is still its object, so it takes the accusative.`,
  naming,
  trait: () =>
    `To say what someone or something is like, as in ${quote('of medium height')}, both words take ${OF_FORM}.`,
  infinitive: ({ by, cause }) =>
    isFutureHelper(by)
      ? `In this future only ${cause} changes, and the verb with it stays in its dictionary form.`
      : `With ${cause}, this verb stays in its dictionary form, like the English ${quote('to do')}.`,
};

/** Why a word of the right answer has its form, where its role is known. */
export function reasonFor(token: Token): string | undefined {
  if (!token.role) return undefined;
  const { name, by } = token.role;
  const needed = caseOf(token);
  const form = needed ? explainCase(needed) : 'another ending';
  return REASONS[name]({ token, by, cause: by ? spell(by) : '', form });
}
