const OUTSIDES = '{15A (1/2", 21.7 mm)|20A (3/4", 27.2 mm)|25A (1", 34 mm)|32A (1-1/4", 42.7 mm)|40A (1-1/2", 48.6 mm)|50A (2", 60.5 mm)|65A (2-1/2", 76.3 mm)|80A (3", 89.1 mm)|100A (4", 114.3 mm)|125A (5", 139.8 mm)|150A (6", 165.2 mm)|200A (8", 216.3 mm)|250A (10", 267.4 mm)|300A (12", 318.5 mm)|DN25 (33.7 mm)|DN32 (42.4 mm)|DN40 (48.3 mm)|DN50 (60.3 mm)|DN65 (76.1 mm)|DN80 (88.9 mm)|DN100 (114.3 mm)|DN125 (139.7 mm)|DN150 (168.3 mm)|DN200 (219.1 mm)|DN250 (273 mm)|DN300 (323.9 mm)}';
const JOINT_FLANGES = '{JIS 10K, 40A|JIS 10K, 50A|JIS 10K, 65A|JIS 10K, 80A|JIS 10K, 100A|JIS 10K, 125A|JIS 10K, 150A|JIS 10K, 200A|JIS 10K, 250A|JIS 10K, 300A|PN16, DN40|PN16, DN50|PN16, DN65|PN16, DN80|PN16, DN100|PN16, DN125|PN16, DN150|PN16, DN200|PN16, DN250|PN16, DN300}';

export default [
  { name: 'Pipe repair clamp', unit: 'piece', description: 'Stainless band with a rubber lining that seals a holed pipe.', aka: ['leak clamp', 'pipe leak repair band', 'repair coupling'], made: [`{EPDM|nitrile}, ${OUTSIDES}`] },
  { name: 'Slip-on pipe coupling', unit: 'piece', description: 'Stainless coupling that joins plain pipe ends without welding.', aka: ['Straub coupling', 'Teekay coupling', 'Norma coupling', 'grip coupling'], made: [`{grip|flexible}, {EPDM|nitrile}, ${OUTSIDES}`] },
  { name: 'Sleeve expansion coupling', unit: 'piece', description: 'Bolted sliding joint for long deck lines.', aka: ['Dresser coupling', 'Viking Johnson'], made: ['{50A|65A|80A|100A|125A|150A|200A|250A|300A|350A|400A}'] },
  { name: 'Sleeve expansion coupling seal', unit: 'piece', description: 'Spare nitrile wedge ring.', aka: ['Dresser coupling packing'], made: ['{50A|65A|80A|100A|125A|150A|200A|250A|300A|350A|400A}'] },
  { name: 'Grooved pipe coupling', unit: 'piece', description: 'Two-piece clamp for grooved pipe ends.', aka: ['Victaulic'], made: ['{1-1/2"|2"|2-1/2"|3"|4"|6"|8"}'] },
  { name: 'Rubber expansion joint', unit: 'piece', description: 'Flanged bellows that absorbs pump vibration.', aka: ['rubber bellows', 'rubber compensator', 'flexible joint'], made: [`{EPDM|nitrile}, ${JOINT_FLANGES}`] },
  { name: 'Metal expansion joint', unit: 'piece', description: 'Flanged stainless bellows for hot lines; state the length.', aka: ['steel bellows', 'steam compensator', 'exhaust bellows'], made: [`${JOINT_FLANGES}`] },
  { name: 'Pipe support clamp', unit: 'piece', description: 'Two-piece clip that carries a pipe.', aka: ['pipe clip', 'pipe hanger', 'pipe clamp', 'pipe bracket'], made: ['{galvanised|rubber lined|stainless 316}, {1/2"|3/4"|1"|1-1/4"|1-1/2"|2"|2-1/2"|3"|4"|6"}'] },
  { name: 'Hydraulic tube clamp', unit: 'piece', description: 'Polypropylene block with a weld plate and cover.', aka: ['Stauff clamp'], made: ['{single|twin}, {6|8|10|12|15|16|18|20|22|25|28|30|35|38|42} mm'] },
  { name: 'Sight flow glass', unit: 'piece', description: 'Window fitting that shows flow in a line.', aka: ['flow indicator', 'sight glass'], made: ['{DN15|DN20|DN25|DN40|DN50}'] },
];
