import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { File, UploadType } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Button } from 'react-native';
import { createFile, keptFiles, readBytes } from './files';
import { fileSizeError } from './fileSize';
import { pickDocument, pickPhoto } from './pickFiles';
import { transport } from './transport';
import { useCamera } from './useCamera';

const mockTakePicture = jest.fn();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-camera', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function CameraView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ takePictureAsync: mockTakePicture }));
    return <View {...props} />;
  }
  return { CameraView, Camera: { requestCameraPermissionsAsync: jest.fn() } };
});

const BYTES = [37, 80, 68, 70];
const onDisk = (name) => createFile({ name, mime: 'application/pdf', content: new Uint8Array(BYTES) });

function offerDocument(name) {
  getDocumentAsync.mockResolvedValue({ assets: [{ name, mimeType: 'application/pdf', uri: onDisk('picked').uri }] });
}

describe('a picked file', () => {
  test("keeps its bytes after the picker's copy is gone, whatever its name", async () => {
    offerDocument('../B/L #12.pdf');
    const file = await pickDocument();
    await keptFiles.keep('write-1', file);
    new File(file.uri).delete();

    const kept = await keptFiles.open('write-1', { name: file.name });
    expect(kept.uri).toContain('/outbox/write-1/');
    expect([...(await readBytes(kept))]).toEqual(BYTES);
    await keptFiles.remove('write-1');
    expect(await keptFiles.open('write-1', file)).toBeNull();
  });

  test('is null when the user backs out', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    expect([await pickDocument(), await pickPhoto()]).toEqual([null, null]);
  });

  test('has a name and a size when access to the photo library is denied', async () => {
    launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: onDisk('image').uri, fileName: null }] });
    expect(await pickPhoto()).toMatchObject({ name: 'photo.jpg', size: 4 });
  });

  test('may be 20 MB and not a byte more', () => {
    const size = 20 * 1024 * 1024;
    expect(fileSizeError({ name: 'scan.pdf', size })).toBeNull();
    expect(fileSizeError({ name: 'scan.pdf', size: size + 1 }).message).toMatch('scan.pdf is larger than 20 MB');
  });

  test('goes up as multipart, with progress', async () => {
    const upload = jest.spyOn(File.prototype, 'upload').mockImplementation(async (url, { onProgress }) => {
      onProgress({ bytesSent: 1, totalBytes: 4 });
      return { status: 201, body: '{}', headers: { 'Hawser-Token': 'renewed' } };
    });
    const call = { method: 'POST', url: '/documents', fields: { kind: 'photo' }, onProgress: jest.fn() };
    const response = await transport.send({ ...call, file: onDisk('scan.pdf') });

    const options = { uploadType: UploadType.MULTIPART, fieldName: 'file', parameters: { kind: 'photo' } };
    expect(upload).toHaveBeenCalledWith('/documents', expect.objectContaining(options));
    expect(call.onProgress).toHaveBeenCalledWith(0.25);
    expect([response.text, response.header('hawser-token')]).toEqual(['{}', 'renewed']);
  });
});

describe('the camera', () => {
  function PhotoButton({ onPhoto }) {
    const { takePhoto, camera } = useCamera();
    return camera ?? <Button title="Add a photo" onPress={() => takePhoto().then(onPhoto)} />;
  }

  function openCamera(permission) {
    const onPhoto = jest.fn();
    Camera.requestCameraPermissionsAsync.mockResolvedValue(permission);
    render(<PhotoButton onPhoto={onPhoto} />);
    fireEvent.press(screen.getByRole('button'));
    return onPhoto;
  }

  test('takes a photo', async () => {
    const { uri } = onDisk('shot');
    mockTakePicture.mockResolvedValue({ uri });
    const onPhoto = openCamera({ granted: true });
    fireEvent(await screen.findByLabelText('Take a photo'), 'cameraReady');
    fireEvent.press(screen.getByText('Take photo'));
    await waitFor(() => expect(onPhoto).toHaveBeenCalledWith(expect.objectContaining({ uri, mime: 'image/jpeg' })));
  });

  test('when denied, still leaves file upload', async () => {
    offerDocument('stamped note.pdf');
    const onPhoto = openCamera({ granted: false });
    fireEvent.press(await screen.findByText('Choose a file'));
    await waitFor(() => expect(onPhoto).toHaveBeenCalledWith(expect.objectContaining({ name: 'stamped note.pdf' })));
  });
});
