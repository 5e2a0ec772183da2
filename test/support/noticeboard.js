import { guardDocuments } from '#features/documents/policy.js';

/** A `parentType` that everyone may see, so only the rule of who added a document protects its documents. */
export const NOTICEBOARD = 'noticeboard';

guardDocuments(NOTICEBOARD, () => ({}));
