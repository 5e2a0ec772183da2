import { useTranslation } from 'react-i18next';
import { confirm } from '../components/overlays/confirm';
import { useQueuedWrites } from '../offline/queue';
import { signOut } from './session';

/** Signing out, after a warning if work is unsent. */
export function useSignOut() {
  const { t } = useTranslation('outbox');
  const count = useQueuedWrites().length;
  const warn = () =>
    confirm({
      title: t('signOut.title', { count }),
      message: t('signOut.message', { count }),
      confirmLabel: t('signOut.confirm'),
    });

  return async () => {
    if (count === 0 || (await warn())) await signOut();
  };
}
