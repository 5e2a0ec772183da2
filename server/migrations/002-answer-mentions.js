import { key, uuid } from '#platform/database/columns.js';

export default {
  name: '002-answer-mentions',
  async up({ context: schema }) {
    await schema.createTable('answer_mentions', { valueHash: key(), userId: { ...uuid(), primaryKey: true } });
    await schema.addIndex('answer_mentions', ['userId']);
  },
};
