import { useEffect, useState } from 'react';
import { submitWrite } from '../offline/queue';
import { useWrite } from '../offline/useWrite';
import { useList } from '../query/useList';
import { useRecord } from '../query/useRecord';
import { rfqsService } from '../services/rfqsService';
import { useOpenDocument } from './documents';

export const useRequests = (params) => useList(rfqsService.list(params));

export const useRequest = (id) => useRecord(id && rfqsService.get(id));

/** A request without the user's unsent changes. */
export const useServerCopy = (id) => useRecord({ ...rfqsService.get(id), id: undefined });

export const useSuppliers = (params) => useList(params && rfqsService.suppliers(params));

export const useRequestInvitation = (code) => useRecord(rfqsService.invitation(code));

/** `send(action, request, ...details)` takes one of the service's steps. */
export const useRequestStep = () => useWrite((action, ...details) => rfqsService[action](...details));

export function useOpenRequestPdf() {
  const open = useOpenDocument();
  return (request) => open(rfqsService.pdf(request));
}

/** Takes up an invitation link as soon as it is opened. */
export function useJoinRequest(code) {
  const [outcome, setOutcome] = useState(null);
  useEffect(() => {
    if (!outcome) submitWrite(rfqsService.join(code), () => true).then(setOutcome);
  }, [code, outcome]);
  return { ...outcome, retry: () => setOutcome(null) };
}
