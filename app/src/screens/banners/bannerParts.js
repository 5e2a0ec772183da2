import { t as translate } from 'i18next';
import { useTranslation } from 'react-i18next';
import { bannerDays } from '#domain/banners.js';
import {
  Badge,
  Card,
  dayRangeText,
  Facts,
  IconText,
  joinFacts,
  joinLines,
  moneyText,
  Row,
  Stack,
  StatusBadge,
  Text,
  Timeline,
  timeText,
} from '../../components';
import { WaitingBadge } from '../../offline/WaitingBadge';
import { BannerImage } from './BannerCard';

const SETBACKS = ['payment_failed', 'rejected', 'ended'];

export const priceText = ({ price, currency }) => price && moneyText(price, currency);

export const datesText = ({ startDate, endDate }) => dayRangeText(startDate, endDate);

export const daysText = (dates) => translate('banners:days', { count: bannerDays(dates) });

export function BannerStatus({ banner: { id, status, isScheduled, paymentStatus } }) {
  const { t } = useTranslation('banners');
  function badge() {
    if (isScheduled) return <Badge tone="blue" label={t('scheduled')} />;
    if (status === 'pending_payment' && paymentStatus === 'failed') return <Badge tone="red" label={t('notPaid')} />;
    return <StatusBadge status={status} />;
  }
  return <WaitingBadge recordId={id} fallback={badge()} />;
}

/** The first cell of a banner's row in a table. */
export const BannerCell = ({ banner, note }) => (
  <Row gap={12}>
    <BannerImage banner={banner} width={60} />
    <Stack gap={0} grow>
      <Text strong lines={2}>
        {banner.headline}
      </Text>
      <Text variant="small" lines={1}>
        {note}
      </Text>
    </Stack>
  </Row>
);

/** A banner's card in a phone's list, with a `figure` at its foot. */
export const bannerListCard = (banner, { note, figure }) => ({
  title: banner.headline,
  subtitle: joinLines(note, datesText(banner)),
  trailing: <BannerImage banner={banner} width={66} />,
  footer: (
    <>
      <BannerStatus banner={banner} />
      {figure ?? <IconText icon="card">{priceText(banner)}</IconText>}
    </>
  ),
});

export function BannerFacts({ banner }) {
  const { t } = useTranslation('banners');
  return (
    <Card>
      <Facts
        items={[
          { label: t('statusLabel'), value: <BannerStatus banner={banner} /> },
          { label: t(`target.${banner.targetType}`), value: banner.targetName },
          { label: t('dates'), value: joinFacts(datesText(banner), daysText(banner)) },
          {
            label: t(banner.paymentStatus === 'paid' ? 'status.paid' : 'price'),
            value: priceText(banner),
            mono: true,
            strong: true,
          },
        ]}
      />
    </Card>
  );
}

export function BannerHistory({ banner: { timeline } }) {
  const { t } = useTranslation('banners');
  const steps = timeline.map(({ action, at, by, reason }) => ({
    title: t(`history.${action}`),
    time: timeText(at),
    note: joinFacts(by, reason),
    state: SETBACKS.includes(action) ? 'stopped' : 'done',
  }));
  return (
    steps.length > 0 && (
      <Card title={t('history.title')}>
        <Timeline items={steps} />
      </Card>
    )
  );
}
