import { useTranslation } from 'react-i18next';
import { ActionBar, Button, Columns, joinFacts, Notice, Row, Screen, StatusBadge, useIsPhone } from '../../components';
import { useFleetFit, useWithdrawOffer } from '../../hooks/charter';
import { PartyCard } from '../bids/PartyCard';
import { CharterRequestStatus } from './CharterRequestStatus';
import { rateText } from './charterText';
import { FleetFit } from './FleetFit';
import { OpenFixtureBar } from './OpenFixtureBar';
import { RateCard } from './RateCard';
import { VoyageCard } from './VoyageCard';

function OwnOffer({ offer, onRevise }) {
  const { t } = useTranslation('charter');
  const withdraw = useWithdrawOffer();
  const { name } = offer.vessel;
  const question = {
    title: t('offer.withdrawTitle', { name }),
    message: t('offer.withdrawMessage', { rate: rateText(offer) }),
    confirmLabel: t('offer.withdraw'),
    destructive: true,
  };
  return (
    <RateCard title={t('offer.yoursOf', { name })} deal={offer} badge={<StatusBadge status={offer.status} />}>
      {Boolean(offer.obstacle) && <Notice>{offer.obstacle}</Notice>}
      {onRevise && (
        <Row justify="end">
          {offer.actions.includes('withdraw') && (
            <Button kind="secondary" compact label={t('bids:withdraw')} onPress={() => withdraw(question, offer)} />
          )}
          <Button
            kind="secondary"
            compact
            label={t(offer.status === 'offered' ? 'offer.revise' : 'offer.again')}
            onPress={() => onRevise(offer.vesselId)}
          />
        </Row>
      )}
    </RateCard>
  );
}

/** Another company's request, on which an owner can offer. */
export function MarketRequest({ request, offers, navigation, onRefresh }) {
  const { t } = useTranslation('charter');
  const canOffer = request.actions.includes('offer');
  const fleet = useFleetFit(canOffer && request.id);
  const openEditor = (vesselId) => navigation.navigate('OfferEditor', { id: request.id, vesselId });
  const hasNoneOfSize = fleet.data && !fleet.items.some((vessel) => vessel.canOffer);
  const isPhone = useIsPhone();
  const ownOffers = offers.items.map((offer) => (
    <OwnOffer key={offer.id} offer={offer} onRevise={canOffer && openEditor} />
  ));
  const isOver = request.hasLapsed || (request.status !== 'open' && !request.fixtureId);

  return (
    <Screen
      overline={joinFacts(request.reference, request.charterer.name)}
      title={t('request.title')}
      onRefresh={onRefresh}
      footer={
        request.fixtureId ? (
          <OpenFixtureBar id={request.fixtureId} navigation={navigation} />
        ) : (
          canOffer && (
            <ActionBar
              primary={{
                label: t('offer.new'),
                onPress: () => openEditor(),
                disabledReason: hasNoneOfSize && t('fit.noneOfSize'),
              }}
            />
          )
        )
      }
    >
      {isOver && <Notice tone="grey">{t(`request.ended.${request.status}`)}</Notice>}
      <Columns
        side={
          <>
            {!isPhone && ownOffers}
            <PartyCard title={t('party.charterer')} party={request.charterer} />
          </>
        }
      >
        <VoyageCard voyage={request} status={<CharterRequestStatus request={request} />} />
        {isPhone && ownOffers}
        {canOffer && <FleetFit {...{ request, fleet, navigation }} offers={offers.items} onOffer={openEditor} />}
      </Columns>
    </Screen>
  );
}
