import { useTranslation } from 'react-i18next';
import { hasExpired } from '#domain/expiry.js';
import { Button, Card, dayText, Facts, Notice, Row, Text, toast } from '../../components';
import { copyText } from '../../device/clipboard';
import { priceText } from './bannerParts';

function PendingPayment({ banner }) {
  const { t } = useTranslation('banners');
  const { paymentMethod, paymentRef, paymentInstructions } = banner;
  const facts = [
    { label: t('pay.amount'), value: priceText(banner), mono: true, strong: true },
    { label: t('pay.reference'), value: paymentRef, mono: true, strong: true },
    { label: t('pay.to'), value: paymentInstructions },
  ];

  async function copy() {
    if (await copyText(facts.map(({ label, value }) => `${label}: ${value}`).join('\n')))
      toast.success(t('pay.copied'));
  }

  return (
    <Card selected title={t(`pay.pending.${paymentMethod}Title`)}>
      <Text tone="soft">{t(`pay.pending.${paymentMethod}`)}</Text>
      <Facts items={facts} />
      {Boolean(paymentInstructions) && (
        <Row>
          <Button kind="secondary" compact icon="copy" label={t('pay.copy')} onPress={copy} />
        </Row>
      )}
    </Card>
  );
}

function Standing({ banner }) {
  const { t } = useTranslation('banners');
  const { status, paymentStatus, reason } = banner;
  if (banner.isUnsent) return <Notice tone="navy">{t('notice.unsent')}</Notice>;
  if (banner.isScheduled)
    return <Notice tone="green">{t('notice.scheduled', { day: dayText(banner.startDate) })}</Notice>;
  if (status === 'in_review') return <Notice tone="navy">{t('notice.inReview')}</Notice>;
  if (status === 'rejected') {
    return (
      <Notice tone="red" title={t('notice.rejected')}>
        {reason}
      </Notice>
    );
  }
  if (status !== 'pending_payment') return null;
  if (paymentStatus === 'pending') return <PendingPayment banner={banner} />;
  if (paymentStatus !== 'failed') return <Notice tone="navy">{t('notice.unpaid')}</Notice>;
  return (
    <Notice tone="red" title={t('notice.failed')}>
      {reason ?? t('notice.payAgain')}
    </Notice>
  );
}

/** What a banner waits for, and what its supplier can do about it. */
export function NextStep({ banner }) {
  const { t } = useTranslation('banners');
  const isLate = banner.actions.includes('edit') && hasExpired(banner.startDate, banner.timeZone);
  return (
    <>
      {isLate && <Notice>{t('notice.late')}</Notice>}
      <Standing banner={banner} />
    </>
  );
}
