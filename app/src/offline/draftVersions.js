import { createJsonStore } from './jsonStore';

const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

/**
 * An edit of a draft names the version that it was made from, but the user's own earlier edits raise that version
 * while it waits. So the edits of one record in one running app form a chain, and each goes out with the version
 * that its chain has reached. A version made by a colleague, or in another tab, is in no chain and gives 409.
 */
export function createDraftVersions({ storage, userId }) {
  const reached = createJsonStore(storage, `versions:${userId}`);
  const chains = new Map();

  return {
    /** Carries on the chains that an earlier run left in the queue, and forgets old ones. */
    async resume(writes) {
      for (const { chain, record } of writes) if (chain) chains.set(record.id, chain);
      if (writes.length > 0) return;
      for (const [key, { at }] of await reached.entries())
        if (Date.now() - at > RETENTION_MS) await reached.remove(key);
    },

    /** The fields that tie a new write to its record's chain. */
    join({ id, record, body }) {
      if (!record) return {};
      if (!chains.has(record.id)) chains.set(record.id, id);
      return { chain: chains.get(record.id), namesVersion: 'version' in (body ?? {}) };
    },

    async bodyToSend({ namesVersion, chain, record, body }) {
      if (!namesVersion) return body;
      const own = (await reached.get(chain)) ?? (await reached.get(record.id));
      return own ? { ...body, version: Math.max(body.version ?? 0, own.version) } : body;
    },

    async noteAnswer({ namesVersion, creates, chain, record }, answer) {
      if (!(namesVersion || creates) || answer?.id !== record.id || answer.version === undefined) return;
      const entry = { version: answer.version, at: Date.now() };
      await reached.set(chain, entry);
      if (creates) await reached.set(record.id, entry);
    },
  };
}
