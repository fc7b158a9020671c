export interface Limits {
  bytes: number;
  seconds: number;
}

export const LIMITS: Limits = { bytes: 20_000_000, seconds: 30 };

/** Its message names an address and says what is wrong with it. */
export class FeedError extends Error {
  constructor(address: string, problem: string) {
    super(`${address} ${problem}.`);
  }
}

async function readBody(response: Response, address: string, limit: number): Promise<string> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  await response.body?.pipeTo(
    new WritableStream({
      write(chunk) {
        size += chunk.length;
        if (size > limit) throw new FeedError(address, `is larger than ${limit / 1e6} MB`);
        chunks.push(chunk);
      },
    }),
  );
  return new TextDecoder().decode(Buffer.concat(chunks));
}

/** The text at a web address, and the address that its redirects ended at. */
export async function download(
  address: string,
  limits: Limits,
): Promise<{ text: string; url: string }> {
  const signal = AbortSignal.timeout(limits.seconds * 1000);
  try {
    const response = await fetch(address, { signal });
    if (!response.ok) {
      await response.body?.cancel();
      throw new FeedError(address, `answered with status ${response.status}`);
    }
    return { text: await readBody(response, address, limits.bytes), url: response.url };
  } catch (error) {
    if (error instanceof FeedError) throw error;
    throw new FeedError(
      address,
      signal.aborted ? `took longer than ${limits.seconds} s` : 'could not be downloaded',
    );
  }
}
