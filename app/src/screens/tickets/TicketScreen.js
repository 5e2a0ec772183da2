import { useTranslation } from 'react-i18next';
import { Button, Card, joinFacts, LoadedScreen, RecordCard, Row, Screen, Text } from '../../components';
import { useResolveTicket, useTicket } from '../../hooks/tickets';
import { useOpenRecord } from '../../navigation/useOpenRecord';
import { RecordStatus } from '../../offline/RecordStatus';
import { TicketChat } from './TicketChat';

const RECORD_ICONS = { order: 'cube', shipment: 'navigate', fixture: 'boat' };

function Standing({ ticket }) {
  const { t } = useTranslation('tickets');
  const { send } = useResolveTicket();
  return (
    <Row gap={10}>
      <RecordStatus record={ticket} />
      <Text variant="small" grow>
        {!ticket.isUnsent && t(`standing.${ticket.kind}.${ticket.status}`)}
      </Text>
      {ticket.actions.includes('resolve') && (
        <Button kind="link" compact label={t('markResolved')} onPress={() => send(ticket)} />
      )}
    </Row>
  );
}

function Opening({ ticket: { linkedType, linkedId, linkedReference, ...ticket } }) {
  const { t } = useTranslation('tickets');
  const openRecord = useOpenRecord();
  return (
    <>
      {linkedType && (
        <RecordCard
          icon={RECORD_ICONS[linkedType]}
          title={`${t(`record.${linkedType}`)} ${linkedReference}`}
          subtitle={ticket.respondentName && t('parties', ticket)}
          onPress={() => openRecord(linkedType, linkedId)}
        />
      )}
      {ticket.isUnsent && (
        <Card>
          <Text>{ticket.body}</Text>
        </Card>
      )}
    </>
  );
}

export function TicketScreen({ route }) {
  const { t } = useTranslation('tickets');
  return (
    <LoadedScreen query={useTicket(route.params.id)} title={t('ticket')} width="form">
      {(ticket) => (
        <Screen
          scroll={false}
          width="form"
          overline={joinFacts(t(`kind.${ticket.kind}`), ticket.reference)}
          title={ticket.subject}
        >
          <Standing ticket={ticket} />
          <TicketChat
            ticket={ticket}
            header={<Opening ticket={ticket} />}
            empty={{ icon: 'cloud-offline', title: t('unsent.title'), message: t('unsent.message') }}
          />
        </Screen>
      )}
    </LoadedScreen>
  );
}
