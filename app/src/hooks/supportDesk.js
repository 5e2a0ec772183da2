// The staff's side of tickets, consultations and companies.
import { confirmationSchema } from '#domain/schemas/consultations.js';
import { rulingSchema } from '#domain/schemas/tickets.js';
import { useList } from '../query/useList';
import { useRecord } from '../query/useRecord';
import { consultationsService } from '../services/consultationsService';
import { staffService } from '../services/staffService';
import { ticketsService } from '../services/ticketsService';
import { useSession } from '../session/session';
import { useStaffAction, useStaffForm } from './staff';

export const useStaffTickets = (params) => useList(ticketsService.listForStaff(params));

export const useStaffTicket = (id) => useRecord(ticketsService.getForStaff(id));

export const useRulingForm = ({ id, kind }, onDone) =>
  useStaffForm({
    schema: rulingSchema,
    defaultValues: { ruling: '', outcome: kind === 'dispute' ? 'resume' : null, invoiceId: null, amount: null },
    draft: `ruling:${id}`,
    describe: (values) => ticketsService.rule(id, values),
    onDone,
  });

export const useStaffConsultations = (status) => useList(consultationsService.listForStaff(status));

export const useStaffConsultation = (id) => useRecord(consultationsService.getForStaff(id));

export function useConfirmationForm(booking, onDone) {
  const ownId = useSession(({ user }) => user?.id);
  const isFree = booking.hosts.some(({ id, isBusy }) => id === ownId && !isBusy);
  return useStaffForm({
    schema: confirmationSchema,
    defaultValues: { place: booking.place ?? '', hostId: booking.hostId ?? (isFree ? ownId : null) },
    describe: (values) => consultationsService.confirm(booking, values),
    onDone,
  });
}

export const useFinishConsultation = () => useStaffAction(consultationsService.finish);

export const useCancelAsStaff = () => useStaffAction(consultationsService.cancelAsStaff);

export const useCompanyLookUp = (params) => useList(staffService.companies(params));

export const useStaffCompany = (id) => useRecord(staffService.company(id));

export const useSuspendCompany = () => useStaffAction(staffService.suspend);

export const useReinstateCompany = () => useStaffAction(staffService.reinstate);
