const SIZES = '{S|M|L|XL|2XL|3XL}';

export default [
  { name: 'Uniform shirt', unit: 'piece', description: "Officer's shirt with epaulette loops.", aka: ['pilot shirt', 'officer shirt'], made: [`{white|khaki}, {long|short} sleeve, ${SIZES}`] },
  { name: 'Uniform trousers', unit: 'piece', description: "Officer's trousers, ordered by waist.", aka: ['officer pants'], made: ['{black|navy|khaki|white}, waist {28|30|32|34|36|38|40|42}"'] },
  { name: 'Uniform sweater', unit: 'piece', description: 'Navy pullover with patches and epaulette loops.', aka: ['NATO jumper', 'officer pullover'], made: [`{V-neck|round neck}, ${SIZES}`] },
  { name: "Officer's cap", unit: 'piece', description: 'White-topped peaked cap with badge.', aka: ['uniform cap'], made: ['size {55|56|57|58|59|60|61}'] },
  { name: 'Epaulettes', unit: 'pair', description: 'Gold rank braid of the merchant navy.', aka: ['shoulder boards', 'rank stripes'], made: ['{master, 4 stripes|chief officer, 3 stripes|second officer, 2 stripes|third officer, 1 stripe|chief engineer, 4 stripes|second engineer, 3 stripes|third engineer, 2 stripes|fourth engineer, 1 stripe|electro-technical officer|cadet}, {slip-on|hard}'] },
  { name: 'Uniform tie', unit: 'piece', description: 'Plain black tie.', aka: ['necktie'], made: ['{standard|clip-on}'] },
  { name: "Chef's jacket", unit: 'piece', description: 'White double-breasted jacket.', aka: ["cook's jacket", 'chef coat', 'cook uniform'], made: [`{long|short} sleeve, ${SIZES}`] },
  { name: "Chef's trousers", unit: 'piece', description: 'With an elastic waist.', aka: ["cook's trousers", 'cook pants'], made: [`{check|white|black}, ${SIZES}`] },
  { name: "Chef's hat", unit: 'piece', description: 'Covers the hair in the galley.', aka: ["cook's cap", 'toque'], made: ['{tall cotton|skull cap|paper}'] },
  { name: "Steward's jacket", unit: 'piece', description: 'White serving jacket.', aka: ['messman jacket', 'messman uniform'], made: [SIZES] },
  { name: "Cook's apron", unit: 'piece', description: 'For cooking and washing up.', aka: ['galley apron', 'kitchen apron'], made: ['{bib|waist}, cotton, {white|blue|black}', 'bib, waterproof PVC, white'] },
  { name: 'Hair nets', unit: 'pack', description: 'Disposable caps for food handlers.', aka: ['mob caps'], made: ['pack of 100'] },
];
