import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '#domain/limits.js';
import { ActionBar, Screen, SearchField, toast, useIsDesk, useSearch } from '../../components';
import { useRecentSearches } from '../../hooks/catalogue';
import { newLine, withLine, withoutLine } from '../../hooks/requestDraft';
import { ItemSheet } from './ItemSheet';
import { Results } from './Results';
import { Sections } from './Sections';

/** The draft as the catalogue sees it. Where one code is on several lines, its stepper works on the last. */
function basketOf({ request, change }, onFull) {
  const lineByCode = new Map(request?.lines.map((line) => [line.itemCode, line]));
  const add = (line) => (request.lines.length < LIMITS.requestLines ? change(withLine(line)) : onFull());
  return {
    isReady: Boolean(request),
    add,
    quantityOf: ({ code }) => lineByCode.get(code)?.qty ?? null,
    setQuantity({ code, name, unit }, qty) {
      const line = lineByCode.get(code);
      if (line) change(qty ? withLine({ ...line, qty }) : withoutLine(line));
      else add(newLine({ itemCode: code, name, unit, qty }));
    },
  };
}

export function Catalogue({ draft, draftPicker, onReview }) {
  const { t } = useTranslation('catalogue');
  const navigation = useNavigation();
  const isDesk = useIsDesk();
  const { q, shelf, item } = useRoute().params ?? {};
  const { text, setText, query } = useSearch(q);
  const recent = useRecentSearches();
  const { request } = draft;
  const basket = basketOf(draft, () => toast.error(t('requests:limit', { count: LIMITS.requestLines })));
  const showShelf = (chosen) => navigation.setParams({ shelf: chosen || undefined });
  const showItem = (code) => navigation.setParams({ item: code });

  useEffect(() => navigation.setParams({ q: query || undefined }), [navigation, query]);

  return (
    <Screen
      scroll={false}
      overline={onReview && request?.vessel ? t('requests:forVessel', { name: request.vessel.name }) : t('overline')}
      title={t('menu.Catalogue')}
      footer={
        onReview &&
        request && <ActionBar primary={{ label: t('review', { count: request.lines.length }), onPress: onReview }} />
      }
    >
      <SearchField
        autoFocus={isDesk}
        label={t('search')}
        placeholder={t('searchHint')}
        value={text}
        onChange={setText}
        onSubmit={() => recent.remember(text.trim())}
      />
      {query || shelf ? (
        <Results
          {...{ query, shelf, basket }}
          onShelf={showShelf}
          onOpen={showItem}
          onUse={() => recent.remember(query)}
        />
      ) : (
        <Sections recent={recent} onSearch={setText} onShelf={showShelf}>
          {draftPicker}
        </Sections>
      )}
      {item && <ItemSheet code={item} basket={basket} onOpen={showItem} onClose={() => showItem(undefined)} />}
    </Screen>
  );
}
