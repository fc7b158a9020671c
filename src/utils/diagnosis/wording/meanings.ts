import { normalizeWords } from '../../grading/normalize';
import { isUsedIn } from '../../text/english';
import { certain, type Analysis, isPersonal } from '../dictionary/analysis';
import { mayMeanThat, type Token } from '../sentence/token';

// prettier-ignore
const AS_OBJECT: Record<string, string[]> = {
  я: ['me'], він: ['him', 'it'], вона: ['her', 'it'], воно: ['it'], ми: ['us'], вони: ['them'],
};

/** What these prepositions mean follows from the case after them. */
const BY_CASE: Record<string, string[]> = {
  'з gen': ['from'],
  'з ins': ['with'],
  'в gen': ['at'],
  'в loc': ['in', 'at'],
  'в acc': ['to', 'into', 'on'],
  'на loc': ['on', 'at', 'in'],
  'на acc': ['to', 'for', 'onto'],
  'за acc': ['for'],
  'за ins': ['behind', 'after'],
};

/** What a word means. The English of its sentence, if given, picks the meaning that it has there. */
export function meaningOf(analysis: Analysis, token?: Token, english = ''): string | undefined {
  if (token && mayMeanThat(token)) return 'that, what';
  const { lemma, pos } = analysis.lexeme;
  const object = token?.object;
  const meanings =
    (isPersonal(analysis) && analysis.case !== 'nom' ? AS_OBJECT[lemma] : undefined) ??
    (object && BY_CASE[`${lemma} ${certain(object.analyses, 'case')}`]) ??
    analysis.lexeme.meanings;
  const words = normalizeWords(english);
  const used = meanings.find(meaning => isUsedIn(meaning, words));
  return used ?? (pos === 'preposition' ? meanings.join(', ') : meanings[0]);
}
