export default [
  { name: 'Insecticide spray', unit: 'can', description: 'Keep away from food and flames.', aka: ['Baygon', 'Raid', 'insect killer spray', 'cockroach spray', 'mosquito spray'], made: ['{flying|crawling} insects, {300|600} ml', 'bed bugs, 400 ml'] },
  { name: 'Cockroach bait', unit: 'pack', description: 'For galleys and provision stores.', aka: ['roach killer', 'Combat'], made: ['{gel syringe|bait stations|glue traps}'] },
  { name: 'Rat trap', unit: 'piece', description: 'For stores and mooring decks.', aka: ['mouse trap'], made: ['{spring|cage|glue board}'] },
  { name: 'Rat poison', unit: 'pack', description: 'Use only in locked bait boxes.', aka: ['rodenticide', 'rat bait'], made: ['{blocks|pellets}'] },
  { name: 'Fly paper', unit: 'pack', description: 'Sticky hanging ribbons.', aka: ['fly catcher'] },
  { name: 'Fly swatter', unit: 'piece', description: 'Flexible plastic swat.' },
  { name: 'Mosquito killer', unit: 'pack', description: 'For malarial ports.', made: ['{coils|plug-in vaporiser|vaporiser refill}'] },
  { name: 'Mothballs', unit: 'pack', description: 'Protect linen in store.', aka: ['naphthalene balls'], made: ['{250 g|1 kg}'] },
];
