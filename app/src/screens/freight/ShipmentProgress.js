import { useTranslation } from 'react-i18next';
import { SHIPMENT_STEPS } from '#domain/shipments.js';
import { Card, Divider, joinFacts, Stepper, Timeline, timeText } from '../../components';
import { FactGrid } from '../bids/RouteCard';
import { arrivalFact } from './freightText';

const SETBACKS = ['cancelled', 'disputed'];

export function ShipmentProgress({ shipment }) {
  const { t } = useTranslation('freight');
  const facts = [
    arrivalFact(shipment),
    { label: t('shipment.carrier'), value: shipment.carrier },
    { label: t(`documentNumber.${shipment.mode}`), value: shipment.documentNumber },
  ];
  return (
    <Card>
      <Stepper
        steps={SHIPMENT_STEPS.map((step) => t(`status.${step}`))}
        current={SHIPMENT_STEPS.indexOf(shipment.step)}
      />
      <Divider />
      <FactGrid deskColumns={3} facts={facts} />
    </Card>
  );
}

export function Milestones({ timeline }) {
  const { t } = useTranslation('freight');
  const items = timeline.map(({ action, at, eta, place, note }) => ({
    title: t([`timeline.${action}`, `status.${action}`]),
    time: timeText(at),
    note: joinFacts(eta && timeText(eta), place, note),
    state: SETBACKS.includes(action) ? 'stopped' : 'done',
  }));
  return (
    <Card title={t('milestone.milestones')}>
      <Timeline items={items} />
    </Card>
  );
}
