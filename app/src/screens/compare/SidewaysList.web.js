import { FlatList, StyleSheet, View } from 'react-native';

/** A list that also scrolls sideways, under its header and over its footer, which stay in view. */
export const SidewaysList = ({ minWidth, ...list }) => (
  <FlatList
    tabIndex={0}
    style={styles.list}
    contentContainerStyle={{ minWidth }}
    ListHeaderComponentStyle={styles.header}
    ListFooterComponentStyle={styles.footer}
    {...list}
  />
);

/** The part of a row that stays at the left edge. */
export const Pinned = ({ style, ...view }) => <View style={[styles.pinned, style]} {...view} />;

const styles = StyleSheet.create({
  list: { flexGrow: 0, overflowX: 'auto' },
  header: { position: 'sticky', top: 0, zIndex: 2 },
  footer: { position: 'sticky', bottom: 0, zIndex: 2 },
  pinned: { position: 'sticky', left: 0, zIndex: 1 },
});
