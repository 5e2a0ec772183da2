import dayjs from 'dayjs';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Calendar, Card, Chips, dayText, FieldNote, formField, Grid, Stack, Text } from '../../components';
import { clockText, zoneText } from './consultationText';

function groupByDeviceDay(slots) {
  const byDay = {};
  for (const slot of slots) (byDay[dayjs(slot).format('YYYY-MM-DD')] ??= []).push(slot);
  return byDay;
}

/** One of the free `slots`, picked by its day and time on this device. */
export const SlotField = formField(function SlotControl({ slots, value, onChange, label, error }) {
  const { t } = useTranslation('consultations');
  const byDay = useMemo(() => groupByDeviceDay(slots), [slots]);
  const days = Object.keys(byDay);
  const [pickedDay, setPickedDay] = useState(() => days.find((each) => byDay[each].includes(value)));
  const day = byDay[pickedDay] ? pickedDay : days[0];

  function pickDay(picked) {
    setPickedDay(picked);
    onChange('');
  }

  return (
    <Stack gap={6}>
      <Card title={label}>
        <Grid columns={1} deskColumns={2} gap={20}>
          <Calendar from={day} min={days[0]} isDayOff={(each) => !byDay[each]} onPick={pickDay} />
          <Stack>
            <Stack gap={0}>
              <Text strong>{`${dayjs(day).format('dddd')} ${dayText(day)}`}</Text>
              <Text variant="small">{zoneText()}</Text>
            </Stack>
            <Chips
              wrap
              label={t('form.time')}
              options={byDay[day].map((slot) => ({ value: slot, label: clockText(slot) }))}
              value={value}
              onChange={onChange}
            />
          </Stack>
        </Grid>
      </Card>
      <FieldNote error={error} />
    </Stack>
  );
});
