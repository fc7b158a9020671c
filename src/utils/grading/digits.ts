import type { Question, Verdict } from './grade';

/** Any sign parts two numbers, and a leading zero is nothing: 07:30 is 7.30. */
const numbersIn = (text: string): string => (text.match(/\d+/g) ?? []).map(Number).join(' ');

export function gradeDigits({ accepted }: Question, answer: string): Verdict {
  const matched = accepted.find(right => numbersIn(right) === numbersIn(answer));
  return matched === undefined
    ? { correct: false, reason: 'different' }
    : { correct: true, matched, swaps: [] };
}
