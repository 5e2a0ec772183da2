import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '#domain/limits.js';
import {
  Button,
  Notice,
  NumberInput,
  Row,
  Section,
  Text,
  unitText,
  useInputColumn,
  useIsWideDesk,
} from '../../../components';
import { quantityProblem, withLine, withoutLine } from '../../../hooks/requestDraft';
import { LineRow, placeOf } from '../LineRow';
import { LongPage } from '../LongPage';
import { useLineSearch } from '../useLineSearch';
import { LineSheet } from './LineSheet';

const DraftLine = memo(function DraftLine({ line, column, problem, onChange, onOpen, ...place }) {
  const { t } = useTranslation('requests');
  const width = useIsWideDesk() ? 160 : 128;
  const error = problem && (quantityProblem(line.qty) || problem);
  return (
    <LineRow
      line={line}
      {...place}
      onPress={() => onOpen(line)}
      action={
        <NumberInput
          label={t('quantity.of', { name: line.name })}
          suffix={unitText(line.unit, Number(line.qty) || 0)}
          value={line.qty}
          onChange={(qty) => onChange({ ...line, qty })}
          invalid={Boolean(error)}
          row={place.index}
          {...{ width, column }}
        />
      }
    >
      {Boolean(error) && (
        <Text variant="small" tone="red">
          {error}
        </Text>
      )}
    </LineRow>
  );
});

function problemsByLineId(lines, problems) {
  const entries = Object.entries(problems).map(([path, message]) => [lines[path.split('.')[1]]?.id, message]);
  return new Map(entries.filter(([id]) => id));
}

export function DraftLines({ draft, problems, side, ref }) {
  const { t } = useTranslation('requests');
  const navigation = useNavigation();
  const column = useInputColumn();
  const { request, change } = draft;
  const { id, lines } = request;
  const [opened, setOpened] = useState(null);
  // The ids are held, so that a line does not leave the list while it is being corrected.
  const [onlyIds, setOnlyIds] = useState(null);
  const { found, field } = useLineSearch(onlyIds ? lines.filter((line) => onlyIds.has(line.id)) : lines);
  const faults = problemsByLineId(lines, problems);
  const saveLine = useCallback((line) => change(withLine(line)), [change]);

  const open = (screen) => () => draft.begin().then(() => navigation.navigate(screen, { id }));
  const sources = [
    { label: t('editor.fromCatalogue'), icon: 'search', onPress: open('RequestCatalogue') },
    { label: t('editor.type'), 'aria-label': t('editor.typeLine'), icon: 'create', onPress: () => setOpened({}) },
    { label: t('editor.import'), icon: 'grid', onPress: open('ImportLines') },
  ];

  const head = (
    <Section title={lines.length > 0 ? t('lines', { count: lines.length }) : t('field.lines')}>
      {lines.length >= LIMITS.requestLines ? (
        <Text variant="small">{t('limit', { count: LIMITS.requestLines })}</Text>
      ) : (
        <Row wrap gap={6}>
          {sources.map((source) => (
            <Button key={source.icon} kind="secondary" compact grow {...source} />
          ))}
        </Row>
      )}
      {lines.length === 0 && <Text tone={problems.lines ? 'red' : 'soft'}>{t('editor.noLines')}</Text>}
      {onlyIds ? (
        <Notice tone="navy" action={{ label: t('editor.showAll'), onPress: () => setOnlyIds(null) }}>
          {t('editor.faults', { count: faults.size })}
        </Notice>
      ) : (
        faults.size > 0 &&
        field && (
          <Notice action={{ label: t('editor.showFaults'), onPress: () => setOnlyIds(new Set(faults.keys())) }}>
            {t('editor.faults', { count: faults.size })}
          </Notice>
        )
      )}
      {field}
    </Section>
  );

  return (
    <>
      <LongPage
        sideFirst
        {...{ ref, side, head }}
        items={found}
        renderItem={(line, index) => (
          <DraftLine
            {...{ line, column }}
            {...placeOf(index, found, lines)}
            problem={faults.get(line.id)}
            onChange={saveLine}
            onOpen={setOpened}
          />
        )}
      />
      {opened && (
        <LineSheet
          line={opened}
          offersAnother={!opened.id && lines.length + 1 < LIMITS.requestLines}
          onSave={saveLine}
          onRemove={() => change(withoutLine(opened))}
          onClose={() => setOpened(null)}
        />
      )}
    </>
  );
}
