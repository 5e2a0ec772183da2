import { id, instant, integer, nullable, reference, text, uuid } from '#platform/database/columns.js';

export default {
  name: '065-reviews',
  async up({ context: schema }) {
    await schema.createTable('reviews', {
      id: id(),
      recordType: text(),
      recordId: uuid(),
      fromCompanyId: reference('companies'),
      fromRole: text(),
      toCompanyId: reference('companies'),
      stars: integer(),
      text: nullable(text()),
      createdAt: instant(),
    });
    await schema.addIndex('reviews', ['recordId', 'recordType', 'fromCompanyId'], { unique: true });
    await schema.addIndex('reviews', ['toCompanyId', 'createdAt', 'id']);
  },
};
