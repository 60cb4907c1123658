import { toEuroMinor } from '@neven/domain/money';
import { Refusal } from '../../refusal.js';
import { describeEmptiness, readRow } from '../report.js';
import {
  byCompleteness,
  fieldsOf,
  findHeader,
  foldHeading,
  requireColumns,
} from '../tables/header.js';
import { readSheets } from '../tables/workbook.js';
import { BDA_COLUMNS, readBdaEntry } from './readBda.js';
import {
  CEILING_COLUMNS,
  readCeilingEntry,
  readReimbursementEntry,
  REIMBURSEMENT_COLUMNS,
} from './readNcpr.js';

const describeCeilings = (header, title) => {
  // The header's second row prices each step of the trade. The last is the pharmacy's.
  const retailAt = (header.rows[header.index + 1] ?? [])
    .map(foldHeading)
    .lastIndexOf('общо с ддс');
  const isOverTheCounter = header.rows[header.index].some(cell =>
    /максимална продажна/.test(foldHeading(cell)),
  );
  if (isOverTheCounter) {
    return {
      kind: 'ncpr_over_the_counter',
      read: fields => readCeilingEntry(fields, false),
    };
  }
  requireColumns({ missing: retailAt < 0 ? ['общо с ДДС'] : [] });
  const isPositiveList =
    /позитив/.test(title) ||
    header.rows[header.index].some(cell =>
      /^вид на лекарствен/.test(foldHeading(cell)),
    );
  return {
    kind: isPositiveList ? 'ncpr_positive_list' : 'ncpr_prescription',
    positions: [...header.positions, ['ceiling', retailAt]],
    read: fields => readCeilingEntry(fields, true),
  };
};

const LAYOUTS = [
  {
    columns: BDA_COLUMNS,
    describe: () => ({ kind: 'bda', read: readBdaEntry }),
  },
  { columns: CEILING_COLUMNS, describe: describeCeilings },
  {
    columns: REIMBURSEMENT_COLUMNS,
    describe: () => ({
      kind: 'ncpr_reimbursement',
      read: readReimbursementEntry,
    }),
  },
];

const foundCount = ({ positions }) =>
  positions.filter(([, at]) => at >= 0).length;

const recognise = sheets => {
  const headers = sheets
    .filter(rows => rows.length > 0)
    .flatMap(rows =>
      LAYOUTS.map(({ columns, describe }) => ({
        ...findHeader(rows, columns),
        rows,
        describe,
      })),
    );
  const header =
    headers.find(({ missing }) => missing.length === 0) ??
    headers.sort(
      (a, b) => foundCount(b) - foundCount(a) || byCompleteness(a, b),
    )[0];
  if (header && foundCount(header) === 0) {
    throw new Refusal(
      'unknown_register',
      'This is neither the BDA register nor an NCPR price register.',
    );
  }
  requireColumns(header);
  return header;
};

/** Tells which register a workbook is from its headers, and reads its entries. */
export const readRegister = async (file, report) => {
  const header = recognise(await readSheets(file));
  const title = foldHeading(
    header.rows.slice(0, header.index).flat().join(' '),
  );
  const edition =
    /към (\d\d)\.(\d\d)\.(\d{4})/.exec(title)?.slice(1).reverse().join('-') ??
    null;
  const {
    kind,
    read,
    positions = header.positions,
  } = header.describe(header, title);

  const entries = header.rows.flatMap((cells, index) => {
    const fields = fieldsOf(cells, { positions });
    // Heading rows lie among NCPR's data, and some editions keep withdrawn packs.
    const counts =
      index > header.index &&
      (kind === 'bda' ? cells.some(Boolean) : /^активен$/i.test(fields.status));
    const entry = counts && readRow(report, { line: index + 1, fields }, read);
    if (!entry) {
      return [];
    }
    return edition && entry.amountMinor
      ? { ...entry, amountMinor: toEuroMinor(entry.amountMinor, edition) }
      : entry;
  });
  if (entries.length === 0) {
    throw new Refusal('no_rows', describeEmptiness(report));
  }
  return { kind, edition, entries };
};
