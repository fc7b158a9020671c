import { execFile } from 'node:child_process';
import { existsSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { digest, listFiles } from '../../content/tools/files';
import { PROJECT_DIR } from '../config';

const INPUT_FOLDERS = ['src', 'web'];
const INPUT_FILES = ['App.tsx', 'app.json', 'package.json', 'package-lock.json'];
const STAMP = '.inputs';
const COMPRESSIBLE = /\.(html|js|css|json|svg|webmanifest)$/;

function fingerprint(): string {
  const paths = INPUT_FOLDERS.flatMap(folder =>
    listFiles(join(PROJECT_DIR, folder)).map(path => join(folder, path)),
  );
  const present = [...INPUT_FILES, ...paths].filter(path => existsSync(join(PROJECT_DIR, path)));
  return digest(...present.flatMap(path => [path, readFileSync(join(PROJECT_DIR, path))]));
}

/** In a process of its own, so that the server does not keep Vite's memory. */
export async function runVite(outDir: string, config = 'web/vite.config.mts'): Promise<void> {
  const vite = join(dirname(require.resolve('vite/package.json')), 'bin/vite.js');
  const options = ['--config', config, '--outDir', outDir, '--logLevel', 'error'];
  await promisify(execFile)(process.execPath, [vite, 'build', ...options], {
    cwd: PROJECT_DIR,
    env: { ...process.env, NODE_ENV: 'production' },
  });
}

async function compress(file: string): Promise<void> {
  const bytes = await readFile(file);
  await Promise.all([
    promisify(gzip)(bytes, { level: constants.Z_BEST_COMPRESSION }).then(packed =>
      writeFile(`${file}.gz`, packed),
    ),
    promisify(brotliCompress)(bytes).then(packed => writeFile(`${file}.br`, packed)),
  ]);
}

/** Builds beside the folder and then swaps, so a failed build leaves the last good one. */
export async function buildWebIfStale(webDir: string, onStart?: () => void): Promise<void> {
  const inputs = fingerprint();
  const stamp = join(webDir, STAMP);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === inputs) return;

  onStart?.();
  const draft = `${webDir}.${process.pid}.tmp`;
  try {
    await runVite(draft);
    const texts = listFiles(draft).filter(path => COMPRESSIBLE.test(path));
    await Promise.all(texts.map(path => compress(join(draft, path))));
    writeFileSync(join(draft, STAMP), inputs);
    rmSync(webDir, { recursive: true, force: true });
    renameSync(draft, webDir);
  } finally {
    rmSync(draft, { recursive: true, force: true });
  }
}
