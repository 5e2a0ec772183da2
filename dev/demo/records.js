/** Returns the first item of the list at `path` that has all of `expectedFields`. */
async function findItem(account, path, expectedFields = {}) {
  const { items } = await account.get(`${path}?pageSize=200`);
  const item = items.find((candidate) =>
    Object.entries(expectedFields).every(([name, value]) => candidate[name] === value),
  );
  if (!item) throw new Error(`GET ${path} has no item that matches ${JSON.stringify(expectedFields)}`);
  return item;
}

const getLinkPath = (link) => new URL(link).pathname;

/** Looks up, in a filled demo, the records that the screen list opens. */
export async function findDemoRecords({ owner, straits, forwarder, charterer, staff, orders, vessels }) {
  const sentRequest = await findItem(owner, '/rfqs', { title: 'Engine consumables' });
  const creditedOrder = await owner.get(`/orders/${orders.credited.id}`);
  const deliveredOrder = await straits.get(`/orders/${orders.delivered.id}`);
  const colleagueInvitation = await owner.post('/company/invitations', { companyRole: 'member' });

  return {
    sentRequest,
    draftRequest: await findItem(owner, '/rfqs', { title: 'Paint for the docking' }),
    quotedRequest: await findItem(owner, '/rfqs', { title: 'Deck stores, Singapore anchorage' }),
    requestThread: await straits.get(`/rfqs/${sentRequest.id}/thread`),
    requestInvitationPath: getLinkPath((await owner.get(`/rfqs/${sentRequest.id}`)).invitationLink),
    colleagueInvitationPath: getLinkPath(colleagueInvitation.link),
    creditedInvoice: creditedOrder.invoices[0],
    signedNote: creditedOrder.deliveryNotes[0],
    unsignedNote: deliveredOrder.deliveryNotes[0],
    quotedFreight: await findItem(owner, '/freight-requests', { cargo: 'Turbocharger cartridge' }),
    unquotedFreight: await findItem(forwarder, '/freight-inbox', { cargo: 'Marine paint' }),
    offeredCharter: await findItem(charterer, '/charter-requests', { cargo: 'Soya beans in bulk' }),
    unofferedCharter: await findItem(charterer, '/charter-requests', { cargo: 'Durum wheat in bulk' }),
    listing: await findItem(charterer, '/charter-listings'),
    ownListing: (await owner.get(`/vessels/${vessels.skua.id}/charters`)).listing,
    liveBanner: await findItem(straits, '/banners', { status: 'live' }),
    answeredTicket: await findItem(owner, '/tickets', { kind: 'support', status: 'answered' }),
    dispute: await findItem(owner, '/tickets', { kind: 'dispute' }),
    confirmedConsultation: await findItem(owner, '/consultations'),
    requestedConsultation: await findItem(staff, '/staff/consultations', { status: 'requested' }),
    notification: await findItem(owner, '/notifications'),
  };
}
