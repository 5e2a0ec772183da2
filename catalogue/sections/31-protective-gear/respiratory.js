export default [
  { name: 'Disposable dust mask', unit: 'box', description: 'Filtering facepiece for rust, cargo dust and mist.', aka: ['dust respirator', 'particulate mask', '3M mask', 'nose mask'], made: ['{FFP1|FFP2|FFP3|N95}, {valved|unvalved}, box of {10|20}'] },
  { name: 'Half mask respirator', unit: 'piece', description: 'Reusable facepiece for painting and chemicals, without filters.', aka: ['paint mask', 'chemical respirator', '3M 6200'], made: ['{bayonet twin filter|single filter}, {S|M|L}'] },
  { name: 'Full face respirator', unit: 'piece', description: 'Filter mask that also protects the eyes, without filters.', aka: ['gas mask', '3M 6800'], made: ['{bayonet twin filter|40 mm thread}, {S|M|L}'] },
  { name: 'Respirator filter cartridge', unit: 'piece', description: 'Gas or combined filter, never for spaces short of oxygen. State the mask.', aka: ['gas mask filter', 'canister', 'chemical cartridge'], made: ['{bayonet|40 mm thread}, {A1 organic vapour|A2 organic vapour|AX low-boiling vapour|K1 ammonia|ABE1|ABEK1|A2P3|ABEK2P3|P3 dust}'] },
  { name: 'Respirator pre-filter', unit: 'pack', description: 'Dust pads that fit over a gas cartridge.', made: ['{P1|P2|P3}, pack of 10'] },
  { name: 'Respirator filter retainer', unit: 'pair', description: 'Holds a pre-filter on its cartridge.' },
  { name: 'Blasting helmet', unit: 'piece', description: 'Air-fed helmet with cape for grit blasting.', aka: ['sandblasting hood'] },
  { name: 'Paint spray hood', unit: 'piece', description: 'Light hood that keeps overspray off head and neck.', aka: ['spray sock'], made: ['{cotton|disposable with visor}'] },
  { name: 'Airline breathing apparatus', unit: 'set', description: 'Mask, belt regulator and hose for a remote air supply.', aka: ['airline respirator'], made: ['{10|20|30|50} m hose'] },
  { name: 'Breathing air filter unit', unit: 'piece', description: 'Cleans compressed air for hoods and masks.', made: ['{1|2|4} outlet'] },
];
