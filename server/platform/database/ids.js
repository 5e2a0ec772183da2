import { v7 } from 'uuid';
import { id } from './columns.js';

/** A primary key that sorts in the order of making, for rows of which one transaction writes several. */
export const orderedId = () => ({ ...id(), defaultValue: () => v7() });
