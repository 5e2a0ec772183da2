import { useTranslation } from 'react-i18next';
import { countryName, searchCountries } from '#domain/countries.js';
import { CURRENCY_CODES, currencyName } from '#domain/currencies.js';
import { foldText } from '#domain/foldText.js';
import { normaliseUnit, UNITS } from '#domain/units.js';
import { useLazyModule } from '../feedback/useLazyModule';
import { joinFacts, unitText } from '../text/format';
import { SelectField } from './SelectField';

const USUAL_CURRENCIES = ['USD', 'EUR', 'SGD', 'GBP', 'AED', 'CNY', 'JPY', 'NOK'];

const CURRENCY_OPTIONS = [...new Set([...USUAL_CURRENCIES, ...CURRENCY_CODES])].map((code) => ({
  value: code,
  label: code,
  note: currencyName(code),
}));

const loadPorts = () => import('#domain/ports.js');

export function CountryField(field) {
  const { t } = useTranslation();
  const options = (text) => searchCountries(text).map(({ code, name }) => ({ value: code, label: name }));
  return (
    <SelectField icon="flag" searchHint={t('field.countryHint')} options={options} labelOf={countryName} {...field} />
  );
}

export const CurrencyField = (field) => <SelectField options={CURRENCY_OPTIONS} {...field} />;

/** Offers what was typed as the last choice, unless one of the matches is just that. */
function orAsTyped(matches, typed, note) {
  const isListed = matches.some(({ value, label }) => value === typed || foldText(label) === foldText(typed));
  return typed && !isListed ? [...matches, { value: typed, label: typed, note }] : matches;
}

export function UnitField(field) {
  const { t } = useTranslation();
  function options(text) {
    const typed = normaliseUnit(text);
    const matches = UNITS.filter((unit) => unit.startsWith(typed.toLowerCase())).map((unit) => ({
      value: unit,
      label: unitText(unit),
    }));
    return orAsTyped(matches, typed, t('field.asTyped'));
  }
  return <SelectField options={options} labelOf={unitText} {...field} />;
}

/** Names a port that the server has not named yet, as in a draft. The list of ports is fetched on first use. */
export function usePortName() {
  const { data, error } = useLazyModule(loadPorts);
  return (port) => (data ? data.portName(port) : error ? port : '…');
}

export function PortField(field) {
  const { t } = useTranslation();
  const source = useLazyModule(loadPorts);
  const ports = source.data;

  function options(text) {
    if (!ports) return [];
    const matches = ports.searchPorts(text).map(({ code, name, countryCode }) => ({
      value: code,
      label: name,
      note: joinFacts(countryName(countryCode), code),
    }));
    return orAsTyped(matches, ports.normalisePort(text), t('field.asTyped'));
  }

  return (
    <SelectField
      icon="location"
      searchHint={t('field.portHint')}
      options={options}
      labelOf={ports?.portName}
      source={{ ...source, isLoading: !ports }}
      {...field}
    />
  );
}
