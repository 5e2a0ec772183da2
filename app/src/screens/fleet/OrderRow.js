import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isAtRisk } from '#domain/orders.js';
import {
  Badge,
  IconText,
  joinFacts,
  ListRow,
  Money,
  shortDayText,
  Stack,
  StatusBadge,
  timeText,
} from '../../components';

export const isStillToCome = ({ linesDelivered, lineCount }) => linesDelivered < lineCount;

/** Judges orders by their calls as this device has them, so that a move shows its effect before it is even sent. */
export const judgedBy = (calls, orders = []) =>
  orders.map((order) => {
    const portCall = calls.find(({ id }) => id === order.portCall?.id) ?? order.portCall;
    return { ...order, portCall, atRisk: isAtRisk(order, portCall) };
  });

export function OrderRow({ order }) {
  const { t } = useTranslation('fleet');
  const navigation = useNavigation();
  const { id, atRisk, portCall, deliveredOn, expectedOn } = order;
  return (
    <ListRow
      overline={order.reference}
      title={order.supplier.name}
      subtitle={joinFacts(
        order.title,
        order.portName,
        t(deliveredOn ? 'vessel.delivered' : 'vessel.expected', { day: shortDayText(deliveredOn ?? expectedOn) }),
      )}
      trailing={
        <Stack gap={6} align="end">
          {atRisk ? <Badge tone="red" label={t('vessel.atRisk')} /> : <StatusBadge status={order.status} />}
          {order.currency && <Money amount={order.payable} currency={order.currency} variant="small" tone="ink" />}
        </Stack>
      }
      onPress={() => navigation.navigate('Order', { id })}
    >
      {atRisk && (
        <IconText icon="warning" tone="red">
          {portCall.port === order.port
            ? t('vessel.sailsBefore', { time: timeText(portCall.etd) })
            : t('vessel.divertedTo', { port: portCall.portName })}
        </IconText>
      )}
    </ListRow>
  );
}
