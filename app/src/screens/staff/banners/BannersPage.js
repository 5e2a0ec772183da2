import { useTranslation } from 'react-i18next';
import { Chips, Notice, RecordList, Screen } from '../../../components';
import { useWorkCounts } from '../../../hooks/staff';
import { useStaffBanners } from '../../../hooks/staffBanners';
import { BannerCell, bannerListCard, BannerStatus, datesText, priceText } from '../../banners/bannerParts';
import { WaitingTime } from '../WaitingTime';
import { BannerDrawer } from './BannerDrawer';

export function BannersPage({ route, navigation }) {
  const { t } = useTranslation('banners');
  const { view, id: openId } = route.params ?? {};
  const banners = useStaffBanners(view);
  const counts = useWorkCounts();
  const isWork = view === 'payment' || view === 'review';
  const state = (banner) =>
    isWork && banner.waitingSince ? <WaitingTime since={banner.waitingSince} /> : <BannerStatus banner={banner} />;

  return (
    <Screen scroll={false} overline={t('console.overline')} title={t('console.title')}>
      {banners.data?.isOnSale === false && (
        <Notice
          tone="navy"
          icon="construct"
          title={t('notOnSale.title')}
          action={{ label: t('console.setUp'), onPress: () => navigation.navigate('StaffOperator') }}
        >
          {t('console.setUpMessage')}
        </Notice>
      )}
      <Chips
        label={t('statusLabel')}
        value={view}
        onChange={(chosen) => navigation.setParams({ view: chosen })}
        options={[
          { value: undefined, label: t('list.all') },
          { value: 'payment', label: t('console.payment'), count: counts.payment || undefined },
          { value: 'review', label: t('console.review'), count: counts.banner || undefined },
          { value: 'live', label: t('console.live') },
        ]}
      />
      <RecordList
        label={t('console.title')}
        list={banners}
        onOpen={({ id }) => navigation.setParams({ id })}
        empty={{ icon: 'megaphone', title: t('console.emptyTitle'), message: t('console.emptyMessage') }}
        card={(banner) => bannerListCard(banner, { note: banner.supplierName })}
        columns={[
          {
            title: t('banner'),
            flex: 3,
            render: (banner) => <BannerCell banner={banner} note={banner.supplierName} />,
          },
          { title: t('dates'), flex: 1.5, render: datesText, note: ({ targetName }) => targetName },
          {
            title: t('price'),
            width: 130,
            align: 'right',
            mono: true,
            render: priceText,
            note: ({ paymentRef }) => paymentRef,
          },
          { title: t('statusLabel'), width: 130, align: 'right', render: state },
        ]}
      />
      {openId && <BannerDrawer id={openId} onClose={() => navigation.setParams({ id: undefined })} />}
    </Screen>
  );
}
