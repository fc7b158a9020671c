import { normalizeWords } from '../../grading/normalize';
import { isUsedIn } from '../../text/english';
import { type Analysis, certain } from '../dictionary/analysis';
import { PERSONAL } from '../dictionary/personal';
import { fitsOnly, mayMeanThat, nounAfter, type Token } from '../sentence/token';

/** What a preposition means before the word that it leads to. */
export function senseOf(preposition: Token) {
  const name = preposition.object && certain(preposition.object.analyses, 'case');
  return preposition.analyses[0]?.lexeme.senses?.find(
    sense => sense.case === name && fitsOnly(nounAfter(preposition), sense.only),
  );
}

export const shareMeaning = ({ lexeme: one }: Analysis, { lexeme: other }: Analysis): boolean =>
  one.meanings.some(meaning => other.meanings.includes(meaning));

/** What a word means: the meaning that the English of its sentence shows, or else all that it has. */
export function meaningOf(analysis: Analysis, token?: Token, english = ''): string | undefined {
  if (token && mayMeanThat(token)) return 'that, what';
  if (token?.sense) return token.sense;
  if (token?.refersTo) return 'which, who';
  const { lemma } = analysis.lexeme;
  const meanings =
    (analysis.case === 'nom' ? undefined : PERSONAL.get(lemma)?.asObject) ??
    (token && senseOf(token)?.meanings) ??
    analysis.lexeme.meanings;
  const words = normalizeWords(english);
  const used = meanings.find(meaning => isUsedIn(meaning, words));
  return used ?? (meanings.join(', ') || undefined);
}
