import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, DayField, PortField, SelectField } from '../../components';
import { useSession } from '../../session/session';
import { typeOptions } from './charterText';

export const SIZE_CLASSES = {
  coaster: { maxDwt: 10_000 },
  handysize: { minDwt: 10_000, maxDwt: 40_000 },
  supramax: { minDwt: 40_000, maxDwt: 65_000 },
  panamax: { minDwt: 65_000, maxDwt: 100_000 },
  capesize: { minDwt: 100_000 },
};

export function MarketFilters({ tab, filters, onChange }) {
  const { t } = useTranslation('charter');
  const company = useSession((session) => session.company);
  const isOwnOnly = Boolean(filters.ownerId);
  const filter = (name) => ({
    chip: true,
    value: filters[name],
    onChange: (value) => onChange({ [name]: value ?? undefined }),
  });
  const sizes = Object.keys(SIZE_CLASSES).map((value) => ({
    value,
    label: t(`size.${value}.range`),
    note: t(`size.${value}.names`),
  }));
  return (
    <ChipRow>
      <SelectField {...filter('type')} icon="boat" label={t('vessel.type')} options={typeOptions()} />
      <SelectField {...filter('size')} icon="resize" label={t('request.size')} options={sizes} />
      <PortField {...filter('port')} label={t('market.port')} />
      {tab === 'requests' && <DayField {...filter('from')} label={t('market.from')} max={filters.to} />}
      <DayField {...filter('to')} label={t(tab === 'requests' ? 'market.to' : 'market.openBy')} min={filters.from} />
      {tab === 'listings' && company?.roles.includes('owner') && (
        <Chip
          role="checkbox"
          label={t('market.own')}
          selected={isOwnOnly}
          aria-checked={isOwnOnly}
          onPress={() => onChange({ ownerId: isOwnOnly ? undefined : company.id })}
        />
      )}
    </ChipRow>
  );
}
