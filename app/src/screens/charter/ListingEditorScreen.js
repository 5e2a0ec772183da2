import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  DayField,
  deviceToday,
  Grid,
  LoadedScreen,
  PortField,
  RecordCard,
  Screen,
  SelectField,
  TextField,
} from '../../components';
import { useListing, useListingForm, useOwnListings, useVesselsToList } from '../../hooks/charter';
import { vesselText } from './charterText';
import { NoListableVessel } from './NoListableVessel';

function ListingForm({ listing, vessels, onDone }) {
  const { t } = useTranslation('charter');
  const onlyVessel = vessels.length === 1 ? vessels[0] : null;
  const { control, submit, refusal } = useListingForm({ listing, vessels, vesselId: onlyVessel?.id ?? null }, onDone);

  return (
    <Screen
      width="form"
      overline={t('menu.CharterMarket')}
      title={t(listing ? 'listing.edit' : 'listing.new')}
      footer={
        <ActionBar
          error={refusal}
          note={t('listing.audience')}
          primary={{ label: t(listing ? 'listing.save' : 'listing.publish'), onPress: submit }}
        />
      }
    >
      {onlyVessel ? (
        <RecordCard icon="boat" tone="navy" title={onlyVessel.name} subtitle={vesselText(onlyVessel)} />
      ) : (
        <SelectField
          control={control}
          name="vesselId"
          icon="boat"
          label={t('vessel.vessel')}
          hint={t('listing.onlyIdle')}
          options={vessels.map((vessel) => ({ value: vessel.id, label: vessel.name, note: vesselText(vessel) }))}
        />
      )}
      <Grid columns={1} deskColumns={2}>
        <PortField control={control} name="openPort" label={t('listing.openPort')} />
        <DayField control={control} name="openDate" min={deviceToday()} label={t('listing.openDate')} />
      </Grid>
      <TextField control={control} name="note" multiline optional label={t('bids:note')} hint={t('listing.noteHint')} />
    </Screen>
  );
}

function FleetListingForm({ vessels, listings, navigation }) {
  const { t } = useTranslation('charter');
  // Read once, so that the form stays mounted while its own listing is being sent.
  const [listedVesselIds] = useState(() =>
    listings.filter(({ isUnsent }) => !isUnsent).map(({ vesselId }) => vesselId),
  );
  const listableVessels = vessels.filter(({ id, status }) => status === 'idle' && !listedVesselIds.includes(id));
  if (listableVessels.length > 0) {
    return <ListingForm vessels={listableVessels} onDone={({ id }) => navigation.replace('Listing', { id })} />;
  }
  return (
    <Screen width="form" overline={t('menu.CharterMarket')} title={t('listing.new')}>
      <NoListableVessel vessels={vessels} navigation={navigation} />
    </Screen>
  );
}

function NewListing({ vesselId, navigation }) {
  const { t } = useTranslation('charter');
  const fleet = useVesselsToList(vesselId);
  const listings = useOwnListings();
  return (
    <LoadedScreen query={listings.isLoading ? listings : fleet} title={t('listing.new')} width="form">
      {() => <FleetListingForm vessels={fleet.items} listings={listings.items} navigation={navigation} />}
    </LoadedScreen>
  );
}

/** Edits the listing `id`, or lists the vessel `vesselId`, or any idle one. */
export function ListingEditorScreen({ route, navigation }) {
  const { t } = useTranslation('charter');
  const { id, vesselId } = route.params ?? {};
  const query = useListing(id);
  if (!id) return <NewListing vesselId={vesselId} navigation={navigation} />;
  return (
    <LoadedScreen query={query} title={t('listing.edit')} width="form">
      {(listing) => <ListingForm listing={listing} vessels={[listing.vessel]} onDone={() => navigation.goBack()} />}
    </LoadedScreen>
  );
}
