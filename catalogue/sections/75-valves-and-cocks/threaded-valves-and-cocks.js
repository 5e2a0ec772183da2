const VALVE_METALS = '{brass|bronze|stainless 316}';
const VALVE_THREADS = '{3/8"|1/2"|3/4"|1"|1-1/4"|1-1/2"|2"} {BSP|NPT}';

export default [
  { name: 'Threaded globe valve', unit: 'piece', description: 'Screwed stop valve for small lines.', aka: ['screwed globe valve', 'stop cock'], made: [`${VALVE_METALS}, ${VALVE_THREADS}`] },
  { name: 'Threaded gate valve', unit: 'piece', description: 'Screwed full-bore valve with a handwheel.', aka: ['screwed gate valve', 'water valve'], made: [`${VALVE_METALS}, ${VALVE_THREADS}`, '{brass|bronze}, {2-1/2"|3"|4"} BSP'] },
  { name: 'Threaded angle valve', unit: 'piece', description: 'Screwed stop valve with its ports at 90°.', aka: ['screwed angle valve'], made: [`bronze, ${VALVE_THREADS}`] },
  { name: 'Threaded check valve', unit: 'piece', description: 'Screwed non-return valve for small lines.', aka: ['non-return valve', 'NRV', 'one way valve'], made: [`{swing|spring|lift}, ${VALVE_METALS}, ${VALVE_THREADS}`] },
  { name: 'Needle valve', unit: 'piece', description: 'Fine-control valve for gauges and sampling.', aka: ['instrument valve', 'gauge valve'], made: ['{brass|steel|stainless 316}, {1/8"|1/4"|3/8"|1/2"|3/4"|1"} {BSP|NPT}', 'stainless 316, {6|8|10|12} mm tube ends'] },
  { name: 'Foot valve', unit: 'piece', description: 'Non-return valve with a strainer, for a suction pipe.', aka: ['suction valve'], made: ['{brass|stainless 316|PVC}, {3/4"|1"|1-1/4"|1-1/2"|2"|2-1/2"|3"|4"} BSP'] },
  { name: 'Float valve', unit: 'piece', description: 'Valve closed by a ball float, for header tanks.', aka: ['ball float valve'], made: ['{brass|stainless 316}, {1/2"|3/4"|1"|1-1/4"|1-1/2"|2"} BSP'] },
  { name: 'Plug cock', unit: 'piece', description: 'Bronze taper-plug cock with a gland.', aka: ['gland cock', 'plug valve'], made: ['{two|three}-way, {1/4"|3/8"|1/2"|3/4"|1"|1-1/2"|2"} BSP'] },
  { name: 'Drain cock', unit: 'piece', description: 'Small brass cock for draining and venting.', aka: ['pet cock', 'air cock', 'drain valve'], made: ['{1/8"|1/4"|3/8"|1/2"|3/4"} BSP'] },
  { name: 'Pressure gauge cock', unit: 'piece', description: 'Isolates and vents a gauge.', aka: ['manometer cock'], made: ['{two|three}-way, {brass|stainless 316}, {1/4"|3/8"|1/2"} BSP'] },
  { name: 'Level gauge cock set', unit: 'set', description: 'Upper and lower cocks for a gauge glass.', aka: ['water gauge valve'], made: ['{bronze|steel}, {1/2" BSP|3/4" BSP|DN20|DN25}'] },
  { name: 'Indicator valve', unit: 'piece', description: 'Cylinder pressure cock for a diesel engine; state the engine type.', aka: ['indicator cock'], made: ['for {main|auxiliary} engine'] },
  { name: 'Self-closing drain valve', unit: 'piece', description: 'Sprung valve for draining water from fuel tanks.', aka: ['spring loaded drain cock', 'F7398'], made: ['{bronze|steel}, JIS 5K, {15A|20A|25A}'] },
  { name: 'Self-closing sounding cock', unit: 'piece', description: 'Weighted cock for engine-room sounding pipes.', aka: ['sounding pipe valve', 'deadweight cock'], made: ['bronze, {32A|40A|50A|65A}'] },
  { name: 'Automatic air vent', unit: 'piece', description: 'Float valve that releases air from water systems.', aka: ['air release valve'], made: ['{brass|stainless}, {3/8"|1/2"|3/4"|1"} BSP'] },
];
