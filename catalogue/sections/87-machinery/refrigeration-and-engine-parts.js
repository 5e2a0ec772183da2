const FLARES = '{1/4"|3/8"|1/2"|5/8"|3/4"}';

export default [
  { name: 'Refrigerant filter drier', unit: 'piece', description: 'Sealed drier for the liquid line.', aka: ['filter dryer', 'Danfoss DML', 'DCL'], made: [`{flare|solder}, ${FLARES}`] },
  { name: 'Filter drier core', unit: 'piece', description: 'Size 48 block for a replaceable-core shell.', aka: ['dryer core', '48-DC', '48-DM'], made: ['{moisture|moisture and acid|burn-out}'] },
  { name: 'Thermostatic expansion valve', unit: 'piece', description: 'Meters refrigerant into an evaporator.', aka: ['TXV', 'TEV'], made: ['{R134a|R404A|R407C|R410A}, {internal|external} equaliser'] },
  { name: 'Expansion valve orifice', unit: 'piece', description: 'Insert that sets the capacity of the valve.', made: ['size {00|01|02|03|04|05|06}'] },
  { name: 'Refrigerant sight glass', unit: 'piece', description: 'Liquid-line window with a moisture indicator.', made: [`{flare|solder}, ${FLARES}`] },
  { name: 'Refrigerant solenoid valve', unit: 'piece', description: 'Liquid-line valve without its coil.', aka: ['Danfoss EVR'], made: ['{flare|solder}, {1/4"|3/8"|1/2"|5/8"}'] },
  { name: 'Refrigerant access valve', unit: 'piece', description: 'Service port with a copper tail.', aka: ['Schrader valve', 'charging valve'], made: ['{1/4"|5/16"} SAE'] },
  { name: 'Defrost heater', unit: 'piece', description: 'Sheathed element for a cold room evaporator; state the length.', made: ['220 V, {500|800|1000|1500} W'] },
  { name: 'Defrost timer', unit: 'piece', description: 'Starts the defrost cycle of a cold room.', made: ['{mechanical|digital}'] },
  { name: 'Cold room strip curtain', unit: 'm', description: 'Clear PVC strip that stays flexible in the cold.', aka: ['PVC strip curtain'], made: ['{200 × 2|300 × 3} mm'] },
  { name: 'Cold room door gasket', unit: 'm', description: 'Soft seal for provision room doors. Send a sample of the profile.', aka: ['freezer door seal', 'fridge door gasket'] },
  { name: 'Evaporator fan motor', unit: 'piece', description: 'Shaded-pole motor for refrigerators and coolers.', aka: ['condenser fan motor'], made: ['220 V, {5|10|16|25|34} W'] },
  { name: 'Fin comb', unit: 'piece', description: 'Straightens the fins of coolers and condensers.', aka: ['fin straightener'] },
  { name: 'Oil burner nozzle', unit: 'piece', description: 'Pressure-jet nozzle for boilers and incinerators.', aka: ['boiler nozzle', 'atomiser'], made: ['{1|1.5|2|2.5|3|4|5|6|8|10|12|15} US gal/h, {45°|60°|80°}'] },
  { name: 'Burner ignition electrode', unit: 'piece', description: 'Ceramic spark electrode; state the burner.', aka: ['boiler igniter'], made: ['{single|twin}'] },
  { name: 'Burner flame sensor', unit: 'piece', description: 'Detects the flame for the burner control.', aka: ['flame eye', 'photocell'], made: ['{photoresistor|ultraviolet}'] },
  { name: 'Spark plug', unit: 'piece', description: 'Plug for outboard and portable petrol engines; state the maker code.', aka: ['NGK', 'rescue boat spark plug'], made: ['{10|12|14} mm thread'] },
  { name: 'Glow plug', unit: 'piece', description: 'Starting heater for small diesels; state the engine.', aka: ['heater plug'], made: ['{12|24} V'] },
  { name: 'Engine starter motor', unit: 'piece', description: 'Starter for a boat or emergency engine; state the engine.', aka: ['self starter'], made: ['{12|24} V'] },
  { name: 'Engine alternator', unit: 'piece', description: 'Belt-driven battery charging alternator; state the engine.', aka: ['dynamo'], made: ['{12|24} V, {35|55|80} A'] },
];
