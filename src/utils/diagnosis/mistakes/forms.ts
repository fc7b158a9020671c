import { isGuessed } from '../dictionary/analogy';
import {
  type Analysis,
  certain,
  isCardinal,
  isFinite,
  isModifier,
  isNoun,
  isVerb,
} from '../dictionary/analysis';
import { cutsOf } from '../dictionary/endings';
import { can, must, type Token } from '../sentence/token';
import {
  type Alternation,
  describeStemChange,
  findMissedChange,
  findNeedlessChange,
  findRegularCut,
  guessNeedlessChange,
} from '../spelling/stems';
import { THIS_IS } from '../spellings';
import { whyAgreement } from '../wording/agreement';
import { describeChange } from '../wording/change';
import { introduce, isHeadword, quote, say, spell, spellTyped } from '../wording/words';
import { nearestContrast } from './cells';
import { governsNext } from './guesses';
import { type Check, type Context, type Kind, type Mistake, mistake } from './mistake';
import { casesAllowed, whyCase, wrongNominalForm } from './nominals';
import { whyTense } from './tenses';
import { whyPerson, wrongVerbForm } from './verbs';

/** Two spellings of one cell: бра́тові and бра́ту, його́ and ньо́го. */
function wrongVariant(own: Analysis, wanted: Analysis, expected: Token): Mistake {
  const word = spell(expected);
  if (isCardinal(wanted) && wanted.case === 'acc' && wanted.value.endsWith('х')) {
    const rule = 'A number that counts people usually has an accusative like its genitive.';
    return mistake('case', `${rule} So it is ${word}.`);
  }
  if (own.needsPreposition === wanted.needsPreposition) {
    const text = `${own.value} is the same word in another shape, but this exercise expects ${word}.`;
    const isEnding = own.case !== undefined && own.value.charAt(0) === wanted.value.charAt(0);
    return mistake(isEnding ? 'case' : 'word-choice', say(text));
  }
  const rule = 'The forms that start with н- are used after a preposition, and only there.';
  return mistake('case', `${rule} So it is ${word}.`);
}

/** Another form of the right word. */
export const wrongForm: Check = (typed, expected, context) => {
  // Of the guesses that the sentence leaves standing, the likeliest comes first.
  const [first] = expected.analyses;
  const analyses = expected.analyses.filter(
    analysis => !isGuessed(analysis) || analysis.lexeme === first?.lexeme,
  );
  const contrast = nearestContrast(typed.analyses, analyses, casesAllowed(expected));
  if (!contrast) return undefined;
  const explain = isVerb(contrast.expected) ? wrongVerbForm : wrongNominalForm;
  return (
    explain(contrast, typed, expected, context) ??
    wrongVariant(contrast.typed, contrast.expected, expected)
  );
};

/** Це as "this is", or украї́нською as "in Ukrainian": one form of a word, frozen in a use of its own. */
export const changedFrozenForm: Check = (typed, expected, { dictionary }) => {
  const isThisIs = expected.key === THIS_IS && !can(expected, isModifier);
  const isFrozen =
    must(expected, ({ lexeme }) => lexeme.forms.length === 0) && !expected.key.endsWith('е');
  if (!isThisIs && !isFrozen) return undefined;
  const kin = dictionary
    .lookUp(expected.key)
    .filter(analysis => isModifier(analysis) || isFinite(analysis));
  const [feature] = nearestContrast(typed.analyses, kin)?.features ?? [];
  if (!feature) return undefined;
  const text = isThisIs
    ? `${spellTyped(typed)} means ${quote('this')} beside a noun. For ${quote('this is')} or ${quote('it')}, use це, whatever it points at.`
    : `In this use ${introduce([expected])} always has the same ending.`;
  return mistake(feature, say(text), 'word-choice');
};

/** What the ending that was missed would have shown, and why it is needed. */
function whyEnding(
  expected: Token,
  analysis: Analysis,
  context: Context,
): [Kind, string | undefined] {
  if (isVerb(analysis)) {
    const isPersonal = analysis.tense === 'pres' || analysis.tense === 'fut';
    return isPersonal ? ['person', whyPerson(expected)] : ['tense', whyTense(expected, context)];
  }
  const isPlain = certain(expected.analyses, 'case') === 'nom' || analysis.case === 'nom';
  if (!isPlain) return ['case', whyCase(expected, context)];
  if (isModifier(analysis))
    return [analysis.number === 'pl' ? 'number' : 'gender', whyAgreement(expected)];
  return [
    'number',
    expected.role?.name === 'count'
      ? whyCase(expected, context)
      : 'This sentence needs the plural.',
  ];
}

const STEM_CHANGES = 'the part before the ending changes too';

