const SHEETS = '{1000 × 1000|1000 × 2000|1220 × 2440} mm';
const SMALL_SHEETS = '{500 × 500|1000 × 1000|1000 × 2000} mm';

export default [
  { name: 'Mild steel plate', unit: 'sheet', description: 'Hot-rolled plate for general fabrication.', aka: ['MS plate', 'steel sheet', 'iron plate', 'SS400 plate', 'S235 plate', 'black steel plate'], made: [`{1|1.5|2|2.5|3|4|4.5|5|6|8|9|10|12|15|16|20|25} mm, ${SHEETS}`, '{3|4|5|6|8|10|12|15|20} mm, 1500 × 3000 mm'] },
  { name: 'Shipbuilding steel plate', unit: 'sheet', description: 'Hull plate with a class certificate; name the society.', aka: ['class plate', 'marine steel plate', 'hull plate'], made: ['grade {A|AH36}, {6|8|10|12|14|15|16|18|20|25} mm, {1000 × 2000|1500 × 3000|2000 × 6000} mm'] },
  { name: 'Galvanised steel sheet', unit: 'sheet', description: 'Zinc-coated sheet for ducts, trays and cladding.', aka: ['GI sheet', 'zinc sheet', 'galvanized iron plate'], made: [`{0.3|0.4|0.5|0.6|0.8|1|1.2|1.5|2|3} mm, ${SHEETS}`] },
  { name: 'Stainless steel sheet', unit: 'sheet', description: 'Corrosion-resistant sheet and plate.', aka: ['SS plate', 'inox sheet', 'SUS plate', 'stainless plate'], made: [`{304|316}, {0.5|0.8|1|1.2|1.5|2|3|4|5|6|8|10|12} mm, ${SHEETS}`] },
  { name: 'Chequer plate', unit: 'sheet', description: 'Raised-pattern plate for floors and steps.', aka: ['checkered plate', 'checker plate', 'floor plate', 'tread plate', 'diamond plate'], made: ['{steel|galvanised|aluminium|stainless 304}, {3|4|4.5|5|6} mm, {1000 × 2000|1220 × 2440} mm'] },
  { name: 'Aluminium sheet', unit: 'sheet', description: 'Light sheet; alloy 5083 withstands sea water.', aka: ['aluminum plate'], made: [`{1050|5052}, {0.5|0.8|1|1.5|2|3} mm, ${SHEETS}`, `5083, {3|4|5|6|8|10} mm, ${SHEETS}`] },
  { name: 'Brass sheet', unit: 'sheet', description: 'Half-hard sheet for plates, shims and liners.', aka: ['brass plate'], made: [`{0.5|0.8|1|1.5|2|3|4|5|6|10} mm, ${SMALL_SHEETS}`] },
  { name: 'Copper sheet', unit: 'sheet', description: 'Soft sheet for gaskets and electrical work.', aka: ['copper plate'], made: [`{0.3|0.5|0.8|1|1.5|2|3|4|5} mm, ${SMALL_SHEETS}`] },
  { name: 'Lead sheet', unit: 'sheet', description: 'Soft sheet for vice jaws and packing.', aka: ['lead plate'], made: ['{1|2|3|5} mm, 1000 × 1000 mm'] },
  { name: 'Tinplate sheet', unit: 'sheet', description: 'Thin tinned steel for trays and templates.', aka: ['tin sheet'], made: ['{0.3|0.5} mm'] },
  { name: 'Perforated sheet', unit: 'sheet', description: 'Punched sheet of 1000 × 2000 mm, for strainer baskets and guards.', aka: ['punching plate', 'strainer plate', 'perforated plate'], made: ['{steel|stainless 304|stainless 316}, {1|1.5|2} mm thick, {2|3|4|5|6|8|10} mm holes'] },
  { name: 'Expanded metal', unit: 'sheet', description: 'Diamond mesh for guards and walkways.', aka: ['expanded mesh'], made: ['{steel|galvanised|stainless 304}, {1.5|3|4.5} mm, 1220 × 2440 mm'] },
  { name: 'Floor grating', unit: 'sheet', description: 'Open panel for walkways and platforms.', aka: ['walkway grating', 'FRP grating'], made: ['{galvanised steel|GRP}, {25|30|38} mm deep, {1000 × 1000|1000 × 2000} mm'] },
  { name: 'Shim stock', unit: 'roll', description: 'Precision foil for aligning machinery.', aka: ['shim plate', 'shim sheet', 'liner sheet'], made: ['{brass|steel|stainless|copper}, {0.025|0.05|0.1|0.15|0.2|0.25|0.3|0.4|0.5} mm, 150 mm × 2.5 m'] },
  { name: 'Shim stock assortment', unit: 'set', description: 'Sheets of precision foil in mixed thicknesses.', made: ['{brass|steel|stainless}'] },
  { name: 'Slotted shim set', unit: 'set', description: 'Pre-cut stainless shims of mixed thickness for motor feet.', aka: ['alignment shims', 'assorted shims'], made: ['{50 × 50|75 × 75|100 × 100} mm'] },
  { name: 'Woven wire mesh', unit: 'm', description: 'Gauze 1 m wide for strainers and vent flame screens.', aka: ['wire gauze', 'wire net', 'flame screen mesh', 'filter mesh', 'wire cloth', 'strainer mesh'], made: ['{stainless 304|stainless 316|brass|copper}, {10|16|20|24|30|40|50|60|80|100|120|150|200} mesh'] },
  { name: 'Welded wire mesh', unit: 'm', description: 'Square mesh 1 m wide for guards and ventilator screens.', aka: ['rat screen', 'wire netting'], made: ['{galvanised|stainless 304}, {6|13|25|50} mm opening'] },
  { name: 'Clear plastic sheet', unit: 'sheet', description: 'Transparent sheet for guards and covers.', aka: ['Perspex', 'Plexiglass', 'Lexan'], made: [`{acrylic|polycarbonate}, {2|3|4|5|6|8|10} mm, ${SHEETS}`] },
  { name: 'Engineering plastic sheet', unit: 'sheet', description: 'Machinable sheet for wear pads and insulation.', aka: ['Bakelite sheet', 'Tufnol', 'textolite'], made: ['{nylon|acetal|UHMW polyethylene|phenolic laminate}, {3|5|10|15|20|30} mm, 1000 × 1000 mm'] },
  { name: 'Sacrificial anode', unit: 'piece', description: 'Cast anode that protects hulls, tanks and sea chests.', aka: ['zinc anode', 'zinc block', 'hull anode', 'anti-corrosion zinc'], made: ['{zinc|aluminium}, {weld-on|bolt-on}, {1|2|3|5|8|10|15|20|25} kg'] },
  { name: 'Zinc pencil anode', unit: 'piece', description: 'Threaded rod anode for coolers and condensers.', aka: ['cooler anode', 'engine zinc'], made: ['{10|13|16|19|25} mm × {50|75|100} mm'] },
  { name: 'Zinc plate', unit: 'sheet', description: 'Pure zinc cut on board into anodes for strainers and coolers.', made: ['{10|20|25|30} mm, 150 × 300 mm'] },
];
