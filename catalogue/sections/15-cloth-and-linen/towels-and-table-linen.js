const COLOURS = '{white|light blue|navy|green|beige}';

export default [
  { name: 'Bath towel', unit: 'piece', description: 'Cotton terry towel for cabins.', aka: ['shower towel', 'bath sheet'], made: [`${COLOURS}, {60 × 120|70 × 140|90 × 150} cm`] },
  { name: 'Hand towel', unit: 'piece', description: 'Cotton terry towel for the washbasin.', aka: ['face towel'], made: [`${COLOURS}, {40 × 70|50 × 100} cm`] },
  { name: 'Face cloth', unit: 'piece', description: 'Small terry square.', aka: ['flannel', 'washcloth', 'face towel'], made: [`${COLOURS}, 30 × 30 cm`] },
  { name: 'Bath mat', unit: 'piece', description: 'Heavy washable terry mat.', aka: ['foot towel', 'bathroom rug'], made: [`cotton, ${COLOURS}, 50 × 80 cm`] },
  { name: 'Bathrobe', unit: 'piece', description: 'Terry gown with belt.', aka: ['dressing gown'], made: ['{M|L|XL|2XL}'] },
  { name: 'Tea towel', unit: 'piece', description: 'For drying dishes and glasses.', aka: ['dish towel', 'galley towel', 'kitchen towel', 'glass cloth'], made: ['{cotton check|linen|waffle}, 50 × 70 cm'] },
  { name: 'Dishcloth', unit: 'piece', description: 'Boilable cloth for washing up.', aka: ['dish rag'], made: ['cotton, {30 × 30|40 × 40} cm'] },
  { name: 'Tablecloth', unit: 'piece', description: 'Allow a 25 cm drop on each side of the table.', aka: ['table cover', 'table cloth'], made: ['{cotton|polyester}, {white|blue|burgundy|green}, {130 × 130|140 × 180|140 × 240|140 × 300} cm', 'round, white, {150|180} cm'] },
  { name: 'Table covering', unit: 'm', description: 'Wipe-clean plastic cut from the roll.', aka: ['oilcloth', 'plastic tablecloth', 'vinyl table cloth'], made: ['{clear|patterned} PVC, {120|140} cm wide'] },
  { name: 'Table napkin', unit: 'piece', description: 'Hemmed cloth napkin.', aka: ['cloth serviette'], made: ['cotton, {white|blue|burgundy}, {40 × 40|50 × 50} cm'] },
  { name: 'Non-slip table matting', unit: 'm', description: 'Foam mesh that holds crockery in a seaway.', aka: ['anti-slip table mat', 'non-skid mat', 'anti-skid cloth'], made: ['{white|blue|green|black}, {30|60|90|120} cm wide'] },
  { name: 'Place mat', unit: 'piece', description: 'Wipe-clean mat for one setting.', aka: ['table mat'], made: ['{PVC|cork}, 30 × 45 cm'] },
];
