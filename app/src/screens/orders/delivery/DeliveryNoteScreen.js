import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  Card,
  Columns,
  dayText,
  Facts,
  joinFacts,
  ListRow,
  Loaded,
  LoadedScreen,
  Notice,
  numberText,
  quantityText,
  RecordCard,
  Screen,
  Stack,
  Text,
} from '../../../components';
import { useDeliveryNote, useReceipt } from '../../../hooks/deliveries';
import { useOpenDocument } from '../../../hooks/documents';
import { WaitingBadge } from '../../../offline/WaitingBadge';
import { Differences } from '../Differences';
import { LineList } from '../LineList';
import { ReceiptCard } from './ReceiptCard';
import { useNoteActions } from './useNoteActions';

const LoadedReceipt = ({ id }) => (
  <Loaded query={useReceipt(id)}>{(receipt) => <ReceiptCard receipt={receipt} />}</Loaded>
);

function NoteLines({ lines }) {
  const { t } = useTranslation('orders');
  const isCounted = Boolean(lines[0].qtyReceived);
  const differs = ({ qtyDelivered, qtyReceived }) => isCounted && qtyReceived !== qtyDelivered;
  return (
    <LineList
      lines={lines}
      staysInView={differs}
      renderRow={(line, item) => (
        <ListRow
          {...item}
          trailing={
            <Stack gap={0} align="end">
              <Text mono strong>
                {quantityText(line.qtyDelivered, line.unit)}
              </Text>
              {differs(line) && (
                <Text variant="small" tone="amber">
                  {t('line.receivedCount', { quantity: numberText(line.qtyReceived) })}
                </Text>
              )}
            </Stack>
          }
        />
      )}
      columns={[
        {
          title: t('line.delivered'),
          align: 'right',
          mono: true,
          render: (line) => quantityText(line.qtyDelivered, line.unit),
        },
        isCounted && {
          title: t('line.received'),
          align: 'right',
          render: (line) => (
            <Text mono strong={differs(line)} tone={differs(line) ? 'amber' : 'ink'}>
              {quantityText(line.qtyReceived, line.unit)}
            </Text>
          ),
        },
      ]}
    />
  );
}

function NotePage({ note, navigation, onRefresh }) {
  const { t } = useTranslation('orders');
  const openDocument = useOpenDocument();
  const [primary, ...menu] = useNoteActions(note);
  const { id, reference, order } = note;
  const pdf = reference && {
    label: t('openPdf'),
    icon: 'document',
    onPress: () => openDocument({ path: `/delivery-notes/${id}/pdf`, name: `${reference}.pdf` }),
  };
  const facts = [
    { label: t('note.date'), value: dayText(note.date) },
    { label: t('fact.supplier'), value: order.supplier.name },
    { label: t('fact.buyer'), value: order.buyer.name },
    { label: t('remark'), value: note.remark },
  ];

  return (
    <Screen
      overline={reference ? t('note.title') : order.reference}
      title={reference ?? t('note.title')}
      actions={[pdf]}
      menu={menu}
      onRefresh={onRefresh}
      footer={primary && <ActionBar primary={{ label: primary.label, icon: primary.icon, onPress: primary.onPress }} />}
    >
      <Columns
        side={
          <>
            <Card>
              <Facts items={facts} />
            </Card>
            {note.receiptIds.map((receiptId) => (
              <LoadedReceipt key={receiptId} id={receiptId} />
            ))}
          </>
        }
      >
        <RecordCard
          icon="boat"
          title={joinFacts(order.vessel.name, order.portName)}
          subtitle={t('note.ofOrder', { reference: order.reference })}
          onPress={() => navigation.navigate('Order', { id: note.orderId })}
        />
        <WaitingBadge recordId={id} />
        {note.status === 'void' ? (
          <Notice tone="grey">{t('void.done')}</Notice>
        ) : (
          <Differences differences={note.differences} />
        )}
        {note.status !== 'void' && !note.signedBy && (
          <Notice tone="grey" icon="create">
            {t('signed.not')}
          </Notice>
        )}
        <NoteLines lines={note.lines} />
      </Columns>
    </Screen>
  );
}

export function DeliveryNoteScreen({ route, navigation }) {
  const { t } = useTranslation('orders');
  const query = useDeliveryNote(route.params.id);
  return (
    <LoadedScreen query={query} title={t('note.title')}>
      {(note) => <NotePage note={note} navigation={navigation} onRefresh={query.refetch} />}
    </LoadedScreen>
  );
}
