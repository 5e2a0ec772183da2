const ALLOY = '{aluminium bronze|beryllium copper}';
const COMMON = '{8|10|11|12|13|14|17|19|22|24|27|30|32}';
const PAIRS = '{6 × 7|8 × 9|8 × 10|10 × 11|10 × 12|10 × 13|12 × 13|12 × 14|13 × 17|14 × 15|14 × 17|16 × 17|17 × 19|18 × 19|19 × 22|20 × 22|21 × 23|22 × 24|24 × 27|25 × 28|27 × 30|27 × 32|30 × 32|32 × 36|36 × 41|41 × 46|46 × 50}';

export default [
  { name: 'Non-sparking combination spanner', unit: 'piece', description: 'Ring and open spanner for flammable atmospheres.', aka: ['non spark wrench', 'spark proof spanner'], made: [`${ALLOY}, ${COMMON} mm`] },
  { name: 'Non-sparking double open-end spanner', unit: 'piece', description: 'Flat spanner for tanker decks and pump rooms.', aka: ['non spark open wrench'], made: [`${ALLOY}, ${PAIRS} mm`] },
  { name: 'Non-sparking double ring spanner', unit: 'piece', description: 'Offset ring spanner for flammable atmospheres.', aka: ['non spark box wrench'], made: [`${ALLOY}, ${PAIRS} mm`] },
  { name: 'Non-sparking slogging spanner', unit: 'piece', description: 'Hammer-struck ring spanner for manifold bolts.', aka: ['non spark striking wrench'], made: [`${ALLOY}, {24|27|30|32|36|41|46|50|55|60|65|70} mm`] },
  { name: 'Non-sparking adjustable spanner', unit: 'piece', description: 'Shifting spanner for flammable atmospheres.', aka: ['non spark adjustable wrench'], made: [`${ALLOY}, {150|200|250|300|375|450} mm`] },
  { name: 'Non-sparking pipe wrench', unit: 'piece', description: 'Pipe wrench for flammable atmospheres.', made: [`${ALLOY}, {250|300|350|450|600|900} mm`] },
  { name: 'Non-sparking socket', unit: 'piece', description: '1/2" drive socket for flammable atmospheres.', made: [`${ALLOY}, ${COMMON} mm`] },
  { name: 'Non-sparking ratchet handle', unit: 'piece', description: 'Socket handle for flammable atmospheres.', made: [`${ALLOY}, {1/2"|3/4"} drive`] },
  { name: 'Non-sparking hammer', unit: 'piece', description: 'Hammer for tanker decks and tanks.', aka: ['non spark hammer', 'bronze hammer', 'brass hammer'], made: [`${ALLOY}, {ball pein, 450 g|ball pein, 900 g|chipping, 300 g|chipping, 500 g|sledge, 2 kg|sledge, 3 kg|sledge, 5 kg}`] },
  { name: 'Non-sparking scraper', unit: 'piece', description: 'Scraper for tanker decks and tanks.', aka: ['brass scraper'], made: [`${ALLOY}, {hand|long handle}, {50|75|100} mm`] },
  { name: 'Non-sparking screwdriver', unit: 'piece', description: 'Driver for flammable atmospheres.', made: [`${ALLOY}, {slotted 6 mm|slotted 8 mm|slotted 10 mm|PH1|PH2|PH3}`] },
  { name: 'Non-sparking pliers', unit: 'piece', description: 'Pliers for flammable atmospheres.', made: [`${ALLOY}, {combination|diagonal cutting|long nose|water pump}`] },
  { name: 'Non-sparking chisel', unit: 'piece', description: 'Flat chisel for flammable atmospheres.', made: [`${ALLOY}, {16|20|25} mm`] },
  { name: 'Non-sparking crowbar', unit: 'piece', description: 'Lever for flammable atmospheres.', made: [`${ALLOY}, {450|600|900|1200} mm`] },
  { name: 'Non-sparking shovel', unit: 'piece', description: 'Shovel for sludge and oil spills.', aka: ['SOPEP shovel', 'brass shovel', 'non spark scoop'], made: [`${ALLOY}, {square|round} point`] },
  { name: 'Non-sparking tool set', unit: 'set', description: 'Assorted safety tools in a case.', aka: ['spark free tool kit'], made: [`${ALLOY}, {12|25|36} pieces`] },
  { name: 'Non-sparking single open-end spanner', unit: 'piece', description: 'One-ended spanner for flammable atmospheres.', made: [`${ALLOY}, {17|19|22|24|27|30|32|36|41|46|50|55|60} mm`] },
  { name: 'Non-sparking hexagon key', unit: 'piece', description: 'L-key for flammable atmospheres.', aka: ['non spark Allen key'], made: [`${ALLOY}, {3|4|5|6|8|10|12|14|17|19} mm`] },
  { name: 'Non-sparking flange wedge', unit: 'piece', description: 'Parts cargo line flanges.', made: [`${ALLOY}, {80|100|150|200} mm`] },
];
