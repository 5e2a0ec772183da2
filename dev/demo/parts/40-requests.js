import { addDays, todayIn } from '#domain/days.js';
import { catalogueLines } from '../lines.js';

const inDays = (count) => addDays(todayIn('Europe/Oslo'), count);

export default async function addRequests({ owner, crew, vessels, straits, maas, jurong }) {
  const send = async (fields) => owner.post(`/rfqs/${(await owner.post('/rfqs', fields)).id}/send`);

  const engineStores = await send({
    title: 'Engine consumables',
    buyerReference: 'SP-ENG-014',
    vesselId: vessels.stormPetrel.id,
    port: 'SGSIN',
    requiredBy: inDays(12),
    quoteBy: inDays(4),
    invitedSupplierIds: [straits, maas, jurong].map(({ company }) => company.id),
    lines: [
      ...(await catalogueLines(owner, [
        ['cotton rags white', '100'],
        ['gland packing 10 mm', '2'],
        ['pressure gauge 0-10 bar', '4', 'Bottom connection'],
        ['hacksaw blade', '24'],
        ['welding electrode 3.2 mm', '10'],
        ['hose clamp stainless', '40'],
      ])),
      { description: 'Mechanical seal for fresh water pump', qty: '1', unit: 'set', remark: 'Shaft 35 mm' },
    ],
  });
  const { threadId } = await straits.get(`/rfqs/${engineStores.id}/thread`);
  await straits.post(`/rfqs/${engineStores.id}/opened`);
  await straits.post(`/threads/${threadId}/messages`, { body: 'Could you send a photo of the pump’s nameplate?' });
  await jurong.post(`/rfqs/${engineStores.id}/decline`, { reason: 'We do not carry engine stores.' });

  await send({
    title: 'Fresh provisions',
    vesselId: vessels.fulmarBay.id,
    port: 'BRSSZ',
    requiredBy: inDays(9),
    lines: await catalogueLines(owner, [
      ['onions', '60'],
      ['potatoes', '120'],
      ['tomatoes fresh', '30', 'Firm, for a long passage'],
      ['chicken breast', '45'],
      ['rice long grain 25 kg', '4'],
    ]),
  });

  await owner.post('/rfqs', {
    title: 'Paint for the docking',
    vesselId: vessels.skua.id,
    port: 'GRPIR',
    lines: await catalogueLines(owner, [
      ['epoxy primer', '12'],
      ['paint roller', '36'],
      ['paint brush 50 mm', '24'],
    ]),
  });

  const fromTheShip = await crew.post('/rfqs', {
    title: 'Working gear for new joiners',
    lines: await catalogueLines(crew, [
      ['boiler suit orange L', '6'],
      ['boiler suit orange XL', '4'],
      ['safety shoes 43', '5'],
      ['leather gloves', '24'],
    ]),
  });
  await crew.post(`/rfqs/${fromTheShip.id}/hand-over`);
}
