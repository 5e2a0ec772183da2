import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, Screen, Skeleton } from '../../components';
import { useNotification, useOpenNotification } from '../../hooks/notifications';

/** Where a push or an e-mail leads. It gives way to the notification's record as soon as it knows which that is. */
export function NotificationScreen({ route, navigation }) {
  const { t } = useTranslation('notifications');
  const query = useNotification(route.params.id);
  const open = useOpenNotification();
  const isLoaded = Boolean(query.data);

  const giveWay = useEffectEvent(() => {
    navigation.popTo('Notifications');
    open(query.data);
  });
  useEffect(() => {
    if (!isLoaded) return undefined;
    // With a saved copy this runs before the navigator around it is ready.
    const timer = setTimeout(() => giveWay());
    return () => clearTimeout(timer);
  }, [isLoaded]);

  return (
    <Screen title={t('menu.Notifications')}>
      <Loaded query={query}>{() => <Skeleton />}</Loaded>
    </Screen>
  );
}
