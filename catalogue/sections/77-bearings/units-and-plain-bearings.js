const UNIT_SIZES = '{201, 12|202, 15|203, 17|204, 20|205, 25|206, 30|207, 35|208, 40|209, 45|210, 50|211, 55|212, 60|213, 65|214, 70|215, 75|216, 80} mm shaft';

export default [
  { name: 'Pillow block bearing', unit: 'piece', description: 'Ball bearing in a cast-iron foot housing.', aka: ['plummer block', 'pedestal bearing'], made: [`UCP ${UNIT_SIZES}`] },
  { name: 'Flange bearing unit', unit: 'piece', description: 'Ball bearing in a square (UCF), oval (UCFL) or round (UCFC) housing.', aka: ['flanged bearing'], made: [`{UCF|UCFL|UCFC} ${UNIT_SIZES}`] },
  { name: 'Take-up bearing unit', unit: 'piece', description: 'Ball bearing in a sliding housing.', made: [`UCT ${UNIT_SIZES}`] },
  { name: 'Insert bearing', unit: 'piece', description: 'Replacement bearing for a housed unit.', aka: ['Y bearing'], made: [`UC ${UNIT_SIZES}`] },
  { name: 'Bearing adaptor sleeve', unit: 'piece', description: 'Taper sleeve with nut and washer for a tapered-bore bearing.', aka: ['adapter sleeve'], made: ['H {2|3|23}{05|06|07|08|09|10|11|12|13|15|16|17|18|20}'] },
  { name: 'Bearing lock nut', unit: 'piece', description: 'Slotted shaft nut.', aka: ['KM nut', 'AN nut'], made: ['KM {2|3|4|5|6|7|8|9|10|11|12|13|14|15|16|18|20}'] },
  { name: 'Bearing lock washer', unit: 'piece', description: 'Tabbed washer for a slotted shaft nut.', aka: ['MB washer', 'AW washer'], made: ['MB {2|3|4|5|6|7|8|9|10|11|12|13|14|15|16|18|20}'] },
  { name: 'Spherical plain bearing', unit: 'piece', description: 'Pivot bearing for hydraulic cylinder eyes.', aka: ['ball joint bearing'], made: ['GE {17|20|25|30|35|40|45|50|60|70|80|90|100} {ES|ES-2RS}'] },
  { name: 'Rod end bearing', unit: 'piece', description: 'Threaded ball joint for control linkages.', aka: ['rose joint', 'heim joint'], made: ['{male|female}, {right|left}-hand, M{6|8|10|12|16|20}'] },
  { name: 'Plain bearing bush', unit: 'piece', description: 'Sleeve bearing, sized as bore, outside and length.', aka: ['bushing', 'Oilite', 'DU bush'], made: ['sintered bronze, {10 × 16 × 16|12 × 18 × 20|16 × 22 × 20|20 × 26 × 25|25 × 32 × 30|30 × 38 × 30|40 × 50 × 40|50 × 60 × 50} mm', 'PTFE lined, {10 × 12 × 10|12 × 14 × 15|16 × 18 × 20|20 × 23 × 20|25 × 28 × 25|30 × 34 × 30|40 × 44 × 40|50 × 55 × 40} mm'] },
  { name: 'Water-lubricated shaft bearing', unit: 'piece', description: 'Fluted rubber bearing in a brass shell, for boat shafts.', aka: ['cutless bearing', 'cutlass bearing'], made: ['{25|30|35|40|45|50} mm shaft'] },
  { name: 'Bearing ball', unit: 'piece', description: 'Loose precision ball, also for check valves.', aka: ['steel ball'], made: ['{chrome steel|stainless}, {3|4|5|6|8|10|12|16|20|25} mm'] },
  { name: 'Shaft repair sleeve', unit: 'piece', description: 'Thin sleeve that covers a worn seal track.', aka: ['Speedi-Sleeve'], made: ['{20|25|30|35|40|45|50|55|60|70|80} mm'] },
  { name: 'Bearing induction heater', unit: 'piece', description: 'Warms a bearing evenly for fitting.', aka: ['bearing heater'], made: ['{110|220} V'] },
];
