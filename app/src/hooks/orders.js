import { useEffect, useMemo, useState } from 'react';
import { dispatchSchema, rescheduleSchema } from '#domain/schemas/orders.js';
import { deviceToday } from '../components';
import { useRole } from '../navigation/useRole';
import { useAppForm } from '../offline/useAppForm';
import { useWrite } from '../offline/useWrite';
import { queryClient } from '../query/queryClient';
import { recordOptions } from '../query/readOptions';
import { useList } from '../query/useList';
import { useRecord } from '../query/useRecord';
import { ordersService } from '../services/ordersService';
import { orderWithUnsent, useUnsentPapers } from './unsentPapers';

const MAX_PREFETCHED_ORDERS = 12;
const REFRESH_TIMEOUT_MS = 4000;

/** Whether lists show what the company buys or what it sells. A company that does both follows its chosen role. */
export function useTradeSide() {
  const { role, roles } = useRole();
  return role === 'supplier' || (roles.includes('supplier') && !roles.includes('owner')) ? 'supplier' : 'buyer';
}

/** The crew sign at the gangway, often with no link, so what they may have to sign is saved ahead of time. */
function useReadAhead(orders) {
  useEffect(() => {
    const coming = orders.filter(({ side, actions }) => side === 'crew' && actions.includes('sign'));
    for (const { id } of coming.slice(0, MAX_PREFETCHED_ORDERS)) {
      const options = recordOptions(ordersService.get(id));
      if (!queryClient.getQueryData(options.queryKey)) queryClient.prefetchQuery(options);
    }
  }, [orders]);
}

export function useOrders(params) {
  const orders = useList(ordersService.list(params));
  useReadAhead(orders.items);
  return orders;
}

/** Caches the vessel's order list and its orders to sign, so that crew who only opened Home can sign offline. */
export function usePrefetchCrewOrders(isCrew) {
  useReadAhead(useList(isCrew && ordersService.list({ side: 'buyer' })).items);
}

export const useOrderFilters = (side) => useRecord(ordersService.filters(side)).data ?? { vessels: [], ports: [] };

export function useOrder(id) {
  const query = useRecord(id && ordersService.get(id));
  const unsent = useUnsentPapers(id);
  return { ...query, data: useMemo(() => query.data && orderWithUnsent(query.data, unsent), [query.data, unsent]) };
}

/** For a form that is filled in from the order. A saved copy may be behind, so it serves only when the link fails. */
export function useFreshOrder(id) {
  const query = useOrder(id);
  const [isReady, setReady] = useState(false);
  if (!isReady && query.data && !query.isRefreshing) setReady(true);
  useEffect(() => {
    const timer = setTimeout(() => setReady(true), REFRESH_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return isReady || query.error ? query : { ...query, data: undefined, isLoading: true };
}

/** `step` is `confirm` or `reschedule`. An `expectedOn` in the past defaults to today. */
export const useDeliveryDayForm = (order, step, onDone) =>
  useAppForm({
    schema: rescheduleSchema,
    defaultValues: { expectedOn: order.expectedOn < deviceToday() ? deviceToday() : order.expectedOn, reason: '' },
    write: (values) => ordersService[step](order, values),
    onDone,
  });

export const useDispatchForm = (order, onDone) =>
  useAppForm({
    schema: dispatchSchema,
    defaultValues: { note: '', contact: '' },
    write: (values) => ordersService.dispatch(order, values),
    onDone,
  });

export const useTieToCall = () => useWrite(ordersService.tieToCall);

export const useCancelOrder = () => useWrite(ordersService.cancel);

export const useCloseShort = () => useWrite(ordersService.closeShort);

export const useCarryOver = () => useWrite(ordersService.carryOver);
