import { type Finding, formatFindings } from '../findings';

/** Runs a command, turning anything it throws into a message and a failing exit code. */
export function run(command: () => Promise<void>): void {
  // A reader such as `head` may close the pipe early, which is no fault of the command.
  process.stdout.on('error', (error: NodeJS.ErrnoException) => {
    if (error.code !== 'EPIPE') throw error;
  });
  command().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
}

export const count = (amount: number, noun: string): string =>
  `${amount} ${noun}${amount === 1 ? '' : 's'}`;

/** Prints the findings, and makes the command fail if there are any. */
export function reportFindings(findings: Finding[]): void {
  if (findings.length === 0) return;
  console.log(`${formatFindings(findings)}\n${count(findings.length, 'finding')}.`);
  process.exitCode = 1;
}
