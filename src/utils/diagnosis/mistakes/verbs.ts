import { isGuessed } from '../dictionary/analogy';
import { certain, isSpeaker } from '../dictionary/analysis';
import { can, clauseOf, isOf, type Token } from '../sentence/token';
import { isFutureHelper } from '../sentence/verbs';
import { whyAgreement } from '../wording/agreement';
import { describeChange } from '../wording/change';
import { agreementOf, nameTense, sharedFeatures, subjectOf } from '../wording/forms';
import { reasonFor } from '../wording/reasons';
import { quote, say, spell } from '../wording/words';
import type { Contrast } from './cells';
import { type Context, type Kind, type Mistake, mistake } from './mistake';
import { explainRegister } from './register';
import { whyTense } from './tenses';

export function whyPerson(expected: Token): string | undefined {
  if (expected.role) return reasonFor(expected);
  if (certain(expected.analyses, 'tense') === 'past') return whyAgreement(expected);
  const subject = subjectOf(sharedFeatures(expected.analyses));
  return subject && `Here the verb needs its ${subject} form.`;
}

function nameTyped({ typed, features }: Contrast, clause: Token[]): string | undefined {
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
  if (features.includes('tense')) {
    // Beside these a past form says nothing of when.
    const isMood = tense === 'past' && clause.some(it => isOf(it, 'would', 'if-unreal', 'so-that'));
    return isMood ? `${value} is the past form.` : nameTense(value, tense);
  }
  return `${value} is the ${tense === 'past' ? agreementOf([typed]) : subjectOf(typed)} form.`;
}

/** A verb left in its dictionary form has not been given a person; its tense was never chosen. */
function kindsOf(
  { typed, expected, features }: Contrast,
  token: Token,
  { sentence }: Context,
): Kind[] {
  const isUnconjugated = typed.tense === 'inf' && expected.tense === 'pres';
  const isOverdone = expected.tense === 'inf' && typed.tense === 'pres';
  // After these it is the form that was chosen wrongly, whatever the person.
  if (clauseOf(token, sentence).some(it => isOf(it, 'so-that', 'let')) && features[0] === 'tense')
    return features;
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
  const [main, ...also] = kindsOf(contrast, expected, context);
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
  const isAlsoPerson =
    main === 'tense' && (also.length > 0 || expected.role?.name === 'impersonal');
  const text = say(
    nameTyped(contrast, clauseOf(typed, context.answer)),
    needsTense && whyTense(expected, context),
    (!needsTense || isAlsoPerson) && whyPerson(expected),
    describeChange(typed.key, expected),
  );
  return mistake(main, text, ...also);
}
