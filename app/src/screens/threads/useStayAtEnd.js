import { useRef } from 'react';

const NEAR_END = 80;

/** Keeps a ScrollView at its end as messages come, unless the user has scrolled up to read. */
export function useStayAtEnd() {
  const ref = useRef(null);
  const place = useRef({ isAtEnd: true, offset: 0, height: 0, growsAtTop: false });

  const follow = () => place.current.isAtEnd && ref.current?.scrollToEnd({ animated: false });

  function onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const isNearEnd = contentSize.height - contentOffset.y - layoutMeasurement.height < NEAR_END;
    // A tall new message also moves the end away, but only a scroll upwards means that the user has left it.
    if (isNearEnd || contentOffset.y < place.current.offset) place.current.isAtEnd = isNearEnd;
    place.current.offset = contentOffset.y;
  }

  function onContentSizeChange(_width, height) {
    const { growsAtTop, offset, height: before } = place.current;
    if (growsAtTop) ref.current?.scrollTo({ y: offset + height - before, animated: false });
    else follow();
    Object.assign(place.current, { height, growsAtTop: false });
  }

  return {
    scrollProps: { ref, onScroll, onContentSizeChange, onLayout: follow, scrollEventThrottle: 50 },
    goToEnd() {
      place.current.isAtEnd = true;
      follow();
    },
    /** Call before earlier messages are added above. */
    keepPlace() {
      place.current.growsAtTop = true;
    },
  };
}
