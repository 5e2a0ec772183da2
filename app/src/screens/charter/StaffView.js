import { useTranslation } from 'react-i18next';
import { Card, Facts, StatusBadge } from '../../components';
import { RateCard } from './RateCard';
import { VesselCard } from './VesselCard';
import { VoyageCard } from './VoyageCard';

/** A fixture, beside the support ticket about it in the Staff Console. */
export function StaffView({ record: fixture }) {
  const { t } = useTranslation('charter');
  return (
    <>
      <VoyageCard voyage={fixture} status={<StatusBadge status={fixture.status} />} />
      <Card>
        <Facts
          items={['owner', 'charterer'].map((side) => ({ label: t(`party.${side}`), value: fixture[side].name }))}
        />
      </Card>
      <RateCard title={t('fixture.rate')} deal={fixture} />
      <VesselCard vessel={fixture.vessel} />
    </>
  );
}
