import { useDraft } from '../offline/useDraft';
import { useList } from '../query/useList';
import { useRecord } from '../query/useRecord';
import { catalogueService } from '../services/catalogueService';

const MAX_RECENT_SEARCHES = 8;

export const useCatalogue = (params) => useList(params && catalogueService.search(params));

export const useSections = () => useList(catalogueService.sections());

export const useItem = (code) => useRecord(catalogueService.item(code));

export function useRecentSearches() {
  const [searches, setSearches, clear] = useDraft('catalogue:searches', []);
  const remember = (text) =>
    text && setSearches((last) => [text, ...last.filter((other) => other !== text)].slice(0, MAX_RECENT_SEARCHES));
  return { searches, remember, clear };
}
