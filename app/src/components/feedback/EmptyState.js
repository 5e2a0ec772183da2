import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../controls/Button';
import { IconTile } from '../display/ListRow';
import { useIsPhone } from '../layout/breakpoints';
import { Card } from '../layout/Card';
import { Row, Stack } from '../layout/Stack';
import { Text } from '../text/Text';

function Actions({ action, secondary }) {
  const isStacked = useIsPhone() && action && secondary;
  const buttons = (
    <>
      {action && <Button {...action} />}
      {secondary && <Button kind="secondary" {...secondary} />}
    </>
  );
  return isStacked ? (
    <Stack gap={8} style={styles.stackedActions}>
      {buttons}
    </Stack>
  ) : (
    <Row justify="center" wrap>
      {buttons}
    </Row>
  );
}

export function EmptyState({ icon = 'file-tray', tone = 'navy', title, message, action, secondary }) {
  return (
    <Card flush>
      <Stack gap={16} align="center" style={styles.box}>
        <IconTile icon={icon} tone={tone} size={52} />
        <Stack gap={4} style={styles.words}>
          <Text variant="heading" level={2} align="center">
            {title}
          </Text>
          {Boolean(message) && (
            <Text tone="soft" align="center">
              {message}
            </Text>
          )}
        </Stack>
        {(action || secondary) && <Actions action={action} secondary={secondary} />}
      </Stack>
    </Card>
  );
}

export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const retry = onRetry && { label: t('action.retry'), onPress: onRetry };
  if (error.code === 'offline') {
    return (
      <EmptyState
        icon="cloud-offline"
        tone="amber"
        title={t('state.offline')}
        message={t('state.offlineHelp')}
        secondary={retry}
      />
    );
  }
  if (error.status === 403 || error.status === 404) {
    return <EmptyState icon="lock-closed" tone="grey" title={t('state.unavailable')} message={error.message} />;
  }
  return <EmptyState icon="warning" tone="red" title={t('state.failed')} message={error.message} secondary={retry} />;
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: 20, paddingVertical: 40 },
  words: { width: '100%', maxWidth: 440 },
  stackedActions: { width: '100%', maxWidth: 280 },
});
