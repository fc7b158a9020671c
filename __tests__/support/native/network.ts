import { backendUrl } from '../../../app.json';

type Listener = (state: { isConnected: boolean }) => void;

/** Stands between the app and its backend. `call` is like `PUT /me`, and `send` lets it through. */
type Interceptor = (call: string, send: () => Promise<Response>) => Promise<Response>;

const nodeFetch = globalThis.fetch;
const listeners = new Set<Listener>();
let isConnected = true;
let server: string | undefined;
let interceptor: Interceptor | undefined;

export const netInfo = {
  configure: () => undefined,
  fetch: async () => ({ isConnected }),
  addEventListener(listener: Listener) {
    listeners.add(listener);
    listener({ isConnected });
    return () => void listeners.delete(listener);
  },
};

/** Sends what the app asks of its backend to the test's server. A test's own requests pass as they are. */
export const routedFetch: typeof fetch = async (input, init) => {
  const url = input instanceof Request ? input.url : String(input);
  if (!url.startsWith(`${backendUrl}/`)) return nodeFetch(input, init);
  if (!isConnected || !server) throw new TypeError('Network request failed: failed to fetch');
  const request = new Request(input, init);
  const { method, headers, signal } = request;
  const body = request.body && (await request.arrayBuffer());
  const path = url.slice(backendUrl.length);
  const address = server + path;
  const send = () => nodeFetch(address, { method, headers, signal, body });
  network.calls.push(`${method} ${path}`);
  return interceptor ? interceptor(`${method} ${path}`, send) : send();
};

export const network = {
  /** What the app has asked of its backend, like `PUT /me`. */
  calls: [] as string[],
  intercept: (next: Interceptor | undefined) => void (interceptor = next),
  /** The address of the server that plays the backend. Without one, the backend is down. */
  routeTo: (address: string | undefined) => void (server = address),
  /** Offline, NetInfo says so, and requests and streams fail. */
  setOnline(online: boolean, { silently = false } = {}) {
    isConnected = online;
    if (!silently) listeners.forEach(listener => listener({ isConnected }));
  },
  isOnline: () => isConnected,
  reset() {
    server = undefined;
    interceptor = undefined;
    network.calls = [];
    network.setOnline(true);
  },
};
