import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { LONGEST_MESSAGE } from '#domain/schemas/threads.js';
import { Button, IconButton, Input, Notice, Row, Stack, toast, useIsDesk } from '../../components';
import { sendMessage } from '../../hooks/threads';
import { useDraft } from '../../offline/useDraft';
import { FileSources } from '../documents/FileSources';
import { PickedFiles } from '../documents/PickedFiles';

const MOST_ROWS = 5;

const rowsFor = (text, lettersInRow) =>
  Math.min(
    MOST_ROWS,
    text.split('\n').reduce((rows, line) => rows + 1 + Math.floor(line.length / lettersInRow), 0),
  );

export function Composer({ threadId, takesFiles, placeholder, onSend, onSent }) {
  const { t } = useTranslation('threads');
  const isDesk = useIsDesk();
  const [text, setText, clearText] = useDraft(`message:${threadId}`, '');
  const [files, setFiles] = useState([]);
  const [isAttaching, setAttaching] = useState(false);
  const body = text.trim();
  const excess = body.length - LONGEST_MESSAGE;

  function pick(file) {
    setFiles((picked) => [...picked, file]);
    setAttaching(false);
  }

  // A message that the server refuses stays in the chat. One that the device cannot even keep comes back here.
  async function queue(message) {
    const { error } = await sendMessage(threadId, message);
    if (error?.code !== 'storage_full') return;
    toast.error(error.message);
    if (message.body) setText((typed) => message.body + typed);
    if (message.file) pick(message.file);
  }

  function send() {
    if (!body && files.length === 0) return toast.info(t('nothingToSend'));
    if (excess > 0 || onSend?.(body) === false) return;
    if (!onSend) [{ body, file: files[0] }, ...files.slice(1).map((file) => ({ file }))].forEach(queue);
    clearText();
    setFiles([]);
    onSent();
  }

  function sendOnEnter(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    send();
  }

  return (
    <Stack gap={8}>
      {excess > 0 && <Notice tone="red">{t('tooLong', { count: excess })}</Notice>}
      <PickedFiles files={files} onChange={setFiles} />
      {isAttaching && <FileSources onPick={pick} />}
      <Row align="end">
        {takesFiles && (
          <IconButton
            icon={isAttaching ? 'close' : 'attach'}
            label={t('attach')}
            aria-expanded={isAttaching}
            onPress={() => setAttaching(!isAttaching)}
          />
        )}
        <Stack grow>
          <Input
            multiline
            rows={rowsFor(text, isDesk ? 60 : 24)}
            label={t('message')}
            placeholder={placeholder ?? t('placeholder')}
            value={text}
            onChangeText={setText}
            invalid={excess > 0}
            onKeyPress={isDesk && Platform.OS === 'web' ? sendOnEnter : undefined}
          />
        </Stack>
        <Button compact label={t('action.send')} onPress={send} />
      </Row>
    </Stack>
  );
}
