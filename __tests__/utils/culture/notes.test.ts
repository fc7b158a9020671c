import { orderNotes } from '../../../src/utils/culture/notes';

const note = (...goals) => ({ kind: 'note', goals });
const notes = [
  note('family', 'travel'),
  note('culture'),
  note('travel', 'family', 'culture'),
  note('travel'),
];
const items = [{ kind: 'seasonal', goals: ['travel'] }, ...notes];

test('the notes most about the goal come first', () => {
  expect(orderNotes(items, 'travel')).toEqual({
    forGoal: [notes[3], notes[2], notes[0]],
    others: [notes[1]],
  });
});

test('a goal that no note lists leaves them in their order', () => {
  expect(orderNotes(items, 'other')).toEqual({ forGoal: [], others: notes });
});
