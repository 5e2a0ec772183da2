import { useTranslation } from 'react-i18next';
import { Remark } from '../bids/Remark';
import { FactGrid, RouteCard } from '../bids/RouteCard';
import { laycanText, sizeText, tonnesText, typeText } from './charterText';

/** The cargo, ports and laycan of a request or a fixture. Only a request has a size and a type of vessel. */
export function VoyageCard({ voyage, status, deskColumns = 4, isCollapsed }) {
  const { t } = useTranslation('charter');
  const { maxDwt, vesselType, durationDays } = voyage;
  return (
    <RouteCard
      icon="compass"
      title={voyage.cargo}
      subtitle={tonnesText(voyage)}
      status={status}
      isCollapsed={isCollapsed}
      from={{ label: t('request.loadPort'), name: voyage.loadPortName }}
      to={{ label: t('request.dischargePort'), name: voyage.dischargePortName }}
    >
      <FactGrid
        deskColumns={deskColumns}
        facts={[
          { label: t('request.laycan'), value: laycanText(voyage) },
          { label: t('request.size'), value: maxDwt && sizeText(voyage) },
          { label: t('request.vesselType'), value: vesselType && typeText(vesselType) },
          { label: t('request.duration'), value: durationDays && t('request.aboutDays', { count: durationDays }) },
        ]}
      />
      <Remark label={t('request.charterersNote')}>{voyage.note}</Remark>
    </RouteCard>
  );
}
