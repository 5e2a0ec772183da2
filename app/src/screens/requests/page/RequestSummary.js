import { useTranslation } from 'react-i18next';
import {
  Card,
  dayText,
  Divider,
  Facts,
  joinFacts,
  ListCard,
  ListRow,
  Section,
  Stack,
  StatusBadge,
  timeText,
} from '../../../components';
import { useOpenRecord } from '../../../navigation/useOpenRecord';
import { getScheduleFacts } from '../portCallParts';
import { RequestBadge } from '../RequestBadge';

export function RequestSummary({ request }) {
  const { t } = useTranslation('requests');
  const { vessel, portName, requiredBy, quoteBy, buyerReference, lineCount, openLineCount, timeline = [] } = request;
  return (
    <Card flush>
      <ListRow
        icon="boat"
        title={joinFacts(vessel?.name, portName) || t('untitled')}
        subtitle={vessel && t('imo', { imo: vessel.imo })}
        trailing={<RequestBadge request={request} />}
      />
      <Divider />
      <Stack padding={14}>
        <Facts
          items={[
            { label: t('field.requiredBy'), value: requiredBy && dayText(requiredBy) },
            ...getScheduleFacts(request),
            { label: t('field.quoteBy'), value: quoteBy && dayText(quoteBy) },
            { label: t('field.buyerReference'), value: buyerReference, mono: true },
            ...timeline.map(({ action, at, by, reason }) => ({
              label: t(`status.${action}`),
              value: joinFacts(timeText(at), by, reason),
            })),
            openLineCount < lineCount && {
              label: t('status.ordered'),
              value: t('page.orderedLines', { ordered: lineCount - openLineCount, count: lineCount }),
            },
          ]}
        />
      </Stack>
    </Card>
  );
}

export function RequestOrders({ orders = [] }) {
  const { t } = useTranslation('requests');
  const openRecord = useOpenRecord();
  if (orders.length === 0) return null;
  return (
    <Section title={t('page.orders')}>
      <ListCard>
        {orders.map(({ id, reference, status, supplierName, lineCount }) => (
          <ListRow
            key={id}
            title={supplierName}
            subtitle={joinFacts(reference, t('lines', { count: lineCount }))}
            trailing={<StatusBadge status={status} />}
            onPress={() => openRecord('order', id)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
