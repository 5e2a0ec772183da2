import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  amountText,
  Card,
  Columns,
  confirm,
  dayText,
  Facts,
  joinFacts,
  ListCard,
  ListRow,
  LoadedScreen,
  Money,
  moneyText,
  RecordCard,
  Screen,
  Section,
  shortDayText,
} from '../../components';
import { useOpenDocument } from '../../hooks/documents';
import { useInvoice, useMarkPaid } from '../../hooks/invoices';
import { Differences } from '../orders/Differences';
import { Totals } from '../orders/Totals';
import { InvoiceBadge } from './InvoiceBadge';
import { InvoiceLines } from './InvoiceLines';
import { InvoiceParties } from './InvoiceParties';
import { CreditNoteSheet, PaymentSentSheet } from './invoiceSheets';

function CreditNotes({ creditNotes }) {
  const { t } = useTranslation('invoices');
  const openDocument = useOpenDocument();
  if (creditNotes.length === 0) return null;
  return (
    <Section title={t('credit.list')}>
      <ListCard>
        {creditNotes.map(({ id, reference, issuedOn, amount, currency, reason, byRuling, isRefund }) => (
          <ListRow
            key={id}
            icon="arrow-undo"
            title={joinFacts(reference, byRuling && t('credit.byRuling'), isRefund && t('credit.refund'))}
            subtitle={joinFacts(shortDayText(issuedOn), reason)}
            trailing={<Money bare amount={amount} currency={currency} />}
            onPress={() => openDocument({ path: `/credit-notes/${id}/pdf`, name: `${reference}.pdf` })}
          />
        ))}
      </ListCard>
    </Section>
  );
}

function InvoiceFacts({ invoice, navigation }) {
  const { t } = useTranslation('invoices');
  const { order, deliveryNote } = invoice;
  const days = ['issuedOn', 'dueOn', 'paymentSentOn', 'paidAt'].map((name) => [
    name,
    invoice[name] && dayText(invoice[name]),
  ]);
  const references = {
    paymentReference: invoice.paymentReference,
    supplierReference: invoice.supplierReference,
    buyerReference: order.buyerReference,
  };
  return (
    <>
      <Card>
        <Facts
          items={[...days, ...Object.entries(references)].map(([name, value]) => ({ label: t(`fact.${name}`), value }))}
        />
      </Card>
      <ListCard>
        <ListRow
          icon="cube"
          title={t('orders:note.ofOrder', { reference: order.reference })}
          subtitle={joinFacts(invoice.vessel.name, order.portName)}
          onPress={() => navigation.navigate('Order', { id: order.id })}
        />
        <ListRow
          icon="document-text"
          title={t('orders:note.named', { reference: deliveryNote.reference })}
          subtitle={t(`orders:signed.${deliveryNote.signedBy ?? 'not'}`)}
          onPress={() => navigation.navigate('DeliveryNote', { id: invoice.deliveryNoteId })}
        />
      </ListCard>
    </>
  );
}

function InvoicePage({ invoice, navigation, onRefresh }) {
  const { t } = useTranslation('invoices');
  const openDocument = useOpenDocument();
  const marking = useMarkPaid();
  const [sheet, setSheet] = useState(null);
  const { id, reference, currency, creditNotes, side, paidAt } = invoice;
  const may = (action) => invoice.actions.includes(action);
  const due = moneyText(invoice.amountDue, currency);

  async function markPaid() {
    const question = {
      title: t('markPaid.title', { reference }),
      message: t('markPaid.message', { amount: due, buyer: invoice.buyer.name }),
      confirmLabel: t('markPaid.action'),
    };
    if (await confirm(question)) await marking.send(invoice);
  }

  const pdf = {
    label: t('orders:openPdf'),
    icon: 'document',
    onPress: () => openDocument({ path: `/invoices/${id}/pdf`, name: `${reference}.pdf` }),
  };
  const credit = may('credit') && { label: t('credit.action'), icon: 'arrow-undo', onPress: () => setSheet('credit') };
  const settle =
    (may('markPaid') && { label: t('markPaid.action'), icon: 'checkmark', onPress: markPaid }) ||
    (may('reportPayment') && { label: t('payment.action'), icon: 'paper-plane', onPress: () => setSheet('payment') });
  const afterCredit = [
    { label: t('standing.credited'), value: `−${amountText(invoice.credited, currency)}`, mono: true },
    { label: t('stillDue'), value: due, mono: true, strong: true },
  ];

  return (
    <Screen
      overline={t('title')}
      title={reference}
      actions={[settle && pdf]}
      menu={credit ? [credit] : []}
      onRefresh={onRefresh}
      footer={<ActionBar label={t('stillDue')} value={due} primary={settle || pdf} />}
    >
      <Columns
        side={
          <>
            <InvoiceFacts invoice={invoice} navigation={navigation} />
            <InvoiceParties invoice={invoice} />
          </>
        }
      >
        <RecordCard
          icon="receipt"
          title={(side === 'buyer' ? invoice.supplier : invoice.buyer).name}
          subtitle={paidAt ? t('paidOn', { day: dayText(paidAt) }) : t('dueOn', { day: dayText(invoice.dueOn) })}
          trailing={<InvoiceBadge invoice={invoice} />}
        />
        <Differences
          differences={invoice.differences}
          action={credit && creditNotes.length === 0 && { label: t('credit.short'), onPress: credit.onPress }}
        />
        <InvoiceLines invoice={invoice} />
        <Totals document={invoice} below={creditNotes.length > 0 ? afterCredit : []} />
        <CreditNotes creditNotes={creditNotes} />
      </Columns>
      {sheet === 'credit' && <CreditNoteSheet invoice={invoice} onClose={() => setSheet(null)} />}
      {sheet === 'payment' && <PaymentSentSheet invoice={invoice} onClose={() => setSheet(null)} />}
    </Screen>
  );
}

export function InvoiceScreen({ route, navigation }) {
  const { t } = useTranslation('invoices');
  const query = useInvoice(route.params.id);
  return (
    <LoadedScreen query={query} title={t('title')}>
      {(invoice) => <InvoicePage invoice={invoice} navigation={navigation} onRefresh={query.refetch} />}
    </LoadedScreen>
  );
}
