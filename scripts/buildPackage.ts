/** Builds what the installed `stezhka` command runs and serves. */

import { rmSync } from 'node:fs';
import { join, relative, resolve } from 'node:path';

import { build } from 'esbuild';

import { publishCourse } from '../content/tools/publish';
import { fail } from '../server/cli/fail';
import { PROJECT_DIR } from '../server/config';
import { buildWebIfStale } from '../server/web/build';

const OUTPUT = join(PROJECT_DIR, 'dist/package');

async function buildPackage(): Promise<void> {
  rmSync(OUTPUT, { recursive: true, force: true });
  await Promise.all([
    buildWebIfStale(join(OUTPUT, 'web')),
    publishCourse({ dataDir: OUTPUT }),
    build({
      entryPoints: [join(PROJECT_DIR, 'server/cli/stezhka.ts')],
      outdir: OUTPUT,
      bundle: true,
      platform: 'node',
      target: 'node20',
      packages: 'external',
    }),
  ]);
}

// npm runs `prepare` to pack, and to install from git, but also after a plain install in a checkout.
const { npm_command: command = '', INIT_CWD = '' } = process.env;
const isCheckoutInstall =
  ['install', 'ci'].includes(command) && !relative(PROJECT_DIR, resolve(INIT_CWD)).startsWith('..');

if (!isCheckoutInstall) buildPackage().catch(fail);
