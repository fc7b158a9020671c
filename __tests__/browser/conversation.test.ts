import {
  buildReply,
  conversationById,
  lessonsThrough,
  routeThrough,
  typeReply,
} from '../support/conversations';
import { expectText, useSite } from '../support/site';

const site = useSite();

test('a conversation is finished by two routes, with less help the second time', async () => {
  const conversation = conversationById('lunch-for-one');
  const learner = await site.open();
  const { page, press } = learner;
  await learner.signUp(lessonsThrough(conversation.unitId));
  await page.getByRole('tab', { name: 'Practice' }).click();
  await page.getByRole('button', { name: /^Conversations/ }).click();
  await page.getByRole('button', { name: conversation.title }).click();

  async function follow(route, give) {
    await press('Start');
    for (const reply of route) {
      await give(reply);
      await expectText(page, 'Correct');
      await press('Continue');
      await expectText(page, reply.response.uk);
    }
    await press('Finish');
    await expectText(page, route.at(-1).ending);
  }

  const [first, last] = ['first', 'last'].map(side => routeThrough(conversation, side));
  expect(first.at(-1).ending).not.toBe(last.at(-1).ending);
  await follow(first, reply => buildReply(learner, reply));
  await press('Again, with less help');
  await follow(last, reply => typeReply(learner, reply.accepted.at(-1)));

  await press('Done');
  await expectText(page, '2 of 3');
  await press('Back');
  await page.getByRole('tab', { name: 'Home' }).click();
  await expectText(page, '10 of 20 XP today');
  expect((await learner.heard()).length).toBeGreaterThan(0);
  expect(learner.errors).toEqual([]);
});
