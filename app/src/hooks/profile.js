import {
  emailChangeSchema,
  emailConfirmationSchema,
  identityProofSchema,
  ownDetailsSchema,
  passwordChangeSchema,
} from '#domain/schemas/profile.js';
import { useAppForm } from '../offline/useAppForm';
import { useCall } from '../query/useCall';
import { useRecord } from '../query/useRecord';
import { profileService } from '../services/profileService';
import { eraseUserWork } from '../session/eraseUserWork';
import { signOut, updateProfile } from '../session/session';
import { useSessionRecord } from './sessionRecord';

export const useUser = () => useSessionRecord('user');

const useUserForm = ({ onDone, ...form }) =>
  useAppForm({
    ...form,
    onDone(outcome) {
      if (outcome.answer) updateProfile({ user: outcome.answer });
      onDone(outcome);
    },
  });

const useProofValues = () => (useUser().hasPassword ? { password: '' } : {});

export function useOwnDetailsForm(onDone) {
  const { id, name, phone } = useUser();
  return useUserForm({
    schema: ownDetailsSchema,
    defaultValues: { name, phone: phone ?? '' },
    write: (details) => profileService.changeDetails(id, details),
    onDone,
  });
}

export const usePasswordForm = (onDone) =>
  useUserForm({
    schema: passwordChangeSchema,
    defaultValues: { ...useProofValues(), newPassword: '' },
    call: profileService.changePassword,
    onDone,
  });

export const useEmailForm = (onDone) =>
  useUserForm({
    schema: emailChangeSchema,
    defaultValues: { email: '', ...useProofValues() },
    call: profileService.changeEmail,
    onDone,
  });

export const useEmailConfirmationForm = (onDone) =>
  useUserForm({
    schema: emailConfirmationSchema,
    defaultValues: { code: '' },
    call: profileService.confirmEmail,
    onDone,
  });

export const useAskForEmailCode = () => useCall(profileService.askForEmailCode);

/** `{isLastUser, isLastAdmin}`: what the user's going would mean for their company. */
export const useDeparture = () => useRecord(profileService.departure());

const useDepartureForm = (call, onDone) =>
  useAppForm({
    schema: identityProofSchema,
    defaultValues: useProofValues(),
    call,
    async onDone() {
      await signOut();
      await onDone();
    },
  });

export const useLeaveCompanyForm = (onDone) => useDepartureForm(profileService.leaveCompany, onDone);

export function useDeleteAccountForm(onDone) {
  const { id } = useUser();
  return useDepartureForm(profileService.deleteAccount, () => eraseUserWork(id).then(onDone));
}
