import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '#domain/limits.js';
import { ActionBar, Chips, Grid, Notice, Screen, Section, Stack, StatTile } from '../../../components';
import { useLeaveWarning } from '../../../offline/useLeaveWarning';
import { LineSheet } from '../editor/LineSheet';
import { CardSlice, LongPage } from '../LongPage';
import { checkRow } from './checkRow';
import { MatchRow, MatchSheet } from './MatchRow';
import { QuestionCard } from './QuestionCard';
import { ReadRow, SkippedRow } from './ReadRow';

/** The rows with the user's answers, and `answer(test, changesFor)`, which adds to those of the rows that pass. */
function useCheckedRows(rows) {
  const [checked, setChecked] = useState(() => rows.map((row) => checkRow(row)));
  const answerAll = useCallback(
    (test, changesFor) =>
      setChecked((all) =>
        all.map((one) => (test(one) ? checkRow(one.row, { ...one.answer, ...changesFor(one) }) : one)),
      ),
    [],
  );
  const answerOne = useCallback(
    (row, changes) =>
      answerAll(
        (one) => one.row === row,
        () => changes,
      ),
    [answerAll],
  );
  const addRow = (row) => setChecked((all) => [...all, checkRow(row)].sort((a, b) => a.row.row - b.row.row));
  return { checked, answerAll, answerOne, addRow };
}

const inOneCard = (name, entries, draw) =>
  entries.map((entry, index) => ({
    key: `${name}:${index}`,
    draw: () => (
      <CardSlice index={index} count={entries.length}>
        {draw(entry)}
      </CardSlice>
    ),
  }));

const alone = (key, draw) => ({ key, draw: () => <Stack style={{ paddingBottom: 10 }}>{draw()}</Stack> });

const awaitsLastChoice = ({ row, answer }) => row.suggestions[0]?.remembered && !answer.match;

export function ImportCheck({ spreadsheet, linesSoFar, onShowLayout, onAdd }) {
  const { t } = useTranslation('requests');
  const { rows, layout } = spreadsheet.answer;
  const { checked, answerAll, answerOne, addRow } = useCheckedRows(rows);
  const [skipped, setSkipped] = useState(spreadsheet.answer.skipped);
  const [rowToRestore, setRowToRestore] = useState(null);
  const [matching, setMatching] = useState(null);
  const isAdded = useRef(false);
  useLeaveWarning(
    checked.length > rows.length || checked.some(({ answer }) => Object.keys(answer).length > 0),
    () => isAdded.current,
  );

  const kept = checked.filter(({ isLeftOut }) => !isLeftOut);
  const questions = checked.filter(({ row }) => row.problems.length > 0);
  const suggested = kept.filter(({ row }) => row.suggestions.length > 0);
  const openCount = kept.filter(({ isOpen }) => isOpen).length;
  const codedCount = kept.filter(({ isOpen, line }) => !isOpen && line.itemCode).length;
  const unitlessCount = kept.filter(({ row, answer }) => !row.unit && !row.item && !answer.match).length;
  const hasReview = questions.length + suggested.length > 0;
  const [view, setView] = useState(hasReview ? 'review' : rows.length > 0 ? 'all' : 'skipped');

  const asBeforeCount = suggested.filter(awaitsLastChoice).length;
  const takeLastChoices = asBeforeCount > 0 && {
    label: t('import.useAsBefore', { count: asBeforeCount }),
    onPress: () => answerAll(awaitsLastChoice, ({ row }) => ({ match: row.suggestions[0] })),
  };
  function restoreSkippedRow(line) {
    addRow({ ...line, row: rowToRestore.row, suggestions: [], problems: [] });
    setSkipped(skipped.filter((row) => row !== rowToRestore));
  }

  const views = {
    review: () => [
      ...questions.map((one) =>
        alone(`question:${one.row.row}`, () => <QuestionCard checked={one} onAnswer={answerOne} />),
      ),
      ...(suggested.length > 0
        ? [alone('matches', () => <Section title={t('import.matches')} action={takeLastChoices} />)]
        : []),
      ...inOneCard('match', suggested, (one) => <MatchRow checked={one} onAnswer={answerOne} onOpen={setMatching} />),
    ],
    all: () => inOneCard('row', checked, (one) => <ReadRow checked={one} onAnswer={answerOne} />),
    skipped: () => inOneCard('skipped', skipped, (one) => <SkippedRow {...one} onAdd={() => setRowToRestore(one)} />),
  };

  const excess = linesSoFar + kept.length - LIMITS.requestLines;
  const add = {
    label: t('import.add', { count: kept.length }),
    disabledReason:
      (kept.length === 0 && t('import.nothing')) ||
      (excess > 0 && t('import.tooMany', { count: excess, limit: LIMITS.requestLines })) ||
      (openCount > 0 && t('import.answerFirst', { count: openCount })),
    onPress() {
      isAdded.current = true;
      onAdd(kept.map(({ line }) => line));
    },
  };

  const head = (
    <>
      {layout.problem && (
        <Notice action={{ label: t('import.choose'), onPress: onShowLayout }}>{layout.problem}</Notice>
      )}
      {layout.sheets.filter(({ hasTable }) => hasTable).length > 1 && (
        <Notice tone="blue" action={{ label: t('import.change'), onPress: onShowLayout }}>
          {t('import.otherSheets', { name: layout.sheet })}
        </Notice>
      )}
      {unitlessCount > 0 && !layout.problem && (
        <Notice tone="blue" action={{ label: t('import.columns'), onPress: onShowLayout }}>
          {t('import.unitless', { count: unitlessCount })}
        </Notice>
      )}
      <Grid columns={3} gap={10}>
        <StatTile label={t('import.coded')} icon="checkmark" value={codedCount} note={t('import.codedNote')} />
        <StatTile
          label={t('import.text')}
          icon="create"
          value={kept.length - codedCount - openCount}
          note={t('import.textNote')}
        />
        <StatTile label={t('import.ask')} icon="help" value={openCount} note={t('import.askNote')} />
      </Grid>
      <Chips
        label={t('import.show')}
        value={view}
        onChange={setView}
        options={[
          questions.length > 0
            ? { value: 'review', label: t('import.needYou'), count: openCount }
            : hasReview && { value: 'review', label: t('import.suggestions'), count: suggested.length },
          { value: 'all', label: t('list.all'), count: checked.length },
          { value: 'skipped', label: t('import.skipped'), count: skipped.length },
        ]}
      />
    </>
  );

  return (
    <Screen
      width="form"
      scroll={false}
      overline={spreadsheet.file.name}
      title={t('import.check')}
      menu={[
        { label: t('imports:layout'), icon: 'options', onPress: onShowLayout },
        openCount > 0 && {
          label: t('import.leaveOutOpen', { count: openCount }),
          icon: 'remove-circle',
          onPress: () =>
            answerAll(
              ({ isOpen }) => isOpen,
              () => ({ isLeftOut: true }),
            ),
        },
        { label: t('import.another'), icon: 'folder-open', onPress: spreadsheet.clear },
      ]}
      footer={<ActionBar error={spreadsheet.error?.message} primary={{ ...add, busy: spreadsheet.isReading }} />}
    >
      <LongPage head={head} items={views[view]()} renderItem={({ draw }) => draw()} />
      {rowToRestore && (
        <LineSheet
          line={{ description: rowToRestore.text }}
          onSave={restoreSkippedRow}
          onClose={() => setRowToRestore(null)}
        />
      )}
      {matching && <MatchSheet checked={matching} onAnswer={answerOne} onClose={() => setMatching(null)} />}
    </Screen>
  );
}
