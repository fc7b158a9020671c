import { playSteps, stepsOf } from '../support/answers';
import { course } from '../support/course';
import { expectText, useSite } from '../support/site';
import { wordOf } from '../support/words';

const site = useSite();

/** Notes the microphone's streams, and the address of the latest recording. */
const WATCH_MICROPHONE = `
  window.streams = [];

  const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async wanted => streams[streams.push(await open(wanted)) - 1];
  const urlOf = URL.createObjectURL;
  URL.createObjectURL = blob => {
    const url = urlOf(blob);
    if (/^audio\\/webm/.test(blob.type)) window.take = url;
    return url;
  };`;

const canPlay = url =>
  new Promise(resolve => {
    const element = new Audio(url);
    element.oncanplay = () => resolve(true);
    element.onerror = () => resolve(false);
  });

test('a word is recorded, played after the model, sent nowhere, and not kept', async () => {
  const learner = await site.open({ permissions: ['microphone'] });
  const { page, press, errors } = learner;
  const word = wordOf('кіт');
  await page.addInitScript(WATCH_MICROPHONE);
  await learner.signUp();
  await page.goto(`/words/${word.id}`);
  await expectText(page, 'In the course');
  expect(await page.evaluate('streams.length')).toBe(0);
  const uploads = [];
  page.on('request', request => {
    if (request.postData() && !request.url().endsWith('/me/progress')) uploads.push(request.url());
  });

  await press('Say it');
  await page.getByRole('button', { name: 'Stop recording' }).waitFor();
  // The length of the recording.
  await page.waitForTimeout(1000);
  await page.evaluate('heard.length = 0');
  await press('Stop recording');
  await page.waitForFunction(() => window.take && window.heard.includes(window.take));

  const take = await page.evaluate('take');
  expect([...new Set(await learner.heard())]).toEqual([expect.any(String), take]);
  expect(await page.evaluate('streams.map(stream => stream.active)')).toEqual([false]);
  expect(errors).toEqual([]);

  expect(await page.evaluate(canPlay, take)).toBe(true);
  await press('Say it again');
  await page.getByRole('button', { name: 'Stop recording' }).waitFor();
  await press('Back');
  await page.waitForFunction(() => window.streams.every(stream => !stream.active));
  expect(await page.evaluate(canPlay, take)).toBe(false);
  expect(uploads).toEqual([]);
});

test('with the microphone refused, a turn is said aloud and the lesson is passed', async () => {
  const learner = await site.open();
  const { page, press, errors } = learner;
  const [lesson] = course().lessons;
  const steps = stepsOf(lesson);
  const index = steps.findIndex(step => step.recall);
  // Whatever is not granted is refused.
  await page.context().grantPermissions([]);
  await learner.signUp();
  await press(`Continue: ${lesson.title}`);
  await playSteps(learner, steps.slice(0, index));

  await press('Say it');
  await expectText(page, /not allowed to use the microphone/);
  await page.evaluate('heard.length = 0');
  await press('Hear the answer');
  await expectText(page, steps[index].phrase.uk);
  await page.waitForFunction('heard.length > 0');

  await playSteps(learner, steps.slice(index));
  await expectText(page, '100%');
  expect(errors).toEqual([]);
});
