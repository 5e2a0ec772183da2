import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CONSULTATION_TOPICS } from '#domain/consultations.js';
import { ActionBar, LoadedScreen, Notice, Screen, SelectField, Sheet, TextField } from '../../../components';
import {
  useCancelAsStaff,
  useConfirmationForm,
  useFinishConsultation,
  useStaffConsultation,
} from '../../../hooks/supportDesk';
import { BookingCard } from '../../consultations/BookingCard';
import { slotText } from '../../consultations/consultationText';
import { PersonCard } from '../PersonCard';

function ConfirmationSheet({ booking, onClose }) {
  const { t } = useTranslation('consultations');
  const { control, submit, refusal } = useConfirmationForm(booking, onClose);
  const hosts = booking.hosts.map(({ id, name, isBusy }) => ({
    value: id,
    label: name,
    disabledReason: isBusy && t('desk.busy'),
  }));
  return (
    <Sheet
      title={slotText(booking)}
      onClose={onClose}
      footer={<ActionBar error={refusal} primary={{ label: t('desk.send'), onPress: submit }} />}
    >
      <TextField control={control} name="place" multiline label={t('place')} hint={t('desk.placeHint')} />
      <SelectField control={control} name="hostId" label={t('desk.heldBy')} options={hosts} />
    </Sheet>
  );
}

function Booking({ booking }) {
  const { t } = useTranslation('consultations');
  const [isConfirming, setConfirming] = useState(false);
  const finishBooking = useFinishConsultation();
  const cancelBooking = useCancelAsStaff();
  const can = (action) => booking.actions.includes(action);
  const isRequested = booking.status === 'requested';

  const cancelQuestion = {
    title: t('cancel.title'),
    message: t('desk.cancelMessage', booking),
    reasonLabel: t('cancelReason'),
    confirmLabel: t('cancel.action'),
    cancelLabel: t('cancel.keep'),
    destructive: true,
  };
  const [primary, secondary, ...menu] = [
    can('finish') && { label: t('desk.finish'), onPress: () => finishBooking(booking) },
    can('confirm') && { label: t(isRequested ? 'desk.confirm' : 'desk.change'), onPress: () => setConfirming(true) },
    can('cancel') && {
      label: t('cancel.action'),
      icon: 'close-circle',
      onPress: () => cancelBooking(booking, cancelQuestion),
    },
  ].filter(Boolean);

  return (
    <Screen
      width="form"
      overline={t('consultation')}
      title={CONSULTATION_TOPICS[booking.topic]}
      menu={menu}
      footer={primary && <ActionBar primary={primary} secondary={secondary} />}
    >
      {isRequested && !can('confirm') && <Notice>{t('desk.missed')}</Notice>}
      <BookingCard booking={booking} />
      <PersonCard record={booking} />
      {isConfirming && <ConfirmationSheet booking={booking} onClose={() => setConfirming(false)} />}
    </Screen>
  );
}

export function ConsultationPage({ route }) {
  const { t } = useTranslation('consultations');
  return (
    <LoadedScreen query={useStaffConsultation(route.params.id)} title={t('consultation')} width="form">
      {(booking) => <Booking booking={booking} />}
    </LoadedScreen>
  );
}
