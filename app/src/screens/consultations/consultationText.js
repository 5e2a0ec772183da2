import dayjs from 'dayjs';
import { t } from 'i18next';
import { dayText } from '../../components';
import { deviceTimeZone } from '../../device/timeZone';
import { formatTimeZone } from '../profile/formatTimeZone';

export const clockText = (instant) => dayjs(instant).format('HH:mm');

/** `14:00–14:30`. An unsent booking has no `endsAt`. */
export const formatTimeRange = ({ slot, endsAt }) => [slot, endsAt].filter(Boolean).map(clockText).join('–');

/** `Wed 10 Mar 2027, 14:00–14:30`, in the device's time zone. */
export const slotText = ({ slot, endsAt }) =>
  `${dayjs(slot).format('ddd')} ${dayText(slot)}, ${formatTimeRange({ slot, endsAt })}`;

export const zoneText = () => t('consultations:inYourZone', { zone: formatTimeZone(deviceTimeZone()) });
