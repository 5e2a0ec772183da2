const PAIRS = '{6 × 7|8 × 9|8 × 10|10 × 11|10 × 12|10 × 13|12 × 13|12 × 14|13 × 17|14 × 15|14 × 17|16 × 17|17 × 19|18 × 19|19 × 22|20 × 22|21 × 23|22 × 24|24 × 27|25 × 28|27 × 30|27 × 32|30 × 32|32 × 36|36 × 41|41 × 46|46 × 50}';
const INCH_PAIRS = '{1/4" × 5/16"|3/8" × 7/16"|1/2" × 9/16"|5/8" × 11/16"|3/4" × 7/8"|15/16" × 1"|1-1/8" × 1-1/4"}';
const COMMON = '{8|10|11|12|13|14|17|19|22|24|27|30|32}';
const HEAVY = '{24|27|30|32|36|38|41|46|50|55|60|65|70|75|80|85|90|95|100|105|110|115|120}';

export default [
  { name: 'Combination spanner', unit: 'piece', description: 'Chrome vanadium spanner with an open end and a ring of one size.', aka: ['combination wrench', 'ring and open spanner', 'combi spanner'], made: ['{6|7|8|9|10|11|12|13|14|15|16|17|18|19|20|21|22|23|24|25|26|27|28|29|30|32|34|36|38|41|46|50} mm', '{1/4"|5/16"|3/8"|7/16"|1/2"|9/16"|5/8"|11/16"|3/4"|13/16"|7/8"|15/16"|1"|1-1/16"|1-1/8"|1-1/4"}'] },
  { name: 'Combination spanner set', unit: 'set', description: 'Ring and open-end spanners in a roll or rack.', aka: ['combination wrench set'], made: ['{6–19|6–22|8–24|6–32|10–32|34–50} mm', '{1/4"–1"|3/8"–1-1/4"}'] },
  { name: 'Double open-end spanner', unit: 'piece', description: 'Flat spanner with a different size at each end.', aka: ['open end wrench', 'DE spanner', 'fix spanner', 'flat spanner'], made: [`${PAIRS} mm`, `${INCH_PAIRS}`] },
  { name: 'Double open-end spanner set', unit: 'set', description: 'Flat spanners in a roll or rack.', aka: ['open end wrench set'], made: ['{6–22|6–32} mm', '1/4"–1-1/4"'] },
  { name: 'Single open-end spanner', unit: 'piece', description: 'Heavy one-ended spanner for machinery.', aka: ['single end wrench'], made: ['{10|13|17|19|22|24|27|30|32|36|41|46|50|55|60|65|70|75|80} mm'] },
  { name: 'Double ring spanner', unit: 'piece', description: 'Offset twelve-point rings for recessed nuts.', aka: ['box end wrench', 'offset wrench', 'ring wrench'], made: [`${PAIRS} mm`, `${INCH_PAIRS}`] },
  { name: 'Double ring spanner set', unit: 'set', description: 'Offset ring spanners in a roll or rack.', aka: ['box wrench set'], made: ['{6–22|6–32} mm', '1/4"–1-1/4"'] },
  { name: 'Ratchet combination spanner', unit: 'piece', description: 'Open end with a fine-tooth ratcheting ring.', aka: ['gear wrench', 'ratcheting wrench'], made: [`${COMMON} mm`, 'set of 12, 8–19 mm'] },
  { name: 'Ring slogging spanner', unit: 'piece', description: 'Short heavy spanner struck with a hammer to free large nuts.', aka: ['striking wrench', 'slugging wrench', 'flogging spanner', 'hammer wrench'], made: [`${HEAVY} mm`, '{1-1/16"|1-1/8"|1-1/4"|1-7/16"|1-1/2"|1-5/8"|1-13/16"|2"|2-3/16"|2-3/8"|2-9/16"|2-3/4"|2-15/16"|3-1/8"}'] },
  { name: 'Open-end slogging spanner', unit: 'piece', description: 'Hammer-struck spanner for large nuts where a ring will not fit.', aka: ['open striking wrench', 'open slugging wrench'], made: [`${HEAVY} mm`] },
  { name: 'Adjustable spanner', unit: 'piece', description: 'Spanner with a worm-driven jaw, sized by length.', aka: ['adjustable wrench', 'shifting spanner', 'shifter', 'Crescent wrench', 'monkey wrench', 'katala'], made: ['{100 mm (4")|150 mm (6")|200 mm (8")|250 mm (10")|300 mm (12")|375 mm (15")|450 mm (18")|600 mm (24")}'] },
  { name: 'Flare nut spanner', unit: 'piece', description: 'Slotted ring for tube unions.', aka: ['line wrench'], made: ['{8 × 10|10 × 12|11 × 13|12 × 14|17 × 19|22 × 24} mm'] },
  { name: 'Tubular box spanner', unit: 'piece', description: 'Tube spanner turned with a tommy bar.', aka: ['tube wrench'], made: ['{8 × 9|10 × 11|12 × 13|14 × 15|16 × 17|18 × 19|20 × 22|24 × 27|30 × 32} mm'] },
  { name: 'T-handle socket spanner', unit: 'piece', description: 'Fixed socket on a long shaft.', aka: ['T wrench'], made: ['{8|10|12|13|14|17|19|22|24} mm'] },
  { name: 'Podger spanner', unit: 'piece', description: 'Spanner with a spike for lining up flange holes.', aka: ['spud wrench', 'scaffold spanner'], made: ['open end, {17|19|22|24|27|30|32|36} mm', 'ratchet, {17 × 19|19 × 22|19 × 24|24 × 27|24 × 30|32 × 36} mm'] },
  { name: 'Hook spanner', unit: 'piece', description: 'Turns slotted ring nuts.', aka: ['C spanner', 'hook wrench'], made: ['{25–28|30–32|34–36|40–42|45–50|52–55|58–62|68–75|80–90|95–100|110–115|120–130} mm', 'adjustable, {19–51|32–76|51–121} mm'] },
  { name: 'Face pin spanner', unit: 'piece', description: 'Adjustable two-pin spanner for gland and grinder nuts.', aka: ['grinder key', 'grinder spanner'], made: ['{10–30|20–60|40–100} mm'] },
  { name: 'Valve wheel key', unit: 'piece', description: 'Lever that hooks a stiff handwheel, sized by length.', aka: ['F key', 'F spanner', 'wheel spanner', 'valve wrench'], made: ['{steel|aluminium bronze}, {200|250|300|350|400|450|500|600|750} mm'] },
  { name: 'Pipe wrench', unit: 'piece', description: 'Toothed self-gripping wrench, sized by length.', aka: ['Stillson', 'Ridgid wrench', 'llave tubo', 'pipe spanner'], made: ['{steel|aluminium} handle, {250 mm (10")|300 mm (12")|350 mm (14")|450 mm (18")|600 mm (24")|900 mm (36")|1200 mm (48")}', 'steel handle, 200 mm (8")', 'Swedish pattern, {1"|1-1/2"|2"|3"} jaw'] },
  { name: 'Chain pipe wrench', unit: 'piece', description: 'Grips large pipe in tight places.', aka: ['chain tong'], made: ['for pipe to {2"|3"|4"|6"|8"}'] },
  { name: 'Strap wrench', unit: 'piece', description: 'Turns polished parts without marking.', aka: ['belt wrench'], made: ['to {100|150|220} mm'] },
  { name: 'Oil filter wrench', unit: 'piece', description: 'Removes spin-on filters.', aka: ['filter spanner'], made: ['{band|chain|three-jaw}'] },
  { name: 'Basin wrench', unit: 'piece', description: 'Reaches tap nuts behind a basin.', aka: ['faucet wrench'] },
  { name: 'Drum plug wrench', unit: 'piece', description: 'Opens both bungs of an oil drum.', aka: ['drum key', 'bung wrench', 'drum opener'], made: ['{steel|bronze}'] },
  { name: 'Hexagon key', unit: 'piece', description: 'L-shaped key for socket screws.', aka: ['Allen key', 'Allen wrench', 'hex wrench', 'L key', 'imbus key'], made: ['{short|long} arm, {1.5|2|2.5|3|4|5|6|7|8|10|12|14|17|19|22|24|27} mm', 'short arm, {1/16"|3/32"|1/8"|5/32"|3/16"|1/4"|5/16"|3/8"|1/2"|5/8"|3/4"}'] },
  { name: 'Hexagon key set', unit: 'set', description: 'L-keys in a holder.', aka: ['Allen key set', 'Allen wrench set', 'hex key set', 'metric Allen keys'], made: ['{short arm|long arm|ball end|T-handle|folding}, {1.5–10 mm|1/16"–3/8"}', 'long arm, 3–19 mm'] },
  { name: 'Star key set', unit: 'set', description: 'Six-lobe keys in a holder.', aka: ['Torx key set', 'Torx wrench'], made: ['{plain|tamper-proof}, T10–T50'] },
  { name: 'Single ring spanner', unit: 'piece', description: 'Heavy offset ring for machinery.', aka: ['single box wrench'], made: ['{17|19|22|24|27|30|32|36|41|46|50|55|60|65|70|75|80} mm'] },
  { name: 'Offset ring slogging spanner', unit: 'piece', description: 'Cranked hammer-struck ring for recessed nuts.', aka: ['offset striking wrench'], made: ['{27|30|32|36|41|46|50|55|60|65|70|75|80} mm'] },
  { name: 'Insulated spanner', unit: 'piece', description: 'Single-ended spanner tested to IEC 60900 for 1000 V.', aka: ['VDE wrench'], made: [`{open end|ring}, ${COMMON} mm`] },
  { name: 'Crowfoot spanner', unit: 'piece', description: 'Open end on a square drive for awkward nuts.', aka: ['crows foot wrench'], made: ['3/8" drive, {10|11|12|13|14|17|19|22|24} mm'] },
  { name: 'T-handle hexagon key', unit: 'piece', description: 'Long key with a cross grip.', aka: ['T Allen key'], made: ['{2|2.5|3|4|5|6|8|10} mm'] },
];
