import { pickedFile } from './files';

// Safari converts HEIC to JPEG by itself when a page asks for an image.
export const preparePhoto = async (asset) => pickedFile({ ...asset, name: asset.fileName ?? 'photo.jpg' });
