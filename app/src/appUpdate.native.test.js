// Starts the app offline on the storage that each released version left on a phone.
import 'react-native-gesture-handler/jestSetup';
import { Buffer } from 'node:buffer';
import fs from 'node:fs';
import path from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { Linking } from 'react-native';
import { App } from './App';
import { readBytes } from './device/files';
import { transport } from './device/transport';
import { useQueue } from './offline/queue';
import { signOut, startSession, useSession } from './session/session';

jest.mock('./device/transport', () => ({ transport: { send: jest.fn() } }));
jest.mock('./realtime/socket');
jest.mock('./device/pushService', () => ({ pushService: null }));
jest.mock('expo-linking', () => ({ createURL: () => 'hawser://' }));
jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn(), deleteItemAsync: async () => {} }));
jest.useFakeTimers();

const RELEASES = path.resolve(expect.getState().testPath, '../../../test/fixtures/releases');

describe.each(fs.readdirSync(RELEASES))('after an update from version %s', (version) => {
  const device = JSON.parse(fs.readFileSync(path.join(RELEASES, version, 'device.json'), 'utf8'));

  beforeAll(async () => {
    jest.setSystemTime(new Date(device.recordedAt));
    onlineManager.setOnline(false);
    SecureStore.getItemAsync.mockImplementation(async (key) => device.keychain[key] ?? null);
    await AsyncStorage.multiSet(Object.entries(device.storage));
    for (const [filePath, content] of Object.entries(device.files)) {
      const file = new File(Paths.document, filePath);
      file.create({ intermediates: true, overwrite: true });
      file.write(new Uint8Array(Buffer.from(content, 'base64')));
    }
  });

  afterAll(async () => {
    const stopSession = startSession();
    await signOut();
    stopSession();
    useSession.setState(useSession.getInitialState(), true);
    await AsyncStorage.clear();
  });

  function openApp(link) {
    Linking.getInitialURL.mockResolvedValue(`hawser://${link}`);
    render(<App />);
  }

  test('the fleet shows the cached vessels and the queued one', async () => {
    openApp('fleet');
    expect(await screen.findByText('Polar Tern')).toBeOnTheScreen();
    expect(screen.getByText('Guillemot')).toBeOnTheScreen();
  });

  test('the cached orders are listed', async () => {
    openApp('orders');
    expect(await screen.findByText(new RegExp(device.order.reference))).toBeOnTheScreen();
  });

  test('a form opens with its draft', async () => {
    openApp(`orders/${device.order.id}/sign`);
    expect(await screen.findByDisplayValue('Second Officer')).toBeOnTheScreen();
  });

  test('the queued writes are sent with their idempotency keys and file bytes', async () => {
    const sentKeys = [];
    const sentFiles = [];
    transport.send.mockImplementation(async ({ method, headers, file }) => {
      if (method === 'GET') throw new Error('No response');
      sentKeys.push(headers['Idempotency-Key']);
      if (file) sentFiles.push(Buffer.from(await readBytes(file)).toString('base64'));
      return { status: 200, text: '{}', header: () => null };
    });
    openApp('more');
    await waitFor(() => expect(useQueue.getState().writes).toHaveLength(4));

    act(() => onlineManager.setOnline(true));
    await waitFor(() => expect(useQueue.getState().writes).toEqual([]));
    const queueKeys = Object.keys(device.storage).filter((key) => key.startsWith('hawser:queue:'));
    expect(sentKeys.sort()).toEqual(queueKeys.map((key) => key.split(':').pop()).sort());
    expect(sentFiles).toEqual(Object.values(device.files));
  });
});
