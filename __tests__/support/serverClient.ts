import { Agent, request as httpRequest } from 'node:http';

import { createAuthenticator } from './authenticator';

const agent = new Agent({ keepAlive: true });

/** One request, with its path sent exactly as given. A JSON reply is parsed into `body`. */
export function request(url, method, path, { body, token, headers } = {}) {
  const payload = typeof body === 'object' ? JSON.stringify(body) : body;
  const allHeaders = {
    ...(payload !== undefined && {
      'content-type': 'application/json',
      'content-length': Buffer.byteLength(payload),
    }),
    ...(token && { authorization: `Bearer ${token}` }),
    ...headers,
  };
  return new Promise((resolve, reject) => {
    httpRequest(url, { method, path, agent, headers: allHeaders }, response => {
      const chunks = [];
      response.on('data', chunk => chunks.push(chunk)).on('error', reject);
      response.on('end', () => {
        const { statusCode: status, headers } = response;
        const bytes = Buffer.concat(chunks);
        const isJson = /json/.test(headers['content-type']) && !headers['content-encoding'];
        const body = isJson && bytes.length > 0 ? JSON.parse(String(bytes)) : String(bytes);
        resolve({ status, headers, bytes, body });
      });
    })
      .on('error', reject)
      .end(payload);
  });
}

export async function bodyOf(pending) {
  const { status, body } = await pending;
  if (status >= 400) throw new Error(`${status}: ${body.message}`);
  return body;
}

/** Begins a ceremony and has the authenticator answer it. Gives the body for `/auth/passkey/verify`. */
export async function answerCeremony(server, mode, authenticator) {
  const { ceremonyId, options } = await bodyOf(
    request(server.url, 'POST', '/auth/passkey/options', { body: { mode } }),
  );
  const credential =
    options && (await authenticator[mode === 'create' ? 'create' : 'get'](options));
  return { ceremonyId, credential };
}

async function enter(server, mode, authenticator, profile) {
  const body = { ...(await answerCeremony(server, mode, authenticator)), profile };
  const session = await bodyOf(request(server.url, 'POST', '/auth/passkey/verify', { body }));
  const device = {
    ...session,
    authenticator,
    server,
    call: (method, path, body) =>
      request(device.server.url, method, path, { body, token: device.accessToken }),
    sync: (records = [], cursor = null) =>
      bodyOf(device.call('PUT', '/me/progress', { records, cursor })),
    async refresh() {
      const body = { refreshToken: device.refreshToken };
      const reply = await request(device.server.url, 'POST', '/auth/refresh', { body });
      if (reply.status === 200) Object.assign(device, reply.body);
      return reply;
    },
    /** Every record that the server has for this user. */
    async download() {
      const records = [];
      for (let reply = { more: true, cursor: null }; reply.more;) {
        reply = await device.sync([], reply.cursor);
        records.push(...reply.records);
      }
      return records;
    },
  };
  return device;
}

/** Makes an account with a real passkey ceremony, and gives its signed-in device. */
export const signUp = (server, { profile, authenticator } = {}) =>
  enter(server, 'create', authenticator ?? createAuthenticator(server.origin), profile);

/** Another device of the user whose passkey the authenticator holds. */
export const signIn = (server, authenticator, profile) =>
  enter(server, 'signIn', authenticator, profile);
