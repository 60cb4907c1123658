import { dueDayOf, statusOf } from '@neven/domain/cabinet/expiry';
import { localDayOf, writeDate } from '@neven/domain/text/dates';
import i18n from '../locales';

const MOST_NAMED = 3;

/** What one morning's notification says. */
export const reminderContent = ({ time, items }) => {
  const itemIds = items.map(({ id }) => id);
  if (items.length === 1) {
    const [item] = items;
    const date = writeDate(dueDayOf(item));
    const body =
      statusOf(item, localDayOf(time)) === 'expired'
        ? i18n.t('cabinet.reminder.expired', { date })
        : i18n.t('cabinet.reminder.expires', { date });
    return { title: item.label, body, itemIds };
  }
  const names = items
    .slice(0, MOST_NAMED)
    .map(({ label }) => label)
    .join(', ');
  const rest = items.length - MOST_NAMED;
  return {
    title: i18n.t('cabinet.reminder.several', { total: items.length }),
    body:
      rest > 0
        ? `${names} ${i18n.t('cabinet.reminder.andMore', { rest })}`
        : names,
    itemIds,
  };
};
