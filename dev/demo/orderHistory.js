// What the demo's orders are for, and how far each has come.

// Each line is `[catalogue phrase, quantity, usual price]`.
export const STORES = {
  deck: {
    title: 'Deck stores',
    lines: [
      ['cotton rags white', 125, 1.6],
      ['bow shackle galvanised 16 mm', 12, 8.4],
      ['mooring rope polypropylene 8 strand 64 mm', 1, 1480],
      ['chipping hammer', 6, 7.9],
    ],
  },
  paint: {
    title: 'Paint for deck maintenance',
    lines: [
      ['deck paint green 20 l', 14, 96],
      ['paint roller', 48, 2.35],
      ['paint brush 50 mm', 36, 1.8],
      ['wire brush', 24, 1.45],
    ],
  },
  engine: {
    title: 'Engine room stores',
    lines: [
      ['ball bearing 6205', 12, 7.2],
      ['welding electrode 3.2 mm', 8, 29],
      ['cutting disc 125 mm', 100, 1.1],
      ['pressure gauge 100 mm 10 bar', 6, 27.5],
      ['hose clamp', 60, 0.65],
    ],
  },
  workwear: {
    title: 'Workwear for the crew change',
    lines: [
      ['leather work gloves', 60, 2.6],
      ['boiler suit cotton orange XL', 22, 18.5],
      ['safety helmet', 10, 9.8],
    ],
  },
};

const settled = (day) => ({
  place: day,
  confirm: day - 0.2,
  dispatch: day - 2.8,
  deliver: day - 3,
  sign: day - 3.1,
  invoice: day - 4,
  pay: day - 30,
});
const awaitingPayment = (day) => ({ ...settled(day), pay: undefined });

// Each is `[vessel, port, supplier, stores, steps]`, where a step has the number of days ago that it was taken.
export const ORDERS = {
  oldest: ['polarTern', 'SGSIN', 'straits', 'paint', settled(160)],
  rotterdam: ['fulmarBay', 'NLRTM', 'maas', 'deck', settled(138)],
  santos: ['polarTern', 'BRSSZ', 'maas', 'engine', settled(121)],
  busan: ['kittiwake', 'KRPUS', 'straits', 'workwear', settled(104)],
  closed: ['polarTern', 'SGSIN', 'straits', 'deck', settled(88)],
  closedShort: [
    'polarTern',
    'ZADUR',
    'jurong',
    'workwear',
    { place: 70, confirm: 69, deliverPart: 65, closeShort: 64, invoice: 63, pay: 35 },
  ],
  overdue: ['stormPetrel', 'AEFJR', 'straits', 'paint', awaitingPayment(49)],
  overdueInEuros: ['skua', 'GRPIR', 'maas', 'engine', awaitingPayment(40)],
  paymentSent: ['polarTern', 'MYPKG', 'straits', 'workwear', { ...awaitingPayment(31), reportPayment: 1 }],
  credited: [
    'kittiwake',
    'SGSIN',
    'straits',
    'paint',
    { place: 18, confirm: 17.8, deliver: 15, invoice: 14.8, signShort: 14, credit: 13 },
  ],
  cancelled: ['skua', 'GRPIR', 'maas', 'workwear', { place: 12, cancel: 11 }],
  due: ['fulmarBay', 'BEANR', 'maas', 'paint', awaitingPayment(11)],
  signedShort: ['stormPetrel', 'SGSIN', 'straits', 'engine', { place: 8, confirm: 7.9, deliver: 5, signShort: 4.9 }],
  delivered: ['polarTern', 'MYTPP', 'straits', 'engine', { place: 4, confirm: 3.9, dispatch: 1.2, deliver: 1 }],
  partDelivered: ['fulmarBay', 'NLRTM', 'maas', 'deck', { place: 3.4, confirm: 3.3, dispatch: 0.5, deliverPart: 0.3 }],
  dispatched: ['fulmarBay', 'NLRTM', 'maas', 'engine', { place: 3, confirm: 2.9, dispatch: 0.1 }],
  confirmed: ['polarTern', 'SGSIN', 'straits', 'paint', { place: 1.5, confirm: 1.4 }],
  placed: ['kittiwake', 'KRPUS', 'straits', 'deck', { place: 0.1 }],
};
