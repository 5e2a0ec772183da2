import { useNavigation } from '@react-navigation/native';
import { Grid, Stack, useIsDesk } from '../../components';
import { useAdvertCounts, useAdverts } from '../../hooks/adverts';
import { useIsPhone } from '../bids/useIsPhone';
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
export function BannerStrip({ category, deskColumns = 3, atFoot }) {
  const touchColumns = useIsPhone() ? 1 : 2;
  const columns = useIsDesk() ? deskColumns : touchColumns;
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
