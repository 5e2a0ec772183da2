// Values at and beyond the edge of what a field accepts. Each is JSON source text, because JSON.stringify cannot
// produce all of them (1e999, an integer above 2^53, an array nested 20,000 deep).
import fc from 'fast-check';

const toJson = (values) => values.map((value) => JSON.stringify(value));
const NESTING_DEPTH = 20_000;

const WRONG_TYPES = [
  ...toJson([null, true, false, 0, '', 'x', [], {}, [null], [[]], ['x', 'x'], { $gt: '' }, { length: 1e9 }]),
  '{"__proto__":{"polluted":true}}',
  '{"constructor":{"prototype":{"polluted":true}}}',
  '{"toString":1,"valueOf":1,"toJSON":1}',
  '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
  '{"a":'.repeat(NESTING_DEPTH) + '1' + '}'.repeat(NESTING_DEPTH),
];

export const BAD_STRINGS = [
  ...['\0', 'a\0b', '\ud800', 'a\udc00b', ' ', '\u200b', '\u202e\ufeff\uffff', 'a\r\nBcc: b', '\u0301', 'İßﬃ😀船'],
  ...['__proto__', 'constructor', 'toString', 'null', 'undefined', '\\u0000', '\\', '%', '_', '(', '../..'],
  ...["'; --", '"', '$1 $id $companyId', "$$ $& $' $`", ':id ?', '=1+1', '<b>', 'x'.repeat(10_000)],
];

const NUMBERS = [
  ...['-1', '-0', '0.5', '1e-7', '5e-324', '1e21', '1e999', '2147483648', '9007199254740993', '9223372036854775808'],
  ...toJson(['0', '-0', '.', '1e3', '0x10', 'NaN', 'Infinity', '١٢', '1,5', '9'.repeat(400), '2147483648']),
  ...toJson(['0.001', '0.000001', '0.000000000001', '9999999.999', '999999999.999999', '999999999999.99']),
];

const DAYS = ['2027-02-29', '2027-13-01', '0000-00-00', '0001-01-01', '1900-01-01', '2999-12-31', '9999-12-31'];
const TIMES = ['', 'T23:59', 'T24:00', 'T23:59:60Z', 'T00:00:00+23:59', 'T23:59:59.999999999-23:59'];
const DATES = toJson(DAYS.flatMap((day) => TIMES.map((time) => day + time)));

const isDateField = (name, { format }) => /^date/.test(format) || /^(eta|etd|at|slot)$/.test(name);

function listBoundaryValues({ maxLength, minimum, maximum, enum: members = [] }) {
  const strings = maxLength ? ['W'.repeat(maxLength), '船'.repeat(maxLength), 'W'.repeat(maxLength + 1)] : [];
  const integers = maximum === undefined ? [] : [minimum - 1, minimum, maximum, maximum + 1];
  return toJson([...strings, ...integers, ...members]);
}

/** The array with its first entry twice, and with one entry more than `maxItems`. */
function listArrayValues({ maxItems = 10_000 }, [entry]) {
  return toJson([[entry, entry], Array(maxItems + 1).fill(entry)]);
}

/** An arbitrary of JSON texts for a `field` of `listFields`. `knownIds` are ids of records that exist. */
export function createBadValueArbitrary({ path, schemas, validValue }, knownIds) {
  const pools = schemas.flatMap((schema) => [
    listBoundaryValues(schema),
    schema.type === 'string' ? toJson(BAD_STRINGS) : [],
    schema.type === 'array' ? listArrayValues(schema, validValue) : [],
    schema.additionalProperties ? BAD_STRINGS.map((key) => `{${JSON.stringify(key)}:1}`) : [],
    schema.format === 'uuid' ? toJson(knownIds) : [],
    ['number', 'integer'].includes(schema.type) ? NUMBERS : [],
    isDateField(path.at(-1), schema) ? DATES : [],
  ]);
  return fc.oneof(...[WRONG_TYPES, ...pools].filter((pool) => pool.length > 0).map((pool) => fc.constantFrom(...pool)));
}
