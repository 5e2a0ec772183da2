const LAID = '{6|8|10|12|14|16|18|20|22|24|26|28|30|32|36|40}';
const BRAID = '{4|5|6|8|10|12|14|16|18|20}';

export default [
  { name: 'Manila rope', unit: 'coil', description: 'Natural three-strand rope that grips well, for ladders, stages and gantlines.', aka: ['abaca rope', 'manilla rope', 'natural fibre rope', 'gantline'], made: [`3-strand, ${LAID} mm × {200|220} m`] },
  { name: 'Polypropylene rope', unit: 'coil', description: 'Light floating rope for messengers, lashings and general deck work.', aka: ['PP rope', 'poly rope', 'polyprop rope', 'messenger line', 'lubid'], made: [`3-strand, ${LAID} mm × {100|200|220} m`, `braided, ${BRAID} mm × 200 m`, '8-strand, {24|28|32|36} mm × {110|220} m'] },
  { name: 'Nylon rope', unit: 'coil', description: 'Strong elastic rope that absorbs shock loads and sinks.', aka: ['polyamide rope', 'PA rope', 'kapron rope'], made: [`3-strand, ${LAID} mm × {200|220} m`, `braided, ${BRAID} mm × 200 m`] },
  { name: 'Polyester rope', unit: 'coil', description: 'Low-stretch rope that resists sunlight and chafe.', aka: ['Terylene rope', 'Dacron rope', 'PES rope'], made: [`3-strand, ${LAID} mm × 220 m`, 'double braid, {6|8|10|12|14|16|18|20|22|24} mm × 200 m'] },
  { name: 'Polyethylene rope', unit: 'coil', description: 'Smooth floating monofilament rope for nets and light lashings.', aka: ['PE rope', 'polythene rope', 'tiger rope'], made: ['3-strand, {4|6|8|10|12|14|16|18|20|24} mm × 200 m'] },
  { name: 'Sisal rope', unit: 'coil', description: 'Cheap natural rope for one-time lashing and packing.', made: ['3-strand, {6|8|10|12|14|16|18|20|24} mm × 220 m'] },
  { name: 'Vinylon rope', unit: 'coil', description: 'Spun synthetic rope with the feel of cotton, for hand lines and covers.', aka: ['Kuremona rope', 'Cremona rope'], made: ['3-strand, {4|6|8|10|12|14|16|18|20|24} mm × 200 m'] },
  { name: 'Tarred hemp rope', unit: 'coil', description: 'Weatherproofed natural rope for ratlines and lanyards.', aka: ['ratline', 'boltrope'], made: ['{6|8|10|12|14|16} mm × 200 m'] },
  { name: 'Cotton rope', unit: 'coil', description: 'Soft rope for bell ropes, fancy work and clothes lines.', aka: ['sash cord', 'cotton cord'], made: ['{4|6|8|10|12} mm × 100 m'] },
  { name: 'HMPE rope', unit: 'm', description: 'Floating 12-strand rope as strong as wire of its size.', aka: ['Dyneema rope', 'Spectra rope', 'UHMWPE rope'], made: ['12-strand, {6|8|10|12|14|16|18|20} mm'] },
  { name: 'Flag halyard', unit: 'coil', description: 'Braided line that does not twist, for hoisting flags and shapes.', aka: ['flag line', 'signal halyard', 'flag rope'], made: ['{polyester|nylon|cotton}, {5|6|8|10} mm × {100|200} m'] },
  { name: 'Heaving line', unit: 'piece', description: 'Light line thrown ashore to pass a mooring rope.', aka: ['throwing line', 'hiving line'], made: ['{braided polypropylene|braided nylon|manila}, {8|10|12} mm × {30|40|50} m', 'braided polypropylene, with monkey fist, 10 mm × {30|40|50} m'] },
  { name: 'Heaving line ball', unit: 'piece', description: 'Soft throwing weight for the end of a heaving line, with no metal inside.', aka: ['monkey fist', "monkey's fist"], made: ['{rubber|knotted rope|sand-filled pouch}'] },
  { name: 'Tarred marline', unit: 'roll', description: 'Tarred line for seizing and serving.', aka: ['spunyarn', 'houseline', 'marlin twine'], made: ['{2|3|4} mm, {500 g|1 kg}'] },
  { name: 'Whipping twine', unit: 'roll', description: 'Waxed twine that keeps rope ends from fraying.', aka: ['waxed thread'], made: ['polyester, {0.8|1|1.5} mm × 100 m'] },
  { name: 'Seaming twine', unit: 'roll', description: 'Strong thread for sewing canvas and covers.', aka: ['sail twine', 'canvas thread'], made: ['{cotton|flax|polyester}, {250|500} g'] },
  { name: 'Packing twine', unit: 'roll', description: 'String for tying bags and bundles.', aka: ['string', 'plastic straw rope'], made: ['{jute|sisal|polypropylene|nylon}, {500 g|1 kg}'] },
  { name: 'Shock cord', unit: 'm', description: 'Sheathed rubber cord for holding covers down.', aka: ['bungee cord', 'elastic rope'], made: ['{4|6|8|10|12} mm'] },
  { name: 'Kernmantle rope', unit: 'coil', description: 'Low-stretch rope to EN 1891 for rescue and rope access.', aka: ['static rope', 'rescue rope'], made: ['{10.5|11|12} mm × {50|100|200} m'] },
  { name: 'Mixed fibre rope', unit: 'coil', description: 'Polyester and polyolefin rope for messengers and stoppers.', aka: ['messenger rope'], made: ['{3|8}-strand, {20|22|24|28|32|36} mm × 220 m'] },
  { name: 'Fibre rope sling', unit: 'piece', description: 'Spliced endless strop for bagged stores.', aka: ['rope strop'], made: ['{manila|polypropylene}, {16|20|24|28} mm × {2|4|6} m'] },
];
