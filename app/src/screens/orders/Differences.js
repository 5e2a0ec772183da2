import { useTranslation } from 'react-i18next';
import { Notice, numberText, quantityText } from '../../components';

const MOST_NAMED = 5;

/** Where the ship's count differs from the delivery note. */
export function Differences({ differences, action }) {
  const { t } = useTranslation('orders');
  if (differences.length === 0) return null;
  const named = differences
    .slice(0, MOST_NAMED)
    .map(({ name, unit, qtyDelivered, qtyReceived }) =>
      t('difference.line', { name, noted: numberText(qtyDelivered), received: quantityText(qtyReceived, unit) }),
    );
  if (differences.length > MOST_NAMED) named.push(t('difference.more', { count: differences.length - MOST_NAMED }));
  return (
    <Notice title={t('difference.title', { count: differences.length })} action={action}>
      {named.join('\n')}
    </Notice>
  );
}
