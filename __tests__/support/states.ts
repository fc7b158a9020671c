import { KATE } from './aboutYou';
import { answer, stepsOf } from './answers';
import { buildReply, routeThrough } from './conversations';
import { course } from './course';
import { exerciseOn } from './inspect';
import { takeTest } from './placement';
import { daysAgo, xpOn } from './records';
import { tourOf } from './tour';
import { cardsWithOnlyDue, deckRecords, everyLessonDone, firstWords, wordOf } from './words';

const DECK = '11111111-1111-4111-8111-111111111111';

/**
 * Intervals in days at which the review asks for a word's meaning, or has it typed. There are
 * several of each, because a day's deal may slip one into a sentence that is built from tiles.
 */
const DUE = { аптека: 1, весілля: 1, сир: 1, дощ: 30, валіза: 30, лікар: 30, квиток: 30 };

function kindOf({ card, exercise, recall, byEar = exercise?.byEar }) {
  const manner = byEar ? ' by ear' : '';
  if (exercise) return `${exercise.type}${exercise.frame ? ' gap' : ''}${manner}`;
  return card ? `${card.kind} card${manner}` : `turn to ${recall ? 'recall' : 'repeat'}`;
}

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

/** Plays a round that the app has dealt, missing its first exercise, and returns what was asked. */
async function throughRound(learner, look, name) {
  const asked = [];
  for (let exercise; (exercise = await exerciseOn(learner.page)); asked.push(exercise)) {
    const kind = kindOf({ exercise });
    const isNew = !asked.some(earlier => kindOf({ exercise: earlier }) === kind);
    if (isNew) await look(`${name}, ${kind}`);
    if (isNew && exercise.hint) await learner.press('Hint');
    await answer(learner, exercise, asked.length > 0);
    if (isNew) await look(`${name}, ${kind}, checked`);
    await learner.press('Continue');
  }
  await look(`${name} summary`);
  return asked;
}

