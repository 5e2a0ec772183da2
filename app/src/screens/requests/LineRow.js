import { StyleSheet } from 'react-native';
import { itemCodeLabel } from '#domain/itemCodes.js';
import { ListRow, Row, Stack, Text, useIsWideDesk } from '../../components';
import { lineNote, nameText } from './itemText';
import { CardSlice } from './LongPage';

/** A request's line as a ListRow. On a wide desk its number and code have columns of their own. */
export function LineRow({ line, number, index, count, ...row }) {
  const isWideDesk = useIsWideDesk();
  return (
    <CardSlice index={index} count={count}>
      <Row gap={0}>
        {isWideDesk && (
          <>
            <Text variant="small" mono align="right" style={styles.number}>
              {number}
            </Text>
            <Text variant="small" mono style={styles.code}>
              {line.itemCode && itemCodeLabel(line.itemCode)}
            </Text>
          </>
        )}
        <Stack grow>
          <ListRow
            title={nameText(line.name)}
            subtitle={lineNote(isWideDesk ? { ...line, itemCode: null } : line)}
            {...row}
          />
        </Stack>
      </Row>
    </CardSlice>
  );
}

/** Where a line stands among those that are `shown`, and its number among all. */
export const placeOf = (index, shown, all) => ({
  index,
  count: shown.length,
  number: 1 + (shown === all ? index : all.indexOf(shown[index])),
});

const styles = StyleSheet.create({ number: { width: 40, marginRight: 16 }, code: { width: 84 } });
