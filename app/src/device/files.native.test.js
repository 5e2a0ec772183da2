import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { File, UploadType } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Button, Modal, Platform } from 'react-native';
import { toast } from '../components';
import { clearTemporaryFiles, createFile, keptFiles, readBytes } from './files';
import { fileSizeError } from './fileSize';
import { pickDocument, pickPhoto } from './pickFiles';
import { transport } from './transport';
import { useCamera } from './useCamera';

const mockTakePicture = jest.fn();
const mockImage = { saveAsync: jest.fn(async () => ({ uri: onDisk('converted').uri })), release() {} };
const mockImageContext = { resize: jest.fn(), renderAsync: async () => mockImage, release() {} };

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockImageContext },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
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

  test("is stored under a path that Android's URI parser accepts", async () => {
    await keptFiles.keep('write-2', { ...onDisk('picked'), name: 'Invoice [1] {a}^`.pdf' });
    const { uri } = await keptFiles.open('write-2', { name: 'Invoice [1] {a}^`.pdf' });
    expect(uri).not.toMatch(/[[\]{}^` ]/);
  });

  test('is null, with a message, when the picker cannot read it', async () => {
    const showError = jest.spyOn(toast, 'error').mockImplementation(() => {});
    getDocumentAsync.mockRejectedValueOnce(new Error('The file is not downloaded'));
    expect(await pickDocument()).toBeNull();
    expect(showError).toHaveBeenCalledWith(expect.stringContaining('could not be opened'));
  });

  test.each([
    ['IMG_1.HEIC', 'image/heic', 'IMG_1.jpg', 'jpeg'],
    ['logo.png', 'image/png', 'logo.png', 'png'],
  ])('%s of type %s becomes %s', async (fileName, mimeType, expectedName, expectedFormat) => {
    launchImageLibraryAsync.mockResolvedValue({ assets: [{ fileName, mimeType }] });
    expect(await pickPhoto()).toMatchObject({ name: expectedName, mime: `image/${expectedFormat}` });
    expect(mockImage.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: expectedFormat }));
  });

  test.each([
    [4032, 3024, [{ width: 2560 }]],
    [3024, 4032, [{ height: 2560 }]],
    [1200, 400, []],
  ])('of %i × %i pixels is resized with %j', async (width, height, expectedResizes) => {
    launchImageLibraryAsync.mockResolvedValue({ assets: [{ width, height }] });
    await pickPhoto();
    expect(mockImageContext.resize.mock.calls.flat()).toEqual(expectedResizes);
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

test('clearTemporaryFiles deletes a downloaded file', async () => {
  const { uri } = onDisk('Invoice 1.pdf');
  await clearTemporaryFiles();
  expect(new File(uri).exists).toBe(false);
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

  /** On iOS the result is delivered only once the modal reports its dismissal. */
  async function finishDismissal() {
    if (Platform.OS !== 'ios') return;
    await waitFor(() => expect(screen.UNSAFE_getByType(Modal).props.visible).toBe(false));
    await act(async () => screen.UNSAFE_getByType(Modal).props.onDismiss());
  }

  test('takes a photo', async () => {
    mockTakePicture.mockResolvedValue(onDisk('picture'));
    const onPhoto = openCamera({ granted: true });
    fireEvent(await screen.findByLabelText('Take a photo'), 'cameraReady');
    fireEvent.press(screen.getByText('Take photo'));
    await finishDismissal();
    await waitFor(() => expect(onPhoto).toHaveBeenCalledWith(expect.objectContaining({ mime: 'image/jpeg', size: 4 })));
  });

  test('when denied, still leaves file upload', async () => {
    offerDocument('stamped note.pdf');
    const onPhoto = openCamera({ granted: false });
    fireEvent.press(await screen.findByText('Choose a file'));
    await finishDismissal();
    await waitFor(() => expect(onPhoto).toHaveBeenCalledWith(expect.objectContaining({ name: 'stamped note.pdf' })));
  });
});
