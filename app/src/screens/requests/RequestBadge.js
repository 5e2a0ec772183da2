import { useTranslation } from 'react-i18next';
import { Badge, StatusBadge } from '../../components';
import { WaitingBadge } from '../../offline/WaitingBadge';

export function RequestBadge({ request: { id, status, side, handedOverAt } }) {
  const { t } = useTranslation('requests');
  const badge =
    status === 'draft' && handedOverAt ? (
      <Badge tone={side === 'crew' ? 'blue' : 'amber'} label={t(`handedOver.${side}`)} />
    ) : (
      <StatusBadge status={status} />
    );
  return <WaitingBadge recordId={id} fallback={badge} />;
}
