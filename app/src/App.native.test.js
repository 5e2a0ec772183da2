import 'react-native-gesture-handler/jestSetup';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from './App';
import { transport } from './device/transport';

jest.mock('./device/transport', () => ({ transport: { send: jest.fn() } }));
jest.mock('./realtime/socket');
jest.mock('./device/pushService', () => ({ pushService: null }));
jest.mock('expo-linking', () => ({ createURL: () => 'hawser://' }));

// The cache's own timers would keep Jest from ending.
jest.useFakeTimers();

const ANSWERS = {
  '/auth/login': { token: `header.${btoa(JSON.stringify({ sub: 'user', exp: 2 ** 40 }))}.signature` },
  '/me': { user: { id: 'user', name: 'Purchaser' }, company: { name: 'Nordkapp Shipping', roles: ['owner'] } },
};
const EMPTY_LIST = { items: [], page: 1, pageSize: 50, total: 0 };

test('a link opened signed out shows after sign-in, above its tab', async () => {
  Linking.getInitialURL.mockResolvedValue('hawser://fleet/new');
  transport.send.mockImplementation(async ({ url }) => ({
    status: 200,
    text: JSON.stringify(ANSWERS[url.split('/api')[1]] ?? EMPTY_LIST),
    header: () => null,
  }));
  render(<App />);

  fireEvent.changeText(await screen.findByLabelText('Work e-mail'), 'purchaser@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'a long password');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  expect(await screen.findByLabelText('IMO number')).toBeOnTheScreen();

  fireEvent.press(screen.getByLabelText('Back'));
  expect(await screen.findByRole('link', { name: 'Fleet' })).toBeSelected();
  fireEvent.press(screen.getByRole('link', { name: 'More' }));
  fireEvent.press(await screen.findByText('Sign out'));
  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});
