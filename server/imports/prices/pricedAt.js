import { startOfSofiaDay } from '@neven/domain/sofiaTime';
import { Refusal } from '../../refusal.js';

export const dateOfZip = name => /(\d{4}-\d\d-\d\d).*\.zip$/i.exec(name)?.[1];

/** Prices of a day hold from its start in Sofia. */
export const startOfPricedDay = date => {
  const pricedAt = startOfSofiaDay(date);
  if (!pricedAt || pricedAt > Date.now()) {
    throw new Refusal(
      'bad_date',
      pricedAt
        ? `${date} is in the future.`
        : `"${date}" is not a date. Write it as YYYY-MM-DD.`,
    );
  }
  return pricedAt;
};
