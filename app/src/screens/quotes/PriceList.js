import { FlashList } from '@shopify/flash-list';
import { useImperativeHandle, useRef } from 'react';
import { useInputColumn } from '../../components';
import { PriceRow } from './PriceRow';

const idOf = ({ id }) => id;
const FREE_POSITION = { disabled: true };

/** The column of prices. `ref.current.goTo(position)` puts the cursor in a line, drawn yet or not. */
export function PriceList({ lines, answers, prices, lastPrices, header, footer, ref, ...shared }) {
  const list = useRef(null);
  const column = useInputColumn();
  useImperativeHandle(ref, () => ({
    async goTo(index) {
      await list.current.scrollToIndex({ index, viewPosition: 0.3, animated: false });
      column.focus(index);
    },
  }));

  return (
    <FlashList
      ref={list}
      data={lines}
      keyExtractor={idOf}
      // A recycled field would carry the cursor, and what is typed next, to another line.
      maxItemsInRecyclePool={0}
      drawDistance={500}
      maintainVisibleContentPosition={FREE_POSITION}
      keyboardShouldPersistTaps="handled"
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
          {...shared}
        />
      )}
    />
  );
}
