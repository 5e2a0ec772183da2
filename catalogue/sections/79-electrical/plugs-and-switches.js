const PLUG_TYPES = '{Schuko 16 A|UK 3 pin 13 A|US flat 2 pin 15 A|US 3 pin 15 A}';
const CEE_RATINGS = '{110 V yellow, 3 pin|220 V blue, 3 pin|380–415 V red, 4 pin|380–415 V red, 5 pin|440 V red, 4 pin}, {16|32|63} A';

export default [
  { name: 'Mains plug', unit: 'piece', description: 'Rewirable plug for appliances and tools.', aka: ['electric plug', 'male plug', 'power plug', 'European plug'], made: [`${PLUG_TYPES}, {plastic|rubber}`, 'round 2 pin'] },
  { name: 'Socket outlet', unit: 'piece', description: 'Wall socket for the accommodation.', aka: ['receptacle', 'wall socket', 'power outlet'], made: [`${PLUG_TYPES}, {single|double}, {flush|surface}`] },
  { name: 'Trailing socket', unit: 'piece', description: 'Rubber socket for an extension lead.', aka: ['female plug'], made: [`${PLUG_TYPES}`] },
  { name: 'Plug adaptor', unit: 'piece', description: 'Lets a plug fit a socket of another country.', aka: ['travel adapter', 'universal adapter'], made: ['universal to {Schuko|UK|US|Australian}'] },
  { name: 'Industrial plug', unit: 'piece', description: 'Round-pin plug to IEC 60309.', aka: ['CEE plug', 'Mennekes', 'commando plug'], made: [`${CEE_RATINGS}, {IP44|IP67}`] },
  { name: 'Industrial socket', unit: 'piece', description: 'Round-pin socket to IEC 60309.', aka: ['CEE socket', 'CEE receptacle'], made: [`{wall|trailing}, ${CEE_RATINGS}, {IP44|IP67}`] },
  { name: 'Watertight marine plug', unit: 'piece', description: 'Deck plug with a screw ring.', aka: ['waterproof plug', 'HNA plug', 'JIS plug'], made: ['{HNA|JIS}, 3 pin, {brass|resin}'] },
  { name: 'Watertight marine socket', unit: 'piece', description: 'Deck socket with a screw cap.', aka: ['waterproof receptacle'], made: ['{HNA|JIS}, 3 pin, {brass|resin}, {with|without} switch'] },
  { name: 'Reefer container connector', unit: 'piece', description: 'Four-pin 32 A, 3 h connector for refrigerated containers.', aka: ['reefer plug', 'reefer socket'], made: ['{plug|trailing socket|interlocked wall socket}'] },
  { name: 'Light switch', unit: 'piece', description: 'Switch for lighting circuits.', aka: ['wall switch'], made: ['{flush|surface}, {1|2|3} gang', 'watertight, {brass|resin}'] },
  { name: 'Junction box', unit: 'piece', description: 'Watertight box for cable joints.', aka: ['joint box', 'terminal box'], made: ['plastic IP66, {80 × 80|100 × 100|150 × 110|200 × 150} mm', 'brass, {2|3|4} way'] },
  { name: 'Push button switch', unit: 'piece', description: 'Panel button with a contact block.', aka: ['pushbutton', 'start stop button'], made: ['{22|25|30} mm, {red|green|yellow|blue|white}, {plain|illuminated}'] },
  { name: 'Emergency stop button', unit: 'piece', description: 'Latching red mushroom switch.', aka: ['E-stop', 'mushroom button'], made: ['{22 mm|30 mm|in enclosure}'] },
  { name: 'Selector switch', unit: 'piece', description: 'Rotary panel switch.', aka: ['auto manual switch'], made: ['{22|30} mm, {2|3} position, {knob|key}'] },
  { name: 'Rotary cam switch', unit: 'piece', description: 'Three-pole switch for isolating or changing over a load.', aka: ['isolator switch'], made: ['{on-off|changeover|reversing}, {20|32|63} A'] },
  { name: 'Toggle switch', unit: 'piece', description: 'Lever switch for panels.', made: ['{single|double} pole, {on-off|on-on|on-off-on}'] },
  { name: 'Rocker switch', unit: 'piece', description: 'Snap-in switch for appliances.', made: ['{single|double} pole, {plain|illuminated}'] },
  { name: 'Limit switch', unit: 'piece', description: 'Enclosed position switch for cranes, davits and doors.', aka: ['end switch', 'position switch'], made: ['{roller lever|adjustable lever|plunger|roller plunger|spring rod}'] },
  { name: 'Micro switch', unit: 'piece', description: 'Small snap-action switch.', aka: ['microswitch'], made: ['{button|lever|roller lever}'] },
  { name: 'Proximity switch', unit: 'piece', description: 'Inductive sensor for 10–30 V DC.', aka: ['proximity sensor', 'inductive sensor'], made: ['{M8|M12|M18|M30}, {PNP|NPN}, normally {open|closed}'] },
  { name: 'Float switch', unit: 'piece', description: 'Level switch for bilges and tanks.', aka: ['level switch', 'bilge alarm switch'], made: ['{vertical|side mounted|with 5 m cable|with 10 m cable}'] },
  { name: 'Pressure switch', unit: 'piece', description: 'Adjustable switch for pumps, compressors and alarms.', aka: ['pressostat', 'Danfoss KP'], made: ['{0–2.5|0.2–7.5|1–10|2–14|6–18|8–32} bar'] },
  { name: 'Capillary thermostat', unit: 'piece', description: 'Temperature switch with a remote bulb.', aka: ['temperature switch', 'oven thermostat'], made: ['{-30 to 30|0–40|30–90|30–120|50–200|50–300} °C'] },
  { name: 'Panel indicator light', unit: 'piece', description: 'Complete LED signal light for a 22 mm hole.', aka: ['pilot light'], made: ['{red|green|yellow|blue|white}, {24|110|220} V'] },
];
