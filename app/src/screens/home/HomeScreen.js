import { useTranslation } from 'react-i18next';
import { joinFacts, Screen } from '../../components';
import { MenuCard } from '../../navigation/MenuCard';
import { RoleSwitch } from '../../navigation/RoleSwitch';
import { useMenu } from '../../navigation/useMenu';
import { useRole } from '../../navigation/useRole';
import { useSession } from '../../session/session';

export function HomeScreen() {
  const { t } = useTranslation('home');
  const { user, company } = useSession();
  const { role } = useRole();
  const { entries } = useMenu();

  return (
    <Screen
      overline={joinFacts(company.name, t(`role.${role}`))}
      title={t('greeting', { name: user.name.split(' ')[0] })}
      accessory={<RoleSwitch />}
    >
      <MenuCard entries={entries.filter(({ name, group }) => group === 'work' && name !== 'Home')} />
    </Screen>
  );
}
