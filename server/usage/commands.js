import { InvalidArgumentError } from 'commander';
import { listCrashes } from './crashCounts.js';
import { firstOfLastDays } from './expiry.js';
import { listSearches } from './searchCounts.js';

const wholeNumber = text => {
  if (!/^[1-9]\d{0,4}$/.test(text)) {
    throw new InvalidArgumentError('Give a whole number from 1 to 99999.');
  }
  return Number(text);
};

const describeSearch = ({ term, searches, unanswered }) =>
  [searches, unanswered, term].join('\t');

const describeCrashes = crash =>
  [
    `${crash.crashes} × ${crash.name}: ${crash.message} (${crash.platform} ${crash.appVersion}, last on ${crash.lastDay})`,
    ...crash.frames,
  ].join('\n  ');

export const addUsageCommands = ({ program, withDatabase }) => {
  const addList = (name, list, describe) =>
    program
      .command(name)
      .option('--days <count>', 'how far back to look', wholeNumber, 30)
      .option('--limit <count>', 'how many to list', wholeNumber, 100)
      .option('--json', 'one JSON object a line')
      .action(
        withDatabase(async (db, { days, limit, unanswered, json }) => {
          const rows = await list(db, {
            since: firstOfLastDays(days, Date.now()),
            isUnansweredOnly: Boolean(unanswered),
            limit,
          });
          rows.forEach(row =>
            console.log(json ? JSON.stringify(row) : describe(row)),
          );
          if (rows.length === 0) {
            console.error(`There are none in the last ${days} days.`);
          }
        }),
      );

  addList('searches', listSearches, describeSearch)
    .description(
      'times searched, times that found nothing, and the term; commonest first',
    )
    .option('--unanswered', 'only terms that found nothing');
  addList('crashes', listCrashes, describeCrashes).description(
    "the app's crashes, commonest first",
  );
};
