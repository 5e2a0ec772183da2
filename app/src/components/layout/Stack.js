import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import { useBreakpointValue, useIsDesk, useIsPhone } from './breakpoints';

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
export function Grid({ columns = 2, deskColumns = columns, tabletColumns = deskColumns, gap = 12, children }) {
  const columnCount = useBreakpointValue({ phone: columns, tablet: tabletColumns, desk: deskColumns });
  const cell = { width: `${100 / columnCount}%`, paddingHorizontal: gap / 2 };
  return (
    <View style={[styles.row, styles.wrap, { marginHorizontal: -gap / 2, rowGap: gap }]}>
      {Children.map(children, (child) => child && <View style={cell}>{child}</View>)}
    </View>
  );
}

/** A record's page: two columns, or one on a phone, where `sideFirst` puts the side on top. */
export function Columns({ side, sideFirst, children }) {
  const isPhone = useIsPhone();
  const sideStyle = useBreakpointValue({ tablet: styles.tabletSide, desk: styles.deskSide });
  const parts = [
    <Stack key="main" grow={!isPhone}>
      {children}
    </Stack>,
    <Stack key="side" style={sideStyle}>
      {side}
    </Stack>,
  ];
  return (
    <Stack gap={isPhone ? 12 : 20} style={!isPhone && styles.row}>
      {sideFirst && isPhone ? parts.reverse() : parts}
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
  tabletSide: { width: '42%' },
  deskSide: { width: '34%', minWidth: 300 },
  search: { width: '30%', minWidth: 280 },
  divider: { height: 1, backgroundColor: colors.line },
});
