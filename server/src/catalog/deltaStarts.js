const EXACT_UP_TO = 250;

/**
 * The few stamps from which deltas are built, newest first. Every `since` is rounded down to one of
 * them, which is safe because a delta only ever states how things are now. Up to EXACT_UP_TO
 * changes behind, a phone gets exactly what it lacks; further behind, at most twice that. So the
 * large deltas double in size, and all of them together hold at most three times the catalog.
 */
export const deltaStarts = ({ changes }) => {
  const counts = new Map();
  for (const ofKind of Object.values(changes)) {
    for (const { stamp } of ofKind) counts.set(stamp, (counts.get(stamp) ?? 0) + 1);
  }
  const stamps = [...counts.keys()].sort((a, b) => b - a);
  const starts = [stamps[0] ?? -Infinity];
  let size = 0;
  let sharedUpTo = 0;
  stamps.forEach((stamp, index) => {
    size += counts.get(stamp);
    if (size <= sharedUpTo) starts.pop();
    else if (size > EXACT_UP_TO) sharedUpTo = 2 * size;
    starts.push(stamps[index + 1] ?? -Infinity);
  });
  return starts;
};
