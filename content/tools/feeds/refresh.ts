import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import { tidyFindings, type Finding } from '../findings';
import type { Field } from '../source/Field';
import { SourceFolder } from '../source/SourceFolder';
import { FeedError, LIMITS, type Limits } from './download';
import { fetchFeed } from './fetchFeed';
import { candidatesFor } from './match';
import type { FeedItem } from './readFeed';
import { isStreamable, readSounds, SOUNDS, writeSounds, type Sound } from './sounds';

const MAX_NUMBER = 99_999;
const KEPT = 'The last good data is kept.';

interface Options {
  sourceDir: string;
  appleLookupUrl: string;
  limits?: Limits;
}

/** A show's items, or nothing if a finding says why not. */
async function fetchItems(show: Field, { appleLookupUrl, limits = LIMITS }: Options) {
  const origin = show.optional('feed') ?? show.get('appleId');
  const title = show.get('title').text();
  try {
    const source = show.has('feed') ? { url: origin.text() } : { appleId: origin.text() };
    const { address, items, movedTo } = await fetchFeed(source, appleLookupUrl, limits);
    if (movedTo) origin.report(`${title}: the feed has moved. Set "feed" to ${movedTo}`);
    if (items.length === 0) throw new FeedError(address, 'has no episodes with audio');
    return items;
  } catch (error) {
    if (!(error instanceof FeedError)) throw error;
    origin.report(`${title}: ${error.message} ${KEPT}`);
    return undefined;
  }
}

/** What to record for an episode, and what an editor should know of it. */
function settle(candidates: FeedItem[], known?: Sound): { sound?: Sound; problem?: string } {
  const same = candidates.find(({ audioUrl }) => audioUrl === known?.audioUrl);
  const [item, rival] = same ? [same] : candidates;
  if (!item) return { problem: `is not in the feed, or has no audio there. ${KEPT}` };
  if (rival) {
    const addresses = candidates.map(({ audioUrl }) => audioUrl).join(' or ');
    return { problem: `is in the feed more than once. Put its address in ${SOUNDS}: ${addresses}` };
  }

  const { audioUrl } = item;
  const sound = { audioUrl, durationSec: item.durationSec ?? (same && known?.durationSec) ?? null };
  if (isStreamable(audioUrl)) return { sound };
  const blocked = 'has only an http: address, which phones and browsers block.';
  return known && isStreamable(known.audioUrl)
    ? { problem: `${blocked} ${KEPT}` }
    : { sound, problem: `${blocked} The app links to its page instead.` };
}

async function refreshShow(show: Field, sounds: Map<string, Sound>, options: Options) {
  const prefix = show.get('prefix').text();
  const items = prefix ? await fetchItems(show, options) : undefined;
  if (!items) return;
  for (const episode of show.list('episodes').filter(each => !each.has('lines'))) {
    const id = episode.get('id').token();
    const number = episode.get('number').integer(0, MAX_NUMBER);
    if (!id || number !== Number(episode.get('number').token() || NaN)) continue;
    const pageUrl = episode.get('page').text();
    const candidates = candidatesFor({ number, pageUrl }, items, prefix);
    const { sound, problem } = settle(candidates, sounds.get(id));
    if (sound) sounds.set(id, sound);
    if (problem) episode.report(`Episode "${id}" (${prefix} ${number}) ${problem}`);
  }
}

/** Brings the episodes' addresses and durations up to date. A fault loses nothing that was known. */
export async function refreshFeeds(options: Options) {
  const findings: Finding[] = [];
  const source = new SourceFolder(options.sourceDir, findings);
  const paths = source.yamlIn('podcasts');
  if (paths.length === 0) throw new Error(`${join(source.dir, 'podcasts')} has no shows.`);

  const file = join(source.dir, SOUNDS);
  const before = readSounds(file);
  const sounds = new Map(before);
  const shows = paths.flatMap(path => {
    const show = source.yaml(path);
    return !source.damaged.has(path) && (show.has('feed') || show.has('appleId')) ? show : [];
  });
  await Promise.all(shows.map(show => refreshShow(show, sounds, options)));

  const changed = [...sounds.keys()].filter(
    id => !isDeepStrictEqual(sounds.get(id), before.get(id)),
  );
  if (changed.length > 0) writeSounds(file, sounds);
  return { findings: tidyFindings(findings), shows: shows.length, changed };
}
