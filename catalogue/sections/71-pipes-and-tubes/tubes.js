const METRIC_TUBES = '{6 × 1|6 × 1.5|8 × 1|8 × 1.5|8 × 2|10 × 1|10 × 1.5|10 × 2|12 × 1|12 × 1.5|12 × 2|14 × 2|15 × 1.5|15 × 2|16 × 1.5|16 × 2|16 × 2.5|18 × 1.5|18 × 2|20 × 2|20 × 2.5|20 × 3|22 × 1.5|22 × 2|25 × 2|25 × 2.5|25 × 3|28 × 2|28 × 3|30 × 3|30 × 4|35 × 2|35 × 3|38 × 4|38 × 5|42 × 3} mm';

export default [
  { name: 'Copper tube', unit: 'length', description: 'Seamless tube sized by outside diameter and wall.', aka: ['copper pipe', 'copper tubing'], made: ['soft annealed, {4 × 1|6 × 1|8 × 1|10 × 1|10 × 1.5|12 × 1|12 × 1.5|14 × 1|15 × 1|16 × 1|18 × 1|20 × 1.5|22 × 1} mm, {5|10|25} m coil', 'hard, {10 × 1|12 × 1|15 × 1|18 × 1|22 × 1|25 × 1.5|28 × 1.5|35 × 1.5|42 × 1.5|54 × 2} mm, {3|5} m'] },
  { name: 'Refrigeration copper tube', unit: 'coil', description: 'Cleaned and capped soft tube for refrigerant.', aka: ['air conditioning copper pipe', 'ACR tube', 'pancake coil'], made: ['{1/4"|5/16"|3/8"|1/2"|5/8"|3/4"|7/8"}, {15|30} m'] },
  { name: 'Copper capillary tube', unit: 'm', description: 'Fine-bore tube for refrigerators and controls.', made: ['{0.8|1|1.2|1.5|2} mm bore'] },
  { name: 'Hydraulic steel tube', unit: 'length', description: 'Seamless precision tube for cutting-ring fittings.', aka: ['hydraulic pipe', 'Ermeto tube', 'DIN 2391'], made: [`{phosphated|zinc plated}, ${METRIC_TUBES}, {3|6} m`] },
  { name: 'Stainless steel tube', unit: 'length', description: 'Seamless tube for instruments and deck hydraulics.', aka: ['SS tubing', 'instrument tube', 'stainless hydraulic pipe'], made: [`{304|316L}, ${METRIC_TUBES}, {3|6} m`, '316L, {1/4"|3/8"|1/2"|3/4"} × {0.035"|0.049"|0.065"}, 6 m'] },
  { name: 'Brass tube', unit: 'length', description: 'Drawn tube for fittings and sleeves.', aka: ['brass pipe'], made: ['{6|8|10|12|16|20|25|32} × {1|1.5} mm, 2 m'] },
  { name: 'Aluminium tube', unit: 'length', description: 'Light round tube for poles and rails.', aka: ['aluminum pipe'], made: ['{16|20|25|30|40|50} × {2|3} mm, 3 m'] },
  { name: 'Heat exchanger tube', unit: 'length', description: 'Tube for retubing coolers and condensers.', aka: ['condenser tube', 'Yorcalbro'], made: ['{aluminium brass|copper-nickel 90/10|copper-nickel 70/30}, {12|16|19} × {1|1.2} mm, 3 m'] },
  { name: 'Boiler tube', unit: 'length', description: 'Certified seamless tube for boilers and economisers.', aka: ['STB 340', 'smoke tube'], made: ['{31.8|38|44.5|51|63.5} × {3.2|4} mm, 6 m'] },
  { name: 'Square hollow section', unit: 'length', description: 'Square tube for frames and racks.', aka: ['square pipe', 'square tube', 'box section', 'SHS'], made: ['{steel|galvanised|stainless 304}, {20 × 20|25 × 25|30 × 30|40 × 40|50 × 50|60 × 60|80 × 80|100 × 100} × {2|3} mm, 6 m'] },
  { name: 'Rectangular hollow section', unit: 'length', description: 'Rectangular tube for frames and racks.', aka: ['rectangular pipe', 'RHS'], made: ['{steel|galvanised|stainless 304}, {40 × 20|50 × 25|60 × 40|80 × 40|100 × 50} × {2|3} mm, 6 m'] },
  { name: 'Pneumatic tubing', unit: 'm', description: 'Flexible control-air tube for push-in fittings, sized by its outside.', aka: ['PU tube', 'air tube', 'Festo tube'], made: ['{polyurethane|nylon|polyethylene}, {4 mm|6 mm|8 mm|10 mm|12 mm|16 mm|1/4"|3/8"|1/2"}'] },
  { name: 'PTFE tubing', unit: 'm', description: 'Tube for chemicals and sampling, sized outside and inside.', aka: ['Teflon tube'], made: ['{4 × 2|6 × 4|8 × 6|10 × 8|12 × 10} mm'] },
  { name: 'Silicone tubing', unit: 'm', description: 'Soft tube for dosing pumps and gas detectors.', aka: ['silicon tube'], made: ['{3|4|5|6|8|10|12} mm bore'] },
];
