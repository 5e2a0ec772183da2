import { launchCameraAsync } from 'expo-image-picker';
import { pickedFile } from './files';

/** A phone's browser opens its camera, and a desk's its file dialogue. */
async function takePhoto() {
  const { assets } = await launchCameraAsync({ mediaTypes: ['images'] });
  return assets?.[0] ? pickedFile({ ...assets[0], name: assets[0].fileName }) : null;
}

export const useCamera = () => ({ takePhoto, camera: null });
