import { basename } from 'node:path';
import { startOfSofiaDay } from '@neven/domain/sofiaTime';
import { Refusal } from '../../refusal.js';
import { runImports } from '../runImports.js';
import { filesUnder } from '../tables/files.js';
import { importPrices } from './importPrices.js';

const whenPriced = (path, givenDate) => {
  const date =
    givenDate ?? /(\d{4}-\d\d-\d\d).*\.zip$/i.exec(basename(path))?.[1];
  if (!date) {
    throw new Refusal(
      'no_date',
      `Say which day the prices in ${basename(path)} are from, with --date YYYY-MM-DD.`,
    );
  }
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

const datedFiles = async function* (paths, date) {
  // Every date is checked before the first file is imported.
  for (const [path, pricedAt] of paths.map(each => [
    each,
    whenPriced(each, date),
  ])) {
    for await (const file of filesUnder(path)) {
      yield { ...file, pricedAt };
    }
  }
};

export const addPriceCommands = ({ importCommand, withDatabase }) => {
  importCommand
    .command('prices <paths...>')
    .description('КЗП price files: a ZIP, a folder or CSV files')
    .option(
      '--date <YYYY-MM-DD>',
      "the prices' own day, unless a ZIP's name gives it",
    )
    .action(
      withDatabase((db, paths, { date }) =>
        runImports(db, datedFiles(paths, date), file =>
          importPrices(db, file, { pricedAt: file.pricedAt }),
        ),
      ),
    );
};
