import { useTranslation } from 'react-i18next';
import { Card, shortDayText, Timeline, timeText } from '../../../components';

export function OrderProgress({ order }) {
  const { t } = useTranslation('orders');
  const { timeline, deliveredOn, invoices, lineCount, linesDelivered, noteCount } = order;
  function timeOf(...actions) {
    const step = timeline.filter(({ action }) => actions.includes(action)).at(-1);
    return step && timeText(step.at);
  }

  const leftAt = timeOf('dispatched') ?? (noteCount > 0 && timeOf('delivery_note'));
  const isInvoiced = deliveredOn && order.invoiceCount === noteCount;
  const stages = [
    { status: 'placed', isReached: true, time: timeOf('placed') },
    { status: 'confirmed', isReached: timeOf('confirmed') || order.status === 'confirmed', time: timeOf('confirmed') },
    {
      status: 'in_delivery',
      isReached: leftAt,
      isGoingOn: !deliveredOn,
      time: !deliveredOn && noteCount > 0 ? t('linesOnBoard', { count: lineCount, done: linesDelivered }) : leftAt,
    },
    {
      status: 'delivered',
      isReached: deliveredOn,
      time: deliveredOn ? shortDayText(deliveredOn) : t('ship.expected', { day: shortDayText(order.expectedOn) }),
    },
    ...(order.side === 'crew'
      ? []
      : [
          { status: 'invoiced', isReached: isInvoiced, time: isInvoiced && timeOf('invoiced') },
          {
            status: 'paid',
            isReached: isInvoiced && invoices.every(({ status }) => status === 'paid'),
            time: order.status === 'closed' && timeOf('paid'),
          },
        ]),
  ];

  const endedEmptyAt = order.cancelledAt ?? (noteCount === 0 && order.closedShortAt);
  const items = stages
    .filter(({ isReached }) => isReached || !endedEmptyAt)
    .map(({ status, isReached, isGoingOn, time }) => {
      const reached = isGoingOn && !endedEmptyAt ? 'current' : 'done';
      return { title: t(`status.${status}`), time, state: isReached ? reached : 'todo' };
    });
  if (endedEmptyAt) {
    items.push({
      title: t(order.cancelledAt ? 'status.cancelled' : 'status.closed'),
      time: timeText(endedEmptyAt),
      state: 'stopped',
    });
  }

  return (
    <Card>
      <Timeline items={items} />
    </Card>
  );
}
