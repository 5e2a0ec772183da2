import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  amountText,
  Chips,
  ListRow,
  Money,
  numberText,
  ProgressBar,
  quantityText,
  Row,
  Section,
  Stack,
  Text,
} from '../../../components';
import { LineList, priceColumns } from '../LineList';
import { getShortLines } from './shortfall';

const MAX_LINES_WITHOUT_FILTER = 8;

function OrderLineList({ order, lines, narrow }) {
  const { t } = useTranslation('orders');
  const { currency } = order;
  const hasBegun =
    order.status === 'in_delivery' ||
    order.closedShortAt ||
    order.lines.some(({ qtyDelivered }) => qtyDelivered !== '0');

  const quantityOf = ({ qtyOrdered, qtyDelivered, unit }) => (
    <Text variant="small" tone="ink" mono strong align="right">
      {hasBegun ? `${numberText(qtyDelivered)} / ` : ''}
      {quantityText(qtyOrdered, unit)}
    </Text>
  );
  const progressOf = ({ name, qtyDelivered, qtyOrdered }) =>
    hasBegun && <ProgressBar label={t('line.deliveredOf', { name })} value={qtyDelivered} max={qtyOrdered} />;

  return (
    <LineList
      lines={lines}
      factsOf={({ supplierNote, qtyOrdered, qtyOffered }) => [
        supplierNote,
        qtyOrdered !== qtyOffered && t('line.lessThanOffered', { offered: numberText(qtyOffered) }),
      ]}
      renderRow={(line, item) => (
        <ListRow {...item} trailing={quantityOf(line)}>
          {progressOf(line)}
          {currency && (
            <Row justify="between">
              <Text variant="small" mono>
                {numberText(line.qty)} × {amountText(line.unitPrice, currency)}
              </Text>
              <Money bare variant="small" strong={false} amount={line.amount} currency={currency} />
            </Row>
          )}
        </ListRow>
      )}
      columns={
        !narrow && [
          {
            title: t(hasBegun ? 'line.delivered' : 'line.quantity'),
            flex: 1.5,
            align: 'right',
            render: (line) => (
              <Stack gap={4} style={{ alignSelf: 'stretch' }}>
                {quantityOf(line)}
                {progressOf(line)}
              </Stack>
            ),
          },
          ...(currency ? priceColumns(currency) : []),
        ]
      }
    />
  );
}

/** In a `narrow` column the lines are rows, also on the desk. A long, part-delivered order gets a filter. */
export function OrderLines({ order, narrow }) {
  const { t } = useTranslation('orders');
  const [filter, setFilter] = useState('all');
  const lineCount = order.lines.length;
  const shortLines = getShortLines(order);
  const hasFilter = lineCount > MAX_LINES_WITHOUT_FILTER && shortLines.length > 0 && shortLines.length < lineCount;
  return (
    <Section title={t('lineCount', { count: lineCount })}>
      {hasFilter && (
        <Chips
          wrap
          label={t('line.lines')}
          value={filter}
          onChange={setFilter}
          options={[
            { value: 'all', label: t('list.all') },
            { value: 'short', label: t('line.short'), count: shortLines.length },
          ]}
        />
      )}
      <OrderLineList order={order} lines={hasFilter && filter === 'short' ? shortLines : order.lines} narrow={narrow} />
    </Section>
  );
}
