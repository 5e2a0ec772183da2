/** The first position in a sorted list at which `isBefore` no longer holds. */
function firstPosition(list, isBefore) {
  let [low, high] = [0, list.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isBefore(list[middle])) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Those of `records`, which are sorted by `field`, in which it starts with `prefix`. */
export function withPrefix(records, field, prefix) {
  const [start, end] = [prefix, `${prefix}\uffff`].map((text) =>
    firstPosition(records, (record) => record[field] < text),
  );
  return records.slice(start, end);
}

export const hasNumberBetween = (numbers, start, end) =>
  numbers[firstPosition(numbers, (number) => number < start)] < end;
