import { rememberItemCodes } from '#features/catalogue/commands/rememberItemCodes.js';
import { inTransaction } from '#platform/database/transaction.js';
import { row } from '../cast.js';

async function ownCode({ owner }) {
  const line = { itemCode: '239901', description: 'Hatch cleat, drawing 41', unit: 'piece' };
  await inTransaction(() => rememberItemCodes(owner.company.id, [line]));
  return { as: owner, params: { code: line.itemCode } };
}

const asOwner = ({ owner }) => ({ as: owner });

// signed out, stranger, rival supplier, crew, wrong role
export default {
  'GET /catalogue': row([401, 200, 200, 200, 200], asOwner),
  'GET /catalogue/sections': row([401, 200, 200, 200, 200], asOwner),
  'GET /catalogue/:code': row([401, 404, 404, 200, 404], ownCode),
  'GET /countries': row([200, 200, 200, 200, 200], asOwner),
  'GET /ports': row([200, 200, 200, 200, 200], asOwner),
};
