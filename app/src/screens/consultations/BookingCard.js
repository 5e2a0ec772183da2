import { useTranslation } from 'react-i18next';
import { Card, Row, Stack, Text } from '../../components';
import { RecordStatus } from '../bids/RecordStatus';
import { Remark } from '../bids/Remark';
import { slotText, zoneText } from './consultationText';

export function BookingCard({ booking }) {
  const { t } = useTranslation('consultations');
  const isOn = booking.status !== 'cancelled';
  return (
    <Card>
      <Row align="start">
        <Stack gap={2} grow>
          <Text variant="heading">{slotText(booking)}</Text>
          <Text variant="small">{zoneText()}</Text>
        </Stack>
        <RecordStatus record={booking} />
      </Row>
      <Remark label={t('host')}>{isOn && booking.heldBy}</Remark>
      <Remark label={t('place')}>{isOn && booking.place}</Remark>
      <Remark label={t('question')}>{booking.question}</Remark>
      <Remark label={t('cancelReason')}>{booking.cancelReason}</Remark>
    </Card>
  );
}
