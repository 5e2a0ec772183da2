import { beforeAll, expect, it } from 'vitest';
import { inTransaction } from '#platform/database/transaction.js';
import { conflict } from '#platform/errors.js';
import { createColleague, createOwner, createStaff, createSupplier } from '#test/accounts.js';
import { photoFile } from '#test/files.js';
import { openSocket } from '#test/socket.js';
import { createThread } from '#test/threads.js';
import { pinCallsToTestProcess, useServer } from '#test/useServer.js';
import { createVessel } from '#test/vessels.js';
import { addMessage } from './commands/addMessage.js';
import { deleteThreads } from './commands/deleteThreads.js';
import { threadKind } from './kinds.js';

useServer();

let owner, supplier, staff, both;
beforeAll(async () => {
  [owner, supplier, staff] = await Promise.all([createOwner(), createSupplier(), createStaff()]);
  both = { companyIds: [owner.company.id, supplier.company.id] };
});

const messagesPath = ({ id }) => `/threads/${id}/messages`;
const say = (account, thread, body) => account.post(messagesPath(thread), { body });
const bodies = async (account, thread) => (await account.get(messagesPath(thread))).items.map(({ body }) => body);
const unread = async (account, thread) => (await account.get(messagesPath(thread))).thread.unread;

it('takes messages by a route and by the socket, and sends them live to its readers alone', async () => {
  const thread = await createThread(both);
  const outsiders = [
    await createSupplier(),
    staff,
    await createColleague(owner, 'crew', (await createVessel(owner)).id),
  ];
  const [ours, theirs, ...others] = await Promise.all([owner, supplier, ...outsiders].map(openSocket));

  await say(owner, thread, 'Galvanised?');
  expect(await theirs.next('message')).toMatchObject({
    threadId: thread.id,
    body: 'Galvanised?',
    author: 'user',
    companyName: owner.company.name,
  });
  theirs.send({ type: 'message', threadId: thread.id, body: 'Yes' });
  await ours.next('message', ({ body }) => body === 'Yes');

  for (const socket of others) {
    socket.send({ type: 'message', threadId: thread.id, body: 'Let me in' });
    expect((await socket.next('error')).error.code).toBe('not_found');
    expect(socket.frames.filter(({ type }) => type === 'message')).toEqual([]);
  }
  expect(await bodies(owner, thread)).toEqual(['Yes', 'Galvanised?']);
});

it('keeps a single user’s thread from their colleagues, and marks what staff write', async () => {
  const thread = await createThread({ userIds: [owner.user.id], staff: true });
  expect(await say(staff, thread, 'How can we help?')).toMatchObject({ author: 'staff', companyName: null });
  await expect(bodies(await createColleague(owner, 'admin'), thread)).rejects.toMatchObject({ status: 404 });
});

it('numbers messages sent at once without gaps, and counts as unread those by others after the mark', async () => {
  const thread = await createThread(both);
  const sent = await Promise.all(['a', 'b', 'c', 'd'].map((body) => say(supplier, thread, body)));
  expect(sent.map(({ position }) => position).sort()).toEqual([1, 2, 3, 4]);
  expect([await unread(owner, thread), await unread(supplier, thread)]).toEqual([4, 0]);

  for (const position of [3, 1]) await owner.post(`/threads/${thread.id}/read`, { position });
  expect(await unread(owner, thread)).toBe(1);
  await owner.post(`/threads/${thread.id}/read`, { position: 99 });
  await say(supplier, thread, 'e');
  expect(await unread(owner, thread)).toBe(1);
});

it('sends a file with or without words, and deletes it with its thread', async () => {
  const [thread, photo] = [await createThread(both), await photoFile()];
  await expect(say(owner, thread, ' ')).rejects.toMatchObject({ status: 422 });
  await owner.upload(messagesPath(thread), photo, { body: 'The label' });
  const { documents } = await owner.upload(messagesPath(thread), photo);
  expect((await supplier.get(messagesPath(thread))).items).toMatchObject([
    { body: '', documents },
    { body: 'The label', documents: [{ name: photo.name }] },
  ]);
  const filePath = `/documents/${documents[0].id}/file`;
  expect(await supplier.get(filePath)).toEqual(photo.bytes);

  await inTransaction(() => deleteThreads([thread.id]));
  for (const path of [filePath, messagesPath(thread)])
    await expect(owner.get(path)).rejects.toMatchObject({ status: 404 });
});

it('runs a feature’s reaction in the message’s own transaction', async () => {
  await pinCallsToTestProcess();
  const echoes = threadKind('echo', {
    async onMessage({ thread, message }) {
      if (message.body === 'Fail') throw conflict('No.');
      await addMessage(thread.id, { author: 'assistant', body: `${message.body}!`, details: { links: [] } });
    },
  });
  const thread = await createThread(both, echoes);
  const socket = await openSocket(owner);
  await expect(say(owner, thread, 'Fail')).rejects.toMatchObject({ status: 409 });
  await say(owner, thread, 'Ahoy');
  expect([await socket.next('message'), await socket.next('message')]).toMatchObject([
    { body: 'Ahoy' },
    { author: 'assistant', body: 'Ahoy!', links: [] },
  ]);
  expect(await bodies(owner, thread)).toEqual(['Ahoy!', 'Ahoy']);
});

it('lets a feature close a thread or refuse files', async () => {
  await pinCallsToTestProcess();
  const closed = await createThread(both, threadKind('closed', { closedReason: () => 'This is resolved.' }));
  await expect(say(owner, closed, 'One more thing')).rejects.toMatchObject({ status: 409 });
  expect((await owner.get(messagesPath(closed))).thread.closedReason).toBe('This is resolved.');

  const wordsOnly = await createThread(both, threadKind('words', { takesFiles: false }));
  await expect(owner.upload(messagesPath(wordsOnly), await photoFile())).rejects.toMatchObject({ status: 422 });
});
