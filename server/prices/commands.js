import { Argument } from 'commander';
import { printRows } from '../pharmacies/printRows.js';
import { settleFile } from './priceFiles.js';
import { describeSource, listPriceFiles, listSources } from './status.js';

const VERDICTS = {
  accept: ['serve a held file', 'The file is now served.'],
  reject: ['discard a held file', 'The file is discarded.'],
  withdraw: [
    'stop serving what a source has said, until its next file',
    'The offers are withdrawn.',
  ],
};

const print = (sources, options) =>
  printRows(sources, options, source => [[describeSource(source)]]);

export const addSourceCommands = ({ program, withDatabase }) => {
  program
    .command('status')
    .description("each source's age, rows and match rate")
    .option('--json', 'one JSON object a line')
    .action(
      withDatabase(async (db, options) =>
        print(await listSources(db), options),
      ),
    );

  const prices = program.command('prices').description('whole price files');
  prices
    .command('held')
    .description('the files that wait for a decision')
    .option('--json', 'one JSON object a line')
    .action(
      withDatabase(async (db, options) =>
        print(
          (await listPriceFiles(db)).filter(({ held }) => held),
          options,
        ),
      ),
    );
  for (const [verdict, [description, done]] of Object.entries(VERDICTS)) {
    prices
      .command(verdict)
      .description(description)
      .addArgument(new Argument('<source>').choices(['state', 'feed']))
      .argument('<eik>')
      .action(
        withDatabase(async (db, source, eik) => {
          await settleFile(db, { eik, source }, verdict);
          console.log(done);
        }),
      );
  }
};
