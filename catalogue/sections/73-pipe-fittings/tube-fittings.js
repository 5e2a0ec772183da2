const SHAPES = '{straight union|elbow|tee|bulkhead union}';
const RING_SIZES = '{6 mm (6L)|8 mm (8L)|10 mm (10L)|12 mm (12L)|15 mm (15L)|18 mm (18L)|22 mm (22L)|28 mm (28L)|35 mm (35L)|42 mm (42L)|6 mm (6S)|8 mm (8S)|10 mm (10S)|12 mm (12S)|14 mm (14S)|16 mm (16S)|20 mm (20S)|25 mm (25S)|30 mm (30S)|38 mm (38S)}';
const STUDS = '{6 mm × 1/8"|6 mm × 1/4"|6 mm × 3/8"|8 mm × 1/8"|8 mm × 1/4"|8 mm × 3/8"|8 mm × 1/2"|10 mm × 1/4"|10 mm × 3/8"|10 mm × 1/2"|12 mm × 1/4"|12 mm × 3/8"|12 mm × 1/2"}';
const PLASTIC_SIZES = '{20|25|32|40|50|63} mm';

export default [
  { name: 'Cutting ring coupling', unit: 'piece', description: 'High-pressure 24° fitting for steel tube, to DIN 2353.', aka: ['Ermeto fitting', 'bite type union', 'hydraulic tube fitting', 'EO coupling'], made: [`${SHAPES}, {steel|stainless 316}, ${RING_SIZES}`] },
  { name: 'Cutting ring stud coupling', unit: 'piece', description: 'Connects steel tube to a threaded port.', aka: ['bite type male connector', 'Ermeto male stud'], made: [`{straight|elbow}, {steel|stainless 316}, ${STUDS} {BSP|NPT}`, '{straight|elbow}, {steel|stainless 316}, {15 mm × 1/2"|16 mm × 1/2"|18 mm × 1/2"|20 mm × 3/4"|22 mm × 3/4"|25 mm × 1"|28 mm × 1"} BSP'] },
  { name: 'Cutting ring', unit: 'piece', description: 'Spare ring that bites into the tube.', aka: ['Ermeto ring', 'bite sleeve'], made: [`{steel|stainless 316}, ${RING_SIZES}`] },
  { name: 'Cutting ring nut', unit: 'piece', description: 'Spare union nut for a 24° fitting.', aka: ['Ermeto nut'], made: [`{steel|stainless 316}, ${RING_SIZES}`] },
  { name: 'Hydraulic blanking plug', unit: 'piece', description: 'Closes an open 24° fitting or tube end.', aka: ['hydraulic cap'], made: [`{cone plug|tube cap}, ${RING_SIZES}`] },
  { name: 'Brass compression fitting', unit: 'piece', description: 'Olive fitting for copper tube.', aka: ['copper tube connector', 'ring joint', 'compression union', 'ferrule fitting'], made: [`${SHAPES}, {4 mm|6 mm|8 mm|10 mm|12 mm|15 mm|18 mm|22 mm|1/4"|3/8"|1/2"}`, `{male connector|female connector|male elbow}, ${STUDS} BSP`] },
  { name: 'Compression olive', unit: 'piece', description: 'Spare sealing ring for a compression fitting.', aka: ['brass ferrule', 'compression sleeve'], made: ['{brass|copper}, {4|6|8|10|12|15|18|22|28} mm'] },
  { name: 'Twin ferrule tube fitting', unit: 'piece', description: 'Stainless 316 fitting for instrument tube.', aka: ['Swagelok', 'A-Lok', 'double ferrule fitting'], made: ['{straight union|elbow|tee|bulkhead union|cap|ferrule set}, {6 mm|8 mm|10 mm|12 mm|1/4"|3/8"|1/2"}', `{male connector|male elbow}, ${STUDS} NPT`] },
  { name: 'Flare fitting', unit: 'piece', description: 'Brass 45° fitting for refrigeration tube.', aka: ['flare union', 'SAE flare'], made: ['{union|elbow|tee|cap}, {1/4"|3/8"|1/2"|5/8"|3/4"}'] },
  { name: 'Flare nut', unit: 'piece', description: 'Forged brass nut for flared copper tube.', made: ['{1/4"|5/16"|3/8"|1/2"|5/8"|3/4"}'] },
  { name: 'Copper solder fitting', unit: 'piece', description: 'Capillary fitting for soldered or brazed copper tube.', aka: ['copper fitting', 'brazing fitting', 'end feed fitting'], made: ['{coupling|90° elbow|45° elbow|tee|cap}, {10 mm|12 mm|15 mm|18 mm|22 mm|28 mm|35 mm|42 mm|54 mm|1/4"|3/8"|1/2"|5/8"|3/4"|7/8"|1-1/8"|1-3/8"}'] },
  { name: 'Press fitting', unit: 'piece', description: 'Crimped fitting for domestic water; state the jaw profile.', aka: ['Mapress', 'Viega'], made: ['{coupling|elbow|tee}, {copper|stainless 316}, {15|18|22|28|35|42|54} mm'] },
  { name: 'Push-in pneumatic fitting', unit: 'piece', description: 'Tool-free fitting for plastic air tube.', aka: ['one touch fitting', 'push fit connector', 'Festo fitting', 'quick air fitting'], made: ['{straight union|elbow|tee|Y piece|bulkhead union|plug}, {4|6|8|10|12|16} mm', `{male straight|male elbow|male tee|female straight}, ${STUDS}`, 'reducer, {6 × 4|8 × 6|10 × 8|12 × 10} mm'] },
  { name: 'Banjo fitting', unit: 'set', description: 'Eye with a hollow bolt and washers, for fuel and oil lines.', aka: ['banjo bolt'], made: ['M{8|10|12|14|16|18}'] },
  { name: 'PVC pipe fitting', unit: 'piece', description: 'Solvent-weld pressure fitting.', aka: ['uPVC fitting', 'plastic pipe fitting'], made: ['{90° elbow|45° elbow|tee|socket|union|cap|male adaptor|female adaptor|flange adaptor}, {20|25|32|40|50|63|75|90|110} mm'] },
  { name: 'PPR pipe fitting', unit: 'piece', description: 'Heat-fused fitting for polypropylene pipe.', aka: ['polypropylene fitting'], made: [`{90° elbow|45° elbow|tee|socket|union|cap|male adaptor|female adaptor}, ${PLASTIC_SIZES}`] },
  { name: 'Polyethylene compression fitting', unit: 'piece', description: 'Hand-tightened fitting for polyethylene pipe.', aka: ['HDPE fitting'], made: [`{coupling|elbow|tee|male adaptor}, ${PLASTIC_SIZES}`] },
];
