import { openTicket, raiseDispute, ticketFields } from '#test/tickets.js';
import { row } from '../cast.js';
import { staffOnly } from '../staffOnly.js';
import { ordered } from '../trade.js';

const SECRET = 'Charged 731.37 a piece';

async function disputed(cast) {
  const { id } = await raiseDispute(cast.owner, 'order', (await ordered(cast)).order, { subject: SECRET });
  return { params: { id }, secrets: [SECRET] };
}

const asOtherParty = async (cast) => ({ as: cast.supplier, ...(await disputed(cast)) });

// signed out, stranger, rival supplier, crew, wrong role
export default {
  'GET /tickets': row([401, 200, 200, 200, 200], asOtherParty),
  'POST /tickets': row([401, 404, 404, 403, 404], async (cast) => ({
    as: cast.owner,
    body: ticketFields({ linkedType: 'order', linkedId: (await ordered(cast)).order.id }),
  })),
  'GET /tickets/:id': row([401, 404, 404, 404, 404], asOtherParty),
  'POST /tickets/:id/resolve': row([401, 404, 404, 404, 404], async ({ owner }) => ({
    as: owner,
    params: await openTicket(owner),
  })),
  'GET /staff/tickets': staffOnly(),
  'GET /staff/tickets/:id': staffOnly(disputed),
  'POST /staff/tickets/:id/resolve': staffOnly(async (cast) => ({
    ...(await disputed(cast)),
    body: { ruling: 'Go on.' },
  })),
};
