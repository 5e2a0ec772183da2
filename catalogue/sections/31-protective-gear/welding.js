export default [
  { name: 'Welding helmet', unit: 'piece', description: 'Head shield for arc welding.', aka: ['welding mask', 'welding hood'], made: ['{flip-up lens|auto-darkening|safety helmet mounted}'] },
  { name: 'Welding hand shield', unit: 'piece', description: 'Hand-held screen for tack welding.', aka: ['welding face shield'] },
  { name: 'Welding filter glass', unit: 'piece', description: 'Dark lens for a shield.', aka: ['welding glass', 'black glass'], made: ['shade {9|10|11|12|13}, {51 × 108|90 × 110} mm'] },
  { name: 'Welding cover lens', unit: 'piece', description: 'Clear plate that keeps spatter off the filter.', aka: ['clear welding glass'], made: ['{51 × 108|90 × 110} mm'] },
  { name: 'Gas welding goggles', unit: 'pair', description: 'Shade 5 goggles for cutting and brazing.', aka: ['cutting goggles'], made: ['{flip-up|round lens}'] },
  { name: 'Welding gloves', unit: 'pair', description: 'Lined leather gauntlets.', aka: ["welder's gloves", 'welding gauntlets'], made: ['{arc|TIG}, size {9|10|11}'] },
  { name: 'Welding apron', unit: 'piece', description: 'Split leather bib apron.', aka: ['leather apron'] },
  { name: 'Welding jacket', unit: 'piece', description: 'Split leather jacket.', aka: ["welder's jacket"], made: ['{M|L|XL|XXL}'] },
  { name: 'Welding sleeves', unit: 'pair', description: 'Leather arm covers.', aka: ['welding arm guard'] },
  { name: 'Welding spats', unit: 'pair', description: 'Leather covers for boots and shins.', aka: ['welding leggings', 'gaiters'] },
];
