/**
 * A record's life as a table. Each action names the sides that may take it (`by`), the statuses that it starts from
 * (`from`), what it does to the record (`done`, for the refusal) and, optionally, `unless(record, side)`: the
 * reason against it. The server enforces the table and sends `actions` with the record; the app draws its buttons
 * from those.
 */
export function stateTable(noun, moves) {
  function refusal(action, side, record) {
    const { by, from, done, unless } = moves[action];
    if (!by.includes(side)) {
      return { wrongSide: true, message: `This ${noun} can be ${done} only by the ${by.join(' or the ')}.` };
    }
    const message = from.includes(record.status)
      ? unless?.(record, side)
      : `This ${noun} cannot be ${done}: its status is “${record.status.replace(/_/g, ' ')}”.`;
    return message ? { wrongSide: false, message } : null;
  }

  const actions = (side, record) => Object.keys(moves).filter((action) => !refusal(action, side, record));

  return { refusal, actions };
}
