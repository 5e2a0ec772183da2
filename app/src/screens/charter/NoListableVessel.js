import { useTranslation } from 'react-i18next';
import { Badge, Button, EmptyState, ListCard, ListRow, Notice, StatusBadge } from '../../components';
import { useSetVesselIdle } from '../../hooks/charter';
import { vesselText } from './charterText';

function VesselAction({ vessel }) {
  const { t } = useTranslation('charter');
  const { send } = useSetVesselIdle();
  if (vessel.status === 'idle') return <Badge tone="blue" label={t('listing.listed')} />;
  if (vessel.status === 'chartered') return <StatusBadge status="chartered" />;
  return (
    <Button
      kind="secondary"
      compact
      label={t('listing.markIdle')}
      aria-label={`${t('listing.markIdle')}: ${vessel.name}`}
      onPress={() => send(vessel)}
    />
  );
}

/** For a fleet in which each of `vessels` is active, chartered or already listed. */
export function NoListableVessel({ vessels, navigation }) {
  const { t } = useTranslation('charter');
  if (vessels.length === 0) {
    return (
      <EmptyState
        icon="boat"
        title={t('listing.noVessels')}
        message={t('listing.listThisHint')}
        action={{ label: t('vessel.add'), onPress: () => navigation.navigate('AddVessel') }}
      />
    );
  }
  return (
    <>
      <Notice tone="navy" title={t('listing.onlyIdle')}>
        {t('listing.setIdle')}
      </Notice>
      <ListCard>
        {vessels.map((vessel) => (
          <ListRow
            key={vessel.id}
            icon="boat"
            title={vessel.name}
            subtitle={vesselText(vessel)}
            action={<VesselAction vessel={vessel} />}
          />
        ))}
      </ListCard>
    </>
  );
}
