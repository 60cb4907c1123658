const DAY_MS = 24 * 60 * 60 * 1000;
const EXPIRING_DAYS = 30;

export const STATUSES = ['expired', 'expiring', 'ok'];

// Days are counted in UTC, where none has 23 or 25 hours.
const dayAt = time => new Date(time).toISOString().slice(0, 10);

export const addDays = (day, count) => dayAt(Date.parse(day) + count * DAY_MS);

export const lastDayOf = month =>
  dayAt(Date.UTC(...month.split('-').map(Number), 0));

/** The last day on which an item is good: the printed date or the end of its use, whichever is earlier. */
export const dueDayOf = ({ expiry, opened }) => {
  const printed = lastDayOf(expiry);
  const afterOpening = opened ? addDays(opened.on, opened.daysOfUse) : printed;
  return afterOpening < printed ? afterOpening : printed;
};

export const daysLeftOf = (item, today) =>
  (Date.parse(dueDayOf(item)) - Date.parse(today)) / DAY_MS;

export const statusOf = (item, today) => {
  const daysLeft = daysLeftOf(item, today);
  if (daysLeft < 0) {
    return 'expired';
  }
  return daysLeft <= EXPIRING_DAYS ? 'expiring' : 'ok';
};

export const soonestFirst = items =>
  items
    .map(item => ({
      item,
      order: `${dueDayOf(item)} ${item.label.toLowerCase()} ${item.id}`,
    }))
    .sort((a, b) => (a.order < b.order ? -1 : 1))
    .map(({ item }) => item);
