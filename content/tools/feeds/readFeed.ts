import { parseRssFeed, type RssFeed } from 'feedsmith';

import { webUrlSchema } from '../../../src/utils/course/common';
import { FeedError } from './download';
import { isStreamable, MAX_DURATION_SEC, type Sound } from './sounds';

export interface FeedItem extends Sound {
  title: string;
  pageUrl: string | undefined;
}

export interface Feed {
  /** Those that have audio, trailers aside. No two share it, whatever their guids say. */
  items: FeedItem[];
  movedTo: string | undefined;
}

/** feedsmith drops a duration such as 1:02:03.5. */
const DURATION_WITH_FRACTION = /(<itunes:duration>\s*(?:<!\[CDATA\[\s*)?\d+:[\d:]+)\.\d+/g;

/** Publishers leave the type out, misspell it, or call their audio a mere file. */
const MAY_BE_AUDIO = /audio|ogg|octet-stream|^$/i;

function webAddress(text: string | undefined, base: string): string | undefined {
  if (!text || !URL.canParse(text, base)) return undefined;
  return webUrlSchema.safeParse(new URL(text, base).href).data;
}

function audioOf({ enclosures = [] }: RssFeed.Item<string>, base: string): string | undefined {
  const addresses = enclosures
    .filter(({ type = '' }) => MAY_BE_AUDIO.test(type))
    .flatMap(({ url }) => webAddress(url, base) ?? []);
  return addresses.find(isStreamable) ?? addresses[0];
}

function durationOf({ itunes }: RssFeed.Item<string>): number | null {
  const seconds = Math.round(itunes?.duration ?? 0);
  return seconds >= 1 && seconds <= MAX_DURATION_SEC ? seconds : null;
}

function parse(xml: string, address: string) {
  try {
    return parseRssFeed(xml.replace(DURATION_WITH_FRACTION, '$1'));
  } catch {
    throw new FeedError(address, 'is not a well-formed RSS feed');
  }
}

/** Reads a feed that came from `address`. Nothing that it links to is requested. */
export function readFeed(xml: string, address: string): Feed {
  const feed = parse(xml, address);
  const byAudio = new Map<string, FeedItem>();
  for (const item of feed.items ?? []) {
    const audioUrl = audioOf(item, address);
    const isTrailer = item.itunes?.episodeType?.toLowerCase() === 'trailer';
    if (!audioUrl || isTrailer || byAudio.has(audioUrl)) continue;
    byAudio.set(audioUrl, {
      title: item.title ?? item.itunes?.title ?? '',
      pageUrl: webAddress(item.link, address),
      audioUrl,
      durationSec: durationOf(item),
    });
  }
  return { items: [...byAudio.values()], movedTo: webAddress(feed.itunes?.newFeedUrl, address) };
}
