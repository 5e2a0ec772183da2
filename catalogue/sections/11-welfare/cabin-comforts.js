export default [
  { name: 'Ashtray', unit: 'piece', description: 'Non-combustible, for designated smoking rooms.', aka: ['ash tray'], made: ['{self-closing stainless|glass|wall-mounted}'] },
  { name: 'Wall clock', unit: 'piece', description: 'Battery quartz clock for cabins and messes.', aka: ['cabin clock'], made: ['{250|300} mm'] },
  { name: 'Alarm clock', unit: 'piece', description: 'Battery clock for the bunk side.', made: ['{analogue|digital}'] },
  { name: 'Cabin fan', unit: 'piece', description: 'Oscillating fan with a guard.', aka: ['electric fan', 'table fan', 'stand fan'], made: ['{desk|wall|pedestal}, {300|400} mm, {110|220} V'] },
  { name: 'Portable air conditioner', unit: 'piece', description: 'Wheeled unit with an exhaust hose.', aka: ['aircon', 'AC unit'], made: ['{9000|12000} BTU, 220 V'] },
  { name: 'Dehumidifier', unit: 'piece', description: 'Portable compressor unit for stores and cabins.', made: ['{12|20|50} l a day, 220 V'] },
  { name: 'Room heater', unit: 'piece', description: 'Portable electric heater with a tip-over switch.', aka: ['electric heater', 'cabin heater', 'space heater'], made: ['{oil-filled radiator|fan|convector}, {1|2} kW, 220 V'] },
  { name: 'Hair dryer', unit: 'piece', description: 'Hand-held, with two heat settings.', aka: ['blow dryer'], made: ['{110|220} V'] },
];
