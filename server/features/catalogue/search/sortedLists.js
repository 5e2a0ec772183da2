/** The part of a sorted list from `start` up to, but not including, `end`. */
export function between(list, start, end, keyOf = (entry) => entry) {
  return list.slice(firstFrom(list, start, keyOf), firstFrom(list, end, keyOf));
}

/** The position of the first entry of a sorted list that is not below `key`. */
function firstFrom(list, key, keyOf) {
  let low = 0;
  let high = list.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (keyOf(list[middle]) < key) low = middle + 1;
    else high = middle;
  }
  return low;
}
