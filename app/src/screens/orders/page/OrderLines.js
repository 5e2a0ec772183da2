import { useTranslation } from 'react-i18next';
import {
  amountText,
  ListRow,
  Money,
  numberText,
  ProgressBar,
  quantityText,
  Row,
  Stack,
  Text,
} from '../../../components';
import { LineList, priceColumns } from '../LineList';

/** In a `narrow` column the lines are rows, also on the desk. */
export function OrderLines({ order, narrow }) {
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
      lines={order.lines}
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
