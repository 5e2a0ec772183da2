import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { pendingLink } from './pendingLink';
import { lineageOf, screens, screensWhere, TABS } from './screens';

const FIRST_SCREENS = { signedOut: 'SignIn', setup: 'CompanySetup', staff: 'StaffQueue', member: 'Home' };
const PHASES = Object.keys(FIRST_SCREENS);

const pathsOf = (test) => Object.fromEntries(screensWhere(test).map(({ name, path }) => [name, path]));
const config = {
  screens: { [TABS]: { screens: pathsOf((screen) => screen.isTab) }, ...pathsOf((screen) => !screen.isTab) },
};

function routeAt(path) {
  const state = getStateFromPath(path, config);
  return state ? findFocusedRoute(state) : { name: 'NotFound' };
}

const opensIn = (phase, route) => screens.get(route.name).phases.includes(phase);

/** A parent takes the parameters of its path from its child, and is left out when the child lacks one. */
function parentRoute({ name, path }, params = {}) {
  const needed = [...path.matchAll(/:(\w+)/g)].map(([, param]) => [param, params[param]]);
  return needed.every(([, value]) => value) ? [{ name, params: Object.fromEntries(needed) }] : [];
}

/** The route on top of its parents, so that Back works in a link that was opened cold. */
function stateShowing(route, phase) {
  if (phase !== 'member') {
    const first = FIRST_SCREENS[phase];
    return { routes: route.name === first ? [route] : [{ name: first }, route] };
  }
  const parents = lineageOf(route.name)
    .slice(1)
    .flatMap((parent) => parentRoute(parent, route.params));
  const routes = [...parents.reverse(), route];
  const isTab = ({ name }) => screens.get(name).isTab;
  const tab = routes.filter(isTab).at(-1) ?? { name: FIRST_SCREENS.member };
  return { routes: [{ name: TABS, state: { routes: [tab] } }, ...routes.filter((other) => !isTab(other))] };
}

function stateForLink(path, phase) {
  const route = routeAt(path);
  if (opensIn(phase, route)) return stateShowing(route, phase);

  const opensLater = PHASES.slice(PHASES.indexOf(phase)).some((later) => opensIn(later, route));
  if (opensLater) pendingLink.set(path);
  const startsWithSignUp = phase === 'signedOut' && screens.get(route.name).forNewcomers;
  return stateShowing({ name: startsWithSignUp ? 'SignUp' : FIRST_SCREENS[phase] }, phase);
}

export const linkingFor = (phase) => ({
  prefixes: [createURL('/')],
  // On a phone, the sign-in that opened a provider's page takes its answer.
  filter: (url) => !url.includes('://sign-in/return'),
  config,
  getStateFromPath: (path) => stateForLink(path, phase),
});

function pendingRouteFor(phase) {
  const path = pendingLink.get();
  return path && opensIn(phase, routeAt(path)) ? routeAt(path) : undefined;
}

/** The root stack's route when the app is opened from its icon, without a link. */
export const getInitialRouteName = (phase) => (phase === 'member' ? TABS : FIRST_SCREENS[phase]);

/** Where the user lands after signing in, setting up a company or signing out. */
export const stateOnEntering = (phase) => stateShowing(pendingRouteFor(phase) ?? { name: FIRST_SCREENS[phase] }, phase);

export function forgetOpenedLink(phase) {
  if (pendingRouteFor(phase)) pendingLink.clear();
}
