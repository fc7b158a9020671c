import type { Case } from '../../course/word';
import { isNoun } from '../dictionary/analysis';
import { wordList } from '../wordList';
import { canBe, type Group } from './groups';
import { isDay, isTime } from './times';
import { can, isWord, must, type Token } from './token';
import { isVerbToken } from './verbs';

const INSTRUMENTS = wordList('гітара піаніно фортепіано скрипка бандура сопілка флейта барабан');
const VEHICLES = wordList('велосипед машина автобус трамвай поїзд таксі метро мотоцикл');
/** After на, their locative is also their accusative plural, and is what a sentence means. */
const PLACES = wordList("площа вулиця станція кухня подвір'я колія");

/** Verbs, the preposition that is learned with them, its case, what they mean together, and the only nouns that fit. */
type Row = [verbs: string, preposition: string, name: Case, meaning: string, nouns?: string[]];

const ROWS: Row[] = [
  ['чекати почекати зачекати', 'на', 'acc', 'to wait for'],
  ['дивитися подивитися', 'на', 'acc', 'to look at'],
  ['відповідати відповісти', 'на', 'acc', 'to answer'],
  ['запрошувати запросити', 'на', 'acc', 'to invite to'],
  ['міняти поміняти обміняти', 'на', 'acc', 'to exchange for'],
  ['сподіватися', 'на', 'acc', 'to hope for'],
  ['скаржитися', 'на', 'acc', 'to complain of'],
  ['грати зіграти', 'на', 'loc', 'to play an instrument', INSTRUMENTS],
  ['їхати їздити поїхати кататися', 'на', 'loc', 'to go by', VEHICLES],
  ['грати зіграти', 'в', 'acc', 'to play a game'],
  ['вірити', 'в', 'acc', 'to believe in'],
  ['питати спитати запитати просити попросити', 'в', 'gen', 'to ask someone'],
  ['дякувати подякувати', 'за', 'acc', 'to thank for'],
  ['вибачити', 'за', 'acc', 'to forgive for'],
  ['платити заплатити', 'за', 'acc', 'to pay for'],
  ['хвилюватися', 'за', 'acc', 'to worry about'],
  ['сумувати', 'за', 'ins', 'to miss'],
  ['хвилюватися', 'про', 'acc', 'to worry about'],
  ['думати подумати', 'про', 'acc', 'to think about'],
  ['мріяти', 'про', 'acc', 'to dream of'],
  ['говорити розмовляти поговорити', 'про', 'acc', 'to talk about'],
  ['казати сказати розказувати розказати розповідати розповісти', 'про', 'acc', 'to tell about'],
  ['питати спитати запитати', 'про', 'acc', 'to ask about'],
  ['просити попросити', 'про', 'acc', 'to ask for'],
  ['знати', 'про', 'acc', 'to know about'],
  ['чути', 'про', 'acc', 'to hear about'],
  ['забути забувати', 'про', 'acc', 'to forget about'],
  ["пам'ятати", 'про', 'acc', 'to keep in mind'],
  ['говорити розмовляти поговорити', 'з', 'ins', 'to talk to'],
  ['вітати привітати', 'з', 'ins', 'to congratulate on'],
  ['зустрітися зустрічатися знайомитися познайомитися', 'з', 'ins', 'to meet'],
  ['одружитися', 'з', 'ins', 'to marry'],
  ['сміятися', 'з', 'gen', 'to laugh at'],
  ['дзвонити подзвонити телефонувати', 'до', 'gen', 'to ring'],
];

/** In other sentences a thing before the preposition owns it: чека́ю авто́бус на Львів. */
const WITH_TWO_THINGS = wordList('міняти поміняти обміняти платити заплатити');

/** The verb of a clause that a preposition is learned with, and the case that the two call for. */
export function findVerbOf(
  preposition: Token,
  group: Group,
  clause: Token[],
): { verb: Token; name: Case; meaning: string } | undefined {
  const { head } = group;
  const isPlace = isWord(head, PLACES) && canBe(group, 'loc');
  if (
    isWord(preposition, ['в', 'на']) &&
    (isPlace || isTime(head) || isDay(head) || isWord(head, ['час']))
  )
    return undefined;
  const before = clause[clause.indexOf(preposition) - 1];
  const followsThing = must(before, isNoun) && !can(before, it => it.animacy === 'anim');

  const verbs = clause.filter(
    token => isVerbToken(token) && (!followsThing || isWord(token, WITH_TWO_THINGS)),
  );
  for (const [lemmas, lemma, name, meaning, nouns] of ROWS) {
    if (!isWord(preposition, [lemma]) || !canBe(group, name)) continue;
    const verb = verbs.find(token => isWord(token, wordList(lemmas)));
    if (verb && (!nouns || isWord(head, nouns)) && !namesNobody(name, group)) {
      return { verb, name, meaning };
    }
  }
  return undefined;
}

/** The genitive rows are about people: in дзвоню́ до обі́ду the preposition only says when. */
const namesNobody = (name: Case, { head }: Group): boolean =>
  name === 'gen' && must(head, it => it.animacy === 'inan');
