import { act, fireEvent, render, renderAsync, screen, within } from '@testing-library/react-native';
import { Keyboard, Modal, Platform } from 'react-native';
import { confirm, Icon, OverflowMenu, Sheet, toast, ToastHost } from '..';

jest.useFakeTimers();

// The first icon loads its font asynchronously, which would update state in the middle of a test.
beforeAll(() => renderAsync(<Icon name="boat" />));

afterEach(() => act(() => jest.runOnlyPendingTimers()));

const AppWithSheet = ({ isOpen = true }) => (
  <>
    <ToastHost />
    <Sheet open={isOpen} title="Order" onClose={jest.fn()} />
  </>
);

test('a toast is rendered inside the open modal, which covers the rest of the app', () => {
  render(<AppWithSheet />);
  act(() => toast.error('Not saved'));
  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Not saved')).toBeOnTheScreen();
});

test('a toast stays visible after its sheet closes', () => {
  render(<AppWithSheet />);
  act(() => toast.success('Saved'));
  screen.rerender(<AppWithSheet isOpen={false} />);
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('an expired toast does not return when its sheet closes', () => {
  render(<AppWithSheet />);
  act(() => toast.success('Saved'));
  act(() => jest.advanceTimersByTime(3000));
  screen.rerender(<AppWithSheet isOpen={false} />);
  expect(screen.queryByText('Saved')).toBeNull();
});

test('opening a sheet dismisses the keyboard', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  render(<AppWithSheet />);
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('a confirmation above a sheet opens no second modal on iOS', () => {
  render(<AppWithSheet />);
  act(() => void confirm({ title: 'Cancel it?', confirmLabel: 'Cancel order' }));
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.select({ ios: 1, android: 2 }));
  fireEvent.press(screen.getByText('Cancel order'));
});

test('a menu action waits for the dismissal of the menu on iOS only', () => {
  const onPress = jest.fn();
  render(<OverflowMenu label="More" items={[{ label: 'Share', onPress }]} />);
  fireEvent.press(screen.getByRole('button', { name: 'More' }));
  fireEvent.press(screen.getByText('Share'));
  expect(onPress).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));

  act(() => screen.UNSAFE_queryByType(Modal)?.props.onDismiss());
  expect(onPress).toHaveBeenCalledTimes(1);
});
