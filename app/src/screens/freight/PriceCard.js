import { useTranslation } from 'react-i18next';
import { Card, Facts, moneyText, Row, Text } from '../../components';
import { Remark } from '../bids/Remark';
import { servicesText, transitText } from './freightText';

/** A price and what it buys: the forwarder's own quote, or what was agreed for a shipment. */
export function PriceCard({ title, quote, badge, facts = [], note }) {
  const { t } = useTranslation('freight');
  return (
    <Card title={title}>
      <Row justify="between" wrap>
        <Text variant="title">{moneyText(quote.price, quote.currency)}</Text>
        {badge}
      </Row>
      <Facts items={[{ label: t('quote.transit'), value: transitText(quote) }, ...facts]} />
      <Remark label={t('quote.includes')}>{servicesText(quote.includes)}</Remark>
      <Remark label={t('bids:note')}>{note}</Remark>
    </Card>
  );
}
