import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { joinFacts, Notice, shortDayText, timeText, useIsDesk } from '../../../components';
import { useTieToCall } from '../../../hooks/orders';
import { DisputeNotice } from '../../tickets/Dispute';
import { Differences } from '../Differences';
import { shortfallText } from './shortfall';

// On a phone, a longer action label leaves too little width for the notice's text.
const MAX_PHONE_LABEL_LENGTH = 16;

function useCarryOverLink(action) {
  const { t } = useTranslation('orders');
  const isDesk = useIsDesk();
  if (!action) return null;
  const fits = isDesk || action.label.length <= MAX_PHONE_LABEL_LENGTH;
  return { label: fits ? action.label : t('carryOver.short'), onPress: action.onPress };
}

function RiskNotice({ order, action }) {
  const { t } = useTranslation('orders');
  const { portCall: call, vessel } = order;
  return (
    <Notice tone="red" title={t('notice.atRisk')} action={action}>
      {call.port === order.port
        ? t('notice.sailsFirst', { vessel: vessel.name, time: timeText(call.etd), day: shortDayText(order.expectedOn) })
        : t('notice.diverted', { vessel: vessel.name, port: call.portName, formerPort: order.portName })}
    </Notice>
  );
}

function SuggestedCallNotice({ order }) {
  const { t } = useTranslation('orders');
  const tie = useTieToCall();
  const call = order.suggestedPortCall;
  return (
    <Notice
      tone="blue"
      icon="location"
      title={t('tieToCall.title', { vessel: order.vessel.name, port: call.portName, day: shortDayText(call.eta) })}
      action={{ label: t('tieToCall.action'), onPress: () => tie.send(order, call) }}
    >
      {t(order.atRisk ? 'tieToCall.atRisk' : 'tieToCall.untied')}
    </Notice>
  );
}

/** One notice per delivery note that differs from the ship's receipt, since the order's lines show the note's figures. */
function ReceiptDifferences({ deliveryNotes }) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  return deliveryNotes
    .filter(({ status }) => status !== 'void')
    .map(({ id, differences }) => (
      <Differences
        key={id}
        differences={differences}
        action={{ label: t('receipt.openNote'), onPress: () => navigation.navigate('DeliveryNote', { id }) }}
      />
    ));
}

/** What needs a look now, each with the action that deals with it. */
export function OrderNotices({ order, actions }) {
  const { t } = useTranslation('orders');
  const stepOf = (name) => order.timeline.find(({ action }) => action === name);
  const dispatch = order.status === 'in_delivery' && order.noteCount === 0 && stepOf('dispatched');
  const missing = order.noteCount > 0 && shortfallText(order);
  const carry = useCarryOverLink(actions.carryOver);
  const changeDay = actions.reschedule && { label: t('notice.changeDay'), onPress: actions.reschedule.onPress };

  return (
    <>
      <DisputeNotice type="order" record={order} />
      {order.atRisk && <RiskNotice order={order} action={changeDay || (!missing && carry)} />}
      {order.suggestedPortCall && order.actions.includes('tieToCall') && <SuggestedCallNotice order={order} />}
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
      {order.status !== 'closed' && <ReceiptDifferences deliveryNotes={order.deliveryNotes} />}
      {missing && (
        <Notice action={carry}>
          {t(order.closedShortAt ? 'notice.closedShort' : 'notice.stillToCome', { missing })}
        </Notice>
      )}
    </>
  );
}
