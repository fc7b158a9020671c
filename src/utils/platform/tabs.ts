import type { Tabs } from './types';

const queues = new Map<string, Promise<unknown>>();

export const tabs: Tabs = {
  exclusive(name, task) {
    const result = (queues.get(name) ?? Promise.resolve()).then(task);
    queues.set(
      name,
      result.catch(() => undefined),
    );
    return result;
  },
  announce: () => undefined,
  onAnnounce: () => () => undefined,
};
