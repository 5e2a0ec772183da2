import { createVessel, vesselFields } from '#test/vessels.js';
import { row } from '../cast.js';

// Not the vessel that the crew member works for.
async function sisterShip({ owner }) {
  const { id } = await createVessel(owner, { name: 'Fulmar Bay' });
  return { as: owner, params: { id }, secrets: [id] };
}

// signed out, stranger, rival supplier, crew, wrong role
export default {
  'GET /vessels': row([401, 200, 403, 200, 403], sisterShip),
  'POST /vessels': row([401, 200, 403, 403, 403], ({ owner }) => ({ as: owner, body: vesselFields() })),
  'GET /vessels/:id': row([401, 404, 403, 404, 403], sisterShip),
  'PATCH /vessels/:id': row([401, 404, 403, 403, 403], sisterShip),
  'DELETE /vessels/:id': row([401, 404, 403, 403, 403], sisterShip),
};
