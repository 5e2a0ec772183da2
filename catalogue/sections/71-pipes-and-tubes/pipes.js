const PIPE_SIZES = '{1/4" (DN8, 8A)|3/8" (DN10, 10A)|1/2" (DN15, 15A)|3/4" (DN20, 20A)|1" (DN25, 25A)|1-1/4" (DN32, 32A)|1-1/2" (DN40, 40A)|2" (DN50, 50A)|2-1/2" (DN65, 65A)|3" (DN80, 80A)|4" (DN100, 100A)|5" (DN125, 125A)|6" (DN150, 150A)|8" (DN200, 200A)|10" (DN250, 250A)|12" (DN300, 300A)}';

export default [
  { name: 'Seamless steel pipe', unit: 'length', description: 'Carbon steel pressure pipe for fuel, steam, air and sea water.', aka: ['STPG 370', 'A106 pipe', 'carbon steel pipe', 'MS pipe', 'sch 40 pipe', 'sch 80 pipe'], made: [`{black|galvanised}, schedule {40|80}, ${PIPE_SIZES}, {2|3|5.5|6} m`, 'black, schedule 160, {1/2" (DN15, 15A)|3/4" (DN20, 20A)|1" (DN25, 25A)|1-1/2" (DN40, 40A)|2" (DN50, 50A)|3" (DN80, 80A)|4" (DN100, 100A)|6" (DN150, 150A)}, {3|6} m'] },
  { name: 'Welded steel pipe', unit: 'length', description: 'Ordinary pipe for low-pressure lines, drains and handrails.', aka: ['SGP pipe', 'GI pipe', 'black iron pipe', 'gas pipe', 'handrail pipe', 'ERW pipe'], made: [`{black|galvanised}, ${PIPE_SIZES}, {3|5.5|6} m`] },
  { name: 'Stainless steel pipe', unit: 'length', description: 'Seamless pipe for chemical, fresh water and deck lines.', aka: ['SS pipe', 'SUS pipe', 'inox pipe'], made: [`{304|316L}, schedule {10|40|80}, ${PIPE_SIZES}, {3|6} m`] },
  { name: 'Copper-nickel pipe', unit: 'length', description: '90/10 alloy pipe for sea water.', aka: ['CuNi pipe', 'Cunifer', 'cupronickel pipe'], made: ['{16 × 2|25 × 2|30 × 2.5|38 × 2.5|44.5 × 2.5|57 × 2.5|76.1 × 2.5|88.9 × 2.5|108 × 3|159 × 3} mm, {3|6} m'] },
  { name: 'PVC pipe', unit: 'length', description: 'Rigid plastic pipe, sized by its outside.', aka: ['uPVC pipe', 'plastic pipe'], made: ['{PN10|PN16}, {20|25|32|40|50|63|75|90|110|160} mm, {3|5} m', 'drain, {32|40|50|75|110} mm, 3 m'] },
  { name: 'CPVC pipe', unit: 'length', description: 'Solvent-welded pipe for hot water and chemicals.', made: ['{20|25|32|40|50|63} mm, 3 m'] },
  { name: 'PPR pipe', unit: 'length', description: 'Heat-fused polypropylene pipe for domestic water.', aka: ['polypropylene pipe'], made: ['PN20, {20|25|32|40|50|63} mm, 4 m'] },
  { name: 'Polyethylene pipe', unit: 'm', description: 'Tough black pipe for cold water.', aka: ['HDPE pipe', 'PE pipe'], made: ['PN16, {20|25|32|40|50|63|90|110} mm'] },
  { name: 'Multilayer pipe', unit: 'm', description: 'Bendable plastic and aluminium pipe for cabin water.', aka: ['PEX pipe', 'PEX-AL-PEX'], made: ['{16|20|26|32} mm'] },
  { name: 'Flexible exhaust pipe', unit: 'm', description: 'Interlocked stainless tube for small engines.', aka: ['exhaust flex'], made: ['{40|50|65|80|100} mm'] },
];
