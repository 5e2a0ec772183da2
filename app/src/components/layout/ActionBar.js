import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Button } from '../controls/Button';
import { Notice } from '../feedback/Notice';
import { Text } from '../text/Text';
import { Row, Stack } from './Stack';
import { useIsDesk, useIsPhone } from './breakpoints';

/** The foot of a screen or sheet: a running figure, why the server refused, and the main action. */
export function ActionBar({ label, value, note, error, primary, secondary, children }) {
  const isDesk = useIsDesk();
  const isPhone = useIsPhone();
  const remark = primary?.disabledReason || secondary?.disabledReason || note;
  const hasSummary = Boolean(value || remark || children);

  // VoiceOver and TalkBack do not announce role="alert".
  useEffect(() => {
    if (typeof error === 'string' && error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <Stack gap={8}>
      {Boolean(error) && <Notice tone="red">{error}</Notice>}
      <Row gap={12} justify="end" wrap>
        {hasSummary && (
          <Row wrap style={styles.summary}>
            {Boolean(value) && (
              <Stack gap={0}>
                <Text variant="overline">{label}</Text>
                {isDesk ? (
                  <Text variant="title">{value}</Text>
                ) : (
                  <Text variant="large" mono strong>
                    {value}
                  </Text>
                )}
              </Stack>
            )}
            {children}
            {Boolean(remark) && (
              <Text variant="small" style={styles.remark}>
                {remark}
              </Text>
            )}
          </Row>
        )}
        <Row wrap style={isPhone && styles.buttons}>
          {secondary && <Button kind="secondary" grow={isPhone} hideReason {...secondary} />}
          {primary && <Button grow={isPhone} hideReason {...primary} />}
        </Row>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // The summary takes all spare room beside the buttons; on a line of their own, the buttons take it.
  summary: { flexGrow: 1000, flexShrink: 1, columnGap: 16, rowGap: 2 },
  buttons: { flexGrow: 1, flexShrink: 1 },
  remark: { flexGrow: 1, width: 120 },
});
