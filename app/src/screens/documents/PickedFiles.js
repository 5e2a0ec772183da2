import { useTranslation } from 'react-i18next';
import { IconButton, ListCard, Row } from '../../components';
import { FileLine } from './FileLine';

/** Files that are picked but not yet sent, each of which can be taken out again. */
export function PickedFiles({ files, onChange }) {
  const { t } = useTranslation('documents');
  if (files.length === 0) return null;
  return (
    <ListCard>
      {files.map((file) => (
        <Row key={file.uri} padding={8}>
          <FileLine file={file} />
          <IconButton
            plain
            icon="close"
            label={t('removeFile', { name: file.name })}
            onPress={() => onChange(files.filter((other) => other !== file))}
          />
        </Row>
      ))}
    </ListCard>
  );
}
