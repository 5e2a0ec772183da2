import { threadKind } from '#features/threads/kinds.js';
import { inTransaction } from '#platform/database/transaction.js';

const plainThreads = threadKind('plain');

/** A thread that belongs to no feature. */
export const createThread = (readers, kind = plainThreads) =>
  inTransaction(() => kind.open({ readers, title: 'Questions' }));
