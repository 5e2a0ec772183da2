import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CONSULTATION_TOPICS } from '#domain/consultations.js';
import { ActionBar, EmptyState, LoadedScreen, Screen, SelectField, TextField } from '../../components';
import { useConsultationForm, useFreeSlots } from '../../hooks/consultations';
import { slotText } from './consultationText';
import { SlotField } from './SlotField';

const TOPICS = Object.entries(CONSULTATION_TOPICS).map(([value, label]) => ({ value, label }));

export function NewConsultationScreen({ route: { params = {} }, navigation }) {
  const { t } = useTranslation('consultations');
  const { control, submit, refusal } = useConsultationForm(params, ({ id }) =>
    navigation.replace('Consultation', { id }),
  );
  const slot = useWatch({ control, name: 'slot' });
  const screen = { overline: t('menu.Consultations'), title: t('form.title'), width: 'form' };

  const form = ({ slots, minutes }) => (
    <Screen
      {...screen}
      footer={
        <ActionBar
          note={slot && slotText({ slot })}
          error={refusal}
          primary={{ label: t('form.send'), onPress: submit }}
        />
      }
    >
      <SelectField control={control} name="topic" icon="chatbubbles" label={t('topic')} options={TOPICS} />
      <SlotField control={control} name="slot" minutes={minutes} slots={slots} />
      <TextField
        control={control}
        name="question"
        multiline
        optional
        label={t('question')}
        hint={t('form.questionHint')}
      />
    </Screen>
  );
  const noTimes = (
    <Screen {...screen}>
      <EmptyState
        icon="calendar"
        title={t('noTimes.title')}
        message={t('noTimes.message')}
        action={{ label: t('tickets:askSupport'), onPress: () => navigation.navigate('NewTicket') }}
      />
    </Screen>
  );

  return (
    <LoadedScreen query={useFreeSlots()} {...screen}>
      {(free) => (free.slots.length > 0 ? form(free) : noTimes)}
    </LoadedScreen>
  );
}
