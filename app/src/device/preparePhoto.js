import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { pickedFile } from './files';

// Keeps an A4 page legible. A full-size photo takes minutes to upload on a satellite link.
const MAX_SIDE_PIXELS = 2560;
const JPEG_QUALITY = 0.7;

const JPEG = { format: SaveFormat.JPEG, mimeType: 'image/jpeg', extension: 'jpg' };
const PNG = { format: SaveFormat.PNG, mimeType: 'image/png', extension: 'png' };

/** Scales a camera or gallery image down, and converts formats that the server rejects, such as HEIC, to JPEG. */
export async function preparePhoto({ uri, width, height, fileName, mimeType }) {
  const output = mimeType === PNG.mimeType ? PNG : JPEG;
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    context.resize(width >= height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
  }
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: output.format, compress: JPEG_QUALITY });
  context.release();
  image.release();

  const baseName = fileName?.replace(/\.\w+$/, '') || 'photo';
  return pickedFile({ uri: saved.uri, name: `${baseName}.${output.extension}`, mimeType: output.mimeType });
}
