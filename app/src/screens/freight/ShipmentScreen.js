import { useTranslation } from 'react-i18next';
import { DOCUMENT_KINDS } from '#domain/documents.js';
import { ActionBar, Columns, LoadedScreen, moneyText, Notice, Screen } from '../../components';
import { useCancelShipment, useCloseShipment, useShipment } from '../../hooks/freight';
import { RecordStatus } from '../../offline/RecordStatus';
import { PartyCard } from '../bids/PartyCard';
import { RecordReviews } from '../companies/RecordReviews';
import { Attachments } from '../documents/Attachments';
import { DisputeNotice, useDisputeAction } from '../tickets/Dispute';
import { ConsignmentCard } from './ConsignmentCard';
import { otherSideOf, routeText } from './freightText';
import { PriceCard } from './PriceCard';
import { Milestones, ShipmentProgress } from './ShipmentProgress';

const documentKindsFor = (mode) =>
  DOCUMENT_KINDS.filter((kind) => kind !== (mode === 'air' ? 'bill_of_lading' : 'air_waybill'));

function Shipment({ shipment, navigation, onRefresh }) {
  const { t } = useTranslation('freight');
  const closeShipment = useCloseShipment();
  const cancelShipment = useCancelShipment();
  const dispute = useDisputeAction('shipment', shipment);
  const { id, reference, status, side } = shipment;
  const can = (action) => shipment.actions.includes(action);

  const close = () =>
    closeShipment(
      { title: t('close.title', { reference }), message: t('close.message'), confirmLabel: t('close.action') },
      shipment,
    );

  const cancel = () =>
    cancelShipment(
      {
        title: t('cancel.title', { reference }),
        message: t('cancel.message'),
        facts: [
          { label: t('bids:route'), value: routeText(shipment) },
          { label: t('quote.price'), value: moneyText(shipment.price, shipment.currency), mono: true },
        ],
        reasonLabel: t('bids:reason'),
        confirmLabel: t('cancel.action'),
        cancelLabel: t('bids:keep'),
        destructive: true,
      },
      shipment,
    );

  const primary =
    (can('move') && { label: t('milestone.add'), onPress: () => navigation.navigate('MilestoneEditor', { id }) }) ||
    (can('close') && { label: t('close.action'), onPress: close });
  const secondary = can('edit') && {
    label: t('transport.edit'),
    onPress: () => navigation.navigate('TransportEditor', { id }),
  };

  return (
    <Screen
      overline={shipment[otherSideOf(shipment)].name}
      title={reference}
      onRefresh={onRefresh}
      menu={[
        side === 'shipper' && {
          label: t('bids:requestAgain'),
          icon: 'copy',
          onPress: () => navigation.navigate('FreightRequestEditor', { like: shipment.requestId }),
        },
        dispute,
        can('cancel') && { label: t('cancel.action'), icon: 'close-circle', destructive: true, onPress: cancel },
      ]}
      footer={primary && <ActionBar primary={primary} secondary={secondary} />}
    >
      <DisputeNotice type="shipment" record={shipment} />
      {status === 'cancelled' && (
        <Notice
          tone="grey"
          title={t('shipment.cancelled')}
          action={{
            label: t('bids:openRequest'),
            onPress: () => navigation.navigate('FreightRequest', { id: shipment.requestId }),
          }}
        >
          {shipment.timeline.find(({ action }) => action === 'cancelled')?.note}
        </Notice>
      )}
      <Columns
        side={
          <>
            <Milestones timeline={shipment.timeline} />
            <PriceCard title={t('shipment.agreed')} quote={shipment} note={shipment.quoteNote} />
            {['shipper', 'forwarder']
              .filter((party) => party !== side)
              .map((party) => (
                <PartyCard
                  key={party}
                  title={t(`party.${party}`)}
                  party={shipment[party]}
                  contact={shipment.contacts[party]}
                />
              ))}
          </>
        }
      >
        <ConsignmentCard
          consignment={shipment}
          deskColumns={3}
          isCollapsed
          status={<RecordStatus record={shipment} />}
        />
        {status !== 'cancelled' && <ShipmentProgress shipment={shipment} />}
        {side !== 'staff' && <RecordReviews type="shipment" record={shipment} />}
        <Attachments
          title={t('shipment.documents')}
          path={`/shipments/${id}/documents`}
          kinds={documentKindsFor(shipment.mode)}
        />
      </Columns>
    </Screen>
  );
}

export function ShipmentScreen({ route, navigation }) {
  const { t } = useTranslation('freight');
  const query = useShipment(route.params.id);
  return (
    <LoadedScreen query={query} title={t('shipment.title')}>
      {(shipment) => <Shipment shipment={shipment} navigation={navigation} onRefresh={query.refetch} />}
    </LoadedScreen>
  );
}
