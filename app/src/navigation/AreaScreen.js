import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Loaded, Screen, ScreenContext, useIsDesk, useLazyModule } from '../components';
import { QueueStrip } from '../offline/QueueStrip';
import { screens } from './screens';
import { useMenu } from './useMenu';

function Content({ screen, route, navigation }) {
  const { t } = useTranslation();
  const code = useLazyModule(screen.load);
  if (!code.data) {
    return (
      <Screen title={screen.menu ? t(`${screen.area}:menu.${screen.name}`) : t('state.loading')}>
        <Loaded query={code} />
      </Screen>
    );
  }
  const Component = code.data[`${screen.name}Screen`];
  // Keyed, so that nothing typed for one record is carried over to another.
  return <Component key={route.params?.id} route={route} navigation={navigation} />;
}

/** Fetches a screen's code with the rest of its area, and tells its frame about Back, the title and the queue. */
export function AreaScreen({ route, navigation }) {
  const screen = screens.get(route.name);
  const isFocused = useIsFocused();
  const isDesk = useIsDesk();
  const insets = useSafeAreaInsets();
  const { tabs, entries } = useMenu();
  const isTopLevel = !screen.bare && (isDesk ? entries : tabs).some(({ name }) => name === screen.name);
  const isAboveTabBar = screen.isTab && !isDesk;

  const context = useMemo(() => {
    const goBack = () => (navigation.canGoBack() ? navigation.goBack() : navigation.navigate(isDesk ? 'Home' : 'More'));
    return {
      isFocused,
      onBack: isTopLevel ? undefined : goBack,
      onTitle: (title) => navigation.setOptions({ title }),
      strip: screen.name !== 'Outbox' && <QueueStrip />,
    };
  }, [isDesk, isFocused, isTopLevel, navigation, screen]);

  // A browser would leave the other tabs within reach of the keyboard.
  const isHidden = Platform.OS === 'web' && !isFocused;
  return (
    <View style={isHidden ? styles.hidden : styles.shown}>
      <SafeAreaInsetsContext value={isAboveTabBar ? { ...insets, bottom: 0 } : insets}>
        <ScreenContext value={context}>
          <Content screen={screen} route={route} navigation={navigation} />
        </ScreenContext>
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });
