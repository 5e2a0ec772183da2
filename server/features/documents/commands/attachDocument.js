import { DOCUMENTS_PER_RECORD } from '#domain/documents.js';
import { Document } from '#models/documents.js';
import { countRows } from '#platform/database/plainRows.js';
import { conflict } from '#platform/errors.js';
import { announceChange } from '#platform/realtime/publish.js';
import { parentAccess } from '../policy.js';
import { addDocument } from './addDocument.js';

export async function accessToAttach(actor, parent) {
  const access = await parentAccess(actor, parent);
  if (access.cannotAdd) throw conflict(access.cannotAdd);
  if ((await countRows(Document, { where: parent })) >= DOCUMENTS_PER_RECORD) {
    throw conflict(`A record can have at most ${DOCUMENTS_PER_RECORD} documents.`);
  }
  return access;
}

export async function attachDocument(actor, parent, prepared, fields) {
  const access = await accessToAttach(actor, parent);
  const document = await addDocument(actor, prepared, { ...fields, ...parent });
  await announceChange(access.audience ?? {}, parent.parentType, parent.parentId);
  return { document, access };
}
