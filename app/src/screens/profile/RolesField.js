import { useTranslation } from 'react-i18next';
import { BUSINESS_ROLES } from '#domain/roles.js';
import { ChoiceField } from '../../components';
import { ROLE_ICONS } from '../../navigation/RoleSwitch';

export function RolesField(field) {
  const { t } = useTranslation('auth');
  const options = BUSINESS_ROLES.map((role) => ({
    value: role,
    label: t(`role.${role}`),
    note: t(`setup.roleNote.${role}`),
    icon: ROLE_ICONS[role],
  }));
  return <ChoiceField name="roles" multiple label={t('setup.roles')} options={options} {...field} />;
}
