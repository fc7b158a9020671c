import type { Lexeme, Motion } from '../../course/word';
import type { Dictionary } from '../dictionary/Dictionary';
import { isUnknown } from '../sentence/comparisons';
import { can, clauseOf, type Token } from '../sentence/token';
import { say, spell } from '../wording/words';
import { arePartners, futureHelperOf } from './aspect';
import { whyRepeated } from './aspectClues';
import { contrastOf } from './choice';
import { type Check, mistake } from './mistake';

type Verb = Pick<Lexeme, 'stressed' | 'aspect'> & { motion: Motion };

const PATHS = {
  'one-way': 'for one trip in one direction',
  'any-way': 'for trips that are repeated, there and back, or in no one direction',
};

/** A verb of motion that the lexicon has, or one that it has with a prefix added: ви́бігла. */
function motionIn(token: Token, dictionary: Dictionary): Verb | undefined {
  const known = token.analyses.find(({ lexeme }) => lexeme.motion)?.lexeme;
  if (known?.motion) return { ...known, motion: known.motion };
  for (const [letters, prefix] of isUnknown(token) ? dictionary.motionPrefixes : []) {
    const rest = token.key.startsWith(letters) ? token.key.slice(letters.length) : '';
    const root = dictionary.lookUp(rest.replace(/^'/, '')).find(it => it.lexeme.motion?.path);
    const manner = root?.lexeme.motion?.manner;
    if (manner) return { stressed: token.text, motion: { manner, prefix } };
  }
  return undefined;
}

function contrastPrefixes({ prefix: own }: Motion, { prefix: wanted }: Motion): string | undefined {
  const meanings = [own, wanted].flatMap(it => (it ? `${it.text} means ${it.meaning}` : []));
  return own?.text === wanted?.text
    ? undefined
    : `On a verb of motion, ${meanings.join(', and ')}.`;
}

/** What sets two verbs of motion apart: how one moves, which way, and the prefix. */
function contrastMotions(typed: Verb, expected: Verb): string {
  const [own, wanted] = [typed.motion, expected.motion];
  const paths = [typed, expected].flatMap(({ stressed, motion }) =>
    motion.path ? `${stressed} is ${PATHS[motion.path]}.` : [],
  );
  const isPathApart = own.path !== wanted.path && [own.path, wanted.path].includes('any-way');
  return say(
    own.manner !== wanted.manner &&
      `${typed.stressed} is for ${own.manner}, and ${expected.stressed} for ${wanted.manner}.`,
    ...(isPathApart ? paths : []),
    contrastPrefixes(own, wanted),
  );
}

/** Іду́ for ходжу́ or for ї́ду, прийшо́в for ви́йшов. */
export const wrongMotion: Check = (typed, expected, context) => {
  const { sentence, dictionary } = context;
  const [own, wanted] = [motionIn(typed, dictionary), motionIn(expected, dictionary)];
  const isAspect =
    can(typed, one => can(expected, other => arePartners(one, other))) ||
    (own?.aspect === 'perfective' && futureHelperOf(expected, context));
  if (isAspect) return undefined;
  const contrast = own && wanted && contrastMotions(own, wanted);
  if (!contrast) return undefined;
  const isHabit = wanted.motion.path === 'any-way' && own.motion.path !== 'any-way';
  const text = say(
    contrast,
    contrastOf(typed, expected),
    isHabit && whyRepeated(clauseOf(expected, sentence)),
    `Here it is ${spell(expected)}.`,
  );
  return own.aspect === wanted.aspect
    ? mistake('word-choice', text)
    : mistake('word-choice', text, 'aspect');
};
