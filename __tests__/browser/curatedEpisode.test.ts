import { join } from 'node:path';

import { audioUrlOf, curatedShow, feedOf, itemOf } from '../content/support/feeds';
import { contentDir, course } from '../support/course';
import { useEditedCourse } from '../support/editedCourse';
import { startFakePublisher } from '../support/serverFakes';
import { expectText, useSite } from '../support/site';

const { publish, settings } = useEditedCourse();
const site = useSite(settings);

let publisher;
beforeAll(async () => void (publisher = await startFakePublisher()));
afterAll(() => publisher.close());

test('a curated episode is found in a stand-in feed and plays, and one that it lacks links to its page', async () => {
  const [{ audioUrl }] = course().podcasts.find(({ synthetic }) => synthetic).episodes;
  publish({ podcasts: [curatedShow({ url: `${publisher.url}/feed` }, course().units[0].id)] });
  publisher.replies['/feed'] = feedOf(itemOf(1), itemOf(2));
  const learner = await site.open();
  const { page, press } = learner;
  // The page's security policy has its say before a request is routed.
  await page
    .context()
    .route(audioUrlOf(1), route =>
      route.fulfill({ path: join(contentDir(), audioUrl.replace('/media', '')) }),
    );
  await learner.signUp();
  await expectText(page, 'Suggested episode');
  expect(publisher.requests).toEqual([]);

  await press('Play: Topic 1');
  await page.waitForFunction(url => window.heard.includes(url), audioUrlOf(1));
  await press('Open the player: Topic 1');
  await expectText(page, /left$/);
  await press('Pause');

  await page.goto('/episode/ts-3');
  await press('Play');
  await page.getByRole('button', { name: 'Listen on the site' }).waitFor();
  expect(publisher.requests).toEqual(['/feed']);
  expect(learner.errors).toEqual([]);
});
