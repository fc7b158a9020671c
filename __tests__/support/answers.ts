import { normalize } from '../../src/utils/grading/normalize';

/** The options to tap, in order, for a right or a wrong answer. */
export function tapsFor({ type, frame, options, accepted }, { wrong = false } = {}) {
  const isRight = option => accepted.some(answer => normalize(answer) === normalize(option));
  if (wrong) return [options.find(option => !isRight(option))];
  if (type !== 'tileTranslate' || frame) return [options.find(isRight)];

  const bank = [...options];
  return normalize(accepted[0])
    .split(' ')
    .flatMap(word => {
      const index = bank.findIndex(tile => normalize(tile) === word);
      return index < 0 ? [] : bank.splice(index, 1);
    });
}

export const WRONG_TEXT = 'ґґґ';
