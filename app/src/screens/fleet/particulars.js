import { t } from 'i18next';
import { countryName } from '#domain/countries.js';
import { VESSEL_TYPES } from '#domain/vessels.js';
import { CountryField, Grid, joinFacts, NumberField, numberText, SelectField, TextField } from '../../components';

// A row of an imported list may lack any of these.
export const typeText = ({ type }) => type && t(`fleet:type.${type}`);
export const flagText = ({ flag }) => flag && countryName(flag);
export const dwtText = ({ dwt }) => dwt && t('fleet:vessel.dwtValue', { dwt: numberText(dwt) });
export const particularsText = (vessel) => joinFacts(typeText(vessel), flagText(vessel), dwtText(vessel));

export const particularsColumns = () => [
  {
    title: t('fleet:vessel.vessel'),
    flex: 3,
    render: ({ name }) => name,
    note: (vessel) => joinFacts(typeText(vessel), flagText(vessel)),
  },
  { title: t('fleet:vessel.imoShort'), width: 64, mono: true, render: ({ imo }) => imo },
  {
    title: t('fleet:vessel.dwtUnit'),
    width: 64,
    align: 'right',
    mono: true,
    render: ({ dwt }) => dwt && numberText(dwt),
  },
];

export const TypeField = (field) => (
  <SelectField options={VESSEL_TYPES.map((type) => ({ value: type, label: typeText({ type }) }))} {...field} />
);

export const ParticularsFields = ({ control }) => (
  <>
    <TextField control={control} name="name" kind="name" label={t('fleet:vessel.name')} />
    <Grid columns={1} deskColumns={2}>
      <TextField
        control={control}
        name="imo"
        kind="digits"
        label={t('fleet:vessel.imo')}
        hint={t('fleet:vessel.imoHint')}
      />
      <TypeField control={control} name="type" label={t('fleet:vessel.type')} />
      <CountryField control={control} name="flag" label={t('fleet:vessel.flag')} />
      <NumberField
        control={control}
        name="dwt"
        integer
        label={t('fleet:vessel.dwt')}
        suffix={t('fleet:vessel.dwtUnit')}
      />
    </Grid>
  </>
);
