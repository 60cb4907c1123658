const DAY_MS = 24 * 60 * 60 * 1000;

/** One `field` of a pack's daily prices as `{time, value}` points, with a null value wherever days are missing. Times are UTC midnights. */
export const priceLine = (history, field) =>
  history.flatMap((day, at) => {
    const point = { time: Date.parse(day.date), value: day[field] };
    const isAfterGap =
      at > 0 && point.time - Date.parse(history[at - 1].date) > DAY_MS;
    return isAfterGap
      ? [{ time: point.time - DAY_MS, value: null }, point]
      : [point];
  });
