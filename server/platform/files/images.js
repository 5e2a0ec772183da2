import pLimit from 'p-limit';

export const MOST_MEGAPIXELS = 110;
const THUMBNAIL = { width: 240, height: 240, quality: 70 };

// Turning a photo holds all of its pixels in memory, so photos take turns.
const oneAtATime = pLimit(1);

function withImage(source, work) {
  return oneAtATime(async () => {
    const { default: sharp } = await import('sharp');
    sharp.cache(false);
    return work(sharp(source, { autoOrient: true, failOn: 'error', limitInputPixels: MOST_MEGAPIXELS * 1e6 }));
  });
}

// The entry that points to EXIF's GPS block (tag 0x8825, one value), in both byte orders.
const GPS_ENTRY = /882500(04|0d)00000001|2588(04|0d)0001000000/;
// IPTC's city and place within it.
const PLACE_ENTRY = /1c025[ac]/;
const PLACE_WORDS = /GPS|Location|photoshop:City|Raw profile type (exif|APP1|xmp)/i;

function needsCleaning({ orientation = 1, exif, iptc, xmp, comments = [] }) {
  const notes = [xmp, ...comments.map(({ keyword }) => keyword)].join();
  return (
    orientation > 1 ||
    GPS_ENTRY.test(exif?.toString('hex')) ||
    PLACE_ENTRY.test(iptc?.toString('hex')) ||
    PLACE_WORDS.test(notes)
  );
}

/** Writes an upright copy without metadata to `target` and gives true, if the photo is turned or says where it was taken. */
export const writeCleanPhoto = (source, target) =>
  withImage(source, async (image) => {
    const metadata = await image.metadata();
    if (!needsCleaning(metadata)) return false;
    await image
      .keepIccProfile()
      .toFormat(metadata.format, metadata.format === 'png' ? {} : { quality: 90, optimiseCoding: false })
      .toFile(target);
    return true;
  });

/** Writes a JPEG of exactly this size and without metadata, cut from the middle of the image. */
export const writeCropped = (source, target, { width, height, quality }) =>
  withImage(source, (image) =>
    image.resize(width, height).flatten({ background: '#FFFFFF' }).jpeg({ quality }).toFile(target),
  );

export const writeThumbnail = (source, target) => writeCropped(source, target, THUMBNAIL);

/** Any image as a PNG that is small enough to print in a document. */
export const smallPng = (bytes) =>
  withImage(bytes, (image) => image.resize(900, 300, { fit: 'inside', withoutEnlargement: true }).png().toBuffer());
