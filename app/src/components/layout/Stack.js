import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import { useIsDesk } from './useIsDesk';

const PLACES = {
  start: 'flex-start',
  center: 'center',
  end: 'flex-end',
  between: 'space-between',
  baseline: 'baseline',
  stretch: 'stretch',
};

export function Stack({ gap = 12, align, justify, padding, grow, style, ...rest }) {
  const layout = { gap, padding, alignItems: PLACES[align], justifyContent: PLACES[justify] };
  return <View style={[layout, grow && styles.grow, style]} {...rest} />;
}

export function Row({ gap = 8, align = 'center', wrap, style, ...rest }) {
  return <Stack gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} {...rest} />;
}

/** Cells of equal width: tiles, or fields side by side. */
export function Grid({ columns = 2, deskColumns = columns, gap = 12, children }) {
  const cell = { width: `${100 / (useIsDesk() ? deskColumns : columns)}%`, paddingHorizontal: gap / 2 };
  return (
    <View style={[styles.row, styles.wrap, { marginHorizontal: -gap / 2, rowGap: gap }]}>
      {Children.map(children, (child) => child && <View style={cell}>{child}</View>)}
    </View>
  );
}

/** A record's page: two columns on the desk, and one on the phone, where `sideFirst` puts the side on top. */
export function Columns({ side, sideFirst, children }) {
  const isDesk = useIsDesk();
  const parts = [
    <Stack key="main" grow={isDesk}>
      {children}
    </Stack>,
    <Stack key="side" style={isDesk && styles.side}>
      {side}
    </Stack>,
  ];
  return (
    <Stack gap={isDesk ? 20 : 12} style={isDesk && styles.row}>
      {sideFirst && !isDesk ? parts.reverse() : parts}
    </Stack>
  );
}

/** A search field and filters: side by side on the desk, one above the other on the phone. */
export function Toolbar({ search, children }) {
  const isDesk = useIsDesk();
  return (
    <Stack style={isDesk && styles.row} align={isDesk ? 'center' : 'stretch'}>
      {search && <View style={isDesk && styles.search}>{search}</View>}
      {children}
    </Stack>
  );
}

export const Divider = () => <View style={styles.divider} />;

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  side: { width: '34%', minWidth: 300 },
  search: { width: 340 },
  divider: { height: 1, backgroundColor: colors.line },
});
