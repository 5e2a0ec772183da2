import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OUTCOMES } from '#domain/tickets.js';
import {
  ActionBar,
  ChoiceField,
  confirm,
  Grid,
  moneyText,
  NumberField,
  SelectField,
  Sheet,
  TextField,
} from '../../../components';
import { useRulingForm } from '../../../hooks/supportDesk';

function CreditFields({ form: { control, setValue }, order: { invoices, currency } }) {
  const { t } = useTranslation('staff');
  const invoiceId = useWatch({ control, name: 'invoiceId' });
  const options = invoices.map(({ id, reference, payable, amountDue }) => ({
    value: id,
    label: reference,
    note: t('ruling.invoiceNote', { payable: moneyText(payable, currency), due: moneyText(amountDue, currency) }),
  }));
  return (
    <Grid columns={1} deskColumns={2}>
      <SelectField
        control={control}
        name="invoiceId"
        label={t('ruling.invoice')}
        placeholder={t('ruling.noCredit')}
        options={[{ value: null, label: t('ruling.noCredit') }, ...options]}
        onChange={() => setValue('amount', null)}
      />
      {invoiceId && (
        <NumberField
          control={control}
          name="amount"
          label={t('ruling.amount')}
          suffix={currency}
          hint={t('ruling.amountHint')}
        />
      )}
    </Grid>
  );
}

/** A dispute's ruling, or the last word on a support ticket. */
export function RulingSheet({ ticket, onClose }) {
  const { t } = useTranslation('staff');
  const form = useRulingForm(ticket, onClose);
  const { kind, linkedType, linkedReference } = ticket;
  // Kept, since the ticket loses its record the moment that it is resolved.
  const [disputed] = useState(kind === 'dispute' && ticket.record);
  const hasDelivery = disputed && (disputed.noteCount > 0 || Boolean(disputed.deliveredAt));

  async function rule() {
    if (!(await form.trigger())) return;
    const { outcome, amount } = form.getValues();
    const question = {
      title: t('ruling.confirm', { linkedReference }),
      message: t('ruling.isFinal'),
      facts: [
        { label: t('ruling.outcome'), value: t(`ruling.choice.${outcome}`) },
        { label: t('ruling.invoice'), value: amount && moneyText(amount, disputed.currency), mono: true },
      ],
      confirmLabel: t('ruling.send.dispute'),
    };
    if (await confirm(question)) await form.submit();
  }

  return (
    <Sheet
      drawer={Boolean(disputed)}
      title={t(`ruling.title.${kind}`, ticket)}
      onClose={onClose}
      footer={
        <ActionBar
          error={form.refusal}
          primary={{ label: t(`ruling.send.${kind}`), onPress: disputed ? rule : form.submit }}
        />
      }
    >
      <TextField
        control={form.control}
        name="ruling"
        multiline
        label={t(`ruling.words.${kind}`)}
        hint={t(`ruling.hint.${kind}`)}
      />
      {disputed && (
        <ChoiceField
          control={form.control}
          name="outcome"
          label={t('ruling.outcome')}
          options={OUTCOMES.map((value) => ({
            value,
            label: t(`ruling.choice.${value}`),
            note: t(`ruling.${linkedType}.${value}`),
            disabledReason: value === 'cancel' && hasDelivery && t('ruling.cannotCancel'),
          }))}
        />
      )}
      {disputed?.invoices?.length > 0 && <CreditFields form={form} order={disputed} />}
    </Sheet>
  );
}
