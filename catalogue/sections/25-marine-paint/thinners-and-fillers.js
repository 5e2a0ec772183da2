export default [
  { name: 'Paint thinner', unit: 'can', description: "Solvent for thinning and tool cleaning. State the maker's number.", aka: ['thinners', 'reducer'], made: ['{alkyd|epoxy|polyurethane|acrylic|chlorinated rubber|antifouling|lacquer}, {1|5|20} l'] },
  { name: 'White spirit', unit: 'can', description: 'Mineral solvent for alkyd paint and brushes.', aka: ['mineral spirits', 'turpentine', 'brush cleaner'], made: ['{1|5|20} l'] },
  { name: 'Paint hardener', unit: 'can', description: 'Spare curing agent. State the base it must match.', aka: ['curing agent', 'component B'], made: ['{epoxy|polyurethane}, {1|4} l'] },
  { name: 'Paint remover', unit: 'can', description: 'Gel that lifts old coatings.', aka: ['paint stripper'], made: ['{1|5} l'] },
  { name: 'Rust converter primer', unit: 'can', description: 'Binds light rust into a paintable film.', aka: ['Fertan'], made: ['{1|5|20} l'] },
  { name: 'Anti-slip paint additive', unit: 'bag', description: 'Grit scattered on wet deck paint.', aka: ['non-skid sand', 'antiskid powder'], made: ['{fine|coarse}, {1|5|25} kg'] },
  { name: 'Fairing filler', unit: 'can', description: 'Two-part putty that levels pits before painting.', aka: ['body filler', 'Bondo', 'masilya'], made: ['{epoxy|polyester}, {1|5} kg'] },
  { name: 'Wood filler', unit: 'can', description: 'Sandable paste for holes in joinery.', aka: ['wood putty'], made: ['{500 g|1 kg}'] },
  { name: 'Gelcoat', unit: 'kit', description: 'Surface resin with catalyst for GRP boats.', aka: ['lifeboat gel coat'], made: ['{orange|white}, 1 kg'] },
  { name: 'Fibreglass repair kit', unit: 'kit', description: 'Resin, hardener and glass mat for lifeboats and GRP boxes.', aka: ['FRP repair kit', 'GRP repair kit'], made: ['{polyester|epoxy}, {500 g|1 kg|5 kg}'] },
];
