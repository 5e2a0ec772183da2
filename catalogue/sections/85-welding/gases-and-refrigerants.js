const SUPPLY = '{refill on exchange|with new cylinder}';

export default [
  { name: 'Oxygen gas', unit: 'cylinder', description: 'Industrial oxygen for cutting and welding, not for breathing.', aka: ['oxygen cylinder', 'oxygen bottle', 'O2'], made: [`{5|10|40|50} l, ${SUPPLY}`] },
  { name: 'Acetylene gas', unit: 'cylinder', description: 'Dissolved fuel gas; store and use it upright.', aka: ['acetylene cylinder', 'acetylene bottle', 'C2H2', 'DA gas'], made: [`{5|10|40|50} l, ${SUPPLY}`] },
  { name: 'Argon gas', unit: 'cylinder', description: 'Shielding gas for TIG and MIG welding.', aka: ['argon cylinder', 'argon bottle'], made: [`{pure|with 20% carbon dioxide}, {10|40|50} l, ${SUPPLY}`] },
  { name: 'Nitrogen gas', unit: 'cylinder', description: 'Dry gas for purging, leak tests and accumulators.', aka: ['nitrogen cylinder', 'nitrogen bottle', 'N2'], made: [`{10|40|50} l, ${SUPPLY}`] },
  { name: 'Carbon dioxide gas', unit: 'cylinder', description: 'Shielding gas for MAG welding.', aka: ['CO2 welding gas'], made: [`{9|27|45} kg, ${SUPPLY}`] },
  { name: 'Propane gas', unit: 'cylinder', description: 'Fuel gas for heating and cutting.', aka: ['LPG cylinder'], made: [`{11|19|47} kg, ${SUPPLY}`] },
  { name: 'Fuel gas cartridge', unit: 'can', description: 'Disposable cartridge for a blow torch.', aka: ['MAPP gas', 'butane canister'], made: ['{butane, 190 g|butane, 227 g|MAP gas, 400 g}'] },
  { name: 'Refrigerant gas', unit: 'cylinder', description: 'Refrigerant for provision and air conditioning plant; local rules limit which may be sold.', aka: ['Freon', 'Unicool', 'AC gas', 'refrigeration gas'], made: ['{R134a|R404A|R407C|R407F|R410A|R417A|R422D|R448A|R449A|R452A|R507|R513A|R22}, {10|45} kg', '{R134a, 13.6|R134a, 57|R404A, 10.9|R407C, 11.3|R407C, 52|R410A, 11.3|R507, 11.3|R22, 13.6|R32, 9} kg', '{R600a, 420|R290, 370} g'] },
  { name: 'Refrigerant recovery cylinder', unit: 'cylinder', description: 'Empty two-port cylinder for recovered refrigerant.', aka: ['Freon recovery bottle'], made: ['{12|27|56} l'] },
  { name: 'Refrigerant recovery unit', unit: 'piece', description: 'Portable machine that empties a plant into a cylinder.', aka: ['Freon recovery machine'], made: ['{110|220} V'] },
  { name: 'Refrigeration vacuum pump', unit: 'piece', description: 'Two-stage pump that dries a plant before charging.', made: ['{42|85|170} l/min, {110|220} V'] },
  { name: 'Refrigeration manifold gauge set', unit: 'set', description: 'High and low gauges with three hoses.', aka: ['charging manifold', 'Freon gauge'], made: ['{R134a, R404A and R407C|R410A and R32|digital}'] },
  { name: 'Refrigerant charging hose', unit: 'set', description: 'Red, blue and yellow service hoses.', aka: ['Freon hose'], made: ['{1/4"|5/16"} SAE, {0.9|1.5|3} m'] },
  { name: 'Refrigerant leak detector', unit: 'piece', description: 'Finds leaks in refrigeration plant.', aka: ['Freon detector', 'halogen leak detector'], made: ['{electronic|UV lamp and dye}'] },
  { name: 'Refrigerant charging scale', unit: 'piece', description: 'Digital platform for weighing a charge.', made: ['{50|100} kg'] },
];
