const FUELS = '{acetylene|propane}';

export default [
  { name: 'Gas welding and cutting set', unit: 'set', description: 'Shank, cutting attachment, tips and spanner in a case.', aka: ['oxy-acetylene kit', 'gas cutting set', 'Unitor Combi'], made: [`oxygen and ${FUELS}`] },
  { name: 'Gas cutting torch', unit: 'piece', description: 'Hand torch for flame cutting steel.', aka: ['gas cutter', 'cutting blowpipe', 'burning torch'], made: [`${FUELS}, {460|900} mm`] },
  { name: 'Gas welding torch', unit: 'piece', description: 'Oxy-acetylene shank for welding and brazing tips.', aka: ['welding blowpipe', 'brazing torch'], made: ['{light|heavy} duty'] },
  { name: 'Cutting nozzle', unit: 'piece', description: 'Nozzle chosen by plate thickness; state the torch maker.', aka: ['cutting tip', 'gas cutting torch tip'], made: [`${FUELS}, {no. 1, for 3–6|no. 2, for 5–12|no. 3, for 10–75|no. 4, for 70–100|no. 5, for 90–150} mm plate`] },
  { name: 'Gas welding tip', unit: 'piece', description: 'Swaged oxy-acetylene tip; state the torch maker.', aka: ['welding nozzle', 'welding neck'], made: ['{40|80|230|400|650|1000|1250} l/h'] },
  { name: 'Heating nozzle', unit: 'piece', description: 'Multi-flame tip for freeing and bending.', aka: ['rosebud', 'heating torch'], made: [`${FUELS}`] },
  { name: 'Nozzle cleaner set', unit: 'set', description: 'Wire reamers for gas tips.', aka: ['tip cleaner', 'cleaning needles'] },
  { name: 'Gas regulator', unit: 'piece', description: 'Cylinder regulator with two gauges; state the cylinder thread.', aka: ['pressure regulator for gas cylinder', 'gas reducer', 'welding regulator'], made: ['{oxygen|acetylene|propane|nitrogen|argon|carbon dioxide}, {single|two} stage', '{argon|carbon dioxide}, with flow meter'] },
  { name: 'Flashback arrestor', unit: 'piece', description: 'Stops a flame travelling back through a gas hose.', aka: ['flashback arrester', 'flame arrestor', 'flash back valve'], made: ['{oxygen|acetylene and propane}, {regulator|torch} mounted'] },
  { name: 'Gas welding hose', unit: 'm', description: 'Rubber hose to ISO 3821.', aka: ['oxygen hose', 'acetylene hose', 'twin hose', 'oxy-acetylene hose', 'cutting hose'], made: ['{oxygen, blue|acetylene, red|propane, orange|argon, black|twin oxygen and acetylene}, {6|8|9|10} mm'] },
  { name: 'Gas hose connector', unit: 'piece', description: 'Brass fitting for welding hose.', aka: ['welding hose coupling'], made: ['{nut and tail|quick coupling|check valve|joiner}, {oxygen|fuel gas}, {6|8|10} mm'] },
  { name: 'Spark lighter', unit: 'piece', description: 'Flint striker for lighting a gas torch.', aka: ['gas igniter', 'flint gun', 'torch lighter'], made: ['{cup|triple flint|pistol} type'] },
  { name: 'Spark lighter flint', unit: 'pack', description: 'Spare flints for a torch striker.' },
  { name: 'Gas cylinder trolley', unit: 'piece', description: 'Trolley with chains for upright cylinders.', aka: ['bottle cart'], made: ['for {one cylinder|two cylinders}'] },
  { name: 'Gas cylinder key', unit: 'piece', description: 'Square key for a cylinder valve.', aka: ['bottle key', 'spindle key'] },
  { name: 'Gas leak detection spray', unit: 'can', description: 'Foams at leaks in gas and air joints.', aka: ['leak finder spray'], made: ['400 ml'] },
];
