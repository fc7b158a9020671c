import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

import { digest, listFiles, writeAtomically } from '../files';
import { COURSE_DIR } from '../paths';

/** Where a published pack came from. The strings other than `by` are hashes. */
export interface Origin {
  /** Of the source folder's path. */
  source: string;
  /** An editor's command, or a server starting up. */
  by: 'editor' | 'server';
  /** An editor named a source other than the project's own course. Release 1.0.0 left this out. */
  isCustom: boolean;
  /** Of everything that the pack was made from. */
  fingerprint: string;
  /** Of the pack without its version and date. */
  content: string;
}

/** Devices may still be fetching a pack that was just replaced. */
const PACKS_KEPT = 3;
/** The next level takes many times longer for a tenth less. */
const BROTLI_QUALITY = 9;

function readJson<T>(file: string): Partial<T> | undefined {
  try {
    return JSON.parse(readFileSync(file, 'utf8')) ?? undefined;
  } catch (error) {
    if (error instanceof SyntaxError || !existsSync(file)) return undefined;
    throw error;
  }
}

/** The published course in a server's data folder. */
export class ContentFolder {
  constructor(private readonly dir: string) {}

  /** The pack that the manifest names, if it is there to be served. */
  get live(): { version: number; origin: Partial<Origin>; isCustom: boolean } | undefined {
    const version = readJson<{ version: number }>(this.path('manifest.json'))?.version;
    if (!version || !existsSync(this.path(`packs/${version}.json`))) return undefined;
    const origin = readJson<Origin>(this.path(`origins/${version}.json`)) ?? {};
    const { by, source, isCustom = by === 'editor' && source !== digest(COURSE_DIR) } = origin;
    return { version, origin, isCustom };
  }

  /** The time, which grows across a wiped folder, or more if the clock has gone back. */
  nextVersion(now: Date): number {
    return Math.max(now.getTime(), ...this.versions().map(version => version + 1));
  }

  /** Old clips stay, for the devices that still have an old pack. */
  addClips(audioDir: string, keys: string[]): void {
    mkdirSync(this.path('audio'), { recursive: true });
    const present = new Set(listFiles(this.path('audio')));
    for (const key of keys.filter(each => !present.has(each))) {
      writeAtomically(this.path(`audio/${key}`), readFileSync(join(audioDir, key)), false);
    }
  }

  recordOrigin(version: number, origin: Origin): void {
    mkdirSync(this.path('origins'), { recursive: true });
    writeAtomically(this.path(`origins/${version}.json`), JSON.stringify(origin));
  }

  /** The manifest changes last, so a failure at any point leaves the old pack being served. */
  switchTo(version: number, json: string): void {
    const pack = this.path(`packs/${version}.json`);
    const brotli = { params: { [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY } };
    mkdirSync(this.path('packs'), { recursive: true });
    writeAtomically(pack, json);
    writeAtomically(`${pack}.gz`, gzipSync(json, { level: constants.Z_BEST_COMPRESSION }));
    writeAtomically(`${pack}.br`, brotliCompressSync(json, brotli));
    const manifest = { version, packUrl: `/content/packs/${version}.json` };
    writeAtomically(this.path('manifest.json'), JSON.stringify(manifest));

    for (const old of this.versions().slice(PACKS_KEPT)) {
      const files = ['', '.gz', '.br'].map(suffix => `packs/${old}.json${suffix}`);
      for (const file of [...files, `origins/${old}.json`])
        rmSync(this.path(file), { force: true });
    }
  }

  /** Newest first. */
  private versions(): number[] {
    return listFiles(this.path('packs'))
      .filter(name => /^\d+\.json$/.test(name))
      .map(name => parseInt(name, 10))
      .sort((a, b) => b - a);
  }

  private path(name: string): string {
    return join(this.dir, name);
  }
}
