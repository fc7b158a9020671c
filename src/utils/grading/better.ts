import type { BetterWording } from '../course/pack';
import { normalize } from './normalize';

/** The wordings in a sentence that pass as right, but that a teacher would correct. */
export function findWordings(sentence: string, wordings: BetterWording[]): BetterWording[] {
  const words = ` ${normalize(sentence)} `;
  return wordings.filter(({ forms }) => forms.some(form => words.includes(` ${form} `)));
}
