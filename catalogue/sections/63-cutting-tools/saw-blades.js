export default [
  { name: 'Hacksaw blade', unit: 'piece', description: 'Blade for a hand hacksaw; finer teeth suit thinner metal.', aka: ['hack saw blade', 'metal saw blade', 'Sandflex'], made: ['{bi-metal|HSS|carbon steel}, {250 mm (10")|300 mm (12")}, {18|24|32} TPI', 'junior, 150 mm, 32 TPI'] },
  { name: 'Power hacksaw blade', unit: 'piece', description: 'HSS blade for a workshop sawing machine.', aka: ['machine saw blade'], made: ['{350 × 25|350 × 32|400 × 32|450 × 32|450 × 38|500 × 40} mm, {6|10} TPI'] },
  { name: 'Jigsaw blade', unit: 'pack', description: 'T-shank blades in packs of five.', aka: ['jig saw blade'], made: ['for {thin metal|thick metal|stainless steel|wood|plastic}'] },
  { name: 'Reciprocating saw blade', unit: 'piece', description: 'Bi-metal blade for a sabre saw.', aka: ['Sawzall blade', 'sabre saw blade'], made: ['{150|225|300} mm, {6|10|14|18} TPI'] },
  { name: 'Circular saw blade', unit: 'piece', description: 'Carbide-tipped blade; state the bore.', aka: ['TCT blade'], made: ['{160|185|190|235|255|305|355} mm, for {wood|aluminium|steel}'] },
  { name: 'Metal band saw blade', unit: 'piece', description: 'Welded bi-metal loop for a workshop band saw.', aka: ['bandsaw blade'], made: ['{1140 × 13|1435 × 13|1638 × 13|2360 × 20|2480 × 27} mm, {6/10|10/14} TPI'] },
  { name: 'Oscillating tool blade', unit: 'piece', description: 'Plunge blade for a multi-tool.', aka: ['multi tool blade'], made: ['for {wood|metal}, {20|32} mm'] },
  { name: 'Pipe cutter wheel', unit: 'piece', description: 'Spare wheel for a pipe or tube cutter; state the maker.', aka: ['tube cutter blade'], made: ['for {copper|steel|stainless|plastic} pipe'] },
  { name: 'Deburring blade', unit: 'piece', description: 'Swivel blade for a deburring handle.', aka: ['Noga blade'], made: ['for {steel|brass and cast iron}'] },
];
