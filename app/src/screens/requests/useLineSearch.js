import { useTranslation } from 'react-i18next';
import { foldText } from '#domain/foldText.js';
import { SearchField, Text, useSearch } from '../../components';

const MOST_LINES_WITHOUT_SEARCH = 15;

function matching(lines, query) {
  const words = foldText(query).split(/\s+/);
  return lines.filter(({ itemCode, name, description, remark }) => {
    const text = foldText([itemCode, name, description, remark].join(' '));
    return words.every((word) => text.includes(word));
  });
}

/** The lines to show, and the `field` that narrows a long list of them. */
export function useLineSearch(lines) {
  const { t } = useTranslation('requests');
  const { text, setText, query } = useSearch();
  const found = query ? matching(lines, query) : lines;
  const field = (lines.length > MOST_LINES_WITHOUT_SEARCH || text !== '') && (
    <>
      <SearchField label={t('line.search')} value={text} onChange={setText} />
      {found.length === 0 && <Text tone="soft">{t('field.noMatch')}</Text>}
    </>
  );
  return { found, field };
}
