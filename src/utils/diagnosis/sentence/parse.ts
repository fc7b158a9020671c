import { readAddresses } from './addresses';
import { isCalling, splitClauses } from './clauses';
import { readComparisons } from './comparisons';
import { findGroups, type Group } from './groups';
import { resolveConjunctions, resolveHomonyms, resolveLoneWord } from './homonyms';
import { readImpersonal } from './impersonal';
import { readNeighbours } from './neighbours';
import { readNumbers } from './numbers';
import { readPredicates } from './predicates';
import { readRelative } from './relatives';
import { readRemaining } from './remaining';
import { readSubjects } from './subjects';
import { readTimes } from './times';
import { can, type Sentence, type Token, wordsBefore } from './token';
import { readInfinitives } from './verbs';

/**
 * A pass may drop analyses of a word, and give a role to one that has none. So each sees only what
 * those before it have left, and the surest clues come first.
 */
type Pass = (clause: Token[], groups: Group[], earlier: Token[]) => void;

const PASSES: Pass[] = [
  // Reads runs of numbers. Settles those that are part of an ordinal or share their noun's case, and
  // joins them to its group, so that later passes see the word that stands before the whole number.
  readNumbers,
  // Reads words for time and what describes them. Settles dates, and groups that say when or how
  // long. It is early because a date's genitive would otherwise pass for "of" or for an object.
  readTimes,
  // Reads comparatives. Settles за and від as "than", before they are read as any preposition is.
  readComparisons,
  // Reads the word before each group. Settles what follows a preposition, a number, an amount or
  // a noun, so that no later pass takes it for a subject or an object.
  readNeighbours,
  // Reads the groups that could still be subjects. Settles a було́ or бу́де that has none, so that
  // it takes neither an infinitive nor a subject below.
  readImpersonal,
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
  if (lacksClasses) return;
  // A word by itself shows nothing but its spelling, unless it calls someone.
  const [first] = tokens;
  if (first && tokens.length === 1 && !can(first, isCalling)) return resolveLoneWord(first);

  // Reads the whole sentence. Settles the words on which the cut into clauses depends.
  resolveConjunctions(sentence);
  for (const clause of splitClauses(tokens)) {
    const earlier = clause[0] ? wordsBefore(clause[0], tokens) : [];
    // Reads spellings only. Settles which word each is, since every pass asks what a word must be.
    resolveHomonyms(clause, earlier);
    // Reads the clause before, which is settled. Settles what який refers to: it then heads a group.
    readRelative(clause, earlier);
    // Reads parts of speech. Settles which words describe which noun, and narrows them to agree.
    const groups = findGroups(clause);
    for (const pass of PASSES) pass(clause, groups, earlier);
  }
}
