import { useImperativeHandle, useRef } from 'react';
import { Platform, ScrollView, TextInput } from 'react-native';

// Leaves room for the hint or error below a field.
const MARGIN_BELOW_INPUT = 32;

/** When the keyboard shrinks a scroll view, Android and browsers scroll to the focused input. iOS needs this. */
function InputRevealingScrollView({ ref, onLayout, onScroll, ...scrollProps }) {
  const scrollView = useRef(null);
  const scrollOffset = useRef(0);
  const focusedInput = useRef(null);
  useImperativeHandle(ref, () => scrollView.current, []);

  function handleFocus(event) {
    // Focus events bubble through modals, to scroll views that do not contain the input.
    event.stopPropagation();
    focusedInput.current = TextInput.State.currentlyFocusedInput();
  }

  function handleScroll(event) {
    scrollOffset.current = event.nativeEvent.contentOffset.y;
    onScroll?.(event);
  }

  function handleLayout(event) {
    onLayout?.(event);
    if (!focusedInput.current?.isFocused()) return;
    const viewportHeight = event.nativeEvent.layout.height;
    focusedInput.current.measureLayout(scrollView.current.getInnerViewRef(), (_left, top, _width, height) => {
      const requiredOffset = top + height + MARGIN_BELOW_INPUT - viewportHeight;
      if (requiredOffset > scrollOffset.current) scrollView.current.scrollTo({ y: requiredOffset });
    });
  }

  return (
    <ScrollView
      {...scrollProps}
      ref={scrollView}
      onFocus={handleFocus}
      onScroll={handleScroll}
      onLayout={handleLayout}
    />
  );
}

const PlatformScrollView = Platform.OS === 'ios' ? InputRevealingScrollView : ScrollView;

/** A ScrollView that keeps the focused input above the keyboard, and whose buttons work while the keyboard is open. */
export const FormScrollView = (props) => <PlatformScrollView keyboardShouldPersistTaps="handled" {...props} />;

/** Gives a FlatList or FlashList with inputs the behaviour of FormScrollView. */
export const FORM_LIST_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  ...Platform.select({
    ios: { renderScrollComponent: (props) => <InputRevealingScrollView {...props} /> },
    // Android detaches a clipped row, which blurs its input as soon as the keyboard covers it.
    android: { removeClippedSubviews: false },
  }),
};
