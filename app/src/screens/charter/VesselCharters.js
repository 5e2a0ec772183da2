import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { joinFacts, ListCard, ListRow, Loaded, Section } from '../../components';
import { useVesselCharters } from '../../hooks/charter';
import { RecordStatus } from '../../offline/RecordStatus';
import { laycanText, positionText, rateText, routeText } from './charterText';

/** For a vessel's page, and not for crew: its listing or the way to list it, and its fixtures. */
export function VesselCharters({ vessel }) {
  const { t } = useTranslation('charter');
  const navigation = useNavigation();
  const charters = useVesselCharters(vessel.id);
  if (vessel.isUnsent) return null;

  return (
    <Section
      title={t('vessel.charters')}
      action={charters.hasMore && { label: t('list.more'), onPress: charters.loadMore }}
    >
      <Loaded query={charters}>
        {({ listing, actions, total }) => (
          <ListCard>
            {actions.includes('list') && (
              <ListRow
                icon="megaphone"
                tone="navy"
                title={t('listing.listThis')}
                subtitle={t('listing.listThisHint')}
                onPress={() => navigation.navigate('ListingEditor', { vesselId: vessel.id })}
              />
            )}
            {listing && (
              <ListRow
                icon="megaphone"
                title={positionText(listing)}
                subtitle={t(listing.isOnMarket ? 'listing.onMarket' : 'listing.hidden')}
                trailing={<RecordStatus record={listing} />}
                onPress={() => navigation.navigate('Listing', { id: listing.id })}
              />
            )}
            {!listing && actions.length === 0 && total === 0 && (
              <ListRow icon="compass" title={t('vessel.noCharters')} subtitle={t('listing.setIdle')} />
            )}
            {charters.items.map((fixture) => (
              <ListRow
                key={fixture.id}
                icon="ribbon"
                title={routeText(fixture)}
                subtitle={joinFacts(laycanText(fixture), fixture.charterer.name, rateText(fixture))}
                trailing={<RecordStatus record={fixture} />}
                onPress={() => navigation.navigate('Fixture', { id: fixture.id })}
              />
            ))}
          </ListCard>
        )}
      </Loaded>
    </Section>
  );
}
