import { StyleSheet } from 'react-native';
import { colors } from '../../theme';

export const ITEM_WIDTH = 380;
export const QUOTE_WIDTH = 252;

export const table = StyleSheet.create({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  item: { width: ITEM_WIDTH, flexGrow: 3, borderRightWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  quote: { width: QUOTE_WIDTH, flexGrow: 1 },
  inside: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: 14 },
});
