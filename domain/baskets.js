// An offer is `{charges, amounts}` in the buyer's currency, tax included. `amounts` has one entry for each open line,
// null where the offer does not cover it. Offers come earliest first.

const MAX_SUPPLIERS = 3;

const isCheaper = (amount, soFar) => amount !== null && (soFar === null || amount < soFar);

function withOffer(basket, offer) {
  let { linesCovered, payable } = basket;
  for (let line = 0; line < offer.amounts.length; line += 1) {
    const amount = offer.amounts[line];
    const soFar = basket.amounts[line];
    if (!isCheaper(amount, soFar)) continue;
    if (soFar === null) linesCovered += 1;
    payable += soFar === null ? amount : amount - soFar;
  }
  return { offers: [...basket.offers, offer], linesCovered, payable: payable + offer.charges };
}

// Baskets of one size are tried in the order of their quotes, so a full tie leaves the earliest standing.
function beats(basket, best) {
  if (basket.linesCovered !== best.linesCovered) return basket.linesCovered > best.linesCovered;
  if (basket.payable !== best.payable) return basket.payable < best.payable;
  return basket.offers.length < best.offers.length;
}

function withPicks({ offers, linesCovered, payable }) {
  if (linesCovered === 0) return null;
  const picks = offers.map((offer) => ({ offer, lines: [] }));
  offers[0].amounts.forEach((_, line) => {
    let cheapest = null;
    for (const pick of picks)
      if (isCheaper(pick.offer.amounts[line], cheapest && cheapest.offer.amounts[line])) cheapest = pick;
    cheapest?.lines.push(line);
  });
  return { linesCovered, payable, picks };
}

/**
 * Tries every way to buy from at most `maxSuppliers` offers. The best covers most lines, then costs least, then has
 * fewest suppliers. Gives `{linesCovered, payable, picks: [{offer, lines}]}`, or null when nothing is covered.
 * It yields after each basket, so that a caller can do other work in between.
 */
export function* searchBaskets(offers, maxSuppliers = MAX_SUPPLIERS) {
  const empty = { offers: [], linesCovered: 0, payable: 0n, amounts: offers[0]?.amounts.map(() => null) };
  let best = empty;

  function* extend(basket, firstUnused) {
    for (let index = firstUnused; index < offers.length; index += 1) {
      const larger = withOffer(basket, offers[index]);
      if (beats(larger, best)) best = larger;
      yield;
      if (larger.offers.length === maxSuppliers) continue;
      const amounts = offers[index].amounts.map((amount, line) =>
        isCheaper(amount, basket.amounts[line]) ? amount : basket.amounts[line],
      );
      yield* extend({ ...larger, amounts }, index + 1);
    }
  }

  yield* extend(empty, 0);
  return withPicks(best);
}
