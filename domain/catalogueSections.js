/** The trade's sections of ship stores. An item's `category` is the first two digits of its code. */
export const CATALOGUE_SECTIONS = [
  { category: '00', title: 'Provisions' },
  { category: '10', title: 'Slop chest' },
  { category: '11', title: 'Welfare items' },
  { category: '15', title: 'Cloth and linen products' },
  { category: '17', title: 'Tableware and galley utensils' },
  { category: '19', title: 'Clothing' },
  { category: '21', title: 'Rope and hawsers' },
  { category: '23', title: 'Rigging equipment and general deck items' },
  { category: '25', title: 'Marine paint' },
  { category: '27', title: 'Painting equipment' },
  { category: '31', title: 'Safety protective gear' },
  { category: '33', title: 'Safety equipment' },
  { category: '35', title: 'Hose and couplings' },
  { category: '37', title: 'Nautical equipment' },
  { category: '39', title: 'Medicine' },
  { category: '45', title: 'Petroleum products' },
  { category: '47', title: 'Stationery' },
  { category: '49', title: 'Hardware' },
  { category: '51', title: 'Brushes and mats' },
  { category: '53', title: 'Lavatory equipment' },
  { category: '55', title: 'Cleaning material and chemicals' },
  { category: '59', title: 'Pneumatic and electrical tools' },
  { category: '61', title: 'Hand tools' },
  { category: '63', title: 'Cutting tools' },
  { category: '65', title: 'Measuring tools' },
  { category: '67', title: 'Metal sheets and bars' },
  { category: '69', title: 'Screws and nuts' },
  { category: '71', title: 'Pipes and tubes' },
  { category: '73', title: 'Pipe and tube fittings' },
  { category: '75', title: 'Valves and cocks' },
  { category: '77', title: 'Bearings' },
  { category: '79', title: 'Electrical equipment' },
  { category: '81', title: 'Packing and jointing' },
  { category: '85', title: 'Welding equipment' },
  { category: '87', title: 'Machinery equipment' },
];

const titles = new Map(CATALOGUE_SECTIONS.map(({ category, title }) => [category, title]));

/** An operator's list may have sections of its own, which go by their number. */
export const sectionTitle = (category) => titles.get(category) ?? `Section ${category}`;
