import { instant, integer, json, key, nullable, text, uuid } from '#platform/database/columns.js';

export default {
  name: '001-platform',
  async up({ context: schema }) {
    await schema.createTable('secrets', { name: key(), value: text() });
    await schema.createTable('counters', { series: key(), value: integer() });

    await schema.createTable('idempotent_answers', {
      userId: { ...uuid(), primaryKey: true },
      key: key(),
      fingerprint: text(),
      standing: nullable(text()),
      answer: nullable(text()),
      createdAt: instant(),
    });
    await schema.addIndex('idempotent_answers', ['createdAt']);

    await schema.createTable('jobs', {
      id: key(),
      name: text(),
      payload: json(),
      userId: nullable(uuid()),
      runAt: instant(),
      attempts: integer(),
    });
    await schema.addIndex('jobs', ['runAt']);
  },
};
