const ANCHOR = '{26|28|30|32|34|36|38|40|42|44|46|48|50|52|54|56|58|60|62|64|66|68|70|73|76|78|81|84|87|90|92|97|102}';

export default [
  { name: 'Short link chain', unit: 'm', description: 'Welded general chain, not for lifting.', aka: ['steel chain'], made: ['{galvanised|stainless 316}, {3|4|5|6|8|10|13|16} mm'] },
  { name: 'Long link chain', unit: 'm', description: 'Welded chain for railings and securing.', aka: ['railing chain'], made: ['{galvanised|stainless 316}, {3|4|5|6|8|10|13} mm'] },
  { name: 'Lifting chain', unit: 'm', description: 'Certified alloy chain for slings.', aka: ['alloy chain', 'G80 chain'], made: ['grade 80, {6 mm chain, WLL 1.12 t|8 mm chain, WLL 2 t|10 mm chain, WLL 3.15 t|13 mm chain, WLL 5.3 t|16 mm chain, WLL 8 t|20 mm chain, WLL 12.5 t|22 mm chain, WLL 15 t}'] },
  { name: 'Chain sling', unit: 'set', description: 'Alloy sling with master link, latch hooks and certificate.', aka: ['chain bridle'], made: ['grade 80, {1|2|4}-leg, {6|8|10|13|16} mm × {1|2|3|4|6} m', 'grade 100, {1|2|4}-leg, {6|8|10|13|16} mm × {1|2|3|4|6} m'] },
  { name: 'Stud link anchor chain', unit: 'length', description: 'One 27.5 m shackle of cable. State the classification society.', aka: ['anchor cable', 'shot of chain'], made: [`grade {U2|U3}, ${ANCHOR} mm`] },
  { name: 'Kenter shackle', unit: 'piece', description: 'Detachable link that joins lengths of anchor cable.', aka: ['joining shackle', 'Kenter link'], made: [`grade U3, ${ANCHOR} mm`] },
  { name: 'Anchor end shackle', unit: 'piece', description: 'Joins the cable to the anchor, with class certificate.', aka: ['anchor D shackle'], made: [`grade U3, for ${ANCHOR} mm chain`] },
  { name: 'Anchor swivel', unit: 'piece', description: 'Swivel forerunner between cable and anchor, with class certificate.', aka: ['swivel piece'], made: [`grade U3, for ${ANCHOR} mm chain`] },
  { name: 'Kenter shackle taper pin', unit: 'piece', description: 'Spare locking pin with its lead pellet.', aka: ['spile pin', 'lead pellet'], made: [`for ${ANCHOR} mm chain`] },
  { name: 'Boat anchor', unit: 'piece', description: 'Galvanised anchor for lifeboats and work boats.', made: ['{Danforth type|folding grapnel}, {4|6|8|12} kg'] },
  { name: 'Anchor chain hook', unit: 'piece', description: 'Long hand hook for dragging cable.', made: ['{700|900} mm'] },
  { name: 'Webbing sling', unit: 'piece', description: 'Flat two-ply polyester sling with reinforced eyes, to EN 1492-1.', aka: ['web sling', 'nylon sling', 'lifting belt', 'belt sling', 'lifting strap'], made: ['{30 mm, WLL 1 t|60 mm, WLL 2 t|90 mm, WLL 3 t}, {1|1.5|2|3|4|5|6|8|10} m', '{120 mm, WLL 4 t|150 mm, WLL 5 t|180 mm, WLL 6 t|240 mm, WLL 8 t|300 mm, WLL 10 t}, {3|4|5|6|8|10} m'] },
  { name: 'Round sling', unit: 'piece', description: 'Endless sleeved polyester sling, to EN 1492-2.', aka: ['endless sling', 'soft sling'], made: ['WLL {1|2|3|4|5|6|8|10} t, {1|2|3|4|5|6|8} m'] },
  { name: 'Cargo net', unit: 'piece', description: 'Net sling with corner loops for lifting stores.', aka: ['provision net', 'net sling'], made: ['{polypropylene rope|manila rope|webbing|wire rope}, {2 × 2|2.5 × 2.5|3 × 3|4 × 4} m'] },
  { name: 'Drum lifter', unit: 'piece', description: 'Grips a 200 l drum for hoisting.', aka: ['drum hook', 'barrel sling', 'drum clamp'], made: ['{vertical clamp|horizontal chain hooks|webbing}'] },
  { name: 'Plate lifting clamp', unit: 'piece', description: 'Cam clamp for hoisting steel plate, sold by capacity.', aka: ['plate grab'], made: ['{vertical|horizontal}, {0.5|1|2|3|5} t'] },
];
