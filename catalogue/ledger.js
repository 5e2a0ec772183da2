// A section's ledger has a line for each run of codes ever given: the first code, a space, and the pattern of the names
// that took it and the codes after it. Lines are only ever added, so a code never changes its meaning.
import { createHash } from 'node:crypto';
import { expandPattern, namePatterns } from './expand.js';

// Without E, I and O, which a spreadsheet or a reader would take for an exponent or a digit.
const LETTERS = 'ABCDFGHJKLMNPQRSTUVWXYZ';
const CODE_LENGTH = 6;

function codeAt(section, position) {
  const letter = LETTERS[Math.floor(position / 1000)];
  if (!letter) throw new Error(`Section ${section} has used all of its codes.`);
  return section + letter + String(position % 1000).padStart(3, '0');
}

/** Every name in a ledger, with its code. */
export function readLedger(ledger) {
  const codeByName = new Map();
  for (const line of ledger.split(/\r?\n/).filter(Boolean)) {
    const section = line.slice(0, 2);
    let position = LETTERS.indexOf(line[2]) * 1000 + Number(line.slice(3, CODE_LENGTH));
    for (const name of expandPattern(line.slice(CODE_LENGTH + 1))) codeByName.set(name, codeAt(section, position++));
  }
  return codeByName;
}

/** The ledger, with lines added that give the next free codes to those items of `families` that have none. */
export function extendLedger(ledger, section, families) {
  const coded = new Set(readLedger(ledger).keys());
  let extended = ledger;
  for (const pattern of families.flatMap(namePatterns)) {
    const names = expandPattern(pattern);
    const newNames = [...new Set(names)].filter((name) => !coded.has(name));
    for (const run of newNames.length === names.length ? [pattern] : newNames) {
      extended += `${codeAt(section, coded.size)} ${run}\n`;
      for (const name of expandPattern(run)) coded.add(name);
    }
  }
  return extended;
}

/** A fingerprint of what the ledger's first `count` codes mean, by default all of them. */
export function sealOf(ledger, count) {
  const entries = [...readLedger(ledger)].slice(0, count);
  return `${entries.length} ${createHash('sha256').update(JSON.stringify(entries)).digest('hex').slice(0, 16)}`;
}

/** Whether all codes that `seal` was made from still mean the same. */
export const keepsSeal = (ledger, seal) => sealOf(ledger, Number.parseInt(seal, 10)) === seal;
