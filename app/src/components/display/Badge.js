import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, tones } from '../../theme';
import { Text } from '../text/Text';

const STATUSES_BY_TONE = {
  green: [
    'accepted',
    'active',
    'completed',
    'delivered',
    'done',
    'fixed',
    'fulfilled',
    'live',
    'ordered',
    'paid',
    'qualified',
    'resolved',
    'won',
  ],
  blue: [
    'answered',
    'arrived',
    'booked',
    'chartered',
    'confirmed',
    'in_delivery',
    'in_transit',
    'invoiced',
    'issued',
    'joined',
    'offered',
    'open',
    'picked_up',
    'sent',
  ],
  amber: ['idle', 'in_review', 'new', 'pending', 'pending_payment', 'placed', 'quoted', 'requested'],
  red: ['disputed', 'expired', 'failed', 'overdue', 'rejected', 'suspended'],
};

export function Badge({ label, tone = 'grey' }) {
  return (
    <View style={styles.holder}>
      <View style={[styles.badge, { borderColor: tones[tone].color, backgroundColor: tones[tone].ground }]}>
        <Text variant="overline" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

/** Any record's status, in the same words and colour everywhere. */
export function StatusBadge({ status }) {
  const { t } = useTranslation();
  const tone = Object.keys(STATUSES_BY_TONE).find((name) => STATUSES_BY_TONE[name].includes(status));
  return <Badge label={t(`status.${status}`)} tone={tone} />;
}

const styles = StyleSheet.create({
  // Keeps the badge as wide as its text where a column would stretch it.
  holder: { flexDirection: 'row', maxWidth: '100%' },
  badge: { flexShrink: 1, paddingHorizontal: 6, paddingVertical: 1, borderWidth: 1, borderRadius: radius.badge },
  label: { fontSize: 10, letterSpacing: 0.6 },
});
