import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, Skeleton } from '../../../components';
import { useEntry } from '../../../hooks/consoleEntry';

export function StaffEntryScreen({ route: { params = {} } }) {
  const { t } = useTranslation('staff');
  const error = useEntry(params);
  return (
    <Screen title={t('title')} onBack={null}>
      {error ? <EmptyState icon="key" title={t('entry.failed')} message={t('entry.help')} /> : <Skeleton />}
    </Screen>
  );
}
