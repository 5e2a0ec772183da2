import { useTranslation } from 'react-i18next';
import { Badge } from '../components';
import { useWaiting } from './useWaiting';

/** "Waiting to send" or "Not sent" while the queue holds a write about the record, and otherwise `fallback`. */
export function WaitingBadge({ recordId, fallback = null }) {
  const { t } = useTranslation('outbox');
  const { isWaiting, refused } = useWaiting(recordId);
  if (refused) return <Badge tone="red" label={t('notSent')} />;
  return isWaiting ? <Badge tone="amber" label={t('waiting')} /> : fallback;
}
