import { useTranslation } from 'react-i18next';
import { ActionBar, Columns, LoadedScreen, moneyText, Screen, useIsPhone } from '../../../components';
import { useOrder } from '../../../hooks/orders';
import { PartyCard } from '../../bids/PartyCard';
import { RecordReviews } from '../../companies/RecordReviews';
import { Attachments } from '../../documents/Attachments';
import { Totals } from '../Totals';
import { DeliveryFacts, ShipCard } from './DeliveryFacts';
import { OrderFollowUp } from './OrderFollowUp';
import { OrderHistory } from './OrderHistory';
import { OrderLines } from './OrderLines';
import { OrderNotices } from './OrderNotices';
import { OrderPapers } from './OrderPapers';
import { OrderProgress } from './OrderProgress';
import { useOrderActions } from './useOrderActions';

function OrderPage({ order, onRefresh }) {
  const { t } = useTranslation('orders');
  const isPhone = useIsPhone();
  const { all, primary, secondary, menu, sheet } = useOrderActions(order);
  const isOffice = order.side !== 'crew';
  const other = order.side === 'supplier' ? 'buyer' : 'supplier';
  const payable =
    isOffice && !order.cancelledAt && (!isPhone || !secondary) && moneyText(order.payable, order.currency);

  return (
    <Screen
      overline={order[other].name}
      title={order.reference}
      actions={[!isPhone && all.pdf]}
      menu={menu.filter((item) => isPhone || item !== all.pdf)}
      onRefresh={onRefresh}
      footer={
        (payable || primary) && (
          <ActionBar label={t('totals.payable')} value={payable} primary={primary} secondary={secondary} />
        )
      }
    >
      <Columns
        side={
          <>
            {!isPhone && <OrderProgress order={order} />}
            {isOffice && <OrderFollowUp order={order} />}
            <DeliveryFacts order={order} />
            <PartyCard title={t(`fact.${other}`)} party={order[other]} contact={order.contact} />
            {isOffice && <Attachments path={`/orders/${order.id}/documents`} />}
            {isPhone && <OrderHistory steps={order.timeline} />}
          </>
        }
      >
        <ShipCard order={order} />
        <OrderNotices order={order} actions={all} />
        {isPhone && <OrderProgress order={order} />}
        <OrderPapers order={order} />
        <RecordReviews type="order" record={order} />
        <OrderLines order={order} />
        {isOffice && <Totals document={order} />}
        {!isPhone && <OrderHistory steps={order.timeline} />}
      </Columns>
      {sheet}
    </Screen>
  );
}

export function OrderScreen({ route }) {
  const { t } = useTranslation('orders');
  const query = useOrder(route.params.id);
  return (
    <LoadedScreen query={query} title={t('fact.order')}>
      {(order) => <OrderPage order={order} onRefresh={query.refetch} />}
    </LoadedScreen>
  );
}
