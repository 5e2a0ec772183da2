import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { Button, dayRangeText, IconText, joinFacts, shortDayText, Stack, Text, timeText } from '../../components';
import { RecordStatus } from '../../offline/RecordStatus';
import { RiskBadge } from './badges';
import { particularsColumns, particularsText } from './particulars';

function placeText({ nextCall, listing }) {
  if (nextCall) return nextCall.portName;
  return listing ? t('fleet:list.openAt', { port: listing.openPortName }) : t('fleet:list.noCall');
}

const openWork = ({ status, fixture, listing, openOrderCount, openRequestCount, draftCount }) =>
  [
    fixture && t('fleet:list.laycan', { days: dayRangeText(fixture.laycanFrom, fixture.laycanTo) }),
    openOrderCount && t('fleet:list.orders', { count: openOrderCount }),
    openRequestCount && t('fleet:list.requests', { count: openRequestCount }),
    draftCount && t('fleet:list.drafts', { count: draftCount }),
    listing && status === 'idle' && t('fleet:list.listed'),
  ].filter(Boolean);

/** What most deserves a look on this vessel. */
function Attention({ vessel, most }) {
  const navigation = useNavigation();
  if (vessel.atRiskCount > 0) return <RiskBadge count={vessel.atRiskCount} />;
  if (vessel.status !== 'idle' || vessel.listing || !vessel.actions.includes('edit')) {
    return <Text variant="small">{joinFacts(...openWork(vessel).slice(0, most))}</Text>;
  }
  return (
    <Button
      kind="link"
      compact
      label={t('fleet:list.list')}
      onPress={() => navigation.navigate('ListingEditor', { vesselId: vessel.id })}
    />
  );
}

export const fleetCard = (vessel) => ({
  icon: 'boat',
  title: vessel.name,
  subtitle: particularsText(vessel),
  trailing: <RecordStatus record={vessel} />,
  footer: (
    <>
      <IconText icon="location">
        {joinFacts(placeText(vessel), vessel.nextCall && shortDayText(vessel.nextCall.eta))}
      </IconText>
      <Attention vessel={vessel} most={1} />
    </>
  ),
});

export const fleetColumns = () => [
  ...particularsColumns(),
  {
    title: t('fleet:list.nextCall'),
    flex: 2,
    render: (vessel) => <Text tone={vessel.nextCall ? 'ink' : 'faint'}>{placeText(vessel)}</Text>,
    note: ({ nextCall }) => nextCall && timeText(nextCall.eta),
  },
  {
    title: t('fleet:list.open'),
    flex: 4,
    render: (vessel) => (
      <Stack align="start">
        <Attention vessel={vessel} />
      </Stack>
    ),
  },
  { title: t('fleet:vessel.status'), width: 116, align: 'right', render: (vessel) => <RecordStatus record={vessel} /> },
];
