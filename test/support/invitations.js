/** An invitation to `admin`'s company, with the `code` of its link. */
export async function createInvitation(admin, fields) {
  const invitation = await admin.post('/company/invitations', { companyRole: 'member', ...fields });
  return { ...invitation, code: invitation.link.split('/').pop() };
}
