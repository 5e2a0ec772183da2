import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../session/session';
import { DirectoryContext } from './DirectoryContext';
import { useRole } from './useRole';

/** The phone's `tabs` for the chosen role, and the `entries` that any of the user's roles opens. */
export function useMenu() {
  const { t } = useTranslation();
  const { menuScreens } = useContext(DirectoryContext);
  const { role, roles } = useRole();
  const isStaff = useSession(({ user }) => user?.staff);
  const audiences = role ? ['everyone', ...roles, role !== 'crew' && 'office', isStaff && 'staff'] : [];
  const isListed = ({ menu }) => [...(menu.for ?? []), ...(menu.tabFor ?? [])].some((one) => audiences.includes(one));
  const isTab = ({ menu }) => menu.tabFor?.some((one) => one === role || one === 'everyone');

  const entryOf = ({ name, area, path, menu }) => ({
    name,
    href: `/${path}`,
    icon: menu.icon,
    Badge: menu.Badge,
    group: menu.group ?? 'work',
    label: t(`${area}:menu.${name}`),
    tabLabel: t([`${area}:tab.${name}`, `${area}:menu.${name}`]),
  });

  return {
    tabs: menuScreens.filter(isTab).map(entryOf),
    entries: menuScreens.filter((screen) => screen.name !== 'More' && isListed(screen)).map(entryOf),
  };
}
