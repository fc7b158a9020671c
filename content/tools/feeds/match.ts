import type { FeedItem } from './readFeed';

/** `7`, `#7` or, with its season, `1-07`. `7b` is another episode. */
const NUMBER = /^[\s|:#.]*(?:\d+[-–])?(\d+)(?![\p{L}\d]|[-–.]\d)/u;

/** The number in a title such as "ULP 1-07 | Family". Numbers run on across seasons. */
export function episodeNumber(title: string, prefix: string): number | undefined {
  if (title.slice(0, prefix.length).toLowerCase() !== prefix.toLowerCase()) return undefined;
  const digits = NUMBER.exec(title.slice(prefix.length))?.[1];
  return digits === undefined ? undefined : Number(digits);
}

const samePage = (a: string | undefined, b: string) =>
  a?.replace(/\/$/, '') === b.replace(/\/$/, '');

/** The items that may be an episode: those with its number, or else with no number and its page. */
export function candidatesFor(
  episode: { number: number; pageUrl: string },
  items: readonly FeedItem[],
  prefix: string,
): FeedItem[] {
  const numbered = (number: number | undefined) =>
    items.filter(({ title }) => episodeNumber(title, prefix) === number);
  const found = numbered(episode.number);
  return found.length > 0
    ? found
    : numbered(undefined).filter(({ pageUrl }) => samePage(pageUrl, episode.pageUrl));
}
