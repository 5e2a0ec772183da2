import { useTranslation } from 'react-i18next';
import { Badge } from '../../components';

export function AtRiskBadge() {
  const { t } = useTranslation('orders');
  return <Badge tone="red" label={t('atRisk')} />;
}
