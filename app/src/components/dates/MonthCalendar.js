import dayjs from 'dayjs';
import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { colors, radius, sizes, tones } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { Row, Stack } from '../layout/Stack';
import { dayText, deviceToday } from '../text/format';
import { Text } from '../text/Text';

const MONDAY = 1;
const WEEK = [1, 2, 3, 4, 5, 6, 0];
const THEME = { weekVerticalMargin: 1 };

// The library's own header and days fail accessibility checks, so it lays out the month and we draw both.
const Selection = createContext();

function MonthHeader({ month, addMonth }) {
  const { t } = useTranslation();
  return (
    <Stack gap={8} style={styles.header}>
      <Row>
        <IconButton icon="chevron-back" label={t('calendar.previous')} onPress={() => addMonth(-1)} />
        <Text strong grow align="center" level={3} aria-live="polite">
          {month.toString('MMMM yyyy')}
        </Text>
        <IconButton icon="chevron-forward" label={t('calendar.next')} onPress={() => addMonth(1)} />
      </Row>
      <Row gap={0} aria-hidden>
        {WEEK.map((weekday) => (
          <Text key={weekday} variant="overline" align="center" grow>
            {dayjs().day(weekday).format('dd')}
          </Text>
        ))}
      </Row>
    </Stack>
  );
}

function Day({ date }) {
  const { from, to, min, max, isDayOff, onPick } = useContext(Selection);
  const day = date.dateString;
  const isOff = Boolean((min && day < min) || (max && day > max) || isDayOff?.(day));
  const isEnd = day === from || day === to;
  return (
    <Touchable
      label={dayText(day)}
      aria-pressed={isEnd}
      disabled={isOff}
      feedback={isEnd ? 'dim' : 'tint'}
      onPress={() => onPick(day)}
      style={[
        styles.day,
        day === deviceToday() && styles.today,
        day > from && day < to && styles.within,
        isEnd && styles.end,
      ]}
    >
      <Text strong={!isOff} tone={isEnd ? 'inverse' : isOff ? 'outline' : 'ink'}>
        {date.day}
      </Text>
    </Touchable>
  );
}

export function MonthCalendar(selection) {
  const today = deviceToday();
  const firstShown = selection.from || (selection.min > today ? selection.min : today);
  return (
    <Selection value={selection}>
      <Calendar
        current={firstShown}
        firstDay={MONDAY}
        hideExtraDays
        customHeader={MonthHeader}
        dayComponent={Day}
        theme={THEME}
        style={styles.calendar}
      />
    </Selection>
  );
}

const styles = StyleSheet.create({
  // Room for six weeks, so that the arrows stay under the thumb from month to month.
  calendar: { minHeight: 352, paddingLeft: 0, paddingRight: 0 },
  header: { marginBottom: 6 },
  day: {
    alignSelf: 'stretch',
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  today: { borderWidth: 1, borderColor: colors.outline },
  within: { borderRadius: 0, backgroundColor: tones.navy.ground },
  end: { borderWidth: 0, backgroundColor: colors.navy },
});
