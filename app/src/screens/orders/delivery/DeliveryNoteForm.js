import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar, DayField, joinFacts, LoadedScreen, Screen, TextField } from '../../../components';
import { useDeliveryNote, useDeliveryNoteForm } from '../../../hooks/deliveries';
import { useFreshOrder } from '../../../hooks/orders';
import { NothingToDo } from '../NothingToDo';
import { CountedLines } from './CountedLines';

function DeliveryNoteForm({ order, note, title, onDone }) {
  const { t } = useTranslation('orders');
  const form = useDeliveryNoteForm(order, note, onDone);
  const step = note ? 'correct' : 'deliver';
  const [isAllowed] = useState((note ?? order).actions.includes(step));
  const header = { title, overline: joinFacts((note ?? order).reference, order.vessel.name) };
  if (!isAllowed) return <NothingToDo {...header} message={t(`${step}.notNow`)} />;

  return (
    <Screen
      {...header}
      width="form"
      footer={<ActionBar error={form.refusal} primary={{ label: t(`${step}.submit`), onPress: form.submit }} />}
    >
      <DayField control={form.control} name="date" label={t('note.date')} />
      <CountedLines
        form={form}
        rows={form.rows}
        field="qtyDelivered"
        expectedAs={note ? 'count.atMost' : 'count.outstanding'}
      />
      <TextField control={form.control} name="remark" optional label={t('remark')} hint={t('note.remarkHint')} />
    </Screen>
  );
}

export function NewDeliveryNoteScreen({ route, navigation }) {
  const { t } = useTranslation('orders');
  return (
    <LoadedScreen query={useFreshOrder(route.params.id)} title={t('note.title')} width="form">
      {(order) => <DeliveryNoteForm order={order} title={t('note.title')} onDone={() => navigation.goBack()} />}
    </LoadedScreen>
  );
}

export function CorrectDeliveryNoteScreen({ route, navigation }) {
  const { t } = useTranslation('orders');
  const noteQuery = useDeliveryNote(route.params.id);
  const orderQuery = useFreshOrder(noteQuery.data?.orderId);
  return (
    <LoadedScreen query={noteQuery.data ? orderQuery : noteQuery} title={t('correct.action')} width="form">
      {(order) => (
        <DeliveryNoteForm
          order={order}
          note={noteQuery.data}
          title={t('correct.action')}
          onDone={() => navigation.goBack()}
        />
      )}
    </LoadedScreen>
  );
}
