import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';

import { FeedError } from '../../content/tools/feeds/download';
import { episodeNumber } from '../../content/tools/feeds/match';
import { readFeed } from '../../content/tools/feeds/readFeed';
import { clockTime } from '../../src/utils/podcasts/time';
import { feedOf, itemOf } from './support/feeds';

const ADDRESS = 'https://shows.example/feeds/ts.xml';
const read = (...items) => readFeed(feedOf(...items), ADDRESS).items;
const audioOf = enclosures => read(`<item><title>A</title>${enclosures}</item>`)[0]?.audioUrl;

test.each([
  ['815', 815],
  ['815.6', 816],
  ['5:07', 307],
  ['75:07', 4507],
  ['1:02:03', 3723],
  ['01:02:03.500', 3723],
  ['<![CDATA[ 2:03.5 ]]>', 123],
  ['', null],
  ['0', null],
  ['-4', null],
  ['soon', null],
  ['9999999', null],
])('the duration "%s" is %s', (duration, seconds) => {
  expect(read(itemOf(1, { duration }))[0].durationSec).toBe(seconds);
});

test('a duration that the player shows is read back as it was', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 86_400 }),
      seconds => read(itemOf(1, { duration: clockTime(seconds) }))[0].durationSec === seconds,
    ),
    { seed: 1 },
  );
});

test.each([
  ['<enclosure url=" https://a.example/1.mp3 " length="x"/>', 'https://a.example/1.mp3'],
  ['<enclosure url="../audio/1.mp3"/>', 'https://shows.example/audio/1.mp3'],
  [
    '<enclosure url="https://t.example/r?https://a.example/1.mp3&amp;s=3"/>',
    'https://t.example/r?https://a.example/1.mp3&s=3',
  ],
  [
    `<enclosure url="https://a.example/1.pdf" type="application/pdf"/>
     <enclosure url="http://a.example/1.ogg" type="audio/ogg"/>
     <enclosure url="https://a.example/1.mp3" type="audio/mpeg"/>`,
    'https://a.example/1.mp3',
  ],
  ['<enclosure url="javascript:alert(1)"/><enclosure url="file:///1.mp3"/>', undefined],
  ['<enclosure type="audio/mpeg"/>', undefined],
  ['', undefined],
])('the audio of %s', (enclosures, address) => {
  expect(audioOf(enclosures)).toBe(address);
});

test('items are told apart by their audio, not by guid, title or date', () => {
  const dated = { extra: '<pubDate>Mon, 01 Feb 2027 08:00:00 GMT</pubDate>' };
  expect(read(itemOf(1, { guid: 7 }), itemOf(1, { guid: 8 }))).toHaveLength(1);
  expect(read(itemOf(1, dated), itemOf(1, { ...dated, url: 'other.mp3' }))).toHaveLength(2);
});

test.each([
  ['ULP 1-01 | Greetings', 1],
  ['ULP 2-41 Home', 41],
  ['ulp 1–07: Family', 7],
  ['ULP 100', 100],
  ['ULP #5 - 10 phrases', 5],
  ['ULP 1-01b Extras', undefined],
  ['ULP 7.5 Extras', undefined],
  ['ULPX 1-01', undefined],
  ['Best of ULP 1-01', undefined],
  ['ULP', undefined],
])('"%s" has the number %s', (title, number) => {
  expect(episodeNumber(title, 'ULP')).toBe(number);
});

test('a feed cut off anywhere is refused, or gives only whole items', () => {
  const xml = feedOf(itemOf(1), itemOf(2));
  const whole = readFeed(xml, ADDRESS).items.map(({ audioUrl }) => audioUrl);
  const audioIn = text => {
    try {
      return readFeed(text, ADDRESS).items.map(({ audioUrl }) => audioUrl);
    } catch (error) {
      if (error instanceof FeedError) return [];
      throw error;
    }
  };
  const found = [...xml].flatMap((_, end) => audioIn(xml.slice(0, end)));
  expect([...new Set(found)]).toEqual(whole);
});

describe('whole feeds, with the habits of real publishers', () => {
  const readSample = (name: string) =>
    readFeed(readFileSync(join(__dirname, 'support/feedSamples', name), 'utf8'), ADDRESS);
  const rows = ({ items }) =>
    items.map(({ title, audioUrl, durationSec }) => [title, audioUrl, durationSec]);

  test('a hosted show: namespaces, CDATA, a trailer and every way to write a duration', () => {
    const feed = readSample('hosted.xml');
    expect(rows(feed)).toEqual([
      ['KT 2-05 | Борщ & пампушки', 'https://cdn.example/kt/5.mp3?source=rss&v=2', 3723],
      ['KT 1-04 | Mum’s garden', 'https://cdn.example/kt/4.m4a', 754],
      ['KT 1-03 | <Tea> for two', 'https://cdn.example/kt/3.mp3', 428],
      ['KT 1-02 | Markets', 'https://cdn.example/kt/2.mp3', 1290],
      ['KT 1-01 | Hello', 'https://cdn.example/kt/1.mp3', null],
    ]);
    expect(feed.items[0].pageUrl).toBe('https://kitchen.example/5/');
    expect(feed.movedTo).toBeUndefined();
  });

  test('an old blog: http, redirects, missing parts, several enclosures and a move', () => {
    const feed = readSample('blog.xml');
    expect(rows(feed)).toEqual([
      ['Walk 5', 'http://count.example/go.mp3/walks.example/5.mp3', 2710],
      ['Walk 4', 'https://walks.example/4.mp3', null],
      ['Walk 3', 'https://shows.example/files/walk%203.mp3', null],
      ['', 'http://walks.example/2.mp3', null],
    ]);
    expect(feed.items[2].pageUrl).toBe('https://shows.example/walks/3');
    expect(feed.movedTo).toBe('https://walks.example/podcast.rss');
  });

  test('a show that has not begun has no items', () => {
    expect(read()).toEqual([]);
  });
});
