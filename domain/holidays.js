const DAY_MS = 24 * 60 * 60 * 1000;

// The days off of the Labour Code's article 154.
const FIXED_DAYS = [
  '01-01',
  '03-03',
  '05-01',
  '05-06',
  '05-24',
  '09-06',
  '09-22',
  '12-24',
  '12-25',
  '12-26',
];
const GOOD_FRIDAY_TO_EASTER_MONDAY = [-2, -1, 0, 1];
// Holds from 1900 to 2099.
const JULIAN_LAG_DAYS = 13;

/** Meeus's rule for the Julian calendar. */
const orthodoxEaster = year => {
  const toFullMoon = (19 * (year % 19) + 15) % 30;
  const toSunday = (2 * (year % 4) + 4 * (year % 7) - toFullMoon + 34) % 7;
  return Date.UTC(year, 2, 22 + toFullMoon + toSunday + JULIAN_LAG_DAYS);
};

const isWeekend = day => [0, 6].includes(new Date(day).getUTCDay());

const holidaysOf = year => {
  const fixed = FIXED_DAYS.map(day => Date.parse(`${year}-${day}`));
  const holidays = new Set([
    ...fixed,
    ...GOOD_FRIDAY_TO_EASTER_MONDAY.map(
      days => orthodoxEaster(year) + days * DAY_MS,
    ),
  ]);
  // A fixed holiday on a weekend frees the next working day. Easter frees none.
  for (let day of fixed.filter(isWeekend)) {
    while (isWeekend(day) || holidays.has(day)) {
      day += DAY_MS;
    }
    holidays.add(day);
  }
  return holidays;
};

/** Whether a date such as 2027-05-03, or the day `daysLater`, is a public holiday in Bulgaria. */
export const isPublicHoliday = (date, daysLater = 0) => {
  const day = Date.parse(date) + daysLater * DAY_MS;
  return holidaysOf(new Date(day).getUTCFullYear()).has(day);
};
