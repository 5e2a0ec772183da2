import { quoteCommands } from '../market.js';

/** For a company whose last user is gone: cancels its open requests and withdraws its live quotes. */
export const endOpenFreight = (companyId) => quoteCommands.leave(companyId);
