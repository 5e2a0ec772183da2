import { useTranslation } from 'react-i18next';
import { ActionBar, Card, Facts, Grid, Loaded, Sheet, Stack } from '../../../components';
import { useBannerDecision, useStaffBanner } from '../../../hooks/staffBanners';
import { BannerCard, BannerImage } from '../../banners/BannerCard';
import { BannerFacts, BannerHistory, priceText } from '../../banners/bannerParts';

const transferFacts = (t, banner) => [
  { label: t('console.from'), value: banner.supplierName },
  { label: t('pay.amount'), value: priceText(banner), mono: true, strong: true },
  { label: t('pay.reference'), value: banner.paymentRef, mono: true, strong: true },
];

function Decisions({ banner, onSettled }) {
  const { t } = useTranslation('banners');
  const decide = useBannerDecision();

  const asking = (text, more) => ({
    title: t(`console.${text}.question`, { headline: banner.headline }),
    message: t(`console.${text}.message`),
    confirmLabel: t(`console.${text}.action`),
    ...more,
  });
  const refusing = (text) => asking(text, { reasonLabel: t('console.reason'), destructive: true });

  const step = (action, question) =>
    banner.actions.includes(action) && {
      label: question?.confirmLabel ?? t('console.approve'),
      // A confirmed payment leaves the drawer open, since the review comes next.
      onPress: async () =>
        (await decide({ ...banner, action }, question)) && action !== 'confirm_payment' && onSettled(),
    };
  const tooLate = banner.status === 'in_review' && {
    label: t('console.approve'),
    disabledReason: t('console.tooLate'),
  };

  return (
    <ActionBar
      primary={
        step('confirm_payment', asking('received', { facts: transferFacts(t, banner) })) || step('approve') || tooLate
      }
      secondary={
        step('fail_payment', refusing('notReceived')) ||
        step('reject', refusing(banner.status === 'live' ? 'takeDown' : 'reject'))
      }
    />
  );
}

export function BannerDrawer({ id, onClose }) {
  const { t } = useTranslation('banners');
  const query = useStaffBanner(id);
  const banner = query.data;
  return (
    <Sheet
      drawer
      title={banner?.supplierName ?? t('banner')}
      onClose={onClose}
      footer={banner?.actions.length > 0 && <Decisions banner={banner} onSettled={onClose} />}
    >
      <Loaded query={query}>
        {() => (
          <>
            {banner.actions.includes('confirm_payment') && (
              <Card selected title={t('console.lookFor')}>
                <Facts items={transferFacts(t, banner)} />
              </Card>
            )}
            <Grid columns={1} deskColumns={2}>
              <Stack>
                <BannerCard banner={banner} />
                <BannerFacts banner={banner} />
              </Stack>
              <BannerImage banner={banner} width="100%" />
            </Grid>
            <BannerHistory banner={banner} />
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
