export const inSection = (records, category) =>
  category ? records.filter((record) => record.category === category) : records;

/** How many items are in each section, of `records` that are each an item or a group with a `size`. */
export function countBySection(records) {
  const counts = new Map();
  for (const { category, size = 1 } of records) counts.set(category, (counts.get(category) ?? 0) + size);
  return [...counts.keys()].sort().map((category) => ({ category, count: counts.get(category) }));
}
