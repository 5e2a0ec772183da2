import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components';
import { useSpreadsheet } from '../../../hooks/imports';
import { LayoutSheet } from '../../imports/LayoutSheet';
import { SpreadsheetSource } from '../../imports/SpreadsheetSource';
import { FleetCheck } from './FleetCheck';

export function ImportFleetScreen({ navigation }) {
  const { t } = useTranslation('fleet');
  const spreadsheet = useSpreadsheet('/vessels/import');
  const [showsLayout, setShowsLayout] = useState(false);
  const { answer, reading, choice, choose } = spreadsheet;

  if (!answer) {
    return (
      <Screen width="form" overline={t('menu.Fleet')} title={t('import.title')}>
        <SpreadsheetSource
          spreadsheet={spreadsheet}
          title={t('import.sourceTitle')}
          message={t('import.sourceMessage')}
          example={t('import.example')}
        />
      </Screen>
    );
  }
  return (
    <>
      <FleetCheck
        key={reading}
        spreadsheet={spreadsheet}
        onShowLayout={() => setShowsLayout(true)}
        onAdded={() => navigation.navigate('Fleet')}
      />
      {showsLayout && (
        <LayoutSheet layout={answer.layout} choice={choice} onChoose={choose} onClose={() => setShowsLayout(false)} />
      )}
    </>
  );
}
