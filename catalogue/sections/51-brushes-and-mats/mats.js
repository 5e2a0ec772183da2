const SIZES = '{40 × 60|45 × 75|60 × 90|90 × 150} cm';

export default [
  { name: 'Door mat', unit: 'piece', description: 'Keeps deck dirt out of the accommodation.', aka: ['doormat', 'entrance mat', 'coco mat'], made: [`{coir|rubber|vinyl loop|rubber-backed textile}, ${SIZES}`] },
  { name: 'Rubber ring mat', unit: 'piece', description: 'Open mat that drains in galleys and wet spaces.', aka: ['galley mat', 'perforated rubber mat', 'hollow mat'], made: ['{40 × 60|60 × 80|80 × 120|100 × 150} cm'] },
  { name: 'Anti-fatigue mat', unit: 'piece', description: 'Cushioned mat for standing work.', made: ['{60 × 90|90 × 150} cm'] },
  { name: 'Floor matting', unit: 'm', description: 'Non-slip runner for alleyways, cut from the roll.', aka: ['anti-slip rubber mat', 'floor runner'], made: ['{ribbed rubber|studded rubber|PVC mesh|vinyl loop}, {90|100|120} cm wide'] },
  { name: 'Carpet runner', unit: 'm', description: 'Flame-retardant carpet for passages.', aka: ['corridor carpet'], made: ['{blue|red|green|grey}, {70|100} cm wide'] },
  { name: 'Shower mat', unit: 'piece', description: 'Grips the tray with suckers.', aka: ['anti-slip bath mat'], made: ['rubber, {53 × 53|35 × 70} cm'] },
  { name: 'Sticky mat', unit: 'pack', description: 'Peel-off sheets that take cargo dust from boots.', aka: ['tacky mat'], made: ['{45 × 90|60 × 90} cm'] },
  { name: 'Floor protection film', unit: 'roll', description: 'Adhesive film for alleyways in port and dry dock.', aka: ['carpet protector'], made: ['{60|100} cm × 50 m'] },
  { name: 'Boot scraper', unit: 'piece', description: 'Fixed brushes at the accommodation door.', aka: ['boot cleaner'] },
];
