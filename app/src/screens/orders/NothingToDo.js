import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../components';

/** In place of a form that an old link leads to after its step has been taken. */
export function NothingToDo({ message, ...header }) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  return (
    <Screen width="form" {...header}>
      <EmptyState
        icon="checkmark-done"
        title={t('nothingToDo')}
        message={message}
        action={{ label: t('action.goBack'), onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
