import { useTranslation } from 'react-i18next';
import { Button, IconText, ProgressBar, Row, Stack } from '../../components';
import { discardWrite, retryWrite } from '../../offline/queue';
import { useWriteProgress } from '../../offline/useWaiting';

/** How far a queued file or message has come, with the ways to cancel it and to try it again. */
export function SendingState({ write }) {
  const { t } = useTranslation('documents');
  const share = useWriteProgress(write.id);
  const isUnderWay = share !== undefined;
  const discard = (label) => (
    <Button
      kind="link"
      compact
      label={label}
      aria-label={`${label}: ${write.label}`}
      onPress={() => discardWrite(write.id)}
    />
  );

  if (write.refusal) {
    return (
      <Stack gap={12} role="alert">
        <IconText icon="warning" tone="red">
          {write.refusal.message}
        </IconText>
        <Row gap={24}>
          <Button kind="link" compact label={t('action.retry')} onPress={() => retryWrite(write.id)} />
          {discard(t('sending.discard'))}
        </Row>
      </Stack>
    );
  }
  return (
    <Stack gap={8}>
      {isUnderWay && write.file && <ProgressBar label={write.label} value={share} />}
      <Row gap={24} justify="between">
        {isUnderWay ? (
          <IconText icon="cloud-upload">
            {t(write.file ? 'sending.share' : 'sending.underWay', { percent: Math.floor(share * 100) })}
          </IconText>
        ) : (
          <IconText icon="time">{t('sending.waiting')}</IconText>
        )}
        {(write.file || !isUnderWay) && discard(t('action.cancel'))}
      </Row>
    </Stack>
  );
}
