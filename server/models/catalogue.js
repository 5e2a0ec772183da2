import { key, text, uuid } from '#platform/database/columns.js';
import { defineModel } from '#platform/database/defineModel.js';

/** An item that the operator has imported. The starter items are not stored: they are read from `catalogue/`. */
export const CatalogueItem = defineModel(
  'catalogue_items',
  { code: key(), name: text(), unit: text(), description: text() },
  { timestamps: false },
);

/** An IMPA code that the catalogue lacked, as a company last described it in a request. */
export const CompanyItem = defineModel('company_items', {
  companyId: { ...uuid(), primaryKey: true },
  code: key(),
  name: text(),
  unit: text(),
});
