import { useTranslation } from 'react-i18next';
import { amountText, Card, Divider, Facts, moneyText } from '../../components';

/** The foot of an order or an invoice. `below` are further facts under what is payable. */
export function Totals({ document: { currency, total, charges, taxPercent, tax, payable }, below = [] }) {
  const { t } = useTranslation('orders');
  const part = (label, amount) => ({ label, value: amountText(amount, currency), mono: true });
  return (
    <Card>
      <Facts
        items={[
          part(t('totals.total'), total),
          ...charges.map(({ label, amount }) => part(label, amount)),
          taxPercent && part(t('totals.tax', { percent: taxPercent }), tax),
        ]}
      />
      <Divider />
      <Facts
        items={[
          { label: t('totals.payable'), value: moneyText(payable, currency), mono: true, strong: true },
          ...below,
        ]}
      />
    </Card>
  );
}
