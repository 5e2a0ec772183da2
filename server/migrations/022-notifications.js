import { id, instant, nullable, reference, text, uuid } from '#platform/database/columns.js';

export default {
  name: '022-notifications',
  async up({ context: schema }) {
    await schema.createTable('notifications', {
      id: id(),
      userId: reference('users'),
      kind: text(),
      title: text(),
      body: text(),
      linkedType: nullable(text()),
      linkedId: nullable(uuid()),
      readAt: nullable(instant()),
      mailAt: nullable(instant()),
      createdAt: instant(),
    });
    await schema.addIndex('notifications', ['userId', 'createdAt']);
    await schema.addIndex('notifications', ['userId', 'readAt']);
    await schema.addIndex('notifications', ['mailAt']);
  },
};
