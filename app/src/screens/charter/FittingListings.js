import { useTranslation } from 'react-i18next';
import { joinFacts, joinLines, ListCard, ListRow, Loaded, Section, StatusBadge, Text } from '../../components';
import { useFittingListings } from '../../hooks/charter';
import { WaitingBadge } from '../../offline/WaitingBadge';
import { dwtText, positionText } from './charterText';
import { InviteButton } from './InviteButton';

export function FittingListings({ request, offers, navigation }) {
  const { t } = useTranslation('charter');
  const listings = useFittingListings(request.id);

  function standingOf(listing) {
    if (offers.some(({ vesselId, status }) => vesselId === listing.vesselId && status === 'offered'))
      return <StatusBadge status="offered" />;
    if (listing.isInvited) return <StatusBadge status="invited" />;
    return (
      <InviteButton
        request={request}
        listing={listing}
        spokenLabel={t('invite.vessel', { name: listing.vessel.name })}
      />
    );
  }

  return (
    <Section
      title={t('invite.fitting')}
      action={listings.hasMore && { label: t('list.more'), onPress: listings.loadMore }}
    >
      <Loaded query={listings}>
        {({ total }) =>
          total === 0 ? (
            <Text tone="soft">{t('invite.noneFit')}</Text>
          ) : (
            <ListCard>
              {listings.items.map((listing) => (
                <ListRow
                  key={listing.id}
                  icon="boat"
                  title={listing.vessel.name}
                  subtitle={joinLines(joinFacts(dwtText(listing.vessel), listing.owner.name), positionText(listing))}
                  action={<WaitingBadge recordId={listing.id} fallback={standingOf(listing)} />}
                  onPress={() => navigation.navigate('Listing', { id: listing.id })}
                />
              ))}
            </ListCard>
          )
        }
      </Loaded>
    </Section>
  );
}
