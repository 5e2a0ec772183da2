import { FlatList, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { FORM_LIST_PROPS, Row, Stack, useIsDesk } from '../../components';
import { colors, radius, sizes } from '../../theme';

// Links and chips reach a little past their column, and a scrolling box would cut them off.
const OVERHANG = sizes.gutter;

const SCROLLING = { keyboardShouldPersistTaps: 'handled', tabIndex: Platform.select({ web: 0 }) };

/** One row's share of a card whose rows are drawn only as they come into view. */
export const CardSlice = ({ index, count, children }) => (
  <View style={[styles.slice, index === 0 && styles.first, index === count - 1 && styles.last]}>{children}</View>
);

/**
 * Fills a `<Screen scroll={false}>` with a list of any length under its `head`. The `side` lies beside it on the
 * desk, and scrolls away above it on the phone.
 */
export function LongPage({ side, sideFirst, head, items, renderItem, ref }) {
  const isBeside = useIsDesk() && Boolean(side);
  const list = (
    <FlatList
      {...SCROLLING}
      {...FORM_LIST_PROPS}
      key="list"
      ref={ref}
      data={items}
      renderItem={({ item, index }) => renderItem(item, index)}
      initialNumToRender={16}
      windowSize={7}
      ListHeaderComponent={
        <Stack style={styles.head}>
          {!isBeside && side}
          {head}
        </Stack>
      }
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
  if (!isBeside) return list;

  const column = (
    <ScrollView {...SCROLLING} key="side" style={styles.side} contentContainerStyle={styles.content}>
      <Stack>{side}</Stack>
    </ScrollView>
  );
  return (
    <Row grow gap={2 * OVERHANG} align="stretch">
      {sideFirst ? [column, list] : [list, column]}
    </Row>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -OVERHANG },
  side: { flexGrow: 0, width: '36%', minWidth: 320, marginHorizontal: -OVERHANG },
  content: { paddingBottom: 24, paddingHorizontal: OVERHANG },
  head: { paddingBottom: 10 },
  slice: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.line,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
