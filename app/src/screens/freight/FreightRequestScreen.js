import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  Columns,
  dayText,
  joinFacts,
  LoadedScreen,
  moneyText,
  Notice,
  Screen,
  StatusBadge,
} from '../../components';
import { useBidChoice } from '../../hooks/bids';
import {
  useAcceptFreightQuote,
  useCancelFreightRequest,
  useFreightQuotes,
  useFreightRequest,
  useWithdrawFreightQuote,
} from '../../hooks/freight';
import { PartyCard } from '../bids/PartyCard';
import { requestMenu } from '../bids/requestMenu';
import { ConsignmentCard } from './ConsignmentCard';
import { FreightRequestStatus } from './FreightRequestStatus';
import { routeText, servicesText, transitText } from './freightText';
import { PriceCard } from './PriceCard';
import { QuoteComparison } from './QuoteComparison';

function OpenShipmentBar({ id, navigation }) {
  const { t } = useTranslation('freight');
  return <ActionBar primary={{ label: t('shipment.open'), onPress: () => navigation.navigate('Shipment', { id }) }} />;
}

function ShippersRequest({ request, quotes, navigation, onRefresh }) {
  const { t } = useTranslation('freight');
  const cancel = useCancelFreightRequest();
  const acceptQuote = useAcceptFreightQuote();
  const choice = useBidChoice(quotes.items, ({ actions }) => request.status === 'open' && actions.includes('accept'));
  const { chosen } = choice;
  const price = chosen && moneyText(chosen.price, chosen.currency);

  async function accept() {
    const question = {
      title: t('accept.title', { name: chosen.forwarder.name }),
      message: t('accept.message'),
      facts: [
        { label: t('bids:route'), value: routeText(request) },
        { label: t('quote.transit'), value: transitText(chosen) },
        { label: t('quote.includes'), value: servicesText(chosen.includes) },
        { label: t('quote.price'), value: price, mono: true, strong: true },
      ],
      confirmLabel: t('accept.confirm'),
    };
    const outcome = await acceptQuote(question, request, chosen);
    if (outcome?.answer) navigation.replace('Shipment', { id: outcome.answer.id });
  }

  const repeat = () => navigation.navigate('FreightRequestEditor', { like: request.id });

  return (
    <Screen
      overline={request.reference}
      title={t('request.title')}
      onRefresh={onRefresh}
      menu={requestMenu(request, { repeat, cancel, cancelMessage: t('request.cancelMessage') })}
      footer={
        request.shipmentId ? (
          <OpenShipmentBar id={request.shipmentId} navigation={navigation} />
        ) : (
          quotes.items.some(choice.canChoose) && (
            <ActionBar
              label={t('quote.price')}
              value={price}
              primary={{ label: t('accept.action'), onPress: accept, disabledReason: !chosen && t('accept.choose') }}
            />
          )
        )
      }
    >
      <ConsignmentCard
        consignment={request}
        isCollapsed={request.liveQuotes > 1}
        status={<FreightRequestStatus request={request} />}
      />
      <QuoteComparison {...{ request, quotes, choice }} />
    </Screen>
  );
}

function ForwardersRequest({ request, quotes, navigation, onRefresh }) {
  const { t } = useTranslation('freight');
  const withdrawQuote = useWithdrawFreightQuote();
  const [quote] = quotes.items;
  const reviseLabel = t(quote?.status === 'sent' ? 'quote.revise' : 'quote.again');

  const withdraw = () =>
    withdrawQuote(
      {
        title: t('quote.withdrawTitle', { price: moneyText(quote.price, quote.currency) }),
        message: t('quote.withdrawMessage'),
        confirmLabel: t('quote.withdraw'),
        destructive: true,
      },
      request,
      quote,
    );

  return (
    <Screen
      overline={joinFacts(request.reference, request.shipper.name)}
      title={t('request.title')}
      onRefresh={onRefresh}
      footer={
        request.shipmentId ? (
          <OpenShipmentBar id={request.shipmentId} navigation={navigation} />
        ) : (
          request.actions.includes('quote') && (
            <ActionBar
              secondary={quote?.actions.includes('withdraw') && { label: t('bids:withdraw'), onPress: withdraw }}
              primary={{
                label: quote ? reviseLabel : t('quote.write'),
                onPress: () => navigation.navigate('FreightQuoteEditor', { id: request.id }),
              }}
            />
          )
        )
      }
    >
      {request.status !== 'open' && !request.shipmentId && (
        <Notice tone="grey">{t(`request.ended.${request.status}`)}</Notice>
      )}
      <Columns
        side={
          <>
            {quote && (
              <PriceCard
                title={t('quote.yours')}
                quote={quote}
                badge={<StatusBadge status={quote.status} />}
                facts={[
                  { label: t('bids:validUntil'), value: dayText(quote.validUntil) },
                  { label: t('shipment.carrier'), value: quote.carrier },
                ]}
                note={quote.note}
              />
            )}
            <PartyCard title={t('party.shipper')} party={request.shipper} />
          </>
        }
      >
        <ConsignmentCard consignment={request} deskColumns={4} status={<FreightRequestStatus request={request} />} />
      </Columns>
    </Screen>
  );
}

export function FreightRequestScreen({ route, navigation }) {
  const { t } = useTranslation('freight');
  const query = useFreightRequest(route.params.id);
  const quotes = useFreightQuotes(route.params.id);
  const onRefresh = () => Promise.all([query.refetch(), quotes.refetch()]);
  return (
    <LoadedScreen query={query} title={t('request.title')}>
      {(request) => {
        const Request = request.side === 'shipper' ? ShippersRequest : ForwardersRequest;
        return <Request {...{ request, quotes, navigation, onRefresh }} />;
      }}
    </LoadedScreen>
  );
}
