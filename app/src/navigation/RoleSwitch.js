import { useTranslation } from 'react-i18next';
import { OverflowMenu } from '../components';
import { useRole } from './useRole';

export const ROLE_ICONS = { owner: 'boat', supplier: 'storefront', forwarder: 'airplane', charterer: 'compass' };

/** For the header of Home. A company with one role sees nothing. */
export function RoleSwitch() {
  const { t } = useTranslation('shell');
  const { role: current, roles, setRole } = useRole();
  if (roles.length < 2) return null;

  const items = roles.map((role) => ({
    label: t(`role.${role}`),
    note: role === current && t('currentRole'),
    icon: ROLE_ICONS[role],
    onPress: () => setRole(role),
  }));
  return <OverflowMenu icon="swap-horizontal" label={t('switchRole')} items={items} />;
}
