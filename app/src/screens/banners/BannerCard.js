import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { BANNER_IMAGE } from '#domain/banners.js';
import { Card, Icon, joinFacts, Row, Stack, Text } from '../../components';
import { useBannerImage } from '../../hooks/adverts';
import { radius, tones } from '../../theme';

/** A banner's stored image, or the picked `file` cut as the server will cut it. */
export function BannerImage({ banner: { imageKey, file }, width }) {
  const stored = useBannerImage(imageKey);
  const uri = (file ?? stored)?.uri;
  return (
    <View style={[styles.image, { width }]}>
      {uri ? (
        <Image source={{ uri }} aria-hidden style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name="image" size={20} tone="navy" />
      )}
    </View>
  );
}

/** A banner as buyers see it. Its supplier's preview and staff's review draw this same part. */
export function BannerCard({ banner, onPress }) {
  const { t } = useTranslation('banners');
  return (
    <Card filled flush onPress={onPress} style={styles.card}>
      <Row gap={10}>
        <Stack gap={2} grow>
          <Text variant="overline" tone="inverse" lines={1}>
            {joinFacts(t('sponsored'), banner.targetName)}
          </Text>
          <Text variant="heading" tone="inverse" style={styles.headline}>
            {banner.headline}
          </Text>
          <Text variant="small" tone="inverse" lines={1}>
            {banner.supplierName}
          </Text>
        </Stack>
        <BannerImage banner={banner} width="36%" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'center', maxWidth: 520, padding: 8, paddingLeft: 14 },
  headline: { lineHeight: 19 },
  image: {
    aspectRatio: BANNER_IMAGE.width / BANNER_IMAGE.height,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.badge,
    backgroundColor: tones.navy.ground,
  },
});
