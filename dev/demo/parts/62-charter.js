import { fixOffer, laycan, listVessel, offerVessel, requestCharter } from '#test/charter.js';
import { inDays } from '#test/supply.js';

const AEGEAN_FLEET = [
  { name: 'Meltemi', imo: '9990064', type: 'bulk_carrier', flag: 'GR', dwt: 58100, status: 'idle' },
  { name: 'Etesian Dawn', imo: '9990076', type: 'bulk_carrier', flag: 'MH', dwt: 61200, status: 'idle' },
  { name: 'Sirocco Trader', imo: '9990088', type: 'bulk_carrier', flag: 'MT', dwt: 56800, status: 'idle' },
];

async function addFixtures({ owner, charterer, vessels }) {
  const barley = await requestCharter(charterer, {
    cargo: 'Barley in bulk',
    cargoTonnes: 10500,
    loadPort: 'ROCND',
    dischargePort: 'GRPIR',
    ...laycan(0, 1),
    minDwt: 10000,
    maxDwt: 15000,
  });
  const barleyTerms = {
    rate: '18.50',
    rateBasis: 'per_tonne',
    terms: 'GENCON 2022, FIOST, demurrage USD 8,500 a day.',
  };
  const completed = await fixOffer(charterer, await offerVessel(owner, barley, vessels.skua, barleyTerms));
  await owner.post(`/fixtures/${completed.id}/complete`);

  const rice = await requestCharter(charterer, {
    cargo: 'Bagged rice in containers',
    loadPort: 'KRPUS',
    dischargePort: 'ZADUR',
    ...laycan(24, 29),
    durationDays: 35,
    minDwt: 30000,
    maxDwt: 45000,
    vesselType: 'container',
  });
  const riceTerms = { rate: '21400', terms: 'BOXTIME 2004, hire every 15 days in advance, 2.5% address commission.' };
  return { completed, fixed: await fixOffer(charterer, await offerVessel(owner, rice, vessels.kittiwake, riceTerms)) };
}

async function addMarket({ owner, aegean, charterer, vessels }) {
  const fleet = [];
  for (const vessel of AEGEAN_FLEET) fleet.push(await aegean.post('/vessels', vessel));
  const [meltemi, etesianDawn, siroccoTrader] = fleet;
  await listVessel(aegean, meltemi, {
    openPort: 'BRPNG',
    openDate: inDays(8),
    note: '4 × 30 t cranes with grabs. Holds grain clean.',
  });
  await listVessel(aegean, etesianDawn, { openPort: 'ESLPA', openDate: inDays(0) });
  await listVessel(aegean, siroccoTrader, {
    openPort: 'UYMVD',
    openDate: inDays(11),
    note: 'Last cargoes: urea, maize, sugar.',
  });
  const skua = await listVessel(owner, vessels.skua, {
    openPort: 'GRPIR',
    openDate: inDays(4),
    note: 'Two 60 t cranes, box-shaped holds.',
  });

  const soya = await requestCharter(charterer, {
    cargo: 'Soya beans in bulk',
    cargoTonnes: 52000,
    durationDays: 32,
    ...laycan(14, 19),
    minDwt: 55000,
    maxDwt: 65000,
    vesselType: 'bulk_carrier',
    note: '10% more or less in owners’ option. Load 8,000 t and discharge 10,000 t a day.',
  });
  await offerVessel(owner, soya, vessels.polarTern, {
    rate: '27.75',
    rateBasis: 'per_tonne',
    terms: 'NORGRAIN 89, FIOST, demurrage USD 19,000 a day, half despatch.',
    validUntil: inDays(2),
  });
  await offerVessel(aegean, soya, meltemi, {
    rate: '26.90',
    rateBasis: 'per_tonne',
    terms: 'SYNACOMEX 2000, FIOST, demurrage USD 22,500 a day.',
    validUntil: inDays(1),
  });
  await offerVessel(aegean, soya, etesianDawn, {
    rate: '19800',
    terms: 'NYPE 2015, one trip, delivery on arrival at the pilot station.',
  });

  const durum = await requestCharter(charterer, {
    cargo: 'Durum wheat in bulk',
    cargoTonnes: 11000,
    loadPort: 'GRSKG',
    dischargePort: 'ITBRI',
    ...laycan(7, 12),
    minDwt: 11500,
    maxDwt: 15000,
  });
  await charterer.post(`/charter-requests/${durum.id}/invitations`, { listingId: skua.id });
}

export default async function addCharter(world) {
  world.aegean = await world.foundCompany('owner2', 'Chartering', {
    companyName: 'Aegean Bulk Carriers',
    roles: ['owner'],
    countryCode: 'GR',
    timeZone: 'Europe/Athens',
  });
  world.fixtures = await addFixtures(world);
  await addMarket(world);
}
