import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import { pickedFile } from './files';

const DOCUMENT_TYPES = ['application/pdf', 'image/jpeg', 'image/png', 'image/webp'];

// Each picker resolves to `{name, mime, size, uri}`, or to null when the user backs out.

async function pickFile(type) {
  const { assets } = await getDocumentAsync({ type, base64: false });
  return assets?.[0] ? pickedFile(assets[0]) : null;
}

export const pickDocument = () => pickFile(DOCUMENT_TYPES);

// Systems disagree on the type of a .csv, so any file may be chosen and the server says what it cannot read.
export const pickSpreadsheet = () => pickFile('*/*');

/** The system's own picker, which hands over the one chosen photo and so needs no permission. */
export async function pickPhoto() {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    quality: 0.7,
    // JPEG in place of an iPhone's HEIC.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return assets?.[0] ? pickedFile({ ...assets[0], name: assets[0].fileName ?? 'photo.jpg' }) : null;
}
