import { implementReminders } from '../../src/services/reminders';

/** A scheduler as strict as Android's. `deliver()` shows what is due. Set `isGranted` or `fails` to make it misbehave. */
export const createMemoryReminders = () => {
  const pending = new Map();
  const reminders = implementReminders({
    pending,
    isGranted: true,
    fails: false,
    deliver: () => {
      const due = [...pending.values()].filter(
        ({ date }) => date <= Date.now(),
      );
      due.forEach(({ id }) => pending.delete(id));
      return due;
    },
    schedule: async (id, date, content) => {
      if (
        reminders.fails ||
        date <= Date.now() ||
        (pending.size >= 50 && !pending.has(id))
      ) {
        throw new Error('The scheduler refused');
      }
      pending.set(id, { id, date, ...content });
    },
    cancel: async id => pending.delete(id),
    erase: async () => pending.clear(),
    listPending: async () => [...pending.values()],
    isAllowed: async () => reminders.isGranted,
    openSettings: async () => {},
    watchTaps: () => () => {},
  });
  return reminders;
};
