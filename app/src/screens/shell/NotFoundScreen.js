import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../components';

export function NotFoundScreen({ navigation }) {
  const { t } = useTranslation('shell');
  return (
    <Screen title={t('notFound.title')}>
      <EmptyState
        icon="compass"
        title={t('notFound.heading')}
        message={t('notFound.message')}
        action={{ label: t('notFound.home'), onPress: () => navigation.navigate('Home') }}
      />
    </Screen>
  );
}
