import { sharedStart } from '../spelling/letters';
import type { Features } from './analysis';

const PERSONS: Features[] = (['sg', 'pl'] as const).flatMap(number =>
  (['1', '2', '3'] as const).map(person => ({ person, number })),
);

const inPersons = (tense: Features['tense'], endings: RegExp[]): [RegExp, Features][] =>
  endings.map((ending, index) => [ending, { tense, ...PERSONS[index] }]);

/** The first that fits is taken, so longer endings stand before those that they end in. */
const SHAPES: [RegExp, Features][] = [
  ...inPersons('fut', [/тиму$/, /тимеш$/, /тиме(?:ть)?$/, /тимемо$/, /тимете$/, /тимуть$/]),
  [/ти$/, { tense: 'inf' }],
  [/в$/, { tense: 'past', number: 'sg', gender: 'm' }],
  [/ла$/, { tense: 'past', number: 'sg', gender: 'f' }],
  [/ло$/, { tense: 'past', number: 'sg', gender: 'n' }],
  [/ли$/, { tense: 'past', number: 'pl' }],
  [/(?:[йь]те|іть)$/, { tense: 'imp', person: '2', number: 'pl' }],
  [/[йьі]мо$/, { tense: 'imp', person: '1', number: 'pl' }],
  [/[йи]$/, { tense: 'imp', person: '2', number: 'sg' }],
  ...inPersons('pres', [
    /[ую]$/,
    /[еєиї]ш$/,
    /(?:(?<![еєиї]т)е|є|[еєиї]ть)$/,
    /[еєиї]мо$/,
    /[еєиї]те$/,
    /[уюая]ть$/,
  ]),
];

const SHORTEST_ROOT = 3;

/** Endings that few words but verbs have. */
export const looksLikeVerb = (key: string): boolean =>
  /(?:[аиіяус]ти|[еєиї]ш|[еєиї]мо|[еєиїйь]те|[иїаяую]ть|[аіуюя][єю]|[аиуя](?:в|л[аои])|ться|[увлаию]ся)(?:с[яь])?$/.test(
    key,
  );

function shapeOf(key: string): { root: string; features: Features } | undefined {
  const word = key.replace(/с[яь]$/, '');
  const [ending, features] = SHAPES.find(([each]) => each.test(word)) ?? [];
  const root = ending && word.replace(ending, '').replace(/(?:[ую]ва|[аеиіуюя])$/, '');
  return root && features ? { root, features } : undefined;
}

/** What two forms of one verb are by their endings alone. Its root may change in its last sound. */
export function readAsVerbs(one: string, other: string): [Features, Features] | undefined {
  const [first, second] = [shapeOf(one), shapeOf(other)];
  if (!first || !second || first.features === second.features) return undefined;
  if (!looksLikeVerb(one) && !looksLikeVerb(other)) return undefined;
  const lengths = [first.root.length, second.root.length];
  const needed = Math.max(
    Math.max(...lengths) - 2,
    Math.min(SHORTEST_ROOT, Math.min(...lengths) - 1),
    2,
  );
  return sharedStart(one, other) >= needed ? [first.features, second.features] : undefined;
}
