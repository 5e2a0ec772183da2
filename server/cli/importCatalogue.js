import { readFile } from 'node:fs/promises';
import { countOf } from '#domain/countOf.js';
import { groupThousands } from '#domain/decimal.js';
import { importItems } from '#features/catalogue/commands/importItems.js';
import { readCatalogueFile } from '#features/catalogue/readCatalogueFile.js';
import { ApiError } from '#platform/errors.js';
import { OperatorError } from '#platform/OperatorError.js';
import { withDatabase } from './withDatabase.js';

const LISTED_ROWS = 50;
const PROGRESS_STEP = 20_000;

const refusal = (reason) => new OperatorError(`Nothing was imported. ${reason}`);

function listRows(rows, { check }) {
  const listed = check ? rows : rows.slice(0, LISTED_ROWS);
  const lines = listed.map(({ location, message, text }) => `  ${location}: ${message ?? text}`);
  const rest = rows.length - listed.length;
  return lines.concat(rest > 0 ? `  and ${groupThousands(rest)} more, which --check lists.` : []).join('\n');
}

async function read(file, options) {
  try {
    return await readCatalogueFile(await readFile(file), options);
  } catch (error) {
    if (error instanceof ApiError) throw refusal(error.message);
    if (error.syscall) throw refusal(`The file ${file} cannot be read (${error.code}).`);
    throw error;
  }
}

function reportReading({ layouts, skipped, fields }, options) {
  for (const layout of layouts) {
    const columns = layout.columns.map(({ letter, heading, field }) => `${heading ?? letter} (${field ?? 'not used'})`);
    console.log(`Columns${layout.sheet ? ` of the sheet "${layout.sheet}"` : ''}: ${columns.join(', ')}`);
  }
  if (!fields.includes('unit')) console.log('With no column of units, new items are counted by the piece.');
  if (skipped.length > 0) console.log(`Passed over ${countOf(skipped.length, 'row')}:\n${listRows(skipped, options)}`);
}

export async function importCatalogue(file, options) {
  console.log(`Reading ${file}`);
  const reading = await read(file, options);
  const { items, problems, fields } = reading;
  reportReading(reading, options);
  if (problems.length > 0)
    throw refusal(`Correct ${countOf(problems.length, 'problem')} and try again:\n${listRows(problems, options)}`);
  if (items.length === 0) throw refusal('The file has no items.');

  if (options.check) {
    for (const { code, name, unit, description } of items) console.log([code, name, unit, description].join(' | '));
    return console.log(`${countOf(items.length, 'item')} can be imported. Nothing was saved.`);
  }

  const onProgress = (saved) =>
    saved % PROGRESS_STEP === 0 && console.log(`  ${groupThousands(saved)} of ${groupThousands(items.length)}`);
  console.log(`Saving ${countOf(items.length, 'item')}`);
  const { added, updated } = await withDatabase(() => importItems(items, { fields, onProgress }));
  console.log(
    `Imported ${countOf(items.length, 'item')}: ${groupThousands(added)} added, ${groupThousands(updated)} updated.`,
  );
}
