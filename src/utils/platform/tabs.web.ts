import type { Tabs } from './types';

const channel = new BroadcastChannel('stezhka');

export const tabs: Tabs = {
  exclusive: async (name, task) => navigator.locks.request(`stezhka/${name}`, task),
  announce: () => channel.postMessage(null),
  onAnnounce(listener) {
    channel.addEventListener('message', listener);
    return () => channel.removeEventListener('message', listener);
  },
};
