import { exists } from 'i18next';
import { BUSINESS_ROLES } from '#domain/roles.js';
import glyphs from '../../assets/fonts/Ionicons-Outline.json';
import { directory, screens } from './screens';

jest.mock('../device/pushService', () => ({ pushService: null }));

test('no two screens share an address', () => {
  const shapes = [...screens.values()].map(({ path }) => path.replace(/:\w+/g, ':'));
  expect(shapes.filter((shape, index) => shapes.indexOf(shape) !== index)).toEqual([]);
});

test('every parent, and every screen that opens a record, is declared', () => {
  const parents = [...screens.values()].flatMap(({ parent }) => parent ?? []);
  expect([...parents, ...directory.screenByRecordType.values()].filter((name) => !screens.has(name))).toEqual([]);
});

test.each(directory.menuScreens)('$name has a label and an icon for the menu', ({ name, area, menu }) => {
  expect(exists(`${area}:menu.${name}`)).toBe(true);
  expect(glyphs).toHaveProperty(menu.icon);
});

test.each([...BUSINESS_ROLES, 'crew'])('%s has at most three tabs besides Home and More', (role) => {
  expect(directory.menuScreens.filter(({ menu }) => menu.tabFor?.includes(role)).length).toBeLessThanOrEqual(3);
});
