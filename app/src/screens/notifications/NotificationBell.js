import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components';
import { useUnreadCount } from '../../hooks/notifications';

export function NotificationBell() {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const count = useUnreadCount();
  return (
    <IconButton
      icon="notifications"
      label={t('menu.Notifications')}
      count={count}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
