const WIDTH = '{25 mm (1")|38 mm (1-1/2")|50 mm (2")|63 mm (2-1/2")|75 mm (3")}';
const ROLLER = '{100 mm (4")|150 mm (6")|180 mm (7")|230 mm (9")|250 mm (10")}';

export default [
  { name: 'Flat paint brush', unit: 'piece', description: 'General brush for marine paints.', aka: ['paintbrush', 'brotsa'], made: [`{natural|synthetic} bristle, ${WIDTH}`, '{natural|synthetic} bristle, {13 mm (1/2")|100 mm (4")|125 mm (5")}'] },
  { name: 'Round paint brush', unit: 'piece', description: 'For stripe coating welds, bolts and edges.', aka: ['sash brush'], made: ['{15|20|25|30|35|40|50} mm'] },
  { name: 'Radiator paint brush', unit: 'piece', description: 'Long angled brush for reaching behind pipes.', aka: ['dog leg brush', 'angle brush', 'bent brush', 'elbow brush'], made: [`${WIDTH}`] },
  { name: 'Varnish brush', unit: 'piece', description: 'Fine soft brush for a smooth clear coat.', made: [`${WIDTH}`] },
  { name: 'Lettering brush', unit: 'piece', description: 'Small brush for names and draught marks.', aka: ['artist brush', 'pencil brush', 'marking brush'], made: ['{round|flat}, no. {2|4|6|8|10|12}', 'set of 12'] },
  { name: 'Tar brush', unit: 'piece', description: 'Coarse round brush for bitumen and wire grease.', made: ['{short|long} handle'] },
  { name: 'Limewash brush', unit: 'piece', description: 'Wide block brush for lime and cement wash.', aka: ['whitewash brush'], made: ['{150|180} mm'] },
  { name: 'Paint roller', unit: 'piece', description: 'Roller complete with frame and handle.', aka: ['roller brush'], made: [`{short|medium|long} pile, ${ROLLER}`] },
  { name: 'Paint roller refill', unit: 'piece', description: 'Solvent-resistant spare sleeve.', aka: ['roller sleeve', 'roller cover', 'spare roller'], made: [`{short pile|medium pile|long pile|lambswool}, ${ROLLER}`] },
  { name: 'Mini paint roller refill', unit: 'pack', description: 'Slim sleeves for touching up.', aka: ['baby roller', 'radiator roller refill'], made: ['{foam|mohair|polyamide}, {50 mm (2")|100 mm (4")|150 mm (6")}, pack of 10'] },
  { name: 'Paint roller frame', unit: 'piece', description: 'Handle with a socket for a pole.', aka: ['roller handle'], made: [`${ROLLER}`] },
  { name: 'Radiator paint roller', unit: 'piece', description: 'Mini roller on a long wire handle.', aka: ['long handle mini roller'], made: ['100 mm, {400|600} mm handle'] },
  { name: 'Pipe paint roller', unit: 'piece', description: 'Curved roller for rails and pipes.' },
  { name: 'Paint tray', unit: 'piece', description: 'Ribbed tray for loading a roller.', aka: ['roller tray'], made: ['{plastic|steel}, for {100|180|250} mm roller'] },
  { name: 'Paint roller extension pole', unit: 'piece', description: 'Telescopic aluminium pole for rollers and brushes.', aka: ['telescopic pole', 'man helper'], made: ['{2|3|4|6|8} m'] },
  { name: 'Bamboo pole', unit: 'piece', description: 'Light long handle for overside painting.', made: ['{3|4|5|6} m'] },
  { name: 'Paint mitt', unit: 'piece', description: 'Fleece glove for coating rails and wires.', aka: ['painting glove'] },
];
