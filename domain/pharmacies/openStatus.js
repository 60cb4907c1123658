import { isPublicHoliday } from '../holidays.js';
import { inSofia } from '../sofiaTime.js';

const DAY_MINUTES = 24 * 60;
const WEEK_MINUTES = 7 * DAY_MINUTES;

let lastClock = {};

/** Sofia's `{date, day, time}`. The last one is kept, as thousands of pharmacies ask about one minute. */
export const sofiaClock = now => {
  const minute = Math.floor(now / 60000);
  if (lastClock.minute !== minute) {
    const local = inSofia(now);
    const [date, time] = local.format('YYYY-MM-DD HH:mm').split(' ');
    lastClock = { minute, date, day: local.day(), time };
  }
  return lastClock;
};

/** `open`, `closed` or, with no hours, `unknown`. A range that ends no later than it starts runs past midnight. */
export const openState = ({ is24h, hours }, now) => {
  if (is24h) {
    return 'open';
  }
  if (hours.length === 0) {
    return 'unknown';
  }
  const { day: today, time } = sofiaClock(now);
  return hours.some(({ day, open, close }) =>
    day === today
      ? open <= time && (time < close || close <= open)
      : (day + 1) % 7 === today && close <= open && time < close,
  )
    ? 'open'
    : 'closed';
};

export const isOpen = (pharmacy, now) => openState(pharmacy, now) === 'open';

const minutesOf = time => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
const timeOf = minutes =>
  [Math.floor(minutes / 60), minutes % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');

/** Last week's, this week's and next week's ranges, in minutes from the start of today. */
const spansAround = (hours, today) =>
  hours
    .flatMap(({ day, open, close }) =>
      [-7, 0, 7].map(shift => {
        const midnight = (((day - today + 7) % 7) + shift) * DAY_MINUTES;
        return {
          start: midnight + minutesOf(open),
          end: midnight + minutesOf(close) + (close <= open ? DAY_MINUTES : 0),
        };
      }),
    )
    .sort((a, b) => a.start - b.start);

const nextChange = (hours, state, clock) => {
  const minute = minutesOf(clock.time);
  const spans = spansAround(hours, clock.day);
  // Ranges that touch are one stretch: 20:00–24:00 and then 00:00–02:00 closes at 02:00.
  const at =
    state === 'open'
      ? spans.reduce(
          (until, { start, end }) =>
            start <= until ? Math.max(until, end) : until,
          minute,
        )
      : spans.find(({ start }) => start > minute).start;
  if (at - minute > WEEK_MINUTES) {
    return null;
  }
  // Closing at midnight is today's 24:00, while opening then is tomorrow's 00:00.
  const inDays = Math.floor((state === 'open' ? at - 1 : at) / DAY_MINUTES);
  return {
    inMinutes: at - minute,
    inDays,
    day: (clock.day + inDays) % 7,
    time: timeOf(at - inDays * DAY_MINUTES),
  };
};

/**
 * `{state, next, mayDiffer}`. `next` is the coming closing or opening, as `{inMinutes, inDays, day, time}`,
 * or null if there is none. `mayDiffer` is true when today, or the day it opens, is a public holiday.
 */
export const openStatus = (pharmacy, now) => {
  const state = openState(pharmacy, now);
  if (state === 'unknown') {
    return { state, next: null, mayDiffer: false };
  }
  const clock = sofiaClock(now);
  const next = pharmacy.is24h ? null : nextChange(pharmacy.hours, state, clock);
  return {
    state,
    next,
    mayDiffer:
      isPublicHoliday(clock.date) ||
      (state === 'closed' && isPublicHoliday(clock.date, next.inDays)),
  };
};

/** The ranges that start on a day, in order. */
export const rangesOn = ({ hours }, day) =>
  hours
    .filter(range => range.day === day)
    .sort((a, b) => minutesOf(a.open) - minutesOf(b.open));
