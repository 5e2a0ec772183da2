import { useTranslation } from 'react-i18next';
import { ORDER_STATUSES } from '#domain/orders.js';
import {
  Chip,
  dayText,
  IconText,
  joinFacts,
  Money,
  RecordList,
  Row,
  Screen,
  SearchField,
  SelectField,
  shortDayText,
  Stack,
  Text,
  Toolbar,
  useSearch,
} from '../../components';
import { useOrderFilters, useOrders, useTradeSide } from '../../hooks/orders';
import { useRole } from '../../navigation/useRole';
import { AtRiskBadge, OrderBadge } from './OrderBadge';

const NO_FILTERS = {
  status: undefined,
  atRisk: undefined,
  vesselId: undefined,
  port: undefined,
  portCallId: undefined,
};

function Filters({ side, filters, onChange }) {
  const { t } = useTranslation('orders');
  const { vessels, ports } = useOrderFilters(side);
  const choices = {
    status: [
      ...['open', 'under_way'].map((value) => ({ value, label: t(`list.group.${value}`) })),
      ...ORDER_STATUSES.map((value) => ({ value, label: t(`status.${value}`) })),
    ],
    vesselId: vessels.map(({ id, name }) => ({ value: id, label: name })),
    port: ports.map(({ code, name }) => ({ value: code, label: name })),
  };
  const useful = Object.entries(choices).filter(([name, options]) => options.length > 1 || filters[name]);

  return (
    <Row wrap gap={0} style={{ columnGap: 6, marginVertical: -6, flexShrink: 1 }}>
      <Chip
        label={t('list.all')}
        selected={!Object.values(filters).some(Boolean)}
        onPress={() => onChange(NO_FILTERS)}
      />
      <Chip
        label={t('atRisk')}
        selected={Boolean(filters.atRisk)}
        onPress={() => onChange({ atRisk: filters.atRisk ? undefined : 'true' })}
      />
      {useful.map(([name, options]) => (
        <SelectField
          key={name}
          chip
          label={t(`list.filter.${name}`)}
          options={options}
          labelOf={(value) => options.find((option) => option.value === value)?.label ?? t(`list.filter.${name}`)}
          value={filters[name] ?? null}
          onChange={(value) => onChange({ [name]: value ?? undefined })}
        />
      ))}
    </Row>
  );
}

const badgesOf = (order) => (
  <Stack gap={4} align="end">
    <OrderBadge order={order} />
    {order.atRisk && <AtRiskBadge />}
  </Stack>
);

const payableOf = ({ payable, currency }) => <Money amount={payable} currency={currency} />;

export function OrdersScreen({ route, navigation }) {
  const { t } = useTranslation('orders');
  const search = useSearch();
  const side = useTradeSide();
  const isCrew = useRole().role === 'crew';
  const filters = Object.fromEntries(Object.keys(NO_FILTERS).map((name) => [name, route.params?.[name]]));
  const orders = useOrders({ q: search.query, side, ...filters });
  const other = side === 'buyer' ? 'supplier' : 'buyer';
  const linesOf = ({ status, lineCount: count, linesDelivered: done }) =>
    t(status === 'in_delivery' ? 'linesOnBoard' : 'lineCount', { count, done });

  function showAll() {
    search.setText('');
    navigation.setParams(NO_FILTERS);
  }

  const empty =
    search.query || Object.values(filters).some(Boolean)
      ? {
          icon: 'search',
          title: t('list.noMatchTitle'),
          message: t('list.noMatchMessage'),
          secondary: { label: t('list.showAll'), onPress: showAll },
        }
      : {
          icon: 'cube',
          title: t('list.emptyTitle'),
          message: t(`list.emptyMessage.${isCrew ? 'crew' : side}`),
          action: {
            label: t(`list.emptyAction.${side}`),
            onPress: () => navigation.navigate(side === 'buyer' ? 'Requests' : 'Inbox'),
          },
        };

  return (
    <Screen
      scroll={false}
      overline={orders.data && t('list.count', { count: orders.total })}
      title={t('menu.Orders')}
      actions={[
        !isCrew && {
          label: t('invoices:menu.Invoices'),
          icon: 'receipt',
          onPress: () => navigation.navigate('Invoices'),
        },
      ]}
    >
      <Toolbar search={<SearchField label={t('list.search')} value={search.text} onChange={search.setText} />}>
        <Filters side={side} filters={filters} onChange={(changes) => navigation.setParams(changes)} />
      </Toolbar>
      <RecordList
        label={t('menu.Orders')}
        list={orders}
        empty={empty}
        onOpen={({ id }) => navigation.navigate('Order', { id })}
        card={(order) => ({
          overline: order.reference,
          title: joinFacts(order.vessel.name, order.title),
          subtitle: order[other].name,
          trailing: badgesOf(order),
          footer: (
            <>
              <IconText icon="location">
                {joinFacts(order.portName, shortDayText(order.deliveredOn ?? order.expectedOn))}
              </IconText>
              {isCrew ? <Text variant="small">{linesOf(order)}</Text> : payableOf(order)}
            </>
          ),
        })}
        columns={[
          {
            title: t('fact.order'),
            flex: 1.2,
            mono: true,
            render: (order) => order.reference,
            note: (order) => order.title,
          },
          { title: t('fact.vessel'), render: (order) => order.vessel.name, note: (order) => order.portName },
          { title: t(`fact.${other}`), flex: 1.3, render: (order) => order[other].name },
          {
            title: t('fact.delivery'),
            render: (order) => dayText(order.deliveredOn ?? order.expectedOn),
            note: linesOf,
          },
          !isCrew && { title: t('totals.payable'), align: 'right', render: payableOf },
          { title: t('list.filter.status'), width: 120, align: 'right', render: badgesOf },
        ]}
      />
    </Screen>
  );
}
