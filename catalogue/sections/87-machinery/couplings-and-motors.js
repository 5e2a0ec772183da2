const JAW_SIZES = '{size 19|size 24|size 28|size 38|size 42|size 48|size 55|size 65|size 75|L075|L095|L100|L110|L150}';

export default [
  { name: 'Jaw coupling', unit: 'set', description: 'Two pilot-bored hubs with a flexible spider.', aka: ['flexible shaft coupling', 'Rotex', 'Lovejoy'], made: [`${JAW_SIZES}`] },
  { name: 'Coupling spider', unit: 'piece', description: 'Flexible insert for a jaw coupling.', aka: ['coupling rubber', 'coupling element', 'rubber star'], made: [`${JAW_SIZES}`] },
  { name: 'Coupling bolt with rubber bush', unit: 'set', description: 'Pin, bush and nut for a flanged flexible coupling.', aka: ['coupling pin', 'FCL bolt', 'coupling rubber ring'], made: ['{8|10|14|20|25|28} mm pin'] },
  { name: 'Tyre coupling element', unit: 'piece', description: 'Rubber tyre for a flexible coupling.', aka: ['Fenaflex'], made: ['F{40|50|60|70|80|90|100}'] },
  { name: 'Anti-vibration mount', unit: 'piece', description: 'Rubber bobbin with threaded ends.', aka: ['vibration damper', 'rubber mount', 'shock mount'], made: ['{male and male|male and female}, {20 × 20 mm, M6|30 × 20 mm, M8|40 × 30 mm, M8|50 × 40 mm, M10|75 × 50 mm, M12|100 × 55 mm, M16}'] },
  { name: 'Winch brake lining', unit: 'm', description: 'Woven non-asbestos lining for windlass and mooring winch bands.', aka: ['brake band lining', 'windlass brake liner', 'Ferodo'], made: ['{80|100|120|150|200} × {10|12|16} mm'] },
  { name: 'Three-phase electric motor', unit: 'piece', description: 'IP55 induction motor for 380–440 V, 50 or 60 Hz; state the frame size.', aka: ['induction motor', 'pump motor', 'fan motor'], made: ['{0.37|0.55|0.75|1.1|1.5|2.2|3|3.7|4|5.5|7.5|11|15|18.5|22} kW, {2|4|6} pole, {foot|flange} mounted'] },
  { name: 'Single-phase electric motor', unit: 'piece', description: 'Capacitor motor for small machines.', made: ['220 V, {0.18|0.37|0.55|0.75|1.1|1.5} kW, {2|4} pole'] },
  { name: 'Motor cooling fan', unit: 'piece', description: 'Plastic fan for the end of a motor shaft; state the bore.', aka: ['motor fan blade'], made: ['frame {63|71|80|90|100|112|132|160|180}'] },
  { name: 'Pneumatic cylinder', unit: 'piece', description: 'Double-acting air cylinder to ISO 15552.', aka: ['air cylinder'], made: ['{32|40|50|63|80|100} mm bore, {50|100|150|200|300} mm stroke'] },
  { name: 'Hydraulic accumulator bladder', unit: 'piece', description: 'Nitrile bladder with its gas valve.', made: ['{1|2.5|4|10|20|32|50} l'] },
  { name: 'Compression spring', unit: 'piece', description: 'Stainless coil spring, sized as wire, outside and length.', aka: ['coil spring'], made: ['{0.8 × 8 × 30|1 × 10 × 40|1.2 × 12 × 50|1.6 × 16 × 60|2 × 20 × 80|3 × 30 × 100} mm'] },
];
