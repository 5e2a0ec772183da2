import { Image, StyleSheet } from 'react-native';
import { isImage } from '#domain/documents.js';
import { IconTile, joinFacts, Row, Stack, Text, Touchable } from '../../components';
import { useThumbnail } from '../../hooks/documents';
import { radius } from '../../theme';
import { sizeText } from './sizeText';

const PICTURE_SIZE = 44;

/** A file's picture, name and size, whether it is stored or only picked. */
export function FileLine({ file, overline, facts = [], onPress }) {
  const uri = useThumbnail(file)?.uri ?? (isImage(file.mime) && file.uri);
  const line = (
    <Row gap={12} style={styles.line}>
      {uri ? (
        <Image source={{ uri }} aria-hidden style={styles.picture} />
      ) : (
        <IconTile icon={isImage(file.mime) ? 'image' : 'document-text'} size={PICTURE_SIZE} />
      )}
      <Stack gap={1} style={styles.line}>
        {Boolean(overline) && <Text variant="overline">{overline}</Text>}
        <Text strong lines={2}>
          {file.name}
        </Text>
        <Text variant="small">{joinFacts(sizeText(file.size), ...facts)}</Text>
      </Stack>
    </Row>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.line}>
      {line}
    </Touchable>
  ) : (
    line
  );
}

const styles = StyleSheet.create({
  line: { flexGrow: 1, flexShrink: 1, borderRadius: radius.control },
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE, borderRadius: radius.control },
});
