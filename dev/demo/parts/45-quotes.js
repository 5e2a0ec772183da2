import { addDays, todayIn } from '#domain/days.js';
import { catalogueLines } from '../lines.js';

const ON_BOARD = 'Delivered on board';
const charge = (label, amount) => [{ label, amount }];

export default async function addQuotes({ owner, straits, maas, jurong, vessels, portCalls }) {
  const inDays = (count) => addDays(todayIn(owner.company.timeZone), count);

  async function request(vessel, suppliers, { items, freeText = [], ...fields }) {
    const { id } = await owner.post('/rfqs', {
      vesselId: vessel.id,
      port: 'SGSIN',
      invitedSupplierIds: suppliers.map(({ company }) => company.id),
      lines: [...(await catalogueLines(owner, items)), ...freeText],
      ...fields,
    });
    return owner.post(`/rfqs/${id}/send`);
  }

  /** An answer is a price, a line's fields, or null for "not available". */
  function quote(supplier, rfq, answers, terms) {
    const lines = answers.map((answer, position) => ({
      rfqLineId: rfq.lines[position].id,
      available: answer !== null,
      ...(typeof answer === 'string' ? { unitPrice: answer } : answer),
    }));
    const usual = { currency: supplier.company.currency, validUntil: inDays(5), leadDays: 2, deliveryTerms: ON_BOARD };
    return supplier.post(`/rfqs/${rfq.id}/quotes`, { ...usual, ...terms, lines });
  }

  const deck = await request(vessels.polarTern, [straits, maas, jurong], {
    title: 'Deck stores, Singapore anchorage',
    portCallId: portCalls.polarTernSingapore.id,
    requiredBy: inDays(7),
    quoteBy: inDays(1),
    items: [
      ['bow shackle galvanised 16 mm', '12'],
      ['mooring rope polypropylene 8 strand 64 mm', '1', 'With class certificate'],
      ['boiler suit cotton orange XL', '24'],
      ['deck paint green 20 l', '10'],
      ['cotton rags white', '125'],
      ['pressure gauge 100 mm 10 bar', '4'],
      ['leather work gloves', '20'],
    ],
    freeText: [{ description: 'Seal kit for hatch cylinder', qty: '2', unit: 'set', remark: 'Bore 160 mm, rod 90 mm' }],
  });
  await quote(straits, deck, ['8.40', '1480', '19.50', '118', '1.60', '31', '2.80', '210'], {
    charges: charge('Launch to anchorage', '180'),
  });
  const inTwelves = { unitPrice: '2.25', qty: '24', note: 'Packs of 12' };
  await quote(maas, deck, ['8.50', '1800', '14', '72', '1.70', '22', inTwelves, '240'], {
    leadDays: 3,
    charges: charge('Launch hire', '120'),
    note: 'The paint comes with its safety data sheets.',
  });
  const otherGauge = { unitPrice: '18', substitute: '63 mm dial, same range' };
  await quote(jurong, deck, ['7.90', null, '17', '96', '1.50', otherGauge, null, null], {
    currency: 'USD',
    leadDays: 9,
    validUntil: inDays(3),
    deliveryTerms: 'Delivered to Penjuru terminal',
    charges: charge('Transport', '90'),
  });

  const engine = await request(vessels.kittiwake, [straits, maas, jurong], {
    title: 'Engine room consumables',
    requiredBy: inDays(21),
    portCallId: portCalls.kittiwakeSingapore.id,
    items: [
      ['welding electrode 3.2 mm', '4'],
      ['cutting disc 125 mm', '50'],
      ['ball bearing 6205', '6'],
    ],
  });
  await quote(jurong, engine, ['38', '1.45', '9.80'], { taxPercent: '9', leadDays: 4 });
  await quote(maas, engine, ['24', '0.95', '6.40'], { validUntil: inDays(-1) });
  await straits.post(`/rfqs/${engine.id}/decline`, { reason: 'Our workshop stock is sold out until next month.' });
}
