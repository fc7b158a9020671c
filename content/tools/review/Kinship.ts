import type { Lexeme } from '../../../src/utils/course/word';
import { translates, wordsOfMeaning } from '../../../src/utils/text/english';

const SMALL_WORDS = new Set('a an the to be of one have get on in at for up out off by'.split(' '));

const sensesOf = ({ meanings }: Lexeme): string[] =>
  meanings
    .flatMap(meaning => meaning.replace(/\(.*\)/g, '').split(/[,;]/))
    .map(it => wordsOfMeaning(it.trim()).join(' '));

/** The words of its meanings that say something, or all of them for a word that is small itself. */
function keywordsOf(lexeme: Lexeme): string[] {
  return sensesOf(lexeme).flatMap(sense => {
    const words = sense.split(' ');
    const telling = words.filter(word => !SMALL_WORDS.has(word));
    return (telling.length > 0 ? telling : words).map(word =>
      word.replace(/(?<=...)(ly|ing|s)$/, ''),
    );
  });
}

function indexBy(lexemes: readonly Lexeme[], keysOf: (lexeme: Lexeme) => string[]) {
  const index = new Map<string, Lexeme[]>();
  for (const lexeme of lexemes) {
    for (const key of keysOf(lexeme)) index.set(key, [...(index.get(key) ?? []), lexeme]);
  }
  return (lexeme: Lexeme) => keysOf(lexeme).flatMap(key => index.get(key) ?? []);
}

/** Which words of the lexicon could stand for each other, judging by their English meanings. */
export class Kinship {
  private readonly sharingSense;
  private readonly sharingKeyword;
  private readonly kin = new Map<string, Set<string>>();

  constructor(private readonly lexemes: readonly Lexeme[]) {
    this.sharingSense = indexBy(lexemes, sensesOf);
    this.sharingKeyword = indexBy(lexemes, keywordsOf);
  }

  /** The other words that could translate its part of this English, its other aspect included. */
  synonymsIn(english: string, lexeme: Lexeme): Lexeme[] {
    const senses = sensesOf(lexeme);
    const used = senses.filter(sense => translates(english, { meanings: [sense] }));
    const alike = this.sharingKeyword({ ...lexeme, meanings: used.length > 0 ? used : senses });
    return [...alike, ...this.lexemes.filter(({ id }) => id === lexeme.partnerId)].filter(
      ({ id }) => id !== lexeme.id,
    );
  }

  /** The ids of the words that come anywhere near it in meaning, its own included. */
  near(lexeme: Lexeme): Set<string> {
    const known = this.kin.get(lexeme.id);
    if (known) return known;
    const related = [lexeme, ...this.sharingKeyword(lexeme)].flatMap(it => [
      it,
      ...this.sharingSense(it),
    ]);
    const ids = new Set(related.flatMap(({ id, partnerId }) => [id, partnerId ?? id]));
    this.kin.set(lexeme.id, ids);
    return ids;
  }
}
