import { useTranslation } from 'react-i18next';
import { FREIGHT_MODES } from '#domain/freight.js';
import { RecordList, Row, Screen, SearchField, SelectField, Stack, Toolbar, useIsDesk } from '../../components';
import { noMatch } from '../bids/noMatch';

/** What the lists of requests and of shipments share: search, the filter by mode, their own `chips`, and no match. */
export function FreightListScreen({ route, navigation, search, chips, title, overline, actions, empty, ...list }) {
  const { t } = useTranslation('freight');
  const isDesk = useIsDesk();
  const { mode, status } = route.params ?? {};

  function showAll() {
    search.setText('');
    navigation.setParams({ mode: undefined, status: undefined });
  }

  const modeFilter = (
    <SelectField
      chip
      label={t('request.mode')}
      options={FREIGHT_MODES.map((value) => ({ value, label: t(`mode.${value}`) }))}
      value={mode}
      onChange={(next) => navigation.setParams({ mode: next ?? undefined })}
    />
  );

  return (
    <Screen scroll={false} {...{ title, overline, actions }}>
      <Toolbar
        search={
          <Row>
            <Stack grow>
              <SearchField label={t('list.search')} value={search.text} onChange={search.setText} />
            </Stack>
            {!isDesk && modeFilter}
          </Row>
        }
      >
        {chips}
        {isDesk && modeFilter}
      </Toolbar>
      <RecordList label={title} empty={search.query || mode || status ? noMatch(showAll) : empty} {...list} />
    </Screen>
  );
}
