const PLAIN = /^(\d*)[.,]?(\d*)$/;
const COMMA_OR_THOUSANDS = /^[1-9]\d{0,2},\d{3}$/;
// Groups of two before the last are the Indian way: 1,25,000.
const GROUPED = /^([1-9]\d{0,2}([.,' ])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;

function decimalString(whole, fraction = '') {
  const digits = whole.replace(/\D/g, '').replace(/^0+/, '') || '0';
  const decimals = fraction.replace(/0+$/, '');
  return decimals ? `${digits}.${decimals}` : digits;
}

/**
 * Reads a number as a person types it in a field, where a lone point is always the decimal point.
 * Gives `{value}` with a decimal string, `{choices}` with both readings of `1,480`, or `{}` for no number.
 */
export function readTypedNumber(typed) {
  const text = typed.normalize('NFKC').trim().replace(/’/g, "'");
  if (!/\d/.test(text)) return {};

  const plain = PLAIN.exec(text);
  if (plain) {
    const value = decimalString(plain[1], plain[2]);
    return COMMA_OR_THOUSANDS.test(text) ? { choices: [value, decimalString(text)] } : { value };
  }
  const grouped = GROUPED.exec(text);
  return grouped ? { value: decimalString(grouped[1], grouped[3]) } : {};
}
