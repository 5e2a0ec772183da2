import { useTranslation } from 'react-i18next';
import { amountText, ListRow, Money, quantityText, Text } from '../../components';
import { LineList, priceColumns } from '../orders/LineList';

export function InvoiceLines({ invoice: { lines, currency } }) {
  const { t } = useTranslation('orders');
  return (
    <LineList
      lines={lines}
      renderRow={({ qty, unit, unitPrice, amount }, item) => (
        <ListRow {...item} trailing={<Money bare amount={amount} currency={currency} />}>
          <Text variant="small" mono>
            {quantityText(qty, unit)} × {amountText(unitPrice, currency)}
          </Text>
        </ListRow>
      )}
      columns={[
        { title: t('line.quantity'), align: 'right', render: ({ qty, unit }) => quantityText(qty, unit) },
        ...priceColumns(currency),
      ]}
    />
  );
}
