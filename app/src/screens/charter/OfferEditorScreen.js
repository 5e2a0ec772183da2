import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { estimatedTotal, RATE_BASES } from '#domain/charter.js';
import { parseUnitPrice } from '#domain/money.js';
import {
  ActionBar,
  ChipsField,
  CurrencyField,
  DayField,
  deviceToday,
  Grid,
  joinFacts,
  joinLines,
  LoadedScreen,
  moneyText,
  Notice,
  NumberField,
  RecordCard,
  Screen,
  SelectField,
  TextField,
} from '../../components';
import { useCharterOffers, useCharterRequest, useFleetFit, useOfferForm } from '../../hooks/charter';
import { cargoText, laycanText, misfitText, routeText, sizeText, vesselText } from './charterText';

function OfferForm({ request, offers, fleet, askedVesselId, onDone }) {
  const { t } = useTranslation('charter');
  const offerOf = (id) => offers.find((offer) => offer.vesselId === id);
  const ofSize = fleet.filter(({ canOffer }) => canOffer);
  const firstId = askedVesselId ?? (ofSize.find(({ id }) => !offerOf(id)) ?? ofSize[0])?.id ?? null;
  const { control, submit, refusal } = useOfferForm(
    { request, vesselId: firstId, lastOffer: offerOf(firstId) },
    onDone,
  );
  const [vesselId, typedRate, rateBasis, currency] = useWatch({
    control,
    name: ['vesselId', 'rate', 'rateBasis', 'currency'],
  });
  const rate = parseUnitPrice(typedRate);
  const total = rate && estimatedTotal({ rate, rateBasis, currency }, request);
  const vessel = fleet.find(({ id }) => id === vesselId);

  return (
    <Screen
      width="form"
      overline={joinFacts(request.reference, request.charterer.name)}
      title={t('offer.yours')}
      footer={
        <ActionBar
          error={refusal}
          {...(total ? { label: t('offer.total'), value: moneyText(total, currency) } : { note: t('offer.sealed') })}
          primary={{ label: t('offer.send'), onPress: submit }}
        />
      }
    >
      <RecordCard
        icon="compass"
        tone="navy"
        title={routeText(request)}
        subtitle={joinLines(cargoText(request), joinFacts(laycanText(request), sizeText(request)))}
      />
      <SelectField
        control={control}
        name="vesselId"
        icon="boat"
        label={t('vessel.vessel')}
        hint={offerOf(vesselId) && t('offer.replaces')}
        options={fleet.map((one) => ({
          value: one.id,
          label: one.name,
          note: joinFacts(vesselText(one), misfitText(one, request)),
          disabledReason: !one.canOffer && misfitText(one, request),
        }))}
      />
      {vessel?.misfits.length > 0 && <Notice>{misfitText(vessel, request)}</Notice>}
      <ChipsField
        control={control}
        name="rateBasis"
        label={t('offer.basis')}
        options={RATE_BASES.map((value) => ({ value, label: t(`basis.${value}`) }))}
      />
      <Grid>
        <NumberField control={control} name="rate" label={t('offer.rate')} />
        <CurrencyField control={control} name="currency" label={t('bids:currency')} />
      </Grid>
      <TextField
        control={control}
        name="terms"
        multiline
        optional
        label={t('offer.terms')}
        hint={t('offer.termsHint')}
      />
      <DayField
        control={control}
        name="validUntil"
        optional
        min={deviceToday()}
        label={t('bids:validUntil')}
        placeholder={t('offer.untilWithdrawn')}
      />
    </Screen>
  );
}

export function OfferEditorScreen({ route, navigation }) {
  const { t } = useTranslation('charter');
  const { id, vesselId } = route.params;
  const [request, offers, fleet] = [useCharterRequest(id), useCharterOffers(id), useFleetFit(id)];
  return (
    <LoadedScreen query={[request, offers].find(({ data }) => !data) ?? fleet} title={t('offer.yours')} width="form">
      {() => (
        <OfferForm
          request={request.data}
          offers={offers.items}
          fleet={fleet.items}
          askedVesselId={vesselId}
          onDone={() => navigation.goBack()}
        />
      )}
    </LoadedScreen>
  );
}
