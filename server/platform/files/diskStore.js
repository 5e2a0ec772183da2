import { chmod, copyFile, mkdir, open, rename, rm } from 'node:fs/promises';
import path from 'node:path';

async function sync(target, flags) {
  const handle = await open(target, flags);
  await handle.sync().finally(() => handle.close());
}

function nullIfAbsent(error) {
  if (error.code !== 'ENOENT') throw error;
  return null;
}

/** Keeps files under `root`, readable by their owner alone, in directories named by a key's first two characters. */
export function diskStore(root) {
  const pathOf = (key) => path.join(root, key.slice(0, 2), key);

  return {
    async put(key, source) {
      const target = pathOf(key);
      const unfinished = `${target}.part`;
      const isNewDirectory = await mkdir(path.dirname(target), { recursive: true, mode: 0o700 });
      try {
        await copyFile(source, unfinished);
        await chmod(unfinished, 0o600);
        await sync(unfinished, 'r+');
        await rename(unfinished, target);
      } finally {
        await rm(unfinished, { force: true });
      }
      // A new name lasts through a power cut only once its directory is synced, which Windows does by itself.
      if (process.platform === 'win32') return;
      await Promise.all(
        [path.dirname(target), ...(isNewDirectory ? [root, path.dirname(root)] : [])].map((directory) =>
          sync(directory, 'r'),
        ),
      );
    },

    async get(key) {
      const handle = await open(pathOf(key)).catch(nullIfAbsent);
      return handle && handle.createReadStream();
    },

    async remove(key) {
      await Promise.all([pathOf(key), `${pathOf(key)}.part`].map((file) => rm(file, { force: true })));
    },
  };
}
