import { Directory, File, Paths } from 'expo-file-system';
import { newId } from './newId';

// Besides the characters that file systems reject: Android parses the path with java.net.URI, which rejects [ ] and ^.
const UNSAFE_NAME_CHARACTERS = /[/\\:*?"<>|%#[\]^\r\n]|^\./g;

// A file is sent and shared under its name on disk, so each one gets a directory of its own.
const getSafeFile = (directory, name) => new File(directory, name.replace(UNSAFE_NAME_CHARACTERS, '_'));
const getTemporaryDirectory = () => new Directory(Paths.cache, 'temporary');
const getQueueDirectory = (key) => new Directory(Paths.document, 'outbox', key);

/** Makes a temporary file from text or bytes, in the shape that the pickers give. */
export function createFile({ name, mime, content }) {
  const directory = new Directory(getTemporaryDirectory(), newId());
  directory.create({ intermediates: true });
  const file = getSafeFile(directory, name);
  file.create();
  file.write(content);
  return { name, mime, size: file.size, uri: file.uri };
}

export function releaseFile({ uri }) {
  const directory = new File(uri).parentDirectory;
  if (directory.exists) directory.delete();
}

/** Deletes every file made by `createFile`, including downloads that were handed to the share sheet. */
export async function clearTemporaryFiles() {
  const directory = getTemporaryDirectory();
  if (directory.exists) directory.delete();
}

/** The bytes of queued files. The system may empty a picker's directory at any time; it leaves this one alone. */
export const keptFiles = {
  async keep(key, { uri, name }) {
    getQueueDirectory(key).create({ intermediates: true, idempotent: true });
    await new File(uri).copy(getSafeFile(getQueueDirectory(key), name));
  },

  async open(key, file) {
    const kept = getSafeFile(getQueueDirectory(key), file.name);
    return kept.exists ? { ...file, uri: kept.uri } : null;
  },

  async remove(key) {
    if (getQueueDirectory(key).exists) getQueueDirectory(key).delete();
  },
};

/** The size is read from the disk, since a picker may leave it out or give that of the original. */
export const pickedFile = ({ name, mimeType, uri }) => ({ name, mime: mimeType, size: new File(uri).size, uri });

export const readBytes = (file) => new File(file.uri).bytes();
