import { useState } from 'react';

function createColumn() {
  const inputs = new Map();
  let awaitedRow;

  return {
    add(row, input) {
      inputs.set(row, input);
      if (row === awaitedRow) this.focus(row);
      return () => {
        if (inputs.get(row) === input) inputs.delete(row);
      };
    },

    /** A row that a long list has not drawn yet takes the focus once the caller has scrolled to it. */
    focus(row) {
      awaitedRow = inputs.has(row) ? undefined : row;
      inputs.get(row)?.focus();
      // In a browser, typing then replaces the number, as in a spreadsheet.
      inputs.get(row)?.select?.();
    },

    /** Moves down (1) or up (-1), past rows that have no input. */
    move(row, direction) {
      const distances = [...inputs.keys()].map((other) => (other - row) * direction).filter((distance) => distance > 0);
      if (distances.length > 0) this.focus(row + direction * Math.min(...distances));
    },
  };
}

/** Ties NumberInputs into a column that Enter and the arrow keys move through. */
export const useInputColumn = () => useState(createColumn)[0];
