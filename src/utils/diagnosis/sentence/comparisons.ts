import { isGuessed } from '../dictionary/analogy';
import { isCardinal, isModifier, isNoun } from '../dictionary/analysis';
import { type Degree, degreeByShape, degreeOf } from '../dictionary/degrees';
import { assign, assignCase, type Group } from './groups';
import { casesAfter } from './neighbours';
import { isTime } from './times';
import { can, isOf, must, narrow, type Token, wordsBefore } from './token';
import { findVerbOf } from './verbPrepositions';
import { mayBeVerb } from './verbs';

export const isUnknown = ({ analyses }: Token): boolean => analyses.every(isGuessed);

export const degreesOf = (token: Token): Degree[] =>
  isUnknown(token) ? [degreeByShape(token.key)] : token.analyses.map(degreeOf);

const isComparative = (token: Token | undefined): boolean =>
  token !== undefined && (degreesOf(token).includes('comparative') || isOf(token, 'more'));

/** Ніж is "than" between the two things compared, and otherwise a knife. */
export function meansThan(token: Token, text: Token[]): boolean {
  const earlier = wordsBefore(token, text);
  const [before, after] = [earlier.at(-1), text[text.indexOf(token) + 1]];
  if (!before || !after?.isJoined || isOf(after, 'linking')) return false;
  if (token.isJoined) return isComparative(before);
  return earlier.some(isComparative) || !must(before, isNoun);
}

/** After an adverb the preposition may have its usual meaning: ста́ло кра́ще від лі́ків. */
function followsComparative(preposition: Token, head: Token, clause: Token[]): boolean {
  const place = clause.indexOf(preposition);
  const word = clause[place - 1];
  const isDescribing = must(word, isModifier) || (word !== undefined && isUnknown(word));
  if (!isComparative(word) && !(isDescribing && isOf(clause[place - 2], 'more'))) return false;
  const isCause = casesAfter(preposition).includes('gen') && can(head, it => it.animacy === 'inan');
  return isDescribing || !(isCause || isTime(head) || must(head, isCardinal));
}

/** Settles за and від as "than", with the words that follow them. */
export function readComparisons(clause: Token[], groups: Group[]): void {
  for (const by of clause.filter(token => isOf(token, 'compares'))) {
    const group = groups.find(({ before }) => before === by);
    const head = group?.head ?? clause[clause.indexOf(by) + 1];
    if (!head || head.role || !followsComparative(by, head, clause)) continue;
    if (group) {
      if (findVerbOf(by, group, clause)) continue;
      narrow(head, analysis => analysis.needsPreposition);
      const cases = casesAfter(by).filter(name => name !== 'ins');
      if (!assignCase(group, { name: 'compared', by }, cases)) continue;
    }
    by.object = head;
    by.sense = 'than';
  }
}

/** After ніж and no verb, a noun repeats the case of a noun in the clause before. */
export function readCompared(group: Group, clause: Token[]): boolean {
  const [by] = clause;
  if (!by || !isOf(by, 'than') || clause.some(mayBeVerb)) return false;
  return assign(group, { name: 'compared', by }, () => true);
}
