import { screen, waitFor } from '@testing-library/react-native';

import { Job } from '../../src/utils/steps/Job';
import { chooseExamples, collectExamples } from '../../src/utils/words/examples';
import { hands, openTab, press, signInWith, usePhone } from '../support/app';
import { course, lessonById } from '../support/course';
import { device } from '../support/native';
import { lessonsBefore } from '../support/records';
import { everyLessonDone, firstWords, wordOf } from '../support/words';
import { fill, openWord, stored } from '../support/wordScreens';

usePhone();

const listed = () =>
  screen
    .queryAllByLabelText(/^Play /)
    .map(button => button.props.accessibilityLabel.slice('Play '.length));
const lemmas = words => words.map(word => word.lemma).sort(new Intl.Collator('uk').compare);

test('only reached words are listed, and a search says where a later word is taught', async () => {
  await signInWith();
  await openTab('Words');
  await waitFor(() => expect(listed()).toEqual(lemmas(firstWords())));

  await fill('Search words', 'стола');
  const table = wordOf('стіл');
  const unit = course().units.find(({ lessonIds }) => lessonIds.includes(table.lessonIds[0]));
  await screen.findByText('Not reached yet');
  expect(screen.getAllByText(`Unit ${unit.order}: ${unit.title}`)[0]).toBeOnTheScreen();
  expect(listed()[0]).toBe('стіл');

  await fill('Search words', 'tabel');
  await screen.findByText(/near match/);
  expect(listed()).toContain('стіл');
  await press('Clear the search');
  expect(await screen.findByText(`${firstWords().length} words`)).toBeOnTheScreen();
});

test('search forgives і for ї, takes the in-app keyboard, and obeys both filters', async () => {
  await signInWith(everyLessonDone());
  await openTab('Words');
  await fill('Search words', 'украіна');
  await waitFor(() => expect(listed()).toEqual(['Україна']));

  await press('Clear the search');
  await press('Use the Ukrainian keyboard');
  for (const key of 'стола') await press(key);
  await screen.findByText('стола́ · genitive singular');

  await press('Part of speech: All kinds');
  await hands.choose('Verbs');
  await screen.findByRole('button', { name: 'Clear the filters' });
  await press('Clear the search');
  const unit = course().units[6];
  await press('Unit: All units');
  await hands.choose(`7. ${unit.title}`);
  const verbs = course().words.filter(
    word => word.pos === 'verb' && unit.lessonIds.includes(word.lessonIds[0]),
  );
  expect(await screen.findByText(`${verbs.length} words`)).toBeOnTheScreen();
});

test('Word Detail has the sound, meaning, example, forms and lessons, and opens a word not reached', async () => {
  const word = wordOf('читати');
  const partner = course().words.find(({ id }) => id === word.partnerId);
  const lesson = lessonById(word.lessonIds[0]);
  await signInWith(lessonsBefore(lesson.id));
  await openWord(word);

  for (const text of ['imperfective verb', 'to read', word.examples[0].en, 'чита́ємо', 'чита́ла']) {
    expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
  }
  expect(screen.getByRole('button', { name: lesson.title })).toBeEnabled();
  await waitFor(() => expect(device.player.played.at(-1).url).toContain(word.audioKey));

  await press(partner.stressed);
  await screen.findByText('perfective verb');
  expect(screen.getByRole('button', { name: /Taught here/ })).toBeDisabled();
});

test('Word Detail shows five examples of a common word, each with its sound', async () => {
  const word = wordOf('кава');
  const examples = chooseExamples(
    new Job(collectExamples(course())).finish().get(word.id),
    () => true,
  );
  await signInWith(everyLessonDone());
  await openWord(word);

  expect(examples).toHaveLength(5);
  for (const { en } of examples) await screen.findAllByText(en);
  await press(examples[4].uk);
  await waitFor(() => expect(device.player.played.at(-1).url).toContain(examples[4].audioKey));
});

test('a save that fails says so, and Save toggles', async () => {
  await signInWith();
  await openWord(firstWords()[0]);
  device.disk.fail('writes');
  await press('Save');
  await screen.findByText(/would not save that/);

  device.disk.mend();
  await press('Save');
  await press(/^Saved/);
  await screen.findByText('Save');
  expect(stored('savedWord')).toMatchObject([{ saved: false }]);
});
