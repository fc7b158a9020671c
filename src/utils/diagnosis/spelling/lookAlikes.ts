/** Latin letters that can pass for Cyrillic ones. */
// prettier-ignore
const LOOK_ALIKES: Record<string, string> = {
  a: 'а', c: 'с', e: 'е', i: 'і', ï: 'ї', k: 'к', o: 'о', p: 'р', x: 'х', y: 'у',
  A: 'А', B: 'В', C: 'С', E: 'Е', H: 'Н', I: 'І', Ï: 'Ї', K: 'К', M: 'М', O: 'О', P: 'Р', T: 'Т', X: 'Х',
  m: 'м', t: 'т', ı: 'і',
};

export const cyrillicTwinOf = (letter: string): string | undefined => LOOK_ALIKES[letter];

/** The word that the learner saw on the screen. */
export const asCyrillic = (word: string): string =>
  [...word].map(letter => cyrillicTwinOf(letter) ?? letter).join('');
