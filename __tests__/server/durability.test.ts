import { seededRandom } from '../../src/utils/chance/random';
import { ENGINES, signUp, spawnServer } from '../support/server';
import { createDatabase } from '../support/serverDatabase';
import { scratchSettings } from '../support/serverSettings';
import { closingAfterEach, manyXp } from './fixtures';

const KILLS = 50;
const WRITERS = 6;
/** Starting takes most of the time, so several databases go through their kills side by side. */
const DATABASES = 2;

const open = closingAfterEach();

async function surviveKills(engine, kills, random) {
  const database = await createDatabase(engine);
  const { env, remove } = scratchSettings({
    PUBLIC_URL: 'https://stezhka.example',
    ...database.env,
  });
  await open({ close: () => database.drop().then(remove) });
  let server = await open(spawnServer({ env }));
  const writers = [];
  while (writers.length < WRITERS) {
    writers.push({ device: await signUp(server), cursor: null, acknowledged: [] });
  }

  for (let kill = 0; kill < kills; kill++) {
    let repliesLeft = WRITERS + Math.floor(random() * 20);
    let killed;
    async function write(writer) {
      for (;;) {
        const records = manyXp(1 + Math.floor(random() * 8));
        const body = { records, cursor: writer.cursor };
        const reply = await writer.device.call('PUT', '/me/progress', body).catch(() => null);
        if (!reply) return;
        expect(reply).toMatchObject({ status: 200, body: { resend: false, refused: [] } });
        writer.cursor = reply.body.cursor;
        writer.acknowledged.push(...records);
        if (--repliesLeft === 0)
          setTimeout(() => (killed = server.close('SIGKILL')), random() * 10);
      }
    }
    await Promise.all(writers.map(write));
    expect(await killed).toBeNull();
    server = await open(spawnServer({ env }));
    for (const { device } of writers) device.server = server;
  }

  const lost = [];
  for (const { device, acknowledged } of writers) {
    const stored = new Set((await device.download()).map(({ id }) => id));
    lost.push(...acknowledged.filter(({ id }) => !stored.has(id)));
  }
  return lost;
}

test.each(ENGINES)(
  `${KILLS} kills under write load lose no acknowledged record on %s`,
  async engine => {
    const runs = Array.from({ length: DATABASES }, (_, seed) =>
      surviveKills(engine, KILLS / DATABASES, seededRandom(seed)),
    );
    expect((await Promise.all(runs)).flat()).toEqual([]);
  },
  600_000,
);
