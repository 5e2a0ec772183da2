import { useTranslation } from 'react-i18next';
import { IconText, joinLines, RecordList, Text } from '../../components';
import { CharterRequestStatus } from './CharterRequestStatus';
import { cargoText, laycanText, routeText, sizeText, typeText } from './charterText';

/** Charter requests: the market's, each with its charterer, or with `isOwn` a charterer's, each with its offers. */
export function RequestList({ isOwn, navigation, ...list }) {
  const { t } = useTranslation('charter');
  const offersText = (request) => (request.status === 'open' ? t('offer.count', { count: request.liveOffers }) : '');
  return (
    <RecordList
      {...list}
      label={t('market.requests')}
      onOpen={({ id }) => navigation.navigate('CharterRequest', { id })}
      card={(request) => ({
        icon: 'compass',
        title: routeText(request),
        subtitle: joinLines(cargoText(request), sizeText(request)),
        trailing: <CharterRequestStatus request={request} />,
        footer: (
          <>
            <IconText icon="calendar-clear">{laycanText(request)}</IconText>
            <Text variant="small" strong={request.liveOffers > 0} tone={request.liveOffers > 0 ? 'navy' : 'soft'}>
              {request.side === 'charterer' ? offersText(request) || request.reference : request.charterer.name}
            </Text>
          </>
        ),
      })}
      columns={[
        { title: t('bids:route'), flex: 3, render: routeText, note: cargoText },
        { title: t('request.laycan'), flex: 2, render: laycanText },
        {
          title: t('request.size'),
          flex: 2,
          render: sizeText,
          note: ({ vesselType }) => (vesselType ? typeText(vesselType) : t('request.anyType')),
        },
        isOwn && {
          title: t('bids:reference'),
          width: 120,
          wideOnly: true,
          mono: true,
          render: (request) => request.reference,
        },
        isOwn
          ? { title: t('offer.offers'), width: 100, render: offersText }
          : { title: t('party.charterer'), flex: 2, render: (request) => request.charterer.name },
        {
          title: t('bids:statusLabel'),
          width: 110,
          align: 'right',
          render: (request) => <CharterRequestStatus request={request} />,
        },
      ]}
    />
  );
}
