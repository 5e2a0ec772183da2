import { useTranslation } from 'react-i18next';
import {
  dayText,
  joinFacts,
  ListCard,
  ListRow,
  moneyText,
  Notice,
  quantityText,
  Section,
  Text,
} from '../../components';
import { Attachments } from '../documents/Attachments';
import { InvoiceBadge } from '../invoices/InvoiceBadge';
import { ReceiptCard } from './delivery/ReceiptCard';
import { Differences } from './Differences';
import { LineList } from './LineList';
import { DeliveryFacts, ShipCard } from './page/DeliveryFacts';
import { OrderHistory } from './page/OrderHistory';
import { OrderLines } from './page/OrderLines';
import { Totals } from './Totals';

function Quantities({ order, paper, field }) {
  const items = new Map(order.lines.map((line) => [line.rfqLineId, line]));
  const renderRow = (line, item) => (
    <ListRow
      title={item.title}
      trailing={
        <Text variant="small" tone="ink" mono>
          {quantityText(line[field], line.unit)}
        </Text>
      }
    />
  );
  return (
    <LineList lines={paper.lines.map((line) => ({ ...items.get(line.rfqLineId), ...line }))} renderRow={renderRow} />
  );
}

function Delivery({ order, note }) {
  const { t } = useTranslation('orders');
  const receipts = order.receipts.filter(({ id }) => note.receiptIds.includes(id));
  const isVoid = note.status === 'void';
  return (
    <Section title={t('note.named', note)}>
      <Text tone="soft">
        {joinFacts(dayText(note.date), !isVoid && t(`signed.${note.signedBy ?? 'not'}`), note.remark)}
      </Text>
      {isVoid ? <Notice tone="grey">{t('status.void')}</Notice> : <Differences differences={note.differences} />}
      <Quantities order={order} paper={note} field="qtyDelivered" />
      {receipts.map((receipt) => (
        <ReceiptCard key={receipt.id} receipt={receipt} />
      ))}
    </Section>
  );
}

/** A disputed order with all its evidence, beside its ticket in the Staff Console. */
export function StaffView({ record: order }) {
  const { t } = useTranslation('orders');
  const money = (amount) => moneyText(amount, order.currency);
  return (
    <>
      <ShipCard order={order} />
      <OrderLines order={order} narrow />
      <Totals document={order} />
      {order.deliveryNotes.map((note) => (
        <Delivery key={note.id} order={order} note={note} />
      ))}
      {order.receipts
        .filter(({ deliveryNoteId }) => !deliveryNoteId)
        .map((receipt) => (
          <Section key={receipt.id} title={joinFacts(t('receipt.title'), t('receipt.withoutNote'))}>
            <Quantities order={order} paper={receipt} field="qtyReceived" />
            <ReceiptCard receipt={receipt} />
          </Section>
        ))}
      {order.invoices.length > 0 && (
        <Section title={t('invoices:menu.Invoices')}>
          <ListCard>
            {order.invoices.map((invoice) => (
              <ListRow
                key={invoice.id}
                icon="receipt"
                title={invoice.reference}
                subtitle={joinFacts(
                  t('staff:ruling.invoiceNote', { payable: money(invoice.payable), due: money(invoice.amountDue) }),
                  t('papers.due', { day: dayText(invoice.dueOn) }),
                )}
                trailing={<InvoiceBadge invoice={invoice} />}
              />
            ))}
          </ListCard>
        </Section>
      )}
      <Attachments readOnly path={`/orders/${order.id}/documents`} />
      <DeliveryFacts order={order} />
      <OrderHistory steps={order.timeline} />
    </>
  );
}
