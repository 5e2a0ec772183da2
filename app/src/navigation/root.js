import { createNavigationContainerRef } from '@react-navigation/native';
import { screens, TABS } from './screens';

export const rootNavigation = createNavigationContainerRef();

/** Opens a tab, or returns to a screen that is already open rather than stacking it again. */
export function jumpTo(name, params) {
  if (screens.get(name).isTab) rootNavigation.navigate(TABS, { screen: name, params }, { pop: true });
  else rootNavigation.navigate(name, params, { pop: true });
}

/** Lets any screen name a tab as it would any other screen, without knowing how the navigators nest. */
export function onUnhandledAction({ type, payload }) {
  if (screens.get(payload?.name)?.isTab) jumpTo(payload.name, payload.params);
  else if (payload?.name) console.error(`${type}: there is no screen ${payload.name}`);
}
