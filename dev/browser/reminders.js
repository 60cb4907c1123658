import { implementReminders } from '../../src/services/reminders';
import { showPanel } from './panels';

const KEY = 'dev:reminders';
const REFUSED_KEY = 'dev:reminders:refused';
const REDRAW_MS = 30 * 1000;

const read = () => JSON.parse(localStorage.getItem(KEY) ?? '[]');
const isPending = ({ date }) => Date.parse(date) > Date.now();
const isAllowed = () => !localStorage.getItem(REFUSED_KEY);

/** Lists the notifications beside the phone, where pressing one taps it. */
export const createReminders = () => {
  let listener = null;

  const draw = () =>
    showPanel('Reminders', [
      {
        title: isAllowed() ? 'Refuse notifications' : 'Allow notifications',
        onPress: () => allow(!isAllowed()),
      },
      ...read()
        .sort((a, b) => a.date.localeCompare(b.date))
        .map(one => ({
          title: `${isPending(one) ? new Date(one.date).toLocaleString('bg') : 'Delivered'} · ${one.title} · ${one.body}`,
          onPress: () => listener?.(one.itemIds),
        })),
    ]);
  const allow = isGranted => {
    localStorage.setItem(REFUSED_KEY, isGranted ? '' : 'yes');
    draw();
  };
  const write = async notifications => {
    localStorage.setItem(KEY, JSON.stringify(notifications));
    draw();
  };
  const without = id => read().filter(one => one.id !== id);

  draw();
  setInterval(draw, REDRAW_MS);

  return implementReminders({
    schedule: (id, date, content) =>
      write([...without(id), { id, date, ...content }]),
    cancel: id => write(without(id)),
    erase: async () => {
      localStorage.removeItem(KEY);
      draw();
    },
    listPending: async () => read().filter(isPending),
    isAllowed: async () => isAllowed(),
    openSettings: async () => allow(true),
    watchTaps: next => {
      listener = next;
      return () => {
        listener = null;
      };
    },
  });
};
