import { id, instant, integer, nullable, reference, text, uuid } from '#platform/database/columns.js';

export default {
  name: '025-documents',
  async up({ context: schema }) {
    await schema.createTable('documents', {
      id: id(),
      parentType: text(),
      parentId: uuid(),
      kind: nullable(text()),
      name: text(),
      mime: text(),
      size: integer(),
      storageKey: text(),
      thumbnailKey: nullable(text()),
      uploadedBy: reference('users'),
      companyId: nullable(reference('companies')),
      createdAt: instant(),
    });
    await schema.addIndex('documents', ['parentId']);
    await schema.addIndex('documents', ['storageKey']);
    await schema.addIndex('documents', ['uploadedBy']);
  },
};
