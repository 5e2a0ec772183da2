const COLOURS = '{white|light blue|beige|green}';
const BUNKS = '{80 × 190|80 × 200|90 × 190|90 × 200|100 × 200|120 × 200|140 × 200|160 × 200} cm';

export default [
  { name: 'Bed sheet', unit: 'piece', description: 'Flat hemmed sheet that stands hot washing.', aka: ['flat sheet', 'bedsheet', 'bed linen'], made: [`{cotton|polycotton}, ${COLOURS}, {single, 140 × 240|single, 160 × 260|single, 180 × 260|double, 200 × 260|double, 240 × 260} cm`] },
  { name: 'Fitted sheet', unit: 'piece', description: 'Sheet with elastic corners, ordered by mattress size.', aka: ['elastic bed sheet'], made: [`{cotton|polycotton}, {white|light blue}, ${BUNKS}`] },
  { name: 'Pillowcase', unit: 'piece', description: 'Envelope cover, ordered by pillow size.', aka: ['pillow cover', 'pillow slip', 'pillow case'], made: [`{cotton|polycotton}, ${COLOURS}, {50 × 70|50 × 80|60 × 60|70 × 70} cm`] },
  { name: 'Pillow', unit: 'piece', description: 'Bed pillow in cotton ticking.', made: ['{polyester fibre|feather|flame-retardant fibre}, {50 × 70|50 × 80|60 × 60|70 × 70} cm', 'memory foam, 40 × 60 cm'] },
  { name: 'Pillow protector', unit: 'piece', description: 'Zipped liner under the pillowcase.', made: ['{quilted|waterproof}, {50 × 70|50 × 80} cm'] },
  { name: 'Duvet', unit: 'piece', description: 'Washable quilt filled with polyester fibre.', aka: ['quilt', 'comforter'], made: ['{summer|winter|flame-retardant}, {single, 140 × 200|single, 160 × 220|double, 200 × 200|double, 220 × 240} cm'] },
  { name: 'Duvet cover', unit: 'piece', description: 'Removable cover, ordered by duvet size.', aka: ['quilt cover', 'blanket cover', 'comforter cover'], made: [`{cotton|polycotton}, ${COLOURS}, {single, 140 × 200|single, 160 × 220|double, 200 × 200|double, 220 × 240} cm`] },
  { name: 'Bed linen set', unit: 'set', description: 'Matching sheet, duvet cover and pillowcase.', aka: ['bedding set'], made: [`{single|double}, ${COLOURS}`] },
  { name: 'Blanket', unit: 'piece', description: 'Cabin blanket with bound edges.', aka: ['woollen blanket'], made: ['{wool|acrylic|fleece|flame-retardant}, {blue|grey|brown}, {150 × 200|200 × 220} cm'] },
  { name: 'Bedspread', unit: 'piece', description: 'Day cover for a bunk.', aka: ['bed cover', 'counterpane'], made: ['{blue|beige|green}, {160 × 240|220 × 240} cm', 'flame-retardant, {blue|beige}, {160 × 240|220 × 240} cm'] },
  { name: 'Mattress', unit: 'piece', description: 'Fire-retardant bunk mattress, for which state the thickness and any certificate needed.', aka: ['bunk mattress', 'bed mattress'], made: [`{foam|sprung|pocket sprung}, ${BUNKS}`] },
  { name: 'Mattress protector', unit: 'piece', description: 'Washable pad with corner straps.', aka: ['mattress cover', 'mattress pad', 'bed pad'], made: [`{quilted|waterproof}, ${BUNKS}`] },
  { name: 'Mattress topper', unit: 'piece', description: 'Softens a hard bunk.', made: [`foam, ${BUNKS}`] },
  { name: 'Mosquito net', unit: 'piece', description: 'Hangs over a bunk in malarial ports.', aka: ['bed net'], made: ['{single|double}, {untreated|insecticide-treated}'] },
  { name: 'Sleeping bag', unit: 'piece', description: 'For riding crews and guards.', made: ['{summer|winter}'] },
  { name: 'Cushion', unit: 'piece', description: 'For day room settees.', aka: ['throw pillow'], made: ['{40 × 40|50 × 50} cm'] },
];
