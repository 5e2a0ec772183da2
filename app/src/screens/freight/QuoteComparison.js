import { useTranslation } from 'react-i18next';
import { FREIGHT_SERVICES } from '#domain/freight.js';
import { dayText, IconText, joinFacts, shortDayText, Stack, Text } from '../../components';
import { BidComparison } from '../bids/BidComparison';
import { convertedFigure } from '../bids/convertedFigure';
import { servicesText, transitText } from './freightText';

function Coverage({ quote, service }) {
  const { t } = useTranslation('freight');
  return quote.includes.includes(service) ? (
    <IconText icon="checkmark" tone="green">
      {t('quote.included')}
    </IconText>
  ) : (
    <IconText icon="close" tone={quote.lacks.includes(service) ? 'amber' : 'faint'}>
      {t('quote.notIncluded')}
    </IconText>
  );
}

export function QuoteComparison({ request, quotes, choice }) {
  const { t } = useTranslation('freight');

  function describe(quote) {
    const { figure, note } = convertedFigure(quote, {
      amount: quote.price,
      converted: quote.convertedPrice,
      currency: quotes.data.currency,
    });
    const isLive = quote.status === 'sent';
    const coversLess = isLive && quote.lacks.length > 0;
    return {
      title: quote.forwarder.name,
      party: quote.forwarder,
      isLive,
      marks: [
        quote.isCheapest && { label: t('quote.cheapest'), tone: 'green' },
        quote.isFastest && { label: t('quote.fastest'), tone: 'blue' },
        coversLess && { label: t('quote.coversLess'), tone: 'amber' },
      ],
      figure,
      figureNote: note,
      details: (
        <Stack gap={4}>
          <IconText icon="checkmark" tone="green">
            {servicesText(quote.includes)}
          </IconText>
          {coversLess && (
            <IconText icon="close" tone="amber">
              {t('quote.without', { services: servicesText(quote.lacks) })}
            </IconText>
          )}
          <IconText icon="time">
            {joinFacts(t('bids:validTo', { day: shortDayText(quote.validUntil) }), quote.carrier)}
          </IconText>
          {Boolean(quote.note) && <IconText icon="chatbubble">{quote.note}</IconText>}
        </Stack>
      ),
      summary: (
        <Stack gap={0}>
          <Text strong>{transitText(quote)}</Text>
          {isLive && <Text variant="small">{t('quote.arrivesOn', { day: shortDayText(quote.arrivesOn) })}</Text>}
        </Stack>
      ),
    };
  }

  return (
    <BidComparison
      title={t('quote.quotes')}
      headLabel={t('party.forwarder')}
      figureLabel={t('quote.price')}
      list={quotes}
      {...{ request, describe, choice }}
      empty={{
        icon: 'pricetag',
        title: t(request.status === 'open' ? 'quote.waiting' : 'quote.none'),
        message: request.status === 'open' && t('quote.noneMessage'),
      }}
      rows={[
        { label: t('quote.transit'), render: transitText },
        { label: t('quote.arrives'), render: (quote) => request.status === 'open' && dayText(quote.arrivesOn) },
        ...FREIGHT_SERVICES.map((service) => ({
          label: t(`service.${service}`),
          render: (quote) => <Coverage quote={quote} service={service} />,
        })),
        { label: t('bids:validUntil'), render: (quote) => dayText(quote.validUntil) },
        { label: t('shipment.carrier'), render: (quote) => quote.carrier },
        { label: t('bids:note'), render: (quote) => quote.note },
      ]}
    />
  );
}
