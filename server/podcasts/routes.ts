import type { FastifyInstance } from 'fastify';
import * as z from 'zod';

import { candidatesFor } from '../../content/tools/feeds/match';
import { isStreamable } from '../../content/tools/feeds/sounds';
import { episodeRequestSchema, type EpisodeAudio } from '../../src/utils/contract/content';
import { podcastShowSchema } from '../../src/utils/course/library';
import { LivePack } from '../content/LivePack';
import type { Context } from '../context';
import { HttpError, parseBody } from '../http/HttpError';
import { Feeds } from './Feeds';

const episodesSchema = z
  .object({ podcasts: z.array(podcastShowSchema) })
  .transform(({ podcasts }) =>
    podcasts.flatMap(({ feed, episodes }) => episodes.map(episode => ({ ...episode, feed }))),
  );

export function addEpisodeRoute(app: FastifyInstance, context: Context): void {
  const pack = new LivePack(context.config.contentDir, episodesSchema);
  const feeds = new Feeds(context);

  async function findAudio(id: string, afresh: boolean): Promise<EpisodeAudio | null> {
    const episode = (await pack.read()).find(each => each.id === id);
    if (!episode) throw new HttpError(404, 'The course has no such episode.');
    const { audioUrl, durationSec, feed, number, pageUrl } = episode;
    // The device has an older pack.
    if (audioUrl) return { audioUrl, durationSec };
    if (!feed || number === undefined || !pageUrl) return null;

    const items = await feeds.itemsOf(feed, { afresh });
    const [item, rival] = candidatesFor({ number, pageUrl }, items, feed.prefix);
    if (!item || rival || !isStreamable(item.audioUrl)) return null;
    return { audioUrl: item.audioUrl, durationSec: item.durationSec };
  }

  app.post<{ Params: { id: string } }>('/me/episodes/:id/audio', async ({ params, body }) => ({
    audio: await findAudio(params.id, parseBody(episodeRequestSchema, body ?? {}).afresh),
  }));
}
