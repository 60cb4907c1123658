import { localDayOf } from '../text/dates.js';
import { addDays, dueDayOf, soonestFirst } from './expiry.js';

// Android's limit. That of iOS is 64.
export const MOST_PENDING = 50;
const HOUR = 9;
// An inexact alarm may be late. One that is later than this has been dropped by the system.
const LONGEST_DELAY_MS = 6 * 60 * 60 * 1000;

const morningOf = day => {
  const [year, month, date] = day.split('-').map(Number);
  return new Date(year, month - 1, date, HOUR).getTime();
};

const nextReminder = (item, now, pendingIds) => {
  if (!item.remind) {
    return null;
  }
  const dueDay = dueDayOf(item);
  const basis = `${dueDay}/${item.leadDays}`;
  const known = item.reminder?.basis === basis ? item.reminder : null;
  if (known?.isDelivered) {
    return known;
  }
  if (known?.time && known.time <= now) {
    if (!pendingIds.includes(item.notificationId)) {
      return { ...known, time: null, isDelivered: true };
    }
    if (now - known.time < LONGEST_DELAY_MS) {
      return known;
    }
  }
  const wanted = known?.day ?? addDays(dueDay, -item.leadDays);
  const day = morningOf(wanted) > now ? wanted : addDays(localDayOf(now), 1);
  return { basis, day, time: morningOf(day), isDelivered: false };
};

const withReminder = (item, reminder) => {
  const notificationId = reminder?.time ? `cabinet-${reminder.time}` : null;
  return notificationId === item.notificationId &&
    JSON.stringify(reminder) === JSON.stringify(item.reminder)
    ? item
    : { ...item, reminder, notificationId };
};

/** The item with its reminder owed, but not in the scheduler. */
export const unscheduled = (item, reminder = item.reminder) =>
  withReminder(item, reminder && { ...reminder, time: null });

/**
 * The items with `reminder` and `notificationId` brought up to date; an unchanged one is the same object.
 * A reminder is owed once for each `basis` (due day and lead). It has a `time` only while it is scheduled,
 * so one whose time has passed and which is no longer pending was delivered.
 */
export const planReminders = (items, { now, pendingIds, isAllowed }) => {
  const reminders = items.map(item => nextReminder(item, now, pendingIds));
  const soonest = [...new Set(reminders.map(reminder => reminder?.time))]
    .filter(Boolean)
    .sort((a, b) => a - b)
    .slice(0, isAllowed ? MOST_PENDING : 0);
  return items.map((item, at) =>
    soonest.includes(reminders[at]?.time)
      ? withReminder(item, reminders[at])
      : unscheduled(item, reminders[at]),
  );
};

/** One `{id, time, items}` for each morning that planned items share. */
export const notificationsOf = items =>
  [...new Set(items.map(item => item.notificationId))]
    .filter(Boolean)
    .map(id => {
      const sharing = soonestFirst(
        items.filter(item => item.notificationId === id),
      );
      return { id, time: sharing[0].reminder.time, items: sharing };
    });
