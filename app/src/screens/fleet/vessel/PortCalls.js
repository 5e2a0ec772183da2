import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ErrorState,
  joinFacts,
  ListCard,
  ListRow,
  Section,
  Skeleton,
  Text,
  timeText,
} from '../../../components';
import { usePortCalls } from '../../../hooks/portCalls';
import { WaitingBadge } from '../../../offline/WaitingBadge';
import { Countdown } from '../badges';

function CallRow({ call, isAtRisk, isPast, onPress }) {
  const { t } = useTranslation('fleet');
  const stay = t('call.stay', { eta: timeText(call.eta), etd: timeText(call.etd) });
  const details = joinFacts(call.berth, call.agent, call.agentPhone);
  const afterwards = isPast ? { tone: 'grey', label: t('call.sailed') } : { tone: 'green', label: t('call.inPort') };
  return (
    <ListRow
      icon={isAtRisk ? 'warning' : 'location'}
      tone={isAtRisk ? 'red' : undefined}
      title={call.portName}
      subtitle={stay}
      trailing={<WaitingBadge recordId={call.id} fallback={<Countdown to={call.eta} afterwards={afterwards} />} />}
      onPress={onPress}
    >
      {Boolean(details) && <Text variant="small">{details}</Text>}
    </ListRow>
  );
}

export function PortCalls({ vesselId, coming, orders, canChange }) {
  const { t } = useTranslation('fleet');
  const navigation = useNavigation();
  const [isPast, setPast] = useState(false);
  const past = usePortCalls(isPast && vesselId, 'past');
  const calls = isPast ? past : coming;
  const opener = (callId) => (canChange ? () => navigation.navigate('PortCall', { id: vesselId, callId }) : undefined);

  function body() {
    if (calls.error) return <ErrorState error={calls.error} onRetry={calls.refetch} />;
    if (calls.isLoading) return <Skeleton rows={1} />;
    const none = isPast
      ? { title: t('call.nonePast') }
      : { title: t('call.none'), subtitle: t(canChange ? 'call.noneHelp' : 'call.noneHelpCrew') };
    return (
      <ListCard>
        {calls.items.length === 0 && <ListRow icon="location" {...none} />}
        {calls.items.map((call) => (
          <CallRow
            key={call.id}
            call={call}
            isPast={isPast}
            isAtRisk={orders.some(({ atRisk, portCall }) => atRisk && portCall.id === call.id)}
            onPress={opener(call.id)}
          />
        ))}
      </ListCard>
    );
  }

  return (
    <Section
      title={t(isPast ? 'call.earlierCalls' : 'call.calls')}
      action={{ label: t(isPast ? 'call.showComing' : 'call.showPast'), onPress: () => setPast(!isPast) }}
    >
      {body()}
      {calls.hasMore && <Button kind="secondary" label={t('list.more')} onPress={calls.loadMore} />}
    </Section>
  );
}
