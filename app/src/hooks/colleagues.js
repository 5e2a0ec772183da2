import { invitationSchema, membershipSchema } from '#domain/schemas/colleagues.js';
import { useAppForm } from '../offline/useAppForm';
import { useWrite } from '../offline/useWrite';
import { useList } from '../query/useList';
import { colleaguesService } from '../services/colleaguesService';

export const useColleagues = () => useList(colleaguesService.list());

export const useInvitations = (isAdmin) => useList(isAdmin && colleaguesService.invitations());

export const useRemoveColleague = () => useWrite(colleaguesService.remove);

export const useWithdrawInvitation = () => useWrite(colleaguesService.withdraw);

// Both forms also hold `vesselName`, which is only shown.
export function useColleagueForm(colleague, onDone) {
  const { companyRole, vesselId, vesselName } = colleague;
  const form = useAppForm({
    schema: membershipSchema,
    defaultValues: { companyRole, vesselId, vesselName },
    write: (membership) => colleaguesService.change(colleague, membership, form.getValues('vesselName')),
    onDone,
  });
  return form;
}

export function useInvitationForm(onDone) {
  const form = useAppForm({
    schema: invitationSchema,
    defaultValues: { email: '', companyRole: 'member', vesselId: null, vesselName: null },
    write: (values, id) => colleaguesService.invite(values, id, form.getValues('vesselName')),
    onDone,
  });
  return form;
}
