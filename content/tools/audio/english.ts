import { removeStress } from '../../../src/utils/text/script';

export const ENGLISH_VOICE = 'en_US-ljspeech-medium';

/** Ukrainian words that the English voice would misread, such as Lviv as "el-vive". */
const PHONEMES = new Map(
  Object.entries({
    andrii: 'ɑːndɹˈiː',
    dnipro: 'dnipɹˈoʊ',
    hryvnia: 'hɹˈɪvnjə',
    hryvnias: 'hɹˈɪvnjəz',
    iryna: 'ɪɹˈiːnə',
    kutia: 'kuːtjˈɑː',
    kyiv: 'kˈiːjɪv',
    lviv: 'ləvˈiːv',
    maidan: 'maɪdˈɑːn',
    maksym: 'mɑːksˈɪm',
    mariia: 'məɹˈiːə',
    odesa: 'oʊdˈɛsə',
    olena: 'oʊlˈɛnə',
    petro: 'pɛtɹˈoʊ',
    sofiia: 'soʊfˈiːə',
    taras: 'təɹˈɑːs',
    uzvar: 'uːzvˈɑːɹ',
    varenyky: 'vɑːɹˈɛnɪki',
    vasyl: 'vɑːsˈɪl',
    vyshyvanka: 'vɪʃɪvˈɑːnkə',
  }),
);

/** Piper drops a mark that follows phonemes, so the mark goes inside their brackets. */
function respell(whole: string, word: string, possessive: string | undefined, marks: string) {
  const phonemes = PHONEMES.get(word.toLowerCase());
  if (!phonemes) return whole;
  const ending = phonemes.endsWith('s') ? 'ɪz' : 'z';
  return `[[${phonemes}${possessive ? ending : ''}${marks.trim()}]] `;
}

/** What Piper is given: one line, with a remark in brackets as an aside and a stop at the end. */
export const toSpokenEnglish = (text: string): string =>
  removeStress(text)
    .replace(/["“”*_[\]]/g, '')
    .replace(/…/g, '.')
    .replace(/[\s,]*[()—–;:](?!\d\d)[\s,]*/g, ', ')
    .replace(/([.!?]),|, ([.!?])/g, '$1$2')
    .replace(/\s+/g, ' ')
    .replace(/^[\s,.]+|[\s,]+$/g, '')
    .replace(/[^.!?]$/, '$&.')
    .replace(/(\p{L}+)('s)?([,.!?]* ?)/gu, respell)
    .trim();
