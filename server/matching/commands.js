import { writeFile } from 'node:fs/promises';
import { describeReport, RowFault } from '../imports/report.js';
import { fileAt } from '../imports/tables/files.js';
import { Refusal } from '../refusal.js';
import { DOUBT_KINDS, euros, listDoubts } from './doubts.js';
import { listListings } from './listings.js';
import { settleListings } from './settle.js';
import { exportDoubts, importDecisions } from './sheet.js';

const describeListing = ({ id, eik, code, packId, name }) =>
  [id, eik, code, packId ?? 'unmatched', name].join('\t');

const describeDoubt = doubt => {
  const prices = new Set([doubt.lowestMinor, doubt.highestMinor].map(euros));
  return [
    `${doubt.id}\t${doubt.name}`,
    `\t${doubt.chain}, ${doubt.shops} ${doubt.shops === 1 ? 'shop' : 'shops'}, at ${[...prices].join(' to ')}: ${doubt.cause}`,
    ...doubt.candidates.map(pack => `\t${pack.packId}  ${pack.description}`),
  ].join('\n');
};

const settleOne = async (db, number, decision) => {
  await settleListings(db, settle => settle(number, decision)).catch(error => {
    throw error instanceof RowFault
      ? new Refusal('bad_decision', `Nothing changed: ${error.message}.`)
      : error;
  });
  console.log(`Listing ${number} is settled.`);
};

const exportSheet = async (db, path) => {
  if (!/\.xlsx$/i.test(path)) {
    throw new Refusal('bad_file_name', "The file's name must end with .xlsx.");
  }
  const { content, count } = await exportDoubts(db);
  // An earlier sheet may hold decisions that were never imported.
  await writeFile(path, content, { flag: 'wx' }).catch(error => {
    throw new Refusal(
      'unwritable_file',
      `Nothing was written. ${error.message}`,
    );
  });
  console.log(`${path}: ${count} listings to settle.`);
};

export const addListingCommands = ({ program, withDatabase }) => {
  const listings = program
    .command('listings')
    .description('each shop listing, and the pack that it is matched to')
    .option('--json', 'one JSON object a line');
  const print = (items, describe, toRecord = item => item) =>
    items.forEach(item =>
      console.log(
        listings.opts().json ? JSON.stringify(toRecord(item)) : describe(item),
      ),
    );

  listings.action(
    withDatabase(async db =>
      print(await listListings(db), describeListing, listing => ({
        ...listing,
        id: undefined,
      })),
    ),
  );
  for (const kind of DOUBT_KINDS) {
    listings
      .command(kind)
      .description(`${kind} listings, most widespread first, with candidates`)
      .action(
        withDatabase(async db =>
          print(await listDoubts(db, kind), describeDoubt),
        ),
      );
  }
  listings
    .command('settle <listing> <decision>')
    .description(
      "decide by a pack's id, a national number, none or auto; or accept or reject a held price",
    )
    .action(withDatabase(settleOne));
  listings
    .command('export <file.xlsx>')
    .description('write the unmatched and held listings to a spreadsheet')
    .action(withDatabase(exportSheet));
  listings
    .command('import <file>')
    .description("record the spreadsheet's Decision column")
    .action(
      withDatabase(async (db, path) => {
        const report = await importDecisions(db, fileAt(path));
        console.log(describeReport(report));
        process.exitCode = Math.sign(report.rejectedCount);
      }),
    );
};
