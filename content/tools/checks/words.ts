import { removeStress } from '../../../src/utils/text/script';
import type { Finding } from '../findings';
import type { Field } from '../source/Field';

/** A finding about one word, which an exception can settle. `fault` continues the sentence. */
export const aboutWord = (field: Field, word: string, fault: string): Finding => ({
  ...field.place(word),
  word,
  message: `"${word}" ${fault}`,
  excusable: true,
});

/** How dictionaries and tables are looked up. */
export const plain = (word: string): string => removeStress(word).toLowerCase();
