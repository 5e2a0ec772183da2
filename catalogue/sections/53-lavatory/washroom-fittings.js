export default [
  { name: 'Toilet roll holder', unit: 'piece', description: 'Screws to the bulkhead.', aka: ['toilet paper holder'], made: ['{stainless|plastic}, {standard|jumbo}'] },
  { name: 'Soap dispenser', unit: 'piece', description: 'Refillable wall dispenser.', made: ['{stainless|plastic}, {500 ml|1 l}'] },
  { name: 'Soap dish', unit: 'piece', description: 'Draining wall dish.', aka: ['soap holder'], made: ['{stainless|plastic}'] },
  { name: 'Paper towel dispenser', unit: 'piece', description: 'Wall dispenser for wash places.', made: ['{folded sheets|centre-feed roll}, {stainless|plastic}'] },
  { name: 'Towel rail', unit: 'piece', description: 'Stainless wall rail.', aka: ['towel bar', 'towel rack'], made: ['{450|600|750} mm'] },
  { name: 'Bathroom mirror', unit: 'piece', description: 'With fixing clips.', aka: ['cabin mirror'], made: ['{30 × 40|40 × 60|50 × 70} cm'] },
  { name: 'Bathroom cabinet', unit: 'piece', description: 'Wall cabinet with a mirror door.', aka: ['toilet cabinet', 'mirror cabinet'], made: ['{plastic|stainless}'] },
  { name: 'Bathroom shelf', unit: 'piece', description: 'With a guard rail.', aka: ['shower caddy'], made: ['{glass|stainless|plastic}'] },
  { name: 'Toothbrush holder', unit: 'piece', description: 'Wall holder with a tumbler.', aka: ['tumbler holder'] },
  { name: 'Shower grab rail', unit: 'piece', description: 'Stainless handhold for heavy weather.', aka: ['grab bar'], made: ['{300|450|600} mm'] },
  { name: 'Hand dryer', unit: 'piece', description: 'Automatic warm-air dryer.', made: ['{110|220} V'] },
];
