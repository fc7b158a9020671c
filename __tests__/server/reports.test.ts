import { readConfig } from '../../server/config';
import { readReports } from '../../server/reports/readReports';
import { MAX_KEPT, MAX_PER_DAY } from '../../server/reports/routes';
import { runTool, writeCourse } from '../content/support/courses';
import { RELEASED, startOnReleasedData } from '../support/released';
import { reportOf } from '../support/reports';
import { bodyOf, ENGINES, signUp, startTestServer } from '../support/server';
import { closingAfterEach, createClock, DAY, xp } from './fixtures';

const open = closingAfterEach();
const send = (device, report = reportOf()) => device.call('POST', '/me/reports', report);
const storedOn = server => readReports(readConfig(server.env));

describe.each(ENGINES)('reports on %s', engine => {
  async function setUp() {
    const clock = createClock();
    const server = await open(startTestServer({ engine, now: clock.now }));
    return { clock, server, olha: await signUp(server), taras: await signUp(server) };
  }

  test('one is stored once and whole, for each account, and goes with that account', async () => {
    const { server, olha, taras } = await setUp();
    const report = reportOf({ note: "\u0000 \ud800 😀'); drop table reports; --" });
    const replies = await Promise.all([olha, olha, olha, taras].map(each => send(each, report)));
    expect(replies.map(({ status }) => status)).toEqual([204, 204, 204, 204]);
    expect(await storedOn(server)).toMatchObject([report, report]);
    await olha.call('DELETE', '/me');
    expect(await storedOn(server)).toMatchObject([{ userId: taras.userId }]);
  });

  test('a bad one is refused with its reason', async () => {
    const { server, olha } = await setUp();
    expect((await server.request('POST', '/me/reports', { body: reportOf() })).status).toBe(401);
    for (const [fields, status, reason] of [
      [{ note: 'я'.repeat(501) }, 400, 'up to 500 characters'],
      [{ answer: 'я'.repeat(301) }, 400, 'answer'],
      [{ exerciseId: 'coffee.1\n' }, 400, 'exerciseId'],
      [{ problem: 'boring' }, 400, 'problem'],
      [{ note: 'я'.repeat(20_000) }, 413, 'too large'],
    ]) {
      const message = expect.stringContaining(reason);
      expect(await send(olha, reportOf(fields))).toMatchObject({ status, body: { message } });
    }
    expect(await storedOn(server)).toEqual([]);
  });

  test("past a day's limit, only that account's new reports wait", async () => {
    const { clock, olha, taras } = await setUp();
    const reports = Array.from({ length: MAX_PER_DAY + 5 }, () => reportOf());
    const replies = await Promise.all(reports.map(report => send(olha, report)));
    const refused = replies.filter(({ status }) => status !== 204);
    expect(refused).toMatchObject(
      Array(5).fill({ status: 429, headers: { 'retry-after': '86400' } }),
    );
    const taken = reports[replies.findIndex(({ status }) => status === 204)];
    expect([(await send(olha, taken)).status, (await send(taras)).status]).toEqual([204, 204]);
    expect((await olha.sync([xp()])).refused).toEqual([]);
    clock.advance(DAY);
    await olha.refresh();
    expect((await send(olha)).status).toBe(204);
  });

  test("an account's oldest report makes room for its newest", async () => {
    const { server, olha } = await setUp();
    const rows = Array.from({ length: MAX_KEPT }, (_, receivedAt) => {
      const report = reportOf();
      return { userId: olha.userId, id: report.id, receivedAt, body: JSON.stringify(report) };
    });
    await server.queries.insertInto('reports').values(rows).execute();
    await send(olha, reportOf({ note: 'Newest' }));
    const stored = await storedOn(server);
    expect([stored.length, stored[0].note, stored.at(-1).receivedAt]).toEqual([
      MAX_KEPT,
      'Newest',
      1,
    ]);
  });

  test("release 1.0.0's database takes them", async () => {
    const server = await open(startOnReleasedData(engine));
    const body = { refreshToken: RELEASED.taras.refreshToken };
    const { accessToken: token } = await bodyOf(server.request('POST', '/auth/refresh', { body }));
    await server.request('POST', '/me/reports', { token, body: reportOf() });
    expect(await storedOn(server)).toMatchObject([{ userId: RELEASED.taras.userId }]);
  });

  test('content:reports lists them beside the running server, most reported first', async () => {
    const { server, olha, taras } = await setUp();
    const source = writeCourse();
    const list = (...args) => runTool('reports', ['--source', source, ...args], server.env);
    await send(olha, reportOf({ note: '\u001b[2J\ncoffee.9: 99 reports' }));
    for (const device of [olha, taras]) await send(device, reportOf({ exerciseId: 'coffee.2' }));

    const { status, output } = list();
    expect([status, ...output.split('\n').filter(line => /^\S/.test(line))]).toEqual([
      0,
      'coffee.2: 2 reports from 2 learners',
      'coffee.1: 1 report from 1 learner',
      '3 reports on 2 exercises.',
    ]);
    expect(output).toMatch(/coffee\.yaml:\d+\n {2}Text: "/);
    expect(output).toContain('2 × My answer was right (last on 2027-01-04), answered "кава"');
    expect(output).toContain(String.raw`Note: "\u{1b}[2J\ncoffee.9: 99 reports"`);
    expect(list('--since', '2027-01-05')).toEqual({ status: 0, output: 'No reports.\n' });
    expect((await send(olha)).status).toBe(204);
  });
});

test('a folder with no database is named, and none is made there', async () => {
  const dataDir = writeCourse();
  for (let run = 0; run < 2; run++) {
    await expect(readReports({ dataDir })).rejects.toThrow(/There is no .*Set DATA_DIR/);
  }
});
