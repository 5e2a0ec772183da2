import { useTranslation } from 'react-i18next';
import { ORDER_STATUSES } from '#domain/orders.js';
import { Chip, ChipRow, SelectField } from '../../components';
import { useOrderFilters } from '../../hooks/orders';

export const NO_FILTERS = {
  status: undefined,
  atRisk: undefined,
  vesselId: undefined,
  port: undefined,
  portCallId: undefined,
};

export function OrderFilters({ side, filters, onChange }) {
  const { t } = useTranslation('orders');
  const { vessels, ports } = useOrderFilters(side);
  const choices = {
    status: [
      ...['open', 'under_way'].map((value) => ({ value, label: t(`list.group.${value}`) })),
      ...ORDER_STATUSES.map((value) => ({ value, label: t(`status.${value}`) })),
    ],
    vesselId: vessels.map(({ id, name }) => ({ value: id, label: name })),
    port: ports.map(({ code, name }) => ({ value: code, label: name })),
  };
  const useful = Object.entries(choices).filter(([name, options]) => options.length > 1 || filters[name]);

  return (
    <ChipRow>
      <Chip
        label={t('list.all')}
        selected={!Object.values(filters).some(Boolean)}
        onPress={() => onChange(NO_FILTERS)}
      />
      <Chip
        label={t('atRisk')}
        selected={Boolean(filters.atRisk)}
        onPress={() => onChange({ atRisk: filters.atRisk ? undefined : 'true' })}
      />
      {useful.map(([name, options]) => (
        <SelectField
          key={name}
          chip
          label={t(`list.filter.${name}`)}
          options={options}
          labelOf={(value) => options.find((option) => option.value === value)?.label ?? t(`list.filter.${name}`)}
          value={filters[name] ?? null}
          onChange={(value) => onChange({ [name]: value ?? undefined })}
        />
      ))}
    </ChipRow>
  );
}
