const SHACKLE = '{6 mm, WLL 0.5 t|8 mm, WLL 0.75 t|10 mm, WLL 1 t|11 mm, WLL 1.5 t|13 mm, WLL 2 t|16 mm, WLL 3.25 t|19 mm, WLL 4.75 t|22 mm, WLL 6.5 t|25 mm, WLL 8.5 t|28 mm, WLL 9.5 t|32 mm, WLL 12 t|35 mm, WLL 13.5 t|38 mm, WLL 17 t|45 mm, WLL 25 t|50 mm, WLL 35 t|65 mm, WLL 55 t}';
const SMALL = '{5|6|8|10|12|16|20}';
const ROPE = '{6|8|10|12|14|16|18|20|22|24|26|28|32|36|40}';
const CHAIN = '{6 mm chain, WLL 1.12 t|8 mm chain, WLL 2 t|10 mm chain, WLL 3.15 t|13 mm chain, WLL 5.3 t|16 mm chain, WLL 8 t|20 mm chain, WLL 12.5 t|22 mm chain, WLL 15 t}';

export default [
  { name: 'Bow shackle', unit: 'piece', description: 'Forged shackle with a wide bow, for slings with several legs.', aka: ['anchor shackle', 'omega shackle', 'Green Pin', 'Crosby shackle'], made: [`{screw pin|safety bolt}, galvanised, ${SHACKLE}`, `screw pin, stainless 316, ${SMALL} mm`] },
  { name: 'Dee shackle', unit: 'piece', description: 'Forged straight shackle for in-line pulls.', aka: ['D shackle', 'chain shackle', 'straight shackle'], made: [`{screw pin|safety bolt}, galvanised, ${SHACKLE}`, `screw pin, stainless 316, ${SMALL} mm`] },
  { name: 'Long dee shackle', unit: 'piece', description: 'Narrow shackle with extra reach, for light rigging.', aka: ['long D shackle'], made: ['stainless 316, {5|6|8|10|12} mm'] },
  { name: 'Twisted shackle', unit: 'piece', description: 'Turns a connection through a right angle.', made: ['stainless 316, {5|6|8|10|12} mm'] },
  { name: 'Snap shackle', unit: 'piece', description: 'Quick-release shackle with a swivel eye.', made: ['stainless 316, {70|87|128} mm'] },
  { name: 'Wire rope clip', unit: 'piece', description: 'U-bolt grip for making an eye in wire, sized by the rope.', aka: ['bulldog grip', 'wire clip', 'wire clamp', 'Crosby clip', 'cable clamp'], made: [`{malleable|drop forged}, galvanised, ${ROPE} mm`, 'stainless 316, {3|4|5|6|8|10|12|16|20} mm'] },
  { name: 'Wire rope thimble', unit: 'piece', description: 'Liner that protects the eye of a wire, sized by the rope.', aka: ['heart thimble'], made: [`{standard|heavy duty}, galvanised, ${ROPE} mm`, 'stainless 316, {3|4|5|6|8|10|12|16|20} mm'] },
  { name: 'Hawser thimble', unit: 'piece', description: 'Gusseted tube thimble for fibre towing and mooring ropes.', aka: ['tubular thimble'], made: ['galvanised, {40|48|56|64|72|80|96} mm'] },
  { name: 'Wire rope ferrule', unit: 'piece', description: 'Sleeve pressed on to form an eye in wire.', aka: ['swage sleeve', 'Talurit', 'Nicopress'], made: ['{aluminium|copper}, {2|3|4|5|6|8|10|12} mm'] },
  { name: 'Spelter socket', unit: 'piece', description: 'Wire rope end fitting fixed with resin or zinc.', aka: ['wire rope socket'], made: ['{open|closed}, for {16|19|22|26|28|32|36|38|42} mm rope'] },
  { name: 'Wedge socket', unit: 'piece', description: 'Crane wire end fitting that can be remade on board.', made: ['for {10|13|16|19|22|26|28|32} mm rope'] },
  { name: 'Socketing resin', unit: 'kit', description: 'Two-part compound poured into spelter sockets.', aka: ['Wirelock'], made: ['{250|500|1000} ml'] },
  { name: 'Turnbuckle', unit: 'piece', description: 'Open-body screw for tightening stays and lashings.', aka: ['stretching screw', 'turn buckle', 'talrep'], made: ['{eye and eye|hook and eye|hook and hook|jaw and jaw}, galvanised, M{6|8|10|12|16|20|22|24|30|36}', '{eye and eye|hook and eye|jaw and jaw}, stainless 316, M{6|8|10|12|16}'] },
  { name: 'Rigging screw', unit: 'piece', description: 'Closed-body tensioner for guard wires and stays.', aka: ['bottle screw'], made: ['jaw and jaw, {galvanised|stainless 316}, M{8|10|12|16|20|24}'] },
  { name: 'Rigging swivel', unit: 'piece', description: 'Lets a line turn without kinking.', aka: ['chain swivel'], made: ['{eye and eye|jaw and eye}, {galvanised|stainless 316}, {6|8|10|13|16|19|22|25} mm'] },
  { name: 'Snap hook', unit: 'piece', description: 'Sprung hook for chains and lanyards, not for lifting.', aka: ['carbine hook', 'spring hook'], made: ['{galvanised|stainless 316}, {5 × 50|6 × 60|8 × 80|10 × 100|12 × 140} mm'] },
  { name: 'Quick link', unit: 'piece', description: 'Screw-gate link for joining light chain.', aka: ['maillon'], made: ['{galvanised|stainless 316}, {4|5|6|8|10|12} mm'] },
  { name: 'S-hook', unit: 'piece', description: 'Open hook for hanging gear and light chain.', made: ['{galvanised|stainless 304}, {3|4|5|6|8} mm'] },
  { name: 'Welded round ring', unit: 'piece', description: 'Ring for lashings and bridles.', made: ['{galvanised|stainless 316}, {5 × 30|6 × 40|8 × 50|10 × 60|12 × 80} mm'] },
  { name: 'Sling hook', unit: 'piece', description: 'Grade 80 lifting hook with a safety latch.', aka: ['lifting hook', 'cargo hook'], made: [`{eye|clevis|swivel}, for ${CHAIN}`] },
  { name: 'Self-locking hook', unit: 'piece', description: 'Grade 80 hook that locks shut under load.', aka: ['safety hook'], made: [`{eye|clevis|swivel}, for ${CHAIN}`] },
  { name: 'Grab hook', unit: 'piece', description: 'Grade 80 hook for shortening a chain leg.', aka: ['shortening hook'], made: [`{eye|clevis}, for ${CHAIN}`] },
  { name: 'Chain connecting link', unit: 'piece', description: 'Grade 80 hinged link that joins chain to hooks and rings.', aka: ['Hammerlock'], made: [`for ${CHAIN}`] },
  { name: 'Master link', unit: 'piece', description: 'Grade 80 oblong top ring for slings.', aka: ['oblong link'], made: ['{13|16|18|22|26|32|36} mm'] },
  { name: 'Hook safety latch kit', unit: 'kit', description: 'Spare latch, spring and pin. State the make of the hook.', aka: ['hook safety catch'], made: ['for {0.5|1|2|3|5|10} t hook'] },
  { name: 'Snatch block', unit: 'piece', description: 'Opening block that takes the bight of a wire. State the working load.', aka: ['opening pulley'], made: ['with {hook|shackle}, {75|100|125|150|200|250|300} mm sheave'] },
  { name: 'Steel pulley block', unit: 'piece', description: 'Galvanised block with swivel eye for rope tackles.', aka: ['tackle block', 'cargo block'], made: ['{single|double|triple}, {50|75|100|125|150|200} mm sheave'] },
  { name: 'Wooden pulley block', unit: 'piece', description: 'Wood-shell block for fibre rope.', aka: ['wooden block'], made: ['{single|double|triple}, {100|125|150|175|200|250} mm'] },
  { name: 'Gin wheel', unit: 'piece', description: 'Light open block for hoisting by hand.', aka: ['gin block'], made: ['{150|200|250|300} mm'] },
  { name: 'Halyard block', unit: 'piece', description: 'Small swivel pulley for flag lines and awnings.', aka: ['flag pulley', 'awning pulley'], made: ['{brass|stainless 316}, {25|32|40|50} mm'] },
];
