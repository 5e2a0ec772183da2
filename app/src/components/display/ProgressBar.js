import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../theme';

export function ProgressBar({ label, value, max = 1, tone = 'navy' }) {
  const percent = Math.min(100, Math.round((Number(value) / Number(max)) * 100) || 0);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.line } });
