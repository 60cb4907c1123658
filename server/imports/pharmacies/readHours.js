const DAYS = ['su', 'mo', 'tu', 'we', 'th', 'fr', 'sa'];
const TIME = String.raw`(?:(?:[01]\d|2[0-3]):[0-5]\d|24:00)`;
const DAY = `(${DAYS.join('|')})`;
const RULE = new RegExp(
  `^${DAY}(?:-${DAY})? (${TIME}-${TIME}(?:,${TIME}-${TIME})*)$`,
);

/** Reads `24/7` or `Mo-Fr 08:00-20:00; Sa 09:00-14:00` as `{is24h, hours}`. Null if it can't. */
export const readHours = text => {
  if (text === '24/7') {
    return { is24h: true, hours: [] };
  }
  const rules = text
    .toLowerCase()
    .split(';')
    .map(rule => RULE.exec(rule.trim()));
  if (!rules.every(Boolean)) {
    return null;
  }
  const hours = rules.flatMap(([, first, last = first, ranges]) =>
    Array.from(
      { length: ((DAYS.indexOf(last) - DAYS.indexOf(first) + 7) % 7) + 1 },
      (_, step) => (DAYS.indexOf(first) + step) % 7,
    ).flatMap(day =>
      ranges.split(',').map(range => ({
        day,
        open: range.slice(0, 5),
        close: range.slice(6),
      })),
    ),
  );
  return { is24h: false, hours };
};
