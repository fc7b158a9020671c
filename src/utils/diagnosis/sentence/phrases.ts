import { inClass } from '../dictionary/analysis';
import { type Dictionary, keyOf } from '../dictionary/Dictionary';
import { isOf, type Token } from './token';

/** Marks the headwords of several words. Those of their words that never change need no more reading. */
export function markPhrases(tokens: Token[], dictionary: Dictionary): void {
  tokens.forEach((first, start) => {
    if (first.phrase) return;
    const followsLink = isOf(tokens[start - 1], 'opens-clause', 'linking');
    const found = dictionary
      .phrasesFrom(first.key)
      .filter(({ analysis }) => !first.isJoined || !inClass(analysis, 'aside') || followsLink)
      .filter(({ keys }) =>
        keys.every((key, offset) => {
          const token = tokens[start + offset];
          return token?.key === key && token.clause === first.clause;
        }),
      )
      .sort((a, b) => b.keys.length - a.keys.length);
    const length = found[0]?.keys.length ?? 0;
    const phrase = {
      tokens: tokens.slice(start, start + length),
      analyses: found.filter(({ keys }) => keys.length === length).map(({ analysis }) => analysis),
    };
    phrase.tokens.forEach((token, offset) => {
      token.phrase = phrase;
      const isFixed = phrase.analyses[0]?.lexeme.forms.every(
        ({ value, tags }) => tags.includes('fut') || keyOf(value).split(' ')[offset] === token.key,
      );
      if (isFixed) token.role = { name: 'phrase' };
    });
  });
}
