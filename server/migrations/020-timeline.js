import { id, instant, json, nullable, reference, text, uuid } from '#platform/database/columns.js';

export default {
  name: '020-timeline',
  async up({ context: schema }) {
    await schema.createTable('timeline_entries', {
      id: id(),
      recordId: uuid(),
      action: text(),
      details: json(),
      userId: nullable(reference('users')),
      at: instant(),
    });
    await schema.addIndex('timeline_entries', ['recordId']);
  },
};
