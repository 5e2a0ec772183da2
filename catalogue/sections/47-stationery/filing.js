const COLOURS = '{black|blue|red|green|yellow}';

export default [
  { name: 'Lever arch file', unit: 'piece', description: 'Two-ring file with a spine label.', aka: ['arch folder', 'box file'], made: [`{A4|foolscap}, {50|75} mm spine, ${COLOURS}`] },
  { name: 'Ring binder', unit: 'piece', description: 'For manuals and records.', aka: ['ring file'], made: ['A4, {2|3|4} rings, {25|40|50} mm, {black|blue|white}'] },
  { name: 'File folder', unit: 'piece', description: 'Light cover for loose papers.', aka: ['document folder', 'flat file'], made: ['A4, {manila|plastic with fastener|with elastic}, {blue|red|green|yellow}', 'A4, clear L-shaped'] },
  { name: 'Punched pockets', unit: 'pack', description: 'Clear sleeves, 100 to a pack.', aka: ['sheet protectors', 'plastic sleeves', 'transparent pockets'], made: ['{A4|A3|A5}'] },
  { name: 'Display book', unit: 'piece', description: 'Bound clear pockets for certificates.', aka: ['clear book', 'certificate folder'], made: ['A4, {20|40|60|100} pockets'] },
  { name: 'File dividers', unit: 'set', description: 'Punched tabbed sheets.', aka: ['index dividers', 'separators'], made: ['A4, {5 tabs|10 tabs|12 tabs|1–31|A–Z|January–December}'] },
  { name: 'Suspension file', unit: 'box', description: 'Hangs in a filing cabinet.', aka: ['hanging folder'], made: ['{A4|foolscap}, box of 25'] },
  { name: 'Document wallet', unit: 'piece', description: 'Plastic pouch for passports and papers.', aka: ['document bag'], made: ['{zip|press stud}, {A5|A4|A3}'] },
  { name: 'Archive box', unit: 'piece', description: 'Lidded cardboard box for old records.', aka: ['document storage box'], made: ['{A4|foolscap}'] },
  { name: 'Magazine file', unit: 'piece', description: 'Upright holder for booklets.', aka: ['magazine holder'], made: ['{plastic|cardboard}'] },
  { name: 'Letter tray', unit: 'piece', description: 'Stackable desk tray.', aka: ['document tray', 'in tray'], made: ['{single|three-tier}'] },
  { name: 'Clipboard', unit: 'piece', description: 'For checklists on rounds.', aka: ['writing board'], made: ['{A4|A5}, {hardboard|plastic|aluminium}'] },
  { name: 'Paper clips', unit: 'box', description: 'Wire clips, 100 to a box.', aka: ['gem clips'], made: ['{28|33|50} mm, {plated|coloured}'] },
  { name: 'Binder clips', unit: 'box', description: 'Sprung clips, 12 to a box.', aka: ['foldback clips', 'bulldog clips', 'double clips'], made: ['{15|19|25|32|41|51} mm'] },
  { name: 'Paper fasteners', unit: 'box', description: 'Two-prong fasteners for punched papers.', made: ['{metal|plastic}, 80 mm'] },
  { name: 'Rubber bands', unit: 'pack', description: 'Natural rubber loops.', aka: ['elastic bands'], made: ['{small|large|assorted}, 100 g'] },
  { name: 'Laminating pouches', unit: 'pack', description: 'Heat-seal pouches, 100 to a pack.', aka: ['laminating film', 'lamination sheets'], made: ['{ID card|A5|A4|A3}, {80|100|125} micron'] },
  { name: 'Binding combs', unit: 'box', description: 'Plastic spines with 21 rings.', aka: ['binding spirals'], made: ['{6|8|10|12|16|19|25|32} mm'] },
  { name: 'Binding covers', unit: 'pack', description: 'Front and back sheets.', made: ['A4, {clear|card}'] },
];
