export default [
  { name: 'First aid kit', unit: 'kit', description: 'Stocked case for the galley, engine room or bridge.', aka: ['first aid box'], made: ['{10|25|50} persons', '{burns|galley|responder bag|refill}'] },
  { name: 'Stretcher', unit: 'piece', description: 'Carries a casualty, the Neil Robertson type through manholes and up trunks.', aka: ['litter', 'backboard'], made: ['{Neil Robertson|folding|scoop|spine board}'] },
  { name: 'Defibrillator', unit: 'piece', description: 'Automated external unit with voice prompts.', aka: ['AED'] },
  { name: 'Defibrillator pads', unit: 'set', description: "Adult electrodes, for which state the unit's model.", aka: ['AED pads'] },
  { name: 'Defibrillator battery', unit: 'piece', description: "State the unit's model.", aka: ['AED battery'] },
  { name: 'Oxygen resuscitator', unit: 'set', description: 'Portable case with cylinder, regulator and masks.', aka: ['oxygen resuscitation kit', 'MFAG oxygen set'] },
  { name: 'Eyewash solution', unit: 'bottle', description: 'Sterile saline for rinsing the eyes.', aka: ['eye wash bottle', 'eyewash refill'], made: ['{250 ml|500 ml|1 l}'] },
];
