import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { divideRounded } from '#domain/decimal.js';
import { FREIGHT_SERVICES } from '#domain/freight.js';
import { parseMoney, parseQuantity } from '#domain/money.js';
import {
  ActionBar,
  Badge,
  ChoiceField,
  CurrencyField,
  DayField,
  deviceToday,
  Grid,
  joinFacts,
  joinLines,
  LoadedScreen,
  moneyText,
  MoreOptions,
  NumberField,
  RecordCard,
  Screen,
  shortDayText,
  TextField,
} from '../../components';
import { useFreightQuoteForm, useFreightQuotes, useFreightRequest } from '../../hooks/freight';
import { Remark } from '../bids/Remark';
import { loadText, MODE_ICONS, routeText } from './freightText';

/** Forwarders buy by the chargeable kilo or by the container, so that is how they check a price. */
function usePriceCheck(control, { chargeableWeightKg, containerCount }) {
  const { t } = useTranslation('freight');
  const [price, currency] = useWatch({ control, name: ['price', 'currency'] });
  const [amount, units] = [parseMoney(price, currency), parseQuantity(chargeableWeightKg ?? containerCount)];
  if (!amount || !units) return t('quote.priceHint');
  const each = moneyText(divideRounded(amount * parseQuantity(1), units), currency);
  return t(chargeableWeightKg ? 'quote.perKilo' : 'quote.perContainer', { each });
}

function QuoteForm({ request, lastQuote, onDone }) {
  const { t } = useTranslation('freight');
  const { control, submit, refusal, formState } = useFreightQuoteForm(request, lastQuote, onDone);
  const priceCheck = usePriceCheck(control, request);

  return (
    <Screen
      width="form"
      overline={joinFacts(request.reference, request.shipper.name)}
      title={t('quote.yours')}
      footer={
        <ActionBar
          error={refusal}
          note={t(lastQuote ? 'quote.replaces' : 'quote.sealed')}
          primary={{ label: t('quote.send'), onPress: submit }}
        />
      }
    >
      <RecordCard
        icon={MODE_ICONS[request.mode]}
        tone="navy"
        title={routeText(request)}
        subtitle={joinLines(
          joinFacts(request.cargo, loadText(request)),
          joinFacts(t('list.ready', { day: shortDayText(request.readyDate) }), request.incoterm),
        )}
      >
        {request.dangerousGoods && <Badge tone="amber" label={t('request.dangerousGoods')} />}
        <Remark label={t('request.shippersNote')}>{request.note}</Remark>
      </RecordCard>
      <Grid>
        <NumberField control={control} name="price" label={t('quote.price')} hint={priceCheck} />
        <CurrencyField control={control} name="currency" label={t('bids:currency')} />
        <NumberField
          control={control}
          name="transitDays"
          integer
          label={t('quote.transit')}
          suffix={t('bids:daysUnit')}
        />
        <DayField control={control} name="validUntil" min={deviceToday()} icon={null} label={t('bids:validUntil')} />
      </Grid>
      <ChoiceField
        control={control}
        name="includes"
        multiple
        label={t('quote.priceIncludes')}
        options={FREIGHT_SERVICES.map((value) => ({ value, label: t(`service.${value}`) }))}
      />
      <MoreOptions
        summary={t('quote.moreSummary')}
        open={lastQuote?.carrier || lastQuote?.note || formState.errors.carrier || formState.errors.note}
      >
        <TextField control={control} name="carrier" kind="name" optional label={t('shipment.carrier')} />
        <TextField control={control} name="note" multiline optional label={t('bids:note')} hint={t('quote.noteHint')} />
      </MoreOptions>
    </Screen>
  );
}

export function FreightQuoteEditorScreen({ route, navigation }) {
  const { t } = useTranslation('freight');
  const request = useFreightRequest(route.params.id);
  const quotes = useFreightQuotes(route.params.id);
  return (
    <LoadedScreen query={request.data ? quotes : request} title={t('quote.yours')} width="form">
      {() => <QuoteForm request={request.data} lastQuote={quotes.items[0]} onDone={() => navigation.goBack()} />}
    </LoadedScreen>
  );
}
