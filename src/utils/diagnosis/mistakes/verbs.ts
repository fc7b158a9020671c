import type { WordClass } from '../../course/wordClasses';
import { isGuessed } from '../dictionary/analogy';
import { certain, isSpeaker, type Tense } from '../dictionary/analysis';
import { can, isOf, type Token } from '../sentence/token';
import { isFutureHelper } from '../sentence/verbs';
import { describeChange } from '../wording/change';
import { agreementOf, nameTense, sharedFeatures, subjectOf, TENSE_NAMES } from '../wording/forms';
import { reasonFor, whyAgreement } from '../wording/reasons';
import { introduce, quote, say, spell } from '../wording/words';
import type { Contrast } from './cells';
import { type Context, type Kind, mistake, type Mistake } from './mistake';
import { explainRegister } from './register';

const TIME_WORDS: Partial<Record<Tense, WordClass>> = {
  past: 'past-time',
  fut: 'future-time',
  pres: 'present-time',
};

const NEEDS: Record<Tense, string> = {
  inf: 'Here the verb stays in its dictionary form.',
  pres: 'This sentence is in the present.',
  past: 'This sentence is about the past.',
  fut: 'This sentence is about the future.',
  imp: 'This sentence asks or tells someone to do something, which takes the command form.',
};

export function whyTense(expected: Token, { sentence }: Context): string | undefined {
  const tense = certain(expected.analyses, 'tense');
  // A perfective's future looks like a present, so a guess cannot tell them apart.
  const isInDoubt = can(expected, isGuessed) && (tense === 'pres' || tense === 'fut');
  if (!tense || isInDoubt) return undefined;
  if (expected.role?.name === 'phrase' || tense === 'inf')
    return reasonFor(expected) ?? NEEDS[tense];
  const clause = sentence.filter(token => token.clause === expected.clause);
  const wish = clause.find(token =>
    tense === 'past' ? isOf(token, 'would', 'so-that') : isOf(token, 'let'),
  );
  if (wish) return `With ${introduce([wish])} the verb takes its ${TENSE_NAMES[tense]} form.`;
  const timeWord = TIME_WORDS[tense];
  const time = timeWord && clause.find(token => isOf(token, timeWord));
  return time ? `${introduce([time])} puts this in the ${TENSE_NAMES[tense]}.` : NEEDS[tense];
}

export function whyPerson(expected: Token): string | undefined {
  if (expected.role) return reasonFor(expected);
  if (certain(expected.analyses, 'tense') === 'past') return whyAgreement(expected);
  const subject = subjectOf(sharedFeatures(expected.analyses));
  return subject && `Here the verb needs its ${subject} form.`;
}

function nameTyped({ typed, features }: Contrast): string | undefined {
  const { value, tense, lexeme } = typed;
  if (!tense) return undefined;
  if (isGuessed(typed) && tense !== 'inf') {
    const which = tense === 'past' ? 'the past' : 'another tense';
    return features.includes('tense') ? `${quote(value)} has an ending of ${which}.` : undefined;
  }
  if (tense === 'inf') {
    const meaning = lexeme.meanings[0];
    return `${value} is the dictionary form${meaning ? `, ${quote(meaning)}` : ''}.`;
  }
  if (features.includes('tense')) return nameTense(value, tense);
  return `${value} is the ${tense === 'past' ? agreementOf([typed]) : subjectOf(typed)} form.`;
}

/** A verb left in its dictionary form has not been given a person; its tense was never chosen. */
function kindsOf({ typed, expected, features }: Contrast, token: Token): Kind[] {
  const isUnconjugated = typed.tense === 'inf' && expected.tense === 'pres';
  const isOverdone = expected.tense === 'inf' && typed.tense === 'pres';
  if (isUnconjugated || (isOverdone && !isFutureHelper(token.role?.by))) return ['person', 'tense'];

  const isByPronoun = can(token.role?.by, isSpeaker) && expected.tense !== 'past';
  return features[0] === 'number' && isByPronoun ? ['person', 'number'] : features;
}

/** The wrong tense, person, number or gender of the right verb. */
export function wrongVerbForm(
  contrast: Contrast,
  typed: Token,
  expected: Token,
  context: Context,
): Mistake | undefined {
  const [main, ...also] = kindsOf(contrast, expected);
  if (!main) return undefined;
  const subject = expected.role?.name === 'doer' ? expected.role.by : undefined;
  const isAboutYou = contrast.typed.person === '2' && contrast.features.join() === 'number';
  if (isAboutYou && !subject) {
    return explainRegister(
      contrast.typed.value,
      spell(expected),
      contrast.expected.number === 'pl',
    );
  }

  const needsTense = main === 'tense' || contrast.expected.tense === 'inf';
  const isAlsoPerson = main === 'tense' && also.length > 0;
  const text = say(
    nameTyped(contrast),
    needsTense && whyTense(expected, context),
    (!needsTense || isAlsoPerson) && whyPerson(expected),
    describeChange(typed.key, expected),
  );
  return mistake(main, text, ...also);
}
