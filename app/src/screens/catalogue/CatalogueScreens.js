import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { joinFacts, LoadedScreen, Row, SelectField } from '../../components';
import { useNewRequest } from '../../hooks/newRequest';
import { useRequestDraft } from '../../hooks/requestDraft';
import { useRequests } from '../../hooks/requests';
import { Catalogue } from './Catalogue';

function DraftPicker({ value, onChange }) {
  const { t } = useTranslation('catalogue');
  const drafts = useRequests({ status: 'draft' });
  if (drafts.items.length === 0) return null;
  return (
    <Row>
      <SelectField
        chip
        icon="document-text"
        label={t('addToDraft')}
        options={drafts.items.map(({ id, reference, title, vessel, lineCount }) => ({
          value: id,
          label: reference ?? t('requests:editor.newTitle'),
          note: joinFacts(title, vessel?.name, t('requests:lines', { count: lineCount })),
        }))}
        value={value}
        onChange={onChange}
      />
    </Row>
  );
}

/** From the menu. The first item that is added starts a draft, unless one was chosen. */
export function CatalogueScreen({ route, navigation }) {
  const id = route.params?.draft;
  const choose = (chosen) => navigation.setParams({ draft: chosen ?? undefined });
  const draft = useRequestDraft(id, { start: useNewRequest().data, onCreated: choose });
  const isGone = Boolean(draft.query.error) || (draft.request && draft.request.status !== 'draft');

  useEffect(() => {
    if (isGone) navigation.setParams({ draft: undefined });
  }, [isGone, navigation]);

  return (
    <Catalogue
      draft={draft}
      draftPicker={<DraftPicker value={id} onChange={choose} />}
      onReview={id && (() => navigation.navigate('RequestEditor', { id }))}
    />
  );
}

/** From a request's editor. */
export function RequestCatalogueScreen({ route, navigation }) {
  const { t } = useTranslation('catalogue');
  const draft = useRequestDraft(route.params.id);
  return (
    <LoadedScreen query={draft.query} title={t('menu.Catalogue')}>
      {() => <Catalogue draft={draft} onReview={() => navigation.goBack()} />}
    </LoadedScreen>
  );
}
