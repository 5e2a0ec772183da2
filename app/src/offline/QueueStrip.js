import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../components';
import { useIsOnline } from '../realtime/online';
import { useSession } from '../session/session';
import { useQueue } from './queue';

// A write that goes straight out must not make the page jump.
const SHOW_AFTER_MS = 4000;

function useHasLasted(isTrue) {
  const [hasLasted, setHasLasted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(setHasLasted, isTrue ? SHOW_AFTER_MS : 0, isTrue);
    return () => clearTimeout(timer);
  }, [isTrue]);
  return isTrue && hasLasted;
}

/** Says that the link is down, and what is waiting or was refused, and opens the outbox. */
export function QueueStrip() {
  const { t } = useTranslation('outbox');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const canWork = useSession((session) => Boolean(session.company));
  const count = useQueue(({ writes }) => writes.length);
  const refused = useQueue(({ writes }) => writes.filter((write) => write.refusal).length);
  const isSlow = useHasLasted(count > 0);

  const action = count > 0 ? { label: t('strip.open'), onPress: () => navigation.navigate('Outbox') } : undefined;
  const strip = (tone, icon, text) => (
    <Notice tone={tone} icon={icon} action={action}>
      {text}
    </Notice>
  );

  if (!canWork) return null;
  if (refused > 0) return strip('red', 'alert-circle', t('strip.refused', { count: refused }));
  if (!isOnline) return strip('amber', 'cloud-offline', t(count ? 'strip.offlineWaiting' : 'strip.offline', { count }));
  return isSlow ? strip('blue', 'cloud-upload', t('strip.waiting', { count })) : null;
}
