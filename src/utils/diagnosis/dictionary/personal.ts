import type { Features } from './analysis';

interface Personal {
  features: Features;
  /** Its English outside the nominative, where that differs. */
  asObject?: string[];
}

/** Each personal pronoun is one cell of the table of persons, which verbs and adjectives copy. */
export const PERSONAL = new Map<string, Personal>([
  ['я', { features: { person: '1', number: 'sg' }, asObject: ['me'] }],
  ['ти', { features: { person: '2', number: 'sg' } }],
  ['він', { features: { person: '3', number: 'sg', gender: 'm' }, asObject: ['him', 'it'] }],
  ['вона', { features: { person: '3', number: 'sg', gender: 'f' }, asObject: ['her', 'it'] }],
  ['воно', { features: { person: '3', number: 'sg', gender: 'n' }, asObject: ['it'] }],
  ['ми', { features: { person: '1', number: 'pl' }, asObject: ['us'] }],
  ['ви', { features: { person: '2', number: 'pl' } }],
  ['вони', { features: { person: '3', number: 'pl' }, asObject: ['them'] }],
]);
