import { execFile } from 'node:child_process';
import { rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import pLimit from 'p-limit';
import { groupThousands } from '#domain/decimal.js';
import { LIMITS } from '#domain/limits.js';
import { tooLarge } from '../errors.js';

const THUMBNAIL = { width: 240, height: 240, quality: 70 };
const TILED_TIFF = { tile: true, tileWidth: 128, tileHeight: 128, compression: 'none' };
const ROTATE_SCRIPT = fileURLToPath(new URL('rotatePhotoProcess.js', import.meta.url));

// One image at a time, so that concurrent uploads do not multiply the decoder's memory.
const runExclusively = pLimit(1);

function assertWithinPixelLimits({ width, height, format, isProgressive }) {
  // These decoders buffer the whole image. The others stream it by rows.
  const isBuffered = isProgressive || format === 'webp';
  const maxMegapixels = isBuffered ? LIMITS.bufferedImageMegapixels : LIMITS.imageMegapixels;
  if (width * height > maxMegapixels * 1e6) {
    throw tooLarge(`An image${isBuffered ? ' of this kind' : ''} can have at most ${maxMegapixels} megapixels.`);
  }
  if (Math.max(width, height) > LIMITS.imageSidePixels) {
    throw tooLarge(`An image can be at most ${groupThousands(LIMITS.imageSidePixels)} pixels wide or high.`);
  }
}

/** Calls `transform(image, metadata)` with a sharp instance for `source`, once its header is within the limits. */
function withImage(source, transform, inputOptions) {
  return runExclusively(async () => {
    const { default: sharp } = await import('sharp');
    sharp.cache(false);
    const image = sharp(source, { autoOrient: true, failOn: 'error', limitInputPixels: false, ...inputOptions });
    const metadata = await image.metadata();
    assertWithinPixelLimits(metadata);
    return transform(image, metadata);
  });
}

// The entry that points to EXIF's GPS block (tag 0x8825, one value), in both byte orders.
const GPS_ENTRY = /882500(04|0d)00000001|2588(04|0d)0001000000/;
// IPTC's city and place within it.
const PLACE_ENTRY = /1c025[ac]/;
const PLACE_WORDS = /GPS|Location|photoshop:City|Raw profile type (exif|APP1|xmp)/i;

function hasLocation({ exif, iptc, xmp, comments = [] }) {
  const notes = [xmp, ...comments.map(({ keyword }) => keyword)].join();
  return GPS_ENTRY.test(exif?.toString('hex')) || PLACE_ENTRY.test(iptc?.toString('hex')) || PLACE_WORDS.test(notes);
}

const writeWithoutMetadata = (image, target, format) =>
  image
    .keepIccProfile()
    .toFormat(format, format === 'png' ? {} : { quality: 90, optimiseCoding: false })
    .toFile(target);

/** To rotate a JPEG or PNG, sharp buffers all of its pixels. From a tiled TIFF it reads only the tiles that it needs. */
export async function rotateThroughTiles({ source, tiledPath, target, format }) {
  await withImage(source, (image) => image.keepMetadata().tiff(TILED_TIFF).toFile(tiledPath), { autoOrient: false });
  await withImage(tiledPath, (image) => writeWithoutMetadata(image, target, format), { sequentialRead: false });
}

// A process returns its memory when it exits. In the server, each of the decoder's threads would keep its buffers.
async function rotateInChildProcess(source, target, format) {
  const task = { source, tiledPath: `${target}.tiff`, target, format };
  try {
    await promisify(execFile)(process.execPath, [ROTATE_SCRIPT, JSON.stringify(task)]);
  } finally {
    await rm(task.tiledPath, { force: true });
  }
}

/** Writes an upright copy without metadata to `target` and returns true, if the photo is rotated or has a location. */
export async function writeCleanPhoto(source, target) {
  const metadata = await withImage(source, (_, header) => header);
  const { format, orientation } = metadata;
  if (orientation > 1) await runExclusively(rotateInChildProcess, source, target, format);
  else if (hasLocation(metadata)) await withImage(source, (image) => writeWithoutMetadata(image, target, format));
  else return false;
  return true;
}

/** Writes a JPEG of exactly this size and without metadata, cut from the middle of the image. */
export const writeCropped = (source, target, { width, height, quality }) =>
  withImage(source, (image) =>
    image.resize(width, height).flatten({ background: '#FFFFFF' }).jpeg({ quality }).toFile(target),
  );

export const writeThumbnail = (source, target) => writeCropped(source, target, THUMBNAIL);

/** Any image as a PNG that is small enough to print in a document. */
export const smallPng = (bytes) =>
  withImage(bytes, (image) => image.resize(900, 300, { fit: 'inside', withoutEnlargement: true }).png().toBuffer());
