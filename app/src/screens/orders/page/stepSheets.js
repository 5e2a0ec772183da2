import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { dayOf } from '#domain/days.js';
import {
  ActionBar,
  DayField,
  dayText,
  deviceToday,
  moneyText,
  Notice,
  Sheet,
  Text,
  TextField,
  timeText,
} from '../../../components';
import { useDeliveryDayForm, useDispatchForm } from '../../../hooks/orders';

/** `step` is `confirm` or `reschedule`. */
export function DeliveryDaySheet({ order, step, onClose }) {
  const { t } = useTranslation('orders');
  const { control, submit, refusal } = useDeliveryDayForm(order, step, onClose);
  const day = useWatch({ control, name: 'expectedOn' });
  const { portCall, vessel } = order;
  return (
    <Sheet
      title={t(`${step}.title`, { reference: order.reference })}
      onClose={onClose}
      footer={<ActionBar error={refusal} primary={{ label: t(`${step}.action`), onPress: submit }} />}
    >
      {step === 'confirm' && (
        <Text tone="soft">
          {t('confirm.message', {
            count: order.lineCount,
            vessel: vessel.name,
            port: order.portName,
            amount: moneyText(order.payable, order.currency),
          })}
        </Text>
      )}
      <DayField
        control={control}
        name="expectedOn"
        min={deviceToday()}
        label={t('fact.expectedOn')}
        hint={t('ship.requiredBy', { day: dayText(order.requiredBy) })}
      />
      {portCall && day > dayOf(portCall.etd) && (
        <Notice>{t('reschedule.afterSailing', { vessel: vessel.name, time: timeText(portCall.etd) })}</Notice>
      )}
      {step === 'reschedule' && <TextField control={control} name="reason" optional label={t('reason')} />}
    </Sheet>
  );
}

export function DispatchSheet({ order, onClose }) {
  const { t } = useTranslation('orders');
  const { control, submit, refusal } = useDispatchForm(order, onClose);
  return (
    <Sheet
      title={t('dispatch.title', { reference: order.reference })}
      onClose={onClose}
      footer={<ActionBar error={refusal} primary={{ label: t('dispatch.action'), onPress: submit }} />}
    >
      <Text tone="soft">{t('dispatch.message')}</Text>
      <TextField control={control} name="note" optional label={t('dispatch.note')} hint={t('dispatch.noteHint')} />
      <TextField
        control={control}
        name="contact"
        optional
        label={t('dispatch.contact')}
        hint={t('dispatch.contactHint')}
      />
    </Sheet>
  );
}
