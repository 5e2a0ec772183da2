const INKS = '{black|blue|red|green}';

export default [
  { name: 'Ballpoint pen', unit: 'piece', description: 'Everyday pen for logs and forms.', aka: ['ball pen', 'biro', 'Bic'], made: [`${INKS}, {0.5|0.7|1.0} mm`] },
  { name: 'Gel pen', unit: 'piece', description: 'Smooth-writing pen.', aka: ['sign pen', 'rollerball'], made: [`${INKS}, {0.5|0.7} mm`] },
  { name: 'Fineliner pen', unit: 'piece', description: 'Fine waterproof line for drawings and corrections.', aka: ['technical pen', 'drawing pen', 'Rotring'], made: ['{black|red|magenta}, {0.1|0.2|0.3|0.5} mm'] },
  { name: 'Permanent marker', unit: 'piece', description: 'Waterproof ink for most surfaces.', aka: ['marker pen', 'Sharpie', 'Pentel pen', 'magic marker'], made: [`${INKS}, {fine|bullet|chisel} tip`] },
  { name: 'Whiteboard marker', unit: 'piece', description: 'Wipes off dry.', aka: ['dry erase marker'], made: [`${INKS}, {bullet|chisel} tip`] },
  { name: 'Highlighter', unit: 'piece', description: 'Fluorescent chisel-tipped pen.', aka: ['text marker', 'Stabilo'], made: ['{yellow|green|pink|orange|blue|set of 4}'] },
  { name: 'Felt-tip pens', unit: 'set', description: 'Assorted water-based colours.', aka: ['sketch pens'], made: ['set of {12|24}'] },
  { name: 'Pencil', unit: 'dozen', description: 'Wooden pencils, of which 2B suits chart work.', aka: ['lead pencil'], made: ['{2H|H|HB|B|2B|4B}'] },
  { name: 'Mechanical pencil', unit: 'piece', description: 'Refillable, with an eraser.', aka: ['propelling pencil', 'clutch pencil'], made: ['{0.5|0.7|0.9|2} mm'] },
  { name: 'Pencil leads', unit: 'tube', description: 'Refills for mechanical pencils.', made: ['{0.5|0.7|0.9|2} mm, {HB|B|2B}'] },
  { name: 'Coloured pencils', unit: 'set', description: 'For stowage plans and diagrams.', aka: ['colour pencils'], made: ['set of {12|24}'] },
  { name: 'Chinagraph pencil', unit: 'piece', description: 'Wax pencil for glass and plastic.', aka: ['grease pencil', 'china marker'], made: ['{black|red|white|yellow}'] },
  { name: 'Eraser', unit: 'piece', description: 'Rubs out cleanly.', aka: ['pencil rubber'], made: ['{soft white|ink and pencil}'] },
  { name: 'Pencil sharpener', unit: 'piece', description: 'For wooden pencils.', made: ['{hand|desk-mounted|battery}'] },
  { name: 'Correction fluid', unit: 'piece', description: 'Quick-drying white cover.', aka: ['Tipp-Ex', 'Wite-Out', 'liquid paper'], made: ['{bottle, 20 ml|pen}'] },
  { name: 'Correction tape', unit: 'piece', description: 'Dry white cover in a dispenser.', aka: ['Tipp-Ex roller'], made: ['5 mm × {8|12} m'] },
  { name: 'Blackboard chalk', unit: 'box', description: 'Low-dust sticks.', aka: ['writing chalk'], made: ['{white|assorted colours}, box of {12|100}'] },
  { name: 'Desk ruler', unit: 'piece', description: 'Marked in millimetres and inches.', made: ['{plastic|aluminium}, {15|30|50|100} cm'] },
  { name: 'Lettering template', unit: 'piece', description: 'Plastic guide for neat lettering.', aka: ['drawing stencil'], made: ['{5|10|20} mm'] },
  { name: 'Geometry set', unit: 'set', description: 'Compass, protractor and set squares.', aka: ['drawing set'] },
];
