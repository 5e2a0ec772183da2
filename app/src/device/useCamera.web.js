import { launchCameraAsync } from 'expo-image-picker';
import { preparePhoto } from './preparePhoto';

/** A phone's browser opens its camera, and a desk's its file dialogue. */
async function takePhoto() {
  const { assets } = await launchCameraAsync({ mediaTypes: ['images'] });
  return assets?.[0] ? preparePhoto(assets[0]) : null;
}

export const useCamera = () => ({ takePhoto, camera: null });
