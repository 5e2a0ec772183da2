// The first word is passed over, as in "3-way valve".
const FIRST_SIZE = /[\s,(]+[^\s,]*\d/;

const before = (text, pattern) => text.slice(0, pattern.exec(text)?.index || text.length);

/** Finds the families in a flat list: items of one section whose names agree up to their first size. */
export function groupItems(items) {
  const families = new Map();
  for (const item of items) {
    const unsized = before(item.name, FIRST_SIZE);
    const key = item.category + unsized;
    if (!families.has(key)) families.set(key, { name: before(unsized, /[,;(]/), items: [] });
    families.get(key).items.push(item);
  }
  return [...families.values()];
}
