/** A record as it will read once the writes about it are sent. Its version stays the server's. */
export function recordWithPreviews(record, id, writes) {
  return writes.reduce((shown, write) => {
    if (write.record?.id !== id || !write.preview) return shown;
    if (write.creates) return shown ?? { actions: [], ...write.preview, id, isUnsent: true };
    return shown && { ...shown, ...write.preview, version: shown.version };
  }, record);
}

/** A list's items with their previews, after the records of its type that exist only in the queue. */
export function itemsWithPreviews(items, { type, matches = () => true }, writes) {
  const relevant = writes.filter(({ record, preview }) => preview && type && record?.type === type);
  if (relevant.length === 0) return items;
  const listed = new Set(items.map(({ id }) => id));
  const unsent = relevant
    .filter(({ creates, record }) => creates && !listed.has(record.id))
    .map(({ record }) => recordWithPreviews(undefined, record.id, relevant))
    .filter(matches)
    .reverse();
  return [...unsent, ...items.map((item) => recordWithPreviews(item, item.id, relevant))];
}

/** Whether a read names a record that the server does not have yet, and so can only be answered from the queue. */
export function namesUnsentRecord({ path, params = {} }, writes) {
  const values = Object.values(params);
  return writes.some(({ creates, record }) => creates && (path.includes(record.id) || values.includes(record.id)));
}
