import { useTranslation } from 'react-i18next';
import { currencyDecimals } from '#domain/currencies.js';
import { dayOf, todayIn } from '#domain/days.js';
import { arrivesLate } from '#domain/quotes.js';
import { MAX_CHARGES, MAX_LEAD_DAYS } from '#domain/schemas/quotes.js';
import {
  Button,
  Card,
  CurrencyField,
  DayField,
  dayText,
  Grid,
  MoreOptions,
  Notice,
  NumberField,
  TextField,
  timeText,
} from '../../components';

function Charges({ terms: { charges, currency }, errors, onChange }) {
  const { t } = useTranslation('quotes');
  const field = (index, name) => ({
    value: charges[index][name],
    error: errors[`charges.${index}.${name}`],
    onChange: (value) =>
      onChange({ charges: charges.map((charge, other) => (other === index ? { ...charge, [name]: value } : charge)) }),
  });
  const remove = (index) => ({
    label: t('action.remove'),
    onPress: () => onChange({ charges: charges.filter((_, other) => other !== index) }),
  });
  return (
    <>
      {charges.map((_, index) => (
        <Card key={index} gap={8}>
          <TextField
            label={t('terms.charge')}
            placeholder={t('terms.chargeHint')}
            maxLength={100}
            action={remove(index)}
            {...field(index, 'label')}
          />
          <NumberField
            label={t('terms.amount')}
            decimals={currencyDecimals(currency)}
            suffix={currency}
            {...field(index, 'amount')}
          />
        </Card>
      ))}
      {charges.length < MAX_CHARGES && (
        <Button
          kind="secondary"
          compact
          icon="add"
          label={t('terms.addCharge')}
          onPress={() => onChange({ charges: [...charges, { label: '', amount: null }] })}
        />
      )}
    </>
  );
}

/** Warns when `leadDays` ends after the required-by day or after the tied call's ETD, naming the earlier of the two. */
function LateNotice({ request: { requiredBy, portCall }, leadDays, today }) {
  const { t } = useTranslation('quotes');
  const etd = portCall?.etd;
  const isValid = Number.isInteger(leadDays) && leadDays <= MAX_LEAD_DAYS;
  if (!isValid || !arrivesLate(leadDays, { today, requiredBy, etd })) return null;
  const sailsFirst = Boolean(etd) && dayOf(etd) < requiredBy;
  return (
    <Notice>
      {sailsFirst ? t('terms.afterSailing', { time: timeText(etd) }) : t('terms.late', { day: dayText(requiredBy) })}
    </Notice>
  );
}

export function TermsFields({ request, terms, errors, onChange }) {
  const { t } = useTranslation('quotes');
  const today = todayIn(request.timeZone);
  const field = (name) => ({
    value: terms[name],
    error: errors[name],
    onChange: (value) => onChange({ [name]: value }),
  });

  return (
    <>
      <Grid>
        <CurrencyField label={t('terms.currency')} {...field('currency')} />
        <NumberField integer label={t('terms.leadTime')} suffix={t('terms.days')} {...field('leadDays')} />
      </Grid>
      <LateNotice request={request} leadDays={terms.leadDays} today={today} />
      <DayField label={t('terms.validUntil')} min={today} {...field('validUntil')} />
      <TextField
        optional
        label={t('terms.deliveryTerms')}
        placeholder={t('terms.deliveryTermsHint')}
        maxLength={200}
        {...field('deliveryTerms')}
      />
      <MoreOptions
        summary={t('terms.moreSummary')}
        open={terms.charges.length > 0 || Boolean(terms.taxPercent || terms.discount || terms.note)}
      >
        <Charges terms={terms} errors={errors} onChange={onChange} />
        <Grid>
          <NumberField label={t('terms.discount')} suffix="%" {...field('discount')} />
          <NumberField label={t('terms.tax')} suffix="%" {...field('taxPercent')} />
        </Grid>
        <TextField optional multiline label={t('terms.note')} maxLength={2000} {...field('note')} />
      </MoreOptions>
    </>
  );
}
