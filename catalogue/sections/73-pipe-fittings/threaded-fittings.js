const METALS = '{galvanised, BSP|black iron, BSP|brass, BSP|bronze, BSP|stainless 304, BSP|stainless 316, BSP|galvanised, NPT|brass, NPT|stainless 316, NPT|forged steel class 3000, NPT}';
const SCREWED = '{1/8"|1/4"|3/8"|1/2"|3/4"|1"|1-1/4"|1-1/2"|2"}';
const LARGE_SCREWED = '{galvanised|black iron|stainless 316}, BSP, {2-1/2"|3"|4"}';
const STEPS = '{1/4" × 1/8"|3/8" × 1/4"|1/2" × 1/4"|1/2" × 3/8"|3/4" × 3/8"|3/4" × 1/2"|1" × 1/2"|1" × 3/4"|1-1/4" × 3/4"|1-1/4" × 1"|1-1/2" × 3/4"|1-1/2" × 1"|1-1/2" × 1-1/4"|2" × 1"|2" × 1-1/4"|2" × 1-1/2"}';

export default [
  { name: 'Threaded elbow', unit: 'piece', description: 'Screwed bend with two female ends.', aka: ['screwed elbow', 'pipe elbow', 'GI elbow', 'malleable elbow'], made: [`{90°|45°}, ${METALS}, ${SCREWED}`, `90°, ${LARGE_SCREWED}`] },
  { name: 'Street elbow', unit: 'piece', description: 'Screwed 90° bend with one male and one female end.', aka: ['male female elbow'], made: [`${METALS}, ${SCREWED}`] },
  { name: 'Threaded tee', unit: 'piece', description: 'Screwed branch with three female ends.', aka: ['screwed tee', 'pipe tee', 'GI tee', 'T joint', 'malleable tee'], made: [`equal, ${METALS}, ${SCREWED}`, `equal, ${LARGE_SCREWED}`, `reducing, {galvanised|black iron|stainless 316}, BSP, ${STEPS}`] },
  { name: 'Threaded cross', unit: 'piece', description: 'Screwed four-way fitting.', aka: ['pipe cross'], made: [`{galvanised|brass|stainless 316}, BSP, ${SCREWED}`] },
  { name: 'Threaded socket', unit: 'piece', description: 'Female sleeve that joins two screwed pipes.', aka: ['pipe coupling', 'pipe socket', 'GI coupling', 'muff', 'malleable socket'], made: [`${METALS}, ${SCREWED}`, `${LARGE_SCREWED}`] },
  { name: 'Reducing socket', unit: 'piece', description: 'Female sleeve that joins two sizes of screwed pipe.', aka: ['bell reducer', 'reducing coupling'], made: [`${METALS}, ${STEPS}`] },
  { name: 'Threaded union', unit: 'piece', description: 'Three-piece screwed joint that can be taken apart.', aka: ['pipe union', 'GI union', 'union coupling', 'malleable union'], made: [`cone seat, ${METALS}, ${SCREWED}`, `cone seat, ${LARGE_SCREWED}`, '{flat seat|male and female}, {galvanised|brass|stainless 316}, BSP, {1/4"|3/8"|1/2"|3/4"|1"|1-1/4"|1-1/2"|2"}'] },
  { name: 'Hexagon nipple', unit: 'piece', description: 'Short fitting with two male ends.', aka: ['hex nipple', 'double nipple', 'male connector'], made: [`${METALS}, ${SCREWED}`, `${LARGE_SCREWED}`] },
  { name: 'Reducing nipple', unit: 'piece', description: 'Fitting with male ends of two sizes.', aka: ['reducing hex nipple'], made: [`${METALS}, ${STEPS}`] },
  { name: 'Barrel nipple', unit: 'piece', description: 'Short pipe threaded at both ends.', aka: ['pipe nipple', 'long nipple', 'GI nipple'], made: [`{galvanised|black steel|stainless 316}, {BSP|NPT}, ${SCREWED} × {60|80|100|150|200} mm`] },
  { name: 'Welding nipple', unit: 'piece', description: 'Short pipe threaded at one end.', aka: ['half nipple'], made: [`{steel|stainless 316}, BSP, ${SCREWED}`] },
  { name: 'Reducing bush', unit: 'piece', description: 'Male and female fitting that reduces a threaded port.', aka: ['hex bushing', 'reducer bushing', 'pipe bushing'], made: [`${METALS}, ${STEPS}`] },
  { name: 'Threaded plug', unit: 'piece', description: 'Male plug for a screwed port.', aka: ['pipe plug', 'drain plug', 'blanking plug'], made: [`{square|hexagon} head, ${METALS}, ${SCREWED}`, `hexagon socket, {steel|brass|stainless 316}, {BSP|NPT}, ${SCREWED}`] },
  { name: 'Threaded cap', unit: 'piece', description: 'Female cap for a screwed pipe end.', aka: ['pipe cap', 'end cap'], made: [`${METALS}, ${SCREWED}`, `${LARGE_SCREWED}`] },
  { name: 'Pipe back nut', unit: 'piece', description: 'Thin nut for tank connectors and long screws.', aka: ['pipe lock nut'], made: [`{galvanised|brass|stainless 316}, BSP, ${SCREWED}`] },
  { name: 'Thread adaptor', unit: 'piece', description: 'Joins British and American pipe threads.', aka: ['BSP NPT adapter', 'gauge adapter'], made: ['{steel|brass|stainless 316}, {BSP male to NPT female|NPT male to BSP female}, {1/8"|1/4"|3/8"|1/2"|3/4"|1"}'] },
];
