const DRUMS = '{25|200} l';

export default [
  { name: 'Degreaser', unit: 'drum', description: 'For engine room plates, machinery and decks.', aka: ['engine room cleaner', 'oil and grease remover', 'Enviroclean', 'Aquabreak'], made: ['{water-based|solvent-based|citrus|quick-separating}, {5|25|200} l'] },
  { name: 'Rust remover', unit: 'drum', description: 'Phosphoric acid cleaner for rust streaks on paint.', aka: ['Metal Brite', 'rust stain remover', 'Ospho', 'phosphating liquid'], made: ['{liquid|gel}, {5|25} l'] },
  { name: 'Cargo hold cleaner', unit: 'drum', description: 'State the last cargo and the next.', aka: ['hold cleaning chemical', 'Aquatuff'], made: [`{alkaline|high-foam alkaline}, ${DRUMS}`] },
  { name: 'Hold barrier coating', unit: 'drum', description: 'Temporary film that eases cleaning after dirty cargo.', aka: ['hold block', 'Slip Coat'], made: [DRUMS] },
  { name: 'Cement remover', unit: 'drum', description: 'Inhibited acid for cement and lime residue.', aka: ['lime remover'], made: [DRUMS] },
  { name: 'Tank cleaner', unit: 'drum', description: 'State the cargo and the tank coating.', aka: ['tank cleaning chemical'], made: [`{alkaline|solvent-based|neutral|hydrocarbon-free}, ${DRUMS}`] },
  { name: 'Bilge cleaner', unit: 'drum', description: 'Splits quickly so that the separator still works.', made: ['{5|25|200} l'] },
  { name: 'Oil spill dispersant', unit: 'drum', description: "Use at sea only with the coastal state's consent.", aka: ['OSD'], made: [DRUMS] },
  { name: 'Pressure washer detergent', unit: 'drum', description: 'Foaming cleaner for paintwork.', made: ['{5|25} l'] },
  { name: 'Caustic soda', unit: 'bag', description: 'Strong corrosive alkali.', aka: ['sodium hydroxide', 'lye'], made: ['{flakes|pearls}, {1|5|25} kg'] },
  { name: 'Soda ash', unit: 'bag', description: 'Alkali for cleaning and neutralising.', aka: ['sodium carbonate', 'washing soda'], made: ['{5|25} kg'] },
  { name: 'Citric acid', unit: 'bag', description: 'Mild acid for descaling.', made: ['{1|5|25} kg'] },
  { name: 'Oxalic acid', unit: 'bag', description: 'Takes rust stains from paint and wood.', made: ['{1|5|25} kg'] },
  { name: 'Hydrochloric acid', unit: 'drum', description: 'Strong corrosive acid.', aka: ['muriatic acid'], made: ['{10|33}%, {5|25} l'] },
  { name: 'Sodium hypochlorite', unit: 'drum', description: 'Liquid chlorine, which weakens in store.', aka: ['chlorine solution'], made: ['12%, {5|25|200} l'] },
  { name: 'Calcium hypochlorite', unit: 'pail', description: 'Strong oxidiser, to stow cool and away from oil.', aka: ['bleaching powder', 'chlorine granules'], made: ['{1|5|25} kg'] },
  { name: 'Acetone', unit: 'can', description: 'Highly flammable cleaning solvent.', made: ['{1|5|20} l'] },
  { name: 'Methanol', unit: 'can', description: 'Toxic flammable solvent for wall wash tests.', aka: ['methyl alcohol'], made: ['{1|2.5|20} l'] },
  { name: 'Isopropyl alcohol', unit: 'can', description: 'Cleaning solvent that leaves no residue.', aka: ['IPA', 'isopropanol'], made: ['99%, {1|5|20} l'] },
  { name: 'Distilled water', unit: 'can', description: 'For batteries and water tests.', aka: ['demineralised water', 'deionised water', 'battery water'], made: ['{1|5|20} l'] },
];
