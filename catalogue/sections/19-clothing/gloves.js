const SIZES = 'size {8|9|10|11}';

export default [
  { name: 'Cotton work gloves', unit: 'pair', description: 'Everyday gloves for deck and engine room.', aka: ['working gloves', 'knitted gloves', 'cotton hand gloves', 'gloves'], made: ['{light knit|heavy knit|drill}, {M|L|XL}'] },
  { name: 'Dotted work gloves', unit: 'pair', description: 'Knitted cotton with PVC dots for grip.', aka: ['polka dot gloves', 'non-slip cotton gloves'], made: ['{one side|both sides}, {M|L|XL}'] },
  { name: 'Leather work gloves', unit: 'pair', description: 'All-leather gloves for mooring and wire handling.', aka: ['driver gloves', 'mooring gloves', 'leather working gloves', 'gloves'], made: [`{cowhide|goatskin|pigskin}, ${SIZES}`] },
  { name: 'Rigger gloves', unit: 'pair', description: 'Leather palm with a canvas back and safety cuff.', aka: ['leather palm working gloves', 'combination gloves', 'gloves'], made: ['{single|double} palm, size {10|11}'] },
  { name: 'Coated work gloves', unit: 'pair', description: 'Knitted liner with a dipped palm.', aka: ['rubber palm gloves', 'grip gloves', 'rubber coated working gloves', 'gloves'], made: ['{latex|nitrile|nitrile foam|polyurethane} palm, size {7|8|9|10|11}'] },
  { name: 'Oil-resistant gloves', unit: 'pair', description: 'Fully dipped for bunkering and oily work.', aka: ['oil proof gloves'], made: [`{nitrile|PVC}, {knit wrist|safety cuff}, ${SIZES}`] },
  { name: 'Winter work gloves', unit: 'pair', description: 'Lined for cold decks and freezers.', aka: ['thermal gloves', 'cold weather gloves', 'freezer gloves'], made: [`{leather|latex-coated|waterproof PVC}, ${SIZES}`] },
  { name: "Mechanic's gloves", unit: 'pair', description: 'Close-fitting synthetic leather.', aka: ['Mechanix'], made: [SIZES] },
  { name: 'Household rubber gloves', unit: 'pair', description: 'Flock-lined for washing up and cleaning.', aka: ['dishwashing gloves', 'Marigold', 'galley gloves', 'gloves'], made: ['{S|M|L|XL}'] },
  { name: 'Food handling gloves', unit: 'box', description: 'Single-use, 100 to a box.', aka: ['disposable plastic gloves'], made: ['{polythene|vinyl}, {S|M|L|XL}'] },
];
