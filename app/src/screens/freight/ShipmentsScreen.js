import { useTranslation } from 'react-i18next';
import { IconText, joinFacts, joinLines, Money, Text, useSearch } from '../../components';
import { useShipments } from '../../hooks/freight';
import { RecordStatus } from '../../offline/RecordStatus';
import { StatusChips } from '../bids/StatusChips';
import { FreightListScreen } from './FreightListScreen';
import { arrivalFact, MODE_ICONS, otherSideOf, routeText } from './freightText';

const FILTERS = ['under_way', 'delivered', 'closed', 'disputed', 'cancelled'];

function Arrival({ shipment }) {
  const arrival = arrivalFact(shipment);
  return arrival && <IconText icon="time" tone={arrival.tone}>{`${arrival.label} ${arrival.value}`}</IconText>;
}

export function ShipmentsScreen({ route, navigation }) {
  const { t } = useTranslation('freight');
  const search = useSearch();
  const { mode, status } = route.params ?? {};
  const shipments = useShipments({ q: search.query, mode, status });
  const otherParty = (shipment) => shipment[otherSideOf(shipment)].name;

  return (
    <FreightListScreen
      {...{ route, navigation, search }}
      title={t('menu.Shipments')}
      overline={shipments.data && t('shipment.count', { count: shipments.total })}
      chips={
        <StatusChips statuses={FILTERS} value={status} onChange={(next) => navigation.setParams({ status: next })} />
      }
      list={shipments}
      empty={{
        icon: 'navigate',
        title: t('shipment.emptyTitle'),
        message: t('shipment.emptyMessage'),
        action: { label: t('shipment.toFreight'), onPress: () => navigation.navigate('Freight') },
      }}
      onOpen={({ id }) => navigation.navigate('Shipment', { id })}
      card={(shipment) => ({
        icon: MODE_ICONS[shipment.mode],
        title: routeText(shipment),
        subtitle: joinLines(shipment.cargo, otherParty(shipment)),
        trailing: <RecordStatus record={shipment} />,
        footer: (
          <>
            <Text variant="small" mono>
              {shipment.reference}
            </Text>
            <Arrival shipment={shipment} />
          </>
        ),
      })}
      columns={[
        {
          title: t('bids:route'),
          flex: 3,
          render: routeText,
          note: (item) => joinFacts(t(`mode.${item.mode}`), item.cargo),
        },
        {
          title: t('bids:reference'),
          width: 140,
          wideOnly: true,
          mono: true,
          render: (item) => item.reference,
          note: (item) => item.documentNumber,
        },
        { title: t('bids:with'), flex: 2, render: otherParty, note: (item) => t(`party.${otherSideOf(item)}`) },
        {
          title: t('shipment.arrival'),
          width: 110,
          render: (item) => <Text tone={arrivalFact(item)?.tone}>{arrivalFact(item)?.value}</Text>,
          note: (item) => arrivalFact(item)?.label,
        },
        {
          title: t('quote.price'),
          width: 130,
          align: 'right',
          render: (item) => <Money amount={item.price} currency={item.currency} />,
        },
        { title: t('bids:statusLabel'), width: 110, align: 'right', render: (item) => <RecordStatus record={item} /> },
      ]}
    />
  );
}
