import { Op } from 'sequelize';
import { countOf } from '#domain/countOf.js';
import { todayIn } from '#domain/days.js';
import { groupThousands } from '#domain/decimal.js';
import { LIMITS } from '#domain/limits.js';
import { containsWords } from '#platform/database/textSearch.js';
import { stemText } from '../language/words.js';
import { readRoute } from './api.js';
import { formatPeriod, joinPhrases } from './format.js';

const MAX_LINES_READ = 2000;
const MAX_BIDDER_READS = 10;

/** `reference` may omit the year: PO-0007 matches PO-2027-0007. */
const matchesReference = (text, reference) => [text, text?.replace(/-\d{4}-/, '-')].includes(reference.toUpperCase());

export const isInPeriod = (day, { from, to }) => (!from || day >= from) && (!to || day <= to);

/** The lines whose description has one of `keywords`, or all `lines` when none has. */
export function preferMatchingLines(lines, keywords = []) {
  const stems = keywords.flatMap(stemText);
  const matching = lines.filter(({ description }) => stemText(description).some((stem) => stems.includes(stem)));
  return matching.length > 0 ? matching : lines;
}

/** A condition on a line's description. A stem may end in a letter that its word lacks ("batteri"), which is dropped. */
export const buildStemFilter = (stem) => containsWords(['description'], stem.replace(/i$/, ''));

/** Reads descriptions only, and only of `records`, which a route has already returned to this user. */
function findLines({ model, parentKey }, records, stems) {
  return model.findAll({
    where: { [parentKey]: records.map(({ id }) => id), [Op.or]: stems.map(buildStemFilter) },
    attributes: [[parentKey, 'recordId'], 'description'],
    limit: MAX_LINES_READ,
    raw: true,
  });
}

/** Returns `hasWord(record, word)`. Lines and bidders are searched for the `words` that no record's own text has. */
async function createWordMatcher(actor, source, records, words) {
  const stemsById = new Map(records.map((record) => [record.id, stemText(source.listTexts(record).join(' '))]));
  const hasWord = (record, word) => stemText(word).every((stem) => stemsById.get(record.id).includes(stem));
  const missingStems = words.filter((word) => !records.some((record) => hasWord(record, word))).flatMap(stemText);
  if (source.lines && missingStems.length > 0) {
    for (const { recordId, description } of await findLines(source.lines, records, missingStems)) {
      stemsById.get(recordId).push(...stemText(description).filter((stem) => missingStems.includes(stem)));
    }
  }
  if (source.listBidders && missingStems.length > 0) {
    for (const record of records.slice(0, MAX_BIDDER_READS)) {
      stemsById.get(record.id).push(...stemText((await source.listBidders(actor, record)).join(' ')));
    }
  }
  return hasWord;
}

async function filterByState(actor, records, { includes, verify }) {
  const today = todayIn(actor.timeZone);
  const matching = [];
  for (const record of records) {
    if ((!includes || includes(record, today)) && (!verify || (await verify(actor, record)))) matching.push(record);
  }
  return matching;
}

async function selectInState(actor, source, state, filters) {
  const { reference, vessel, names = [], keywords = [] } = filters;
  const { minDwt, maxDwt } = source.filtersBySize ? filters : {};
  const search = source.isSearchable && joinPhrases(reference?.split('-').at(-1), vessel).slice(0, 100);
  const readPage = (query) => readRoute(actor, source.path, { ...query, minDwt, maxDwt, pageSize: LIMITS.pageSize });
  const page = await readPage({ ...state.query, ...(search && { q: search }) });

  // A keyword counts as a filter when any record has it, also one outside this state.
  const otherRecords = keywords.length > 0 && (state.query || search) ? (await readPage()).items : [];
  const inState = await filterByState(actor, page.items, state);
  const allRecords = [
    ...new Map([...inState, ...page.items, ...otherRecords].map((record) => [record.id, record])).values(),
  ];
  const hasWord = await createWordMatcher(actor, source, allRecords, [...names, ...keywords]);
  const isKnown = (word) => allRecords.some((record) => hasWord(record, word));
  const filterWords = [...names, ...keywords.filter(isKnown)];
  // "Polar Tern" must not also select "Polar Tern II".
  const hasExactVessel = allRecords.some((record) => source.listTexts(record).includes(vessel));
  const dating = (filters.from || filters.to) && (state.dating ?? source.dating);

  const records = inState
    .filter((record) => !reference || source.listTexts(record).some((text) => matchesReference(text, reference)))
    .filter(
      (record) => !vessel || (hasExactVessel ? source.listTexts(record).includes(vessel) : hasWord(record, vessel)),
    )
    .filter((record) => filterWords.every((word) => hasWord(record, word)))
    .filter((record) => !dating || isInPeriod(dating.getDay(record, actor.timeZone), filters));
  return {
    state,
    records,
    count: records.length === page.items.length ? page.total : records.length,
    isPartial: page.total > page.items.length,
    unmatchedWords: keywords.filter((word) => !isKnown(word)),
    criteria: joinPhrases(
      state.label,
      reference && `with the reference ${reference}`,
      vessel && `for ${vessel}`,
      filterWords.length > 0 && `matching “${filterWords.join(' ')}”`,
      minDwt && `from ${groupThousands(minDwt)} DWT`,
      maxDwt && `up to ${groupThousands(maxDwt)} DWT`,
      dating && `${dating.label} ${formatPeriod(filters)}`,
    ),
  };
}

export const describesRecord = ({ reference, vessel, names = [], keywords = [] }) =>
  Boolean(reference || vessel) || names.length + keywords.length > 0;

function listStateNames({ states, defaultStates, historyStates, upcomingState }, filters, today) {
  const { state, reference, pick } = filters;
  if (state && !reference) return [state];
  // No record is made on a future day, so such a period is about what is still to come.
  if (filters.from > today) return upcomingState ? [upcomingState] : defaultStates;
  if ((pick || reference || filters.from) && states.all) return ['all'];
  // The default comes again at the end, since the last state's label describes an empty result.
  return historyStates && describesRecord(filters)
    ? [...defaultStates, ...historyStates, ...defaultStates]
    : defaultStates;
}

/**
 * Applies a look-up's `filters` to the first page of the list at `source.path`. Without `filters.state`, the first of
 * `source.defaultStates` that has a match is used. A state is `{label, query?, includes?, verify?, dating?}`,
 * where `verify(actor, record)` is a test that needs a further read.
 */
export async function selectRecords(actor, source, filters) {
  let selection;
  for (const name of listStateNames(source, filters, todayIn(actor.timeZone))) {
    selection = await selectInState(actor, source, source.states[name], filters);
    if (selection.records.length > 0 && selection.unmatchedWords.length === 0) break;
  }
  return selection;
}

export const describeSelection = ({ count, criteria }, noun) =>
  joinPhrases(count === 0 ? `I found no ${noun}s` : `I found ${countOf(count, noun)}`, criteria);

export const PARTIAL_NOTE = `I read only the first ${LIMITS.pageSize} of this list.`;
