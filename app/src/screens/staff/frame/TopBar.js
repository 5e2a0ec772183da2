import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, IconButton, Logo, OverflowMenu, Row, Text } from '../../../components';
import { useSession } from '../../../session/session';
import { useSignOut } from '../../../session/useSignOut';
import { colors } from '../../../theme';

function AccountMenu() {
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
  return <OverflowMenu plain label={t('frame.account')} items={items} />;
}

export function TopBar({ onMenu }) {
  const { t } = useTranslation('staff');
  const name = useSession(({ user }) => user?.name);
  // Inside the phone app, the account is the app's to manage.
  const isInApp = 'ReactNativeWebView' in window;
  return (
    <Row role="banner" gap={10} style={[styles.bar, !onMenu && styles.overSidebar]}>
      {onMenu && <IconButton plain icon="menu" label={t('frame.pages')} onPress={onMenu} />}
      <Logo />
      <Badge tone="navy" label={t(onMenu ? 'frame.staff' : 'title')} />
      <Text tone="soft" align="right" lines={1} grow>
        {!onMenu && name}
      </Text>
      {!isInApp && <AccountMenu />}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 56,
    paddingHorizontal: 8,
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  overSidebar: { paddingLeft: 24, paddingRight: 16 },
});
