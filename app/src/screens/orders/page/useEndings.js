import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { confirm, moneyText, toast } from '../../../components';
import { useCancelOrder, useCarryOver, useCloseShort } from '../../../hooks/orders';
import { deliveredTotal, shortfallText } from './shortfall';

/** The ways to end an order early. Each asks first. */
export function useEndings(order) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const [cancelling, closing, carrying] = [useCancelOrder(), useCloseShort(), useCarryOver()];
  const { reference, currency } = order;

  async function cancel() {
    const reason = await confirm({
      title: t('cancel.title', { reference }),
      message: t(`cancel.message.${order.side}`, { amount: moneyText(order.payable, currency) }),
      reasonLabel: t('reason'),
      confirmLabel: t('cancel.action'),
      destructive: true,
    });
    if (reason) await cancelling.send(order, { reason });
  }

  const getCloseShortQuestion = () => ({
    title: t('closeShort.title', { reference }),
    facts: [
      { label: t('closeShort.missing'), value: shortfallText(order) },
      { label: t('closeShort.before'), value: moneyText(order.total, currency), mono: true },
      { label: t('closeShort.after'), value: moneyText(deliveredTotal(order), currency), mono: true, strong: true },
    ],
  });

  async function closeShort() {
    const reason = await confirm({
      ...getCloseShortQuestion(),
      message: t('closeShort.message'),
      reasonLabel: t('reason'),
      confirmLabel: t('closeShort.action'),
    });
    if (reason) await closing.send(order, { reason });
  }

  /** Resolves to whether the order was closed short. */
  async function closeShortForCarryOver() {
    const isConfirmed = await confirm({
      ...getCloseShortQuestion(),
      message: t('carryOver.message'),
      confirmLabel: t('carryOver.action'),
    });
    return isConfirmed && (await closing.send(order, {})).status !== 'refused';
  }

  /** Resolves to whether the order was cancelled. */
  async function cancelForCarryOver() {
    const isConfirmed = await confirm({
      title: t('cancel.title', { reference }),
      message: t('cancelAndCarry.message', { amount: moneyText(order.payable, currency) }),
      confirmLabel: t('cancelAndCarry.action'),
      destructive: true,
    });
    return isConfirmed && (await cancelling.send(order, { reason: t('cancelAndCarry.reason') })).status !== 'refused';
  }

  /** Ends the order first if it is still under way, then opens the draft with what it did not deliver. */
  async function carryOver() {
    if (order.actions.includes('closeShort') && !(await closeShortForCarryOver())) return;
    if (order.actions.includes('cancel') && !(await cancelForCarryOver())) return;
    const { status, answer } = await carrying.send(order);
    if (status === 'sent') navigation.navigate('Request', { id: answer.id });
    if (status === 'waiting') toast.info(t('carryOver.waiting'));
  }

  return { cancel, closeShort, carryOver };
}
