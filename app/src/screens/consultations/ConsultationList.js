import { useTranslation } from 'react-i18next';
import { CONSULTATION_TOPICS } from '#domain/consultations.js';
import { joinFacts, RecordList } from '../../components';
import { RecordStatus } from '../../offline/RecordStatus';
import { slotText } from './consultationText';

/** Bookings as their user or staff see them. Only those for staff have a `companyName`. */
export function ConsultationList(list) {
  const { t } = useTranslation('consultations');
  return (
    <RecordList
      {...list}
      label={t('menu.Consultations')}
      card={(booking) => ({
        icon: 'calendar',
        title: CONSULTATION_TOPICS[booking.topic],
        subtitle: joinFacts(slotText(booking), booking.companyName),
        trailing: <RecordStatus record={booking} />,
      })}
      columns={[
        {
          title: t('topic'),
          flex: 3,
          render: ({ topic }) => CONSULTATION_TOPICS[topic],
          note: (booking) => booking.companyName,
        },
        { title: t('when'), flex: 3, render: slotText },
        { title: t('host'), flex: 2, render: (booking) => booking.heldBy },
        { title: t('statusLabel'), width: 120, align: 'right', render: (booking) => <RecordStatus record={booking} /> },
      ]}
    />
  );
}
