import AsyncStorage from '@react-native-async-storage/async-storage';
import * as crashlytics from '@react-native-firebase/crashlytics';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { createRef } from 'react';
import { Linking, Platform, Share, Text } from 'react-native';
import { toast } from '../components';
import { serverUrl } from '../config';
import { ErrorBoundary } from './ErrorBoundary';
import { openLink } from './openLink';
import { shareFile, shareText } from './share';
import { createCacheStore, workStorage } from './storage';
import { WebView } from './WebView';

const mockInject = jest.fn();

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'project'),
  recordError: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function NativeWebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ injectJavaScript: mockInject }));
    return <View {...props} />;
  }
  return { WebView: NativeWebView };
});

test('text and files go to the share sheet, which the user may dismiss', async () => {
  const share = jest.spyOn(Share, 'share');
  share.mockResolvedValueOnce({ action: Share.sharedAction }).mockResolvedValueOnce({ action: Share.dismissedAction });
  expect([await shareText('Join me'), await shareText('Join me')]).toEqual(['shared', 'dismissed']);

  await shareFile({ uri: 'file:///1.pdf', mime: 'application/pdf', name: 'Invoice 1.pdf' });
  expect(shareAsync).toHaveBeenCalledWith('file:///1.pdf', expect.objectContaining({ mimeType: 'application/pdf' }));
});

test('the WebView stays on our server, and passes text both ways as text', () => {
  const [view, onMessage] = [createRef(), jest.fn()];
  render(<WebView ref={view} path="/staff" title="Staff Console" onMessage={onMessage} />);
  const page = screen.getByLabelText('Staff Console');
  expect(page.props).toMatchObject({ source: { uri: `${serverUrl}/staff` }, originWhitelist: [serverUrl] });

  fireEvent(page, 'message', { nativeEvent: { data: 'ready' } });
  expect(onMessage).toHaveBeenCalledWith('ready');
  view.current.post('"); leave("');
  expect(mockInject).toHaveBeenCalledWith(String.raw`window.postMessage("\"); leave(\""); true;`);
});

test.each([
  [`${serverUrl}/viewer/index.html`, true],
  [`${serverUrl}.example.com/`, false],
])('the WebView loads %s: %s', (url, isLoaded) => {
  render(<WebView path="/staff" title="Staff Console" />);
  expect(screen.getByLabelText('Staff Console').props.onShouldStartLoadWithRequest({ url })).toBe(isLoaded);
});

test('a link that no app can open shows a message', async () => {
  const showError = jest.spyOn(toast, 'error').mockImplementation(() => {});
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
  await openLink('tel:+4755000000');
  expect(showError).toHaveBeenCalledWith('No app on this device can open that.');
});

describe('storage', () => {
  test('when full, gives up cached reads for unsent work', async () => {
    await createCacheStore('user').set('vessels', []);
    AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));
    await workStorage.setItem('write', 'typed');
    expect(await AsyncStorage.getAllKeys()).toEqual(['write']);
  });

  test('keeps a 6 MB write, on Android in rows below the 2 MB limit', async () => {
    const text = '船'.repeat(2_000_000);
    await workStorage.setItem('write', text);
    const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    const largestRowBytes = Math.max(...rows.map(([, value]) => new TextEncoder().encode(value).length));
    expect(largestRowBytes).toBe(Platform.select({ android: 1_500_000, ios: 6_000_000 }));
    expect(await workStorage.getItem('write')).toBe(text);
  });
});

describe('a crash', () => {
  test('is reported, and the screen offers a way on', () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const error = new Error('Broken');
    const Page = jest.fn(() => {
      throw error;
    });
    render(<Page />, { wrapper: ErrorBoundary });
    expect(crashlytics.recordError).toHaveBeenCalledWith('project', error);

    Page.mockReturnValue(<Text>Fleet</Text>);
    fireEvent.press(screen.getByText('Try again'));
    expect(screen.getByText('Fleet')).toBeOnTheScreen();
  });

  test('goes unreported in a build without Firebase files, which still runs', () => {
    crashlytics.getCrashlytics.mockImplementationOnce(() => {
      throw new Error("No Firebase App '[DEFAULT]' has been created");
    });
    jest.isolateModules(() => jest.requireActual('./crashReports').recordError(new Error('Broken')));
    expect(crashlytics.getCrashlytics).toHaveBeenCalledTimes(1);
    expect(crashlytics.recordError).not.toHaveBeenCalled();
  });
});
