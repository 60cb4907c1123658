import { foldText, squeezeSpaces } from '@neven/domain/text/fold';
import OpeningHours from 'opening_hours';
import { readRules } from './hoursRules.js';
import { DAY_MINUTES, EVERY_DAY, tokeniseHours } from './hoursTokens.js';

const IN_BULGARIA = { address: { country_code: 'bg' } };

const plainSpelling = text =>
  squeezeSpaces(text)
    .replace(/[‐-―−÷]/g, '-')
    .replace(
      /(?<![\d:.])(\d{1,2})(?:\.(\d\d)|,(00|30|45))(?![\d:])/g,
      '$1:$2$3',
    );

/**
 * The library mends mappers' spellings ("Mon-Fri 9am-5pm") and refuses broken ones. The week
 * is built here, because the library lets Saturday's rule cut Friday's night short at midnight.
 */
const standardOsm = text => {
  try {
    return new OpeningHours(text, IN_BULGARIA).prettifyValue();
  } catch {
    return '';
  }
};

const overlap = (ranges, others) =>
  ranges.some(([open, close]) =>
    others.some(([start, end]) => open < end && start < close),
  );

/** A later rule replaces a day's hours, unless it plainly gives a further shift. */
const buildWeek = rules => {
  const week = EVERY_DAY.map(() => []);
  rules.forEach(({ days, ranges, isAfterComma }, at) => {
    const mayAdd =
      ranges.length > 0 &&
      (isAfterComma || String(days) === String(rules[at - 1]?.days));
    for (const day of days) {
      week[day] =
        mayAdd && !overlap(week[day], ranges)
          ? [...week[day], ...ranges]
          : ranges;
    }
  });
  return week;
};

const joinRanges = ranges => {
  const joined = [];
  for (const [open, close] of ranges.toSorted(([a], [b]) => a - b)) {
    const last = joined.at(-1);
    if (last && open <= last[1]) {
      last[1] = Math.max(last[1], close);
    } else {
      joined.push([open, close]);
    }
  }
  return joined;
};

const isRoundTheClock = week =>
  week.every((ranges, day) =>
    joinRanges([
      ...week.at(day - 1).map(range => range.map(time => time - DAY_MINUTES)),
      ...ranges,
    ]).some(([open, close]) => open <= 0 && close >= DAY_MINUTES),
  );

const clockTime = minutes =>
  [Math.floor(minutes / 60), minutes % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');

const recordsOf = (day, [open, close]) => {
  const overnight = close - DAY_MINUTES;
  // Two clock times can't say "a day or more", so that is cut at midnight.
  return overnight > 0 && overnight >= open
    ? [
        ...recordsOf(day, [open, DAY_MINUTES]),
        ...recordsOf((day + 1) % 7, [0, overnight]),
      ]
    : [
        {
          day,
          open: clockTime(open),
          close: clockTime(overnight > 0 ? overnight : close),
        },
      ];
};

/**
 * Reads a week, in OpenStreetMap's syntax or in Bulgarian, as `{is24h, hours}`.
 * Null for what is unclear, or differs from week to week.
 */
export const readHours = text => {
  const plain = plainSpelling(text);
  const isOsm = !/[а-я]|^24 ?(h|\/ ?24)$|^non.?stop$/i.test(plain);
  const tokens = tokeniseHours(foldText(isOsm ? standardOsm(plain) : plain));
  const rules = tokens && readRules(tokens, { isOsm });
  const week = buildWeek(rules ?? []).map(joinRanges);
  if (isRoundTheClock(week)) {
    return { is24h: true, hours: [] };
  }
  const hours = week.flatMap((ranges, day) =>
    ranges.flatMap(range => recordsOf(day, range)),
  );
  return hours.length > 0 ? { is24h: false, hours } : null;
};
