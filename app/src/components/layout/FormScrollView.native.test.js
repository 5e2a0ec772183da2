import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform, TextInput } from 'react-native';
import { FormScrollView } from './FormScrollView';

/** Focuses a 44 px input at `inputTop`, shrinks the scroll view to 300 px, and returns the `scrollTo` calls. */
function openKeyboard(inputTop) {
  const scrollView = createRef();
  render(<FormScrollView ref={scrollView} testID="form" />);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    isFocused: () => true,
    measureLayout: (_ancestor, onMeasure) => onMeasure(0, inputTop, 200, 44),
  });
  fireEvent(screen.getByTestId('form'), 'focus', { stopPropagation() {} });
  fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout: { height: 300 } } });
  return scrollView.current.scrollTo.mock.calls.flat();
}

test('scrolls to an input that the keyboard covers, except on Android, which does so natively', () => {
  expect(openKeyboard(500)).toEqual(Platform.select({ ios: [{ y: 276 }], android: [] }));
});

test('does not scroll when the focused input is still visible', () => {
  expect(openKeyboard(100)).toEqual([]);
});
