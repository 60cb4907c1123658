export const addTo = (groups, key, item) => {
  const group = groups.get(key);
  if (group) {
    group.push(item);
  } else {
    groups.set(key, [item]);
  }
};

export const groupBy = (items, keyOf) => {
  const groups = new Map();
  for (const item of items) {
    addTo(groups, keyOf(item), item);
  }
  return groups;
};

/** Without repeats and blanks. */
export const distinct = values => [...new Set(values)].filter(Boolean);

/** The commonest value that is not blank, or null. */
export const commonest = values =>
  [...groupBy(values.filter(Boolean), value => value).values()].sort(
    (a, b) => b.length - a.length,
  )[0]?.[0] ?? null;
