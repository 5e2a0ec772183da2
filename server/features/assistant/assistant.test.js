import { describe, expect, it } from 'vitest';
import { Message, Thread } from '#models/threads.js';
import { createColleague, createOwner, createStaff, createUser, PASSWORD } from '#test/accounts.js';
import { askAssistant, connectAssistant } from '#test/assistant.js';
import { openSocket } from '#test/socket.js';
import { useServer } from '#test/useServer.js';
import { createVessel } from '#test/vessels.js';

useServer();

const countStoredRows = async (threadId) =>
  (await Thread.count({ where: { id: threadId } })) + (await Message.count({ where: { threadId } }));

describe('the assistant thread', () => {
  it('replies over the socket with the whole body', async () => {
    const owner = await createOwner();
    const { threadId } = await owner.get('/assistant');
    const socket = await openSocket(owner);
    socket.send({ type: 'message', threadId, body: 'What is a laycan?' });
    expect(await socket.next('message', ({ author }) => author === 'assistant')).toMatchObject({
      threadId,
      body: expect.stringContaining('Laydays and cancelling'),
      answer: { engine: 'built_in', source: 'guides' },
    });
    socket.close();
  });

  it('keeps questions and replies, oldest first', async () => {
    const owner = await createOwner();
    const reply = await askAssistant(owner, 'What is DWT?');
    expect((await owner.get('/assistant')).messages).toMatchObject([{ body: 'What is DWT?' }, { body: reply.body }]);
  });

  it('is created once when it is first read concurrently', async () => {
    const owner = await createOwner();
    const results = await Promise.all([1, 2, 3, 4].map(() => owner.get('/assistant')));
    expect(new Set(results.map(({ threadId }) => threadId)).size).toBe(1);
  });

  it('replies in the order of the questions', async () => {
    const { ask, close } = await connectAssistant(await createOwner());
    const [slow, fast] = await Promise.all([ask('What needs me today?'), ask('Thanks')]);
    expect(slow.position).toBeLessThan(fast.position);
    close();
  });

  it('tells a user without a company to set one up', async () => {
    expect((await askAssistant(await createUser(), 'Where are my orders?')).body).toContain(
      'Set up your company first',
    );
  });

  it.each([
    ['a colleague', (owner) => createColleague(owner, 'admin')],
    ['staff', createStaff],
  ])('cannot be read by %s', async (_name, createReader) => {
    const owner = await createOwner();
    const { threadId } = await owner.get('/assistant');
    const reader = await createReader(owner);
    expect((await reader.call('GET', `/threads/${threadId}/messages`)).status).toBe(404);
  });

  it.each([
    ['clears it', ({ member }) => member.delete('/assistant')],
    ['deletes the account', ({ member }) => member.delete('/me', { password: PASSWORD })],
    ['is removed from the company', ({ owner, member }) => owner.delete(`/company/users/${member.user.id}`)],
    [
      'becomes crew, who see no prices',
      async ({ owner, member }) =>
        owner.patch(`/company/users/${member.user.id}`, {
          companyRole: 'crew',
          vesselId: (await createVessel(owner)).id,
        }),
    ],
  ])('is deleted when its user %s', async (_name, changeUser) => {
    const owner = await createOwner();
    const member = await createColleague(owner, 'member');
    const { threadId } = await askAssistant(member, 'What is overdue?');
    await changeUser({ owner, member });
    expect(await countStoredRows(threadId)).toBe(0);
  });

  it('is deleted with an account that has no company', async () => {
    const user = await createUser();
    const { threadId } = await askAssistant(user, 'What is DWT?');
    await user.delete('/me', { password: PASSWORD });
    expect(await countStoredRows(threadId)).toBe(0);
  });
});
