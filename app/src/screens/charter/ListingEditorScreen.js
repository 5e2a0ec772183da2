import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  DayField,
  deviceToday,
  EmptyState,
  Grid,
  LoadedScreen,
  PortField,
  RecordCard,
  Screen,
  SelectField,
  TextField,
} from '../../components';
import { useIdleVessels, useListing, useListingForm } from '../../hooks/charter';
import { vesselText } from './charterText';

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

function NewListing({ vesselId, navigation }) {
  const { t } = useTranslation('charter');
  const fleet = useIdleVessels();
  const vessels = fleet.items.filter(({ id, status }) => status === 'idle' && id === (vesselId ?? id));
  const header = { title: t('listing.new'), width: 'form' };
  return (
    <LoadedScreen query={fleet} {...header}>
      {() =>
        vessels.length > 0 ? (
          <ListingForm vessels={vessels} onDone={({ id }) => navigation.replace('Listing', { id })} />
        ) : (
          <Screen {...header}>
            <EmptyState
              icon="boat"
              title={t('listing.onlyIdle')}
              message={t('listing.setIdle')}
              action={{ label: t('listing.toFleet'), onPress: () => navigation.navigate('Fleet') }}
            />
          </Screen>
        )
      }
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
