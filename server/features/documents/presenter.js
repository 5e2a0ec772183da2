import { isOwnDocument } from './policy.js';

/** What any reader of the parent record may know of a document. */
export const describeDocument = ({ id, kind, name, mime, size, thumbnailKey }) => ({
  id,
  kind,
  name,
  mime,
  size,
  hasThumbnail: Boolean(thumbnailKey),
});

export const presentDocument = (document, actor, { cannotRemove }) => ({
  ...describeDocument(document),
  parentType: document.parentType,
  parentId: document.parentId,
  uploadedBy: document.uploadedBy,
  uploaderName: document.uploader?.name,
  createdAt: document.createdAt,
  actions: !cannotRemove && isOwnDocument(actor, document) ? ['remove'] : [],
});
