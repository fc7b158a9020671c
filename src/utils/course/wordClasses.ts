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
  'going', // After it, as after a verb of motion, в and на lead to a goal.
  'staying', // After it, they lead to a place.
  'becoming', // What someone is or becomes is instrumental after it.
  'working', // So is a job, and only that.
  'labelling', // So is what its object is called or taken for.
  'adapting', // До after it leads to a thing as well as to a person.
  'teaching', // After the person who is taught, what they learn is genitive.
  'phase', // It begins or ends an action, whose verb is imperfective.
  'telling', // What follows it may be reported words or a question.
  'lasting', // It takes an object, but a length of time after it says how long.
  'takes-infinitive', // Adverbs and adjectives too.
  'keeps-object', // Its object stays its own, even beside an infinitive.

  // Sentences with no subject
  'feeling', // The person concerned is dative.
  'modal', // It has no subject in any tense.
  'may', // It asks for a thing with no verb.
  'absence',

  // Adjectives
  'needed', // What is needed is its subject.
  'obliged', // The one who must is its subject.

  // Nouns
  'measure', // The noun after it is genitive.
  'trait', // With an adjective, its genitive says what someone or something is like.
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
  'span', // A period that measures time.
  'stretch', // No period, but with a word for "whole" it says how long.
  'year',
  'time',
  'occasion', // It counts how many times, and is never a subject.
  'which-time', // With a period, it says when in the genitive.
  'whole-time', // With a period, it says how long or how often in the accusative.
  'each',
  'habit', // It says that something is repeated.
  'long', // It says that something goes on.
  'ago',
  'past-time',
  'present-time',
  'future-time',

  // Numbers and amounts
  'zero',
  'half',
  'one',
  'two',
  'few', // A noun after it is in the plain plural.
  'collective', // Outside its plain form it is spelled like the ordinary number.
  'number-noun', // A noun that counts as a number does.
  'much',
  'how-many',
  'all', // It agrees like an adjective, but needs no noun.

  // Pronouns
  'familiar',
  'polite',
  'fixed-possessive',
  'possessive', // Each but свій.
  'third-person', // A possessive whose owner is never the subject.
  'own',
  'self',
  'relative',
  'question',
  'negative', // Its verb needs не as well.

  // Small words
  'in',
  'on',
  'up-to',
  'within', // Before a length of time, it says how long something takes to finish.
  'place-or-goal', // Its accusative says where to, and its other case where.
  'compares', // A preposition that means "than" after a comparative.
  'than',
  'more', // It makes a comparative of a plain word.
  'as',
  'and',
  'linking', // The noun after it has the role of the one before.
  'opens-clause', // Even where the comma before it was left out.
  'very',
  'intensifier',
  'if-real',
  'if-unreal',
  'when',
  'would',
  'so-that',
  'let',
  'aside', // A set phrase only where it opens its clause.
] as const;
export type WordClass = (typeof WORD_CLASSES)[number];
