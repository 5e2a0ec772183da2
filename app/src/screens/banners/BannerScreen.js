import { useTranslation } from 'react-i18next';
import { hasBegun } from '#domain/banners.js';
import { ActionBar, Columns, joinFacts, LoadedScreen, Screen, toast } from '../../components';
import { openLink } from '../../device/openLink';
import { useBanner, useBannerTerms, useCheckPayment, useEndBanner, usePayForBanner } from '../../hooks/banners';
import { BannerCard } from './BannerCard';
import { BannerFacts, BannerHistory, datesText, priceText } from './bannerParts';
import { NextStep } from './NextStep';
import { Reach } from './Reach';

function useSteps(banner, navigation) {
  const { t } = useTranslation('banners');
  const paymentMethod = useBannerTerms().data?.paymentMethod;
  const payForBanner = usePayForBanner();
  const endBanner = useEndBanner();
  const check = useCheckPayment();
  const { id, status, headline, targetType, target, paymentStatus, paymentUrl } = banner;
  const can = (action) => banner.actions.includes(action);

  const payQuestion = {
    title: t('pay.question', { price: priceText(banner) }),
    message: paymentMethod && t(`pay.by.${paymentMethod}`),
    facts: [
      { label: t('banner'), value: headline },
      { label: t(`target.${targetType}`), value: banner.targetName },
      { label: t('dates'), value: datesText(banner) },
    ],
    confirmLabel: t(paymentMethod === 'transfer' ? 'pay.getDetails' : 'pay.confirm'),
  };
  const endQuestion = {
    title: t('end.question', { headline }),
    message: t([`end.${paymentStatus}`, 'end.unpaid']),
    confirmLabel: t('end.action'),
    destructive: true,
  };

  async function checkPayment() {
    const { answer, error } = await check.send(banner);
    if (error) toast.error(error.message);
    else if (answer.paymentStatus === 'pending') toast.info(t('pay.stillPending'));
  }

  // The first that applies is the main action.
  const [primary, secondary] = [
    can('pay') && {
      label: t('pay.action', { price: priceText(banner) }),
      onPress: () => payForBanner(payQuestion, banner),
    },
    can('check_payment') && paymentUrl && { label: t('pay.openPage'), onPress: () => openLink(paymentUrl) },
    can('check_payment') && { label: t('pay.check'), onPress: checkPayment },
    can('edit') && {
      label: t(status === 'rejected' ? 'editor.correct' : 'action.edit'),
      ...(banner.waitingSince && { kind: 'secondary' }),
      onPress: () => navigation.navigate('BannerEditor', { id }),
    },
    status === 'ended' && {
      label: t('editor.again'),
      onPress: () => navigation.navigate('BannerEditor', { headline, targetType, target, imageKey: banner.imageKey }),
    },
  ].filter(Boolean);
  const end = can('end') && {
    label: t('end.action'),
    icon: 'close-circle',
    destructive: true,
    onPress: () => endBanner(endQuestion, banner),
  };
  return { primary, secondary, end };
}

function Banner({ banner, navigation, onRefresh }) {
  const { t } = useTranslation('banners');
  const { primary, secondary, end } = useSteps(banner, navigation);
  const hasRun = banner.views > 0 || (banner.status === 'live' && hasBegun(banner));
  return (
    <Screen
      overline={joinFacts(banner.reference, banner.targetName)}
      title={t('yourBanner')}
      menu={[end]}
      onRefresh={onRefresh}
      footer={primary && <ActionBar primary={primary} secondary={secondary} />}
    >
      <Columns
        sideFirst
        side={
          <>
            <BannerCard banner={banner} />
            <BannerFacts banner={banner} />
          </>
        }
      >
        <NextStep banner={banner} />
        {hasRun && <Reach banner={banner} />}
        <BannerHistory banner={banner} />
      </Columns>
    </Screen>
  );
}

export function BannerScreen({ route, navigation }) {
  const { t } = useTranslation('banners');
  const query = useBanner(route.params.id);
  return (
    <LoadedScreen query={query} title={t('banner')}>
      {(banner) => <Banner banner={banner} navigation={navigation} onRefresh={query.refetch} />}
    </LoadedScreen>
  );
}
