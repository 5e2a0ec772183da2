const SIZES = '{S|M|L|XL|2XL|3XL|4XL}';

export default [
  { name: 'Boiler suit', unit: 'piece', description: 'Long-sleeved one-piece work suit, for which state any company logo.', aka: ['coverall', 'overall', 'boilersuit', 'working clothes'], made: ['{cotton|polycotton}, {plain|reflective tape}, {orange|navy|royal blue|white|red|grey}, {XS (40–42)|S (44–46)|M (48–50)|L (52–54)|XL (56–58)|2XL (60–62)|3XL (64–66)|4XL|5XL}'] },
  { name: 'Short-sleeved boiler suit', unit: 'piece', description: 'Light cotton suit for the tropics.', aka: ['summer coverall', 'tropical overall'], made: [`{orange|navy|white}, ${SIZES}`] },
  { name: 'Flame-retardant boiler suit', unit: 'piece', description: 'Antistatic suit with reflective tape for tankers and hot work.', aka: ['FR coverall', 'Nomex coverall', 'fire retardant overall'], made: [`{treated cotton|aramid}, {orange|navy|red}, ${SIZES}`] },
  { name: 'Winter boiler suit', unit: 'piece', description: 'Quilt-lined suit for cold deck work.', aka: ['insulated coverall', 'thermal overall', 'winter coverall'], made: [`{orange|navy|red}, ${SIZES}`] },
  { name: 'Work jacket', unit: 'piece', description: 'Unlined jacket with chest pockets.', aka: ['working jacket'], made: [`{cotton|polycotton}, {orange|navy|grey}, ${SIZES}`] },
  { name: 'Work trousers', unit: 'piece', description: 'Hard-wearing trousers with tool pockets.', aka: ['work pants', 'cargo pants'], made: [`{cotton|polycotton}, {orange|navy|grey}, ${SIZES}`] },
  { name: 'Bib and brace overall', unit: 'piece', description: 'Trousers with a bib and elastic braces.', aka: ['dungarees'], made: [`{orange|navy}, ${SIZES}`] },
  { name: 'Work shirt', unit: 'piece', description: 'Cotton drill shirt.', made: [`{long|short} sleeve, {blue|khaki|orange}, ${SIZES}`] },
  { name: 'Work shorts', unit: 'piece', description: 'Cotton shorts with pockets.', aka: ['cargo shorts'], made: [`{navy|khaki}, ${SIZES}`] },
  { name: 'T-shirt', unit: 'piece', description: 'Round-necked cotton shirt.', aka: ['tee shirt', 'undershirt'], made: [`{white|navy|grey|orange}, ${SIZES}`] },
  { name: 'Polo shirt', unit: 'piece', description: 'Collared cotton shirt.', made: [`{white|navy|grey}, ${SIZES}`] },
  { name: 'Trouser belt', unit: 'piece', description: 'Cut to length.', made: ['{leather|webbing}, {110|130} cm'] },
  { name: 'Work socks', unit: 'pair', description: 'Cushioned for safety boots.', made: ['{cotton|wool|thermal}, size {39–42|43–46}'] },
  { name: 'Work cap', unit: 'piece', description: 'Cotton cap with a peak.', aka: ['baseball cap'], made: ['{navy|orange|white}'] },
  { name: 'Sun hat', unit: 'piece', description: 'Wide brim and a neck flap for deck work.', made: ['{khaki|navy}'] },
  { name: 'Sweat band', unit: 'piece', description: 'Keeps sweat from the eyes in the engine room.', aka: ['sweat rag', 'bandana'] },
];
