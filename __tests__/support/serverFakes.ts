import { createVerifier } from 'fast-jwt';
import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

/** `answer` gives `{ status, headers, body }`, or `{ hangUp: true }`, or never resolves. */
async function listen(answer) {
  const server = createServer(async (request, response) => {
    const url = new URL(request.url, 'http://localhost');
    const reply = await answer({ url, headers: request.headers, body: await text(request) });
    if (reply.hangUp) return request.socket.destroy();
    response.writeHead(reply.status ?? 200, {
      'content-type': 'application/json',
      connection: 'close',
      ...reply.headers,
    });
    response.end(typeof reply.body === 'string' ? reply.body : JSON.stringify(reply.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();
  return {
    url: `http://127.0.0.1:${port}`,
    reopen: () => once(server.listen(port, '127.0.0.1'), 'listening'),
    close: () => new Promise(resolve => server.close(resolve).closeAllConnections()),
  };
}

/** An error as FCM writes it. With no `errorCode` it comes from the gateway in front of FCM. */
export const fcmError = (status, errorCode, { headers, details = [] } = {}) => {
  const own = { '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode };
  const error = {
    code: status,
    message: 'Refused',
    details: errorCode ? [own, ...details] : details,
  };
  return { status, headers, body: { error } };
};

let serviceKeys;

/** Google's token endpoint and FCM. Replies in `script` and `grantScript` are given first. */
export async function startFakeFcm({ now = Date.now } = {}) {
  const { publicKey, privateKey } = (serviceKeys ??= generateKeyPairSync('rsa', {
    modulusLength: 2048,
  }));
  const email = 'reminders@stezhka-test.example';
  const fcm = { tried: [], delivered: [], script: [], grants: [], grantScript: [] };

  async function grant(form) {
    const verify = createVerifier({
      key: async () => publicKey.export({ type: 'spki', format: 'pem' }),
      algorithms: ['RS256'],
      allowedIss: email,
      allowedAud: `${google.url}/token`,
      requiredClaims: ['iss', 'aud', 'exp'],
      clockTimestamp: now(),
    });
    const claims = await verify(form.get('assertion')).catch(() => null);
    const isValid =
      claims?.scope === 'https://www.googleapis.com/auth/firebase.messaging' &&
      form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer';
    if (!isValid) return { status: 400, body: { error: 'invalid_grant' } };
    fcm.grants.push({ token: `granted-${fcm.grants.length}`, expiresAt: now() + 3_599_000 });
    return { body: { access_token: fcm.grants.at(-1).token, expires_in: 3599 } };
  }

  const google = await listen(
    ({ body }) => fcm.grantScript.shift() ?? grant(new URLSearchParams(body)),
  );
  const messaging = await listen(({ url, headers, body }) => {
    if (url.pathname !== '/v1/projects/stezhka-test/messages:send') return fcmError(404);
    const granted = fcm.grants.find(({ token }) => headers.authorization === `Bearer ${token}`);
    if (!(granted?.expiresAt > now())) return fcmError(401);
    const message = { ...JSON.parse(body).message, at: new Date(now()).toISOString() };
    fcm.tried.push(message);
    if (fcm.script.length > 0) return fcm.script.shift();
    fcm.delivered.push(message);
    return { body: { name: `projects/stezhka-test/messages/${fcm.delivered.length}` } };
  });

  const folder = mkdtempSync(join(tmpdir(), 'stezhka-fcm-'));
  const keyFile = join(folder, 'service-account.json');
  const account = {
    project_id: 'stezhka-test',
    client_email: email,
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: `${google.url}/token`,
  };
  writeFileSync(keyFile, JSON.stringify(account));

  return Object.assign(fcm, {
    /** The settings that point a server here. */
    env: { FIREBASE_SERVICE_ACCOUNT: keyFile, FCM_URL: messaging.url },
    goOffline: messaging.close,
    goOnline: messaging.reopen,
    async close() {
      await Promise.all([google.close(), messaging.close()]);
      rmSync(folder, { recursive: true });
    },
  });
}

/** Europeana's search, which finds `items` and echoes the key. Replies in `script` are given first. */
export async function startFakeEuropeana({ key = 'europeana-test-key', items = [] } = {}) {
  const europeana = { items, requests: [], script: [] };
  const { url, close } = await listen(({ url, headers }) => {
    europeana.requests.push({ url, headers });
    if (europeana.script.length > 0) return europeana.script.shift();
    const apikey = headers['x-api-key'];
    if (apikey !== key) return { status: 401, body: { success: false, error: 'Bad key', apikey } };
    if (url.pathname !== '/record/v2/search.json' || !url.searchParams.get('query')?.trim()) {
      return { status: 400, body: { success: false, error: 'No query', apikey } };
    }
    const found = europeana.items.map(item => ({
      guid: `https://www.europeana.eu/item${item.id}?utm_campaign=${key}`,
      link: `https://api.europeana.eu/record${item.id}.json?wskey=${key}`,
      ...item,
    }));
    const counts = { itemsCount: found.length, totalResults: found.length };
    return { body: { apikey, success: true, requestNumber: 999, ...counts, items: found } };
  });
  return Object.assign(europeana, { env: { EUROPEANA_KEY: key, EUROPEANA_URL: url }, close });
}

/** A podcast's host, and Apple's lookup. `replies` holds a text, a reply or a function for each path. */
export async function startFakePublisher() {
  const publisher = { replies: {}, requests: [] };
  const { url, close } = await listen(async ({ url }) => {
    publisher.requests.push(url.pathname + url.search);
    const given = publisher.replies[url.pathname] ?? { status: 404, body: '' };
    const reply = typeof given === 'function' ? await given() : given;
    return typeof reply === 'string' ? { body: reply } : reply;
  });
  return Object.assign(publisher, { url, env: { APPLE_LOOKUP_URL: `${url}/lookup` }, close });
}
