import { useTranslation } from 'react-i18next';
import { Card, Facts } from '../../components';
import { dwtText, typeText } from './charterText';

export function VesselCard({ vessel }) {
  const { t } = useTranslation('charter');
  return (
    <Card title={t('vessel.vessel')}>
      <Facts
        items={[
          { label: t('vessel.name'), value: vessel.name },
          { label: t('vessel.type'), value: typeText(vessel.type) },
          { label: t('vessel.deadweight'), value: dwtText(vessel) },
          { label: t('vessel.flag'), value: vessel.flagName },
          { label: t('vessel.imo'), value: vessel.imo, mono: true },
        ]}
      />
    </Card>
  );
}
