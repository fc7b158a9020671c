import { removeStress } from './script';

/** In ems, a little over what Noto Sans SemiBold needs. */
function letterWidth(letter: string): number {
  if (/[жшщюЖШЩЮМФmwMW]/.test(letter)) return 0.95;
  if (/[мф]/.test(letter) || letter !== letter.toLowerCase()) return 0.8;
  if (/[ії'./ijlt-]/.test(letter)) return 0.38;
  return /[гґзстєуrsc]/.test(letter) ? 0.54 : 0.66;
}

/** About how many ems a text needs so that none of its words has to break. */
export const widestWord = (text: string): number =>
  Math.max(
    ...removeStress(text)
      .split(' ')
      .map(word => [...word].reduce((width, letter) => width + letterWidth(letter), 0)),
  );
