const THREADS = '{M3|M4|M5|M6|M8|M10|M12|M14|M16|M18|M20|M22|M24|M27|M30|M33|M36}';
const FINISHES = '{zinc plated|stainless 304 (A2)|stainless 316 (A4)}';
const SMALL_THREADS = '{M4|M5|M6|M8|M10|M12|M16|M20}';

export default [
  { name: 'Hexagon nut', unit: 'piece', description: 'Standard full nut; metric sizes are coarse unless a pitch is given.', aka: ['hex nut', 'DIN 934', 'steel nut'], made: [`{steel class 8|steel class 10|zinc plated|stainless 304 (A2)|stainless 316 (A4)|brass}, ${THREADS}`, 'galvanised, {M8|M10|M12|M14|M16|M18|M20|M22|M24|M27|M30|M36}', 'steel class 8, {M39|M42|M48|M56|M64|M8 × 1|M10 × 1.25|M12 × 1.25|M12 × 1.5|M14 × 1.5|M16 × 1.5|M20 × 1.5|M24 × 2}', '{steel|stainless 304 (A2)}, {1/4"|5/16"|3/8"|7/16"|1/2"|5/8"|3/4"|7/8"|1"} {UNC|UNF|BSW}'] },
  { name: 'Self-locking nut', unit: 'piece', description: 'Nut with a nylon insert that resists vibration.', aka: ['Nyloc nut', 'nylock', 'nylon lock nut', 'DIN 985'], made: [`${FINISHES}, ${THREADS}`] },
  { name: 'All-metal lock nut', unit: 'piece', description: 'Prevailing-torque nut for hot places such as exhausts.', aka: ['Stover nut', 'DIN 980'], made: [`${FINISHES}, {M6|M8|M10|M12|M16|M20|M24}`] },
  { name: 'Thin hexagon nut', unit: 'piece', description: 'Half-height nut tightened against a full nut.', aka: ['jam nut', 'half nut', 'check nut', 'DIN 439'], made: [`${FINISHES}, ${THREADS}`] },
  { name: 'Wing nut', unit: 'piece', description: 'Nut tightened by hand, for ventilator covers and small hatches.', aka: ['butterfly nut', 'fly nut'], made: [`{zinc plated|stainless 304 (A2)|stainless 316 (A4)|brass}, ${SMALL_THREADS}`] },
  { name: 'Dome nut', unit: 'piece', description: 'Closed nut that protects the end of the thread.', aka: ['cap nut', 'acorn nut', 'DIN 1587'], made: [`{zinc plated|stainless 304 (A2)|stainless 316 (A4)|brass}, ${SMALL_THREADS}`] },
  { name: 'Castle nut', unit: 'piece', description: 'Slotted nut locked with a split pin.', aka: ['castellated nut', 'slotted nut', 'DIN 935'], made: ['{steel|stainless 316 (A4)}, {M8|M10|M12|M16|M20|M24|M30|M36}'] },
  { name: 'Flange nut', unit: 'piece', description: 'Nut with a serrated washer face.', aka: ['serrated nut', 'DIN 6923'], made: [`${FINISHES}, {M5|M6|M8|M10|M12|M16}`] },
  { name: 'Coupling nut', unit: 'piece', description: 'Long nut that joins two threaded rods.', aka: ['long nut', 'rod connector'], made: [`${FINISHES}, {M6|M8|M10|M12|M16|M20|M24}`] },
  { name: 'Square nut', unit: 'piece', description: 'Four-sided nut for channels and cable trays.', aka: ['DIN 557'], made: ['{zinc plated|stainless 304 (A2)}, {M5|M6|M8|M10|M12}'] },
  { name: 'Rivet nut', unit: 'piece', description: 'Threaded insert set into sheet metal from one side.', aka: ['Rivnut', 'nutsert', 'blind nut'], made: ['{aluminium|zinc plated|stainless 304 (A2)}, {M4|M5|M6|M8|M10}'] },
  { name: 'Flat washer', unit: 'piece', description: 'Plain washer that spreads the load under a nut or bolt head.', aka: ['plain washer', 'round washer', 'DIN 125'], made: [`{steel|zinc plated|stainless 304 (A2)|stainless 316 (A4)|brass}, ${THREADS}`, 'galvanised, {M8|M10|M12|M14|M16|M18|M20|M22|M24|M27|M30|M36}', `nylon, ${SMALL_THREADS}`, '{zinc plated|stainless 304 (A2)}, {1/4"|5/16"|3/8"|1/2"|5/8"|3/4"|7/8"|1"}'] },
  { name: 'Spring washer', unit: 'piece', description: 'Split washer that keeps tension under a nut.', aka: ['lock washer', 'split washer', 'Grover washer', 'DIN 127'], made: [`{steel|zinc plated|stainless 304 (A2)|stainless 316 (A4)}, ${THREADS}`, '{zinc plated|stainless 304 (A2)}, {1/4"|5/16"|3/8"|1/2"|5/8"|3/4"|7/8"|1"}'] },
  { name: 'Penny washer', unit: 'piece', description: 'Wide washer for thin sheet and oversized holes.', aka: ['fender washer', 'large washer', 'DIN 9021'], made: [`${FINISHES}, ${SMALL_THREADS}`] },
  { name: 'Toothed lock washer', unit: 'piece', description: 'Serrated washer for locking and for earth connections.', aka: ['star washer', 'shakeproof washer'], made: [`{internal|external} teeth, {zinc plated|stainless 304 (A2)}, ${SMALL_THREADS}`] },
  { name: 'Wedge locking washer', unit: 'pair', description: 'Paired cam washers for bolts under heavy vibration.', aka: ['Nord-Lock'], made: [`{coated steel|stainless 316 (A4)}, ${THREADS}`] },
  { name: 'Tab washer', unit: 'piece', description: 'Washer with a tab that is bent up against the nut.', aka: ['locking plate', 'tongued washer'], made: ['{steel|stainless 316 (A4)}, {M8|M10|M12|M16|M20|M24|M30}'] },
  { name: 'Disc spring washer', unit: 'piece', description: 'Conical washer that keeps a bolt loaded as it heats and cools.', aka: ['Belleville washer', 'conical washer'], made: [`{spring steel|stainless}, ${SMALL_THREADS}`] },
  { name: 'Taper washer', unit: 'piece', description: 'Square wedge washer for the flanges of channels and beams.', aka: ['bevel washer'], made: ['galvanised, {M10|M12|M16|M20|M24}'] },
  { name: 'Eye nut', unit: 'piece', description: 'Forged lifting eye with a female thread.', aka: ['lifting eye nut', 'ring nut', 'DIN 582'], made: ['{zinc plated|stainless 316 (A4)}, {M6|M8|M10|M12|M16|M20|M24|M30}'] },
];
