import { buffer } from 'node:stream/consumers';
import { Document } from '#models/documents.js';
import { notFound } from '#platform/errors.js';
import { fileStore } from '#platform/files/fileStore.js';
import { Download } from '#platform/http/Download.js';
import { findRowPage } from '#platform/http/paging.js';
import { findDocument, parentAccess } from './policy.js';
import { describeDocument, presentDocument } from './presenter.js';

const OLDEST_FIRST = ['createdAt', 'id'];

async function openStored(key) {
  const stream = key && (await (await fileStore()).get(key));
  if (!stream) throw notFound('file');
  return stream;
}

export async function listDocuments(actor, parent, query) {
  const access = await parentAccess(actor, parent);
  const options = { where: parent, include: [{ association: 'uploader', attributes: ['name'] }], order: OLDEST_FIRST };
  const page = await findRowPage(Document, query, options, (documents) =>
    documents.map((document) => presentDocument(document, actor, access)),
  );
  return { ...page, actions: access.cannotAdd ? [] : ['add'] };
}

/** The documents of records that the caller has found readable, in one query, as a Map from each id to its list. */
export async function documentsOf(parentType, parentIds) {
  const byParent = new Map(parentIds.map((id) => [id, []]));
  const documents = await Document.findAll({
    where: { parentType, parentId: parentIds },
    order: OLDEST_FIRST,
    raw: true,
  });
  for (const document of documents) byParent.get(document.parentId).push(describeDocument(document));
  return byParent;
}

/** A small stored file, whole, such as a signature for a PDF. */
const storedBytes = async (storageKey) => buffer(await openStored(storageKey));

export async function downloadDocument(actor, id) {
  const { name, mime, size, storageKey } = (await findDocument(actor, id)).document;
  return new Download({ name, mime, size, body: await openStored(storageKey) });
}

export async function downloadThumbnail(actor, id) {
  const { document } = await findDocument(actor, id);
  return new Download({ name: 'thumbnail.jpg', mime: 'image/jpeg', body: await storedBytes(document.thumbnailKey) });
}
