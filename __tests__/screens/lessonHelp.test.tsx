import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { dictionaryOf } from '../../src/utils/diagnosis/dictionary/Dictionary';
import { glossAt } from '../../src/utils/gloss/lookUp';
import { wordsOf } from '../../src/utils/gloss/passage';
import { splitWords } from '../../src/utils/grading/normalize';
import { ALPHABET } from '../../src/utils/text/script';
import { answer, play, playSteps, stepsOf } from '../support/answers';
import { hands, openTab, press, restart, signInWith, usePhone } from '../support/app';
import { course } from '../support/course';
import { quickestWayTo } from '../support/lessons';
import { device } from '../support/native';
import { lessonsBefore, resultOf } from '../support/records';
import { answerReview, exerciseOnScreen } from '../support/review';
import { flip } from '../support/settings';
import { cardsWithOnlyDue, everyLessonDone, wordOf } from '../support/words';

usePhone();

const [first] = course().lessons;
const WORD_LIST = 'Words on this screen';

/** Opens a new lesson at a step, perhaps after doing something on Home. */
async function goTo(isWanted, onHome = async () => undefined) {
  const { lesson, step, before } = quickestWayTo(isWanted);
  await signInWith(lessonsBefore(lesson.id));
  await onHome();
  await press(/^Continue/);
  await playSteps(hands, before);
  return step;
}

const tappable = () => screen.root.findAll(it => it.type === 'Text' && it.props.role === 'none');
const tap = word => act(async () => fireEvent.press(word));
const meaning = async () => within(await screen.findByLabelText('Meaning'));
const nextFrames = () => act(() => new Promise(resolve => setTimeout(resolve, 50)));
const isPicked = ({ exercise }) =>
  exercise?.type === 'listenPick' &&
  exercise.prompt === exercise.phrase.uk &&
  exercise.accepted[0] === exercise.phrase.en;

