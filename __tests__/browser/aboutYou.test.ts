import { aboutRecord } from '../support/aboutYou';
import { lessonsBefore } from '../support/records';
import { expectText, useSite } from '../support/site';

const site = useSite();

test('a learner writes their name, picks their likes, hears it all and rehearses it', async () => {
  const learner = await site.open();
  const { page, press } = learner;
  const leftOut = ['country', 'home', 'partner', 'children', 'siblings', 'work', 'reason'];
  await learner.signUp([...lessonsBefore('the-bill'), ...leftOut.map(id => aboutRecord(id, []))]);
  await page.getByRole('tab', { name: 'Practice' }).click();
  await page.getByRole('button', { name: /^About you/ }).click();
  await press('Begin');
  await page.getByRole('radio', { name: /^Masculine/ }).click();
  await press('Save');
  await page.getByRole('textbox', { name: 'Your name' }).fill('<b>Sam</b>');
  await press('Save');
  await page.getByRole('checkbox', { name: 'Fishing' }).focus();
  await page.keyboard.press('Space');
  await expectText(page, 'Я люблю́ риба́лити.');
  await press('Save');

  await expectText(page, 'Мене́ зва́ти <b>Sam</b>');
  await press('Hear it through');
  await page.getByRole('button', { name: 'Stop' }).waitFor();
  await page.getByRole('button', { name: 'Hear it through' }).waitFor();
  expect(new Set(await learner.heard()).size).toBe(2);

  await press('Rehearse');
  await page.getByRole('button', { name: /^Aloud/ }).click();
  await press('Skip');
  await press('I said it');
  await expectText(page, '+5 XP');
  expect(learner.errors).toEqual([]);
});
