import 'react-native-gesture-handler/jestSetup';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';
import { t } from 'i18next';
import { Dimensions, FlatList, Linking, Platform, ScrollView, View } from 'react-native';
import { startDemoServer } from '../jest/demoServer';
import { findNativeFaults } from '../jest/findNativeFaults';
import { App } from './App';
import { httpRequest } from './device/httpRequest';
import { rootNavigation } from './navigation/root';
import { screens } from './navigation/screens';
import { queryClient } from './query/queryClient';
import { useSession } from './session/session';
import { setToken, tokenStore } from './session/token';

jest.mock('./device/httpRequest');
jest.mock('./device/pushService', () => ({ pushService: null }));
jest.mock('./realtime/createSocket', () => ({ createSocket: () => ({ start() {}, stop() {}, wake() {} }) }));
jest.mock('expo-linking', () => ({ createURL: () => 'hawser://' }));
jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(),
  setItemAsync: async () => {},
  deleteItemAsync: async () => {},
}));
jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));
// FlashList renders no rows until a native view has been measured.
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));

const PHONE_WINDOW = { width: 390, height: 844 };
const TABLET_WINDOW = { width: 1180, height: 820 };
const ERROR_TITLE_KEYS = ['state.failed', 'state.offline', 'state.unavailable', 'outbox:crash.title'];
const ERROR_TITLE = new RegExp(`^(${ERROR_TITLE_KEYS.map((key) => t(key)).join('|')})$`);
const REDIRECTING_SCREENS = ['JoinRequest', 'Notification', 'ProviderReturn'];

let server;

beforeAll(async () => {
  server = await startDemoServer();
  httpRequest.mockImplementation(server.sendHttpRequest);
  jest.spyOn(console, 'error');
});

afterAll(() => server.stop());

function setWindowSize(size) {
  act(() => Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } }));
}

/** Starts the app with `token` in the keychain, from a link to `path` or, without one, from its icon. */
function launchApp(token, path) {
  tokenStore.setState(tokenStore.getInitialState());
  useSession.setState(useSession.getInitialState());
  getItemAsync.mockResolvedValue(token);
  Linking.getInitialURL.mockResolvedValue(path ? `hawser:/${path}` : null);
  render(<App />);
}

/** Signs out and unmounts in one `act`, so that the sign-in screen is not rendered in between. */
const closeApp = () =>
  act(async () => {
    const signOut = setToken(null);
    screen.unmount();
    await signOut;
  });

const waitUntilLoaded = () =>
  waitFor(() => {
    if (!rootNavigation.isReady()) throw new Error('The navigation container is not ready');
    if (queryClient.isFetching() > 0) throw new Error('A query is still fetching');
    if (screen.queryAllByLabelText(t('state.loading')).length > 0) throw new Error('A loading placeholder is visible');
  });

async function expectScreenWithoutFaults() {
  await waitUntilLoaded();
  expect(screen.queryAllByText(ERROR_TITLE).map(({ props }) => props.children)).toEqual([]);
  expect(findNativeFaults(screen.toJSON())).toEqual([]);
  expect(console.error).not.toHaveBeenCalled();
}

test.each([...screens.keys()])('%s renders the demo data without a native-only fault', async (screenName) => {
  const accounts = Object.values(server.accounts).filter(({ paths }) => screenName in paths);
  expect(accounts).not.toHaveLength(0);

  for (const { token, paths } of accounts) {
    try {
      setWindowSize(PHONE_WINDOW);
      launchApp(token, paths[screenName]);
      await expectScreenWithoutFaults();
      if (!REDIRECTING_SCREENS.includes(screenName)) expect(rootNavigation.getCurrentRoute().name).toBe(screenName);
      // The tablet layouts have no platform-specific code, so one preset covers them.
      if (Platform.OS === 'ios') {
        setWindowSize(TABLET_WINDOW);
        await expectScreenWithoutFaults();
      }
    } finally {
      await closeApp();
    }
  }
});

test.each([
  ['visitor', 'SignIn'],
  ['newUser', 'CompanySetup'],
  ['staff', 'StaffQueue'],
  ['owner', 'Home'],
])('opened from its icon by the %s, the app shows %s', async (role, expectedScreenName) => {
  launchApp(server.accounts[role].token);
  await waitUntilLoaded();
  const screenName = rootNavigation.getCurrentRoute().name;
  await closeApp();
  expect(screenName).toBe(expectedScreenName);
});

test.each([
  ['Text outside <Text>: "0"', () => <View>{0}</View>],
  ['Web-only style: position: sticky', () => <View style={{ position: 'sticky' }} />],
  [
    'Vertical scroll view inside another',
    () => (
      <ScrollView>
        <FlatList data={[]} />
      </ScrollView>
    ),
  ],
])('findNativeFaults reports %s', (expectedFault, FaultyView) => {
  render(<FaultyView />);
  expect(findNativeFaults(screen.toJSON())).toEqual([expectedFault]);
});
