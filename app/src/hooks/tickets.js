import { ticketSchema } from '#domain/schemas/tickets.js';
import { toast } from '../components/overlays/toast';
import { useQueuedWrites } from '../offline/queue';
import { useAppForm } from '../offline/useAppForm';
import { useWrite } from '../offline/useWrite';
import { useList } from '../query/useList';
import { useRecord } from '../query/useRecord';
import { ticketsService } from '../services/ticketsService';
import { sendMessage } from './threads';

export const useTickets = (status) => useList(ticketsService.list(status));

export const useTicket = (id) => useRecord(ticketsService.get(id));

export const useOperatorContact = () => useRecord(ticketsService.operator()).data;

export const useResolveTicket = () => useWrite(ticketsService.resolve);

/** The latest dispute on an order or a shipment, sent or not. Most never had one, and then nothing is read. */
export function useLatestDispute({ id, timeline }) {
  const isQueued = useQueuedWrites().some(({ body }) => body?.linkedId === id);
  const wasDisputed = timeline.some(({ action }) => action === 'disputed');
  return useList((isQueued || wasDisputed) && ticketsService.disputesOn(id)).items[0];
}

async function sendFile(ticketId, file) {
  const { error } = await sendMessage(ticketId, { file });
  // Every other refusal shows on the file's own message.
  if (error?.code === 'storage_full') toast.error(error.message);
}

/** The `files` follow the ticket into its thread, so that a slow photo never holds the words back. */
export const useTicketForm = ({ subject = '', body = '', linkedType, linkedId, linkedReference }, files, onDone) =>
  useAppForm({
    schema: ticketSchema,
    defaultValues: { subject, body, linkedType, linkedId },
    write: (values, id) => ticketsService.open(values, id, linkedReference),
    onDone(outcome) {
      for (const file of files) sendFile(outcome.id, file);
      onDone(outcome);
    },
  });