describe('a tapped word', () => {
  test('on a card shows its meaning, and its row still speaks', async () => {
    const { card } = await goTo(({ card: it }) => it?.kind === 'words' && it.words.length > 1);
    const { uk, en, audioKey } = card.words[1];
    const passage = { text: uk, english: en };
    const gloss = glossAt(passage, wordsOf(passage)[0], dictionaryOf(course()));
    await tap((await screen.findAllByText(splitWords(uk)[0])).at(-1));

    expect((await meaning()).getByText(gloss.meaning)).toBeOnTheScreen();
    await waitFor(() => expect(device.player.played.at(-1).url).toContain(audioKey));
    expect(screen.queryAllByRole('link')).toEqual([]);
  });

  test('in a pattern is read whole, though only its ending is bold', async () => {
    const SPLIT =
      /(?<![\p{L}\p{M}'*-])([\p{sc=Cyrl}\u0301]{2,})\*\*([\p{sc=Cyrl}\u0301]+)\*\*\P{L}/u;
    const { card } = await goTo(({ card: it }) => it?.kind === 'pattern' && SPLIT.test(it.text));
    const [, stem, ending] = SPLIT.exec(card.text);
    const reads = (piece, text) => piece && within(piece).queryByText(text);
    await tap(tappable().find((it, at, all) => reads(all[at - 1], stem) && reads(it, ending)));
    expect((await meaning()).getByText(new RegExp(`^${stem}${ending}$`, 'i'))).toBeOnTheScreen();
  });

  test('in the line that a dialogue is playing starts that line again', async () => {
    const { card } = await goTo(step => step.byEar);
    const [{ audioKey }] = card.lines;
    await press('Show the text');
    await waitFor(() => expect(device.player.track?.url).toContain(audioKey));
    await tap(tappable()[0]);
    await screen.findByRole('button', { name: 'Play the conversation' });
    await nextFrames();
    expect(device.player.track?.url).toContain(audioKey);
  });

  test('is no help while its meaning is the question, and is once it has been answered', async () => {
    const { exercise } = await goTo(isPicked);
    if (exercise.byEar) await press('Show the text');
    expect(tappable()).toEqual([]);
    expect(screen.getByRole('button', { name: WORD_LIST })).toBeDisabled();

    await answer(hands, exercise);
    await tap(tappable()[0]);
    expect(await screen.findByLabelText('Meaning')).toBeOnTheScreen();
  });

  test('in a gap sentence may be any but the answer, also in the list for screen readers', async () => {
    const { exercise } = await goTo(({ exercise: it }) => it?.frame && !it.frame.between);
    const printed = splitWords(`${exercise.frame.before} ${exercise.frame.after}`);
    expect(tappable().map(({ props }) => props.children)).toEqual(printed);

    await press(WORD_LIST);
    const sheet = within(await screen.findByLabelText(WORD_LIST));
    await sheet.findByText(new RegExp(`^${printed[0]}`, 'i'));
    expect(sheet.queryByText(exercise.accepted[0])).toBeNull();
  });
});

describe("I don't know", () => {
  test('explains the answer, finds no mistake, and counts as a miss that comes back', async () => {
    await signInWith();
    await press(/^Continue/);
    const unknown = await play(hands, first, { until: () => true });
    await press("I don't know");
    const sheet = within(await screen.findByLabelText('The answer, explained'));
    expect(sheet.getAllByText(unknown.accepted[0])[0]).toBeOnTheScreen();
    expect(sheet.queryByText('Your answer')).toBeNull();

    await device.settle();
    await restart();
    await press(/^Continue/);
    await screen.findByText('Here is the answer');
    await press('Continue');
    await play(hands, first, { from: first.exercises[1] });
    expect(await exerciseOnScreen()).toEqual(unknown);
    await answer(hands, unknown);
    await press('Continue');
    const accuracy = Math.floor(100 - 100 / first.exercises.length);
    expect(await screen.findByText(`${accuracy}%`)).toBeOnTheScreen();
  });

  test.each([1, 5, 30])(
    'in the review lapses a word that had %i days, and no other',
    async days => {
      const { id } = wordOf('кава');
      const cards = cardsWithOnlyDue(Infinity, { [id]: days });
      await signInWith([...everyLessonDone(), ...cards]);
      await press('Start the review');
      await press("I don't know");
      await screen.findByText('Word by word');
      await press('Close');
      await press('Continue');
      await answerReview();

      const ease = Math.min(...cards.map(card => card.ease));
      const stored = [...device.disk.entries('progress').values()].flatMap(
        text => text.match(/"kind":"card".*?"ease":[\d.]+/g) ?? [],
      );
      const lapsed = stored.filter(card => Number(card.split(':').at(-1)) < ease);
      expect(lapsed).toEqual([expect.stringContaining(`"${id}"`)]);
    },
  );
});

describe('the cards', () => {
  const { lesson } = quickestWayTo(
    (_step, index, steps) => index === 0 && !steps[0].byEar && steps.some(step => step.byEar),
  );
  const withoutCards = stepsOf(lesson).filter(step => step.kind !== 'card' || step.byEar);

  test('can be skipped only after a first go, and a dialogue is still heard', async () => {
    await signInWith(lessonsBefore(lesson.id));
    await press(/^Continue/);
    await screen.findByRole('button', { name: WORD_LIST });
    expect(screen.queryByText('Skip the cards')).toBeNull();
    await play(hands, lesson, { mistakes: Math.ceil(lesson.exercises.length / 4) });

    await press('Try again');
    await press('Skip the cards');
    await playSteps(hands, withoutCards);
    expect(await screen.findByText('100%')).toBeOnTheScreen();
  });

  test('can be skipped in a lesson that is done', async () => {
    await signInWith([resultOf(first.id)]);
    await openTab('Course');
    await press(new RegExp(first.title));
    await press('Skip the cards');
    expect(await exerciseOnScreen()).toEqual(first.exercises[0]);
  });
});

describe('a verdict', () => {
  const isHeard = ({ exercise }) => Boolean(exercise?.audioKey) && exercise.type === 'listenPick';

  test.each([
    [true, 'right', 'notificationSuccess'],
    [false, 'wrong', 'notificationError'],
  ])('of %s chimes once, offline and over the clip', async (isRight, chime, haptic) => {
    const { exercise } = await goTo(isHeard);
    await waitFor(() => expect(device.player.track?.url).toContain(exercise.audioKey));
    await nextFrames();
    device.signals.reset();
    act(() => device.network.setOnline(false));
    await answer(hands, exercise, isRight);
    await waitFor(() => expect(device.signals.chimes).toEqual([`/cache/chime-${chime}.wav`]));
    expect(device.player.track.url).toContain(exercise.audioKey);

    await restart();
    await press(/^Continue/);
    await screen.findByText(isRight ? 'Correct' : 'Not quite');
    await nextFrames();
    expect(device.signals.haptics).toEqual([haptic]);
  });

  test('is only felt by a learner who cannot listen', async () => {
    const { exercise } = await goTo(isHeard);
    await press("Can't listen now");
    await nextFrames();
    device.signals.reset();
    await answer(hands, exercise);
    await nextFrames();
    expect(device.signals).toMatchObject({ chimes: [], haptics: ['notificationSuccess'] });
  });

  test('is not marked with the setting off', async () => {
    const { exercise } = await goTo(isHeard, async () => {
      await press('Settings');
      await flip('Chime and vibration');
      await press('Back');
    });
    await answer(hands, exercise);
    await nextFrames();
    expect(device.signals).toMatchObject({ chimes: [], haptics: [] });
  });
});

test('the keyboard can be ЙЦУКЕН, with every letter and the apostrophe', async () => {
  await goTo(
    ({ exercise }) => exercise?.type === 'typeAnswer',
    async () => {
      await press('Settings');
      await press(/^Ukrainian keyboard/);
      await hands.choose(/^As on a phone/);
      await press('Back');
    },
  );
  const keys = within(screen.getByLabelText('Ukrainian keyboard')).getAllByText(/^.$/);
  for (const key of keys) fireEvent.press(key);
  const { value } = screen.getByLabelText('Your answer').props;
  expect(value).toMatch(/^йцукен/);
  expect([...value].sort()).toEqual([...`${ALPHABET}'-`].sort());
});
