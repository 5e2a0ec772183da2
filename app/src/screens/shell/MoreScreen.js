import { useTranslation } from 'react-i18next';
import { joinFacts, ListCard, ListRow, Screen } from '../../components';
import { MenuCard } from '../../navigation/MenuCard';
import { useMenu } from '../../navigation/useMenu';
import { useSession } from '../../session/session';
import { useSignOut } from '../../session/useSignOut';

export function MoreScreen() {
  const { t } = useTranslation('shell');
  const { user, company } = useSession();
  const { tabs, entries } = useMenu();
  const signOut = useSignOut();
  const others = entries.filter((entry) => !tabs.some(({ name }) => name === entry.name));

  return (
    <Screen overline={joinFacts(user.name, company.name)} title={t('menu.More')} width="form">
      <MenuCard entries={others.filter(({ group }) => group === 'work')} />
      <MenuCard entries={others.filter(({ group }) => group === 'account')} />
      <ListCard>
        <ListRow icon="log-out" title={t('action.signOut')} trailing={false} onPress={signOut} />
      </ListCard>
    </Screen>
  );
}
