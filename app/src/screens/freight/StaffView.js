import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../components';
import { Attachments } from '../documents/Attachments';
import { ConsignmentCard } from './ConsignmentCard';
import { PriceCard } from './PriceCard';
import { Milestones, ShipmentProgress } from './ShipmentProgress';

/** A disputed shipment, beside its ticket in the Staff Console. */
export function StaffView({ record: shipment }) {
  const { t } = useTranslation('freight');
  return (
    <>
      <ConsignmentCard consignment={shipment} deskColumns={2} status={<StatusBadge status={shipment.status} />} />
      <Attachments readOnly title={t('shipment.documents')} path={`/shipments/${shipment.id}/documents`} />
      <ShipmentProgress shipment={shipment} />
      <PriceCard title={t('shipment.agreed')} quote={shipment} note={shipment.quoteNote} />
      <Milestones timeline={shipment.timeline} />
    </>
  );
}
