import type { Form, FormTag } from '../../../src/utils/course/word';
import { keyOf } from '../../../src/utils/diagnosis/dictionary/Dictionary';
import type { SettledForm } from '../../../src/utils/patterns/forms';

/** People also leave these bare after a number: дві́сті грам, п'ять раз. */
const COUNTED_BARE = ['грам', 'кілограм', 'раз', 'чоловік'];

/** Whether people might say this cell of the word in this place, although its table has it elsewhere. */
function isAlsoHeard({ tags, value }: Form, place: SettledForm, english: string): boolean {
  const { reason, tags: own, lexeme } = place;
  const has = (...wanted: FormTag[]) => wanted.every(tag => tags.includes(tag));
  // На for an occasion takes either case: на Вели́кдень, на Вели́кодні.
  if (reason === 'after-v-na' && has('loc') && /\bfor\b/i.test(english)) return true;
  // A noun's dative often serves as its locative (у па́ркові), and на takes either case (раз на дню).
  if (lexeme.pos === 'noun' && (own.includes('loc') || reason === 'after-v-na')) {
    return has('dat', 'sg');
  }
  if (reason === 'after-number') {
    return own.includes('gen') && COUNTED_BARE.includes(keyOf(value));
  }
  // Це and те also mean "this is" and "that is": Це лист для те́бе.
  return own.includes('nom') && ['це', 'те'].includes(keyOf(value));
}

/**
 * Keeps the wrong forms that are fair to ask about: those that nobody says in this place, in the
 * usual spelling of their cell. Two spellings of one cell would show that neither is the answer.
 */
export function fairForms(
  wrongForms: readonly string[],
  place: SettledForm,
  english: string,
): string[] {
  const { forms } = place.lexeme;
  const isUsual = (form: Form) => forms.find(({ label }) => label === form.label) === form;
  return wrongForms.filter(wrong => {
    const cells = forms.filter(({ value }) => keyOf(value) === keyOf(wrong));
    return cells.some(isUsual) && !cells.some(cell => isAlsoHeard(cell, place, english));
  });
}
