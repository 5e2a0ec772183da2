/** `IMO 9074729` and ` 9074729 ` both mean `9074729`. */
export const normaliseImo = (typed) =>
  String(typed)
    .replace(/\s/g, '')
    .replace(/^imo(no\.?)?[:#.-]?/i, '');

/** Seven digits, of which the last checks the first six, weighted 7 down to 2. */
export function isValidImo(imo) {
  if (!/^\d{7}$/.test(imo) || imo === '0000000') return false;
  const weighted = [...imo.slice(0, 6)].reduce((total, digit, index) => total + digit * (7 - index), 0);
  return weighted % 10 === Number(imo[6]);
}
