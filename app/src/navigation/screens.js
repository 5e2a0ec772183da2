import { areas } from './areas';

/** The stack's route that holds every screen that is a tab for somebody. */
export const TABS = 'Tabs';

/** Every screen that the areas declare, by name. */
export const screens = new Map();

for (const [area, { load, screens: declared = {} }] of Object.entries(areas)) {
  for (const [name, screen] of Object.entries(declared)) {
    if (screens.has(name)) throw new Error(`Both ${screens.get(name).area} and ${area} declare the screen ${name}`);
    screens.set(name, { name, area, load, phases: ['member'], isTab: Boolean(screen.menu?.tabFor), ...screen });
  }
}

export const screensWhere = (test) => [...screens.values()].filter(test);

export const directory = {
  menuScreens: screensWhere((screen) => screen.menu),
  screenByRecordType: new Map(Object.values(areas).flatMap((area) => Object.entries(area.records ?? {}))),
};

/** A screen, its parent, and so on upwards. */
export const lineageOf = (name) =>
  screens.has(name) ? [screens.get(name), ...lineageOf(screens.get(name).parent)] : [];

export function phaseOf({ user, company }) {
  if (!user) return 'signedOut';
  if (company) return 'member';
  return user.staff ? 'staff' : 'setup';
}
