// Families that score at least this share of the best among them are equally good answers, and take turns.
const EQUALLY_GOOD = 0.92;
const LEADING_ITEMS = 14;
const GLIMPSES = 6;

function takeBand(groups, start) {
  let end = start;
  while (end < groups.length && groups[end].score >= groups[start].score * EQUALLY_GOOD) end++;
  return groups.slice(start, end);
}

/**
 * The first `count` items of ranked groups, each `{score, size, items()}`. The best families take turns, and after
 * their first items come one each of the next few, so that no family's sizes fill the first page.
 */
export function spreadFamilies(groups, count) {
  const spread = [];
  const rests = new Map();

  function interleaveGroups(band, until) {
    let waiting = band;
    while (waiting.length > 0) {
      const unfinished = [];
      for (const group of waiting) {
        if (spread.length >= Math.min(until, count)) return;
        if (!rests.has(group)) rests.set(group, group.items().values());
        const { done, value } = rests.get(group).next();
        if (done) continue;
        spread.push(value);
        unfinished.push(group);
      }
      waiting = unfinished;
    }
  }

  const leaders = takeBand(groups, 0);
  interleaveGroups(leaders, Math.max(LEADING_ITEMS, leaders.length));
  if (leaders.length < GLIMPSES) {
    const glimpsed = groups.slice(leaders.length, leaders.length + GLIMPSES);
    interleaveGroups(glimpsed, spread.length + glimpsed.length);
  }
  for (let start = 0; start < groups.length && spread.length < count;) {
    const band = takeBand(groups, start);
    interleaveGroups(band, count);
    start += band.length;
  }
  return spread;
}
