import { id, integer, nullable, text, uuid } from '#platform/database/columns.js';
import { whenDatabaseOpens } from '#platform/database/connection.js';
import { defineModel } from '#platform/database/defineModel.js';
import { Company } from './accounts.js';

export const Review = defineModel(
  'reviews',
  {
    id: id(),
    // `order`, `shipment` or `fixture`.
    recordType: text(),
    recordId: uuid(),
    fromCompanyId: uuid(),
    // The author's side of the record, such as `buyer` or `forwarder`.
    fromRole: text(),
    toCompanyId: uuid(),
    stars: integer(),
    text: nullable(text()),
  },
  { updatedAt: false },
);

whenDatabaseOpens(() => Review.belongsTo(Company, { as: 'author', foreignKey: 'fromCompanyId' }));
