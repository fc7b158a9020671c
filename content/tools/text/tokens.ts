import { hasCyrillic } from '../../../src/utils/text/script';

export interface Token {
  /** As written, without Markdown's emphasis. An ending or stem keeps its hyphen. */
  word: string;
  /** The word before it, when only a space lies between them. */
  previous?: string;
}

const LINK_TARGET = /\]\([^)]*\)|https?:\/\/\S+/g;
/** The English in "Окса́на's", "ви-form" and "non-ви". */
const ENGLISH_AFFIX =
  /(?<=\p{Script=Cyrillic}\p{M}?)(?:'s|-[a-z]{3,})(?!\p{L})|(?<!\p{L})[a-z]{3,}-/gu;
const WORD = /-?[\p{L}\p{M}]+(?:['-][\p{L}\p{M}]+)*-?/gu;

/** The words of a Ukrainian text, or the Ukrainian words of English prose. */
export function findTokens(text: string, language: 'uk' | 'en'): Token[] {
  const bare = text.replace(/[*_]/g, '');
  const plain =
    language === 'uk' ? bare : bare.replace(LINK_TARGET, '').replace(ENGLISH_AFFIX, ' ');
  const matches = [...plain.matchAll(WORD)];
  return matches
    .map((match, index) => {
      const before = matches[index - 1];
      const gap = before && plain.slice(before.index + before[0].length, match.index);
      return { word: match[0], previous: gap?.trim() === '' ? before?.[0] : undefined };
    })
    .filter(({ word }) => language === 'uk' || hasCyrillic(word));
}
