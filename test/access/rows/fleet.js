import { createPortCall, portCallFields, stay } from '#test/portCalls.js';
import { createVessel, vesselFields } from '#test/vessels.js';
import { row } from '../cast.js';
import { ordered } from '../trade.js';

const BERTH = 'Pasir Panjang 14';

// Not the vessel that the crew member works for.
async function sisterShip({ owner }) {
  const vessel = await createVessel(owner, { name: 'Fulmar Bay' });
  const call = await createPortCall(owner, vessel, { berth: BERTH });
  return { vessel, call, as: owner, params: { id: vessel.id }, secrets: [vessel.id, BERTH] };
}

const onItsCall = (body) => async (cast) => {
  const request = await sisterShip(cast);
  return { ...request, params: { id: request.call.id }, body };
};

// signed out, stranger, rival supplier, crew, wrong role
export default {
  'GET /vessels': row([401, 200, 403, 200, 403], sisterShip),
  'POST /vessels': row([401, 200, 403, 403, 403], ({ owner }) => ({ as: owner, body: vesselFields() })),
  'POST /vessels/import': row([401, 200, 403, 403, 403], async (cast) => {
    const { as, vessel } = await sisterShip(cast);
    return { as, file: { name: 'Fleet.csv', bytes: `Name,IMO\nSkua,${vessel.imo}` }, secrets: [vessel.name] };
  }),
  'POST /vessels/batch': row([401, 200, 403, 403, 403], ({ owner }) => ({
    as: owner,
    body: { vessels: [vesselFields()] },
  })),
  'GET /vessels/:id': row([401, 404, 403, 404, 403], sisterShip),
  'PATCH /vessels/:id': row([401, 404, 403, 403, 403], sisterShip),
  'DELETE /vessels/:id': row([401, 404, 403, 403, 403], sisterShip),
  'GET /vessels/:id/spend': row([401, 404, 403, 403, 403], async (cast) => ({
    as: cast.owner,
    params: { id: cast.vessel.id },
    secrets: (await ordered(cast)).secrets,
  })),
  'GET /vessels/:id/port-calls': row([401, 404, 403, 404, 403], sisterShip),
  'POST /vessels/:id/port-calls': row([401, 404, 403, 403, 403], async (cast) => ({
    ...(await sisterShip(cast)),
    body: portCallFields(),
  })),
  'PATCH /port-calls/:id': row([401, 404, 403, 403, 403], onItsCall(stay(7, 8))),
  'DELETE /port-calls/:id': row([401, 404, 403, 403, 403], onItsCall()),
};