const keepsConsonant = ({ from, to }: Alternation, word: string): string =>
  `Some forms change ${from} to ${to}, but this form of ${word} keeps its ${from}.`;

/** A change of consonant that other words or other forms have: на ри́нці, like на рі́чці. */
export const needlessChange: Check = (typed, expected, context) => {
  const [analysis] = expected.analyses;
  if (!analysis || isGuessed(analysis) || (isHeadword(analysis) && analysis.case !== 'acc'))
    return undefined;
  const change = findNeedlessChange(typed.key, analysis);
  if (!change || (typed.analyses.length > 0 && !isNoun(analysis))) return undefined;
  const [kind, why] = whyEnding(expected, analysis, context);
  const rule = keepsConsonant(change, analysis.lexeme.stressed);
  return mistake(kind, say(why, rule, `So it is ${spell(expected)}.`));
};

/** The same, for a word that the lexicon lacks. */
export const guessedNeedlessChange: Check = (typed, expected) => {
  const isUnknown = [typed, expected].every(({ analyses }) => analyses.every(isGuessed));
  const change = isUnknown && guessNeedlessChange(typed.key, expected.key);
  if (!change) return undefined;
  return mistake('case', say(keepsConsonant(change, 'the word'), `So it is ${spell(expected)}.`));
};

/** A regular ending on a stem that should have changed: Ки́їві, ру́кі, пи́саю. */
export const unchangedStem: Check = (typed, expected, context) => {
  const [analysis] = expected.analyses;
  if (!analysis || isHeadword(analysis) || isGuessed(analysis)) return undefined;
  const cut = findRegularCut(typed.key, analysis);
  const cuts = cutsOf(expected.key, analysis);
  if (!cut || cutsOf(typed.key, analysis).some(own => cuts.some(({ stem }) => stem === own.stem))) {
    return undefined;
  }
  const isEndingRight = cuts.some(({ ending }) => ending === cut.ending);
  if (typed.analyses.length > 0 && !(isEndingRight && isNoun(analysis))) return undefined;

  const [kind, why] = whyEnding(expected, analysis, context);
  const change = isEndingRight && describeStemChange(typed.key, expected.key);
  const { stressed } = analysis.lexeme;
  const fix = change
    ? `You have the right ending, but in ${stressed} ${STEM_CHANGES}: ${change}.`
    : `${stressed} does not just take an ending: the part before it changes too.`;
  return mistake(kind, say(why, fix, `So it is ${spell(expected)}.`));
};

/** An ending that other words take, but not this one: цу́кра, гово́руть. */
export const foreignEnding: Check = (typed, expected, context) => {
  const [analysis] = expected.analyses;
  if (!analysis || isGuessed(analysis)) return undefined;
  const { forms, lemma, stressed } = analysis.lexeme;
  // With an ending it may happen to spell a form of another word: у ме́трі.
  if (isNoun(analysis) && forms.length === 0 && !typed.analyses.some(isHeadword)) {
    const stems = [lemma, lemma.slice(0, -1)];
    const hasEnding = cutsOf(typed.key, analysis).some(
      cut => cut.ending && stems.includes(cut.stem),
    );
    const text = `${stressed} is one of the few nouns that never change their ending.`;
    return hasEnding ? mistake('case', say(text)) : undefined;
  }
  if (typed.analyses.length > 0) return undefined;
  const isPlain = isHeadword(analysis) && (analysis.case ?? 'nom') === 'nom';
  // No ending starts with а or у after a vowel: зна́у is a slip of the letter.
  const isRegular = findRegularCut(typed.key, analysis) && !/[аеиіоуюя][ау]$/.test(typed.key);
  if (isPlain || forms.length === 0 || !isRegular) return undefined;
  const [kind, why] = whyEnding(expected, analysis, context);
  const text = say(
    `${quote(typed.text)} has an ending that does not fit ${stressed} here.`,
    why,
    describeChange(typed.key, expected),
  );
  return mistake(kind, text);
};

/** The same as `unchangedStem`, for a word that the lexicon lacks. */
export const missedStemChange: Check = (typed, expected, { sentence }) => {
  if (expected.analyses.length > 0) return undefined;
  const before = sentence[sentence.indexOf(expected) - 1];
  const isGoverned = governsNext(before) || must(before, isVerb);
  const part = findMissedChange(typed.key, expected.key, isGoverned);
  if (!part) return undefined;
  const change = describeStemChange(typed.key, expected.key);
  const text = `In this form ${STEM_CHANGES}${change ? `: ${change}` : ''}. So it is ${spell(expected)}.`;
  return mistake(part === 'noun' ? 'case' : 'person', text);
};
