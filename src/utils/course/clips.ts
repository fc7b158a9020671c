import type { Phrase } from './common';
import type { Lesson, TeachingCard } from './lesson';

export function phrasesOfCard(card: TeachingCard): Phrase[] {
  switch (card.kind) {
    case 'letters':
      return card.letters.map(letter => letter.example);
    case 'words':
      return card.words;
    case 'pattern':
      return card.examples;
    case 'dialogue':
      return card.lines;
  }
}

/** The key of every clip that a lesson can play. */
export const clipsOfLesson = (lesson: Lesson): string[] => [
  ...lesson.cards.flatMap(phrasesOfCard).map(phrase => phrase.audioKey),
  ...lesson.exercises.flatMap(({ audioKey, phrase }) => [
    audioKey ?? phrase.audioKey,
    phrase.audioKey,
  ]),
];
