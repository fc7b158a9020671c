export const audioUrlOf = (number: number): string => `https://audio.example/${number}.mp3`;

export function itemOf(
  number: number,
  {
    title = `TS 1-0${number} | A topic`,
    url = audioUrlOf(number),
    guid = number,
    duration = '10:00',
    extra = '',
  } = {},
): string {
  return `<item>
    <title>${title}</title>
    <guid>${guid}</guid>
    <description><![CDATA[<p>Notes</p><script>alert(1)</script>]]></description>
    <enclosure url="${url}" type="audio/mpeg" length="1"/>
    <itunes:duration>${duration}</itunes:duration>${extra}
  </item>`;
}

export const feedOf = (...items: string[]): string => `<?xml version="1.0" encoding="UTF-8"?>
<rss version="2.0" xmlns:itunes="http://www.itunes.com/dtds/podcast-1.0.dtd">
  <channel><title>Their show</title>${items.join('')}</channel>
</rss>`;

/** A pack's show whose episodes `ts-1` to `ts-3` have no address. */
export const curatedShow = (feed: object, unitTag: string | null = null) => ({
  id: 'theirs',
  title: 'Their show',
  summary: 'For learners.',
  level: 'A1',
  publisher: 'Someone',
  homeUrl: null,
  synthetic: false,
  feed: { prefix: 'TS', ...feed },
  episodes: [1, 2, 3].map(number => ({
    id: `ts-${number}`,
    number,
    title: `Topic ${number}`,
    audioUrl: null,
    durationSec: null,
    unitTag,
    keyWordIds: [],
    notes: 'Notes.',
    pageUrl: `https://shows.example/${number}/`,
    transcript: [],
  })),
});
