import { useTranslation } from 'react-i18next';
import { HAND_SET_STATUSES } from '#domain/vessels.js';
import { ActionBar, ChipsField, LoadedScreen, Screen } from '../../components';
import { useVessel, useVesselForm } from '../../hooks/fleet';
import { ParticularsFields } from './particulars';

function VesselForm({ vessel, onDone, ...header }) {
  const { t } = useTranslation('fleet');
  const { control, submit, refusal } = useVesselForm(vessel, onDone);
  const statuses = HAND_SET_STATUSES.map((status) => ({ value: status, label: t(`status.${status}`) }));

  return (
    <Screen
      {...header}
      width="form"
      footer={<ActionBar error={refusal} primary={{ label: t('form.save'), onPress: submit }} />}
    >
      <ParticularsFields control={control} />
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
  return (
    <LoadedScreen query={useVessel(route.params.id)} title={t('form.edit')} width="form">
      {(vessel) => (
        <VesselForm vessel={vessel} overline={vessel.name} title={t('form.edit')} onDone={() => navigation.goBack()} />
      )}
    </LoadedScreen>
  );
}
