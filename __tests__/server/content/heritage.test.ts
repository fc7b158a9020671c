import fc from 'fast-check';

import { literalQuery } from '../../../server/content/europeana';
import { heritageReplySchema } from '../../../src/utils/contract/content';
import { bodyOf, startTestServer, writeFiles } from '../../support/server';
import { startFakeEuropeana } from '../../support/serverFakes';
import { closingAfterEach, createClock, DAY, MINUTE } from '../fixtures';

const open = closingAfterEach();
const KEY = 'europeana-test-key';
const CC = 'http://creativecommons.org';

const SHIRT = {
  id: '/1/shirt_7',
  title: ['<b>Shirt</b>', 'Сорочка'],
  edmPreview: ['https://api.europeana.eu/thumbnail/v2/url.json?uri=shirt'],
  dcCreator: ['A weaver'],
  dataProvider: ['A museum'],
  rights: [`${CC}/licenses/by-sa/3.0/nl/`],
  edmIsShownAt: ['https://museum.example/7'],
};

async function setUp(items = [SHIRT], env = {}) {
  const clock = createClock();
  const europeana = await open(startFakeEuropeana({ key: KEY, items }));
  const settings = { ...europeana.env, LOG_LEVEL: 'silent', ...env };
  const server = await open(startTestServer({ env: settings, now: clock.now }));
  const publish = (version, heritageQuery) =>
    writeFiles(server.env.CONTENT_DIR, {
      [`packs/${version}.json`]: JSON.stringify({
        culture: [
          { id: 'shirt', heritageQuery },
          { id: 'plain', heritageQuery: null },
        ],
      }),
      'manifest.json': JSON.stringify({ version, packUrl: `/content/packs/${version}.json` }),
    });
  publish(1, 'shirt (linen) AND red');
  const image = async (id = 'shirt') =>
    heritageReplySchema.parse(await bodyOf(server.request('GET', `/content/heritage/${id}`))).image;
  return { clock, europeana, publish, image };
}

test('asks for open pictures in the words of the pack, and credits the first', async () => {
  const { europeana, image } = await setUp();
  expect(await image('shirt?query=anything')).toEqual({
    title: '<b>Shirt</b>',
    imageUrl: SHIRT.edmPreview[0],
    creator: 'A weaver',
    institution: 'A museum',
    licenceName: 'CC BY-SA 3.0',
    licenceUrl: SHIRT.rights[0],
    sourceUrl: 'https://museum.example/7',
  });
  expect(Object.fromEntries(europeana.requests[0].url.searchParams)).toEqual({
    query: 'shirt \\(linen\\) and red',
    reusability: 'open',
    media: 'true',
    thumbnail: 'true',
    qf: 'TYPE:IMAGE',
    rows: '5',
  });
});

test('does without the fields that a credit can spare', async () => {
  const { title, dcCreator, ...bare } = SHIRT;
  const rights = ['https://creativecommons.org/publicdomain/mark/1.0/'];
  const { image } = await setUp([{ ...bare, rights, edmIsShownAt: ['javascript:alert(1)'] }]);
  expect(await image()).toMatchObject({
    title: 'Untitled',
    creator: null,
    licenceName: 'Public Domain Mark 1.0',
    sourceUrl: 'https://www.europeana.eu/item/1/shirt_7',
  });
});

test.each([
  [['http://data.europeana.eu/agent/base/1', 'A weaver'], 'A weaver'],
  [['https://viaf.org/viaf/1', '#agent-1'], null],
])('the creator of %j is %j, and never an address', async (dcCreator, creator) => {
  const dataProvider = ['http://data.europeana.eu/organization/1', 'A museum'];
  const { image } = await setUp([{ ...SHIRT, dcCreator, dataProvider }]);
  expect(await image()).toMatchObject({ creator, institution: 'A museum' });
});

test('passes over items that are not open, cannot be shown or credited, or hold the key', async () => {
  const unfit = [
    { rights: [`${CC}/licenses/by-nc/4.0/`] },
    { rights: [`${CC}/licenses/by-nd/4.0/`] },
    { rights: [`${CC}.example/licenses/by/4.0/`] },
    { rights: ['http://rightsstatements.org/vocab/InC/1.0/'] },
    { rights: undefined },
    { edmPreview: [] },
    { edmPreview: ['file:///shirt.png'] },
    { dataProvider: undefined },
    { edmPreview: [`${SHIRT.edmPreview[0]}&wskey=${KEY}`] },
  ].map(fields => ({ ...SHIRT, ...fields }));
  const { image } = await setUp([...unfit, { ...SHIRT, title: ['Fit'] }]);
  expect((await image()).title).toBe('Fit');
});

test('asks once a day however many learners look, and follows a new pack', async () => {
  const { clock, europeana, publish, image } = await setUp();
  await Promise.all([image(), image(), image()]);
  clock.advance(DAY - 1);
  await image();
  expect(europeana.requests).toHaveLength(1);
  clock.advance(1);
  await image();
  publish(2, 'towel');
  await image();
  expect(europeana.requests).toHaveLength(3);
  expect(europeana.requests[2].url.searchParams.get('query')).toBe('towel');
});

test('asks nothing without a key, a query or such a note', async () => {
  const keyless = await setUp([SHIRT], { EUROPEANA_KEY: '' });
  const { europeana, image } = await setUp();
  const images = [await keyless.image(), await image('plain'), await image('__proto__')];
  expect(images).toEqual([null, null, null]);
  expect([...keyless.europeana.requests, ...europeana.requests]).toEqual([]);
});

test.each([{ items: [] }, { success: true }])('%j has no image', async body => {
  const { europeana, image } = await setUp();
  europeana.script.push({ body });
  expect(await image()).toBeNull();
});

test.each([
  ['401', { status: 401, body: { success: false, apikey: KEY } }],
  ['429', { status: 429, body: { success: false, code: '429_limit_project' } }],
  ['503', { status: 503, body: '' }],
  [
    'a redirect',
    { status: 302, headers: { location: '/record/v2/search.json?query=a' }, body: '' },
  ],
  ['a page', { body: '<html>' }],
  ['a huge reply', { body: { items: [SHIRT], padding: 'a'.repeat(3e6) } }],
  ['a broken connection', { hangUp: true }],
  ['silence', new Promise(() => undefined)],
])('after %s there is no image for five minutes', async (_name, reply) => {
  const { clock, europeana, image } = await setUp();
  europeana.script.push(reply);
  expect([await image(), await image()]).toEqual([null, null]);
  clock.advance(5 * MINUTE);
  expect(await image()).not.toBeNull();
});

test('no character of a query is left for Lucene to act on', () => {
  const property = fc.property(fc.string(), words => {
    const query = literalQuery(words);
    expect(query.replace(/\\./g, '')).not.toMatch(/[\\+\-&|!(){}[\]^"~*?:/]/);
    expect(query.replace(/\\(.)/g, '$1').toLowerCase()).toBe(words.toLowerCase());
  });
  fc.assert(property, { seed: 4 });
});
