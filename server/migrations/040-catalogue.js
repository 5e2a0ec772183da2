import { key, reference, text, timestamps } from '#platform/database/columns.js';

export default {
  name: '040-catalogue',
  async up({ context: schema }) {
    await schema.createTable('catalogue_items', { code: key(), name: text(), unit: text(), description: text() });

    await schema.createTable('company_items', {
      companyId: { ...reference('companies'), primaryKey: true },
      code: key(),
      name: text(),
      unit: text(),
      ...timestamps(),
    });
  },
};
