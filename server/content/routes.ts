import type { FastifyInstance } from 'fastify';
import { join } from 'node:path';

import { audioPath } from '../../src/utils/contract/content';
import { audioKeySchema } from '../../src/utils/course/common';
import type { Context } from '../context';
import { sendFile } from '../http/sendFile';
import { Heritage } from './Heritage';

const PACK_NAME = /^\d+\.json$/;

/** Reads the folder at each request, so a newly published course is served at once. */
export function addContentRoutes(app: FastifyInstance, context: Context): void {
  const { contentDir } = context.config;
  const heritage = new Heritage(context);

  const addFolder = (route: string, folder: string, isName: (name: string) => boolean) =>
    app.get<{ Params: { name: string } }>(route, ({ params: { name } }, reply) => {
      if (isName(name)) sendFile(reply, join(contentDir, folder), name, 'forever');
      else reply.callNotFound();
    });

  app.get('/content/manifest', (_request, reply) =>
    sendFile(reply, contentDir, 'manifest.json', 'revalidate'),
  );
  addFolder('/content/packs/:name', 'packs', name => PACK_NAME.test(name));
  addFolder(audioPath(':name'), 'audio', name => audioKeySchema.safeParse(name).success);
  app.get<{ Params: { cultureId: string } }>(
    '/content/heritage/:cultureId',
    async ({ params }) => ({
      image: await heritage.imageFor(params.cultureId),
    }),
  );
}
