import { useNavigation } from '@react-navigation/native';
import { Grid, Stack, useBreakpointValue } from '../../components';
import { useAdvertCounts, useAdverts } from '../../hooks/adverts';
import { BannerCard } from './BannerCard';

function Advert({ banner }) {
  const navigation = useNavigation();
  const countTap = useAdvertCounts(banner);

  function open() {
    countTap();
    navigation.navigate('Company', { id: banner.supplierId });
  }
  return <BannerCard banner={banner} onPress={open} />;
}

/**
 * One row of the banners for a catalogue `category` or, without one, for this buyer. With none it draws nothing.
 * `atFoot` is for below a list, where a banner that arrives late moves no row from under the thumb.
 */
export function BannerStrip({ category, maxCount = 3, atFoot }) {
  const columns = Math.min(maxCount, useBreakpointValue({ phone: 1, tablet: 2, desk: 3 }));
  const banners = useAdverts(category).slice(0, columns);
  if (banners.length === 0) return null;
  return (
    <Stack style={atFoot && { marginTop: -12, marginBottom: 12 }}>
      <Grid columns={columns}>
        {banners.map((banner) => (
          <Advert key={banner.id} banner={banner} />
        ))}
      </Grid>
    </Stack>
  );
}
