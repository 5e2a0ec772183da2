import { act, renderHook } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { client } from '../services/client';
import { adoptToken } from '../session/session';
import { useSocialSignIn } from './auth';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('../services/client', () => ({ client: { request: jest.fn() } }));
jest.mock('../session/session', () => ({ adoptToken: jest.fn() }));

async function signInAndReturnWith(outcome) {
  client.request.mockImplementation(async ({ path }) =>
    path.endsWith('/start') ? { url: 'https://id.example.com/auth', verifier: 'kept' } : { token: 'session' },
  );
  openAuthSessionAsync.mockResolvedValue(outcome);
  const { result } = renderHook(useSocialSignIn);
  await act(() => result.current.send('google'));
  return client.request.mock.calls.map(([{ path, body }]) => [path, body]);
}

test('the provider’s answer goes to the server with the verifier that the phone kept', async () => {
  expect(await signInAndReturnWith({ type: 'success', url: 'hawser://sign-in/return?code=1&state=app.2#' })).toEqual([
    ['/auth/social/google/start', { returnTo: 'app' }],
    ['/auth/social/google', { verifier: 'kept', callbackQuery: '?code=1&state=app.2' }],
  ]);
  expect(openAuthSessionAsync).toHaveBeenCalledWith('https://id.example.com/auth', 'hawser://sign-in/return');
  expect(adoptToken).toHaveBeenCalledWith('session');
});

test('backing out of the provider’s page signs nobody in', async () => {
  expect(await signInAndReturnWith({ type: 'cancel' })).toHaveLength(1);
  expect(adoptToken).not.toHaveBeenCalled();
});
