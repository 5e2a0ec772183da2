import { referralInvitationSchema } from '#domain/schemas/referrals.js';
import { useAppForm } from '../offline/useAppForm';
import { useList } from '../query/useList';
import { useRecord } from '../query/useRecord';
import { referralService } from '../services/referralService';

export const useReferral = () => useRecord(referralService.get());

export const useInvitees = () => useList(referralService.invitees());

export const useReferralMailForm = (onDone) =>
  useAppForm({ schema: referralInvitationSchema, defaultValues: { email: '' }, write: referralService.invite, onDone });
