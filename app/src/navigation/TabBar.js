import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, useIsDesk } from '../components';
import { colors, maxFontScale } from '../theme';
import { MenuLink } from './MenuLink';
import { useMenu } from './useMenu';

export function TabBar({ state, insets }) {
  const { t } = useTranslation('shell');
  const { tabs } = useMenu();
  if (useIsDesk()) return null;

  const focusedName = state.routes[state.index].name;
  const currentName = tabs.some(({ name }) => name === focusedName) ? focusedName : 'More';
  return (
    <View role="navigation" aria-label={t('mainMenu')} style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map((tab) => {
        const isCurrent = tab.name === currentName;
        const tone = isCurrent ? 'navy' : 'faint';
        return (
          <MenuLink key={tab.name} entry={tab} label={tab.tabLabel} isCurrent={isCurrent} style={styles.tab}>
            <Icon name={tab.icon} size={23} tone={tone} />
            <Text
              variant="small"
              strong
              tone={tone}
              lines={1}
              maxFontSizeMultiplier={maxFontScale.fixedSize}
              style={styles.label}
            >
              {tab.tabLabel}
            </Text>
          </MenuLink>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  tab: { flex: 1, height: 62, alignItems: 'center', justifyContent: 'center', gap: 1 },
  label: { fontSize: 11 },
});
