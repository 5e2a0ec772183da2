// Gives the starter catalogue's new items the next free codes of their sections. See docs/catalogue.md.
import { readFileSync, writeFileSync } from 'node:fs';
import { readSections, SEALS_FILE } from '#catalogue/index.js';
import { extendLedger, keepsSeal, readLedger, sealOf } from '#catalogue/ledger.js';

const seals = new Map(JSON.parse(readFileSync(SEALS_FILE, 'utf8')));
const sections = await readSections();

const broken = sections.find(({ category, ledger }) => seals.has(category) && !keepsSeal(ledger, seals.get(category)));
if (broken) {
  console.error(
    `catalogue/codes/${broken.category}.txt was edited, so a code has changed its meaning. Restore the file.`,
  );
  process.exit(1);
}

for (const { category, families, ledger, ledgerFile } of sections) {
  const extended = extendLedger(ledger, category, families);
  if (extended === ledger) continue;
  writeFileSync(ledgerFile, extended);
  seals.set(category, sealOf(extended));
  console.log(`Section ${category}: ${readLedger(extended).size - readLedger(ledger).size} new codes`);
}
writeFileSync(
  SEALS_FILE,
  `[\n${[...seals]
    .sort()
    .map(([category, seal]) => `  ["${category}", "${seal}"]`)
    .join(',\n')}\n]\n`,
);
