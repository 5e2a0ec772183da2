import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { createFile, keptFiles } from '../device/files';
import { transport } from '../device/transport';
import { setDraft, useDrafts } from '../offline/drafts';
import { submitWrite, useQueue } from '../offline/queue';
import { queryClient } from '../query/queryClient';
import { recordOptions } from '../query/readOptions';
import { eraseDeletedUsers, eraseUserWork } from './eraseUserWork';
import { signIn, signOut, startSession, useSession } from './session';
import { tokenStore } from './token';

jest.mock('../device/transport', () => ({ transport: { send: jest.fn() } }));
jest.mock('../realtime/socket', () => ({ socket: { start() {}, stop() {} } }));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: jest.fn(async (key) => keychain.get(key) ?? null),
    setItemAsync: async (key, value) => keychain.set(key, value),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});

const tokenOf = (userId) => `header.${btoa(JSON.stringify({ sub: userId, exp: 2 ** 40 }))}.signature`;
const userOf = ({ headers }) => JSON.parse(atob(headers.Authorization.split('.')[1])).sub;
const answer = (body, status = 200) => ({ status, text: JSON.stringify(body), header: () => null });
const storedText = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
const statusBecomes = (status) => waitFor(() => expect(useSession.getState().status).toBe(status));
const sendRequest = { method: 'POST', path: '/rfqs/1/send', record: { type: 'rfq', id: '1' } };

let stopSession;

beforeEach(async () => {
  transport.send.mockImplementation(async (call) => {
    if (call.url.endsWith('/auth/login')) return answer({ token: tokenOf(JSON.parse(call.text).email) });
    if (call.url.endsWith('/me')) return answer({ user: { id: userOf(call) }, company: {}, points: 5 });
    return answer({ name: 'Polar Tern' });
  });
  stopSession = startSession();
  await statusBecomes('signedOut');
});

afterEach(async () => {
  await signOut();
  stopSession();
  await AsyncStorage.clear();
});

test('the token is in the keychain and nowhere else, until sign-out', async () => {
  await signIn({ email: 'x' });
  expect(useSession.getState()).toMatchObject({ status: 'signedIn', user: { id: 'x' }, points: 5 });
  expect(await SecureStore.getItemAsync('hawser.token')).toBe(tokenOf('x'));
  expect(await storedText()).not.toContain(tokenOf('x'));

  await signOut();
  expect(await SecureStore.getItemAsync('hawser.token')).toBeNull();
});

test('a keychain that cannot be read leads to sign-in', async () => {
  await signIn({ email: 'x' });
  stopSession();
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('Could not decrypt'));
  stopSession = startSession();
  await statusBecomes('signedOut');
});

test("signing out clears a user's cached reads, and keeps their work from the next user", async () => {
  await signIn({ email: 'x' });
  await queryClient.query(recordOptions({ path: '/vessels/1' }));
  await waitFor(async () => expect(await storedText()).toContain('Polar Tern'));
  onlineManager.setOnline(false);
  await submitWrite(sendRequest);
  setDraft('quote', { price: '7.31' });
  await signOut();
  onlineManager.setOnline(true);

  await signIn({ email: 'y' });
  expect(await storedText()).not.toContain('Polar Tern');
  expect([useQueue.getState().writes, useDrafts.getState()]).toEqual([[], {}]);
  await signOut();

  await signIn({ email: 'x' });
  expect(useDrafts.getState()).toEqual({ quote: { price: '7.31' } });
  await waitFor(() => expect(useQueue.getState().writes).toEqual([]));
  const sends = transport.send.mock.calls.flat().filter(({ url }) => url.endsWith('/send'));
  expect(sends.map(userOf)).toEqual(['x']);
});

test('a 401 signs the user out, and the write waits', async () => {
  await signIn({ email: 'x' });
  transport.send.mockResolvedValue(answer({ error: { code: 'no_session', message: 'Sign in.' } }, 401));
  expect(await submitWrite(sendRequest)).toMatchObject({ status: 'waiting' });
  await statusBecomes('signedOut');
  expect(await storedText()).toContain('/rfqs/1/send');
});

test('deleting an account removes its queued writes, files and drafts from the device', async () => {
  await signIn({ email: 'deleted-user' });
  onlineManager.setOnline(false);
  await submitWrite({ ...sendRequest, file: createFile({ name: 'note.txt', mime: 'text/plain', content: 'Note' }) });
  const [{ file }] = useQueue.getState().writes;
  setDraft('quote', { price: '7.31' });

  await signOut();
  await eraseUserWork('deleted-user');
  onlineManager.setOnline(true);

  expect(await storedText()).not.toContain('deleted-user');
  expect(await keptFiles.open(file.key, file)).toBeNull();
});

describe('a device with unsent work of an account that is deleted on another device', () => {
  const waitForErasure = () => waitFor(async () => expect(await storedText()).not.toContain('deleted-user'));

  function deleteAccountOnServer() {
    transport.send.mockImplementation(async ({ url }) =>
      url.endsWith('/deletion') ? answer({ isDeleted: url.includes('/deleted-user/') }) : answer({}, 401),
    );
  }

  async function queueWriteOffline(email) {
    await signIn({ email });
    onlineManager.setOnline(false);
    await submitWrite(sendRequest);
  }

  beforeEach(() => queueWriteOffline('deleted-user'));
  afterEach(() => onlineManager.setOnline(true));

  test('erases it when the session is refused', async () => {
    deleteAccountOnServer();
    onlineManager.setOnline(true);
    await waitForErasure();
  });

  test('erases it at the next start if the user had signed out', async () => {
    await signOut();
    stopSession();
    tokenStore.setState(tokenStore.getInitialState());
    deleteAccountOnServer();
    onlineManager.setOnline(true);
    stopSession = startSession();
    await waitForErasure();
  });

  test('keeps the unsent work of another user who is only signed out', async () => {
    await signOut();
    await queueWriteOffline('absent-user');
    await signOut();
    deleteAccountOnServer();
    onlineManager.setOnline(true);
    await eraseDeletedUsers();
    expect(await storedText()).toContain('hawser:queue:absent-user:');
  });

  test('keeps it while the server does not answer', async () => {
    await signOut();
    transport.send.mockResolvedValue(answer({}, 503));
    onlineManager.setOnline(true);
    await eraseDeletedUsers();
    expect(await storedText()).toContain('hawser:queue:deleted-user:');
  });
});

test('after a sign-out, a token stored by another tab resumes its own user', async () => {
  await signIn({ email: 'x' });
  await signOut();
  await SecureStore.setItemAsync('hawser.token', tokenOf('y'));
  stopSession();
  stopSession = startSession();
  await statusBecomes('signedIn');
  expect(useSession.getState().user).toEqual({ id: 'y' });
});
