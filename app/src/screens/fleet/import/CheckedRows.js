import { useTranslation } from 'react-i18next';
import { Badge, joinFacts, ListRow, RecordList, Stack, Text } from '../../../components';
import { particularsColumns, particularsText } from '../particulars';

const TONES = { open: 'amber', ready: 'green', inFleet: 'grey', leftOut: 'grey' };

const Problems = ({ row }) => (
  <Text variant="small" tone="amber">
    {row.problems.join(' ')}
  </Text>
);

export function CheckedRows({ rows, empty, onOpen }) {
  const { t } = useTranslation('fleet');
  const badgeOf = ({ state }) => <Badge tone={TONES[state]} label={t(`import.states.${state}`)} />;
  const [vessel, ...figures] = particularsColumns();
  const nameOf = ({ name }) => name ?? t('import.noName');
  return (
    <RecordList
      label={t('import.rows')}
      list={{ items: rows }}
      keyOf={({ row }) => String(row)}
      empty={empty}
      onOpen={onOpen}
      columns={[
        { ...vessel, render: nameOf },
        ...figures,
        { title: t('import.row'), width: 64, align: 'right', mono: true, render: ({ row }) => row },
        {
          title: t('import.state'),
          flex: 3,
          render: (row) => <Stack align="start">{row.state === 'open' ? <Problems row={row} /> : badgeOf(row)}</Stack>,
        },
      ]}
      renderRow={(row) => (
        <ListRow
          overline={joinFacts(t('imports:row', { row: row.row }), row.imo && t('vessel.imoValue', { imo: row.imo }))}
          title={nameOf(row)}
          subtitle={particularsText(row)}
          trailing={badgeOf(row)}
          onPress={() => onOpen(row)}
        >
          {row.state === 'open' && <Problems row={row} />}
        </ListRow>
      )}
    />
  );
}

export function SkippedRows({ rows }) {
  const { t } = useTranslation('fleet');
  return (
    <RecordList
      label={t('import.views.skipped')}
      list={{ items: rows }}
      keyOf={({ sheet, row }) => `${sheet}:${row}`}
      renderRow={({ sheet, row, text }) => (
        <ListRow overline={joinFacts(sheet, t('imports:row', { row }))} title={text} />
      )}
    />
  );
}
