import { randomUUID } from 'node:crypto';
import { addDocument } from '#features/documents/commands/addDocument.js';
import { inTransaction } from '#platform/database/transaction.js';
import { NOTICEBOARD } from '#test/noticeboard.js';
import { row } from '../cast.js';

async function ownersDocument({ owner }) {
  const file = { name: 'Notice.pdf', mime: 'application/pdf', size: 1, storageKey: randomUUID() };
  const { id } = await inTransaction(() =>
    addDocument({ userId: owner.user.id, companyId: owner.company.id }, file, {
      parentType: NOTICEBOARD,
      parentId: randomUUID(),
    }),
  );
  return { as: owner, params: { id } };
}

// signed out, stranger, rival supplier, crew, wrong role
export default { 'DELETE /documents/:id': row([401, 403, 403, 403, 403], ownersDocument) };
