import { useTranslation } from 'react-i18next';
import { Screen, shortDayText } from '../../components';
import { useOwnOffers } from '../../hooks/charter';
import { DealList } from './DealList';

export function CharterOffersScreen({ navigation }) {
  const { t } = useTranslation('charter');
  const offers = useOwnOffers();
  return (
    <Screen scroll={false} overline={t('menu.CharterMarket')} title={t('offer.ours')}>
      <DealList
        label={t('offer.ours')}
        list={offers}
        voyageOf={(offer) => offer.request}
        noteOf={(offer) => offer.validUntil && t('bids:validTo', { day: shortDayText(offer.validUntil) })}
        empty={{
          icon: 'pricetag',
          title: t('offer.emptyTitle'),
          message: t('offer.emptyMessage'),
          action: {
            label: t('offer.seeRequests'),
            onPress: () => navigation.navigate('CharterMarket', { tab: 'requests' }),
          },
        }}
        onOpen={({ requestId }) => navigation.navigate('CharterRequest', { id: requestId })}
      />
    </Screen>
  );
}
