import { useTranslation } from 'react-i18next';
import { CONSULTATION_TOPICS } from '#domain/consultations.js';
import { ActionBar, LoadedScreen, Notice, Screen } from '../../components';
import { openLink } from '../../device/openLink';
import { useCancelConsultation, useConsultation, useSaveCalendarFile } from '../../hooks/consultations';
import { BookingCard } from './BookingCard';
import { slotText } from './consultationText';

const WEB_LINK = /https?:\/\/\S*[^\s.,;)]/;

function Booking({ booking, navigation, onRefresh }) {
  const { t } = useTranslation('consultations');
  const cancelBooking = useCancelConsultation();
  const calendarFile = useSaveCalendarFile();
  const { status, topic, question, place, hasPassed } = booking;
  const isUpcoming = status === 'confirmed' && !hasPassed;
  const link = isUpcoming && place.match(WEB_LINK)?.[0];

  const cancelQuestion = {
    title: t('cancel.title'),
    message: slotText(booking),
    confirmLabel: t('cancel.action'),
    cancelLabel: t('cancel.keep'),
    destructive: true,
  };
  const cancel = booking.actions.includes('cancel') && {
    label: t('cancel.action'),
    icon: 'close-circle',
    onPress: () => cancelBooking(cancelQuestion, booking),
  };
  const join = link && { label: t('join'), icon: 'videocam', onPress: () => openLink(link) };
  const bookAgain = (hasPassed || ['cancelled', 'done'].includes(status)) && {
    label: t('bookAgain'),
    onPress: () => navigation.navigate('NewConsultation', { topic, question: question ?? undefined }),
  };
  const addToCalendar = isUpcoming && {
    label: t('addToCalendar'),
    icon: 'calendar',
    onPress: () => calendarFile.save(booking),
  };
  const primary = join || addToCalendar || bookAgain;
  const secondary = join ? addToCalendar : cancel;

  return (
    <Screen
      width="form"
      overline={t('consultation')}
      title={CONSULTATION_TOPICS[topic]}
      onRefresh={onRefresh}
      menu={[join && cancel && { ...cancel, destructive: true }]}
      footer={(primary || secondary) && <ActionBar primary={primary} secondary={secondary} />}
    >
      {status === 'requested' && !booking.isUnsent && (
        <Notice tone={hasPassed ? 'amber' : 'grey'}>{t(hasPassed ? 'missed' : 'awaitsStaff')}</Notice>
      )}
      <BookingCard booking={booking} />
    </Screen>
  );
}

export function ConsultationScreen({ route, navigation }) {
  const { t } = useTranslation('consultations');
  const query = useConsultation(route.params.id);
  return (
    <LoadedScreen query={query} title={t('consultation')} width="form">
      {(booking) => <Booking booking={booking} navigation={navigation} onRefresh={query.refetch} />}
    </LoadedScreen>
  );
}
