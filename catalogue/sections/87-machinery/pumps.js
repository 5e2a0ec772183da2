export default [
  { name: 'Centrifugal pump', unit: 'piece', description: 'Close-coupled pump with a 440 V motor; state the head.', aka: ['water pump', 'circulating pump'], made: ['{cast iron|bronze|stainless 316}, {3|5|10|20|30|50} m³/h'] },
  { name: 'Multistage booster pump', unit: 'piece', description: 'Vertical stainless pump for fresh water; state the head.', aka: ['hydrophore pump', 'Grundfos CR'], made: ['{1|3|5|10|15} m³/h'] },
  { name: 'Hot water circulator', unit: 'piece', description: 'Glandless 220 V pump for domestic hot water.', aka: ['circulation pump'], made: ['{DN25|DN32}, {4|6|8} m head'] },
  { name: 'Gear pump', unit: 'piece', description: 'Motor-driven pump for fuel and lubricating oil.', aka: ['oil transfer pump'], made: ['{0.5|1|2|3|5|10} m³/h'] },
  { name: 'Hydraulic gear pump', unit: 'piece', description: 'Bare pump for a power pack; state rotation, shaft and flange.', made: ['{4|6|8|11|14|16|19|22} cm³/rev'] },
  { name: 'Progressive cavity pump', unit: 'piece', description: 'Screw pump for sludge and bilge water.', aka: ['Mono pump', 'sludge pump'], made: ['{1|2.5|5|10} m³/h'] },
  { name: 'Progressive cavity pump stator', unit: 'piece', description: 'Rubber stator; state the pump maker and model.', aka: ['Mono pump stator'], made: ['{nitrile|EPDM|FKM}'] },
  { name: 'Chemical dosing pump', unit: 'piece', description: 'Adjustable 220 V diaphragm pump for water treatment.', aka: ['metering pump'], made: ['{1|5|10|20} l/h'] },
  { name: 'Hydrostatic test pump', unit: 'piece', description: 'Hand pump with tank and gauge for pressure testing pipes.', aka: ['pressure test pump'], made: ['{25|60|100} bar'] },
  { name: 'Flexible pump impeller', unit: 'piece', description: 'Rubber impeller for boat engine cooling; state the pump model.', aka: ['Jabsco impeller', 'Johnson impeller', 'sea water pump impeller'], made: ['{neoprene|nitrile}, {40|51|57|65|95} mm'] },
  { name: 'Heat exchanger tube plug', unit: 'piece', description: 'Taper plug for a leaking tube, sized by the tube.', aka: ['condenser plug', 'boiler tube plug'], made: ['{brass|steel}, {10|12|16|19|25|38|51} mm'] },
  { name: 'Plate heat exchanger gasket', unit: 'piece', description: 'Gasket for one plate; state the maker and plate type.', aka: ['plate cooler gasket', 'PHE gasket'], made: ['{nitrile|EPDM}'] },
];
