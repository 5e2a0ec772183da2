import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadedScreen, Screen, toast } from '../../../components';
import { useSpreadsheet } from '../../../hooks/imports';
import { newLine, useRequestDraft } from '../../../hooks/requestDraft';
import { LayoutSheet } from '../../imports/LayoutSheet';
import { SpreadsheetSource } from '../../imports/SpreadsheetSource';
import { ImportCheck } from './ImportCheck';

export function ImportLinesScreen({ route, navigation }) {
  const { t } = useTranslation('requests');
  const draft = useRequestDraft(route.params.id);
  const spreadsheet = useSpreadsheet('/rfqs/import');
  const [showsLayout, setShowsLayout] = useState(false);
  const { answer, choice, choose, reading } = spreadsheet;

  function add(imported) {
    draft.change(({ lines }) => ({ lines: [...lines, ...imported.map(newLine)] }));
    toast.success(t('import.added', { count: imported.length }));
    navigation.goBack();
  }

  return (
    <LoadedScreen query={draft.query} title={t('import.title')}>
      {(request) =>
        answer ? (
          <>
            <ImportCheck
              key={reading}
              spreadsheet={spreadsheet}
              linesSoFar={request.lines.length}
              onShowLayout={() => setShowsLayout(true)}
              onAdd={add}
            />
            {showsLayout && (
              <LayoutSheet
                layout={answer.layout}
                choice={choice}
                onChoose={choose}
                onClose={() => setShowsLayout(false)}
              />
            )}
          </>
        ) : (
          <Screen
            width="form"
            overline={request.vessel && t('forVessel', { name: request.vessel.name })}
            title={t('import.title')}
          >
            <SpreadsheetSource
              spreadsheet={spreadsheet}
              title={t('import.sourceTitle')}
              message={t('import.sourceMessage')}
              example={t('import.example')}
            />
          </Screen>
        )
      }
    </LoadedScreen>
  );
}
