import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  DayRangeField,
  deviceToday,
  Grid,
  LoadedScreen,
  MoreOptions,
  NumberField,
  PortField,
  Screen,
  SelectField,
  TextField,
} from '../../components';
import { useCharterRequest, useCharterRequestForm, useListing } from '../../hooks/charter';
import { typeOptions } from './charterText';

const FOLDED = ['vesselType', 'cargoTonnes', 'durationDays', 'note'];
const SIZE_STEP = 5000;

/** A request that a listed vessel fits, in the round figures that a charterer would give. */
function requestAround({ vessel, openPort }) {
  const minDwt = Math.floor(vessel.dwt / SIZE_STEP) * SIZE_STEP;
  return { loadPort: openPort, vesselType: vessel.type, minDwt, maxDwt: minDwt + SIZE_STEP };
}

function RequestForm({ start, navigation }) {
  const { t } = useTranslation('charter');
  const { control, submit, refusal, formState } = useCharterRequestForm(start, ({ id }) =>
    navigation.replace('CharterRequest', { id }),
  );
  const isUnfolded = useWatch({ control, name: FOLDED }).some(Boolean) || FOLDED.some((name) => formState.errors[name]);

  return (
    <Screen
      width="form"
      overline={t('menu.CharterMarket')}
      title={t('request.new')}
      footer={
        <ActionBar
          error={refusal}
          note={t('request.audience')}
          primary={{ label: t('request.post'), onPress: submit }}
        />
      }
    >
      <TextField control={control} name="cargo" label={t('bids:cargo')} placeholder={t('request.cargoHint')} />
      <Grid columns={1} deskColumns={2}>
        <PortField control={control} name="loadPort" label={t('request.loadPort')} />
        <PortField control={control} name="dischargePort" label={t('request.dischargePort')} />
      </Grid>
      <DayRangeField
        control={control}
        fromName="laycanFrom"
        toName="laycanTo"
        min={deviceToday()}
        label={t('request.laycan')}
        hint={t('request.laycanHint')}
      />
      <Grid>
        <NumberField control={control} name="minDwt" integer label={t('request.minDwt')} suffix={t('vessel.dwtUnit')} />
        <NumberField control={control} name="maxDwt" integer label={t('request.maxDwt')} suffix={t('vessel.dwtUnit')} />
      </Grid>
      <MoreOptions summary={t('request.moreSummary')} open={isUnfolded}>
        <SelectField
          control={control}
          name="vesselType"
          optional
          label={t('request.vesselType')}
          placeholder={t('request.anyType')}
          options={typeOptions()}
        />
        <Grid>
          <NumberField
            control={control}
            name="cargoTonnes"
            integer
            optional
            label={t('request.quantity')}
            suffix={t('request.tonnesUnit')}
          />
          <NumberField
            control={control}
            name="durationDays"
            integer
            optional
            label={t('request.duration')}
            suffix={t('bids:daysUnit')}
          />
        </Grid>
        <TextField
          control={control}
          name="note"
          multiline
          optional
          label={t('bids:note')}
          hint={t('request.noteHint')}
        />
      </MoreOptions>
    </Screen>
  );
}

/** Starts empty, `like` an earlier request, or around the vessel of `listingId`. */
export function CharterRequestEditorScreen({ route, navigation }) {
  const { t } = useTranslation('charter');
  const { like, listingId } = route.params ?? {};
  const [earlier, listing] = [useCharterRequest(like), useListing(listingId)];
  if (!like && !listingId) return <RequestForm navigation={navigation} />;
  return (
    <LoadedScreen query={like ? earlier : listing} title={t('request.new')} width="form">
      {(record) => <RequestForm start={like ? record : requestAround(record)} navigation={navigation} />}
    </LoadedScreen>
  );
}
