import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Button,
  Card,
  confirm,
  joinFacts,
  ProgressBar,
  Row,
  Stack,
  Text,
  timeText,
  toast,
} from '../../components';
import { discardWrite, holdWrite, retryWrite } from '../../offline/queue';
import { useWriteProgress } from '../../offline/useWaiting';
import { heldByDiscarding } from '../../offline/writeOrder';
import { checkConnection, isOnline } from '../../realtime/online';

function stateOf({ refusal }, isHeld, isUnderWay) {
  if (refusal) return { tone: 'red', text: 'notSent' };
  if (isHeld) return { tone: 'grey', text: 'held' };
  return isUnderWay ? { tone: 'blue', text: 'sending' } : { tone: 'amber', text: 'waiting' };
}

export function WriteCard({ write, writes, isHeld }) {
  const { t } = useTranslation('outbox');
  const navigation = useNavigation();
  const { id, label, refusal, file } = write;
  const share = useWriteProgress(id);
  const isUnderWay = share !== undefined;
  const { tone, text } = stateOf(write, isHeld, isUnderWay);
  const mayHaveArrived = write.isTried && !refusal;
  const reasons = refusal ? [...new Set([refusal.message, ...Object.values(refusal.fields)])] : [];

  async function retry() {
    await retryWrite(id);
    if (isOnline()) return;
    checkConnection();
    toast.info(t('stillOffline'));
  }

  async function edit() {
    if (!refusal) await holdWrite(id);
    navigation.navigate(write.edit.screen, { ...write.edit.params, writeId: id });
  }

  async function discard() {
    const count = heldByDiscarding(write, writes).length;
    const sentences = [t(mayHaveArrived ? 'discardQuestion.mayHaveArrived' : 'discardQuestion.message')];
    if (count > 0) sentences.push(t('discardQuestion.followers', { count }));
    const question = { title: t('discardQuestion.title', { label }), message: sentences.join(' ') };
    if (await confirm({ ...question, confirmLabel: t('discard'), destructive: true })) await discardWrite(id);
  }

  return (
    <Card role="group" aria-label={label}>
      <Row align="start">
        <Stack gap={2} grow>
          <Text strong>{label}</Text>
          <Text variant="small">{joinFacts(timeText(write.createdAt), file?.name)}</Text>
        </Stack>
        <Badge tone={tone} label={t(text)} />
      </Row>
      {refusal && <Text tone="red">{reasons.join(' ')}</Text>}
      {isHeld && !refusal && <Text tone="soft">{t('heldReason')}</Text>}
      {file && isUnderWay && <ProgressBar label={file.name} value={share} />}
      <Row wrap>
        {write.edit && !mayHaveArrived && (
          <Button compact kind={refusal ? 'primary' : 'secondary'} label={t('edit')} onPress={edit} />
        )}
        {(refusal || !(isHeld || isUnderWay)) && <Button compact kind="secondary" label={t('retry')} onPress={retry} />}
        <Button
          compact
          kind="secondary"
          tone="red"
          label={t(file && isUnderWay ? 'cancelUpload' : 'discard')}
          onPress={discard}
        />
      </Row>
    </Card>
  );
}
