// Faults that other systems' send queues have shipped, with the app's real queue against the real server.
import { randomUUID } from 'node:crypto';
import { expect, it, onTestFinished } from 'vitest';
import { createColleague, createOwner, createSupplier, PASSWORD, signedOut } from '#test/accounts.js';
import { createDevice, sendOverHttp } from '#test/device.js';
import { photoFile } from '#test/files.js';
import { draftRequest, inDays, linesOf } from '#test/supply.js';
import { createThread } from '#test/threads.js';
import { useServer } from '#test/useServer.js';
import { vesselFields } from '#test/vessels.js';

const server = useServer();

const create = (type, body) => ({
  method: 'POST',
  path: `/${type}s`,
  body,
  record: { type, id: body.id },
  creates: true,
});
const edit = ({ id, version }, fields) => ({
  method: 'PATCH',
  path: `/rfqs/${id}`,
  body: { version, ...fields },
  record: { type: 'rfq', id },
});
const send = (draft) => ({ ...edit(draft), method: 'POST', path: `/rfqs/${draft.id}/send` });

function phoneAtSea(link) {
  const device = Object.assign(createDevice({ baseUrl: `${server.url}/api`, send: link }), { isOnline: false });

  async function openAs({ user, token }) {
    const app = await device.run({ userId: user.id, token });
    onTestFinished(app.stop);
    return app;
  }

  /** The app is killed with these writes unsent, and then the link comes back. */
  async function leaveQueued(account, ...writes) {
    const app = await openAs(account);
    for (const write of writes) await app.submit(write);
    app.kill();
    device.isOnline = true;
  }

  return { openAs, leaveQueued };
}

it('is not jammed by a replay when the answer to a new vessel is lost', async () => {
  const [owner, supplier] = [await createOwner(), await createSupplier()];
  const vessel = vesselFields({ id: randomUUID() });
  const draft = {
    id: randomUUID(),
    vesselId: vessel.id,
    port: 'SGSIN',
    requiredBy: inDays(14),
    lines: linesOf(['10']),
    invitedSupplierIds: [supplier.company.id],
  };
  const statuses = [];
  const phone = phoneAtSea(async (call) => {
    const response = await sendOverHttp(call);
    if (statuses.push(response.status) === 1) throw new Error('The answer is lost');
    return response;
  });
  await phone.leaveQueued(
    owner,
    create('vessel', vessel),
    create('rfq', draft),
    edit(draft, { title: 'Deck' }),
    send(draft),
  );

  await expect.poll((await phone.openAs(owner)).writes).toEqual([]);
  expect(statuses).toEqual([201, 201, 201, 200, 200]);
  expect((await owner.get('/vessels')).total).toBe(1);
  expect((await owner.get('/rfqs')).items).toMatchObject([{ status: 'sent', title: 'Deck' }]);
  expect((await supplier.get('/notifications')).total).toBe(1);
});

it('sends queued work only as the user who made it, the photo with its bytes', async () => {
  const [owner, supplier] = [await createOwner(), await createSupplier()];
  const colleague = await createColleague(owner, 'member');
  const draft = await draftRequest(owner);
  const messages = `/threads/${(await createThread({ companyIds: [owner.company.id, supplier.company.id] })).id}/messages`;
  const picked = await photoFile();
  const phone = phoneAtSea();
  await phone.leaveQueued(owner, send(draft), { method: 'POST', path: messages, file: picked });
  picked.bytes.fill(0);

  await owner.post('/auth/logout');
  const ended = await phone.openAs(owner);
  await expect.poll(() => ended.isSignedOut).toBe(true);

  const next = await phone.openAs(colleague);
  expect(next.writes()).toEqual([]);
  expect((await colleague.get(`/rfqs/${draft.id}`)).status).toBe('draft');
  expect((await supplier.get(messages)).total).toBe(0);
  next.stop();

  const back = await phone.openAs(
    await signedOut().post('/auth/login', { email: owner.user.email, password: PASSWORD }),
  );
  await expect.poll(back.writes).toEqual([]);
  expect((await colleague.get(`/rfqs/${draft.id}`)).status).toBe('sent');

  // The server draws each photo anew, so the queued one is held against the same photo sent directly.
  await supplier.upload(messages, await photoFile());
  const { items } = await supplier.get(messages);
  const photos = await Promise.all(items.map(({ documents }) => supplier.get(`/documents/${documents[0].id}/file`)));
  expect(photos).toEqual([photos[0], photos[0]]);
});

it("keeps a user's copy, and holds the Send, when a colleague has changed the draft", async () => {
  const owner = await createOwner();
  const colleague = await createColleague(owner, 'member');
  const draft = await draftRequest(owner);
  const phone = phoneAtSea();
  await phone.leaveQueued(owner, edit(draft, { title: 'Deck stores' }), send(draft));
  await colleague.patch(`/rfqs/${draft.id}`, { version: draft.version, title: 'Engine stores' });

  await expect
    .poll((await phone.openAs(owner)).writes)
    .toMatchObject([{ body: { title: 'Deck stores' }, refusal: { status: 409 } }, { isTried: false }]);
  expect(await owner.get(`/rfqs/${draft.id}`)).toMatchObject({ title: 'Engine stores', status: 'draft' });
});
