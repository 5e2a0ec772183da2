const SIZES = 'size {37 (UK 4)|38 (UK 5)|39 (UK 6)|40 (UK 6.5)|41 (UK 7)|42 (UK 8)|43 (UK 9)|44 (UK 10)|45 (UK 10.5)|46 (UK 11)|47 (UK 12)|48 (UK 13)}';
const COMMON_SIZES = 'size {39 (UK 6)|40 (UK 6.5)|41 (UK 7)|42 (UK 8)|43 (UK 9)|44 (UK 10)|45 (UK 10.5)|46 (UK 11)}';

export default [
  { name: 'Safety shoes', unit: 'pair', description: 'Low leather shoes with oil-resistant soles, in European sizes.', aka: ['working shoes', 'work shoes'], made: [`{lace-up|slip-on}, {steel|composite} toe, {S1P|S3}, ${SIZES}`] },
  { name: 'Safety boots', unit: 'pair', description: 'Lace-up leather ankle boots, in European sizes.', aka: ['work boots', 'high cut safety shoes'], made: [`{steel|composite} toe, {S1P|S3}, ${SIZES}`] },
  { name: 'Rigger boots', unit: 'pair', description: 'Pull-on leather boots with a steel toe.', aka: ['offshore boots'], made: [`{unlined|fur-lined}, ${SIZES}`] },
  { name: 'Winter safety boots', unit: 'pair', description: 'Insulated boots for icy decks.', aka: ['thermal boots', 'snow boots', 'winter shoes'], made: [SIZES] },
  { name: 'Rubber boots', unit: 'pair', description: 'Knee boots for washing down and hold cleaning.', aka: ['wellingtons', 'gumboots', 'rain boots', 'sea boots'], made: [`{plain|steel} toe, {black|yellow|green}, ${SIZES}`] },
  { name: 'Galley boots', unit: 'pair', description: 'White non-slip boots that resist fats.', aka: ['white rubber boots'], made: [COMMON_SIZES] },
  { name: 'Galley shoes', unit: 'pair', description: 'Washable non-slip shoes with a toe cap.', aka: ["cook's shoes", 'kitchen clogs', 'chef shoes'], made: [`{white|black}, ${SIZES}`] },
  { name: 'Waders', unit: 'pair', description: 'Waterproof legs on safety boots for tank work.', aka: ['hip boots'], made: [`{thigh|chest}, ${COMMON_SIZES}`] },
  { name: 'Uniform shoes', unit: 'pair', description: 'Black leather lace-ups.', aka: ['officer shoes'], made: [COMMON_SIZES] },
  { name: 'Slippers', unit: 'pair', description: 'For cabin and shower only.', aka: ['flip-flops', 'sandals', 'tsinelas'], made: [`rubber, ${COMMON_SIZES}`] },
  { name: 'Insoles', unit: 'pair', description: 'Replacement liners for work footwear.', made: [`{foam|felt|gel}, ${COMMON_SIZES}`] },
  { name: 'Ice grips', unit: 'pair', description: 'Studs that strap over boots on an icy deck.', aka: ['ice cleats', 'shoe spikes'], made: ['{M|L|XL}'] },
  { name: 'Shoe covers', unit: 'pack', description: 'Disposable covers that keep the accommodation clean in port.', aka: ['overshoes', 'boot covers'], made: ['{plastic|non-woven}, pack of 100'] },
  { name: 'Boot laces', unit: 'pair', description: 'Round braided laces.', aka: ['shoelaces'], made: ['{90|120|150} cm'] },
  { name: 'Shoe polish', unit: 'tin', description: 'Wax polish for leather.', aka: ['Kiwi polish'], made: ['{black|brown|neutral}, 50 ml'] },
];
