import { stateTable } from './stateTable.js';

export const REDEMPTION_STATUSES = ['requested', 'fulfilled', 'declined', 'cancelled'];

export const redemptionLife = stateTable('redemption', {
  cancel: { by: ['user'], from: ['requested'], done: 'cancelled' },
  fulfil: { by: ['staff'], from: ['requested'], done: 'fulfilled' },
  decline: { by: ['staff'], from: ['requested'], done: 'declined' },
});
