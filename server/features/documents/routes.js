import { signedIn } from '#platform/http/policies.js';
import { route } from '#platform/http/route.js';
import { removeOwnDocument } from './commands/removeDocuments.js';
import { downloadDocument, downloadThumbnail } from './queries.js';

export default [
  route('GET /documents/:id/file', {
    summary: 'Download a document of a record that you can see',
    answer: 'Its bytes.',
    policy: signedIn,
    handle: ({ actor, params }) => downloadDocument(actor, params.id),
  }),
  route('GET /documents/:id/thumbnail', {
    summary: 'Download the thumbnail of an image',
    answer: 'A small square JPEG.',
    policy: signedIn,
    handle: ({ actor, params }) => downloadThumbnail(actor, params.id),
  }),
  route('DELETE /documents/:id', {
    summary: 'Remove a document that you or your company added',
    policy: signedIn,
    status: 204,
    handle: ({ actor, params }) => removeOwnDocument(actor, params.id),
  }),
];
