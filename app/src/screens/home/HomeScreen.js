import { useTranslation } from 'react-i18next';
import { Columns, joinFacts, Loaded, Screen, Section, useIsPhone } from '../../components';
import { useHome } from '../../hooks/home';
import { usePrefetchCrewOrders } from '../../hooks/orders';
import { RoleSwitch } from '../../navigation/RoleSwitch';
import { useRole } from '../../navigation/useRole';
import { useSession } from '../../session/session';
import { BannerStrip } from '../banners/BannerStrip';
import { NotificationBell } from '../notifications/NotificationBell';
import { PushPrompt } from '../notifications/PushPrompt';
import { SuspendedNotice } from '../tickets/SuspendedNotice';
import { FirstStep } from './FirstStep';
import { Needs } from './Needs';
import { Shortcuts } from './Shortcuts';
import { Tiles } from './Tiles';
import { Upcoming } from './Upcoming';

function partOfDay() {
  const hour = new Date().getHours();
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

/** A first word such as "Capt." or "J." is no name to greet by. */
function nameToGreet(name) {
  const [first] = name.split(' ');
  return first.endsWith('.') ? name : first;
}

function Dashboard({ home: { role, firstStep, needs, counts, upcoming } }) {
  const { t } = useTranslation('home');
  const hasSideColumn = !useIsPhone();
  const today = (
    <>
      {(!firstStep || needs.length > 0) && <Needs needs={needs} />}
      {firstStep && (
        <Section title={t('getStarted')}>
          <FirstStep step={firstStep} />
        </Section>
      )}
    </>
  );
  const figures = (
    <>
      <Tiles role={role} counts={counts} />
      {role === 'owner' && <BannerStrip maxCount={1} />}
    </>
  );
  const next = (!firstStep || upcoming.length > 0) && <Upcoming role={role} entries={upcoming} />;
  const shortcuts = !firstStep && <Shortcuts role={role} />;

  return hasSideColumn ? (
    <Columns
      side={
        <>
          {figures}
          {shortcuts}
        </>
      }
    >
      {today}
      {next}
    </Columns>
  ) : (
    <>
      {today}
      {figures}
      {next}
      {shortcuts}
    </>
  );
}

export function HomeScreen() {
  const { t } = useTranslation('home');
  const { user, company } = useSession();
  const { role } = useRole();
  const query = useHome(role);
  usePrefetchCrewOrders(role === 'crew');

  return (
    <Screen
      overline={joinFacts(company.name, t(`role.${role}`))}
      title={t(`greeting.${partOfDay()}`, { name: nameToGreet(user.name) })}
      accessory={
        <>
          <RoleSwitch />
          <NotificationBell />
        </>
      }
      onRefresh={query.refetch}
    >
      <SuspendedNotice />
      <PushPrompt />
      <Loaded query={query}>{(home) => <Dashboard home={home} />}</Loaded>
    </Screen>
  );
}
