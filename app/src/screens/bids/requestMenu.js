import { t } from 'i18next';

/** What a company can do with its own request: `repeat` it, or `cancel` it, which is a confirmed write. */
export function requestMenu(request, { repeat, cancel, cancelMessage }) {
  const label = t('bids:cancelRequest.action');
  const question = {
    title: t('bids:cancelRequest.title', { cargo: request.cargo }),
    message: cancelMessage,
    confirmLabel: label,
    cancelLabel: t('bids:keep'),
    destructive: true,
  };
  return [
    { label: t('bids:requestAgain'), icon: 'copy', onPress: repeat },
    request.actions.includes('cancel') && {
      label,
      icon: 'close-circle',
      destructive: true,
      onPress: () => cancel(question, request),
    },
  ];
}
