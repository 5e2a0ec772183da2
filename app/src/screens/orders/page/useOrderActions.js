import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenDocument } from '../../../hooks/documents';
import { DeliveryDaySheet, DispatchSheet } from './stepSheets';
import { useEndings } from './useEndings';

/** The names of the actions that lead from here, the most pressing first. */
function leadingActions({ side, status, deliveryNotes }) {
  if (side === 'supplier') {
    return status === 'placed'
      ? ['confirm']
      : ['deliver', 'dispatch', 'invoice', status === 'invoiced' && 'openInvoice'];
  }
  const awaitsSignature = deliveryNotes.some((note) => note.status !== 'void' && !note.signedBy);
  if (side === 'crew') return ['sign'];
  if (status === 'closed' || status === 'cancelled') return ['again'];
  return [status === 'invoiced' && 'openInvoice', (awaitsSignature || status === 'in_delivery') && 'sign'];
}

/** An ended or part-delivered order can be carried over, and so can an undelivered one that is at risk. */
function canCarryOver({ side, actions, atRisk }) {
  if (actions.includes('carryOver') || actions.includes('closeShort')) return true;
  return side === 'buyer' && atRisk && actions.includes('cancel');
}

/** `all` that can be done with an order by name, sorted into the bar's buttons and the menu, and the open `sheet`. */
export function useOrderActions(order) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const openDocument = useOpenDocument();
  const endings = useEndings(order);
  const [step, setStep] = useState(null);
  const { id, reference, nextPortName } = order;
  const unpaid = order.invoices.find(({ status }) => status === 'issued');

  const open =
    (screen, params = { id }) =>
    () =>
      navigation.navigate(screen, params);
  const action = (name, icon, onPress, rest) =>
    order.actions.includes(name) && { label: t(`${name}.action`), icon, onPress, ...rest };
  const carryLabel = nextPortName ? t('carryOver.toPort', { port: nextPortName }) : t('carryOver.toNext');

  const all = {
    confirm: action('confirm', 'checkmark', () => setStep('confirm')),
    dispatch: action('dispatch', 'navigate', () => setStep('dispatch')),
    deliver: action('deliver', 'document-text', open('NewDeliveryNote')),
    invoice: action('invoice', 'receipt', open('NewInvoice')),
    reschedule: action('reschedule', 'calendar', () => setStep('reschedule')),
    sign: action('sign', 'create', open('SignForDelivery')),
    openInvoice: unpaid && { label: t('openInvoice'), icon: 'receipt', onPress: open('Invoice', { id: unpaid.id }) },
    pdf: {
      label: t('openPdf'),
      icon: 'document',
      onPress: () => openDocument({ path: `/orders/${id}/pdf`, name: `${reference}.pdf` }),
    },
    again: order.side === 'buyer' && {
      label: t('again'),
      icon: 'repeat',
      onPress: open('RequestEditor', { fromOrder: id }),
    },
    closeShort: action('closeShort', 'stop-circle', endings.closeShort),
    carryOver: canCarryOver(order) && {
      label: order.carryOverRfqId ? t('carryOver.open') : carryLabel,
      icon: 'arrow-redo',
      onPress: endings.carryOver,
    },
    cancel: action('cancel', 'close-circle', endings.cancel, { destructive: true }),
  };

  const message = order.threadId && {
    label: t('message'),
    icon: 'chatbubbles',
    kind: 'secondary',
    onPress: open('Thread', { id: order.threadId }),
  };
  const [primary = message, secondary] = leadingActions(order)
    .map((name) => all[name])
    .filter(Boolean);
  const StepSheet = step === 'dispatch' ? DispatchSheet : DeliveryDaySheet;
  return {
    all,
    primary,
    secondary: secondary && { ...secondary, icon: undefined },
    menu: Object.values(all).filter((each) => each && each !== primary && each !== secondary),
    sheet: step && <StepSheet order={order} step={step} onClose={() => setStep(null)} />,
  };
}
