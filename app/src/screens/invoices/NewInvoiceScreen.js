import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { addDays, todayIn } from '#domain/days.js';
import {
  ActionBar,
  Chips,
  DayField,
  dayText,
  joinFacts,
  LoadedScreen,
  moneyText,
  MoreOptions,
  Notice,
  Screen,
  Text,
  TextField,
} from '../../components';
import { useCompany } from '../../hooks/company';
import { draftInvoice, useInvoiceForm } from '../../hooks/invoices';
import { useFreshOrder } from '../../hooks/orders';
import { Differences } from '../orders/Differences';
import { NothingToDo } from '../orders/NothingToDo';
import { Totals } from '../orders/Totals';
import { InvoiceLines } from './InvoiceLines';

function InvoiceForm({ order, note, navigation, children }) {
  const { t } = useTranslation('invoices');
  const company = useCompany();
  const { control, submit, refusal, formState } = useInvoiceForm(order, note, ({ status, id }) =>
    status === 'sent' ? navigation.replace('Invoice', { id }) : navigation.goBack(),
  );
  const invoice = draftInvoice(order, note);
  const today = todayIn(company.timeZone);
  const dueOn = useWatch({ control, name: 'dueOn' }) ?? addDays(today, company.paymentDays);

  return (
    <Screen
      width="form"
      overline={joinFacts(order.reference, note.reference)}
      title={t('new.title')}
      footer={
        <ActionBar
          label={t('orders:totals.payable')}
          value={moneyText(invoice.payable, invoice.currency)}
          error={refusal}
          primary={{ label: t('new.submit'), onPress: submit }}
        />
      }
    >
      {children}
      <Text tone="soft">{t('new.help', { buyer: order.buyer.name, day: dayText(dueOn) })}</Text>
      {!(company.address && company.bankDetails) && (
        <Notice action={{ label: t('new.addDetails'), onPress: () => navigation.navigate('CompanyDetails') }}>
          {t('new.lacksDetails')}
        </Notice>
      )}
      <Differences
        differences={note.differences}
        action={{ label: t('new.openNote'), onPress: () => navigation.navigate('DeliveryNote', { id: note.id }) }}
      />
      <InvoiceLines invoice={invoice} />
      <Totals document={invoice} />
      <MoreOptions summary={t('new.more')} open={Object.keys(formState.errors).length > 0}>
        <TextField
          control={control}
          name="supplierReference"
          optional
          label={t('new.ownReference')}
          hint={t('new.ownReferenceHint')}
        />
        <DayField
          control={control}
          name="dueOn"
          optional
          min={today}
          label={t('new.dueOn')}
          hint={t('new.dueOnHint', { count: company.paymentDays })}
        />
      </MoreOptions>
    </Screen>
  );
}

function NoteChoice({ order, noteId, navigation }) {
  const { t } = useTranslation('invoices');
  const open = order.deliveryNotes.filter(({ actions }) => actions.includes('invoice'));
  const [chosenId, setChosenId] = useState(null);
  const first = open.find(({ id }) => !noteId || id === noteId);
  if (!chosenId && first) setChosenId(first.id);

  const note = order.deliveryNotes.find(({ id }) => id === chosenId);
  if (!note) return <NothingToDo overline={order.reference} title={t('new.title')} message={t('new.notNow')} />;
  return (
    <InvoiceForm key={note.id} order={order} note={note} navigation={navigation}>
      {open.length > 1 && (
        <Chips
          label={t('fact.deliveryNote')}
          options={open.map(({ id, reference }) => ({ value: id, label: reference }))}
          value={note.id}
          onChange={setChosenId}
        />
      )}
    </InvoiceForm>
  );
}

export function NewInvoiceScreen({ route, navigation }) {
  const { t } = useTranslation('invoices');
  return (
    <LoadedScreen query={useFreshOrder(route.params.id)} title={t('new.title')} width="form">
      {(order) => <NoteChoice order={order} noteId={route.params.noteId} navigation={navigation} />}
    </LoadedScreen>
  );
}
