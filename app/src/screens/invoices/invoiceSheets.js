import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  DayField,
  deviceToday,
  Grid,
  moneyText,
  NumberField,
  Sheet,
  Text,
  TextField,
} from '../../components';
import { useCreditNoteForm, useInvoiceExport, usePaymentSentForm } from '../../hooks/invoices';

export function PaymentSentSheet({ invoice, onClose }) {
  const { t } = useTranslation('invoices');
  const { control, submit, refusal } = usePaymentSentForm(invoice, onClose);
  const amount = moneyText(invoice.amountDue, invoice.currency);
  return (
    <Sheet
      title={t('payment.title', { reference: invoice.reference })}
      onClose={onClose}
      footer={<ActionBar error={refusal} primary={{ label: t('payment.submit'), onPress: submit }} />}
    >
      <Text tone="soft">{t('payment.message', { supplier: invoice.supplier.name, amount })}</Text>
      <DayField control={control} name="sentOn" max={deviceToday()} label={t('payment.sentOn')} />
      <TextField control={control} name="paymentReference" optional label={t('fact.paymentReference')} />
    </Sheet>
  );
}

export function CreditNoteSheet({ invoice, onClose }) {
  const { t } = useTranslation('invoices');
  const { control, submit, refusal } = useCreditNoteForm(invoice, onClose);
  const amount = moneyText(invoice.amountDue, invoice.currency);
  return (
    <Sheet
      title={t('credit.title', { reference: invoice.reference })}
      onClose={onClose}
      footer={<ActionBar error={refusal} primary={{ label: t('credit.action'), onPress: submit }} />}
    >
      <Text tone="soft">
        {t(invoice.status === 'paid' ? 'credit.refundMessage' : 'credit.message', {
          buyer: invoice.buyer.name,
          amount,
        })}
      </Text>
      <NumberField
        control={control}
        name="amount"
        label={t('credit.amount')}
        suffix={invoice.currency}
        hint={invoice.taxPercent && t('credit.withTax')}
      />
      <TextField control={control} name="reason" multiline label={t('orders:reason')} />
    </Sheet>
  );
}

export function ExportSheet({ filters, onClose }) {
  const { t } = useTranslation('invoices');
  const { save } = useInvoiceExport();
  const [from, setFrom] = useState(null);
  const [to, setTo] = useState(null);
  const download = () => save({ ...filters, from, to }).then(onClose);
  return (
    <Sheet
      title={t('export.title')}
      onClose={onClose}
      footer={<ActionBar primary={{ label: t('export.submit'), icon: 'download', onPress: download }} />}
    >
      <Text tone="soft">{t(filters.q || filters.state ? 'export.filtered' : 'export.all')}</Text>
      <Grid>
        <DayField optional label={t('export.from')} value={from} max={to} onChange={setFrom} />
        <DayField optional label={t('export.to')} value={to} min={from} onChange={setTo} />
      </Grid>
    </Sheet>
  );
}
