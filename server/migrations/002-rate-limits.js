import { instant, integer, key } from '#platform/database/columns.js';

export default {
  name: '002-rate-limits',
  async up({ context: schema }) {
    await schema.createTable('rate_limits', { key: key(), count: integer(), expiresAt: instant() });
  },
};
