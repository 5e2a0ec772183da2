import { bookConsultation, confirmConsultation, freeSlots } from '#test/consultations.js';
import { openTicket, raiseDispute, resolveTicket } from '#test/tickets.js';

const say = (account, { threadId }, body) => account.post(`/threads/${threadId}/messages`, { body });

async function addTickets({ daysAgo, staff, owner, maas, crew, charterer, fixtures }) {
  await daysAgo(9, async () => {
    const ticket = await openTicket(owner, {
      subject: 'Quotes in euros are not ranked',
      body: 'Compare shows the quote from Rotterdam, but leaves it out of the best basket.',
    });
    await resolveTicket(staff, ticket, {
      ruling: 'Set a rate for EUR under Rates in Compare, and it is ranked at once.',
    });
  });
  const answered = await daysAgo(1.2, () =>
    openTicket(owner, {
      subject: 'Can two ships share one crew account?',
      body: 'Our relief chief officer moves between Polar Tern and Fulmar Bay.',
    }),
  );
  await daysAgo(1, () =>
    say(staff, answered, 'A crew account has one vessel at a time. An admin can move it to another under Profile.'),
  );
  await daysAgo(1.4, () =>
    openTicket(maas, {
      subject: 'Our VAT number changes on the first',
      body: 'Will the invoices that we have already issued keep the old one?',
    }),
  );
  await daysAgo(0.2, () =>
    openTicket(crew, {
      subject: 'Photos go up slowly at sea',
      body: 'Can we sign now and let the photos follow in port?',
    }),
  );
  await openTicket(charterer, {
    subject: 'Recap for our bank',
    body: 'Our bank asks for confirmation of this fixture from the platform. Can you provide one?',
    linkedType: 'fixture',
    linkedId: fixtures.fixed.id,
  });
}

async function addDispute({ daysAgo, staff, owner, straits, orders }) {
  const dispute = await daysAgo(3.2, () =>
    raiseDispute(owner, 'order', orders.signedShort, {
      body: 'One carton was missing from the pallet, and the ship signed for less. The supplier will not correct its note.',
    }),
  );
  await daysAgo(2.9, () =>
    say(straits, dispute, 'The pallet left our store complete. We are asking the launch operator.'),
  );
  await daysAgo(2, () =>
    say(staff, dispute, 'Please add the launch’s manifest here. We will rule on what we have by Friday.'),
  );
}

async function addConsultations({ staff, owner, forwarder }) {
  const slots = await freeSlots(owner);
  const question = 'We want to put the fleet’s deck stores out to tender for a year.';
  await confirmConsultation(staff, await bookConsultation(owner, { topic: 'purchasing', slot: slots[20], question }));
  await bookConsultation(forwarder, {
    topic: 'freight',
    slot: slots[40],
    question: 'Ship’s spares in transit through Singapore.',
  });
}

export default async function addSupport(world) {
  await addTickets(world);
  await addDispute(world);
  await addConsultations(world);
}
