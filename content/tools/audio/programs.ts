import { execFile, type ExecFileException } from 'node:child_process';

const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;

/** A program that the audio tool needs is not installed, so no clip can be made. */
export class SetupError extends Error {
  constructor(missing: string) {
    super(`${missing} is not installed. docs/editing.md says how to install it.`);
  }
}

function describeFailure(program: string, error: ExecFileException, stderr: Buffer): Error {
  if (error.code === 'ENOENT') return new SetupError(program);
  return new Error(`${program} failed: ${stderr.toString().trim() || error.message}`);
}

/** Runs a program without a shell, and gives what it printed. */
export function runProgram(
  program: string,
  args: string[],
  input: string | Uint8Array = '',
  env: Record<string, string> = {},
): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    const child = execFile(
      program,
      args,
      { encoding: 'buffer', maxBuffer: MAX_OUTPUT_BYTES, env: { ...process.env, ...env } },
      (error, stdout, stderr) =>
        error ? reject(describeFailure(program, error, stderr)) : resolve(stdout),
    );
    // A program that stops reading early says why in its exit status.
    child.stdin?.on('error', () => undefined).end(input);
  });
}
