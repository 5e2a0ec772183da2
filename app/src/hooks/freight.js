import dayjs from 'dayjs';
import { addDays } from '#domain/days.js';
import {
  freightQuoteSchema,
  freightRequestSchema,
  milestoneSchema,
  shipmentChangesSchema,
} from '#domain/schemas/freight.js';
import { reportableSteps } from '#domain/shipments.js';
import { deviceToday, usePortName } from '../components';
import { useAppForm } from '../offline/useAppForm';
import { useList } from '../query/useList';
import { useRecord } from '../query/useRecord';
import { freightService, shipmentsService } from '../services/freightService';
import { useSession } from '../session/session';
import { filledFrom, useConfirmedWrite } from './bids';

const USUAL_VALIDITY_DAYS = 7;

const NEW_REQUEST = {
  mode: 'ocean',
  origin: '',
  destination: '',
  cargo: '',
  weightKg: null,
  volumeM3: null,
  incoterm: null,
  packages: null,
  containerType: null,
  containerCount: null,
  dangerousGoods: false,
  dangerousGoodsDetails: '',
  note: '',
};

export const useQuotesFreight = () =>
  useSession(({ company }) => Boolean(company?.roles.includes('forwarder') && company.quotesFreight));

/** With a `view`, other companies' requests in the forwarder's inbox. Without one, the company's own. */
export const useFreightRequests = (params) =>
  useList(params.view ? freightService.inbox(params) : freightService.list(params));

export const useFreightRequest = (id) => useRecord(id && freightService.get(id));

export const useFreightQuotes = (requestId) => useList(freightService.quotes(requestId));

export const useCancelFreightRequest = () => useConfirmedWrite(freightService.cancel);

export const useWithdrawFreightQuote = () => useConfirmedWrite(freightService.withdraw);

export const useAcceptFreightQuote = () => useConfirmedWrite(freightService.accept);

export function useFreightRequestForm(earlierRequest, onDone) {
  const portName = usePortName();
  return useAppForm({
    schema: freightRequestSchema,
    defaultValues: { ...filledFrom(NEW_REQUEST, earlierRequest), readyDate: null },
    write: (request, id) =>
      freightService.request(request, id, {
        originName: portName(request.origin),
        destinationName: portName(request.destination),
      }),
    onDone,
  });
}

export function useFreightQuoteForm(request, lastQuote, onDone) {
  const currency = useSession(({ company }) => company?.currency);
  const blank = { price: null, currency, transitDays: null, includes: ['main_carriage'], carrier: '', note: '' };
  const today = deviceToday();
  const validUntil = lastQuote?.validUntil >= today ? lastQuote.validUntil : addDays(today, USUAL_VALIDITY_DAYS);
  return useAppForm({
    schema: freightQuoteSchema,
    defaultValues: { ...filledFrom(blank, lastQuote), validUntil },
    write: (quote) => freightService.quote(request, quote),
    onDone,
  });
}

export const useShipments = (params) => useList(shipmentsService.list(params));

export const useShipment = (id) => useRecord(shipmentsService.get(id));

export const useCloseShipment = () => useConfirmedWrite(shipmentsService.close);

export const useCancelShipment = () => useConfirmedWrite(shipmentsService.cancel);

/** The time is typed on this device's clock and sent as an instant, so it holds however long the write waits. */
export const useMilestoneForm = (shipment, onDone) =>
  useAppForm({
    schema: milestoneSchema,
    defaultValues: { status: reportableSteps(shipment.step)[1], at: null, place: '', note: '' },
    write: ({ at, ...milestone }) =>
      shipmentsService.addMilestone(shipment, { ...milestone, at: dayjs(at ?? undefined).toISOString() }),
    onDone,
  });

export const useTransportForm = (shipment, onDone) =>
  useAppForm({
    schema: shipmentChangesSchema,
    defaultValues: filledFrom({ eta: null, carrier: '', documentNumber: '' }, shipment),
    write: (changes) => shipmentsService.change(shipment, changes),
    onDone,
  });
