import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { itemCodeLabel } from '#domain/itemCodes.js';
import { Badge, Button, IconButton, joinFacts, ListRow, quantityText, Text } from '../../../components';
import { lineNote } from '../itemText';

export const rowName = ({ row, line }, t) =>
  line.name || (row.itemCode ? itemCodeLabel(row.itemCode) : t('import.noDescription'));

/** A row as it was understood. */
export const ReadRow = memo(function ReadRow({ checked, onAnswer }) {
  const { t } = useTranslation('requests');
  const { row, line, isOpen, isLeftOut } = checked;
  const name = rowName(checked, t);

  function trailing() {
    if (isLeftOut) return <Badge label={t('import.leftOut')} tone="grey" />;
    return isOpen ? (
      <Badge label={t('import.ask')} tone="amber" />
    ) : (
      <Text strong>{quantityText(line.qty, line.unit)}</Text>
    );
  }

  return (
    <ListRow
      title={name}
      subtitle={lineNote(line, t('imports:row', { row: row.row }))}
      trailing={trailing()}
      action={
        <IconButton
          plain
          icon={isLeftOut ? 'arrow-undo' : 'close'}
          label={t(isLeftOut ? 'import.putBackRow' : 'import.leaveOutRow', { name })}
          onPress={() => onAnswer(row, { isLeftOut: !isLeftOut })}
        />
      }
    />
  );
});

export function SkippedRow({ row, sheet, text, onAdd }) {
  const { t } = useTranslation('requests');
  return (
    <ListRow
      title={text}
      subtitle={joinFacts(sheet, t('imports:row', { row }))}
      action={
        <Button
          kind="link"
          label={t('import.addSkipped')}
          aria-label={t('import.addSkippedRow', { row })}
          onPress={onAdd}
        />
      }
    />
  );
}
