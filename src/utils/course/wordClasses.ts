/**
 * The classes of words that the diagnosis has rules for. The course's `diagnosis/classes.yaml` says
 * which words are in each. Packs store these names, so none is ever renamed.
 */
export const WORD_CLASSES = [
  // Verbs
  'be',
  'have',
  'pleasing', // What is liked is its subject.
  'calling', // Its object is the person who has the name.
  'costing', // Its object is a price, so a noun after it may still be its subject.
  'paying', // It has a thing of its own before its preposition.
  'going', // After it, в and на lead to a goal.
  'staying', // After it, they lead to a place.
  'takes-infinitive', // Adverbs and adjectives too.

  // Sentences with no subject
  'feeling', // The person concerned is dative.
  'may', // It asks for a thing with no verb.
  'absence',

  // Nouns
  'measure', // The noun after it is genitive.
  'title', // The name after it has its case.
  'means', // Its instrumental says how one travels or pays.
  'vehicle',
  'musical',
  'place-with-on', // After на its locative is meant, though that is also its accusative plural.
  'never-owner', // В before it is "in", though it could be taken for a person.

  // Time
  'month',
  'day',
  'period',
  'year',
  'time',
  'occasion', // It counts how many times, and is never a subject.
  'which-time', // With a period, it says when in the genitive.
  'whole-time', // With a period, it says how long or how often in the accusative.
  'each',
  'past-time',
  'present-time',
  'future-time',

  // Numbers and amounts
  'zero',
  'half',
  'one',
  'two',
  'few', // A noun after it is in the plain plural.
  'number-noun', // A noun that counts as a number does.
  'much',
  'how-many',
  'all', // It agrees like an adjective, but needs no noun.

  // Pronouns
  'familiar',
  'polite',
  'fixed-possessive',
  'question',
  'negative', // Its verb needs не as well.

  // Small words
  'in',
  'on',
  'up-to',
  'and',
  'linking', // The noun after it has the role of the one before.
  'opens-clause', // Even where the comma before it was left out.
  'very',
  'intensifier',
  'would',
  'so-that',
  'let',
] as const;
export type WordClass = (typeof WORD_CLASSES)[number];
