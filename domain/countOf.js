import { groupThousands } from './decimal.js';

/** `1 line` or `1,200 lines`, for the server's sentences. */
export const countOf = (count, noun) => `${groupThousands(count)} ${noun}${count === 1 ? '' : 's'}`;
