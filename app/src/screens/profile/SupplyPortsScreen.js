import { useTranslation } from 'react-i18next';
import { PortField, Text } from '../../components';
import { useSupplyPortsForm } from '../../hooks/company';
import { ProfileForm } from './ProfileForm';

export function SupplyPortsScreen({ navigation }) {
  const { t } = useTranslation('profile');
  const form = useSupplyPortsForm(() => navigation.goBack());
  return (
    <ProfileForm form={form} title={t('ports.title')} action={{ label: t('ports.save') }}>
      <Text tone="soft">{t('ports.help')}</Text>
      <PortField control={form.control} name="supplyPorts" multiple label={t('ports.label')} />
    </ProfileForm>
  );
}
