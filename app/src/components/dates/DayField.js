import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isLocalTime } from '#domain/days.js';
import { Field, formField } from '../fields/Field';
import { Input } from '../fields/Input';
import { PickerBox, PickerOpener } from '../fields/PickerBox';
import { ActionBar } from '../layout/ActionBar';
import { Row, Stack } from '../layout/Stack';
import { Sheet } from '../overlays/Sheet';
import { dayRangeText, dayText } from '../text/format';
import { Text } from '../text/Text';
import { Calendar } from './Calendar';
import { readTypedTime } from './readTypedTime';

function DayPicker({ Opener = PickerOpener, value, onChange, min, max, isDayOff, ...opener }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);

  function pick(day) {
    setOpen(false);
    onChange(day);
  }

  return (
    <>
      <Opener
        icon="calendar-clear"
        hasChevron={false}
        text={value && dayText(value)}
        placeholder={t('calendar.chooseDay')}
        onOpen={() => setOpen(true)}
        onClear={() => pick(null)}
        {...opener}
      />
      <Sheet
        open={isOpen}
        title={opener.label}
        onClose={() => setOpen(false)}
        footer={
          opener.chip && value && <ActionBar secondary={{ label: t('action.clear'), onPress: () => pick(null) }} />
        }
      >
        <Calendar from={value} {...{ min, max, isDayOff }} onPick={pick} />
      </Sheet>
    </>
  );
}

export const DayField = formField(DayPicker);

/** Two days of a form, both included, picked in one calendar. */
export function DayRangeField({ control, fromName, toName, min, max, ...opener }) {
  const { t } = useTranslation();
  const from = useController({ control, name: fromName });
  const to = useController({ control, name: toName });
  const [isOpen, setOpen] = useState(false);
  const [firstDay, setFirstDay] = useState(null);
  const saved = { from: from.field.value, to: to.field.value };

  function close() {
    setOpen(false);
    setFirstDay(null);
  }

  function save(first, last) {
    from.field.onChange(first);
    to.field.onChange(last);
    close();
  }

  return (
    <>
      <PickerOpener
        icon="calendar-clear"
        hasChevron={false}
        text={saved.from && saved.to && dayRangeText(saved.from, saved.to)}
        placeholder={t('calendar.chooseDays')}
        error={(from.fieldState.error ?? to.fieldState.error)?.message}
        onOpen={() => setOpen(true)}
        onClear={() => save(null, null)}
        {...opener}
      />
      <Sheet open={isOpen} title={opener.label} onClose={close}>
        <Text tone="soft" role="status">
          {firstDay ? t('calendar.pickLast', { day: dayText(firstDay) }) : t('calendar.pickFirst')}
        </Text>
        <Calendar
          {...(firstDay ? { from: firstDay } : saved)}
          min={min}
          max={max}
          onPick={(day) => (firstDay && day >= firstDay ? save(firstDay, day) : setFirstDay(day))}
        />
      </Sheet>
    </>
  );
}

/** A local time such as `2027-03-10T06:00`. Half of one is handed on as it is, for the schema to refuse. */
export const DayTimeField = formField(function DayTimeControl({ value, onChange, min, max, ref, ...field }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(null);
  const [day = '', time = ''] = value?.split('T') ?? [];
  const change = (nextDay, nextTime) => onChange(nextDay || nextTime ? `${nextDay}T${nextTime}` : null);

  function typeTime(text) {
    setTyped(text);
    change(day, readTypedTime(text) ?? text);
  }

  return (
    <Field {...field} error={field.error && !isLocalTime(value ?? '') ? t('calendar.dayAndTimeNeeded') : field.error}>
      <Row>
        <Stack grow>
          <DayPicker
            Opener={PickerBox}
            ref={ref}
            label={field.label}
            invalid={field.error}
            value={day}
            min={min}
            max={max}
            onChange={(next) => change(next, time)}
            onClear={field.optional && (() => onChange(null))}
          />
        </Stack>
        <Input
          label={t('calendar.timeOf', { label: field.label })}
          placeholder={t('calendar.timeHint')}
          inputMode="numeric"
          autoComplete="off"
          align="center"
          width={88}
          maxLength={5}
          invalid={field.error}
          value={typed ?? time}
          onChangeText={typeTime}
          onBlur={() => setTyped(null)}
        />
      </Row>
    </Field>
  );
});
