import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../theme';
import { Icon } from '../text/Icon';

/** The mark of a choice, for a row or card that is itself the control. */
export function Tick({ checked, square }) {
  return (
    <View style={[styles.tick, square && styles.square, checked && styles.checked]}>
      {checked && <Icon name="checkmark" size={15} tone="inverse" />}
    </View>
  );
}

const styles = StyleSheet.create({
  tick: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  square: { borderRadius: radius.badge },
  checked: { borderColor: colors.navy, backgroundColor: colors.navy },
});
