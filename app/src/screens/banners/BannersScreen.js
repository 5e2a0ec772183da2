import { useTranslation } from 'react-i18next';
import { IconText, joinFacts, moneyText, numberText, RecordList, Screen } from '../../components';
import { useBanners, useBannerTerms } from '../../hooks/banners';
import { BannerCell, bannerListCard, BannerStatus, datesText, daysText, priceText } from './bannerParts';
import { notOnSale } from './notOnSale';

const COUNTERS = ['views', 'taps'];

export function BannersScreen({ navigation }) {
  const { t } = useTranslation('banners');
  const banners = useBanners();
  const { dayPrice, currency } = useBannerTerms().data ?? {};
  const create = { label: t('editor.new'), icon: 'add', onPress: () => navigation.navigate('BannerEditor') };
  const reachText = (banner) =>
    joinFacts(...COUNTERS.map((counter) => t(`count.${counter}`, { count: banner[counter] })));

  const firstBanner = {
    icon: 'megaphone',
    title: t('empty.title'),
    message: t('empty.message'),
    action: { ...create, label: t('empty.action') },
  };

  return (
    <Screen
      scroll={false}
      overline={dayPrice ? t('perDay', { price: moneyText(dayPrice, currency) }) : t('overline')}
      title={t('menu.Banners')}
      actions={[dayPrice !== null && { ...create, primary: true }]}
    >
      <RecordList
        label={t('menu.Banners')}
        list={banners}
        empty={dayPrice === null ? notOnSale(navigation) : firstBanner}
        onOpen={({ id }) => navigation.navigate('Banner', { id })}
        card={(banner) =>
          bannerListCard(banner, {
            note: banner.targetName,
            figure: banner.views > 0 ? <IconText icon="eye">{reachText(banner)}</IconText> : null,
          })
        }
        columns={[
          { title: t('banner'), flex: 3, render: (banner) => <BannerCell banner={banner} note={banner.targetName} /> },
          { title: t('dates'), flex: 1.3, render: datesText, note: daysText },
          ...COUNTERS.map((counter) => ({
            title: t(`reach.${counter}`),
            width: 52,
            align: 'right',
            mono: true,
            render: (banner) => numberText(banner[counter]),
          })),
          { title: t('price'), width: 110, align: 'right', mono: true, render: priceText },
          { title: t('statusLabel'), width: 130, align: 'right', render: (banner) => <BannerStatus banner={banner} /> },
        ]}
      />
    </Screen>
  );
}
