import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BUSINESS_ROLES } from '#domain/roles.js';
import { ChoiceField, SwitchField } from '../../components';
import { ROLE_ICONS } from '../../navigation/RoleSwitch';

/** The company's `roles` and, for a forwarder or shipper, `quotesFreight`. */
export function RolesField({ control, hint }) {
  const { t } = useTranslation('auth');
  const roles = useWatch({ control, name: 'roles' });
  const options = BUSINESS_ROLES.map((role) => ({
    value: role,
    label: t(`role.${role}`),
    note: t(`setup.roleNote.${role}`),
    icon: ROLE_ICONS[role],
  }));
  return (
    <>
      <ChoiceField control={control} name="roles" multiple label={t('setup.roles')} hint={hint} options={options} />
      {roles.includes('forwarder') && (
        <SwitchField
          control={control}
          name="quotesFreight"
          label={t('profile:company.quotesFreight')}
          hint={t('profile:company.quotesFreightHint')}
        />
      )}
    </>
  );
}
