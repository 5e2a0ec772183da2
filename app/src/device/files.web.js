import { del, get, set } from 'idb-keyval';

export function createFile({ name, mime, content }) {
  const blob = new Blob([content], { type: mime });
  return { name, mime, size: blob.size, uri: URL.createObjectURL(blob), blob };
}

export const releaseFile = ({ uri }) => URL.revokeObjectURL(uri);

// A browser holds temporary files in memory only.
export async function clearTemporaryFiles() {}

export const keptFiles = {
  // A picked file only points at the disk, where it may be moved or changed, so its bytes are copied.
  keep: async (key, { blob }) => set(key, await blob.arrayBuffer()),

  async open(key, file) {
    const bytes = await get(key);
    return bytes ? { ...file, blob: new Blob([bytes], { type: file.mime }) } : null;
  },

  remove: (key) => del(key),
};

export const pickedFile = ({ name, mimeType, uri, file }) => ({
  name,
  mime: mimeType,
  size: file.size,
  uri,
  blob: file,
});

export const readBytes = async (file) => new Uint8Array(await file.blob.arrayBuffer());
