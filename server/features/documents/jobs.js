import { Document } from '#models/documents.js';
import { removeStored } from '#platform/files/storeUpload.js';
import { job } from '#platform/jobs/job.js';

// Long enough for an upload to commit, and for a backup that began before a removal to copy the file.
const GRACE_MS = 60 * 60 * 1000;

// Only files that this database was told of are removed. A sweep of the whole store would empty it if the server
// were once started on the wrong database.
const removeUnusedFile = job('remove-unused-file', {
  async run(keys) {
    if ((await Document.count({ where: { storageKey: keys.storageKey } })) === 0) await removeStored(keys);
  },
});

export const removeFileUnlessUsed = ({ storageKey, thumbnailKey }) =>
  removeUnusedFile.enqueue({ storageKey, thumbnailKey }, { runAt: new Date(Date.now() + GRACE_MS) });

export default [removeUnusedFile];
