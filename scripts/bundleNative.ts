/** Makes the JavaScript half of both release builds, as Gradle and Xcode would. It needs no SDK. */

import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import path from 'node:path';

export const PHONES = ['android', 'ios'] as const;
export const MAX_BYTECODE_BYTES = 6_000_000;

const ROOT = path.join(__dirname, '..');
const OUTPUT = path.join(ROOT, 'dist/native');

const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const packageFolder = (name: string) => path.dirname(require.resolve(`${name}/package.json`));

const run = (program: string, args: string[]) =>
  execFileSync(program, args, { cwd: ROOT, stdio: ['ignore', 'ignore', 'inherit'] });

/** Bundles and compiles the app for one platform, and gives the size of its bytecode. */
export function bundleNative(phone: (typeof PHONES)[number]): number {
  const hermesc = HERMESC[process.platform];
  if (!hermesc) throw new Error(`React Native has no Hermes compiler for ${process.platform}.`);
  const script = path.join(OUTPUT, `${phone}.js`);
  const bytecode = path.join(OUTPUT, `${phone}.hbc`);
  mkdirSync(OUTPUT, { recursive: true });

  run(process.execPath, [
    path.join(packageFolder('react-native'), 'cli.js'),
    'bundle',
    `--platform=${phone}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${script}`,
    `--assets-dest=${path.join(OUTPUT, phone)}`,
  ]);
  run(path.join(packageFolder('hermes-compiler'), 'hermesc', hermesc), [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=${bytecode}`,
    script,
  ]);
  return statSync(bytecode).size;
}

const megabytes = (bytes: number) => `${(bytes / 1e6).toFixed(2)} MB`;

if (require.main === module) {
  for (const phone of PHONES) {
    const bytes = bundleNative(phone);
    console.log(`${phone}: ${megabytes(bytes)} of bytecode`);
    if (bytes > MAX_BYTECODE_BYTES) {
      console.error(`That is over the limit of ${megabytes(MAX_BYTECODE_BYTES)}.`);
      process.exitCode = 1;
    }
  }
}
