import { describe, expect, it } from 'vitest';
import { LIMITS } from '#domain/limits.js';
import { createCharterer, createOwner } from '#test/accounts.js';
import { createFixture, listVessel, offerVessel, requestCharter } from '#test/charter.js';
import { statusesOf } from '#test/deliveries.js';
import { useServer } from '#test/useServer.js';
import { createVessel, vesselFields } from '#test/vessels.js';

useServer();

describe('an IMO number', () => {
  it.each(['9074729', 'IMO 9074729', ' 9074729 ', 9074729])('is saved from %j', async (imo) => {
    expect(await createVessel(await createOwner(), { imo })).toMatchObject({ imo: '9074729', status: 'active' });
  });

  it.each(['9074728', '0000000', '907472', '90747290', ''])('is refused as %j', async (imo) => {
    await expect(createVessel(await createOwner(), { imo })).rejects.toMatchObject({
      status: 422,
      fields: { imo: expect.any(String) },
    });
  });

  it('is unique within a company, while an owner and its manager may both register the ship', async () => {
    const [owner, manager] = [await createOwner(), await createOwner()];
    const { imo } = await createVessel(owner);
    const sister = await createVessel(owner, { name: 'Skua' });
    const taken = { status: 409, fields: { imo: 'Polar Tern in your fleet already has this IMO number.' } };
    await expect(createVessel(owner, { imo: `IMO ${imo}` })).rejects.toMatchObject(taken);
    await expect(owner.patch(`/vessels/${sister.id}`, { imo })).rejects.toMatchObject(taken);
    expect(await createVessel(manager, { imo })).toMatchObject({ imo });
  });

  it('goes to one of two vessels that are added at once', async () => {
    const owner = await createOwner();
    const body = vesselFields();
    expect(await statusesOf([1, 2].map(() => owner.call('POST', '/vessels', { body })))).toEqual([201, 409]);
  });

  it('is free again once its vessel is deleted', async () => {
    const owner = await createOwner();
    const { id, imo } = await createVessel(owner);
    await owner.delete(`/vessels/${id}`);
    expect(await createVessel(owner, { imo })).toMatchObject({ imo });
  });
});

describe('a vessel’s status', () => {
  it('becomes chartered, and what it was again, by a fixture and never by hand', async () => {
    const owner = await createOwner();
    const vessel = await createVessel(owner, { status: 'idle' });
    const path = `/vessels/${vessel.id}`;
    await expect(createVessel(owner, { status: 'chartered' })).rejects.toMatchObject({ status: 422 });
    await expect(owner.patch(path, { status: 'chartered' })).rejects.toMatchObject({ status: 422 });

    const fixture = await createFixture(await createCharterer(), owner, vessel);
    await expect(owner.patch(path, { status: 'active' })).rejects.toMatchObject({ status: 409 });
    expect(await owner.patch(path, { name: 'Arctic Tern' })).toMatchObject({
      name: 'Arctic Tern',
      status: 'chartered',
    });
    await owner.post(`/fixtures/${fixture.id}/complete`);
    expect(await owner.get(path)).toMatchObject({ status: 'idle' });
  });

  it('must be idle for a listing, but not for an offer', async () => {
    const owner = await createOwner();
    const vessel = await createVessel(owner);
    await expect(listVessel(owner, vessel)).rejects.toMatchObject({ status: 409 });
    expect(await offerVessel(owner, await requestCharter(await createCharterer()), vessel)).toMatchObject({
      status: 'offered',
    });
  });
});

describe('a fleet list', () => {
  it('is read without saving, and marks the ships that the fleet has', async () => {
    const owner = await createOwner();
    await createVessel(owner, { imo: '9074729' });
    const bytes =
      'IMO NUMBER,Vessel Name,Ship Type,Deadweight Tons\n9074729,POLAR TERN,Dry Bulk,"63,500"\n9990026,FULMAR BAY,Tanker,"193,049"\n,Total,,"256,549"';
    const { rows, skipped } = await owner.upload('/vessels/import', { name: 'Fleet.csv', bytes });
    expect(rows).toMatchObject([
      { row: 2, inFleet: true, problems: [{ field: 'imo' }, { field: 'flag' }] },
      { row: 3, name: 'FULMAR BAY', imo: '9990026', type: 'tanker', flag: null, dwt: 193049, inFleet: false },
    ]);
    expect(skipped).toMatchObject([{ row: 1 }, { row: 4 }]);
    expect(await owner.get('/vessels')).toMatchObject({ total: 1 });
  });

  it('is added whole and in order, up to the limit', async () => {
    const owner = await createOwner();
    const vessels = Array.from({ length: LIMITS.spreadsheetRows }, () => vesselFields());
    await expect(owner.post('/vessels/batch', { vessels: [...vessels, vesselFields()] })).rejects.toMatchObject({
      status: 422,
      fields: { vessels: 'Add at most 5,000 vessels at once.' },
    });
    const { items } = await owner.post('/vessels/batch', { vessels });
    expect(items.map(({ imo }) => imo)).toEqual(vessels.map(({ imo }) => imo));
    expect(await owner.get('/vessels')).toMatchObject({ total: vessels.length });
  });

  it('adds nothing if one vessel is wrong, twice in the list, or in the fleet', async () => {
    const owner = await createOwner();
    const { id, imo } = await createVessel(owner);
    const good = vesselFields({ name: 'Skua' });
    const addWith = (fields) => owner.post('/vessels/batch', { vessels: [good, vesselFields(fields)] });
    const refused = (status, text) => ({ status, fields: { 'vessels.1.imo': expect.stringContaining(text) } });
    await expect(addWith({ imo: '9074728' })).rejects.toMatchObject(refused(422, 'check digit'));
    await expect(addWith({ imo: good.imo })).rejects.toMatchObject(refused(409, 'Skua in this list'));
    await expect(addWith({ imo })).rejects.toMatchObject(refused(409, 'Polar Tern in your fleet'));
    await expect(addWith({ id })).rejects.toMatchObject({ status: 409 });
    await expect(owner.post('/vessels/batch', { vessels: [] })).rejects.toMatchObject({ status: 422 });
    expect(await owner.get('/vessels')).toMatchObject({ total: 1 });
  });
});
