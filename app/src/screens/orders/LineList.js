import { t as translate } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { amountText, Button, ListCard, Money, Stack, Table, Text, useIsWideDesk } from '../../components';
import { lineNote, nameText } from '../requests/itemText';
import { useLineSearch } from '../requests/useLineSearch';

const [FIRST_SHOWN, MORE_SHOWN] = [25, 100];

export const priceColumns = (currency) => [
  {
    title: translate('orders:line.unitPrice'),
    align: 'right',
    mono: true,
    render: (line) => amountText(line.unitPrice, currency),
  },
  {
    title: translate('orders:line.amount'),
    align: 'right',
    render: (line) => <Money bare amount={line.amount} currency={currency} />,
  },
];

// A table cuts long text short, but a remark can decide what is to be delivered.
const ItemCell = ({ title, subtitle }) => (
  <Stack gap={0} style={{ paddingVertical: 4 }}>
    <Text strong>{title}</Text>
    {Boolean(subtitle) && <Text variant="small">{subtitle}</Text>}
  </Stack>
);

/**
 * The lines of an order or one of its papers. A long list gets a search field, and is drawn a part at a time so that
 * what follows it stays in reach. From 1240 px `columns` make it a table, after the item's own. A line that `staysInView`
 * is never left out.
 */
export function LineList({ lines, columns, factsOf = () => [], renderRow, staysInView = () => false }) {
  const { t } = useTranslation('orders');
  const isTable = useIsWideDesk() && Boolean(columns);
  const { found, field } = useLineSearch(lines);
  const [count, setCount] = useState(FIRST_SHOWN);
  const first = new Set(found.slice(0, count));
  const shown = lines.filter((line) => first.has(line) || staysInView(line));
  const itemOf = (line) => ({
    title: nameText(line.name),
    subtitle: lineNote(
      line,
      line.substitute && t('line.substitute', { substitute: line.substitute }),
      ...factsOf(line),
    ),
  });
  const itemColumn = {
    title: t('line.item'),
    flex: 3,
    render: (line) => <ItemCell {...itemOf(line)} />,
  };

  return (
    <Stack gap={10}>
      {field}
      {shown.length > 0 &&
        (isTable ? (
          <Table label={t('line.lines')} columns={[itemColumn, ...columns]} items={shown} />
        ) : (
          <ListCard>
            {shown.map((line) => (
              <Stack key={line.rfqLineId}>{renderRow(line, itemOf(line))}</Stack>
            ))}
          </ListCard>
        ))}
      {found.length > count && (
        <Button
          kind="secondary"
          compact
          label={t('line.more', { count: found.length - count })}
          onPress={() => setCount(count + MORE_SHOWN)}
        />
      )}
    </Stack>
  );
}
