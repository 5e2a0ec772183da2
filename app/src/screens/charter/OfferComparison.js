import { useTranslation } from 'react-i18next';
import { dayText, IconText, joinFacts, Notice, shortDayText, Stack, Text } from '../../components';
import { BidComparison } from '../bids/BidComparison';
import { convertedFigure } from '../bids/convertedFigure';
import { dwtText, totalText, typeText, vesselText } from './charterText';

function Total({ offer, label }) {
  const { t } = useTranslation('charter');
  const note = joinFacts(label, offer.rateBasis === 'per_day' && t('offer.hireOnly'));
  return (
    <Stack gap={0}>
      <Text mono>{totalText(offer)}</Text>
      {Boolean(note) && <Text variant="small">{note}</Text>}
    </Stack>
  );
}

export function OfferComparison({ request, offers, choice }) {
  const { t } = useTranslation('charter');
  const isOpen = request.status === 'open' && !request.hasLapsed;
  const hasMixedBases = new Set(offers.items.filter(choice.canChoose).map(({ rateBasis }) => rateBasis)).size > 1;

  function describe(offer) {
    const { figure, note } = convertedFigure(offer, {
      amount: offer.rate,
      converted: offer.convertedRate,
      currency: offers.data.currency,
    });
    return {
      title: offer.vessel.name,
      subtitle: offer.owner.name,
      party: offer.owner,
      isLive: offer.status === 'offered',
      marks: [
        offer.isLowest && { label: t(`lowest.${offer.rateBasis}`), tone: 'green' },
        offer.obstacle && { label: t('offer.unavailable'), tone: 'red' },
      ],
      figure,
      figureNote: joinFacts(t(`basis.${offer.rateBasis}`), note),
      details: (
        <Stack gap={4}>
          <IconText icon="boat">{vesselText(offer.vessel)}</IconText>
          {Boolean(offer.terms) && <IconText icon="document-text">{offer.terms}</IconText>}
          {Boolean(offer.validUntil) && (
            <IconText icon="time">{t('bids:validTo', { day: shortDayText(offer.validUntil) })}</IconText>
          )}
        </Stack>
      ),
      summary: offer.estimatedTotal && <Total offer={offer} label={t('offer.total')} />,
    };
  }

  return (
    <BidComparison
      title={t('offer.offers')}
      headLabel={t('vessel.vessel')}
      figureLabel={t('offer.rate')}
      list={offers}
      {...{ request, describe, choice }}
      empty={{
        icon: 'pricetag',
        title: t(isOpen ? 'offer.waiting' : 'offer.none'),
        message: isOpen && t('offer.noneMessage'),
      }}
      rows={[
        { label: t('offer.total'), render: (offer) => offer.estimatedTotal && <Total offer={offer} /> },
        { label: t('vessel.type'), render: ({ vessel }) => typeText(vessel.type) },
        { label: t('vessel.deadweight'), render: ({ vessel }) => dwtText(vessel) },
        { label: t('vessel.flag'), render: ({ vessel }) => vessel.flagName },
        {
          label: t('vessel.imo'),
          render: ({ vessel }) => (
            <Text mono selectable>
              {vessel.imo}
            </Text>
          ),
        },
        {
          label: t('bids:validUntil'),
          render: ({ validUntil }) => (validUntil ? dayText(validUntil) : t('offer.untilWithdrawn')),
        },
        { label: t('offer.terms'), render: (offer) => offer.terms },
      ]}
    >
      {hasMixedBases && <Notice tone="grey">{t('offer.mixedBases')}</Notice>}
    </BidComparison>
  );
}
