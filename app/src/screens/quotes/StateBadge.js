import { useTranslation } from 'react-i18next';
import { Badge, StatusBadge } from '../../components';
import { WaitingBadge } from '../../offline/WaitingBadge';

/** How a supplier stands with a request. */
export function StateBadge({ request: { id, state, status, quote } }) {
  const { t } = useTranslation();
  const shown = { closed: status, quoted: quote?.status === 'expired' && 'expired' }[state] || state;
  // Amber asks for action, which a quoted request does of the buyer but not of the supplier.
  const badge = shown === 'quoted' ? <Badge tone="blue" label={t('status.quoted')} /> : <StatusBadge status={shown} />;
  return <WaitingBadge recordId={id} fallback={badge} />;
}
