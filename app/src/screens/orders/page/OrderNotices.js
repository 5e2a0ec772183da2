import { useTranslation } from 'react-i18next';
import { joinFacts, Notice, shortDayText, timeText } from '../../../components';
import { DisputeNotice } from '../../tickets/Dispute';
import { shortfallText } from './shortfall';

function RiskNotice({ order, action }) {
  const { t } = useTranslation('orders');
  const { portCall: call, vessel } = order;
  return (
    <Notice
      tone="red"
      title={t('notice.atRisk')}
      action={action && { ...action, icon: undefined, label: t('notice.changeDay') }}
    >
      {call.port === order.port
        ? t('notice.sailsFirst', { vessel: vessel.name, time: timeText(call.etd), day: shortDayText(order.expectedOn) })
        : t('notice.diverted', { vessel: vessel.name, port: call.portName, formerPort: order.portName })}
    </Notice>
  );
}

/** What needs a look now, each with the action that deals with it. */
export function OrderNotices({ order, actions }) {
  const { t } = useTranslation('orders');
  const stepOf = (name) => order.timeline.find(({ action }) => action === name);
  const dispatch = order.status === 'in_delivery' && order.noteCount === 0 && stepOf('dispatched');
  const missing = order.noteCount > 0 && shortfallText(order);
  const carry = actions.carryOver && { ...actions.carryOver, icon: undefined };

  return (
    <>
      <DisputeNotice type="order" record={order} />
      {order.atRisk && <RiskNotice order={order} action={actions.reschedule} />}
      {Boolean(dispatch?.note || dispatch?.contact) && (
        <Notice tone="blue" icon="navigate" title={t('notice.onItsWay')}>
          {joinFacts(dispatch.note, dispatch.contact)}
        </Notice>
      )}
      {order.status === 'cancelled' && (
        <Notice tone="grey" title={t('notice.cancelled')} action={carry}>
          {stepOf('cancelled')?.reason}
        </Notice>
      )}
      {missing && (
        <Notice action={carry}>
          {t(order.closedShortAt ? 'notice.closedShort' : 'notice.stillToCome', { missing })}
        </Notice>
      )}
    </>
  );
}
