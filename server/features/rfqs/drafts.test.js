import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { LIMITS } from '#domain/limits.js';
import { importItems } from '#features/catalogue/commands/importItems.js';
import { createColleague, createOwner } from '#test/accounts.js';
import { setClock } from '#test/clock.js';
import { photoFile } from '#test/files.js';
import { pdfText } from '#test/pdfText.js';
import { createPortCall, stay } from '#test/portCalls.js';
import { deliver, draftRequest, inDays, invoiceNote, linesOf, placeOrder, sendRequest } from '#test/supply.js';
import { useServer } from '#test/useServer.js';
import { createVessel } from '#test/vessels.js';

useServer();

let owner;
beforeEach(async () => {
  owner = await createOwner();
});

const refusedAt = (...paths) => ({
  status: 422,
  fields: Object.fromEntries(paths.map((path) => [path, expect.any(String)])),
});
const findItem = async (phrase) => (await owner.get(`/catalogue?q=${phrase}`)).items[0];

describe('lines', () => {
  it('take a code, a description or both, and come back in order', async () => {
    const { code, name, unit } = await findItem('cotton rags');
    const lines = [
      { itemCode: code.toLowerCase(), qty: 12.5 },
      { description: '=1+1 <b>', qty: '2', unit: 'PCS' },
      { itemCode: code, description: 'Rags', qty: '1', unit: 'Bale', remark: 'White only' },
    ];
    expect((await draftRequest(owner, { lines })).lines).toMatchObject([
      { itemCode: code, name, description: name, qty: '12.5', unit },
      { itemCode: null, name: '=1+1 <b>', unit: 'piece' },
      { itemCode: code, name, description: 'Rags', unit: 'Bale', remark: 'White only' },
    ]);
  });

  it('keep an IMPA code that the catalogue lacks, which only this company then finds', async () => {
    const rfq = await draftRequest(owner, { lines: [{ itemCode: '23.99.01', description: 'Gangway roller', qty: 2 }] });
    expect(rfq.lines).toMatchObject([{ itemCode: '239901', name: 'Gangway roller' }]);
    expect(await findItem('239901')).toMatchObject({ name: 'Gangway roller' });
    expect((await (await createOwner()).get('/catalogue?q=239901')).items).toEqual([]);
  });

  it('keep their name and unit when the catalogue changes', async () => {
    const item = { code: '239955', name: 'Rat guard', category: '23', unit: 'piece', description: '' };
    const load = (changes) => importItems([{ ...item, ...changes }], { fields: ['name', 'unit'], onProgress() {} });
    await load();
    await expect.poll(() => findItem('239955'), { timeout: 20_000 }).toBeDefined();
    const { id } = await sendRequest(owner, { lines: [{ itemCode: '239955', qty: 2 }] });
    await load({ name: 'Rat trap', unit: 'box' });
    await expect.poll(() => findItem('239955'), { timeout: 20_000 }).toMatchObject({ name: 'Rat trap' });
    expect((await owner.get(`/rfqs/${id}`)).lines).toMatchObject([{ name: 'Rat guard', unit: 'piece' }]);
  });

  it('with one code twice stay two through quote, order, delivery note and invoice', async () => {
    const suit = { itemCode: '199902', description: 'Boiler suit' };
    const lines = [
      { ...suit, qty: '10', remark: 'Size L' },
      { ...suit, qty: '5', remark: 'Size XL' },
    ];
    const { supplier, rfq, quote, order } = await placeOrder({ owner, request: { lines } });
    const note = await deliver(supplier, order);
    const invoice = await invoiceNote(supplier, note);
    const each = (field) => rfq.lines.map(({ id }, index) => ({ rfqLineId: id, [field]: lines[index].qty }));
    for (const paper of [quote, order, invoice]) expect(paper.lines).toMatchObject(each('qty'));
    expect(note.lines).toMatchObject(each('qtyDelivered'));
  });

  it.each([
    [{ qty: '1' }, 'description'],
    [{ itemCode: '239977', qty: '1' }, 'description'],
    [{ itemCode: 'ABC', description: 'Rope' }, 'itemCode'],
    ...['0', '-1', '0.0001', '10000000', '1,480'].map((qty) => [{ description: 'Rope', qty }, 'qty']),
  ])('refuse %j, and the draft stays as it was', async (line, field) => {
    const draft = await draftRequest(owner);
    const change = owner.patch(`/rfqs/${draft.id}`, { title: 'Changed', lines: [draft.lines[0], line] });
    await expect(change).rejects.toMatchObject(refusedAt(`lines.1.${field}`));
    expect(await owner.get(`/rfqs/${draft.id}`)).toEqual(draft);
  });

  it('cannot share an id, nor take one from another request', async () => {
    const first = await draftRequest(owner);
    const twin = { id: randomUUID(), description: 'Rope' };
    await expect(draftRequest(owner, { lines: [twin, twin] })).rejects.toMatchObject(refusedAt('lines.1.id'));
    await expect(draftRequest(owner, { lines: first.lines })).rejects.toMatchObject({ status: 409 });
    await expect(draftRequest(owner, { id: first.id })).rejects.toMatchObject({ status: 409 });
    expect(await owner.get(`/rfqs/${first.id}`)).toEqual(first);
  });

  it('number at most 2,000', async () => {
    const lines = linesOf(Array(LIMITS.requestLines + 1).fill('1')).map((line, index) => ({
      ...line,
      itemCode: String(990000 + index),
    }));
    await expect(draftRequest(owner, { lines })).rejects.toThrow(/422.*2,000 lines/);
    const sent = await sendRequest(owner, { lines: lines.slice(1) });
    expect(sent.lines.map(({ itemCode }) => itemCode)).toEqual(lines.slice(1).map(({ itemCode }) => itemCode));
  });

  it('are printed with "IMPA" only before an IMPA code', async () => {
    const { code } = await findItem('cotton rags');
    const lines = [
      { itemCode: code, qty: '1250' },
      { itemCode: '239901', description: 'Dây điện Ναυτικά 上海', qty: '2', remark: 'Size XL' },
    ];
    const { id, reference } = await sendRequest(owner, { lines });
    const printed = await pdfText(await owner.get(`/rfqs/${id}/pdf`));
    for (const words of [reference, code, '1,250', 'IMPA 239901', 'Ναυτικά', '上海', 'Size XL'])
      expect(printed).toContain(words);
    expect(printed).not.toContain(`IMPA ${code}`);
  });
});

