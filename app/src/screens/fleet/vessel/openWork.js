import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconText, joinFacts, ListCard, ListRow, Section, shortDayText } from '../../../components';
import { RequestBadge } from '../../requests/RequestBadge';
import { OrderRow } from '../OrderRow';

const MOST_SHOWN = 8;

const OrderList = ({ orders, none }) => (
  <ListCard>
    {orders.length === 0 && <ListRow icon="cube" {...none} />}
    {orders.map((order) => (
      <OrderRow key={order.id} order={order} />
    ))}
  </ListCard>
);

export function DueAtCall({ call, orders }) {
  const { t } = useTranslation('fleet');
  return (
    <Section title={t('vessel.dueAt', { port: call.portName })}>
      <OrderList orders={orders} none={{ title: t('vessel.nothingDue'), subtitle: t('vessel.nothingDueHelp') }} />
    </Section>
  );
}

export function OpenOrders({ vesselId, orders, areOthers }) {
  const { t } = useTranslation('fleet');
  const navigation = useNavigation();
  return (
    <Section
      title={t(areOthers ? 'vessel.otherOrders' : 'vessel.orders')}
      action={{ label: t('vessel.allOrders'), onPress: () => navigation.navigate('Orders', { vesselId }) }}
    >
      <OrderList
        orders={orders.filter(({ atRisk }, index) => atRisk || index < MOST_SHOWN)}
        none={
          areOthers
            ? { title: t('vessel.noOtherOrders') }
            : { title: t('vessel.noOrders'), subtitle: t('vessel.noOrdersHelp') }
        }
      />
    </Section>
  );
}

function RequestRow({ request, call }) {
  const { t } = useTranslation('fleet');
  const navigation = useNavigation();
  const { id, title, requiredBy, quoteCount } = request;
  const lines = t('vessel.lines', { count: request.lineCount });
  return (
    <ListRow
      overline={request.reference}
      title={title ?? lines}
      subtitle={joinFacts(
        request.portName,
        requiredBy && t('vessel.requiredBy', { day: shortDayText(requiredBy) }),
        title && lines,
        quoteCount && t('vessel.quotes', { count: quoteCount }),
      )}
      trailing={<RequestBadge request={request} />}
      onPress={() => navigation.navigate('Request', { id })}
    >
      {call && call.port !== request.port && (
        <IconText icon="alert-circle" tone="amber">
          {t('vessel.requestAstray', { port: call.portName })}
        </IconText>
      )}
    </ListRow>
  );
}

export function OpenRequests({ vesselId, requests = [], calls }) {
  const { t } = useTranslation('fleet');
  const navigation = useNavigation();
  return (
    <Section
      title={t('vessel.requests')}
      action={{ label: t('vessel.allRequests'), onPress: () => navigation.navigate('Requests', { vesselId }) }}
    >
      <ListCard>
        {requests.length === 0 && (
          <ListRow icon="document-text" title={t('vessel.noRequests')} subtitle={t('vessel.noRequestsHelp')} />
        )}
        {requests.slice(0, MOST_SHOWN).map((request) => (
          <RequestRow key={request.id} request={request} call={calls.find(({ id }) => id === request.portCallId)} />
        ))}
      </ListCard>
    </Section>
  );
}
