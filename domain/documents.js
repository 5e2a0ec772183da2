import { LIMITS } from './limits.js';

/** The types of file that can be attached, each with its endings. */
export const DOCUMENT_TYPES = {
  'application/pdf': ['pdf'],
  'image/jpeg': ['jpg', 'jpeg'],
  'image/png': ['png'],
  'image/webp': ['webp'],
};

export const DOCUMENT_KINDS = ['bill_of_lading', 'air_waybill', 'packing_list', 'invoice', 'customs', 'photo', 'other'];

export const DOCUMENT_MEGABYTES = LIMITS.documentBytes / 2 ** 20;

export const DOCUMENTS_PER_RECORD = 200;

export const isImage = (mime) => /^image\//.test(mime);
