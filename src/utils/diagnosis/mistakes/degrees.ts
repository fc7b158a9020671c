import { isGuessed } from '../dictionary/analogy';
import { inClass } from '../dictionary/analysis';
import {
  areDegrees,
  type Degree,
  degreeOf,
  SUPERLATIVE_PREFIX,
  withoutSuperlative,
} from '../dictionary/degrees';
import { degreesOf, isUnknown } from '../sentence/comparisons';
import { can, must, type Token } from '../sentence/token';
import { findEdits, sharedStart } from '../spelling/letters';
import { introduce, quote, say, spell, spellRun, spellTyped } from '../wording/words';
import { type Check, type Context, type Mistake, mistake } from './mistake';

const NAMES: Record<Degree, string> = {
  plain: 'the plain word, which compares nothing',
  comparative: `the comparative, for ${quote('more')}`,
  superlative: `the superlative, for ${quote('the most')}`,
};

export const THAN = `After a comparative, ${quote('than')} is ніж, or за with the accusative, or від with the genitive.`;

export const isThan = (token: Token): boolean =>
  token.sense === 'than' || must(token, it => inClass(it, 'than'));

const SHORTEST_ROOT = 4;

/** The degrees of two words, if they are degrees of one. Shapes decide what the lexicon does not. */
function findDegrees(typed: Token, expected: Token): Degree[] {
  for (const wanted of expected.analyses) {
    const own = typed.analyses.find(it => !isGuessed(it) && areDegrees(it, wanted));
    if (own) return [degreeOf(own), degreeOf(wanted)];
  }
  const isKin =
    sharedStart(withoutSuperlative(typed.key), withoutSuperlative(expected.key)) >= SHORTEST_ROOT;
  const [own, wanted] = [typed, expected].map(token => degreesOf(token)[0]);
  // A strange spelling beside a comparative that we know is likelier a slip than its plain word.
  const isSlip =
    own === 'plain' &&
    isUnknown(typed) &&
    findEdits(typed.key, expected.key).every(
      edit => edit.typed.length < 2 && edit.expected.length < 2,
    );
  return isKin && own && wanted && !isSlip ? [own, wanted] : [];
}

/** Висо́кіший for ви́щий. */
function madeRegular(typed: Token, expected: Token, { dictionary }: Context): Mistake | undefined {
  const stem = /^(.+)іш/.exec(withoutSuperlative(typed.key))?.[1];
  const base = (stem && isUnknown(typed) ? ['ий', 'о'] : [])
    .flatMap(ending => dictionary.lookUp(stem + ending))
    .find(({ lexeme }) => can(expected, it => it.lexeme.comparison?.baseId === lexeme.id));
  if (!base || expected.key.includes('іш')) return undefined;
  const rule = `Many words compare with -іш-, but the form of ${base.lexeme.stressed} that you need here is ${introduce([expected])}.`;
  return mistake('word-choice', rule);
}

/** Вели́кий for бі́льший, or бі́льший for найбі́льший. */
export const wrongDegree: Check = (typed, expected, context) => {
  const [had, needed] = findDegrees(typed, expected);
  if (!had || !needed || had === needed) return madeRegular(typed, expected, context);
  const than =
    needed === 'comparative' &&
    context.sentence.find(it => it.start > expected.start && isThan(it));
  const text = say(
    `${spellTyped(typed)} is ${NAMES[had]}.`,
    than && `${spell(than)} (${quote('than')}) compares two things.`,
    needed === 'superlative' &&
      `A superlative is the comparative with ${SUPERLATIVE_PREFIX}- in front.`,
    `Here you need ${needed === 'plain' ? 'the plain word' : NAMES[needed]}: ${introduce([expected])}.`,
  );
  return mistake('word-choice', text);
};

export const wrongThan: Check = (_, expected, { sentence }) =>
  isThan(expected)
    ? mistake(
        'word-choice',
        say(
          THAN,
          `This exercise has ${spellRun(expected, expected.object ?? expected, sentence)}.`,
        ),
      )
    : undefined;
