import { KATE } from './aboutYou';
import { answer, stepsOf } from './answers';
import { course } from './course';
import { daysAgo, xpOn } from './records';
import { tourOf } from './tour';
import { cardRecord, deckRecords, everyLessonDone, firstWords } from './words';

const DECK = '11111111-1111-4111-8111-111111111111';

const kindOf = ({ card, exercise, recall }) => {
  if (exercise) return exercise.frame ? 'gap' : exercise.type;
  return card ? `${card.kind} card` : `turn to ${recall ? 'recall' : 'repeat'}`;
};

/** The fewest lessons, near enough, that have every kind of card and exercise between them. */
export function lessonsOfEveryKind() {
  const { lessons } = course();
  const wanted = new Set(lessons.flatMap(stepsOf).map(kindOf));
  const gain = lesson =>
    [...wanted].filter(kind => stepsOf(lesson).map(kindOf).includes(kind)).length;
  const chosen = [];
  while (wanted.size > 0) {
    const best = lessons.reduce((one, other) => (gain(other) > gain(one) ? other : one));
    chosen.push(best);
    for (const step of stepsOf(best)) wanted.delete(kindOf(step));
  }
  return chosen;
}

async function lookAtSheet({ page }, look, name, open) {
  await open();
  await page.getByRole('dialog').getByRole('heading').first().waitFor();
  await look(`${name} sheet`);
  await page.keyboard.press('Escape');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

async function asGuest({ page, press, choose }, look) {
  await page.goto('/');
  await look('Welcome');
  for (const label of ['Next', 'Next', 'Get started']) await press(label);
  await choose(/^Family/);
  await look('Goal');
  await press('Continue');
  await look('Daily goal');
  await page.goto('/sign-in');
  await look('Sign in');
  await press('Use a recovery key');
  await look('Enter a recovery key');
}

async function inLessons(learner, look) {
  const { page, press } = learner;
  const seen = new Set();
  for (const lesson of lessonsOfEveryKind()) {
    await page.goto(`/lesson/${lesson.id}`);
    const missed = [];
    for (const step of stepsOf(lesson)) {
      const kind = kindOf(step);
      const isNew = !seen.has(kind);
      seen.add(kind);
      if (isNew) await look(kind);
      const isMissed = isNew && kind === 'typeAnswer';
      if (isMissed) missed.push(step.exercise);
      if (step.exercise) await answer(learner, step.exercise, !isMissed);
      if (step.exercise && isNew) await look(`${kind}, checked`);
      if (isMissed) {
        await lookAtSheet(learner, look, 'Explanation', () => press('Explain'));
        await lookAtSheet(learner, look, 'Quit', () => press('Quit'));
      }
      await press('Continue');
    }
    for (const exercise of missed) {
      await answer(learner, exercise);
      await press('Continue');
    }
    await page.getByText('Earned').waitFor();
  }
  await look('Lesson summary');
}

/** What to look at on a screen of the tour, besides the screen as it opens. */
const FURTHER = {
  async 'Vocabulary Browser'(learner, look) {
    await learner.page.getByRole('textbox').fill('qqqqqq');
    await learner.page.getByText('No words found').waitFor();
    await look('No word found');
    await learner.press('Use the Ukrainian keyboard');
    await look('Search keyboard');
  },
  'Word Detail': (learner, look) =>
    lookAtSheet(learner, look, 'Add to deck', () => learner.press('Add to deck')),
  'Practice Hub': (learner, look) =>
    lookAtSheet(learner, look, 'Refused deck name', async () => {
      for (const label of ['New deck', 'Create deck']) await learner.press(label);
      await learner.page.getByRole('alert').waitFor();
    }),
  async Review({ page, press }, look) {
    for (let left = firstWords().length; left > 0; left--) {
      await page.getByText(new RegExp(`^${left} cards? left`)).waitFor();
      await press('Flip');
      await press(/^Good/);
    }
    await page.getByText('Earned').waitFor();
    await look('Review summary');
    await page.reload();
    await look('Nothing to review');
  },
  async 'Episode Player'({ page, press }, look) {
    for (const label of ['Play', 'Pause', 'Back']) await press(label);
    await page.getByRole('region', { name: 'Now playing' }).waitFor();
    await look('Now playing');
  },
  async Conversation({ page, press, choose, type }, look) {
    const answerBy = async how => {
      await press(/^How to answer/);
      await choose(how);
    };
    await press('Start');
    await page.getByRole('radio').first().click();
    await look('Conversation, with tiles');
    await answerBy(/^Aloud/);
    await page.getByRole('radiogroup', { name: 'Your reply' }).getByRole('radio').first().click();
    await look('Conversation, aloud');
    await answerBy(/^By typing/);
    await type('так');
    await look('Conversation, typed');
    await press('Check');
    await look('Conversation, checked');
    for (const label of ['Quit', 'Quit conversation']) await press(label);
  },
  async Flashcards({ press }, look) {
    await press('Flip');
    await look('Flashcard, flipped');
  },
  async Crossword({ press }, look) {
    await press('Clues');
    await look('Crossword clues');
  },
  async 'Recovery key'({ page, press }, look) {
    await press('Make a recovery key');
    await page.getByText('Save your recovery key').waitFor();
    await look('New recovery key');
  },
  async Settings(learner, look) {
    await lookAtSheet(learner, look, 'Choice', () => learner.press(/^Daily goal/));
    await lookAtSheet(learner, look, 'Delete account', () => learner.press('Delete account'));
  },
};

/** Takes a new visitor through every screen and its states, calling `look` with the name of each. */
export async function throughEveryState(learner, look) {
  const words = firstWords().map(({ id }) => id);
  await asGuest(learner, look);
  await learner.signUp([
    ...everyLessonDone(),
    ...KATE,
    ...deckRecords(DECK, 'Words for the kitchen', words),
    ...words.map(id => cardRecord(id)),
    xpOn(daysAgo(1)),
  ]);
  const addresses = {
    ...tourOf(course()),
    Deck: `/decks/${DECK}`,
    'Add words': `/decks/${DECK}/add`,
    Missing: '/words/no-such-word',
  };
  for (const [name, address] of Object.entries(addresses)) {
    await learner.page.goto(address);
    await look(name);
    await FURTHER[name]?.(learner, look);
  }
  await inLessons(learner, look);
}
