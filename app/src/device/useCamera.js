import { Camera } from 'expo-camera';
import { useState } from 'react';
import { CameraModal } from './CameraModal';

/** `takePhoto()` resolves to a file, or to null when the user backs out. Render `camera` beside the button. */
export function useCamera() {
  const [request, setRequest] = useState(null);

  async function takePhoto() {
    const { granted } = await Camera.requestCameraPermissionsAsync();
    const file = await new Promise((onDone) => setRequest({ isAllowed: granted, onDone }));
    setRequest(null);
    return file;
  }

  return { takePhoto, camera: request && <CameraModal {...request} /> };
}
