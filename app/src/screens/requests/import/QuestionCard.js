import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Button,
  Card,
  joinFacts,
  NumberInput,
  Row,
  Stack,
  Text,
  TextField,
  UnitField,
  unitText,
} from '../../../components';
import { rowName } from './ReadRow';

const isTypedQuantity = ({ field, choices }) => field === 'qty' && !choices;

function Answer({ problem: { field, choices }, checked: { row, answer, line }, onChange }) {
  const { t } = useTranslation('requests');
  const control = { label: t(`field.${field}`), onChange };
  if (!choices) {
    return field === 'unit' ? (
      <UnitField {...control} value={answer.unit ?? null} />
    ) : (
      <TextField {...control} multiline={Boolean(row[field])} value={answer[field] ?? row[field]} />
    );
  }
  return (
    <Row>
      {choices.map((choice) => (
        <Button
          key={choice}
          grow
          kind={answer[field] === choice ? 'primary' : 'secondary'}
          icon={answer[field] === choice ? 'checkmark' : undefined}
          // With no thousands separator, since that is the very doubt.
          label={field === 'qty' ? `${choice} ${unitText(line.unit, choice)}` : unitText(choice)}
          onPress={() => onChange(choice)}
        />
      ))}
    </Row>
  );
}

/** A row that the reader could not settle. It stays in place once answered, so that the answer can be changed. */
export const QuestionCard = memo(function QuestionCard({ checked, onAnswer }) {
  const { t } = useTranslation('requests');
  const { row, answer, line, isOpen, isLeftOut } = checked;
  const name = rowName(checked, t);
  const asked = isLeftOut ? [] : row.problems;

  function corner() {
    if (isLeftOut) return <Badge label={t('import.leftOut')} tone="grey" />;
    if (asked.some(isTypedQuantity)) {
      return (
        <NumberInput
          width={128}
          label={t('quantity.of', { name })}
          suffix={unitText(line.unit, 2)}
          value={answer.qty ?? null}
          onChange={(qty) => onAnswer(row, { qty })}
          invalid={isOpen && Boolean(answer.qty)}
        />
      );
    }
    return isOpen && asked.some(({ choices }) => choices) && <Badge label={t('import.which')} tone="amber" />;
  }

  return (
    <Card gap={10} role="group" aria-label={t('imports:row', { row: row.row })}>
      <Row gap={12}>
        <Stack gap={1} grow>
          <Text strong>{name}</Text>
          <Text variant="small">
            {joinFacts(t('imports:row', { row: row.row }), row.problems.map(({ message }) => message).join(' '))}
          </Text>
        </Stack>
        {corner()}
      </Row>
      {asked
        .filter((problem) => !isTypedQuantity(problem))
        .map((problem) => (
          <Answer
            key={problem.field}
            {...{ problem, checked }}
            onChange={(value) => onAnswer(row, { [problem.field]: value })}
          />
        ))}
      <Row>
        <Button
          kind="link"
          compact
          label={t(isLeftOut ? 'import.putBack' : 'import.leaveOut')}
          onPress={() => onAnswer(row, { isLeftOut: !isLeftOut })}
        />
      </Row>
    </Card>
  );
});
