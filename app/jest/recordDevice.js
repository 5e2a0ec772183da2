// Part of `npm run fixtures`: uses the phone app against the demo server, then saves all that it stored.
import 'react-native-gesture-handler/jestSetup';
import { Buffer } from 'node:buffer';
import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import { text as readText } from 'node:stream/consumers';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { t } from 'i18next';
import { Linking } from 'react-native';
import { App } from '../src/App';
import { serverUrl as configuredUrl } from '../src/config';
import { createFile, keptFiles, readBytes } from '../src/device/files';
import { newId } from '../src/device/newId';
import { transport } from '../src/device/transport';
import { jumpTo } from '../src/navigation/root';
import { submitWrite, useQueue } from '../src/offline/queue';
import { documentsService } from '../src/services/documentsService';
import { rfqsService } from '../src/services/rfqsService';
import { vesselsService } from '../src/services/vesselsService';
import { signIn, useSession } from '../src/session/session';

jest.mock('../src/device/transport', () => ({ transport: { send: jest.fn() } }));
jest.mock('../src/realtime/socket');
jest.mock('../src/device/pushService', () => ({ pushService: null }));
jest.mock('../src/device/newId', () => ({ newId: () => require('node:crypto').randomUUID() }));
jest.mock('expo-linking', () => ({ createURL: () => 'hawser://' }));
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null, setItemAsync: jest.fn(async () => {}) }));

const SIGNER_NAME = 'Second Officer';

const { serverUrl, credentials, order, outputFile } = JSON.parse(process.env.RECORD_DEVICE_OPTIONS);

async function sendToServer({ method, url, headers, text }) {
  const request = http.request(url.replace(configuredUrl, serverUrl), { method, headers });
  const [response] = await once(request.end(text), 'response');
  return { status: response.statusCode, text: await readText(response), header: () => null };
}

const readStorage = async () => Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

/** By path under the document directory, the bytes of each queued file in base64. */
async function readQueuedFiles() {
  const files = {};
  for (const { file } of useQueue.getState().writes.filter((write) => write.file)) {
    const keptFile = await keptFiles.open(file.key, file);
    files[Paths.relative(Paths.document, keptFile.uri)] = Buffer.from(await readBytes(keptFile)).toString('base64');
  }
  return files;
}

async function queueWrites() {
  const vesselId = newId();
  const vessel = { name: 'Guillemot', imo: '9074729', type: 'tanker', flag: 'NO', dwt: 19900, status: 'active' };
  await submitWrite(vesselsService.add(vessel, vesselId));

  const request = { id: newId() };
  const lines = [{ id: newId(), description: 'Cotton rags', qty: '25', unit: 'kg' }];
  await submitWrite(rfqsService.create(request, { vesselId, lines }));
  await submitWrite(rfqsService.change(request, { title: 'Stores for Guillemot' }, 1));

  const file = createFile({ name: 'Tally.pdf', mime: 'application/pdf', content: '%PDF-1.4\n% Tally sheet\n%%EOF\n' });
  await submitWrite(documentsService.add(`/orders/${order.id}/documents`, { id: newId(), file }));
}

test('records a signed-in phone with cached lists, a draft and queued writes', async () => {
  transport.send.mockImplementation(sendToServer);
  Linking.getInitialURL.mockResolvedValue('hawser://fleet');
  render(<App />);
  await screen.findByLabelText('Password');
  await act(() => signIn(credentials));

  await screen.findByText('Polar Tern');
  act(() => jumpTo('Orders'));
  await screen.findByText(new RegExp(order.reference));
  act(() => jumpTo('SignForDelivery', { id: order.id }));
  const nameField = await screen.findByLabelText(t('orders:sign.name'));

  act(() => onlineManager.setOnline(false));
  fireEvent.changeText(nameField, SIGNER_NAME);
  await act(queueWrites);
  await waitFor(async () => expect(JSON.stringify(await readStorage())).toContain(SIGNER_NAME));

  const device = {
    recordedAt: new Date(),
    userId: useSession.getState().user.id,
    order: { id: order.id, reference: order.reference },
    keychain: Object.fromEntries(SecureStore.setItemAsync.mock.calls),
    storage: await readStorage(),
    files: await readQueuedFiles(),
  };
  fs.writeFileSync(outputFile, `${JSON.stringify(device, null, 2)}\n`);
});
