import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatQuantity } from '#domain/money.js';
import { ListRow, Notice, NumberInput, quantityText, Section, Text, useInputColumn } from '../../../components';
import { LineList } from '../LineList';

function CountedRow({ control, name, label, column, row, item, expectation }) {
  const {
    field: { value, onChange, ref },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <ListRow
      {...item}
      action={
        <NumberInput
          {...{ ref, label, value, onChange, column, row }}
          width={104}
          selectTextOnFocus
          invalid={Boolean(error)}
          onBlur={() => value === null && onChange('0')}
        />
      }
    >
      <Text variant="small" tone="ink" style={{ marginTop: -6 }}>
        {expectation}
      </Text>
      {error && (
        <Text variant="small" tone="red" role="alert">
          {error.message}
        </Text>
      )}
    </ListRow>
  );
}

/** A box for the quantity `field` of each row. `expectedAs` is the text that says what a row's `expected` is. */
export function CountedLines({ form, rows, field, expectedAs }) {
  const { t } = useTranslation('orders');
  const { control, getValues, setValue } = form;
  const column = useInputColumn();
  const { errors, dirtyFields } = useFormState({ control, name: 'lines' });
  const problem = errors.lines?.message ?? errors.lines?.root?.message;
  const isChanged = Boolean(dirtyFields.lines?.some((line) => line?.[field]));

  function fillAll() {
    const lines = getValues('lines').map((line) => ({ ...line, [field]: '0' }));
    if (isChanged) for (const { index, expected } of rows) lines[index][field] = formatQuantity(expected);
    setValue('lines', lines, { shouldDirty: true });
  }

  return (
    <Section
      title={t(`count.title.${field}`)}
      action={rows.length > 1 && { label: t(isChanged ? 'count.fillAll' : 'count.clearAll'), onPress: fillAll }}
    >
      {Boolean(problem) && <Notice tone="red">{problem}</Notice>}
      <LineList
        lines={rows}
        staysInView={({ index }) => Boolean(errors.lines?.[index])}
        renderRow={({ index, name, expected, unit }, item) => (
          <CountedRow
            {...{ control, column, item }}
            row={index}
            expectation={t(expectedAs, { quantity: quantityText(expected, unit) })}
            name={`lines.${index}.${field}`}
            label={t(`count.label.${field}`, { name })}
          />
        )}
      />
    </Section>
  );
}
