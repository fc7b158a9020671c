import { Platform } from 'react-native';

const contents = new Map<string, Buffer>();
const keptOutOfBackups = new Set<string>();
const downloads = new Set<{ cancel(): void }>();

const ROOMY = 1e10;
const usedBytes = () => [...contents.values()].reduce((sum, { length }) => sum + length, 0);

function pathsAt(path: string): string[] {
  if (contents.has(path)) return [path];
  const folder = `${path}/`;
  return [...contents.keys()].filter(file => file.startsWith(folder));
}

/** Like the library, it writes whatever arrives, whatever the status, and leaves it there on failure. */
function download(path: string, method: string, url: string) {
  const cancellation = new AbortController();
  const task = fetch(url, { method, signal: cancellation.signal }).then(async response => {
    contents.set(path, Buffer.alloc(0));
    const body = Buffer.from(await response.arrayBuffer());
    if (files.capacity < ROOMY && usedBytes() + body.length > files.capacity)
      throw new Error('Download interrupted.');
    contents.set(path, body);
    return { info: () => ({ status: response.status }) };
  });
  const running = Object.assign(task, { cancel: () => cancellation.abort() });
  const forget = () => downloads.delete(running);
  downloads.add(running);
  task.then(forget, forget);
  return running;
}

export const blobUtil = {
  config: ({ path }: { path: string }) => ({
    fetch: (method: string, url: string) => download(path, method, url),
  }),
  fs: {
    dirs: { DocumentDir: '/documents', CacheDir: '/cache' },
    exists: async (path: string) => pathsAt(path).length > 0,
    ls: async (path: string) => pathsAt(path).map(file => file.slice(path.length + 1)),
    unlink: async (path: string) => pathsAt(path).forEach(file => contents.delete(file)),
    writeFile: async (path: string, bytes: number[]) => void contents.set(path, Buffer.from(bytes)),
    async df() {
      const free = files.capacity - usedBytes();
      return Platform.OS === 'ios' ? { free } : { internal_free: String(free) };
    },
    async mv(from: string, to: string) {
      const content = contents.get(from);
      if (!content) throw new Error(`${from} does not exist.`);
      if (Platform.OS === 'ios' && contents.has(to)) throw new Error(`${to} already exists.`);
      contents.set(to, content);
      contents.delete(from);
    },
  },
  ios: {
    async excludeFromBackupKey(path: string) {
      if (Platform.OS !== 'ios') throw new Error('Only iOS has this call.');
      keptOutOfBackups.add(path);
    },
  },
};

/** What react-native-blob-util keeps. */
export const files = {
  /** By path. */
  contents,
  keptOutOfBackups,
  /** In bytes. */
  capacity: ROOMY,
  cancelDownloads: () => downloads.forEach(running => running.cancel()),
  reset() {
    files.capacity = ROOMY;
    contents.clear();
    keptOutOfBackups.clear();
  },
};
