const FLEET = {
  polarTern: { name: 'Polar Tern', imo: '9990014', type: 'bulk_carrier', flag: 'NO', dwt: 63500 },
  fulmarBay: { name: 'Fulmar Bay', imo: '9990026', type: 'tanker', flag: 'MT', dwt: 49990 },
  skua: { name: 'Skua', imo: '9990038', type: 'general_cargo', flag: 'LR', dwt: 12400, status: 'idle' },
  kittiwake: { name: 'Kittiwake', imo: '9990040', type: 'container', flag: 'PA', dwt: 38200 },
  stormPetrel: { name: 'Storm Petrel', imo: '9990052', type: 'gas_carrier', flag: 'NO', dwt: 54700 },
};

export default async function addFleet(world) {
  world.vessels = {};
  for (const [key, particulars] of Object.entries(FLEET))
    world.vessels[key] = await world.owner.post('/vessels', particulars);
}
