import { FlashList } from '@shopify/flash-list';
import { useCallback, useContext, useImperativeHandle, useRef } from 'react';
import { Platform } from 'react-native';
import { FORM_LIST_PROPS, ScreenContext, useInputColumn } from '../../components';
import { PriceRow } from './PriceRow';

const idOf = ({ id }) => id;
const FREE_POSITION = { disabled: true };
const ROWS_DRAWN_AHEAD = 3;

/** The column of prices. `ref.current.goTo(position)` puts the cursor in a line, drawn yet or not. */
export function PriceList({ lines, answers, prices, lastPrices, header, footer, ref, ...shared }) {
  const list = useRef(null);
  const column = useInputColumn();
  const { isFocused } = useContext(ScreenContext);

  async function goTo(index) {
    await list.current.scrollToIndex({ index, viewPosition: 0.3, animated: false });
    column.focus(index);
  }

  // Enter finds the next field by itself, unless a run of lines without one has put it beyond those that are drawn.
  function crossGap(from) {
    const next = lines.findIndex(({ ordered }, index) => index > from && !ordered && !answers[index].isUnavailable);
    if (next - from > ROWS_DRAWN_AHEAD) goTo(next);
  }

  useImperativeHandle(ref, () => ({ goTo, crossGap }));
  const onEnter = useCallback((position) => ref.current.crossGap(position), [ref]);

  // In a browser a covered screen has no size, and a list that measures itself then never recovers.
  if (Platform.OS === 'web' && !isFocused) return null;
  return (
    <FlashList
      ref={list}
      data={lines}
      keyExtractor={idOf}
      // A recycled field would carry the cursor, and what is typed next, to another line.
      maxItemsInRecyclePool={0}
      drawDistance={500}
      maintainVisibleContentPosition={FREE_POSITION}
      {...FORM_LIST_PROPS}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      renderItem={({ item: line, index }) => (
        <PriceRow
          key={line.id}
          line={line}
          position={index}
          lineCount={lines.length}
          answer={answers[index]}
          price={prices[index]}
          lastPrice={lastPrices?.get(line.id)}
          column={column}
          onEnter={onEnter}
          {...shared}
        />
      )}
    />
  );
}
