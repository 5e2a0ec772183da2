import { foldText } from '#domain/foldText.js';
import { itemCodeFromCell } from '#domain/itemCodes.js';
import { cellText } from '#platform/spreadsheets/index.js';
import { describeItem } from '../requestSheet.js';

/** Ties a row to its line however the sheet is sorted, and to no line of another request. */
export const lineKey = ({ id }, position) => `L${position + 1}-${id.slice(-6).toUpperCase()}`;

const plain = (text) => foldText(cellText(text)).replace(/\s+/g, ' ').trim();

function indexBy(lines, keyOf) {
  const index = new Map();
  lines.forEach((line, position) => {
    const key = keyOf(line, position);
    if (key) index.set(key, [...(index.get(key) ?? []), line]);
  });
  return index;
}

/** Keeps those that pass `test`, unless none does. */
function narrow(candidates, test) {
  const passing = candidates.length > 1 ? candidates.filter(test) : candidates;
  return passing.length > 0 ? passing : candidates;
}

/** Gives a function from a row's cells to the lines that it can mean. Without its key, a row is known by its item. */
export function lineFinder(lines) {
  const byKey = indexBy(lines, lineKey);
  const byDescription = indexBy(lines, ({ description }) => plain(description));
  const bySheetDescription = indexBy(lines, (line) => plain(describeItem(line)));
  const byCode = indexBy(lines, ({ itemCode }) => itemCode);
  const remarks = new Map(lines.map((line) => [line, plain(line.remark)]));

  return ({ key, description, code, remark, requestedQty }) => {
    if (key) return byKey.get(cellText(key).toUpperCase()) ?? [];
    const text = plain(description);
    const sameItem =
      bySheetDescription.get(text) ?? byDescription.get(text) ?? byCode.get(itemCodeFromCell(code)) ?? [];
    const rowRemark = plain(remark);
    const sameRemark = narrow(sameItem, (line) => remarks.get(line) === rowRemark);
    return narrow(sameRemark, ({ qty }) => qty === cellText(requestedQty));
  };
}
