import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '../components/overlays/confirm';
import { warnBeforeTabCloses } from '../device/tabs';
import { stopWaiting } from './queue';

/** Asks before the screen or the tab closes on unsaved text. `isSaved()` covers a save made since the last render. */
export function useLeaveWarning(hasUnsavedText, isSaved = () => false, isSaving = () => false) {
  const { t } = useTranslation('outbox');
  const navigation = useNavigation();
  const ask = () =>
    confirm({
      title: t('leave.title'),
      message: t('leave.message'),
      confirmLabel: t('leave.confirm'),
      destructive: true,
    });

  usePreventRemove(hasUnsavedText, async ({ data }) => {
    // The write is safe in the queue, so the form moves on now, and not when a late answer finds the user elsewhere.
    if (isSaving()) stopWaiting();
    else if (isSaved() || (await ask())) navigation.dispatch(data.action);
  });
  useEffect(() => (hasUnsavedText ? warnBeforeTabCloses() : undefined), [hasUnsavedText]);
}
