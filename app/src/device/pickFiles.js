import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { DOCUMENT_TYPES } from '#domain/documents.js';
import { toast } from '../components/overlays/toast';
import { recordError } from './crashReports';
import { pickedFile } from './files';
import { preparePhoto } from './preparePhoto';

// iOS resolves a photo while the picker is still animating out, and cannot close the sheet below it until that ends.
const PICKER_DISMISSAL_MS = Platform.OS === 'ios' ? 600 : 0;

// Each picker resolves to `{name, mime, size, uri}`, or to null when the user backs out or the file cannot be read.

/** A picker rejects, for example, when the chosen file is in cloud storage and the phone is offline. */
function reportPickerError(error) {
  recordError(error);
  toast.error(t('outbox:errors.file_unreadable'));
  return null;
}

async function pickFile(type) {
  const { assets } = await getDocumentAsync({ type, base64: false });
  return assets?.[0] ? pickedFile(assets[0]) : null;
}

async function pickGalleryImage() {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  if (!assets?.[0]) return null;
  const dismissal = new Promise((resolve) => setTimeout(resolve, PICKER_DISMISSAL_MS));
  const [photo] = await Promise.all([preparePhoto(assets[0]), dismissal]);
  return photo;
}

export const pickDocument = () => pickFile(Object.keys(DOCUMENT_TYPES)).catch(reportPickerError);

// Systems disagree on the type of a .csv, so any file may be chosen and the server says what it cannot read.
export const pickSpreadsheet = () => pickFile('*/*').catch(reportPickerError);

/** The system's own picker, which hands over the one chosen photo and so needs no permission. */
export const pickPhoto = () => pickGalleryImage().catch(reportPickerError);
