import { randomUUID } from 'node:crypto';

export const reportOf = (fields = {}) => ({
  id: randomUUID(),
  exerciseId: 'coffee.1',
  problem: 'answerWasRight',
  phrase: 'Ка́ва.',
  question: 'Write this in Ukrainian | Coffee.',
  expected: 'Ка́ва.',
  answer: 'кава',
  note: '',
  ...fields,
});
