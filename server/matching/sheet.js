import { wordsOf } from '@neven/domain/text/fold';
import writeXlsxFile from 'write-excel-file/node';
import { createReport, rejectRow, RowFault } from '../imports/report.js';
import { readTable } from '../imports/tables/readTable.js';
import { DOUBT_KINDS, listDoubts } from './doubts.js';
import { settleListings } from './settle.js';

const CHOICES = ['1', '2', '3'];

// A cell typed as text is never run as a formula, whatever a shop has named its goods.
const text = value => ({ value, type: String, format: '@' });
const price = minor => ({ value: minor / 100, format: '0.00' });

// [heading, width, cell]
const SHEET = [
  ['Listing', 9, doubt => ({ value: doubt.id })],
  ['Name', 52, doubt => text(doubt.name)],
  ['Decision', 14, () => text('')],
  ...CHOICES.map((choice, at) => [
    `Candidate ${choice}`,
    60,
    ({ candidates: { [at]: pack } }) =>
      text(pack ? `${pack.description} [${pack.packId}]` : ''),
  ]),
  ['Lowest price', 12, doubt => price(doubt.lowestMinor)],
  ['Highest price', 12, doubt => price(doubt.highestMinor)],
  ['Shops', 8, doubt => ({ value: doubt.shops })],
  ['Chain', 14, doubt => text(doubt.chain)],
  ['State', 12, doubt => text(doubt.kind)],
  ['Cause', 52, doubt => text(doubt.cause)],
];

const COLUMNS = {
  number: { label: 'Listing', heading: /^listing$/ },
  name: { label: 'Name', heading: /^name$/ },
  decision: { label: 'Decision', heading: /^decision$/ },
  ...Object.fromEntries(
    CHOICES.map(choice => [
      choice,
      { heading: new RegExp(`^candidate ?${choice}$`), optional: true },
    ]),
  ),
};

/** The unmatched and held listings as an XLSX workbook: `{content, count}`. */
export const exportDoubts = async db => {
  const doubts = (
    await Promise.all(DOUBT_KINDS.map(kind => listDoubts(db, kind)))
  )
    .flat()
    .sort((a, b) => b.shops - a.shops);
  const content = await writeXlsxFile(
    [
      SHEET.map(([value]) => ({ value, fontWeight: 'bold' })),
      ...doubts.map(doubt => SHEET.map(([, , cellOf]) => cellOf(doubt))),
    ],
    {
      buffer: true,
      columns: SHEET.map(([, width]) => ({ width })),
      stickyRowsCount: 1,
      stickyColumnsCount: 3,
    },
  );
  return { content, count: doubts.length };
};

/**
 * A candidate's number means the pack that the sheet showed, which today's list may not.
 * Any other lone digit is likelier a slip than a national number.
 */
const decisionIn = fields => {
  const decision = fields.decision.replace(/[.,]0+$|\s/g, '');
  if (!/^\d$/.test(decision)) {
    return decision;
  }
  const [, packId] = /\[(\w+)\]$/.exec(fields[decision] ?? '') ?? [];
  if (!packId) {
    throw new RowFault(`the row has no candidate ${decision}`);
  }
  return packId;
};

const nameKey = name => wordsOf(name.normalize()).join(' ');

/** The name guards against a sheet from another database, or one with a single column sorted. */
const settleRow = (settle, { fields, fault }) => {
  if (fault) {
    throw new RowFault(fault);
  }
  const number = fields.number.replace(/[.,]00?$|[\s.,]/g, '');
  return settle(number, decisionIn(fields), name => {
    if (nameKey(name) !== nameKey(fields.name)) {
      throw new RowFault(
        `listing ${number} is "${name}", not "${fields.name}"`,
      );
    }
  });
};

/** Records the decisions of an exported sheet, saved as XLSX or CSV. */
export const importDecisions = (db, file) =>
  settleListings(db, async settle => {
    const report = createReport(file);
    const counts = { settled: 0, undecided: 0 };
    for await (const row of readTable(file, COLUMNS)) {
      try {
        if (row.fields.decision || row.fault) {
          await settleRow(settle, row);
        }
        counts[row.fields.decision ? 'settled' : 'undecided'] += 1;
      } catch (error) {
        if (!(error instanceof RowFault)) {
          throw error;
        }
        rejectRow(report, row.line, error.message);
      }
    }
    return { ...report, counts };
  });
