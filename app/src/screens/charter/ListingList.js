import { useTranslation } from 'react-i18next';
import { IconText, joinFacts, numberText, Rating, RecordList, Text } from '../../components';
import { WaitingBadge } from '../../offline/WaitingBadge';
import { openDayText, positionText, typeText, vesselText } from './charterText';

const OwnerRating = ({ listing: { id, owner } }) => (
  <WaitingBadge recordId={id} fallback={<Rating value={owner.ratingAvg} count={owner.ratingCount} />} />
);

export function ListingList({ navigation, ...list }) {
  const { t } = useTranslation('charter');
  return (
    <RecordList
      {...list}
      label={t('market.listings')}
      onOpen={({ id }) => navigation.navigate('Listing', { id })}
      card={(listing) => ({
        icon: 'boat',
        title: listing.vessel.name,
        subtitle: vesselText(listing.vessel),
        trailing: listing.isUnsent || listing.owner.ratingCount > 0 ? <OwnerRating listing={listing} /> : undefined,
        footer: (
          <>
            <IconText icon="location">{positionText(listing)}</IconText>
            <Text variant="small">{listing.owner.name}</Text>
          </>
        ),
      })}
      columns={[
        {
          title: t('vessel.vessel'),
          flex: 3,
          render: ({ vessel }) => vessel.name,
          note: ({ vessel }) => joinFacts(typeText(vessel.type), vessel.flagName),
        },
        {
          title: t('vessel.dwtUnit'),
          width: 70,
          align: 'right',
          mono: true,
          render: ({ vessel }) => numberText(vessel.dwt),
        },
        { title: t('listing.openPort'), flex: 2, render: (listing) => listing.openPortName },
        { title: t('listing.openDate'), width: 90, render: openDayText },
        { title: t('party.owner'), flex: 3, render: ({ owner }) => owner.name },
        {
          title: t('party.rating'),
          width: 120,
          align: 'right',
          render: (listing) => <OwnerRating listing={listing} />,
        },
      ]}
    />
  );
}
