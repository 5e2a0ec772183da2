import { useTranslation } from 'react-i18next';
import { Card } from '../../components';
import { FactGrid } from '../bids/RouteCard';
import { dwtText, typeText } from './charterText';

export function VesselCard({ vessel, deskColumns = 4 }) {
  const { t } = useTranslation('charter');
  return (
    <Card title={t('vessel.vessel')}>
      <FactGrid
        deskColumns={deskColumns}
        facts={[
          { label: t('vessel.type'), value: typeText(vessel.type) },
          { label: t('vessel.deadweight'), value: dwtText(vessel) },
          { label: t('vessel.flag'), value: vessel.flagName },
          { label: t('vessel.imo'), value: vessel.imo },
        ]}
      />
    </Card>
  );
}
