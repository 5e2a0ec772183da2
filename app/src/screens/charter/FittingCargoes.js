import { useTranslation } from 'react-i18next';
import { joinFacts, joinLines, ListCard, ListRow, Loaded, Section, Text } from '../../components';
import { useMarket } from '../../hooks/charter';
import { CharterRequestStatus } from './CharterRequestStatus';
import { cargoText, laycanText, routeText } from './charterText';

/** For a listing's owner: the requests on the market that match the vessel's size, type and open date. */
export function FittingCargoes({ listing: { vessel, openDate }, navigation }) {
  const { t } = useTranslation('charter');
  const filters = { type: vessel.type, minDwt: vessel.dwt, maxDwt: vessel.dwt, from: openDate };
  const requests = useMarket('requests', { ...filters, pageSize: 10 });

  const renderRow = (request) => (
    <ListRow
      key={request.id}
      icon="compass"
      title={routeText(request)}
      subtitle={joinLines(cargoText(request), joinFacts(laycanText(request), request.charterer.name))}
      trailing={<CharterRequestStatus request={request} />}
      onPress={() => navigation.navigate('CharterRequest', { id: request.id })}
    />
  );

  return (
    <Section
      title={t('listing.fittingCargoes')}
      action={requests.hasMore && { label: t('list.more'), onPress: requests.loadMore }}
    >
      <Loaded query={requests}>
        {({ total }) =>
          total > 0 ? (
            <ListCard>{requests.items.map(renderRow)}</ListCard>
          ) : (
            <Text tone="soft">{t('listing.noCargoFits')}</Text>
          )
        }
      </Loaded>
    </Section>
  );
}
