import { LIMITS } from '#domain/limits.js';
import { ApiError } from '../services/ApiError';

/** The refusal for a file over the limit, so that it is never sent down a slow link in vain. Otherwise null. */
export function fileSizeError({ name, size }, limit = LIMITS.documentBytes) {
  return size > limit ? ApiError.local('file_too_large', { name, limit: limit / 1024 / 1024 }) : null;
}
