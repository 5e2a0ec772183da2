const BODIES = '{cast iron, PN16|ductile iron, PN16|ductile iron, PN25|cast steel, PN16|cast steel, PN40}';
const DN_RANGE = '{DN15|DN20|DN25|DN32|DN40|DN50|DN65|DN80|DN100|DN125|DN150|DN200|DN250|DN300}';
const DN_SMALL = '{DN15|DN20|DN25|DN32|DN40|DN50|DN65|DN80|DN100|DN125|DN150}';
const DN_LARGE = '{DN40|DN50|DN65|DN80|DN100|DN125|DN150|DN200|DN250|DN300}';
const ANSI_RANGE = '{cast steel|stainless 316}, class {150|300}, {1"|1-1/2"|2"|2-1/2"|3"|4"|6"|8"|10"|12"}';

export default [
  { name: 'DIN globe valve', unit: 'piece', description: 'Straight flanged stop valve; state bronze or stainless trim.', aka: ['stop valve', 'straight valve', 'steam valve'], made: [`${BODIES}, ${DN_RANGE}`, `{bronze, PN16|stainless 316, PN16|stainless 316, PN40}, ${DN_SMALL}`] },
  { name: 'DIN angle valve', unit: 'piece', description: 'Flanged stop valve with its ports at 90°.', aka: ['angle globe valve', 'angle stop valve'], made: [`${BODIES}, ${DN_RANGE}`, `bronze, PN16, ${DN_SMALL}`] },
  { name: 'DIN screw-down check valve', unit: 'piece', description: 'Flanged stop valve whose loose disc also prevents backflow.', aka: ['SDNR valve', 'screw down non-return valve', 'stop check valve'], made: [`{globe|angle}, ${BODIES}, ${DN_RANGE}`, `{globe|angle}, bronze, PN16, ${DN_SMALL}`] },
  { name: 'DIN gate valve', unit: 'piece', description: 'Flanged wedge valve; state the face-to-face length.', aka: ['sluice valve'], made: [`{cast iron, PN10|ductile iron, PN16|cast steel, PN16|cast steel, PN40|bronze, PN10}, ${DN_LARGE}, {rising|non-rising} stem`] },
  { name: 'DIN swing check valve', unit: 'piece', description: 'Flanged non-return valve with a hinged flap.', aka: ['flap valve', 'NRV', 'non-return valve'], made: [`{cast iron, PN16|ductile iron, PN16|cast steel, PN40|bronze, PN16|stainless 316, PN16}, ${DN_LARGE}`] },
  { name: 'DIN lift check valve', unit: 'piece', description: 'Flanged non-return valve with a sprung disc.', aka: ['NRV', 'non-return valve'], made: [`${BODIES}, ${DN_SMALL}`, `bronze, PN16, ${DN_SMALL}`] },
  { name: 'Bellows sealed globe valve', unit: 'piece', description: 'Stop valve with a leak-free stem, for steam and thermal oil.', aka: ['thermal oil valve', 'ARI Faba'], made: [`{cast iron, PN16|ductile iron, PN25|cast steel, PN40}, ${DN_SMALL}`] },
  { name: 'ANSI gate valve', unit: 'piece', description: 'Flanged wedge valve with an outside screw.', aka: ['API 600 valve', 'ASA gate valve'], made: [`${ANSI_RANGE}`] },
  { name: 'ANSI globe valve', unit: 'piece', description: 'Flanged stop valve with a bolted bonnet.', aka: ['ASA globe valve'], made: [`${ANSI_RANGE}`] },
  { name: 'ANSI swing check valve', unit: 'piece', description: 'Flanged non-return valve with a bolted cover.', aka: ['ASA check valve'], made: [`${ANSI_RANGE}`] },
  { name: 'Forged steel valve', unit: 'piece', description: 'Compact class 800 valve for steam and fuel.', aka: ['API 602 valve'], made: ['{gate|globe|check}, {socket weld|NPT}, {1/2"|3/4"|1"|1-1/4"|1-1/2"|2"}'] },
];
