import { rfqLineSchema } from '#domain/schemas/rfqLine.js';

const isAnswered = (field, answer) => Boolean(rfqLineSchema.shape[field].safeParse(answer[field]).data);

/**
 * An imported row with the user's `answer` to it: corrected fields, a chosen `match`, or `isLeftOut`.
 * Gives the `line` that it will become, and whether it `isOpen`, with a question still to answer.
 */
export function checkRow(row, answer = {}) {
  const { match, isLeftOut = false, ...corrections } = answer;
  const { description, qty, unit, remark } = { ...row, ...corrections };
  const item = match ?? row.item;
  return {
    row,
    answer,
    isLeftOut,
    isOpen: !isLeftOut && row.problems.some(({ field }) => !isAnswered(field, corrections)),
    line: {
      itemCode: item?.code ?? row.itemCode,
      name: item?.name ?? description,
      description: description ?? item?.name,
      qty,
      // The ship's unit stands: 220 m of rope never becomes 220 coils.
      unit: unit ?? item?.unit ?? 'piece',
      remark,
    },
  };
}
