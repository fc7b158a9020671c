const closers = new Set<() => void>();

/** Notes an open sheet until the returned function is called. */
export function noteSheet(close: () => void): () => void {
  closers.add(close);
  return () => void closers.delete(close);
}

/** Says whether there was one to close. */
export function closeTopSheet(): boolean {
  const close = [...closers].pop();
  close?.();
  return close !== undefined;
}
