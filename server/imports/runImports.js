import { refuseDemo } from '../database/demoMark.js';
import { Refusal } from '../refusal.js';
import { describeCounts, describeReport } from './report.js';

/** Imports files one by one for the operator. A refused file fails the command, but not the other files. */
export const runImports = async (db, files, importFile) => {
  await refuseDemo(db);
  const outcomes = { imported: 0, skipped: 0, refused: 0 };
  const sums = {};
  let totals = null;
  for await (const file of files) {
    console.error(`Reading ${file.name}…`);
    try {
      const report = await importFile(file);
      console.log(describeReport(report));
      outcomes[report.skipped ? 'skipped' : 'imported'] += 1;
      totals = report.totals ?? totals;
      for (const [name, count] of Object.entries(
        report.skipped
          ? {}
          : { ...report.counts, rejected: report.rejectedCount },
      )) {
        sums[name] = (sums[name] ?? 0) + count;
      }
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      console.error(
        `${file.name}: refused, and nothing changed. ${error.message}`,
      );
      outcomes.refused += 1;
      process.exitCode = 1;
    }
  }
  if (!Object.values(outcomes).some(Boolean)) {
    throw new Refusal(
      'no_files',
      'There is no CSV or XLSX file to import there.',
    );
  }
  console.log(
    `Files: ${describeCounts(outcomes)}.${outcomes.imported ? ` In all: ${describeCounts(sums)}.` : ''}`,
  );
  if (totals) {
    console.log(`The catalogue has ${describeCounts(totals)}.`);
  }
};
