import { UniqueConstraintError } from 'sequelize';
import { Document } from '#models/documents.js';
import { inTransaction } from '#platform/database/transaction.js';
import { ApiError } from '#platform/errors.js';
import { removeStored, storeUpload } from '#platform/files/storeUpload.js';
import { removeFileUnlessUsed } from '../jobs.js';

/** For a route's `prepare`: checks and stores its file. If no document comes of it, the file is removed later. */
export const prepareDocument = (file, { imagesOnly = false, crop } = {}) =>
  storeUpload(file, { imagesOnly, crop, beforeStoring: (keys) => inTransaction(() => removeFileUnlessUsed(keys)) });

/** Makes a prepared file a document of the record `{parentType, parentId}`, with an optional `id` and `kind`. */
export const addDocument = ({ userId, companyId }, prepared, fields) =>
  Document.create({ ...fields, ...prepared, uploadedBy: userId, companyId });

/** Wraps the `handle` of a route whose `prepare` gives a prepared file, so that a refusal removes the file at once. */
export const removingRefusedFile = (handle) => async (call) => {
  try {
    return await handle(call);
  } catch (error) {
    const isRefusal = error instanceof ApiError || error instanceof UniqueConstraintError;
    if (isRefusal && call.prepared) await removeStored(call.prepared);
    throw error;
  }
};
