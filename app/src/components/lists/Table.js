import { isValidElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { useIsWideDesk } from '../layout/breakpoints';
import { Card, CARD_PADDING } from '../layout/Card';
import { Text } from '../text/Text';

// Fits `USD 99,999.00` on one line.
const MIN_FIGURE_WIDTH = 112;

/** Returns the columns that the window has room for, each with its `cellStyle`, and the gap between them. */
function useColumnLayout(allColumns) {
  const isWideDesk = useIsWideDesk();
  const visibleColumns = allColumns.filter((column) => column && (isWideDesk || !column.wideOnly));
  const columns = visibleColumns.map((column, index) => {
    const { width, flex = 1, align } = column;
    const isRightAligned = align === 'right';
    const followsRightAligned = !isRightAligned && visibleColumns[index - 1]?.align === 'right';
    const cellStyle = [
      width ? { width } : { flex, minWidth: isRightAligned && !isWideDesk ? MIN_FIGURE_WIDTH : 0 },
      isRightAligned && styles.right,
      isWideDesk && followsRightAligned && styles.extraGap,
    ];
    return { ...column, cellStyle };
  });
  return { columns, gap: isWideDesk ? 20 : 12 };
}

function CellContent({ column, item, isFirst, maxLines }) {
  const content = column.render(item);
  const note = column.note?.(item);
  return (
    <>
      {isValidElement(content) ? (
        content
      ) : (
        <Text strong={isFirst} mono={column.mono} align={column.align} lines={maxLines}>
          {content}
        </Text>
      )}
      {Boolean(note) && (
        <Text variant="small" align={column.align} lines={maxLines}>
          {note}
        </Text>
      )}
    </>
  );
}

export function TableHead({ columns }) {
  const layout = useColumnLayout(columns);
  return (
    <View role="row" style={[styles.row, styles.head, { gap: layout.gap }]}>
      {layout.columns.map((column) => (
        <View key={column.title} role="columnheader" style={column.cellStyle}>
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
  const layout = useColumnLayout(columns);
  // Text is truncated only if opening the row shows the rest.
  const maxLines = open ? 2 : undefined;
  return (
    <Box
      role="row"
      style={[styles.row, styles.body, { gap: layout.gap }]}
      {...(open && { onPress: open, tabIndex: -1, accessible: false })}
    >
      {layout.columns.map((column, index) => {
        const content = <CellContent column={column} item={item} isFirst={index === 0} maxLines={maxLines} />;
        return (
          <View key={column.title} role="cell" style={column.cellStyle}>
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
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: CARD_PADDING },
  head: { paddingVertical: 12 },
  body: { minHeight: 53, paddingVertical: 4, borderTopWidth: 1, borderColor: colors.line },
  right: { alignItems: 'flex-end' },
  extraGap: { marginLeft: 20 },
  opener: {
    minHeight: sizes.touch + 8,
    justifyContent: 'center',
    marginVertical: -4,
    marginLeft: -CARD_PADDING,
    paddingVertical: 4,
    paddingLeft: CARD_PADDING,
  },
});
