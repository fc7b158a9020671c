import type { UseRule } from '../course/pattern';
import type { FormTag, Lexeme } from '../course/word';
import { certain } from '../diagnosis/dictionary/analysis';
import { keyOf, type Dictionary } from '../diagnosis/dictionary/Dictionary';
import { parse } from '../diagnosis/sentence/parse';
import { readWords } from '../diagnosis/sentence/read';
import { toSentenceWord, type Reason, type SentenceWord } from '../diagnosis/sentenceWords';

/** A word whose form its sentence settles. */
export interface SettledForm extends SentenceWord {
  reason: Reason;
  lexeme: Lexeme;
  /** Its place among the sentence's words, and that of the word which decides its form. */
  index: number;
  decidedBy: number | undefined;
}

export function settledForms(sentence: string, dictionary: Dictionary): SettledForm[] {
  const read = readWords(sentence, dictionary);
  parse(read);
  return read.tokens.flatMap((token, index) => {
    const { reason, ...word } = toSentenceWord(token);
    const lexeme = certain(token.analyses, 'lexeme');
    const decidedBy = token.role?.by && read.tokens.indexOf(token.role.by);
    return reason && lexeme ? { ...word, reason, lexeme, index, decidedBy } : [];
  });
}

export function fitsRule({ reason, tags, lexeme }: SettledForm, rule: UseRule): boolean {
  const hasTags = (own: FormTag[]) => rule.tags?.every(tag => own.includes(tag)) ?? true;
  const hasEnding = (ending: string) =>
    lexeme.forms.some(form => hasTags(form.tags) && keyOf(form.value).endsWith(ending));
  return (
    rule.reasons.includes(reason) &&
    hasTags(tags) &&
    (rule.pos === undefined || rule.pos === lexeme.pos) &&
    (rule.wordIds?.includes(lexeme.id) ?? true) &&
    (rule.endings?.some(hasEnding) ?? true)
  );
}
