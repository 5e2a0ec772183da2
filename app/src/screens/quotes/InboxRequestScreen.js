import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  Badge,
  Card,
  confirm,
  dayText,
  Facts,
  joinFacts,
  ListCard,
  ListRow,
  LoadedScreen,
  moneyText,
  Notice,
  Rating,
  Screen,
  Text,
} from '../../components';
import { useInboxRequest, useNoteOpened, useWithdrawQuote } from '../../hooks/quotes';
import { useOpenRequestPdf } from '../../hooks/requests';
import { Attachments } from '../documents/Attachments';
import { LongPage } from '../requests/LongPage';
import { DiversionNotice, getScheduleFacts } from '../requests/portCallParts';
import { DeclineSheet } from './DeclineSheet';
import { OwnQuote, StandingNotice } from './OwnQuote';
import { RequestLine } from './RequestLine';
import { StateBadge } from './StateBadge';
import { useHasDraft, useUnsentQuote } from './useQuoteDraft';

function Particulars({ request, navigation }) {
  const { t } = useTranslation('quotes');
  const { buyer, vessel, threadId, unreadMessages } = request;
  return (
    <>
      <Card>
        <Facts
          items={[
            { label: t('inbox.state'), value: <StateBadge request={request} /> },
            { label: t('request.vessel'), value: joinFacts(vessel.name, t('request.imo', vessel)) },
            { label: t('request.port'), value: request.portName },
            { label: t('request.requiredBy'), value: dayText(request.requiredBy) },
            ...getScheduleFacts(request),
            { label: t('request.quoteBy'), value: request.quoteBy && dayText(request.quoteBy) },
            { label: t('request.buyerReference'), value: request.buyerReference },
          ]}
        />
      </Card>
      <ListCard>
        <ListRow
          icon="business"
          title={buyer.name}
          subtitle={buyer.countryName}
          trailing={<Rating value={buyer.ratingAvg} count={buyer.ratingCount} />}
          onPress={() => navigation.navigate('Company', { id: buyer.id })}
        />
        {threadId && (
          <ListRow
            icon="chatbubbles"
            title={t('request.messages')}
            subtitle={t('request.messagesNote')}
            trailing={
              unreadMessages > 0 ? <Badge tone="navy" label={t('request.unread', { count: unreadMessages })} /> : null
            }
            onPress={() => navigation.navigate('Thread', { id: threadId })}
          />
        )}
      </ListCard>
    </>
  );
}

function InboxRequest({ request, navigation }) {
  const { t } = useTranslation('quotes');
  const { id, reference, quote, actions } = request;
  const [isDeclining, setDeclining] = useState(false);
  const isStarted = useHasDraft(request);
  const unsent = useUnsentQuote(request);
  const withdraw = useWithdrawQuote();
  const openPdf = useOpenRequestPdf();
  useNoteOpened(request);

  async function askToWithdraw() {
    const isSure = await confirm({
      title: t('withdraw.title'),
      message: t('withdraw.message', { reference, amount: moneyText(quote.payable, quote.currency) }),
      confirmLabel: t('withdraw.action'),
      destructive: true,
    });
    if (isSure) await withdraw.send(request);
  }

  const editorLabel = (isStarted && 'continueQuote') || ((quote || unsent) && 'reviseQuote') || 'writeQuote';
  const latestOrder = request.orders.at(-1);
  const [primary, secondary] = [
    latestOrder && {
      label: t('request.openOrder'),
      onPress: () => navigation.navigate('Order', { id: latestOrder.id }),
    },
    actions.includes('quote') && {
      label: t(`request.${editorLabel}`),
      onPress: () => navigation.navigate('QuoteEditor', { id }),
    },
    actions.includes('decline') && { label: t('decline.action'), onPress: () => setDeclining(true) },
  ].filter(Boolean);

  return (
    <Screen
      overline={reference}
      title={request.title ?? request.vessel.name}
      scroll={false}
      footer={primary && <ActionBar primary={primary} secondary={secondary} />}
      menu={[
        { label: t('request.requestPdf'), icon: 'document-text', onPress: () => openPdf(request) },
        quote?.actions.includes('withdraw') &&
          !unsent && { label: t('withdraw.action'), icon: 'arrow-undo', destructive: true, onPress: askToWithdraw },
      ]}
    >
      {unsent ? (
        <Notice tone={unsent.refusal ? 'red' : 'amber'}>{unsent.refusal?.message ?? t('standing.waiting')}</Notice>
      ) : (
        <StandingNotice request={request} />
      )}
      <DiversionNotice request={request} />
      <LongPage
        side={
          <>
            <Particulars request={request} navigation={navigation} />
            {quote && <OwnQuote request={request} />}
            <Attachments readOnly path={`/rfqs/${id}/documents`} />
          </>
        }
        head={
          <Text variant="heading" level={2}>
            {t('lines', { count: request.lines.length })}
          </Text>
        }
        items={request.lines}
        renderItem={(_, position) => <RequestLine request={request} position={position} />}
      />
      {isDeclining && <DeclineSheet request={request} onClose={() => setDeclining(false)} />}
    </Screen>
  );
}

export function InboxRequestScreen({ route, navigation }) {
  const { t } = useTranslation('quotes');
  const query = useInboxRequest(route.params.id);
  return (
    <LoadedScreen query={query} title={t('request.title')}>
      {(request) => <InboxRequest request={request} navigation={navigation} />}
    </LoadedScreen>
  );
}
