import { describe, expect, onTestFinished, test } from 'vitest';
import { createDevice } from '../../../test/support/device.js';

const NEVER_BY_TIMER = () => 2 ** 30;
const answer = (status, body = {}) => ({ status, text: JSON.stringify(body), header: () => null });
const refusal = (status) => answer(status, { error: { code: 'no', message: 'Not so.', fields: { imo: 'Wrong.' } } });

const addVessel = (id, fields) => ({
  method: 'POST',
  path: '/vessels',
  body: { id, ...fields },
  record: { type: 'vessel', id },
  creates: true,
  label: `Add ${id}`,
});
const record = { type: 'rfq', id: 'draft-1' };
const addDraft = (vesselId) => ({
  method: 'POST',
  path: '/rfqs',
  body: { id: record.id, vesselId },
  record,
  creates: true,
});
const edit = (body) => ({ method: 'PATCH', path: '/rfqs/draft-1', body, record });
const autosave = (body) => ({ ...edit(body), merges: true });
const sendDraft = (version) => ({ method: 'POST', path: '/rfqs/draft-1/send', body: { version }, record });
const photo = {
  method: 'POST',
  path: '/rfqs/draft-1/documents',
  file: { name: 'a.jpg', bytes: [1, 2] },
  record: { type: 'document', id: 'photo-1' },
  creates: true,
};

function setUp(respond = () => answer(200)) {
  const calls = [];
  const device = createDevice({
    async send(call) {
      calls.push({ ...call, body: call.text && JSON.parse(call.text) });
      return respond(calls.at(-1));
    },
  });

  async function open() {
    const run = await device.run({ userId: 'user', token: 'token', waitAfter: NEVER_BY_TIMER });
    onTestFinished(run.stop);
    return run;
  }

  async function queueOffline(...writes) {
    device.isOnline = false;
    const run = await open();
    for (const write of writes) await run.submit(write);
    return run;
  }

  function reconnect(run) {
    device.isOnline = true;
    run.wake();
  }

  return { calls, device, open, queueOffline, reconnect };
}

const emptied = (run) => expect.poll(run.writes).toEqual([]);

describe('an answer', () => {
  test.each([408, 429, 500, 503])('of %i leaves the write waiting, to go again under the same key', async (status) => {
    const answers = [refusal(status), answer(201)];
    const { open, calls } = setUp(() => answers.shift());
    const run = await open();
    expect(await run.submit(addVessel('ship-1'))).toEqual({ status: 'waiting' });
    run.wake();
    await emptied(run);
    expect(calls[1].headers['Idempotency-Key']).toBe(calls[0].headers['Idempotency-Key']);
  });

  test('from a Wi-Fi sign-in page does not count as sent', async () => {
    const run = await setUp(() => ({ ...answer(200), text: '<html>Welcome</html>' })).open();
    expect(await run.submit(addVessel('ship-1'))).toEqual({ status: 'waiting' });
    expect(run.writes()).toHaveLength(1);
  });

  test('of 422 goes back to a form that is still open', async () => {
    const run = await setUp(() => refusal(422)).open();
    const outcome = await run.submit(addVessel('ship-1'), () => true);
    expect(outcome).toMatchObject({ status: 'refused', error: { fields: { imo: 'Wrong.' } } });
    expect(run.writes()).toEqual([]);
  });
});

describe('a write that is refused later', () => {
  async function refuseVessel() {
    const world = setUp(({ body }) => (body.imo === 'bad' ? refusal(422) : answer(200)));
    const wrong = { ...addVessel('ship-1', { imo: 'bad' }), values: { imo: ' bad ' } };
    const run = await world.queueOffline(wrong, addDraft('ship-1'), sendDraft(), addVessel('ship-2'));
    world.reconnect(run);
    await expect.poll(run.writes).toHaveLength(3);
    return { ...world, run, refused: run.writes()[0] };
  }

  test('keeps what was typed, holds what depends on it and lets the rest go', async () => {
    const { refused, calls, run } = await refuseVessel();
    expect(refused).toMatchObject({ values: { imo: ' bad ' }, refusal: { message: 'Not so.' } });
    expect(calls.map(({ body }) => body.id)).toEqual(['ship-1', 'ship-2']);
    expect(run.refusals).toHaveLength(1);
  });

  test('once corrected, still goes before what depends on it', async () => {
    const { refused, calls, run } = await refuseVessel();
    await run.submit({ ...addVessel('ship-1', { imo: 'good' }), replaces: refused.id });
    await emptied(run);
    expect(calls.slice(2).map(({ url }) => url)).toEqual(['/vessels', '/rfqs', '/rfqs/draft-1/send']);
  });

  test('once discarded, leaves what followed it to the user', async () => {
    const { refused, calls, run } = await refuseVessel();
    await run.discard(refused.id);
    expect(run.writes().map((write) => write.refusal?.code)).toEqual(['earlier_discarded', undefined]);
    expect(calls).toHaveLength(2);
  });
});

