import AsyncStorage from '@react-native-async-storage/async-storage';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { onlineManager } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import * as z from 'zod/mini';
import { confirm } from '../components/overlays/confirm';
import { transport } from '../device/transport';
import { tokenStore } from '../session/token';
import { openDrafts } from './drafts';
import { openQueue, useQueue } from './queue';
import { useAppForm } from './useAppForm';

jest.mock('../device/transport', () => ({ transport: { send: jest.fn() } }));
jest.mock('../components/overlays/confirm', () => ({ confirm: jest.fn(async () => false) }));

const Stack = createNativeStackNavigator();
const schema = z.object({ name: z.string().check(z.trim(), z.minLength(1)) });
const queued = () => useQueue.getState().writes;
const sentBodies = () => transport.send.mock.calls.map(([{ text }]) => JSON.parse(text));

const write = (values, id) => ({
  method: 'POST',
  path: '/vessels',
  body: { ...values, id },
  record: { type: 'vessel', id },
  creates: true,
  edit: { screen: 'Editor' },
});

function openForm({ params, draft } = {}) {
  const navigation = createNavigationContainerRef();
  const wrapper = ({ children }) => (
    <NavigationContainer ref={navigation} initialState={{ routes: [{ name: 'List' }, { name: 'Editor', params }] }}>
      <Stack.Navigator>
        <Stack.Screen name="List">{() => null}</Stack.Screen>
        <Stack.Screen name="Editor">{() => children}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
  const options = { schema, defaultValues: { name: '' }, write, draft, onDone: () => navigation.goBack() };
  const { result } = renderHook(() => useAppForm(options), { wrapper });
  return {
    result,
    type: (name) => act(async () => result.current.setValue('name', name, { shouldDirty: true })),
    submit: () => act(() => result.current.submit()),
    goBack: () => act(async () => navigation.goBack()),
    screen: () => navigation.getCurrentRoute().name,
  };
}

let stops;

beforeEach(async () => {
  transport.send.mockImplementation(async ({ text }) => {
    const error = { code: 'invalid', message: 'Check the name.', fields: { name: 'This name is taken.' } };
    const answer = text.includes('Taken') ? { status: 422, text: JSON.stringify({ error }) } : { status: 201, text };
    return { ...answer, header: () => null };
  });
  tokenStore.setState({ token: 'token', userId: 'user' });
  stops = [await openQueue('user'), await openDrafts('user')];
});

afterEach(async () => {
  stops.forEach((stop) => stop());
  await AsyncStorage.clear();
});

test("shows the server's refusal at its field, and leaves nothing in the queue", async () => {
  const form = openForm();
  await form.type('Taken');
  await form.submit();
  expect(form.result.current.formState.errors.name.message).toBe('This name is taken.');
  expect([form.screen(), queued()]).toEqual(['Editor', []]);
});

test('asks before typed text is lost, but not after it is saved, and a double tap saves once', async () => {
  const form = openForm();
  await form.type('Polar Tern');
  await form.goBack();
  expect(form.screen()).toBe('Editor');

  await act(() => Promise.all([form.result.current.submit(), form.result.current.submit()]));
  expect(form.screen()).toBe('List');
  expect(confirm).toHaveBeenCalledTimes(1);
  expect(sentBodies()).toHaveLength(1);
});

test('Back during a slow save leaves at once, and a late refusal goes to the outbox', async () => {
  const form = openForm();
  await form.type('Taken');
  const answer = await act(
    () =>
      new Promise((onSent) => {
        transport.send.mockImplementationOnce(() => new Promise(onSent));
        form.result.current.submit();
      }),
  );
  await form.goBack();
  await waitFor(() => expect(form.screen()).toBe('List'));
  answer({ status: 422, text: '{}', header: () => null });
  await waitFor(() => expect(queued()).toMatchObject([{ values: { name: 'Taken' }, refusal: { status: 422 } }]));
});

test('reopens a refused write with all that was typed, and corrects it under the same id', async () => {
  onlineManager.setOnline(false);
  const first = openForm();
  await first.type(' Taken ');
  await first.submit();
  onlineManager.setOnline(true);
  await waitFor(() => expect(queued()[0].refusal).toBeDefined());

  const form = openForm({ params: { writeId: queued()[0].id } });
  expect(form.result.current.getValues()).toEqual({ name: ' Taken ' });
  expect(form.result.current.formState.errors.name.message).toBe('This name is taken.');
  await form.type('Taken too');
  await form.submit();
  await form.type('Polar Tern');
  await form.submit();
  expect(queued()).toEqual([]);
  expect(sentBodies().at(-1)).toEqual({ name: 'Polar Tern', id: sentBodies()[0].id });
});

test('with a draft, keeps what was typed without asking, until it is sent', async () => {
  const first = openForm({ draft: 'vessel' });
  await first.type('Polar');
  await first.goBack();
  expect(first.screen()).toBe('List');

  const second = openForm({ draft: 'vessel' });
  expect(second.result.current.getValues()).toEqual({ name: 'Polar' });
  await second.submit();
  expect(openForm({ draft: 'vessel' }).result.current.getValues()).toEqual({ name: '' });
});
