import { Document } from '#models/documents.js';
import { conflict, forbidden } from '#platform/errors.js';
import { announceChange } from '#platform/realtime/publish.js';
import { removeFileUnlessUsed } from '../jobs.js';
import { findDocument, isOwnDocument } from '../policy.js';

/** Removes the documents that match, such as `{parentType, parentId}` when their record is deleted. */
export async function removeDocuments(where) {
  for (const document of await Document.findAll({ where, raw: true })) await removeFileUnlessUsed(document);
  await Document.destroy({ where });
}

export async function removeOwnDocument(actor, id) {
  const { document, access } = await findDocument(actor, id);
  if (!isOwnDocument(actor, document)) throw forbidden('Only those who added a document can remove it.');
  if (access.cannotRemove) throw conflict(access.cannotRemove);
  await removeDocuments({ id });
  await announceChange(access.audience ?? {}, document.parentType, document.parentId);
}
