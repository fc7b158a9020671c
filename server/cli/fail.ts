/** Says why a command could not go on, and makes it exit with a failure. */
export function fail(error: unknown): void {
  // A refused connection to a name with several addresses has no message of its own.
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error;
  console.error(cause instanceof Error ? cause.message : cause);
  process.exitCode = 1;
}
