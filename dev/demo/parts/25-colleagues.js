export default async function addColleagues(world) {
  const invite = (invitation) => world.owner.post('/company/invitations', invitation);

  async function join(login, name, membership) {
    const { link } = await invite(membership);
    const account = await world.signUp(login, name);
    await account.post(`/invitations/${link.split('/').pop()}/accept`);
    return account;
  }

  world.crew = await join('crew', 'Chief Officer', { companyRole: 'crew', vesselId: world.vessels.polarTern.id });
  await join('member', 'Superintendent', { companyRole: 'member' });
  await invite({ email: 'master.fulmarbay@example.com', companyRole: 'crew', vesselId: world.vessels.fulmarBay.id });
}
