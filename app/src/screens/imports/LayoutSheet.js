import { useTranslation } from 'react-i18next';
import { ActionBar, ChipsField, joinFacts, SelectField, Sheet } from '../../components';

const NONE = 'none';
const HEADER_ROWS_OFFERED = 30;

/** Shows how a spreadsheet was read, and lets the user choose otherwise. Each change reads the file again. */
export function LayoutSheet({ layout, choice, onChoose, onClose }) {
  const { t } = useTranslation('imports');
  const { sheet, decimalMark } = choice;
  const rows = Array.from({ length: Math.max(HEADER_ROWS_OFFERED, layout.headerRow) }, (_, index) => index + 1);
  const columns = layout.columns.map(({ index, letter, heading, samples }) => ({
    value: index,
    label: joinFacts(t('column', { letter }), heading),
    note: samples.join(', '),
  }));

  function chooseColumn(field, column) {
    const others = Object.entries(choice.columns ?? {}).filter(([, taken]) => taken !== column);
    onChoose({ ...choice, columns: { ...Object.fromEntries(others), [field]: column === NONE ? null : column } });
  }

  return (
    <Sheet
      title={t('layout')}
      onClose={onClose}
      footer={<ActionBar error={layout.problem} primary={{ label: t('action.done'), onPress: onClose }} />}
    >
      {layout.sheets.length > 1 && (
        <SelectField
          label={t('sheet')}
          options={layout.sheets.map(({ name, rows: count }) => ({
            value: name,
            label: name,
            note: t('rows', { count }),
          }))}
          value={layout.sheet}
          onChange={(name) => onChoose({ sheet: name })}
        />
      )}
      <SelectField
        label={t('headerRow')}
        options={[{ value: 0, label: t('noHeader') }, ...rows.map((row) => ({ value: row, label: t('row', { row }) }))]}
        value={layout.headerRow ?? 0}
        onChange={(headerRow) => onChoose({ ...(sheet && { sheet }), headerRow })}
      />
      <ChipsField
        label={t('decimalMark')}
        options={[
          { value: '.', label: t('point') },
          { value: ',', label: t('comma') },
        ]}
        value={decimalMark ?? null}
        onChange={(mark) => onChoose({ ...choice, decimalMark: mark })}
      />
      {layout.fields.map(({ field, label, column }) => (
        <SelectField
          key={field}
          label={label}
          options={[{ value: NONE, label: t('noColumn') }, ...columns]}
          value={column ?? NONE}
          onChange={(chosen) => chooseColumn(field, chosen)}
        />
      ))}
    </Sheet>
  );
}
