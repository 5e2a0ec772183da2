import { useTranslation } from 'react-i18next';
import { dayText, joinFacts, Notice, numberText, quantityText } from '../../components';
import { Remark } from '../bids/Remark';
import { FactGrid, RouteCard } from '../bids/RouteCard';
import { containersText, MODE_ICONS } from './freightText';

/** What is to be carried, for a request or a shipment. */
export function ConsignmentCard({ consignment, status, deskColumns, isCollapsed }) {
  const { t } = useTranslation('freight');
  const { mode, volumeM3, chargeableWeightKg, packages } = consignment;
  return (
    <RouteCard
      icon={MODE_ICONS[mode]}
      title={consignment.cargo}
      subtitle={joinFacts(t(`freightBy.${mode}`), consignment.dangerousGoods && t('request.dangerousGoods'))}
      status={status}
      isCollapsed={isCollapsed}
      from={{ label: t('request.from'), name: consignment.originName }}
      to={{ label: t('request.to'), name: consignment.destinationName }}
    >
      <FactGrid
        deskColumns={deskColumns}
        facts={[
          { label: t('request.ready'), value: dayText(consignment.readyDate) },
          { label: t('request.containers'), value: containersText(consignment) },
          { label: t('request.weight'), value: quantityText(consignment.weightKg, 'kg') },
          { label: t('request.volume'), value: volumeM3 && quantityText(volumeM3, 'm3') },
          {
            label: t('request.chargeable'),
            value: chargeableWeightKg && quantityText(chargeableWeightKg, 'kg'),
            tone: 'navy',
          },
          { label: t('request.packages'), value: packages && numberText(packages) },
          { label: t('request.incoterm'), value: consignment.incoterm },
        ]}
      />
      {consignment.dangerousGoods && (
        <Notice icon="warning" title={t('request.dangerousGoods')}>
          {consignment.dangerousGoodsDetails}
        </Notice>
      )}
      <Remark label={t('request.shippersNote')}>{consignment.note}</Remark>
    </RouteCard>
  );
}
