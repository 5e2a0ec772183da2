import { placeOrder } from '#test/supply.js';

export const [RAGS, SHACKLE] = ['Cotton rags, white', 'Bow shackle, galvanised'];

/** 125 kg of rags at 1.60 and 12 shackles at 8.40, which total 300.80. */
export const placeDeckOrder = ({ request, ...fields } = {}) =>
  placeOrder({
    prices: ['1.60', '8.40'],
    request: {
      title: 'Deck stores',
      lines: [
        { description: RAGS, qty: '125', unit: 'kg' },
        { itemCode: '230104', description: SHACKLE, qty: '12', unit: 'piece', remark: 'With certificate' },
      ],
      ...request,
    },
    ...fields,
  });
