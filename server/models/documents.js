import { integer, nullable, text, uuid } from '#platform/database/columns.js';
import { whenDatabaseOpens } from '#platform/database/connection.js';
import { defineModel } from '#platform/database/defineModel.js';
import { orderedId } from '#platform/database/ids.js';
import { User } from './accounts.js';

export const Document = defineModel(
  'documents',
  {
    id: orderedId(),
    parentType: text(),
    parentId: uuid(),
    kind: nullable(text()),
    name: text(),
    mime: text(),
    size: integer(),
    storageKey: text(),
    thumbnailKey: nullable(text()),
    uploadedBy: uuid(),
    // The company that the uploader then worked for.
    companyId: nullable(uuid()),
  },
  { updatedAt: false },
);

whenDatabaseOpens(() => Document.belongsTo(User, { as: 'uploader', foreignKey: 'uploadedBy' }));
