import { useTranslation } from 'react-i18next';
import { LoadedScreen } from '../../components';
import { useCharterOffers, useCharterRequest } from '../../hooks/charter';
import { CharterersRequest } from './CharterersRequest';
import { MarketRequest } from './MarketRequest';

export function CharterRequestScreen({ route, navigation }) {
  const { t } = useTranslation('charter');
  const query = useCharterRequest(route.params.id);
  const offers = useCharterOffers(route.params.id);
  const onRefresh = () => Promise.all([query.refetch(), offers.refetch()]);
  return (
    <LoadedScreen query={query} title={t('request.title')}>
      {(request) => {
        const Request = request.side === 'charterer' ? CharterersRequest : MarketRequest;
        return <Request {...{ request, offers, navigation, onRefresh }} />;
      }}
    </LoadedScreen>
  );
}
