const SIZES = '{S|M|L|XL|2XL|3XL|4XL}';

export default [
  { name: 'Rain suit', unit: 'set', description: 'Hooded jacket and trousers with sealed seams.', aka: ['oilskins', 'rain gear', 'foul weather gear', 'waterproofs'], made: [`{PVC|polyurethane}, {yellow|orange|navy|green}, ${SIZES}`, `reflective tape, {yellow|orange}, ${SIZES}`] },
  { name: 'Raincoat', unit: 'piece', description: 'Long hooded PVC coat for gangway watches.', aka: ['rain coat', 'oilskin coat', 'kapote'], made: [`{yellow|orange|navy}, ${SIZES}`] },
  { name: 'Rain jacket', unit: 'piece', description: 'Hooded waterproof jacket.', aka: ['windbreaker'], made: [`{yellow|orange|navy}, ${SIZES}`] },
  { name: 'Rain trousers', unit: 'piece', description: 'Waterproof overtrousers.', aka: ['rain pants'], made: [`{yellow|orange|navy}, ${SIZES}`] },
  { name: "Sou'wester", unit: 'piece', description: 'Waterproof hat with a long back brim.', aka: ['rain hat'], made: ['{M|L|XL}'] },
  { name: 'Winter parka', unit: 'piece', description: 'Padded hooded jacket with reflective tape.', aka: ['winter jacket', 'cold weather jacket', 'pilot jacket'], made: [`{orange|navy|yellow}, ${SIZES}`, `high-visibility {orange|yellow}, ${SIZES}`] },
  { name: 'Winter trousers', unit: 'piece', description: 'Padded windproof trousers.', aka: ['insulated pants'], made: [`{orange|navy}, ${SIZES}`] },
  { name: 'Freezer jacket', unit: 'piece', description: 'For work in the provision cold rooms.', aka: ['cold room jacket'], made: [SIZES] },
  { name: 'Fleece jacket', unit: 'piece', description: 'Zipped warm middle layer.', made: [`{navy|black}, ${SIZES}`] },
  { name: 'Body warmer', unit: 'piece', description: 'Padded sleeveless jacket.', aka: ['gilet', 'winter vest'], made: [`navy, ${SIZES}`] },
  { name: 'Sweatshirt', unit: 'piece', description: 'Brushed cotton top.', aka: ['hoodie'], made: [`{round neck|hooded}, navy, ${SIZES}`] },
  { name: 'Thermal underwear', unit: 'piece', description: 'Base layer for cold weather.', aka: ['long johns', 'thermals'], made: [`{top|leggings}, {polyester|merino}, ${SIZES}`] },
  { name: 'Winter hat', unit: 'piece', description: 'Warm headwear for the deck.', aka: ['beanie', 'watch cap', 'bonnet', 'ushanka', 'winter cap'], made: ['{knitted|fleece|with ear flaps}'] },
  { name: 'Balaclava', unit: 'piece', description: 'Covers head and neck under a helmet.', aka: ['ski mask', 'winter face mask'], made: ['{knitted|fleece|cotton|flame-retardant}'] },
  { name: 'Neck warmer', unit: 'piece', description: 'Tube scarf with no loose ends.', aka: ['scarf', 'snood', 'neck gaiter'], made: ['{fleece|wool}'] },
];
