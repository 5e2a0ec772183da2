import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { Card, dayText, Divider, Row, Stack, Stepper, Text } from '../../components';
import { RecordStatus } from '../../offline/RecordStatus';
import { Remark } from '../bids/Remark';
import { formatTimeRange, zoneText } from './consultationText';

const STEPS = ['requested', 'confirmed', 'done'];

export function BookingCard({ booking }) {
  const { t } = useTranslation('consultations');
  const isCancelled = booking.status === 'cancelled';
  const details = [
    { label: t('place'), text: !isCancelled && booking.place },
    { label: t('host'), text: !isCancelled && booking.heldBy },
    { label: t('question'), text: booking.question },
    { label: t('cancelReason'), text: booking.cancelReason },
  ].filter(({ text }) => text);

  return (
    <>
      <Card>
        <Row align="start">
          <Stack gap={2} grow>
            <Text strong>{`${dayjs(booking.slot).format('dddd')} ${dayText(booking.slot)}`}</Text>
            <Text variant="figure" tone={isCancelled ? 'faint' : 'ink'}>
              {formatTimeRange(booking)}
            </Text>
            <Text variant="small">{zoneText()}</Text>
          </Stack>
          <RecordStatus record={booking} />
        </Row>
        {!isCancelled && (
          <>
            <Divider />
            <Stepper steps={STEPS.map((step) => t(`status.${step}`))} current={STEPS.indexOf(booking.status)} />
          </>
        )}
      </Card>
      {details.length > 0 && (
        <Card>
          {details.map(({ label, text }) => (
            <Remark key={label} label={label}>
              {text}
            </Remark>
          ))}
        </Card>
      )}
    </>
  );
}
