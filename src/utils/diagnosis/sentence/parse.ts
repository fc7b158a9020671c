import { readAddresses } from './addresses';
import { isCalling, splitClauses } from './clauses';
import { findGroups, type Group } from './groups';
import { resolveConjunctions, resolveHomonyms } from './homonyms';
import { readNeighbours } from './neighbours';
import { readPredicates } from './predicates';
import { readRemaining } from './remaining';
import { readSubjects } from './subjects';
import { readTimes } from './times';
import { can, type Sentence, type Token } from './token';
import { readInfinitives } from './verbs';

/**
 * A pass may drop analyses of a word, and give a role to one that has none. So each sees only what
 * those before it have left, and the surest clues come first.
 */
type Pass = (clause: Token[], groups: Group[]) => void;

const PASSES: Pass[] = [
  // Reads words for time and what describes them. Settles dates, and groups that say when or how
  // long. It is early because a date's genitive would otherwise pass for "of" or for an object.
  readTimes,
  // Reads the word before each group. Settles what follows a preposition, a number, an amount or
  // a noun, so that no later pass takes it for a subject or an object.
  readNeighbours,
  // Reads the words that take an infinitive. Settles which of them each infinitive depends on.
  readInfinitives,
  // Reads the groups with no role yet. Settles who is spoken to, and drops every other vocative,
  // which the next pass needs in order to see that a word can only be nominative.
  readAddresses,
  // Reads the finite verbs. Settles each one's subject, and narrows both to the forms that agree.
  readSubjects,
  // Reads the roles found so far. Settles each noun that is left: an object, a dative, a mere name.
  readRemaining,
  // Reads the subjects and names. Settles the adjectives that have no noun of their own.
  readPredicates,
];

/** Narrows each word of a right sentence to what it is there, and finds why it has its form. */
export function parse(sentence: Sentence): void {
  const { tokens, lacksClasses } = sentence;
  // A word by itself shows nothing but its spelling, unless it calls someone.
  if (lacksClasses || (tokens.length === 1 && !can(tokens[0], isCalling))) return;

  // Reads the whole sentence. Settles the words on which the cut into clauses depends.
  resolveConjunctions(sentence);
  for (const clause of splitClauses(tokens)) {
    // Reads spellings only. Settles which word each is, since every pass asks what a word must be.
    resolveHomonyms(clause);
    // Reads parts of speech. Settles which words describe which noun, and narrows them to agree.
    const groups = findGroups(clause);
    for (const pass of PASSES) pass(clause, groups);
  }
}
