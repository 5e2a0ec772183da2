import { useTranslation } from 'react-i18next';
import { Badge, StatusBadge } from '../../components';
import { WaitingBadge } from '../../offline/WaitingBadge';

export const OrderBadge = ({ order }) => (
  <WaitingBadge recordId={order.id} fallback={<StatusBadge status={order.status} />} />
);

export function AtRiskBadge() {
  const { t } = useTranslation('orders');
  return <Badge tone="red" label={t('atRisk')} />;
}
