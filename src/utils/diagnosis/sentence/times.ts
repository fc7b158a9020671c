import { isModifier, isPreposition } from '../dictionary/analysis';
import { wordList } from '../wordList';
import { assignCase, type Group } from './groups';
import { can, isWord, must, type Token } from './token';
import { isAction } from './verbs';

const MONTHS = wordList(`січень лютий березень квітень травень червень липень серпень вересень
  жовтень листопад грудень`);
const PERIODS = wordList('рік місяць тиждень день ніч ранок вечір година хвилина літо зима');
const DAYS = wordList("понеділок вівторок середа четвер п'ятниця субота неділя Великдень Різдво");
const WHOLE = ['цілий', 'весь', 'кожен'];
const WHICH = ['минулий', 'наступний', 'цей', 'той', 'кожен'];

export const isTime = (token: Token): boolean => isWord(token, [...MONTHS, ...PERIODS]);

export const isDay = (token: Token): boolean => isWord(token, DAYS);

const isOrdinal = (token: Token | undefined): token is Token =>
  must(token, analysis => analysis.lexeme.pos === 'numeral' && isModifier(analysis));

/** Settles the groups that say when: пе́ршого тра́вня, мину́лого ро́ку, ці́лий день. */
export function readTimes(groups: Group[], clause: Token[]): void {
  for (const group of groups.filter(({ head }) => isTime(head))) {
    const { head, modifiers, before } = group;
    const last = modifiers.at(-1);
    if (isWord(head, MONTHS) && isOrdinal(last) && can(head, analysis => analysis.case === 'gen')) {
      assignCase(group, { name: 'date' }, ['gen']);
      last.role = { name: 'date' };
    } else if (!last && isOrdinal(before)) {
      assignCase(group, { name: isWord(head, MONTHS) ? 'date' : 'of', by: before }, ['gen']);
    } else if (!must(before, isPreposition)) {
      const isWhen = isWord(last, WHICH) && assignCase(group, { name: 'time' }, ['gen']);
      const isSpan = isWord(last, WHOLE) && (clause.some(isAction) || !isWord(last, ['кожен']));
      if (!isWhen && isSpan) assignCase(group, { name: 'duration' }, ['acc']);
    }
  }
}
