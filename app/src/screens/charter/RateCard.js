import { useTranslation } from 'react-i18next';
import { Card, dayText, Facts, moneyText, Row, Stack, Text } from '../../components';
import { Remark } from '../bids/Remark';
import { totalText } from './charterText';

/** A rate with its terms: the owner's own offer, or what was fixed. */
export function RateCard({ title, deal, badge, children }) {
  const { t } = useTranslation('charter');
  const facts = [
    { label: t('offer.total'), value: deal.rateBasis !== 'lump_sum' && totalText(deal), mono: true },
    { label: t('bids:validUntil'), value: deal.validUntil && dayText(deal.validUntil) },
  ];
  return (
    <Card title={title}>
      <Row justify="between" align="start" wrap>
        <Stack gap={0}>
          <Text variant="title">{moneyText(deal.rate, deal.currency)}</Text>
          <Text variant="small">{t(`basis.${deal.rateBasis}`)}</Text>
        </Stack>
        {badge}
      </Row>
      {facts.some(({ value }) => value) && <Facts items={facts} />}
      <Remark label={t('offer.terms')}>{deal.terms}</Remark>
      {children}
    </Card>
  );
}
