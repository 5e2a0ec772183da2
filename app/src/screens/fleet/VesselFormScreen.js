import { useTranslation } from 'react-i18next';
import { HAND_SET_STATUSES, VESSEL_TYPES } from '#domain/vessels.js';
import {
  ActionBar,
  ChipsField,
  confirm,
  CountryField,
  Grid,
  LoadedScreen,
  NumberField,
  Screen,
  SelectField,
  TextField,
} from '../../components';
import { useRemoveVessel, useVessel, useVesselForm } from '../../hooks/fleet';

function VesselForm({ vessel, onDone, ...header }) {
  const { t } = useTranslation('fleet');
  const { control, submit, refusal } = useVesselForm(vessel, onDone);
  const types = VESSEL_TYPES.map((type) => ({ value: type, label: t(`type.${type}`) }));
  const statuses = HAND_SET_STATUSES.map((status) => ({ value: status, label: t(`status.${status}`) }));

  return (
    <Screen
      {...header}
      width="form"
      footer={<ActionBar error={refusal} primary={{ label: t('form.save'), onPress: submit }} />}
    >
      <TextField control={control} name="name" kind="name" label={t('vessel.name')} />
      <Grid columns={1} deskColumns={2}>
        <TextField control={control} name="imo" kind="digits" label={t('vessel.imo')} hint={t('vessel.imoHint')} />
        <SelectField control={control} name="type" label={t('vessel.type')} options={types} />
        <CountryField control={control} name="flag" label={t('vessel.flag')} />
        <NumberField control={control} name="dwt" integer label={t('vessel.dwt')} suffix={t('vessel.dwtUnit')} />
      </Grid>
      {vessel?.status !== 'chartered' && (
        <ChipsField
          control={control}
          name="status"
          label={t('vessel.status')}
          hint={t('vessel.statusHint')}
          options={statuses}
        />
      )}
    </Screen>
  );
}

export function AddVesselScreen({ navigation }) {
  const { t } = useTranslation('fleet');
  return <VesselForm overline={t('menu.Fleet')} title={t('form.add')} onDone={() => navigation.goBack()} />;
}

export function EditVesselScreen({ route, navigation }) {
  const { t } = useTranslation('fleet');
  const query = useVessel(route.params.id);
  const removal = useRemoveVessel();

  async function remove(vessel) {
    const question = {
      title: t('remove.title', { name: vessel.name }),
      message: t('remove.message'),
      confirmLabel: t('remove.action'),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    const { status } = await removal.send(vessel);
    if (status !== 'refused') navigation.navigate('Fleet');
  }

  return (
    <LoadedScreen query={query} title={t('form.edit')} width="form">
      {(vessel) => (
        <VesselForm
          vessel={vessel}
          overline={vessel.name}
          title={t('form.edit')}
          actions={[{ label: t('remove.action'), icon: 'trash', onPress: () => remove(vessel) }]}
          onDone={() => navigation.goBack()}
        />
      )}
    </LoadedScreen>
  );
}
