import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { COMPANY_ROLES } from '#domain/roles.js';
import { ChoiceField, SelectField, useSearch } from '../../components';
import { useCompany } from '../../hooks/company';
import { useVessels } from '../../hooks/fleet';

function CrewVesselField({ form: { control, setValue } }) {
  const { t } = useTranslation('profile');
  const search = useSearch();
  const vessels = useVessels({ q: search.query });
  const vesselName = useWatch({ control, name: 'vesselName' });
  return (
    <SelectField
      control={control}
      name="vesselId"
      icon="boat"
      label={t('place.vessel')}
      options={vessels.items.map(({ id, name }) => ({ value: id, label: name }))}
      source={vessels}
      emptyMessage={t('place.noVessel')}
      labelOf={() => vesselName}
      onSearch={search.setText}
      onChange={(_, option) => setValue('vesselName', option?.label)}
    />
  );
}

/** A colleague's role and, for crew, their vessel. */
export function PlaceFields({ form }) {
  const { t } = useTranslation('profile');
  const hasFleet = useCompany().roles.includes('owner');
  const chosen = useWatch({ control: form.control, name: 'companyRole' });
  const options = COMPANY_ROLES.filter((role) => role !== 'crew' || hasFleet).map((role) => ({
    value: role,
    label: t(`place.${role}`),
    note: t(`place.note.${role}`),
  }));
  return (
    <>
      <ChoiceField control={form.control} name="companyRole" label={t('place.role')} options={options} />
      {chosen === 'crew' && hasFleet && <CrewVesselField form={form} />}
    </>
  );
}
