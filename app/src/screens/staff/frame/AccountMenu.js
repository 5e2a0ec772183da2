import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { OverflowMenu } from '../../../components';
import { useSession } from '../../../session/session';
import { useSignOut } from '../../../session/useSignOut';

export function AccountMenu() {
  const { t } = useTranslation('staff');
  const navigation = useNavigation();
  const { user, company } = useSession();
  const signOut = useSignOut();
  const link = (screen, icon) => ({ icon, label: t(`frame.${screen}`), onPress: () => navigation.navigate(screen) });
  // Staff without a company have no Profile, so what they need of it is here.
  const links = company
    ? [link('Home', 'grid')]
    : [
        user.canConfirmEmail && link('ConfirmEmail', 'mail'),
        link('ChangePassword', 'key'),
        link('CompanySetup', 'business'),
        link('DeleteAccount', 'trash'),
      ];
  const items = [...links, { icon: 'log-out', label: t('action.signOut'), onPress: signOut }];
  return <OverflowMenu label={t('frame.account')} items={items} />;
}
