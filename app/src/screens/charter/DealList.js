import { useTranslation } from 'react-i18next';
import { IconText, joinLines, Money, RecordList, Text } from '../../components';
import { RecordStatus } from '../../offline/RecordStatus';
import { cargoText, laycanText, rateText, routeText } from './charterText';

/** Offers or fixtures: each is a vessel, at a rate, for the voyage that `voyageOf` gives. */
export function DealList({ voyageOf = (deal) => deal, noteOf, ...list }) {
  const { t } = useTranslation('charter');
  return (
    <RecordList
      {...list}
      card={(deal) => ({
        icon: 'boat',
        title: deal.vessel.name,
        subtitle: joinLines(routeText(voyageOf(deal)), voyageOf(deal).cargo),
        trailing: <RecordStatus record={deal} />,
        footer: (
          <>
            <IconText icon="calendar-clear">{laycanText(voyageOf(deal))}</IconText>
            <Text variant="small" strong tone="ink">
              {rateText(deal)}
            </Text>
          </>
        ),
      })}
      columns={[
        { title: t('vessel.vessel'), flex: 3, render: (deal) => deal.vessel.name, note: noteOf },
        {
          title: t('bids:route'),
          flex: 3,
          render: (deal) => routeText(voyageOf(deal)),
          note: (deal) => cargoText(voyageOf(deal)),
        },
        { title: t('request.laycan'), flex: 2, render: (deal) => laycanText(voyageOf(deal)) },
        {
          title: t('offer.rate'),
          flex: 2,
          align: 'right',
          render: (deal) => <Money amount={deal.rate} currency={deal.currency} />,
          note: (deal) => t(`basis.${deal.rateBasis}`),
        },
        { title: t('bids:statusLabel'), width: 110, align: 'right', render: (deal) => <RecordStatus record={deal} /> },
      ]}
    />
  );
}
