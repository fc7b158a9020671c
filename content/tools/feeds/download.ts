import axios from 'axios';
import { Agent as HttpAgent } from 'node:http';
import { Agent as HttpsAgent } from 'node:https';
import { addAbortSignal, type Readable } from 'node:stream';

import { webUrlSchema } from '../../../src/utils/course/common';
import { ANYWHERE, type Reach } from './reach';

export interface Limits {
  bytes: number;
  seconds: number;
  /** Where the address and its redirects may lead. By default, anywhere. */
  reach?: Reach;
}

export const LIMITS: Limits = { bytes: 20_000_000, seconds: 30 };

const MAX_REDIRECTS = 10;
const REDIRECTS = [301, 302, 303, 307, 308];

/** Its message names an address and says what is wrong with it. */
export class FeedError extends Error {
  constructor(address: string, problem: string) {
    super(`${address} ${problem}.`);
  }
}

async function readBody(body: Readable, address: string, limit: number): Promise<string> {
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of body) {
    size += chunk.length;
    if (size > limit) throw new FeedError(address, `is larger than ${limit / 1e6} MB`);
    chunks.push(chunk);
  }
  return new TextDecoder().decode(Buffer.concat(chunks));
}

function request(url: URL, reach: Reach, signal: AbortSignal) {
  const connection = webUrlSchema.safeParse(url.href).success && reach(url);
  if (!connection) throw new FeedError(url.href, 'is not an address that may be asked');
  return axios.get<Readable>(url.href, {
    signal,
    responseType: 'stream',
    headers: { Accept: '*/*', 'User-Agent': 'Stezhka' },
    httpAgent: new HttpAgent(connection),
    httpsAgent: new HttpsAgent(connection),
    validateStatus: null,
    // Each redirect is checked as the first address is, and a proxy would do its own connecting.
    maxRedirects: 0,
    proxy: false,
  });
}

/** The text at a web address, and the address that its redirects ended at. */
export async function download(
  address: string,
  { bytes, seconds, reach = ANYWHERE }: Limits,
): Promise<{ text: string; url: string }> {
  const signal = AbortSignal.timeout(seconds * 1000);
  try {
    let url = new URL(address);
    for (let redirects = 0; redirects <= MAX_REDIRECTS; redirects++) {
      const { status, headers, data } = await request(url, reach, signal);
      if (status >= 200 && status < 300) {
        return {
          text: await readBody(addAbortSignal(signal, data), address, bytes),
          url: url.href,
        };
      }
      data.destroy();
      if (!REDIRECTS.includes(status) || !headers.location) {
        throw new FeedError(address, `answered with status ${status}`);
      }
      url = new URL(headers.location, url);
    }
    throw new FeedError(address, 'redirects too often');
  } catch (error) {
    if (error instanceof FeedError) throw error;
    throw new FeedError(
      address,
      signal.aborted ? `took longer than ${seconds} s` : 'could not be downloaded',
    );
  }
}
