import type { Case } from '../../course/word';
import { isCardinal, isNoun } from '../dictionary/analysis';
import { canBe, type Group, isThing } from './groups';
import { isTime } from './times';
import { can, fitsOnly, isOf, must, type Token } from './token';
import { isVerbToken } from './verbs';

/** В and до with the genitive are about people: in дзвоню́ до обі́ду the preposition only says when. */
const namesNobody = (preposition: Token, name: Case, group: Group): boolean =>
  name === 'gen' && (isOf(preposition, 'in', 'up-to') ? isThing(group) : isTime(group.head));

/** The verb before a preposition, and those after it as far as the next "and". */
function verbsAround(preposition: Token, clause: Token[]): Token[] {
  const place = clause.indexOf(preposition);
  const later = clause.slice(place + 1);
  const end = later.findIndex(
    (token, at) => isOf(token, 'linking') && !must(later[at + 1], isNoun),
  );
  return [
    ...clause.slice(0, place).filter(isVerbToken).slice(-1),
    ...(end < 0 ? later : later.slice(0, end)).filter(isVerbToken),
  ];
}

/** The verb of a clause that a preposition is learned with, and the case that the two call for. */
export function findVerbOf(
  preposition: Token,
  group: Group,
  clause: Token[],
): { verb: Token; name: Case; meaning: string } | undefined {
  const { head } = group;
  const isPlace = isOf(head, 'place-with-on') && canBe(group, 'loc');
  // Запізни́вся на де́сять хвили́н says by how much, and not for what.
  const counted =
    clause.slice(clause.indexOf(head)).find(token => !must(token, isCardinal)) ?? head;
  const isWhen = isTime(counted) || isOf(head, 'day', 'time');
  if (isOf(preposition, 'in', 'on') && (isPlace || isWhen)) return undefined;
  // A thing before the preposition usually owns it: чека́ю авто́бус на Львів.
  const before = clause[clause.indexOf(preposition) - 1];
  const followsThing = must(before, isNoun) && !can(before, it => it.animacy === 'anim');

  for (const verb of verbsAround(preposition, clause).filter(
    it => !followsThing || isOf(it, 'paying'),
  )) {
    const row = verb.analyses[0]?.lexeme.prepositions?.find(
      ({ prepositionId, case: name, only }) =>
        can(preposition, ({ lexeme }) => lexeme.id === prepositionId) &&
        canBe(group, name) &&
        fitsOnly(head, only) &&
        (isOf(verb, 'adapting') || !namesNobody(preposition, name, group)),
    );
    if (row) return { verb, name: row.case, meaning: row.meaning };
  }
  return undefined;
}
