import { invalidField } from '../errors.js';
import { HEADER_SEARCH_ROWS, MAX_COLUMNS } from './limits.js';
import { collectFilledRows, decodeText, notASpreadsheet } from './parseDelimited.js';
import { runParser } from './runParser.js';

const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_BYTES = 32 * 1024;

// Commas and semicolons also stand in plain sentences, so with no header they count only if every row has as many.
function chooseDelimiter(sample, limits, headerScore) {
  const trials = DELIMITERS.map((delimiter) => {
    const rows = collectFilledRows(sample, delimiter, limits)
      .filter(({ cells }) => cells.length <= MAX_COLUMNS)
      .slice(0, HEADER_SEARCH_ROWS);
    const isEven =
      rows.length > (delimiter === ',' ? 1 : 0) && rows.every(({ width }) => width > 1 && width === rows[0].width);
    return { delimiter, score: headerScore(rows), splits: delimiter === '\t' ? sample.includes('\t') : isEven };
  });
  return trials.sort((a, b) => b.score - a.score || b.splits - a.splits)[0].delimiter;
}

/** The one sheet of a .csv file or of pasted rows. The delimiter is the one under which `headerScore` is highest. */
export function readDelimited(bytes, limits, headerScore) {
  const sample = decodeText(bytes.subarray(0, SAMPLE_BYTES))
    .split('\n', 2 * HEADER_SEARCH_ROWS)
    .join('\n');
  if (sample.includes('\0') || sample.startsWith('%PDF-')) throw notASpreadsheet();
  if (/^\s*<(!doctype|html|table|\?xml)/i.test(sample)) {
    throw invalidField('file', 'This is a web page or an XML file. Open it in Excel and Save as .xlsx.');
  }
  return runParser('./parseDelimited.js', bytes, { delimiter: chooseDelimiter(sample, limits, headerScore), limits });
}
