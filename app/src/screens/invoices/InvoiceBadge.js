import { useTranslation } from 'react-i18next';
import { Badge } from '../../components';
import { WaitingBadge } from '../../offline/WaitingBadge';

const TONES = { paid: 'green', credited: 'grey', paymentSent: 'blue', overdue: 'red', due: 'amber' };

function standingOf({ status, paidAt, paymentSentOn, overdue }) {
  if (status === 'paid') return paidAt ? 'paid' : 'credited';
  if (paymentSentOn) return 'paymentSent';
  return overdue ? 'overdue' : 'due';
}

export function InvoiceBadge({ invoice }) {
  const { t } = useTranslation('invoices');
  const standing = standingOf(invoice);
  return (
    <WaitingBadge recordId={invoice.id} fallback={<Badge tone={TONES[standing]} label={t(`standing.${standing}`)} />} />
  );
}
