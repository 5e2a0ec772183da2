/** Reads a time of day as people type it (`6`, `600`, `0600`, `6:00`, `6.00`) as `06:00`, or gives undefined. */
export function readTypedTime(text) {
  const [, hours, minutes = '00'] = /^([01]?\d|2[0-3])(?:[:.,h ]?([0-5]\d))?$/.exec(text.trim()) ?? [];
  return hours && `${hours.padStart(2, '0')}:${minutes}`;
}
