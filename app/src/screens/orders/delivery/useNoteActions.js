import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { confirm } from '../../../components';
import { useCorrectToReceipt, useVoidNote } from '../../../hooks/deliveries';

/** What can be done with a delivery note, the most pressing first. */
export function useNoteActions(note) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const [voiding, correcting] = [useVoidNote(), useCorrectToReceipt()];
  const { id, reference, orderId, invoiceId, signedBy, differences } = note;
  const may = (action) => note.actions.includes(action);
  const open =
    (screen, params = { id: orderId, noteId: id }) =>
    () =>
      navigation.navigate(screen, params);

  async function voidNote() {
    const reason = await confirm({
      title: t('void.title', { reference }),
      message: t('void.message'),
      reasonLabel: t('reason'),
      confirmLabel: t('void.action'),
      destructive: true,
    });
    if (reason) await voiding.send(note, reason);
  }

  async function acceptCount() {
    const question = {
      title: t('accept.title', { reference }),
      message: t('accept.message', { count: differences.length }),
      confirmLabel: t('accept.action'),
    };
    if (await confirm(question)) await correcting.send(note);
  }

  const signLabel = may('attachPaper') ? 'sign.take' : 'sign.action';
  const voidAction = may('void') && {
    label: t('void.action'),
    icon: 'close-circle',
    destructive: true,
    onPress: voidNote,
  };
  // A signed note can be voided only if the ship received nothing, and then that is its correction.
  const settle = voidAction || { label: t('accept.action'), icon: 'checkmark-done', onPress: acceptCount };
  return [
    may('correct') && differences.length > 0 && settle,
    may('sign') && {
      label: t(signedBy ? 'sign.ownCount' : signLabel),
      icon: 'create',
      onPress: open('SignForDelivery'),
    },
    may('invoice') && { label: t('invoice.action'), icon: 'receipt', onPress: open('NewInvoice') },
    invoiceId && { label: t('openInvoice'), icon: 'receipt', onPress: open('Invoice', { id: invoiceId }) },
    may('attachPaper') && { label: t('paper.action'), icon: 'attach', onPress: open('StampedPaper') },
    may('correct') &&
      !signedBy && { label: t('correct.action'), icon: 'pencil', onPress: open('CorrectDeliveryNote', { id }) },
    !signedBy && voidAction,
  ].filter(Boolean);
}
