import { Document } from '#models/documents.js';
import { notFound } from '#platform/errors.js';

const accessByParentType = new Map();

/**
 * Lets the feature that owns a type of record decide who sees its documents. `access(actor, parentId)` throws 404 for
 * an outsider. It may give `{audience, cannotAdd, cannotRemove}`: who is told of a change, and reasons to refuse one.
 */
export function guardDocuments(parentType, access) {
  accessByParentType.set(parentType, access);
}

export const parentAccess = async (actor, { parentType, parentId }) =>
  (await accessByParentType.get(parentType)(actor, parentId)) ?? {};

export async function findDocument(actor, id) {
  const document = await Document.findByPk(id);
  if (!document) throw notFound('document');
  const access = await parentAccess(actor, document).catch((error) => {
    // The parent's own refusal would give away that the document exists.
    throw [403, 404].includes(error.status) ? notFound('document') : error;
  });
  return { document, access };
}

/** A document belongs to whoever added it, and to their office. */
export const isOwnDocument = (actor, { uploadedBy, companyId }) =>
  companyId === actor.companyId && (uploadedBy === actor.userId || (companyId !== null && !actor.isCrew));
