import { useEffect, useMemo } from 'react';
import { todayIn } from '#domain/days.js';
import { requiredByFor, rfqLife } from '#domain/rfqs.js';
import { useList } from '../query/useList';
import { useRecord } from '../query/useRecord';
import { ordersService } from '../services/ordersService';
import { portCallsService } from '../services/portCallsService';
import { reviewsService } from '../services/reviewsService';
import { vesselsService } from '../services/vesselsService';
import { useSession } from '../session/session';
import { newLine } from './requestDraft';
import { useRequest } from './requests';

/** "Today" for a request is the buying company's, wherever this device is. */
export const useCompanyToday = () => todayIn(useSession(({ company }) => company?.timeZone ?? 'UTC'));

export function useWholeFleet() {
  const fleet = useList(vesselsService.list({}));
  const { hasMore, loadMore, isOutdated } = fleet;
  useEffect(() => {
    if (hasMore && !isOutdated) loadMore();
  }, [hasMore, loadMore, isOutdated]);
  return fleet;
}

export function useComingCalls(vesselId) {
  const today = useCompanyToday();
  const calls = useList(vesselId && portCallsService.list(vesselId));
  return { ...calls, items: calls.items.filter(({ etd }) => etd >= today) };
}

export const vesselFields = (vessel) => ({ vesselId: vessel.id, vessel });

export const portCallFields = (call, today) => ({
  portCallId: call.id,
  port: call.port,
  portName: call.portName,
  requiredBy: requiredByFor(call, today),
});

/** What "Request again" takes from a request or an order. The days are for the user to choose anew. */
function repeatOf({ title, port, portName, lines, supplier, suppliers = [] }) {
  const invited = supplier ? [supplier] : suppliers.filter(({ picked }) => picked);
  return {
    title,
    port,
    portName,
    lines: lines.map((line) => newLine({ ...line, qty: line.qtyOrdered ?? line.qty })),
    suppliers: invited.map(({ id, name }) => ({ id, name })),
    invitedSupplierIds: invited.map(({ id }) => id),
  };
}

/** The lines of a request that are on no order. Port and suppliers are not copied, since they did not yield them. */
function copyUnorderedLines({ title, lines }) {
  return { title, lines: lines.filter(({ ordered }) => !ordered).map(newLine) };
}

/** A new draft as a query: with the only vessel or the one named, its port call, and what it repeats. */
export function useNewRequest({ vesselId, portCallId, supplierId, fromRequest, fromOrder, lineFilter } = {}) {
  const isCrew = useSession(({ user }) => user?.companyRole === 'crew');
  const today = useCompanyToday();
  const fleet = useWholeFleet();
  const request = useRequest(fromRequest);
  const order = useRecord(fromOrder && ordersService.get(fromOrder));
  const supplier = useRecord(supplierId && reviewsService.companyPage(supplierId));
  const source = (fromOrder && order) || (supplierId && supplier) || request;
  const calls = useComingCalls(portCallId && vesselId);
  const {
    suppliers = [],
    invitedSupplierIds,
    ...repeated
  } = useMemo(() => {
    if (!source.data) return {};
    if (supplierId) return repeatOf({ supplier: source.data, lines: [] });
    return lineFilter === 'unordered' ? copyUnorderedLines(source.data) : repeatOf(source.data);
  }, [source.data, supplierId, lineFilter]);
  if (source.error) return source;
  if (fleet.isLoading || source.isLoading || calls.isLoading) return { isLoading: true };

  const selectedVesselId = vesselId ?? source.data?.vessel?.id;
  const vessel = fleet.total === 1 ? fleet.items[0] : fleet.items.find(({ id }) => id === selectedVesselId);
  const call = calls.items.find(({ id }) => id === portCallId);
  const side = isCrew ? 'crew' : 'buyer';
  return {
    data: {
      side,
      status: 'draft',
      actions: rfqLife.actions(side, { status: 'draft', draftedByCrew: isCrew }),
      lines: [],
      ...repeated,
      ...(!isCrew && { suppliers, invitedSupplierIds: invitedSupplierIds ?? [] }),
      ...(vessel && vesselFields(vessel)),
      ...(call && portCallFields(call, today)),
    },
  };
}
