import { useTranslation } from 'react-i18next';
import { ActionBar, moneyText, Notice, Screen } from '../../components';
import { useBidChoice } from '../../hooks/bids';
import { useCancelCharterRequest, useFixOffer } from '../../hooks/charter';
import { requestMenu } from '../bids/requestMenu';
import { CharterRequestStatus } from './CharterRequestStatus';
import { laycanText, rateText, routeText, totalText } from './charterText';
import { FittingListings } from './FittingListings';
import { OfferComparison } from './OfferComparison';
import { OpenFixtureBar } from './OpenFixtureBar';
import { VoyageCard } from './VoyageCard';

export function CharterersRequest({ request, offers, navigation, onRefresh }) {
  const { t } = useTranslation('charter');
  const cancel = useCancelCharterRequest();
  const fixOffer = useFixOffer();
  const choice = useBidChoice(offers.items, ({ actions }) => request.status === 'open' && actions.includes('fix'));
  const { chosen } = choice;
  const repeat = () => navigation.navigate('CharterRequestEditor', { like: request.id });

  async function fix() {
    const question = {
      title: t('fix.title', { name: chosen.vessel.name }),
      message: t('fix.message'),
      facts: [
        { label: t('party.owner'), value: chosen.owner.name },
        { label: t('bids:route'), value: routeText(request) },
        { label: t('request.laycan'), value: laycanText(request) },
        { label: t('offer.rate'), value: rateText(chosen), strong: true },
        { label: t('offer.total'), value: totalText(chosen) },
      ],
      confirmLabel: t('fix.confirm'),
    };
    const outcome = await fixOffer(question, chosen);
    if (outcome?.answer) navigation.navigate('Fixture', { id: outcome.answer.id });
  }

  return (
    <Screen
      overline={request.reference}
      title={t('request.title')}
      onRefresh={onRefresh}
      menu={requestMenu(request, { repeat, cancel, cancelMessage: t('request.cancelMessage') })}
      footer={
        request.fixtureId ? (
          <OpenFixtureBar id={request.fixtureId} navigation={navigation} />
        ) : (
          offers.items.some(choice.canChoose) && (
            <ActionBar
              label={chosen && t(`basis.${chosen.rateBasis}`)}
              value={chosen && moneyText(chosen.rate, chosen.currency)}
              primary={{ label: t('fix.action'), onPress: fix, disabledReason: !chosen && t('fix.choose') }}
            />
          )
        )
      }
    >
      {request.hasLapsed && (
        <Notice action={{ label: t('bids:requestAgain'), onPress: repeat }}>{t('request.ended.open')}</Notice>
      )}
      <VoyageCard
        voyage={request}
        deskColumns={5}
        isCollapsed={request.liveOffers > 1}
        status={<CharterRequestStatus request={request} />}
      />
      <OfferComparison {...{ request, offers, choice }} />
      {request.actions.includes('invite') && (
        <FittingListings request={request} offers={offers.items} navigation={navigation} />
      )}
    </Screen>
  );
}
