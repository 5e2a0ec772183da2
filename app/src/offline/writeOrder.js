/** What a write is about: its record, or for a setting such as `PATCH /company`, its path. */
export const subjectOf = (write) => write.record?.id ?? write.path;

const serializeWrite = (write) => write.path + JSON.stringify(write.body ?? null);

/**
 * The subjects that a new write must wait for: its own, those it lists, each queued record whose id it names, and what
 * was put under its own record, such as a request's photos before its Send.
 */
export function subjectsBefore(write, queued) {
  const text = serializeWrite(write);
  const isNamed = ({ record }) => record && text.includes(record.id);
  const isUnderIt = ({ path }) => write.record && !write.merges && path.includes(write.record.id);
  const earlier = queued.filter((other) => isNamed(other) || isUnderIt(other));
  return [...new Set([subjectOf(write), ...(write.dependsOn ?? []), ...earlier.map(subjectOf)])];
}

export const byOrder = (one, other) => one.order - other.order || one.createdAt - other.createdAt;

export const waitsFor = (write, earlier) => byOrder(earlier, write) < 0 && write.dependsOn.includes(subjectOf(earlier));

/** The ids of the writes that pass `isStopped`, and of all that wait for those, however indirectly. */
export function stoppedWrites(writes, isStopped) {
  const stopped = [];
  for (const write of writes) {
    if (isStopped(write) || stopped.some((earlier) => waitsFor(write, earlier))) stopped.push(write);
  }
  return new Set(stopped.map(({ id }) => id));
}

/** What goes back to the user if a write is discarded: a Send may go out without a photo, but not without its edit. */
export function heldByDiscarding(write, writes) {
  const needsIt = (other) => !write.file || (write.creates && serializeWrite(other).includes(write.record.id));
  return writes.filter((other) => waitsFor(other, write) && needsIt(other));
}
