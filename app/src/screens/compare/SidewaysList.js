import { createContext, useContext, useState } from 'react';
import { Animated, FlatList, StyleSheet } from 'react-native';

const Offset = createContext(0);
const HEADER = [0];

/** A list that also scrolls sideways, under its header, which stays in view. This is the tablet's version. */
export function SidewaysList({ minWidth, ...list }) {
  const [offset] = useState(() => new Animated.Value(0));
  const [room, setRoom] = useState(0);
  return (
    <Offset value={offset}>
      <Animated.ScrollView
        horizontal
        bounces={false}
        scrollEventThrottle={16}
        onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: offset } } }], { useNativeDriver: true })}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
      >
        <FlatList style={{ width: Math.max(minWidth, room) }} stickyHeaderIndices={HEADER} {...list} />
      </Animated.ScrollView>
    </Offset>
  );
}

/** The part of a row that stays at the left edge. */
export function Pinned({ style, ...view }) {
  const translateX = useContext(Offset);
  return <Animated.View style={[styles.pinned, { transform: [{ translateX }] }, style]} {...view} />;
}

const styles = StyleSheet.create({ pinned: { zIndex: 1 } });
