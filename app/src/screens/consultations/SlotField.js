import dayjs from 'dayjs';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Calendar,
  Card,
  ChipsField,
  DayField,
  dayText,
  formField,
  Grid,
  joinFacts,
  Stack,
  Text,
  useIsPhone,
} from '../../components';
import { clockText, zoneText } from './consultationText';

function groupByDeviceDay(slots) {
  const byDay = {};
  for (const slot of slots) (byDay[dayjs(slot).format('YYYY-MM-DD')] ??= []).push(slot);
  return byDay;
}

/** One of the free `slots`, picked by its day and time on this device. */
export const SlotField = formField(function SlotControl({ slots, minutes, value, onChange, error }) {
  const { t } = useTranslation('consultations');
  const isPhone = useIsPhone();
  const byDay = useMemo(() => groupByDeviceDay(slots), [slots]);
  const days = Object.keys(byDay);
  const [pickedDay, setPickedDay] = useState(() => days.find((each) => byDay[each].includes(value)));
  const day = byDay[pickedDay] ? pickedDay : days[0];

  function pickDay(picked) {
    setPickedDay(picked);
    onChange('');
  }

  const calendar = { min: days[0], isDayOff: (each) => !byDay[each] };
  const times = (
    <ChipsField
      label={t('form.time', { weekday: dayjs(day).format('dddd') })}
      hint={joinFacts(t('form.duration', { count: minutes }), zoneText())}
      error={error}
      options={byDay[day].map((slot) => ({ value: slot, label: clockText(slot) }))}
      value={value}
      onChange={onChange}
    />
  );

  // On a phone, an inline month would push the times off the screen.
  if (isPhone) {
    return (
      <>
        <DayField {...calendar} label={t('form.day')} value={day} onChange={pickDay} />
        {times}
      </>
    );
  }
  return (
    <Card title={t('form.slot')}>
      <Grid gap={28}>
        <Calendar {...calendar} from={day} onPick={pickDay} />
        <Stack>
          <Text variant="heading">{dayText(day)}</Text>
          {times}
        </Stack>
      </Grid>
    </Card>
  );
});
