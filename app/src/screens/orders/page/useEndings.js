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

  async function closeShort(wording) {
    const reason = await confirm({
      title: t('closeShort.title', { reference }),
      message: t(`${wording}.message`),
      facts: [
        { label: t('closeShort.missing'), value: shortfallText(order) },
        { label: t('closeShort.before'), value: moneyText(order.total, currency), mono: true },
        { label: t('closeShort.after'), value: moneyText(deliveredTotal(order), currency), mono: true, strong: true },
      ],
      reasonLabel: t('reason'),
      confirmLabel: t(`${wording}.action`),
    });
    return Boolean(reason) && (await closing.send(order, { reason })).status !== 'refused';
  }

  async function carryOver() {
    if (!order.actions.includes('carryOver') && !(await closeShort('carryOver'))) return;
    const { status, answer } = await carrying.send(order);
    if (status === 'sent') navigation.navigate('Request', { id: answer.id });
    if (status === 'waiting') toast.info(t('carryOver.waiting'));
  }

  return { cancel, closeShort: () => closeShort('closeShort'), carryOver };
}
