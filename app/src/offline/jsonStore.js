/**
 * JSON values under one prefix of a key-value storage. Each value has a row of its own, so that two browser tabs never
 * overwrite each other's and no row grows with the number of values.
 */
export function createJsonStore(storage, name) {
  const prefix = `hawser:${name}:`;
  const rowKeys = async () => (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));

  return {
    get: async (key) => JSON.parse(await storage.getItem(prefix + key)),
    set: (key, value) => storage.setItem(prefix + key, JSON.stringify(value)),
    remove: (key) => storage.removeItem(prefix + key),

    async entries() {
      const rows = await Promise.all((await rowKeys()).map(async (key) => [key, await storage.getItem(key)]));
      return rows.filter(([, text]) => text).map(([key, text]) => [key.slice(prefix.length), JSON.parse(text)]);
    },

    async clear() {
      await Promise.all((await rowKeys()).map((key) => storage.removeItem(key)));
    },
  };
}
