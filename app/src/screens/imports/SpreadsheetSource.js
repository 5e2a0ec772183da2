import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, IconTile, Notice, Row, Stack, Text, TextField } from '../../components';
import { createFile } from '../../device/files';
import { pickSpreadsheet } from '../../device/pickFiles';

/** Asks for a file or for pasted rows, and gives either to the `spreadsheet` of `useSpreadsheet`. */
export function SpreadsheetSource({ spreadsheet, title, message, example }) {
  const { t } = useTranslation('imports');
  const [pasted, setPasted] = useState('');
  const readPasted = () => spreadsheet.open(createFile({ name: t('pastedName'), mime: 'text/plain', content: pasted }));

  return (
    <>
      {spreadsheet.error && <Notice tone="red">{spreadsheet.error.message}</Notice>}
      <Card>
        <Row gap={12} align="start">
          <IconTile icon="grid" />
          <Stack gap={2} grow>
            <Text strong>{title}</Text>
            <Text variant="small">{message}</Text>
          </Stack>
        </Row>
        <Button
          kind={pasted ? 'secondary' : 'primary'}
          icon="folder-open"
          label={t('chooseFile')}
          onPress={async () => spreadsheet.open(await pickSpreadsheet())}
        />
      </Card>
      <Card>
        <TextField multiline label={t('paste')} placeholder={example} value={pasted} onChange={setPasted} />
        {pasted.trim() !== '' && <Button label={t('readPasted')} onPress={readPasted} />}
      </Card>
    </>
  );
}
