import { useTranslation } from 'react-i18next';
import { Badge, Rating, SelectField, Stack, useSearch } from '../../components';
import { useSuppliers } from '../../hooks/requests';

const PAGE_SIZE = 100;

/** Holds a list of `{id, name}`. Those who serve the request's port come first, and are marked. */
export function SupplierField({ port, value, onChange, takenIds = [], ...field }) {
  const { t } = useTranslation('requests');
  const search = useSearch();
  const suppliers = useSuppliers({ port, q: search.query, pageSize: search.query ? undefined : PAGE_SIZE });

  const options = suppliers.items.map(({ id, name, countryName, servesPort, ratingAvg, ratingCount }) => ({
    value: id,
    label: name,
    note: countryName,
    disabledReason: takenIds.includes(id) && t('suppliers.taken'),
    trailing: (
      <Stack gap={3} align="end">
        {servesPort && <Badge tone="green" label={t('suppliers.servesPort')} />}
        <Rating value={ratingAvg} count={ratingCount} />
      </Stack>
    ),
  }));

  return (
    <SelectField
      multiple
      icon="storefront"
      label={t('field.suppliers')}
      searchHint={t('suppliers.search')}
      emptyMessage={t('suppliers.none')}
      options={options}
      source={suppliers}
      onSearch={search.setText}
      value={value.map(({ id }) => id)}
      labelOf={(id) => value.find((supplier) => supplier.id === id)?.name}
      onChange={(ids, option) =>
        onChange(ids.map((id) => value.find((supplier) => supplier.id === id) ?? { id, name: option.label }))
      }
      {...field}
    />
  );
}

/** How many suppliers serve a port, or undefined while that is not known. It shares the picker's read. */
export function useSuppliersAtPort({ side, port }) {
  const { data } = useSuppliers(side === 'buyer' && port && { port, pageSize: PAGE_SIZE });
  return data?.port === port ? data?.atPortCount : undefined;
}
