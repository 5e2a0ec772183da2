import dayjs from 'dayjs';
import { t } from 'i18next';
import { dayText } from '../../components';
import { deviceTimeZone } from '../../device/timeZone';
import { formatTimeZone } from '../profile/formatTimeZone';

export const clockText = (instant) => dayjs(instant).format('HH:mm');

/** `Wed 10 Mar 2027, 14:00–14:30`, in the device's time zone. An unsent booking has no end yet. */
export const slotText = ({ slot, endsAt }) =>
  `${dayjs(slot).format('ddd')} ${dayText(slot)}, ${[slot, endsAt].filter(Boolean).map(clockText).join('–')}`;

export const zoneText = () => t('consultations:inYourZone', { zone: formatTimeZone(deviceTimeZone()) });
