const SECTIONS = '{3|4|5|6|6.5|8|9.5|10|11|12|12.5|14|16|18|19|20|22|25} mm';

export default [
  { name: 'Graphite gland packing', unit: 'm', description: 'Braided expanded graphite for steam valves and hot pumps.', aka: ['valve packing', 'steam packing', 'Grafoil', 'stuffing box packing'], made: [`{plain|Inconel wire reinforced}, ${SECTIONS}`] },
  { name: 'PTFE gland packing', unit: 'm', description: 'Square braided packing for water, chemical and cargo pumps.', aka: ['Teflon packing', 'pump packing', 'GFO'], made: [`{pure white|lubricated|graphite filled}, ${SECTIONS}`] },
  { name: 'Aramid gland packing', unit: 'm', description: 'Hard-wearing packing for pumps that handle sand and sludge.', aka: ['Kevlar packing', 'zebra packing'], made: [`{PTFE impregnated|with graphite PTFE faces}, ${SECTIONS}`] },
  { name: 'Greased cotton gland packing', unit: 'm', description: 'Soft packing for cold-water pumps and valves.', aka: ['tallow packing', 'grease packing'], made: [`${SECTIONS}`] },
  { name: 'Ramie gland packing', unit: 'm', description: 'PTFE-impregnated fibre packing for stern glands and rudder stocks.', aka: ['flax packing', 'stern tube packing'], made: [`${SECTIONS}`, '{28|32|38} mm'] },
  { name: 'Carbon fibre gland packing', unit: 'm', description: 'Packing for boiler feed pumps and high-pressure valves.', aka: ['carbon packing'], made: [`${SECTIONS}`] },
  { name: 'Glass fibre rope', unit: 'm', description: 'Heat-resistant seal for boiler and incinerator doors.', aka: ['fiberglass rope packing', 'asbestos rope substitute'], made: ['{round|square}, {6|8|10|12|15|20|25|30} mm'] },
  { name: 'Ceramic fibre rope', unit: 'm', description: 'Seal for furnace doors and exhaust joints.', aka: ['furnace door packing'], made: ['{round|square}, {6|10|12|15|20|25|30|40} mm'] },
  { name: 'Tank lid packing', unit: 'm', description: 'Rubber-cored packing wrapped in PTFE for cargo tank hatches.', aka: ['tank hatch packing'], made: ['{20 × 20|25 × 25|30 × 20|30 × 30|40 × 25|40 × 40} mm'] },
  { name: 'Porthole rubber packing', unit: 'm', description: 'Square rubber strip for side scuttles and windows.', aka: ['window seal', 'square rubber cord'], made: ['{6 × 6|8 × 8|10 × 10|12 × 12|15 × 15} mm'] },
  { name: 'Self-adhesive sponge strip', unit: 'roll', description: 'Foam sealing tape for panels and doors.', aka: ['weather strip', 'foam gasket tape'], made: ['{10|20|25|50} × {3|5|10} mm, 10 m'] },
];