describe('a draft with a version', () => {
  function setUpDraft() {
    const draft = { id: record.id, version: 1 };
    const world = setUp(({ url, body }) => {
      if (url === '/rfqs') return answer(201, draft);
      if (body.version !== draft.version) return refusal(409);
      return answer(200, Object.assign(draft, body, { version: draft.version + 1 }));
    });
    return { ...world, draft };
  }

  test("takes the user's own edits and Send without a conflict, across a restart", async () => {
    const { queueOffline, reconnect, draft } = setUpDraft();
    (await queueOffline(addDraft(), edit({ version: undefined, title: 'Deck' }))).kill();
    const run = await queueOffline(edit({ version: undefined, port: 'SGSIN' }), sendDraft(undefined));
    reconnect(run);
    await emptied(run);
    expect(draft).toMatchObject({ version: 4, title: 'Deck', port: 'SGSIN' });
  });

  test('takes one edit after another from an editor that was opened at the first version', async () => {
    const run = await setUpDraft().open();
    await run.submit(autosave({ version: 1, title: 'D' }));
    expect(await run.submit(autosave({ version: 1, title: 'Deck' }))).toMatchObject({ answer: { version: 3 } });
  });

  test('goes as one call when it saved itself many times offline', async () => {
    const { queueOffline, reconnect, calls } = setUpDraft();
    const run = await queueOffline(autosave({ version: 1, port: 'SGSIN' }), autosave({ version: 1, title: 'Deck' }));
    reconnect(run);
    await emptied(run);
    expect(calls.map(({ body }) => body)).toEqual([{ version: 1, port: 'SGSIN', title: 'Deck' }]);
  });

  test("never overwrites a colleague's change until the user says so", async () => {
    const { queueOffline, reconnect, draft } = setUpDraft();
    const run = await queueOffline(autosave({ version: 1, title: 'Mine' }));
    Object.assign(draft, { version: 2, title: 'Theirs' });
    reconnect(run);
    await expect.poll(run.writes).toMatchObject([{ body: { title: 'Mine' }, refusal: { status: 409 } }]);
    expect(draft.title).toBe('Theirs');

    await run.submit(autosave({ version: 2, title: 'Mine' }));
    expect([draft.title, run.writes()]).toEqual(['Mine', []]);
  });

  test("edited in two tabs keeps both tabs' copies", async () => {
    const { queueOffline, reconnect, draft } = setUpDraft();
    const [one, other] = [await queueOffline(), await queueOffline()];
    await one.submit(autosave({ version: 1, title: 'One' }));
    await other.reload();
    await other.submit(autosave({ version: 1, title: 'Other' }));
    reconnect(other);
    await expect.poll(other.writes).toMatchObject([{ body: { title: 'Other' }, refusal: { status: 409 } }]);
    expect(draft.title).toBe('One');
  });
});

test("two tabs that have not heard of each other lose nothing of each other's", async () => {
  const { queueOffline } = setUp();
  const [one, other] = [await queueOffline(), await queueOffline()];
  await Promise.all([one.submit(addVessel('ship-1')), other.submit(addVessel('ship-2'))]);
  expect((await queueOffline()).writes().map(({ label }) => label)).toEqual(['Add ship-1', 'Add ship-2']);
});

test('a slow upload holds up only what depends on it, and can be cancelled', async () => {
  const hang = ({ signal }) => new Promise((resolve, reject) => signal.addEventListener('abort', reject));
  const { open, device } = setUp((call) => (call.file ? hang(call) : answer(200)));
  const run = await open();
  const upload = run.submit(photo);
  expect(await run.submit(sendDraft(1))).toEqual({ status: 'waiting' });
  expect(await run.submit(addVessel('ship-1'))).toMatchObject({ status: 'sent' });

  await run.discard(run.writes()[0].id);
  expect(await upload).toMatchObject({ error: { code: 'cancelled' } });
  await emptied(run);
  expect(device.bytes.size).toBe(0);
});

test('a write that cannot be saved is refused in so many words, and is not sent', async () => {
  const { open, device, calls } = setUp();
  const run = await open();
  device.storage.isFull = true;
  const { error } = await run.submit(photo);
  expect(error.message).toMatch(/no room left/);
  expect([calls, run.writes(), device.bytes.size]).toEqual([[], [], 0]);
});
