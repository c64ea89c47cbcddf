/** A Map from each key to its items, in first-seen order. */
export const groupBy = (items, keyOf) => {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
};

/** The first item for each key. */
export const uniqueBy = (items, keyOf) =>
  [...groupBy(items, keyOf).values()].map(([first]) => first);

export const indexById = (records) => new Map(records.map((record) => [record.id, record]));

export const chunk = (items, size) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
