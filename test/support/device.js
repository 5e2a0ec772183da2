import { randomUUID } from 'node:crypto';
import { init } from 'i18next';
import { createStore } from 'zustand/vanilla';
import outbox from '../../app/src/locales/en/outbox.json';
import { createQueue } from '../../app/src/offline/createQueue.js';
import { createClient } from '../../app/src/services/createClient.js';

await init({ lng: 'en', resources: { en: { outbox } }, interpolation: { escapeValue: false } });

/** AsyncStorage in memory. While `isFull` is set it takes nothing. */
export function memoryStorage() {
  const rows = new Map();
  return {
    rows,
    isFull: false,
    getAllKeys: async () => [...rows.keys()],
    getItem: async (key) => rows.get(key) ?? null,
    removeItem: async (key) => void rows.delete(key),
    async setItem(key, text) {
      if (this.isFull) throw new Error('The storage is full');
      rows.set(key, text);
    },
  };
}

/** The app's transport, over Node's fetch. */
export async function sendOverHttp({ method, url, headers, text, file, fields, signal }) {
  let body = text;
  if (file) {
    body = new FormData();
    for (const [name, value] of Object.entries(fields)) body.append(name, value);
    body.append('file', new Blob([file.bytes], { type: file.mime }), file.name);
  }
  const response = await fetch(url, { method, headers, body, signal });
  return { status: response.status, text: await response.text(), header: (name) => response.headers.get(name) };
}

/** A killed app gets no further, so from then on its calls to `target` never return. */
const untilKilled = (target, run) =>
  new Proxy(target, {
    get:
      (_, name) =>
      (...args) =>
        run.isKilled ? new Promise(() => {}) : target[name](...args),
  });

/** A phone or a browser. Its storage outlives each run of the app, and several runs at once are tabs. */
export function createDevice({ baseUrl = '', send = sendOverHttp } = {}) {
  const bytes = new Map();
  const files = {
    keep: async (key, file) => void bytes.set(key, Buffer.from(file.bytes)),
    open: async (key, file) => (bytes.has(key) ? { ...file, bytes: bytes.get(key) } : null),
    remove: async (key) => void bytes.delete(key),
  };

  const device = {
    bytes,
    storage: memoryStorage(),
    isOnline: true,

    /** Starts the app's real queue and client for one user. As in the app, a 401 stops the queue. */
    async run({ userId, token, waitAfter = () => 0 }) {
      const store = createStore(() => ({ writes: [], progress: {} }));
      const run = {
        isKilled: false,
        isSignedOut: false,
        refusals: [],
        storageErrors: [],
        writes: () => store.getState().writes,
      };

      function end() {
        run.isSignedOut = true;
        queue.stop();
      }

      function kill() {
        run.isKilled = true;
        queue.stop();
      }

      const session = { token: () => token, renew: (renewed) => (token = renewed), end };
      const queue = createQueue({
        userId,
        store,
        storage: untilKilled(device.storage, run),
        files: untilKilled(files, run),
        request: createClient({ baseUrl, transport: { send }, session }).request,
        newId: randomUUID,
        isOnline: () => device.isOnline,
        inOneTab: (name, task) => task(),
        onSent() {},
        onRefused: (write, error) => run.refusals.push(error),
        onStorageError: (error) => run.storageErrors.push(error),
        waitAfter,
      });
      await queue.start();
      return Object.assign(run, queue, { kill });
    },
  };
  return device;
}
