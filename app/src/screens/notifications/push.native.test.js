import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { toast } from '../../components/overlays/toast';
import { pushService } from '../../device/pushService';
import { listenForPushTaps, openTappedPush } from '../../navigation/pushTaps';
import { rootNavigation } from '../../navigation/root';
import { submitWrite } from '../../offline/queue';
import { useSession } from '../../session/session';
import { NotificationWatcher } from './NotificationWatcher';
import { PushPrompt } from './PushPrompt';

jest.mock('../../device/pushService', () => ({
  pushService: { register: jest.fn(), onReceive: jest.fn(), onOpen: jest.fn() },
}));
jest.mock('../../offline/queue', () => ({ ...jest.requireActual('../../offline/queue'), submitWrite: jest.fn() }));
jest.mock('../../hooks/notifications', () => ({
  ...jest.requireActual('../../hooks/notifications'),
  useMarkRecordRead: jest.fn(),
}));
jest.mock('../../components/overlays/toast', () => ({ toast: { info: jest.fn() } }));

const Stack = createNativeStackNavigator();
const MEMBER = { user: { id: 'me', pushToken: null, mutedKinds: ['charter'] }, company: {} };
const settle = () => act(async () => {});

const HomeScreen = () => (
  <>
    <NotificationWatcher />
    <PushPrompt />
  </>
);

async function openApp(registration) {
  useSession.setState(MEMBER);
  pushService.register.mockResolvedValue(registration);
  render(
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="Home" component={HomeScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await settle();
}

test('denied permission shows the prompt, which leads to the settings and then sends the token', async () => {
  await openApp({ permission: 'denied', token: null });
  expect(submitWrite).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole('button', { name: 'Turn on' }));
  await settle();
  expect(Linking.openSettings).toHaveBeenCalled();

  pushService.register.mockResolvedValue({ permission: 'granted', token: 'phone-1' });
  await act(async () => AppState.addEventListener.mock.lastCall[1]('active'));
  expect(submitWrite).toHaveBeenCalledWith(expect.objectContaining({ path: '/me', body: { pushToken: 'phone-1' } }));
  expect(screen.queryByText('Push notifications are off')).toBeNull();
});

test('a push that arrives in the open app is shown once, unless its kind is switched off', async () => {
  await openApp({ permission: 'granted', token: 'phone-1' });
  const quote = { id: '1', kind: 'quotes', title: 'New quote' };
  [quote, quote, { id: '2', kind: 'charter', title: 'New offer' }].forEach(pushService.onReceive.mock.lastCall[0]);
  expect(toast.info.mock.calls).toEqual([['New quote']]);
});

test('the tap that started the app opens its notification after sign-in', async () => {
  useSession.setState({ user: null, company: null });
  listenForPushTaps();
  pushService.onOpen.mock.lastCall[0]({ id: '7' });
  render(
    <NavigationContainer ref={rootNavigation} onReady={openTappedPush}>
      <Stack.Navigator>
        <Stack.Screen name="SignIn">{() => null}</Stack.Screen>
        <Stack.Screen name="Notification">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await settle();
  expect(rootNavigation.getCurrentRoute().name).toBe('SignIn');

  useSession.setState(MEMBER);
  await act(async () => openTappedPush());
  expect(rootNavigation.getCurrentRoute()).toMatchObject({ name: 'Notification', params: { id: '7' } });
});
