import { useTranslation } from 'react-i18next';
import { AppState, Linking, Platform } from 'react-native';
import { Notice, toast } from '../../components';
import { registerForPush, useIsPushDenied } from '../../hooks/push';

function registerAfterSettings() {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    subscription.remove();
    registerForPush();
  });
  return Linking.openSettings();
}

/** Shows only while this device refuses pushes. */
export function PushPrompt() {
  const { t } = useTranslation('notifications');
  if (!useIsPushDenied()) return null;

  // Once it is refused for good, only the system's own settings can give the permission.
  async function turnOn() {
    await registerForPush();
    if (!useIsPushDenied.getState()) return;
    if (Platform.OS === 'web') toast.info(t('push.inBrowser'));
    else await registerAfterSettings();
  }

  return (
    <Notice icon="notifications-off" title={t('push.title')} action={{ label: t('push.turnOn'), onPress: turnOn }}>
      {t('push.message')}
    </Notice>
  );
}
