import { useTranslation } from 'react-i18next';
import { Columns, ListRow, LoadedScreen, Notice, quantityText, Screen, Text } from '../../../components';
import { useReceipt } from '../../../hooks/deliveries';
import { LineList } from '../LineList';
import { ReceiptCard } from './ReceiptCard';

/** A receipt by itself, which is how it is seen until its delivery note has come. */
export function ReceiptScreen({ route, navigation }) {
  const { t } = useTranslation('orders');
  const query = useReceipt(route.params.id);
  const openNote = (id) => ({
    label: t('receipt.openNote'),
    onPress: () => navigation.replace('DeliveryNote', { id }),
  });
  return (
    <LoadedScreen query={query} title={t('receipt.title')}>
      {(receipt) => (
        <Screen overline={receipt.orderReference} title={t('receipt.title')} onRefresh={query.refetch}>
          <Columns side={<ReceiptCard receipt={receipt} />}>
            <Notice tone="blue" action={receipt.deliveryNoteId && openNote(receipt.deliveryNoteId)}>
              {t(receipt.deliveryNoteId ? 'receipt.joined' : 'receipt.waiting')}
            </Notice>
            <LineList
              lines={receipt.lines}
              columns={[
                {
                  title: t('line.received'),
                  align: 'right',
                  mono: true,
                  render: ({ qtyReceived, unit }) => quantityText(qtyReceived, unit),
                },
              ]}
              renderRow={({ qtyReceived, unit }, item) => (
                <ListRow
                  {...item}
                  trailing={
                    <Text mono strong>
                      {quantityText(qtyReceived, unit)}
                    </Text>
                  }
                />
              )}
            />
          </Columns>
        </Screen>
      )}
    </LoadedScreen>
  );
}
