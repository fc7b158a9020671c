import AxeBuilder from '@axe-core/playwright';

import { faultsOn, scaleText, settled } from '../support/inspect';
import { useSite } from '../support/site';
import { throughEveryState } from '../support/states';

const site = useSite();

const sized = (width, height) => ({ viewport: { width, height } });

const SETTINGS = {
  'in the light theme on a tablet': { ...sized(820, 1180), axe: true },
  'in the dark theme on the smallest phone': { ...sized(320, 568), colorScheme: 'dark', axe: true },
  'at 200% text on the smallest phone': { ...sized(320, 568), textScale: 2 },
  'on that phone on its side, or a laptop zoomed to 200%': {
    ...sized(568, 320),
    deviceScaleFactor: 2,
  },
};

async function violationsOn(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

async function faultsOfTour([setting, { axe, textScale, ...options }]) {
  const learner = await site.open({
    ...options,
    permissions: ['microphone'],
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
  });
  const { page, errors } = learner;
  if (textScale) await scaleText(page, textScale);

  const found = [];
  let reached = 'The start';
  await throughEveryState(learner, async name => {
    reached = `${name}, ${setting}`;
    await settled(page);
    const faults = [...(await faultsOn(page)), ...(axe ? await violationsOn(page) : [])];
    found.push(...[...faults, ...errors.splice(0)].map(fault => `${reached}: ${fault}`));
  }).catch(error => found.push(`${reached}: the tour stopped here. ${error.stack}`));
  return found;
}

// The tours spend much of their time waiting, so they run side by side.
test('every screen and state is sound, with no console error, in each setting', async () => {
  const found = await Promise.all(Object.entries(SETTINGS).map(faultsOfTour));
  expect(found.flat()).toEqual([]);
}, 1_200_000);
