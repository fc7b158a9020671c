import type { FastifyInstance, FastifyRequest } from 'fastify';
import { stat } from 'node:fs/promises';
import { join } from 'node:path';

import type { Context } from '../context';
import { sendFile } from '../http/sendFile';

/** No part of it starts with a dot, so it stays inside the folder and shows no hidden file. */
const FILE_PATH = /^([\w@-][\w@.-]*\/)*[\w@-][\w@.-]*$/;
const NOT_A_PAGE = /^(assets|auth|content|media|me|\.well-known)(\/|$)/;
const LOOPBACK_NAMES = ['127.0.0.1', '[::1]', '0.0.0.0'];

const isFile = (path: string) =>
  stat(path).then(
    entry => entry.isFile(),
    () => false,
  );

const wantsPage = ({ headers }: FastifyRequest, path: string) =>
  path === '' || (headers.accept?.includes('text/html') && !NOT_A_PAGE.test(path));

/** The web app's files, and its one page at every address that the app itself may understand. */
export function addWebRoutes(app: FastifyInstance, { config, publicUrl }: Context): void {
  app.get<{ Params: { '*': string } }>('/*', async (request, reply) => {
    const path = request.params['*'];
    if (FILE_PATH.test(path) && (await isFile(join(config.webDir, path)))) {
      const caching = path.startsWith('assets/') ? 'forever' : 'revalidate';
      return sendFile(reply, config.webDir, path, caching);
    }
    if (!wantsPage(request, path)) {
      reply.callNotFound();
      return reply;
    }
    // Browsers refuse passkeys on a bare IP address.
    const isBrowser = request.headers.accept?.includes('text/html');
    if (isBrowser && !config.publicUrl && LOOPBACK_NAMES.includes(request.hostname)) {
      return reply.redirect(publicUrl().origin + request.url);
    }
    return sendFile(reply, config.webDir, 'index.html', 'revalidate');
  });
}
