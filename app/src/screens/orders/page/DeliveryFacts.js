import { useTranslation } from 'react-i18next';
import { Button, Card, dayText, Facts, joinFacts, joinLines, RecordCard, timeText } from '../../../components';
import { openLink } from '../../../device/openLink';
import { RecordStatus } from '../../../offline/RecordStatus';

/** The order's port call, unless the ship now calls elsewhere. */
const callOf = ({ port, portCall }) => (portCall?.port === port ? portCall : null);

export function ShipCard({ order }) {
  const { t } = useTranslation('orders');
  const call = callOf(order);
  const whereAndWhen = call
    ? joinLines(call.berth, t('ship.sails', { time: timeText(call.etd) }))
    : t('ship.requiredBy', { day: dayText(order.requiredBy) });
  return (
    <RecordCard
      icon="boat"
      title={joinFacts(order.vessel.name, order.portName)}
      subtitle={order.deliveredOn ? t('ship.delivered', { day: dayText(order.deliveredOn) }) : whereAndWhen}
      trailing={<RecordStatus record={order} />}
    />
  );
}

function PhoneLink({ number }) {
  return <Button kind="link" compact label={number} onPress={() => openLink(`tel:${number.replace(/[^+\d]/g, '')}`)} />;
}

export function DeliveryFacts({ order }) {
  const { t } = useTranslation('orders');
  const call = callOf(order);
  const facts = {
    expectedOn: dayText(order.expectedOn),
    requiredBy: dayText(order.requiredBy),
    imo: order.vessel.imo,
    ...(call && {
      eta: timeText(call.eta),
      etd: timeText(call.etd),
      berth: call.berth,
      agent: call.agent,
      agentPhone: call.agentPhone && <PhoneLink number={call.agentPhone} />,
    }),
    deliveryTerms: order.deliveryTerms,
    buyerReference: order.buyerReference,
  };
  return (
    <Card title={t('fact.delivery')}>
      <Facts items={Object.entries(facts).map(([name, value]) => ({ label: t(`fact.${name}`), value }))} />
    </Card>
  );
}
