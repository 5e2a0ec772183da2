import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import {
  Button,
  Chips,
  joinFacts,
  LoadedScreen,
  Notice,
  Row,
  Screen,
  Stack,
  StatusBadge,
  useIsPhone,
} from '../../../components';
import { useStaffTicket } from '../../../hooks/supportDesk';
import { TicketChat } from '../../tickets/TicketChat';
import { PersonCard } from '../PersonCard';
import { LinkedRecord } from './LinkedRecord';
import { RulingSheet } from './RulingSheet';

function Details({ ticket, style }) {
  const { t } = useTranslation('staff');
  return (
    <ScrollView tabIndex={0} style={style} contentContainerStyle={styles.details}>
      <PersonCard record={ticket} />
      {ticket.record && <LinkedRecord type={ticket.linkedType} record={ticket.record} />}
      {ticket.linkedType && !ticket.record && (
        <Notice tone="grey" icon="lock-closed">
          {t('tickets.recordIsPrivate', ticket)}
        </Notice>
      )}
    </ScrollView>
  );
}

function TicketDesk({ ticket }) {
  const { t } = useTranslation('staff');
  const isSideBySide = !useIsPhone();
  const [view, setView] = useState('messages');
  const [isResolving, setResolving] = useState(false);
  const { kind, record } = ticket;

  const views = [
    { value: 'messages', label: t('tickets.messages') },
    { value: 'details', label: record ? t(`tickets:record.${ticket.linkedType}`) : t('tickets.details') },
  ];
  const action = ticket.actions.includes('resolve') ? (
    <Button compact label={t(`ruling.open.${kind}`)} onPress={() => setResolving(true)} />
  ) : (
    <StatusBadge status={ticket.status} />
  );

  return (
    <Screen
      scroll={false}
      overline={joinFacts(ticket.reference, ticket.linkedReference)}
      title={ticket.subject}
      accessory={isSideBySide && action}
    >
      {!isSideBySide && (
        <Row justify="between">
          <Chips wrap label={t('tickets.view')} options={views} value={view} onChange={setView} />
          {action}
        </Row>
      )}
      <Row grow gap={24} align="stretch">
        {(isSideBySide || view === 'messages') && (
          <Stack grow>
            <TicketChat ticket={ticket} placeholder={t(`tickets.placeholder.${kind}`)} />
          </Stack>
        )}
        {(isSideBySide || view === 'details') && (
          <Details ticket={ticket} style={record || !isSideBySide ? styles.half : styles.narrow} />
        )}
      </Row>
      {isResolving && <RulingSheet ticket={ticket} onClose={() => setResolving(false)} />}
    </Screen>
  );
}

export function TicketPage({ route }) {
  const { t } = useTranslation('tickets');
  return (
    <LoadedScreen query={useStaffTicket(route.params.id)} title={t('ticket')}>
      {(ticket) => <TicketDesk ticket={ticket} />}
    </LoadedScreen>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
  narrow: { flexGrow: 0, width: 300 },
  details: { gap: 12, paddingBottom: 24 },
});
