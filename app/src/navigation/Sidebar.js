import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, IconButton, Logo, Row, Stack, Text } from '../components';
import { useSession } from '../session/session';
import { useSignOut } from '../session/useSignOut';
import { colors, radius, sizes, tones } from '../theme';
import { MenuLink } from './MenuLink';
import { lineageOf } from './screens';
import { useMenu } from './useMenu';

function Account() {
  const { t } = useTranslation();
  const { user, company } = useSession();
  const signOut = useSignOut();
  return (
    <Row style={styles.account}>
      <Stack gap={0} grow>
        <Text strong lines={1}>
          {user.name}
        </Text>
        <Text variant="small" lines={1}>
          {company.name}
        </Text>
      </Stack>
      <IconButton plain icon="log-out" tone="soft" label={t('action.signOut')} onPress={signOut} />
    </Row>
  );
}

export function Sidebar({ focusedName }) {
  const { t } = useTranslation('shell');
  const insets = useSafeAreaInsets();
  const { entries } = useMenu();
  const current = lineageOf(focusedName).find((screen) => entries.some(({ name }) => name === screen.name));

  const linksOf = (group) =>
    entries
      .filter((entry) => entry.group === group)
      .map((entry) => {
        const isCurrent = entry.name === current?.name;
        const tone = isCurrent ? 'navy' : 'soft';
        return (
          <MenuLink
            key={entry.name}
            entry={entry}
            label={entry.Badge ? undefined : entry.label}
            isCurrent={isCurrent}
            feedback={isCurrent ? null : 'tint'}
            style={[styles.link, isCurrent && styles.current]}
          >
            <Icon name={entry.icon} size={18} tone={tone} />
            <Text strong grow tone={tone} lines={1}>
              {entry.label}
            </Text>
            {entry.Badge && <entry.Badge />}
          </MenuLink>
        );
      });

  const accountLinks = linksOf('account');
  return (
    <View
      role="navigation"
      aria-label={t('mainMenu')}
      style={[styles.sidebar, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <View style={styles.logo}>
        <Logo />
      </View>
      <ScrollView contentContainerStyle={styles.links}>
        {linksOf('work')}
        {accountLinks.length > 0 && (
          <Text variant="overline" style={styles.group}>
            {t('account')}
          </Text>
        )}
        {accountLinks}
      </ScrollView>
      <Account />
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: sizes.sidebar, borderRightWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  logo: { paddingHorizontal: 22, paddingTop: 20, paddingBottom: 10 },
  links: { paddingHorizontal: 14, paddingBottom: 12 },
  link: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    borderRadius: radius.control,
  },
  current: { backgroundColor: tones.navy.ground },
  group: { marginTop: 8, marginBottom: 2, paddingHorizontal: 12 },
  account: { paddingLeft: 26, paddingRight: 14, paddingVertical: 14, borderTopWidth: 1, borderColor: colors.line },
});
