import { listStarterCategories, loadStarterSection } from '#catalogue/index.js';
import { settings } from '#platform/settings.js';

const sectionsByCategory = new Map();

async function loadSection(category) {
  const families = settings.starterCatalogue ? await loadStarterSection(category) : [];
  const items = families.flatMap((family) => family.items);
  return { families, itemsByCode: new Map(items.map((item) => [item.code, item])) };
}

function getSection(category) {
  if (!sectionsByCategory.has(category)) {
    const section = loadSection(category).catch((error) => {
      sectionsByCategory.delete(category);
      throw error;
    });
    sectionsByCategory.set(category, section);
  }
  return sectionsByCategory.get(category);
}

/** All starter families, or none if the operator has hidden them. */
export async function getStarterFamilies() {
  const families = [];
  // One section at a time, so that the event loop runs between them.
  for (const category of listStarterCategories()) families.push(...(await getSection(category)).families);
  return families;
}

/** The starter items that have these `codes`. Loads only their sections, and never queries the database. */
export async function findStarterItems(codes) {
  const items = [];
  for (const code of codes) {
    const { itemsByCode } = await getSection(code.slice(0, 2));
    if (itemsByCode.has(code)) items.push(itemsByCode.get(code));
  }
  return items;
}
