/** What a write is about: its record, or for a setting such as `PATCH /company`, its path. */
export const subjectOf = (write) => write.record?.id ?? write.path;

/** The subjects that a new write must wait for: its own, those it lists, and each queued record whose id it names. */
export function subjectsBefore(write, queued) {
  const text = write.path + JSON.stringify(write.body ?? null);
  const named = queued.map(({ record }) => record?.id).filter((id) => id && text.includes(id));
  return [...new Set([subjectOf(write), ...(write.dependsOn ?? []), ...named])];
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
export const heldByDiscarding = (write, writes) =>
  write.file && !write.creates ? [] : writes.filter((other) => waitsFor(other, write));
