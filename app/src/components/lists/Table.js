import { isValidElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { Card, CARD_PADDING } from '../layout/Card';
import { Text } from '../text/Text';

const cellStyle = ({ width, flex = 1, align }) => [
  styles.cell,
  width ? { width } : { flex },
  align === 'right' && styles.right,
];

function CellContent({ column, item, isFirst }) {
  const content = column.render(item);
  const note = column.note?.(item);
  return (
    <>
      {isValidElement(content) ? (
        content
      ) : (
        <Text strong={isFirst} mono={column.mono} align={column.align} lines={2}>
          {content}
        </Text>
      )}
      {Boolean(note) && (
        <Text variant="small" align={column.align} lines={2}>
          {note}
        </Text>
      )}
    </>
  );
}

export function TableHead({ columns }) {
  return (
    <View role="row" style={[styles.row, styles.head]}>
      {columns.filter(Boolean).map((column) => (
        <View key={column.title} role="columnheader" style={cellStyle(column)}>
          <Text variant="overline" align={column.align}>
            {column.title}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** A click anywhere opens the row. For the keyboard its first cell is the button, so other cells may hold controls. */
export function TableRow({ columns, item, onOpen }) {
  const open = onOpen && (() => onOpen(item));
  const Box = open ? Touchable : View;
  return (
    <Box role="row" style={[styles.row, styles.body]} {...(open && { onPress: open, tabIndex: -1, accessible: false })}>
      {columns.filter(Boolean).map((column, index) => {
        const content = <CellContent column={column} item={item} isFirst={index === 0} />;
        return (
          <View key={column.title} role="cell" style={cellStyle(column)}>
            {open && index === 0 ? (
              <Touchable onPress={open} style={styles.opener}>
                {content}
              </Touchable>
            ) : (
              content
            )}
          </View>
        );
      })}
    </Box>
  );
}

/** A short table inside a scrolling screen. A long or paged one is a RecordList. */
export function Table({ label, columns, items, onOpen }) {
  return (
    <Card flush role="table" aria-label={label}>
      <TableHead columns={columns} />
      {items.map((item, index) => (
        <TableRow key={item.id ?? index} columns={columns} item={item} onOpen={onOpen} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 20, paddingHorizontal: CARD_PADDING },
  head: { paddingVertical: 12 },
  body: { minHeight: 53, paddingVertical: 4, borderTopWidth: 1, borderColor: colors.line },
  cell: { minWidth: 0 },
  right: { alignItems: 'flex-end' },
  opener: {
    minHeight: sizes.touch + 8,
    justifyContent: 'center',
    marginVertical: -4,
    marginLeft: -CARD_PADDING,
    paddingVertical: 4,
    paddingLeft: CARD_PADDING,
  },
});