/** What a step shows once the learner has asked for more: the buttons to press, in turn. */
const ON_REQUEST = {
  'dialogue card by ear': ['Show the text', 'Show the English'],
  'listenPick by ear': ['Show the text'],
  'turn to recall': ['Hear the answer'],
  'turn to repeat': ['Say it', 'Stop recording'],
};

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
      for (const label of (isNew && ON_REQUEST[kind]) || []) {
        await press(label);
        await look(`${kind}, after ${label}`);
      }
      if (isNew && kind === 'pattern card')
        await lookAtSheet(learner, look, 'Word list', () => press('Words on this screen'));
      const isMissed = isNew && kind === 'typeAnswer';
      if (isMissed) missed.push(step.exercise);
      if (isNew && kind === 'tileTranslate gap') {
        missed.push(step.exercise);
        await lookAtSheet(learner, look, 'Shown answer', () => press("I don't know"));
      } else if (step.exercise) await answer(learner, step.exercise, !isMissed);
      if (step.exercise && isNew) await look(`${kind}, checked`);
      if (isMissed) {
        await lookAtSheet(learner, look, 'Explanation', () => press('Explain'));
        await lookAtSheet(learner, look, 'Report', () => press('Report a problem'));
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

/** The placement test is for someone with units ahead of them, so it takes a new account. */
async function asNewcomer(learner, look) {
  const { page, press } = learner;
  await learner.signUp();
  await look('Home, for a newcomer');
  await press('I already know some');
  await page.getByRole('button', { name: 'Start the test' }).waitFor();
  await look('Placement, introduction');
  await press('Start the test');

  const result = page.getByRole('button', { name: 'Stay where I am' });
  const seen = new Set();
  async function onScreen() {
    await result.or(page.getByRole('button', { name: "I don't know" })).waitFor();
    if (await result.isVisible()) return undefined;
    const exercise = await exerciseOn(page);
    const kind = kindOf({ exercise });
    if (!seen.has(kind)) await look(`Placement, ${kind}`);
    seen.add(kind);
    return exercise;
  }
  await takeTest(learner, onScreen, 5);
  await look('Placement, result');
  await press(/^Start at unit/);
  await page.getByRole('tab', { name: 'Course' }).click();
  await look('Course Map, with units tested out');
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
  async Reader(learner, look) {
    const message = 'Привіт! Купи молоко і бурштин 😊\nДякую за чай.';
    await learner.page.getByRole('textbox').fill(message);
    await learner.press('Read it');
    await learner.page.getByText(/^The course knows/).waitFor();
    await look('A message read');
  },
  'Word Detail': (learner, look) =>
    lookAtSheet(learner, look, 'Add to deck', () => learner.press('Add to deck')),
  'Practice Hub': (learner, look) =>
    lookAtSheet(learner, look, 'Refused deck name', async () => {
      for (const label of ['New deck', 'Create deck']) await learner.press(label);
      await learner.page.getByRole('alert').waitFor();
    }),
  async Review(learner, look) {
    const asked = await throughRound(learner, look, 'Review');
    expect(new Set(asked.map(({ type }) => type))).toEqual(
      new Set(['listenPick', 'tileTranslate', 'typeAnswer']),
    );
    await learner.page.reload();
    await learner.page.getByText('Nothing to review today').waitFor();
    await look('Nothing to review');
  },
  async 'Level check'(learner, look) {
    await learner.press('Start the check');
    for (let exercise, count = 0; (exercise = await exerciseOn(learner.page)); count++) {
      await answer(learner, exercise, count > 1);
      await learner.press('Continue');
    }
    await look('Level check, result');
  },
  async Story(learner, look) {
    await learner.press('Show the English of paragraph 1');
    await look('Story, with its English');
  },
  Drill: (learner, look) => throughRound(learner, look, 'Drill'),
  'A round of numbers': (learner, look) => throughRound(learner, look, 'Numbers'),
  async 'Hands-free'(learner, look) {
    for (const label of ['Start', 'Pause']) await learner.press(label);
    await look('Hands-free, paused');
    await lookAtSheet(learner, look, 'Quit round', () => learner.press('Quit round'));
  },
  async 'About you'(learner, look) {
    await lookAtSheet(learner, look, 'Rehearse', () => learner.press('Rehearse'));
  },
  async 'Episode Player'({ page, press }, look) {
    for (const label of ['Play', 'Pause', 'Back']) await press(label);
    await page.getByRole('region', { name: 'Now playing' }).waitFor();
    await look('Now playing');
  },
  async Conversation(learner, look) {
    const { page, press, choose, type } = learner;
    const answerBy = async how => {
      await press(/^How to answer/);
      await choose(how);
    };
    await press('Start');
    for (const reply of routeThrough(course().conversations[0], 'first')) {
      await buildReply(learner, reply);
      await press('Continue');
    }
    await look('Conversation, at its end');
    await press('Finish');
    await page.getByText('Earned').waitFor();
    await look('Conversation summary');
    await press('Again, with less help');
    await press('Start');
    await answerBy(/^With tiles/);
    await page.getByRole('radiogroup', { name: 'Your reply' }).getByRole('radio').first().click();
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
  async Situation(learner, look) {
    await lookAtSheet(learner, look, 'Advice', () => learner.press('Advice'));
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
  const due = [
    ...words.map(id => [id, 4]),
    ...Object.entries(DUE).map(([lemma, days]) => [wordOf(lemma).id, days]),
  ];
  await asGuest(learner, look);
  await learner.signUp([
    ...everyLessonDone(),
    ...KATE,
    ...deckRecords(DECK, 'Words for the kitchen', words),
    ...cardsWithOnlyDue(Infinity, Object.fromEntries(due)),
    xpOn(daysAgo(1)),
  ]);
  await learner.page.getByRole('button', { name: 'Start the review' }).waitFor();
  await look('Home, with a review');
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

  await learner.page.goto('/settings');
  await learner.page.getByText('Everything is saved to your account.').waitFor();
  await learner.press('Sign out');
  await learner.page.getByText('I already have an account').waitFor();
  await asNewcomer(learner, look);
}
