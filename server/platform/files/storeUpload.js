import { randomUUID } from 'node:crypto';
import { rm, stat } from 'node:fs/promises';
import { DOCUMENT_TYPES, isImage } from '#domain/documents.js';
import { ApiError, invalidField } from '../errors.js';
import { fileStore } from './fileStore.js';
import { writeCleanPhoto, writeCropped, writeThumbnail } from './images.js';

const MAX_NAME_LENGTH = 150;

/** One line, with no path or direction marks, and ending as its content does. */
function safeName(typed, mime) {
  const line = typed
    .normalize('NFC')
    .replace(/%0[ad]/gi, ' ')
    .replace(/[\p{Cc}\p{Cf}\p{Cs}\s/\\]+/gu, ' ')
    .replace(/^[. ]+| $/g, '');
  const name = [...line].slice(0, MAX_NAME_LENGTH).join('') || 'Document';
  const endings = DOCUMENT_TYPES[mime];
  return endings.some((ending) => name.toLowerCase().endsWith(`.${ending}`)) ? name : `${name}.${endings[0]}`;
}

async function checkedType(path, imagesOnly) {
  const { fileTypeFromFile } = await import('file-type');
  const mime = (await fileTypeFromFile(path).catch(() => null))?.mime;
  if (mime in DOCUMENT_TYPES && (isImage(mime) || !imagesOnly)) return mime;
  throw invalidField('file', `This is not a ${imagesOnly ? '' : 'PDF, '}JPEG, PNG or WebP file.`);
}

function refuseImage(error) {
  if (error instanceof ApiError) throw error;
  if (/No space left/.test(error.message)) throw Object.assign(error, { code: 'ENOSPC' });
  throw invalidField('file', 'This image is damaged and cannot be opened.');
}

export async function removeStored({ storageKey, thumbnailKey }) {
  const store = await fileStore();
  await Promise.all([storageKey, thumbnailKey].filter(Boolean).map(store.remove));
}

/**
 * Checks an uploaded `{path, name}` by its content and stores it durably; a photo upright and without its location.
 * Gives `{storageKey, thumbnailKey, name, mime, size}`. `beforeStoring` gets the keys of a file that has passed.
 * With `crop`, only a JPEG of that `{width, height, quality}` is kept.
 */
export async function storeUpload(upload, { imagesOnly, crop, beforeStoring }) {
  const sentType = await checkedType(upload.path, imagesOnly || Boolean(crop));
  const [mime, clean] = crop ? ['image/jpeg', writeCropped] : [sentType, writeCleanPhoto];
  const [cleanPath, thumbnailPath] = [`${upload.path}.clean`, `${upload.path}.small`];
  try {
    const wasCleaned = isImage(mime) && (await clean(upload.path, cleanPath, crop).catch(refuseImage));
    const path = wasCleaned ? cleanPath : upload.path;
    // The decoder maps its source into memory, and a re-encoded photo can be much larger than the upload.
    const thumbnailSource = crop ? path : upload.path;
    // A photo that was cut short gives no thumbnail, but viewers still show what there is of it.
    const hasThumbnail = isImage(mime) && (await writeThumbnail(thumbnailSource, thumbnailPath).catch(() => false));

    const store = await fileStore();
    const storageKey = randomUUID();
    const thumbnailKey = hasThumbnail ? `${storageKey}-small` : null;
    await beforeStoring({ storageKey, thumbnailKey });
    await Promise.all([store.put(storageKey, path), thumbnailKey && store.put(thumbnailKey, thumbnailPath)]);
    return { storageKey, thumbnailKey, name: safeName(upload.name, mime), mime, size: (await stat(path)).size };
  } finally {
    await Promise.all([cleanPath, thumbnailPath].map((path) => rm(path, { force: true })));
  }
}
