const WALLS = '{steel, SGP|steel, schedule 40|steel, schedule 80|stainless 304, schedule 10|stainless 304, schedule 40|stainless 316, schedule 10|stainless 316, schedule 40}';
const WELD_SIZES = '{1/2" (DN15, 15A)|3/4" (DN20, 20A)|1" (DN25, 25A)|1-1/4" (DN32, 32A)|1-1/2" (DN40, 40A)|2" (DN50, 50A)|2-1/2" (DN65, 65A)|3" (DN80, 80A)|4" (DN100, 100A)|5" (DN125, 125A)|6" (DN150, 150A)|8" (DN200, 200A)|10" (DN250, 250A)|12" (DN300, 300A)}';
const REDUCTIONS = '{3/4" × 1/2"|1" × 1/2"|1" × 3/4"|1-1/4" × 3/4"|1-1/4" × 1"|1-1/2" × 3/4"|1-1/2" × 1"|1-1/2" × 1-1/4"|2" × 1"|2" × 1-1/4"|2" × 1-1/2"|2-1/2" × 1-1/2"|2-1/2" × 2"|3" × 1-1/2"|3" × 2"|3" × 2-1/2"|4" × 2"|4" × 2-1/2"|4" × 3"|5" × 3"|5" × 4"|6" × 3"|6" × 4"|6" × 5"|8" × 4"|8" × 5"|8" × 6"|10" × 6"|10" × 8"|12" × 8"|12" × 10"}';
const FORGED = '{steel|stainless 316}, class {3000|6000}, {1/2"|3/4"|1"|1-1/4"|1-1/2"|2"}';

export default [
  { name: 'Butt weld elbow', unit: 'piece', description: 'Bevelled bend for welded pipework.', aka: ['welding elbow', 'pipe bend', 'pipe elbow', 'LR elbow'], made: [`{90° long radius|45° long radius}, ${WALLS}, ${WELD_SIZES}`, `90° short radius, ${WALLS}, {1" (DN25, 25A)|1-1/4" (DN32, 32A)|1-1/2" (DN40, 40A)|2" (DN50, 50A)|2-1/2" (DN65, 65A)|3" (DN80, 80A)|4" (DN100, 100A)|5" (DN125, 125A)|6" (DN150, 150A)|8" (DN200, 200A)|10" (DN250, 250A)|12" (DN300, 300A)}`] },
  { name: 'Butt weld return bend', unit: 'piece', description: '180° bend for heating coils.', aka: ['U bend'], made: ['{steel, schedule 80|stainless 316, schedule 40}, {1"|1-1/4"|1-1/2"|2"}'] },
  { name: 'Butt weld tee', unit: 'piece', description: 'Branch fitting for welded pipework.', aka: ['welding tee', 'T piece', 'pipe tee'], made: [`equal, ${WALLS}, ${WELD_SIZES}`, `reducing, ${WALLS}, ${REDUCTIONS}`] },
  { name: 'Butt weld reducer', unit: 'piece', description: 'Cone that joins two pipe sizes.', aka: ['welding reducer', 'pipe reducer'], made: [`{concentric|eccentric}, ${WALLS}, ${REDUCTIONS}`] },
  { name: 'Butt weld cap', unit: 'piece', description: 'Dished end that closes a pipe.', aka: ['welding cap', 'pipe end cap'], made: [`${WALLS}, ${WELD_SIZES}`] },
  { name: 'Stub end', unit: 'piece', description: 'Welded collar for a loose backing flange.', aka: ['lap joint collar'], made: [`{stainless 304|stainless 316}, schedule {10|40}, ${WELD_SIZES}`] },
  { name: 'Socket weld elbow', unit: 'piece', description: 'Forged bend for small pressure pipe.', aka: ['SW elbow'], made: [`{90°|45°}, ${FORGED}`] },
  { name: 'Socket weld tee', unit: 'piece', description: 'Forged branch for small pressure pipe.', aka: ['SW tee'], made: [`${FORGED}`] },
  { name: 'Socket weld coupling', unit: 'piece', description: 'Forged sleeve that joins small pressure pipe.', aka: ['welding socket', 'welding boss'], made: [`{full|half}, ${FORGED}`] },
  { name: 'Socket weld union', unit: 'piece', description: 'Forged joint that can be taken apart.', aka: ['SW union'], made: [`${FORGED}`] },
  { name: 'Branch outlet', unit: 'piece', description: 'Forged boss welded on a main pipe; state the run size.', aka: ['Weldolet', 'Threadolet', 'Sockolet'], made: [`{threaded|socket weld}, ${FORGED}`] },
  { name: 'Pipe welding sleeve', unit: 'piece', description: 'Steel sleeve fillet welded over two pipe ends.', aka: ['sleeve joint'], made: [`${WELD_SIZES}`] },
];
