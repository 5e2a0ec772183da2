import { useEffect, useMemo } from 'react';
import { submitWrite } from '../offline/queue';
import { useWrite } from '../offline/useWrite';
import { useSaveFile } from '../query/useFile';
import { useList } from '../query/useList';
import { useRecord } from '../query/useRecord';
import { useIsOnline } from '../realtime/online';
import { quotesService } from '../services/quotesService';
import { useOpenDocument } from './documents';
import { useSpreadsheet } from './imports';

export const useInbox = (params) => useList(quotesService.inbox(params));

export const useInboxRequest = (id) => useRecord(quotesService.request(id));

export function useNoteOpened({ id, reference, openedAt }) {
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline && !openedAt) submitWrite(quotesService.noteOpened({ id, reference }), () => true);
  }, [id, reference, openedAt, isOnline]);
}

/** What this company last paid or quoted, by the id of a request's line. Undefined until it is known. */
export function useLastPrices(id, currency) {
  const { data } = useRecord(quotesService.lastPrices(id, currency));
  return useMemo(() => data && new Map(data.items.map((price) => [price.rfqLineId, price])), [data]);
}

export function usePriceSheet(request, currency) {
  const file = quotesService.priceSheet(request, currency);
  return { ...useSpreadsheet(file.path), download: useSaveFile(() => file).save };
}

export function useOpenQuotePdf() {
  const openDocument = useOpenDocument();
  return ({ id }, name) => openDocument({ path: `/quotes/${id}/pdf`, name: `${name}.pdf` });
}

export const useSendQuote = () => useWrite(quotesService.send);

export const useWithdrawQuote = () => useWrite(quotesService.withdraw);

export const useDeclineRequest = () => useWrite(quotesService.decline);

export const useComparison = (id) => useRecord(quotesService.comparison(id));

export const useSupplierThread = (id, supplierId) => useRecord(quotesService.thread(id, supplierId));

export const useExportComparison = () => useSaveFile(quotesService.comparisonFile);

export const useAward = () => useWrite(quotesService.award);
