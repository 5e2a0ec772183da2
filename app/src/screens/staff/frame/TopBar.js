import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, IconButton, Logo, Row, Text } from '../../../components';
import { isInWebView } from '../../../device/hostApp';
import { useSession } from '../../../session/session';
import { colors, sizes } from '../../../theme';
import { NotificationBell } from '../../notifications/NotificationBell';
import { AccountMenu } from './AccountMenu';

export function TopBar({ onMenu }) {
  const { t } = useTranslation('staff');
  const name = useSession(({ user }) => user?.name);
  // Inside the phone app, the account is the app's to manage.
  const isInApp = isInWebView();
  return (
    <Row role="banner" gap={8} style={[styles.bar, !onMenu && styles.overSidebar]}>
      {onMenu && <IconButton icon="menu" label={t('frame.pages')} onPress={onMenu} />}
      <Logo />
      {!onMenu && <Badge tone="navy" label={t('title')} />}
      <Text tone="soft" align="right" lines={1} grow>
        {!onMenu && name}
      </Text>
      {!isInApp && <NotificationBell />}
      {!isInApp && <AccountMenu />}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 64,
    paddingHorizontal: sizes.gutter,
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  overSidebar: { paddingLeft: 24 },
});
