const COARSE = '{M2 × 0.4|M2.5 × 0.45|M3 × 0.5|M4 × 0.7|M5 × 0.8|M6 × 1|M8 × 1.25|M10 × 1.5|M12 × 1.75|M14 × 2|M16 × 2|M18 × 2.5|M20 × 2.5|M22 × 2.5|M24 × 3|M27 × 3|M30 × 3.5|M33 × 3.5|M36 × 4|M42 × 4.5}';
const FINE = '{M6 × 0.75|M8 × 1|M10 × 1|M10 × 1.25|M12 × 1|M12 × 1.25|M12 × 1.5|M14 × 1.25|M14 × 1.5|M16 × 1.5|M18 × 1.5|M20 × 1.5|M22 × 1.5|M24 × 1.5|M24 × 2|M27 × 2|M30 × 1.5|M30 × 2} fine';
const INCH_THREADS = '{1/4"|5/16"|3/8"|7/16"|1/2"|9/16"|5/8"|3/4"|7/8"|1"} {UNC|UNF|BSW}';
const PIPE_THREADS = '{1/8"|1/4"|3/8"|1/2"|3/4"|1"|1-1/4"|1-1/2"|2"} {BSPP (G)|BSPT (PT)|NPT}';

export default [
  { name: 'Hand tap', unit: 'set', description: 'Starting and finishing taps for cutting one inside thread.', aka: ['thread tap', 'threading tap', 'screw tap', 'tap set'], made: [`{HSS|HSS cobalt}, ${COARSE}`, `HSS, ${FINE}`, `HSS, ${INCH_THREADS}`] },
  { name: 'Machine tap', unit: 'piece', description: 'HSS tap that cuts a full thread in one pass.', aka: ['gun tap'], made: [`{spiral point|spiral flute}, ${COARSE}`] },
  { name: 'Pipe tap', unit: 'piece', description: 'Tap for pipe threads in sockets and plugs.', aka: ['gas tap'], made: [`${PIPE_THREADS}`] },
  { name: 'Round threading die', unit: 'piece', description: 'HSS die for cutting an outside thread.', aka: ['thread die', 'button die', 'split die', 'screw die'], made: [`${COARSE}`, `${FINE}`, `${INCH_THREADS}`, `${PIPE_THREADS}`] },
  { name: 'Hexagon die nut', unit: 'piece', description: 'Die turned with a spanner to clean a damaged thread.', aka: ['rethreading die', 'thread chaser nut'], made: ['M{6|8|10|12|14|16|18|20|22|24|27|30|36}', `${INCH_THREADS}`] },
  { name: 'Tap and die set', unit: 'set', description: 'Taps, dies, wrenches and stocks in a case.', aka: ['threading set', 'screw plate set', 'thread cutting set', 'metric tap and die set'], made: ['{M3–M12|M3–M20|M6–M24|M6–M30|metric fine M6–M24|UNC 1/4"–1"|UNF 1/4"–1"|BSW 1/4"–1"|BSP 1/8"–1"|NPT 1/8"–1"}'] },
  { name: 'Tap wrench', unit: 'piece', description: 'Handle for hand taps and reamers.', aka: ['tap handle', 'tap holder', 'adjustable tap wrench'], made: ['bar type, {M1–M8|M3–M12|M5–M20|M11–M27|M13–M32}', 'ratchet T type, {M3–M8|M5–M12}'] },
  { name: 'Die stock', unit: 'piece', description: 'Two-handled holder for round dies.', aka: ['die holder', 'die handle'], made: ['for {20|25|30|38|45|55|65} mm dies'] },
  { name: 'Pipe threading chaser set', unit: 'set', description: 'Four replacement dies for a pipe threader; state its maker.', aka: ['pipe threader dies', 'Ridgid dies'], made: ['{BSPT|NPT}, {1/4"|3/8"|1/2"|3/4"|1"|1-1/4"|1-1/2"|2"}'] },
  { name: 'Thread repair kit', unit: 'kit', description: 'Drill, tap, tool and wire inserts for a stripped thread.', aka: ['Helicoil kit', 'Recoil kit'], made: ['{M5|M6|M8|M10|M12|M14|M16|M20|M5–M12}'] },
  { name: 'Thread restoring file', unit: 'piece', description: 'Square file with eight pitches for dressing bruised threads.', aka: ['thread file'], made: ['{metric|UN|Whitworth}'] },
];
