import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, findFocusedRoute, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { t } from 'i18next';
import { useEffect, useState } from 'react';
import { Row, Stack, useIsDesk } from '../components';
import { useSession } from '../session/session';
import { colors } from '../theme';
import { areas } from './areas';
import { AreaScreen } from './AreaScreen';
import { DirectoryContext } from './DirectoryContext';
import { forgetOpenedLink, getInitialRouteName, linkingFor, stateOnEntering } from './links';
import { listenForPushTaps, openTappedPush } from './pushTaps';
import { onUnhandledAction, rootNavigation } from './root';
import { directory, phaseOf, screens, screensWhere, TABS } from './screens';
import { Sidebar } from './Sidebar';
import { TabBar } from './TabBar';

const Root = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const NO_HEADER = { headerShown: false };
const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page, primary: colors.navy } };
const documentTitle = { formatter: (options) => [options?.title, t('appName')].filter(Boolean).join(' · ') };

function Tabs() {
  return (
    <Tab.Navigator backBehavior="fullHistory" screenOptions={NO_HEADER} tabBar={(props) => <TabBar {...props} />}>
      {screensWhere((screen) => screen.isTab).map(({ name }) => (
        <Tab.Screen key={name} name={name} component={AreaScreen} />
      ))}
    </Tab.Navigator>
  );
}

function Shell({ phase, state, children }) {
  const focusedName = findFocusedRoute(state).name;
  const hasSidebar = useIsDesk() && phase === 'member' && !screens.get(focusedName)?.bare;
  return (
    <Row gap={0} align="stretch" grow>
      {hasSidebar && <Sidebar focusedName={focusedName} />}
      <Stack grow>{children}</Stack>
      {phase === 'member' && Object.entries(areas).map(([name, { Watcher }]) => Watcher && <Watcher key={name} />)}
    </Row>
  );
}

function PhaseNavigation({ phase, followsAddress }) {
  const [start] = useState(() => ({
    linking: linkingFor(phase),
    initialState: followsAddress ? undefined : stateOnEntering(phase),
  }));

  return (
    <NavigationContainer
      ref={rootNavigation}
      theme={theme}
      documentTitle={documentTitle}
      onReady={() => {
        forgetOpenedLink(phase);
        openTappedPush();
      }}
      onUnhandledAction={onUnhandledAction}
      {...start}
    >
      <Root.Navigator
        initialRouteName={getInitialRouteName(phase)}
        screenOptions={NO_HEADER}
        layout={(props) => <Shell phase={phase} {...props} />}
      >
        {phase === 'member' && <Root.Screen name={TABS} component={Tabs} />}
        {screensWhere((screen) => !screen.isTab && screen.phases.includes(phase)).map(({ name }) => (
          <Root.Screen key={name} name={name} component={AreaScreen} />
        ))}
      </Root.Navigator>
    </NavigationContainer>
  );
}

/** Signed out, setting up a company and being a member each have their own screens and their own history. */
export function AppNavigation() {
  const phase = useSession(phaseOf);
  const [openingPhase, setOpeningPhase] = useState(phase);
  if (openingPhase && phase !== openingPhase) setOpeningPhase(null);
  useEffect(() => listenForPushTaps(), []);
  return (
    <DirectoryContext value={directory}>
      <PhaseNavigation key={phase} phase={phase} followsAddress={phase === openingPhase} />
    </DirectoryContext>
  );
}
