import { photoFile } from '#test/files.js';
import { createThread } from '#test/threads.js';
import { row } from '../cast.js';

const SECRET = 'We can do 7.31';
const READERS_ONLY = [401, 404, 404, 404, 404];

async function privateThread({ owner, supplier }) {
  const { id } = await createThread({ companyIds: [owner.company.id, supplier.company.id] });
  await supplier.post(`/threads/${id}/messages`, { body: SECRET });
  return { as: owner, params: { id }, secrets: [SECRET] };
}

async function sentPhoto(cast) {
  const { as, params } = await privateThread(cast);
  const { documents } = await cast.supplier.upload(`/threads/${params.id}/messages`, await photoFile());
  return { as, params: { id: documents[0].id } };
}

export default {
  'GET /threads/:id/messages': row(READERS_ONLY, privateThread),
  'POST /threads/:id/messages': row(READERS_ONLY, async (cast) => ({
    ...(await privateThread(cast)),
    body: { body: 'Agreed' },
  })),
  'POST /threads/:id/read': row(READERS_ONLY, privateThread),
  'GET /documents/:id/file': row(READERS_ONLY, sentPhoto),
  'GET /documents/:id/thumbnail': row(READERS_ONLY, sentPhoto),
};