describe('a draft', () => {
  it('may be incomplete, and is checked on Send', async () => {
    const { id } = await owner.post('/rfqs');
    const send = () => owner.post(`/rfqs/${id}/send`);
    expect(await pdfText(await owner.get(`/rfqs/${id}/pdf`))).toMatch(/draft/i);
    await expect(send()).rejects.toMatchObject(refusedAt('vesselId', 'port', 'requiredBy', 'lines'));

    const { id: vesselId } = await createVessel(owner);
    await owner.patch(`/rfqs/${id}`, {
      vesselId,
      port: 'Kiel Canal',
      requiredBy: inDays(-1),
      lines: linesOf(['1', null]),
    });
    await expect(send()).rejects.toMatchObject(refusedAt('requiredBy', 'lines.1.qty'));
    for (const quoteBy of [inDays(-1), inDays(6)]) {
      await owner.patch(`/rfqs/${id}`, { requiredBy: inDays(5), quoteBy, lines: linesOf(['1']) });
      await expect(send()).rejects.toMatchObject(refusedAt('quoteBy'));
    }
    await owner.patch(`/rfqs/${id}`, { quoteBy: null });
    expect(await send()).toMatchObject({ status: 'sent', portName: 'Kiel Canal' });
  });

  it('may be required by the day that it is in the buyer’s time zone', async () => {
    const day = inDays(1);
    const [east, west] = [
      await createOwner({ timeZone: 'Asia/Singapore' }),
      await createOwner({ timeZone: 'America/Costa_Rica' }),
    ];
    setClock(`${day}T16:00:00Z`);
    await expect(sendRequest(east, { requiredBy: day })).rejects.toMatchObject(refusedAt('requiredBy'));
    expect(await sendRequest(west, { requiredBy: day })).toMatchObject({
      requiredBy: day,
      timeZone: 'America/Costa_Rica',
    });
  });

  it('cannot be edited, sent or deleted once it is sent', async () => {
    const { id } = await draftRequest(owner);
    const sends = await Promise.all([1, 2, 3].map(() => owner.call('POST', `/rfqs/${id}/send`)));
    expect(sends.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
    await expect(owner.patch(`/rfqs/${id}`, { title: 'Late' })).rejects.toMatchObject({ status: 409 });
    await expect(owner.delete(`/rfqs/${id}`)).rejects.toMatchObject({ status: 409 });
  });

  it('takes one of two edits from the same version, and no Send from an old one', async () => {
    const colleague = await createColleague(owner, 'member');
    const { id, version } = await draftRequest(owner);
    const edits = await Promise.all(
      [owner, colleague].map((user, index) =>
        user.call('PATCH', `/rfqs/${id}`, { body: { version, lines: linesOf([index + 1]) } }),
      ),
    );
    expect(edits.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await owner.get(`/rfqs/${id}`)).toEqual(edits.find(({ status }) => status === 200).body);
    await expect(owner.post(`/rfqs/${id}/send`, { version })).rejects.toMatchObject({ code: 'version_conflict' });
  });

  it('is deleted with its attachments', async () => {
    const { id } = await draftRequest(owner);
    const photo = await owner.upload(`/rfqs/${id}/documents`, await photoFile());
    await owner.delete(`/rfqs/${id}`);
    const other = await createOwner();
    await other.post('/rfqs', { id });
    await expect(other.get(`/documents/${photo.id}/file`)).rejects.toMatchObject({ status: 404 });
  });

  it('gets its company’s next reference, also at the same instant', async () => {
    const drafts = await Promise.all([1, 2, 3].map(() => owner.post('/rfqs')));
    expect(drafts.map(({ reference }) => reference.replace(/^RFQ-\d{4}-/, '')).sort()).toEqual([
      '0001',
      '0002',
      '0003',
    ]);
  });
});

describe('a port call', () => {
  async function tiedDraft(etaInDays = 5) {
    const vessel = await createVessel(owner);
    const call = await createPortCall(owner, vessel, { port: 'NLRTM', ...stay(etaInDays, 6) });
    return { vessel, call, draft: await owner.post('/rfqs', { portCallId: call.id, lines: linesOf(['1']) }) };
  }

  it('fills in the vessel, the port and the day of arrival, or of sailing for a ship alongside', async () => {
    const { vessel, draft } = await tiedDraft();
    expect(draft).toMatchObject({ vesselId: vessel.id, port: 'NLRTM', requiredBy: inDays(5) });
    expect((await tiedDraft(-1)).draft.requiredBy).toBe(inDays(6));
  });

  it('is untied by another port, and cannot be another vessel’s', async () => {
    const { call, draft } = await tiedDraft();
    expect((await owner.patch(`/rfqs/${draft.id}`, { title: 'Deck' })).portCallId).toBe(call.id);
    expect((await owner.patch(`/rfqs/${draft.id}`, { port: 'BEANR' })).portCallId).toBeNull();
    await expect(draftRequest(owner, { portCallId: call.id })).rejects.toMatchObject(refusedAt('portCallId'));
  });

  it('that moves to another port takes the draft along, but not unseen', async () => {
    const { call, draft } = await tiedDraft();
    await owner.patch(`/port-calls/${call.id}`, { port: 'DEHAM' });
    await expect(owner.post(`/rfqs/${draft.id}/send`, { version: draft.version })).rejects.toMatchObject({
      status: 409,
    });
    expect((await owner.get(`/rfqs/${draft.id}`)).port).toBe('DEHAM');
  });
});

describe('crew', () => {
  it('draft for their own vessel, and hand the draft to the office once', async () => {
    const vessel = await createVessel(owner);
    const crew = await createColleague(owner, 'crew', vessel.id);
    const { id, vesselId, actions } = await crew.post('/rfqs');
    expect({ vesselId, actions }).toEqual({ vesselId: vessel.id, actions: ['edit', 'handOver', 'delete', 'attach'] });
    await expect(crew.post(`/rfqs/${id}/hand-over`)).rejects.toMatchObject(refusedAt('lines'));

    await crew.patch(`/rfqs/${id}`, { lines: linesOf(['3']) });
    expect((await crew.post(`/rfqs/${id}/hand-over`)).actions).toEqual(['edit', 'attach']);
    await expect(crew.post(`/rfqs/${id}/hand-over`)).rejects.toMatchObject({ status: 409 });
    expect((await owner.get('/notifications')).items).toMatchObject([{ linkedType: 'rfq', linkedId: id }]);
  });

  it('see nothing of another vessel, and do not choose suppliers', async () => {
    const crew = await createColleague(owner, 'crew', (await createVessel(owner)).id);
    const other = await draftRequest(owner);
    expect(await crew.get('/rfqs')).toEqual(expect.objectContaining({ items: [], counts: {} }));
    await expect(crew.patch(`/rfqs/${other.id}`, { title: 'Ours' })).rejects.toMatchObject({ status: 404 });
    await expect(crew.post('/rfqs', { vesselId: other.vesselId })).rejects.toMatchObject({ status: 404 });
    await expect(crew.post('/rfqs', { invitedSupplierIds: [randomUUID()] })).rejects.toMatchObject({ status: 403 });
  });
});

it('lists requests by status, vessel and words, with counts', async () => {
  const skua = await createVessel(owner, { name: 'Skua' });
  const sent = await sendRequest(owner, { vesselId: skua.id, buyerReference: 'PO-77' });
  const draft = await draftRequest(owner, { vesselId: skua.id, title: '100% cotton' });
  await owner.post('/rfqs');
  const found = async (query) => (await owner.get(`/rfqs?${new URLSearchParams(query)}`)).items.map(({ id }) => id);

  expect(await found({ status: 'draft', vesselId: skua.id })).toEqual([draft.id]);
  expect(await found({ q: 'skua po-77' })).toEqual([sent.id]);
  expect(await found({ q: '%' })).toEqual([draft.id]);
  expect(await owner.get('/rfqs?q=skua&pageSize=1')).toMatchObject({ total: 2, counts: { draft: 2, sent: 1 } });
});
