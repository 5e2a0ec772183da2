import dayjs from 'dayjs';
import { ageText, IconText } from '../../components';

function toneAfter(days) {
  if (days >= 3) return 'red';
  return days >= 1 ? 'amber' : 'soft';
}

/** Since when something waits for staff. It turns amber after a day, and red after three. */
export const WaitingTime = ({ since }) => (
  <IconText icon="time" tone={toneAfter(dayjs().diff(since, 'day'))}>
    {ageText(since)}
  </IconText>
);
