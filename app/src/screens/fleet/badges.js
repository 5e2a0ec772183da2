import { useTranslation } from 'react-i18next';
import { dayOf, daysBetween } from '#domain/days.js';
import { Badge, deviceToday } from '../../components';

export function RiskBadge({ count }) {
  const { t } = useTranslation('fleet');
  return <Badge tone="red" label={t('list.atRisk', { count })} />;
}

/** How far off a day or a local time is. Once that day is past, it shows the badge `afterwards`. */
export function Countdown({ to, afterwards }) {
  const { t } = useTranslation('fleet');
  const count = daysBetween(deviceToday(), dayOf(to));
  if (count < 0) return <Badge {...afterwards} />;
  const label = [t('call.today'), t('call.tomorrow')][count] ?? t('call.inDays', { count });
  return <Badge tone={count <= 7 ? 'blue' : 'grey'} label={label} />;
}
