import { PASSWORD } from '#test/accounts.js';
import { row } from '../cast.js';

const departure = ({ supplier }) => ({ as: supplier, body: { password: PASSWORD } });

// signed out, stranger, rival supplier, crew, wrong role
export default {
  'GET /me/departure': row([401, 200, 200, 200, 200], ({ owner }) => ({ as: owner })),
  'POST /company/leave': row([401, 200, 200, 200, 200], departure, { changesCast: true }),
  'DELETE /me': row([401, 200, 200, 200, 200], departure, { changesCast: true }),
  'GET /users/:id/deletion': row([200, 200, 200, 200, 200], ({ signedOut, owner }) => ({
    as: signedOut,
    params: { id: owner.user.id },
    secrets: [owner.user.email],
  })),
};
