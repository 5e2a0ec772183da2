import { t } from 'i18next';

// A record's documents are at a path such as `/shipments/ID/documents`.
const parentIdOf = (path) => path.split('/').slice(-2)[0];

export const documentsService = {
  list: (path) => ({ path, type: 'document', matches: ({ parentId }) => parentId === parentIdOf(path) }),
  file: ({ id, name }) => ({ path: `/documents/${id}/file`, name }),
  thumbnail: (id) => ({ path: `/documents/${id}/thumbnail`, name: 'thumbnail.jpg', isSteady: true }),
  /** An uploaded file never changes, but a drawn PDF follows its record. */
  download: (path, name) => ({ path, name, isSteady: path.startsWith('/documents/') }),
  add: (path, { id, file, kind }) => ({
    method: 'POST',
    path,
    body: kind ? { id, kind } : { id },
    file,
    record: { type: 'document', id },
    creates: true,
    preview: { parentId: parentIdOf(path), kind, name: file.name, mime: file.mime, size: file.size },
    label: t('documents:outbox.add', { name: file.name }),
  }),
  remove: ({ id, name }) => ({
    method: 'DELETE',
    path: `/documents/${id}`,
    record: { type: 'document', id },
    label: t('documents:outbox.remove', { name }),
  }),
};
