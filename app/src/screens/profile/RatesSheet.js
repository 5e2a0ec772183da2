import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { currencyName } from '#domain/currencies.js';
import { ActionBar, CurrencyField, dayText, joinFacts, NumberField, Sheet, Text, toast } from '../../components';
import { useCompany, useRatesForm } from '../../hooks/company';

function OpenRatesSheet({ currencies = [], onClose }) {
  const { t } = useTranslation('profile');
  const { currency: own, ratesSetOn } = useCompany();
  const form = useRatesForm(currencies, () => onClose());
  const [shown, setShown] = useState(() => Object.keys(form.getValues('rates')));

  function add(currency) {
    if (currency === own) return toast.info(t('rates.own', { currency }));
    if (shown.includes(currency)) return;
    form.setValue(`rates.${currency}`, null);
    setShown([...shown, currency]);
  }

  const save = { label: t('rates.save'), busy: form.isSubmitting, onPress: form.submit };
  return (
    <Sheet title={t('rates.title')} onClose={onClose} footer={<ActionBar error={form.refusal} primary={save} />}>
      <Text tone="soft">{t('rates.help', { currency: own })}</Text>
      {shown.map((currency) => (
        <NumberField
          key={currency}
          control={form.control}
          name={`rates.${currency}`}
          label={t('rates.one', { currency })}
          suffix={own}
          decimals={2}
          hint={joinFacts(
            currencyName(currency),
            ratesSetOn[currency] ? t('rates.setOn', { day: dayText(ratesSetOn[currency]) }) : t('rates.notSet'),
          )}
          onSubmit={form.submit}
        />
      ))}
      <CurrencyField label={t('rates.add')} value={null} onChange={add} />
    </Sheet>
  );
}

/** The company's own exchange rates. `currencies` are those that the screen behind it needs, and come first. */
export const RatesSheet = ({ visible = true, ...sheet }) => visible && <OpenRatesSheet {...sheet} />;
