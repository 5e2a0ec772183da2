import { addDays, todayIn } from '#domain/days.js';

const FLEET = {
  polarTern: { name: 'Polar Tern', imo: '9990014', type: 'bulk_carrier', flag: 'NO', dwt: 63500 },
  fulmarBay: { name: 'Fulmar Bay', imo: '9990026', type: 'tanker', flag: 'MT', dwt: 49990 },
  skua: { name: 'Skua', imo: '9990038', type: 'general_cargo', flag: 'LR', dwt: 12400, status: 'idle' },
  kittiwake: { name: 'Kittiwake', imo: '9990040', type: 'container', flag: 'PA', dwt: 38200 },
  stormPetrel: { name: 'Storm Petrel', imo: '9990052', type: 'gas_carrier', flag: 'NO', dwt: 54700 },
};

const SINGAPORE_AGENT = { agent: 'Keppel Straits Agencies', agentPhone: '+65 6000 0142' };

// Each is `[vessel, port, days until she arrives, days alongside, details]`.
const PORT_CALLS = {
  polarTernSingapore: ['polarTern', 'SGSIN', 6, 2, { berth: 'Eastern Anchorage', ...SINGAPORE_AGENT }],
  polarTernDurban: ['polarTern', 'ZADUR', 24, 3, { berth: 'Maydon Wharf 5' }],
  polarTernSantos: ['polarTern', 'BRSSZ', 41, 4],
  fulmarBayRotterdam: ['fulmarBay', 'NLRTM', -1, 2, { berth: 'Botlek, jetty 3', agent: 'Rijnmond Port Agency' }],
  fulmarBaySantos: ['fulmarBay', 'BRSSZ', 19, 2, { berth: 'Alemoa 2' }],
  kittiwakeBusan: ['kittiwake', 'KRPUS', 12, 1, { berth: 'New Port, pier 2' }],
  kittiwakeSingapore: ['kittiwake', 'SGSIN', 21, 1, SINGAPORE_AGENT],
  stormPetrelFujairah: ['stormPetrel', 'AEFJR', 9, 2, { berth: 'Anchorage B', agent: 'Gulf of Oman Agencies' }],
};

export default async function addFleet(world) {
  const { owner } = world;
  world.vessels = {};
  for (const [key, particulars] of Object.entries(FLEET))
    world.vessels[key] = await owner.post('/vessels', particulars);

  const today = todayIn(owner.company.timeZone);
  world.portCalls = {};
  for (const [key, [vessel, port, daysAway, daysAlongside, details]] of Object.entries(PORT_CALLS)) {
    world.portCalls[key] = await owner.post(`/vessels/${world.vessels[vessel].id}/port-calls`, {
      port,
      eta: `${addDays(today, daysAway)}T06:00`,
      etd: `${addDays(today, daysAway + daysAlongside)}T18:00`,
      ...details,
    });
  }
}
