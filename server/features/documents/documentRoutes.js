import { LIMITS } from '#domain/limits.js';
import { documentSchema } from '#domain/schemas/documents.js';
import { listQuery } from '#domain/schemas/fields.js';
import { signedIn } from '#platform/http/policies.js';
import { route } from '#platform/http/route.js';
import { prepareDocument, removingRefusedFile } from './commands/addDocument.js';
import { accessToAttach, attachDocument } from './commands/attachDocument.js';
import { guardDocuments } from './policy.js';
import { presentDocument } from './presenter.js';
import { listDocuments } from './queries.js';

/**
 * The routes that list and add a record's documents, at a `path` such as `/shipments/:id/documents`.
 * `access` is as for `guardDocuments`, and `policy` is for adding. `onAdded({actor, document, access})` runs in the
 * same transaction.
 */
export function documentRoutes(path, { parentType, access, policy, imagesOnly, onAdded }) {
  guardDocuments(parentType, access);
  const parentOf = ({ id }) => ({ parentType, parentId: id });
  return [
    route(`GET ${path}`, {
      summary: 'List this record’s documents, oldest first',
      answer:
        'A list of `{id, kind, name, mime, size, hasThumbnail, uploaderName, createdAt, actions}`, with `actions`.',
      policy: signedIn,
      query: listQuery(),
      handle: ({ actor, params, query }) => listDocuments(actor, parentOf(params), query),
    }),
    route(`POST ${path}`, {
      summary: `Add a ${imagesOnly ? '' : 'PDF, '}JPEG, PNG or WebP file to this record`,
      answer: 'The document.',
      policy,
      upload: { maxBytes: LIMITS.documentBytes },
      body: documentSchema,
      status: 201,
      async prepare({ actor, params, file }) {
        await accessToAttach(actor, parentOf(params));
        return prepareDocument(file, { imagesOnly });
      },
      handle: removingRefusedFile(async ({ actor, params, body, prepared }) => {
        const added = await attachDocument(actor, parentOf(params), prepared, body);
        await onAdded?.({ actor, ...added });
        return presentDocument(added.document, actor, added.access);
      }),
    }),
  ];
}
