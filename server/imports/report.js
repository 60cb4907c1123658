const LISTED_REJECTIONS = 1000;

/** Thrown for one bad row. The import goes on without it. */
export class RowFault extends Error {}

/** What an import of one file did: named counts, and the rejected rows by line and cause. */
export const createReport = file => ({
  file: file.name,
  counts: {},
  rejectedCount: 0,
  rejected: [],
  warningCount: 0,
  warnings: [],
});

export const rejectRow = (report, line, cause) => {
  report.rejectedCount += 1;
  if (report.rejected.length < LISTED_REJECTIONS) {
    report.rejected.push({ line, cause });
  }
};

/** Notes what was wrong in a row that was taken all the same. */
export const warnRow = (report, line, cause) => {
  report.warningCount += 1;
  if (report.warnings.length < LISTED_REJECTIONS) {
    report.warnings.push({ line, cause });
  }
};

/** Gives what `read` makes of a table's row, or null after reporting the row's fault. */
export const readRow = (report, { line, fields, fault }, read) => {
  try {
    if (fault) {
      throw new RowFault(fault);
    }
    return read(fields);
  } catch (error) {
    if (!(error instanceof RowFault)) {
      throw error;
    }
    rejectRow(report, line, error.message);
    return null;
  }
};

export const describeCounts = counts =>
  Object.entries(counts)
    .map(([name, count]) => `${count} ${name}`)
    .join(', ');

export const describeReport = ({
  file,
  skipped,
  counts,
  rejected,
  rejectedCount,
  warnings = [],
}) =>
  skipped
    ? `${file}: skipped, ${skipped}`
    : [
        `${file}: ${describeCounts({ ...counts, rejected: rejectedCount })}`,
        ...rejected.map(({ line, cause }) => `  ${file}:${line}: ${cause}`),
        ...(rejectedCount > rejected.length
          ? [`  and ${rejectedCount - rejected.length} more`]
          : []),
        ...warnings.map(
          ({ line, cause }) => `  ${file}:${line}: warning: ${cause}`,
        ),
      ].join('\n');

/** The message for a file in which no row could be used. */
export const describeEmptiness = ({ rejected: [first] }) =>
  first
    ? `No row could be used. Line ${first.line}: ${first.cause}.`
    : 'The file has no rows under its header.';
