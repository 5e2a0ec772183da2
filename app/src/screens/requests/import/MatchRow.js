import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { itemCodeLabel } from '#domain/itemCodes.js';
import { Badge, Button, ChoiceField, joinFacts, ListRow, Row, Sheet, unitText } from '../../../components';
import { codedNote } from '../itemText';

const AS_TYPED = 'asTyped';

/** An uncoded row with its best suggestion, which counts only once the user takes it. */
export const MatchRow = memo(function MatchRow({ checked, onAnswer, onOpen }) {
  const { t } = useTranslation('requests');
  const { row, answer } = checked;
  const { match } = answer;
  const shown = match ?? row.suggestions[0];
  return (
    <ListRow
      title={row.description}
      subtitle={codedNote(shown.code, shown.name)}
      onPress={() => onOpen(checked)}
      action={
        <Button
          kind="link"
          label={t(match ? 'import.undo' : 'import.use')}
          aria-label={t(match ? 'import.undoFor' : 'import.useFor', { name: row.description })}
          onPress={() => onAnswer(row, { match: match ? undefined : shown })}
        />
      }
    >
      {(match || shown.remembered) && (
        <Row gap={6}>
          {match && <Badge tone="navy" label={t('import.used')} />}
          {shown.remembered && <Badge tone="green" label={t('import.asLastTime')} />}
        </Row>
      )}
    </ListRow>
  );
});

export function MatchSheet({ checked: { row, answer }, onAnswer, onClose }) {
  const { t } = useTranslation('requests');
  function choose(code) {
    onAnswer(row, { match: row.suggestions.find((item) => item.code === code) });
    onClose();
  }
  const options = row.suggestions.map(({ code, name, unit, remembered }) => ({
    value: code,
    label: name,
    note: joinFacts(itemCodeLabel(code), unitText(unit), remembered && t('import.asLastTime')),
  }));
  return (
    <Sheet title={row.description} onClose={onClose}>
      <ChoiceField
        label={t('import.matches')}
        options={[...options, { value: AS_TYPED, label: t('import.keepAsTyped') }]}
        value={answer.match?.code ?? AS_TYPED}
        onChange={choose}
      />
    </Sheet>
  );
}
