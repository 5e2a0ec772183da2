import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button, Notice, Row, Stack, useIsDesk } from '../../components';
import { fileSizeError } from '../../device/fileSize';
import { pickDocument, pickPhoto } from '../../device/pickFiles';
import { useCamera } from '../../device/useCamera';

/** The buttons that take a photo or pick a file. A file over the limit is refused here, before any of it is sent. */
export function FileSources({ imagesOnly, onPick }) {
  const { t } = useTranslation('documents');
  const { takePhoto, camera } = useCamera();
  const [refusal, setRefusal] = useState(null);
  const isAtDesk = useIsDesk() && Platform.OS === 'web';

  async function pickWith(pick) {
    const file = await pick();
    if (!file) return;
    const error = fileSizeError(file);
    setRefusal(error && { message: error.message, pick });
    if (!error) onPick(file);
  }

  const sources = isAtDesk
    ? [imagesOnly ? ['addPhoto', 'image', pickPhoto] : ['addFile', 'attach', pickDocument]]
    : [
        ['camera', 'camera', takePhoto],
        ['gallery', 'images', pickPhoto],
        ['file', 'attach', pickDocument],
      ];

  // No spinner waits for a picker: some browsers never say that their dialogue was closed.
  return (
    <Stack gap={8}>
      {refusal && (
        <Notice tone="red" action={{ label: t('action.retry'), onPress: () => void pickWith(refusal.pick) }}>
          {refusal.message}
        </Notice>
      )}
      <Row wrap>
        {sources.map(([name, icon, pick]) => (
          <Button
            key={name}
            kind="secondary"
            compact
            grow={!isAtDesk}
            icon={icon}
            label={t(`source.${name}`)}
            onPress={() => void pickWith(pick)}
          />
        ))}
      </Row>
      {camera}
    </Stack>
  );
}
