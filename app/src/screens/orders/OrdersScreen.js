import { useTranslation } from 'react-i18next';
import {
  dayText,
  IconText,
  joinFacts,
  Money,
  RecordList,
  Screen,
  SearchField,
  shortDayText,
  Stack,
  Text,
  Toolbar,
  useSearch,
} from '../../components';
import { useOrders, useTradeSide } from '../../hooks/orders';
import { useRole } from '../../navigation/useRole';
import { RecordStatus } from '../../offline/RecordStatus';
import { AtRiskBadge } from './AtRiskBadge';
import { NO_FILTERS, OrderFilters } from './OrderFilters';

const badgesOf = (order) => (
  <Stack gap={4} align="end">
    <RecordStatus record={order} />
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
        <OrderFilters side={side} filters={filters} onChange={(changes) => navigation.setParams(changes)} />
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
