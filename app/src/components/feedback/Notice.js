import { StyleSheet } from 'react-native';
import { radius, sizes, tones } from '../../theme';
import { Button } from '../controls/Button';
import { Row, Stack } from '../layout/Stack';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

const ICONS = { amber: 'alert-circle', red: 'warning', green: 'checkmark-circle' };

export function Notice({ tone = 'amber', icon = ICONS[tone] ?? 'information-circle', title, action, children }) {
  return (
    <Row
      gap={10}
      role={tone === 'red' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: tones[tone].ground }]}
    >
      <Icon name={icon} size={17} tone={tone} />
      <Row grow wrap style={styles.content}>
        <Stack gap={0} style={styles.message}>
          {Boolean(title) && (
            <Text strong tone={tone}>
              {title}
            </Text>
          )}
          {Boolean(children) && (
            <Text variant="small" tone={tone}>
              {children}
            </Text>
          )}
        </Stack>
        {action && <Button kind="link" compact tone={tone} feedback="dim" {...action} />}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: sizes.touch, paddingHorizontal: 12, paddingVertical: 9, borderRadius: radius.control },
  content: { columnGap: 10, rowGap: 4 },
  // The action wraps below the message if it would leave the message less than this width.
  message: { flexGrow: 1, flexShrink: 1, width: 160 },
});
