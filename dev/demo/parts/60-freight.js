import { FREIGHT_SERVICES } from '#domain/freight.js';
import { drawPdf } from '#platform/pdf/index.js';
import { inDays } from '#test/supply.js';

const DOOR_TO_DOOR = FREIGHT_SERVICES;
const PORT_TO_PORT = ['origin', 'main_carriage'];

const ask = (shipper, readyIn, request) =>
  shipper.post('/freight-requests', { readyDate: inDays(readyIn), ...request });

const quote = (forwarder, request, price, transitDays, details) =>
  forwarder.post(`/freight-requests/${request.id}/quotes`, {
    price,
    transitDays,
    currency: forwarder.company.currency,
    validUntil: inDays(6),
    includes: DOOR_TO_DOOR,
    ...details,
  });

async function attach(account, shipment, kind, title) {
  const facts = [
    { label: 'From', value: shipment.originName },
    { label: 'To', value: shipment.destinationName },
    { label: 'Goods', value: shipment.cargo },
  ];
  const bytes = await drawPdf({ title, subtitle: 'A sample for the demo', reference: shipment.reference, facts });
  await account.upload(`/shipments/${shipment.id}/documents`, { name: `${title}.pdf`, bytes }, { kind });
}

async function addMilestones({ daysAgo, forwarder }, shipment, milestones) {
  for (const [dayCount, status, place, note] of milestones) {
    await daysAgo(dayCount, () => forwarder.post(`/shipments/${shipment.id}/milestones`, { status, place, note }));
  }
}

async function addDeliveredShipment(world) {
  const { daysAgo, owner, forwarder } = world;
  const shipment = await daysAgo(4.3, async () => {
    const request = await ask(owner, 1, {
      mode: 'road',
      origin: 'Kiel',
      destination: 'Rotterdam',
      cargo: 'Two cylinder liners',
      weightKg: '2600',
      volumeM3: '3.4',
      packages: 2,
      incoterm: 'FCA',
    });
    const { id } = await quote(forwarder, request, '890', 2);
    return owner.post(`/freight-quotes/${id}/accept`);
  });
  await addMilestones(world, shipment, [
    [3.2, 'picked_up', 'Kiel'],
    [2.1, 'delivered', 'Waalhaven, Rotterdam', 'Signed for by the chief engineer'],
  ]);
  return shipment;
}

async function addShipmentInTransit(world) {
  const { daysAgo, shipper, forwarder, meridian } = world;
  const shipment = await daysAgo(8.2, async () => {
    const request = await ask(shipper, 2, {
      mode: 'ocean',
      origin: 'DEHAM',
      destination: 'KRPUS',
      cargo: 'Ballast pumps',
      weightKg: '36400',
      containerType: '40HC',
      containerCount: 2,
      incoterm: 'CIF',
    });
    await quote(meridian, request, '3890', 34, { includes: PORT_TO_PORT });
    const { id } = await quote(forwarder, request, '3180', 38, {
      includes: ['pick_up', ...PORT_TO_PORT],
      carrier: 'Northern Star Line',
    });
    return shipper.post(`/freight-quotes/${id}/accept`);
  });
  await addMilestones(world, shipment, [
    [5.9, 'picked_up', 'Lüneburg works', 'Both containers sealed'],
    [2.6, 'in_transit', 'Hamburg', 'Loaded on board'],
  ]);
  await forwarder.patch(`/shipments/${shipment.id}`, { eta: `${inDays(33)}T07:00`, documentNumber: 'NSLU4471902' });
  await attach(shipper, shipment, 'packing_list', 'Packing list');
  await attach(forwarder, shipment, 'bill_of_lading', 'Bill of lading');
  return shipment;
}

async function addOpenRequests({ owner, shipper, straits, forwarder, meridian }) {
  const spares = await ask(owner, 2, {
    mode: 'air',
    origin: 'Hamburg',
    destination: 'Singapore',
    cargo: 'Turbocharger cartridge',
    weightKg: '100',
    volumeM3: '1.2',
    packages: 1,
    incoterm: 'EXW',
    note: 'Ship’s spares in transit for Polar Tern. One crate, 120 × 100 × 100 cm.',
  });
  await quote(forwarder, spares, '1240', 2, {
    carrier: 'Northern Air Cargo',
    note: 'Direct flight, and delivery on board by launch.',
  });
  await quote(meridian, spares, '1090', 4, { includes: ['pick_up', ...PORT_TO_PORT], note: 'By way of Dubai.' });

  const valves = await ask(shipper, 9, {
    mode: 'rail',
    origin: 'Duisburg',
    destination: 'Xi’an',
    cargo: 'Valve castings',
    weightKg: '21500',
    containerType: '40HC',
    containerCount: 1,
    incoterm: 'CPT',
  });
  await quote(meridian, valves, '2950', 19, { includes: PORT_TO_PORT });

  await ask(straits, 5, {
    mode: 'ocean',
    origin: 'SGSIN',
    destination: 'AEFJR',
    cargo: 'Marine paint',
    weightKg: '4200',
    volumeM3: '7.5',
    packages: 6,
    incoterm: 'DAP',
    dangerousGoods: true,
    dangerousGoodsDetails: 'UN 1263, class 3, packing group III',
  });
}

export default async function addFreight(world) {
  world.meridian = await world.foundCompany('forwarder2', 'Ratesdesk', {
    companyName: 'Meridian Air & Sea Logistics',
    roles: ['forwarder'],
    countryCode: 'AE',
    timeZone: 'Asia/Dubai',
  });
  world.shipper = await world.foundCompany('shipper', 'Shipper', {
    companyName: 'Elbe Pump Works',
    roles: ['forwarder'],
    countryCode: 'DE',
    currency: 'EUR',
    timeZone: 'Europe/Berlin',
    quotesFreight: false,
  });
  await world.shipper.patch('/company', { rates: { USD: '0.91' } });
  world.shipments = { delivered: await addDeliveredShipment(world), inTransit: await addShipmentInTransit(world) };
  await addOpenRequests(world);
}
