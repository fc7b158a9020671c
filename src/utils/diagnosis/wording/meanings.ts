import { normalizeWords } from '../../grading/normalize';
import { isUsedIn } from '../../text/english';
import { type Analysis, certain } from '../dictionary/analysis';
import { PERSONAL } from '../dictionary/personal';
import { fitsOnly, mayMeanThat, type Token } from '../sentence/token';

/** What a preposition means before the word that it leads to. */
function senseOf({ lexeme }: Analysis, object: Token): string[] | undefined {
  const name = certain(object.analyses, 'case');
  return lexeme.senses?.find(sense => sense.case === name && fitsOnly(object, sense.only))
    ?.meanings;
}

/** What a word means. The English of its sentence, if given, picks the meaning that it has there. */
export function meaningOf(analysis: Analysis, token?: Token, english = ''): string | undefined {
  if (token && mayMeanThat(token)) return 'that, what';
  const { lemma, pos } = analysis.lexeme;
  const object = token?.object;
  const meanings =
    (analysis.case === 'nom' ? undefined : PERSONAL.get(lemma)?.asObject) ??
    (object && senseOf(analysis, object)) ??
    analysis.lexeme.meanings;
  const words = normalizeWords(english);
  const used = meanings.find(meaning => isUsedIn(meaning, words));
  return used ?? (pos === 'preposition' ? meanings.join(', ') : meanings[0]);
}
