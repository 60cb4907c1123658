export const sum = values => values.reduce((total, value) => total + value, 0);

export const median = values =>
  [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)];

/** The first item with the highest score. */
export const best = (items, scoreOf) => {
  const scores = items.map(scoreOf);
  return items[scores.indexOf(Math.max(...scores))];
};

/** How far two stretches of a line cover each other. Negative for the gap between them. */
export const overlap = (a, b) => Math.min(a.x1, b.x1) - Math.max(a.x0, b.x0);

/** Cuts a list into runs, wherever `belongs(run, item)` is false. */
export const runsOf = (items, belongs) => {
  const runs = [];
  for (const item of items) {
    if (runs.length > 0 && belongs(runs.at(-1), item)) {
      runs.at(-1).push(item);
    } else {
      runs.push([item]);
    }
  }
  return runs;
};
