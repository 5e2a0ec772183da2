import { useCallback, useMemo, useState } from 'react';
import { ordersOf, picksOf } from './choice';

const AS_OFFERED = {};

/** The buyer's choice, which starts as the best basket, and the orders that it would place. */
export function useChoice(comparison) {
  const [choice, choose] = useState({ kind: 'bestBasket' });
  const { kind, quantities = AS_OFFERED } = choice;
  const picks = useMemo(() => picksOf(comparison, choice), [comparison, choice]);
  const orders = useMemo(() => ordersOf(comparison, picks, quantities), [comparison, picks, quantities]);

  const changeLine = useCallback(
    (position, pickAfter, quantity) =>
      choose((last) => ({
        kind: 'own',
        picks: picksOf(comparison, last).map((pick, other) => (other === position ? pickAfter(pick) : pick)),
        quantities: { ...last.quantities, [position]: quantity },
      })),
    [comparison],
  );
  const toggle = useCallback(
    (position, quoteId) => changeLine(position, (pick) => (pick === quoteId ? null : quoteId)),
    [changeLine],
  );

  return {
    ...{ kind, picks, quantities, orders, choose, toggle },
    setQuantity: (position, quantity) => changeLine(position, (pick) => pick, quantity),
    chooseQuote: ({ id }) => choose({ kind: 'quote', quoteId: id }),
    clear: () => choose({ kind: 'own', picks: [] }),
  };
}
