import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';

import { compileCourse } from '../../content/tools/compile/course';
import { audioDirOf } from '../../content/tools/paths';
import { publishCourse, publishIfStale } from '../../content/tools/publish';
import { packSchema } from '../../src/utils/course/pack';
import { type Edits, makeFolder, NOW, runTool, writeCourse, writeFiles } from './support/courses';
import { COFFEE, SAMPLE } from './support/sample';

const retitled = (title: string): Edits => ({ [COFFEE]: ['title: Coffee', `title: ${title}`] });

/** Publishing copies clips without reading them, so any bytes will do. */
function voicedCourse(edits?: Edits): string {
  const sourceDir = writeCourse(edits);
  const clips = compileCourse({ sourceDir }).clips.map(({ key }) => [key, key]);
  writeFiles(audioDirOf(sourceDir), Object.fromEntries(clips));
  return sourceDir;
}

function served(dataDir: string) {
  const manifest = JSON.parse(readFileSync(join(dataDir, 'content/manifest.json'), 'utf8'));
  const file = join(dataDir, manifest.packUrl);
  const pack = packSchema.parse(JSON.parse(readFileSync(file, 'utf8')));
  return { manifest, file, pack, title: pack.lessons[1].title };
}

let dataDir: string;
let sourceDir: string;
beforeEach(() => {
  dataDir = makeFolder();
  sourceDir = voicedCourse();
});

test('a pack is published with its compressed copies and its clips', async () => {
  const { version } = await publishCourse({ sourceDir, dataDir });
  const { manifest, file, pack } = served(dataDir);
  expect(manifest).toEqual({ version, packUrl: `/content/packs/${version}.json` });
  expect(pack.version).toBe(version);
  expect(gunzipSync(readFileSync(`${file}.gz`))).toEqual(readFileSync(file));
  expect(brotliDecompressSync(readFileSync(`${file}.br`))).toEqual(readFileSync(file));
  const keys = new Set(JSON.stringify(pack).match(/[a-f0-9]{16}\.mp3/g));
  expect(new Set(readdirSync(join(dataDir, 'content/audio')))).toEqual(keys);
});

test('only changed content makes a new version', async () => {
  const { version } = await publishCourse({ sourceDir, dataDir });
  writeFiles(sourceDir, { [COFFEE]: ['steps:', '# A comment\nsteps:'] });
  expect(await publishCourse({ sourceDir, dataDir })).toEqual({ version, status: 'unchanged' });
});

test('versions grow when the clock goes back, and across a wiped folder', async () => {
  const versions: number[] = [];
  const publishAt = async (seconds: number) => {
    writeFiles(sourceDir, retitled(`Take ${versions.length}`));
    const now = new Date(NOW.getTime() + 1000 * seconds);
    versions.push((await publishCourse({ sourceDir, dataDir, now })).version);
  };
  for (const seconds of [0, 0, -60, 1]) await publishAt(seconds);
  expect(readdirSync(join(dataDir, 'content/packs'))).toHaveLength(9);
  rmSync(dataDir, { recursive: true });
  await publishAt(2);
  expect(versions).toEqual([...new Set(versions)].sort((a, b) => a - b));
});

test('a course that does not compile leaves the old pack in place', async () => {
  await publishCourse({ sourceDir, dataDir });
  writeFiles(sourceDir, { [COFFEE]: ['title:', 'titel:'] });
  await expect(publishCourse({ sourceDir, dataDir })).rejects.toThrow('coffee.yaml:1: Unknown key');
  expect(served(dataDir).title).toBe('Coffee');
});

describe('a starting server', () => {
  const start = async (source = sourceDir, now = NOW) =>
    (await publishIfStale({ sourceDir: source, dataDir, now })).status;

  test('publishes when there is no pack, the source changes or the year turns', async () => {
    expect([await start(), await start()]).toEqual(['published', 'unchanged']);
    writeFiles(sourceDir, retitled('Tea'));
    expect([await start(), served(dataDir).title]).toEqual(['published', 'Tea']);
    expect(await start(sourceDir, new Date('2028-01-01T00:00Z'))).toBe('published');
  });

  test('replaces its own pack after the project has moved', async () => {
    await start();
    expect(await start(voicedCourse(retitled('Moved')))).toBe('published');
  });

  test('replaces a pack whose file is lost', async () => {
    await start();
    rmSync(served(dataDir).file);
    expect([await start(), served(dataDir).title]).toEqual(['published', 'Coffee']);
  });

  test('keeps what an editor published from another source', async () => {
    await start();
    await publishCourse({ sourceDir: voicedCourse(retitled('Edited')), dataDir });
    writeFiles(sourceDir, retitled('Bundled'));
    expect([await start(), served(dataDir).title]).toEqual(['kept', 'Edited']);
  });

  test('keeps the live pack while the source has a mistake, and says which', async () => {
    await start();
    writeFiles(sourceDir, retitled('Кава'));
    expect(await publishIfStale({ sourceDir, dataDir })).toMatchObject({
      status: 'kept',
      reason: expect.stringContaining('"Кава" has no stress mark'),
    });
  });
});

describe('content:publish', () => {
  const publish = () => runTool('publish', ['--source', sourceDir], { DATA_DIR: dataDir });

  test('publishes a sound course and records its ids', () => {
    expect(publish()).toEqual({ status: 0, output: expect.stringContaining('Published version') });
    expect(served(dataDir).title).toBe('Coffee');
    expect(readFileSync(join(sourceDir, 'ids.txt'), 'utf8')).toContain('exercise coffee.6\n');
  });

  test('publishes into CONTENT_DIR, which is where a server with that setting looks', () => {
    const elsewhere = makeFolder();
    const env = { DATA_DIR: dataDir, CONTENT_DIR: join(elsewhere, 'content') };
    expect(runTool('publish', ['--source', sourceDir], env).status).toBe(0);
    expect(served(elsewhere).title).toBe('Coffee');
    expect(readdirSync(dataDir)).toEqual([]);
  });

  test('publishes nothing on a finding', () => {
    writeFiles(sourceDir, retitled('Ка́вва'));
    expect(publish()).toEqual({
      status: 1,
      output: expect.stringContaining('spelling dictionary'),
    });
    expect(readdirSync(dataDir)).toEqual([]);
    expect(readFileSync(join(sourceDir, 'ids.txt'), 'utf8')).toBe(SAMPLE['ids.txt']);
  });
});
