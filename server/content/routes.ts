import type { FastifyInstance } from 'fastify';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { audioPath } from '../../src/utils/contract/content';
import { audioKeySchema } from '../../src/utils/course/common';
import type { Context } from '../context';
import { sendFile } from '../http/sendFile';
import { sha256 } from '../secrets';
import { Heritage } from './Heritage';
import { ServedCourse } from './ServedCourse';

const PACK_NAME = /^\d+\.json$/;

/** Reads the folder at each request, so a newly published course is served at once. */
export function addContentRoutes(app: FastifyInstance, context: Context): void {
  const { contentDir } = context.config;
  const heritage = new Heritage(context);
  const course = new ServedCourse(context);
  app.addHook('onReady', () => course.checkAtStart());

  const addFolder = (route: string, folder: string, isName: (name: string) => boolean) =>
    app.get<{ Params: { name: string } }>(route, ({ params: { name } }, reply) => {
      if (isName(name)) sendFile(reply, join(contentDir, folder), name, 'forever');
      else reply.callNotFound();
    });

  // Its ETag comes from its content. A restored or installed file may have any date, and one size.
  app.get('/content/manifest', async ({ headers }, reply) => {
    const manifest = await readFile(join(contentDir, 'manifest.json'), 'utf8');
    await course.record();
    const etag = `"${sha256(manifest)}"`;
    reply.headers({ etag, 'cache-control': 'no-cache' });
    return headers['if-none-match']?.includes(etag)
      ? reply.code(304).send()
      : reply.type('application/json').send(manifest);
  });
  addFolder('/content/packs/:name', 'packs', name => PACK_NAME.test(name));
  addFolder(audioPath(':name'), 'audio', name => audioKeySchema.safeParse(name).success);
  app.get<{ Params: { cultureId: string } }>(
    '/content/heritage/:cultureId',
    async ({ params }) => ({
      image: await heritage.imageFor(params.cultureId),
    }),
  );
}
