import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge, ListCard, ListRow } from '../../../components';
import { useDisputeAction } from '../../tickets/Dispute';

/** What an office can take up with the other company about this order: a row for each. */
export function OrderFollowUp({ order }) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const dispute = useDisputeAction('order', order);
  return (
    <ListCard>
      {order.threadId && (
        <ListRow
          icon="chatbubbles"
          title={t('followUp.messages')}
          trailing={
            order.unreadMessages > 0 ? (
              <Badge tone="navy" label={t('followUp.unread', { count: order.unreadMessages })} />
            ) : null
          }
          onPress={() => navigation.navigate('Thread', { id: order.threadId })}
        />
      )}
      <ListRow
        icon="document-text"
        title={t('followUp.request', { reference: order.rfqReference })}
        subtitle={order.title}
        onPress={() => navigation.navigate('Request', { id: order.rfqId })}
      />
      {dispute && <ListRow icon={dispute.icon} title={dispute.label} onPress={dispute.onPress} />}
    </ListCard>
  );
}
