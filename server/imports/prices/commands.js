import { basename } from 'node:path';
import { groupBy } from '../../collections.js';
import { recordDailyPrices } from '../../prices/dailyPrices.js';
import { readMaxAgeMs } from '../../prices/maxAge.js';
import { Refusal } from '../../refusal.js';
import { runImports } from '../runImports.js';
import { withDigest } from '../tables/digest.js';
import { isAddress, labelOfAddress, withDate } from '../tables/download.js';
import { filesAt, filesUnder } from '../tables/files.js';
import { importPrices } from './importPrices.js';
import { dateOfZip, startOfPricedDay } from './pricedAt.js';

const whenPriced = (place, givenDate) => {
  const name = basename(isAddress(place) ? labelOfAddress(place) : place);
  const date = givenDate ?? dateOfZip(name);
  if (!date) {
    throw new Refusal(
      'no_date',
      `Say which day the prices in ${name} are from, with --date YYYY-MM-DD.`,
    );
  }
  return startOfPricedDay(date).getTime();
};

/** Day by day from the oldest, each with its entry in the history. Every date is checked before the first import. */
const importByDay = (db, places, date) => {
  const maxAgeMs = readMaxAgeMs(process.env);
  const days = groupBy(places, place => whenPriced(place, date));
  // A reading is slow, and a refusal should not wait for one.
  const changedDays = new Set();

  const datedFiles = async function* () {
    for (const time of [...days.keys()].sort((a, b) => a - b)) {
      const dated = days.get(time).map(place => withDate(place, time));
      try {
        for await (const file of filesAt(dated, filesUnder)) {
          yield { ...file, time };
        }
      } finally {
        if (changedDays.has(time)) {
          await recordDailyPrices(db, time, maxAgeMs);
        }
      }
    }
  };

  return runImports(db, datedFiles(), async ({ time, ...file }) => {
    const report = await importPrices(db, await withDigest(file), {
      pricedAt: new Date(time),
    });
    if (!report.skipped) {
      changedDays.add(time);
    }
    return report;
  });
};

export const addPriceCommands = ({ importCommand, withDatabase }) => {
  importCommand
    .command('prices <paths...>')
    .description('КЗП price files: a ZIP, a folder, CSV files or addresses')
    .option(
      '--date <YYYY-MM-DD>',
      "the prices' own day, unless a ZIP's name gives it",
    )
    .action(
      withDatabase((db, places, { date }) => importByDay(db, places, date)),
    );
};
