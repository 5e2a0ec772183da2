const DECIMAL = /^(\d{1,30})?(?:\.(\d{0,30}))?$/;

// JavaScript prints numbers below a millionth with an exponent.
function plainDigits(number) {
  const [mantissa, exponent] = String(number).split('e-');
  return exponent ? `0.${'0'.repeat(exponent - 1)}${mantissa.replace('.', '')}` : mantissa;
}

/**
 * Reads a decimal string or a JSON number as a BigInt scaled by 10^scale.
 * Gives null for a negative, for more decimals than `scale` holds, and for anything that is no number.
 */
export function parseDecimal(value, scale) {
  const text = typeof value === 'number' ? plainDigits(value) : value;
  const [, whole = '', fraction = ''] = (typeof text === 'string' && DECIMAL.exec(text.trim())) || [];
  if (!whole && !fraction) return null;
  if (/[1-9]/.test(fraction.slice(scale))) return null;
  return BigInt(whole + fraction.slice(0, scale).padEnd(scale, '0'));
}

/** Writes a scaled BigInt as a decimal string, dropping trailing zeros down to `minDecimals`. */
export function formatDecimal(scaled, scale, minDecimals = 0) {
  if (scaled < 0n) return `-${formatDecimal(-scaled, scale, minDecimals)}`;
  const digits = scaled.toString().padStart(scale + 1, '0');
  const point = digits.length - scale;
  let end = digits.length;
  while (end > point + minDecimals && digits[end - 1] === '0') end -= 1;
  return end === point ? digits.slice(0, point) : `${digits.slice(0, point)}.${digits.slice(point, end)}`;
}

/** Divides two non-negative BigInts, rounding half up. */
export const divideRounded = (dividend, divisor) => (2n * dividend + divisor) / (2n * divisor);

const POWERS_OF_TEN = Array.from({ length: 31 }, (_, exponent) => BigInt(`1${'0'.repeat(exponent)}`));

export const powerOfTen = (exponent) => POWERS_OF_TEN[exponent];

export const sum = (values) => values.reduce((total, value) => total + value, 0n);

/** `1480.5` as people read it: `1,480.5`. */
export const groupThousands = (decimal) =>
  String(decimal).replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
