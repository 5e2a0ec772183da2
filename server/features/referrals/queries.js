import { LIMITS } from '#domain/limits.js';
import { Referral } from '#models/referrals.js';
import { findRowPage, NEWEST_FIRST } from '#platform/http/paging.js';
import { settings } from '#platform/settings.js';
import { referralCodeOf, referralLink } from './codes.js';

export const presentInvitee = ({ id, inviteeEmail, inviteeCompany, status, createdAt }) => ({
  id,
  inviteeEmail,
  companyName: inviteeCompany?.name ?? null,
  status,
  at: createdAt,
});

export function listInvitees({ userId }, query) {
  const include = [{ association: 'inviteeCompany', attributes: ['name'] }];
  const options = { where: { inviterId: userId }, include, order: NEWEST_FIRST };
  return findRowPage(Referral, query, options, (referrals) => referrals.map(presentInvitee));
}

export async function readReferral(actor) {
  const code = await referralCodeOf(actor.userId);
  const { items } = await listInvitees(actor, { page: 1, pageSize: LIMITS.pageSize });
  return { code, link: referralLink(code), sendsMail: Boolean(settings.smtpUrl), invitees: items };
}
