import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isDay } from '#domain/days.js';
import {
  joinFacts,
  ListCard,
  ListRow,
  Section,
  shortDayText,
  Stack,
  Table,
  timeText,
  useIsWideDesk,
} from '../../components';
import { useOpenRecord } from '../../navigation/useOpenRecord';
import { useSession } from '../../session/session';
import { Countdown, RiskBadge } from '../fleet/badges';

const MAX_PHONE_ENTRY_COUNT = 4;

const CALLS = { icon: 'boat', hasOrders: true, begun: ['green', 'fleet:call.inPort'] };
const LATE = ['amber', 'upcoming.overdue'];

const BY_ROLE = {
  owner: { ...CALLS, list: 'Fleet' },
  crew: { ...CALLS, icon: 'location', list: 'Vessel', isOneVessel: true },
  supplier: { icon: 'cube', list: 'Orders', begun: LATE },
  forwarder: { icon: 'navigate', list: 'Shipments', begun: LATE, nameTitle: 'cargo', placeTitle: 'destination' },
  charterer: { icon: 'boat', list: 'Fixtures', begun: ['green', 'upcoming.running'] },
};

const whenText = (when) => (isDay(when) ? shortDayText(when) : timeText(when));

function Entries({
  kind: { icon, hasOrders, isOneVessel, begun, nameTitle = 'vessel', placeTitle = 'port' },
  entries,
}) {
  const { t } = useTranslation('home');
  const openRecord = useOpenRecord();
  const open = ({ linkedType, linkedId }) => openRecord(linkedType, linkedId);
  const formatPeriod = ({ from, to }) =>
    to ? t('fleet:call.stay', { eta: whenText(from), etd: whenText(to) }) : whenText(from);
  const countdown = ({ from }) => <Countdown to={from} afterwards={{ tone: begun[0], label: t(begun[1]) }} />;

  if (!useIsWideDesk()) {
    return (
      <ListCard>
        {entries.slice(0, MAX_PHONE_ENTRY_COUNT).map((entry) => (
          <ListRow
            key={entry.id}
            {...(entry.atRiskCount > 0 ? { icon: 'warning', tone: 'red' } : { icon })}
            title={isOneVessel ? entry.place : entry.name}
            subtitle={isOneVessel ? formatPeriod(entry) : joinFacts(entry.place, whenText(entry.from))}
            trailing={countdown(entry)}
            onPress={() => open(entry)}
          />
        ))}
      </ListCard>
    );
  }
  const ordersOf = ({ orderCount, atRiskCount }) =>
    atRiskCount > 0 ? (
      <Stack align="start">
        <RiskBadge count={atRiskCount} />
      </Stack>
    ) : (
      orderCount || t('upcoming.noOrders')
    );
  const columns = [
    !isOneVessel && {
      title: t(`upcoming.${nameTitle}`),
      flex: 1.2,
      render: ({ name }) => name,
      note: ({ reference }) => reference,
    },
    {
      title: t(`upcoming.${placeTitle}`),
      flex: 1.6,
      render: ({ place }) => place,
      note: formatPeriod,
    },
    hasOrders && { title: t('upcoming.orders'), width: 124, render: ordersOf },
    { title: t('upcoming.when'), width: 88, align: 'right', render: countdown },
  ];
  return <Table label={t('upcoming.label')} columns={columns} items={entries} onOpen={open} />;
}

export function Upcoming({ role, entries }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const vesselId = useSession(({ user }) => user?.vesselId);
  const kind = BY_ROLE[role];
  const openList = () => navigation.navigate(kind.list, role === 'crew' ? { id: vesselId } : undefined);
  return (
    <Section title={t(`upcoming.${role}`)} action={{ label: t(`upcoming.link.${kind.list}`), onPress: openList }}>
      {entries.length > 0 ? (
        <Entries kind={kind} entries={entries} />
      ) : (
        <ListCard>
          <ListRow icon={kind.icon} title={t(`upcoming.none.${role}`)} subtitle={t(`upcoming.noneHelp.${role}`)} />
        </ListCard>
      )}
    </Section>
  );
}
