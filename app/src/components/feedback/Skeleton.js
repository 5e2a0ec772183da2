import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../theme';
import { CARD_PADDING, ListCard } from '../layout/Card';
import { Row, Stack } from '../layout/Stack';

export function Skeleton({ rows = 4 }) {
  const { t } = useTranslation();
  return (
    <ListCard accessible role="progressbar" aria-label={t('state.loading')} aria-busy>
      {Array.from({ length: rows }, (_, index) => (
        <Row key={index} gap={12} padding={CARD_PADDING}>
          <View style={styles.tile} />
          <Stack gap={8} grow>
            <View style={[styles.line, { width: index % 2 ? '35%' : '50%' }]} />
            <View style={[styles.line, { width: index % 2 ? '80%' : '65%' }]} />
          </Stack>
        </Row>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  tile: { width: 38, height: 38, borderRadius: radius.control, backgroundColor: colors.well },
  line: { height: 10, borderRadius: radius.badge, backgroundColor: colors.well },
});
