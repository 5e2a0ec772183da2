import fc from 'fast-check';
import { expect, it } from 'vitest';
import { searchBaskets } from './baskets.js';
import { sum } from './decimal.js';

function search(offers, maxSuppliers) {
  const steps = searchBaskets(offers, maxSuppliers);
  let step;
  do step = steps.next();
  while (!step.done);
  return step.value;
}

/** Tries every way to give each line to a supplier or to none, which shares no reasoning with the search. */
function bruteForce(offers, lineCount, maxSuppliers) {
  let assignments = [[]];
  for (let line = 0; line < lineCount; line += 1) {
    const sellers = [null, ...[...offers.keys()].filter((index) => offers[index].amounts[line] !== null)];
    assignments = assignments.flatMap((start) => sellers.map((seller) => [...start, seller]));
  }
  const baskets = assignments.map((sellers) => {
    const suppliers = [...new Set(sellers)].filter((seller) => seller !== null).sort();
    const amounts = sellers.flatMap((seller, line) => (seller === null ? [] : offers[seller].amounts[line]));
    const payable = sum(amounts) + sum(suppliers.map((index) => offers[index].charges));
    return { linesCovered: amounts.length, payable, suppliers };
  });
  const [best] = baskets
    .filter(({ suppliers }) => suppliers.length > 0 && suppliers.length <= maxSuppliers)
    .sort(
      (a, b) =>
        b.linesCovered - a.linesCovered ||
        Number(a.payable - b.payable) ||
        a.suppliers.length - b.suppliers.length ||
        a.suppliers.join().localeCompare(b.suppliers.join()),
    );
  return best ?? null;
}

// Few different amounts, so that ties are common.
const amount = fc.bigInt({ min: 0n, max: 4n });
const market = fc.integer({ min: 1, max: 4 }).chain((lineCount) => {
  const amounts = fc.array(fc.option(amount, { freq: 2 }), { minLength: lineCount, maxLength: lineCount });
  return fc.tuple(fc.constant(lineCount), fc.array(fc.record({ charges: amount, amounts }), { maxLength: 6 }));
});

it.each([1, 3])('finds the basket of at most %i suppliers that brute force finds', (maxSuppliers) => {
  const agrees = ([lineCount, offers]) => {
    const basket = search(offers, maxSuppliers);
    const best = bruteForce(offers, lineCount, maxSuppliers);
    if (!best) return void expect(basket).toBeNull();

    const { linesCovered, payable, picks } = basket;
    expect({ linesCovered, payable, suppliers: picks.map(({ offer }) => offers.indexOf(offer)) }).toEqual(best);
    const costs = picks.flatMap(({ offer, lines }) => [offer.charges, ...lines.map((line) => offer.amounts[line])]);
    expect(sum(costs)).toBe(payable);
    expect(new Set(picks.flatMap(({ lines }) => lines)).size).toBe(linesCovered);
  };
  fc.assert(fc.property(market, agrees), { seed: 19, numRuns: 1500 });
});
