import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar, Chips, confirm, CountryField, Grid, Screen, toast } from '../../../components';
import { useAddVessels } from '../../../hooks/fleet';
import { useLeaveWarning } from '../../../offline/useLeaveWarning';
import { TypeField } from '../particulars';
import { CheckedRows, SkippedRows } from './CheckedRows';
import { checkFleetList } from './checkFleetList';
import { RowSheet } from './RowSheet';

const STATES = ['open', 'ready', 'inFleet', 'leftOut'];

/** Sets a flag or a type at once for all the rows that lack one. */
function FillFields({ rows, fill, onChange }) {
  const { t } = useTranslation('fleet');
  const fields = Object.entries({ flag: CountryField, type: TypeField }).flatMap(([name, Picker]) => {
    const count = rows.filter((row) => !row[name] && !row.inFleet).length;
    if (count === 0) return [];
    const label = t(`import.fill.${name}`, { count });
    return (
      <Picker key={name} label={label} value={fill[name]} onChange={(value) => onChange({ ...fill, [name]: value })} />
    );
  });
  return (
    fields.length > 0 && (
      <Grid columns={1} deskColumns={3}>
        {fields}
      </Grid>
    )
  );
}

export function FleetCheck({ spreadsheet: { file, answer, error, isReading, clear }, onShowLayout, onAdded }) {
  const { t } = useTranslation('fleet');
  const [fill, setFill] = useState({ type: null, flag: null });
  const [corrections, setCorrections] = useState({});
  const [chosenView, setView] = useState();
  const [opened, setOpened] = useState(null);
  const adding = useAddVessels();
  const isAdded = useRef(false);
  useLeaveWarning(Object.keys(corrections).length > 0, () => isAdded.current);

  const views = useMemo(() => {
    const rows = checkFleetList(answer.rows, { fill, corrections });
    return Object.fromEntries(STATES.map((name) => [name, rows.filter(({ state }) => state === name)]));
  }, [answer, fill, corrections]);
  const options = Object.entries({ ...views, skipped: answer.skipped })
    .map(([value, { length }]) => ({ value, label: t(`import.views.${value}`), count: length }))
    .filter(({ count }) => count > 0);
  const view = [chosenView, ...STATES].find((name) => options.some(({ value }) => value === name));
  const count = views.ready.length;
  const label = t('import.add', { count });

  function correct(changes) {
    setCorrections({ ...corrections, [opened.row]: { ...corrections[opened.row], ...changes } });
    setOpened(null);
  }

  async function add() {
    const left = { count: views.open.length };
    const question = {
      title: t('import.leaveTitle', left),
      message: t('import.leaveMessage', left),
      confirmLabel: label,
    };
    if (left.count > 0 && !(await confirm(question))) return;
    const { status } = await adding.send(views.ready.map(({ vessel }) => vessel));
    if (status === 'refused') return;
    if (status === 'sent') toast.success(t('import.added', { count }));
    isAdded.current = true;
    onAdded();
  }

  const empty = {
    icon: 'grid',
    title: t('import.noRows'),
    message: answer.layout.problem ?? t('import.noRowsMessage'),
    action: { label: t('import.choose'), onPress: onShowLayout },
  };
  const primary = { label, busy: isReading, disabledReason: count === 0 && t('import.nothingReady'), onPress: add };
  return (
    <Screen
      scroll={false}
      overline={file.name}
      title={t('import.check')}
      menu={[
        { label: t('imports:layout'), icon: 'options', onPress: onShowLayout },
        { label: t('import.another'), icon: 'folder-open', onPress: clear },
      ]}
      footer={<ActionBar error={error?.message} primary={primary} />}
    >
      <FillFields rows={answer.rows} fill={fill} onChange={setFill} />
      <Chips label={t('import.rows')} options={options} value={view} onChange={setView} />
      {view === 'skipped' ? (
        <SkippedRows rows={answer.skipped} />
      ) : (
        <CheckedRows rows={views[view]} empty={empty} onOpen={setOpened} />
      )}
      {opened && <RowSheet row={opened} onCorrect={correct} onClose={() => setOpened(null)} />}
    </Screen>
  );
}
