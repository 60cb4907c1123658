import { parse } from 'csv-parse/sync';
import { inferSchema, initParser } from 'udsv';
import { Refusal } from '../../refusal.js';

const LONGEST_RECORD = 16 * 1024;

export const withLineFeeds = text => text.replace(/\r\n?/g, '\n');

/** Slow, but it takes stray quotes and rows of any length. */
export const parseLoosely = (text, options) =>
  parse(text, {
    relax_quotes: true,
    relax_column_count: true,
    skip_records_with_error: true,
    ltrim: true,
    ...options,
  });

const createDialect = (delimiter, width) => {
  const mark = `[${delimiter}]`;
  const cell = `(?: *"[^"\\0]*(?:""[^"\\0]*)*"|(?! *")[^${delimiter}\\n\\0]*)`;
  const betweenQuotedCells = new RegExp(`" *${mark} *"`);
  const parser = initParser(
    inferSchema(`${Array(width).fill('x').join(delimiter)}\n`, {
      col: delimiter,
      encl: '"',
      trim: true,
      header: () => [],
    }),
  );
  // Shops' software quotes every cell, but does not escape the quotes inside them.
  const splitQuoted = line => {
    const cells = /^ *"(.*)" *$/.exec(line)?.[1].split(betweenQuotedCells);
    return cells?.length === width
      ? cells
      : parseLoosely(line, { delimiter })[0];
  };
  return {
    validRecord: new RegExp(`${cell}(?:${mark}${cell}){${width - 1}}\\n`, 'y'),
    parseValid: text => parser.stringArrs(text),
    parseInvalid: line => {
      const cells = line.includes('"')
        ? splitQuoted(line)
        : line.split(delimiter);
      const fault = cells ? null : 'a quotation mark is never closed';
      return {
        cells: cells ?? [line],
        fault: line.includes('\0') ? 'the row holds binary data' : fault,
      };
    },
  };
};

/**
 * Turns pieces of CSV text into lists of `{line, cells, fault}`. uDSV is far quicker than csv-parse
 * but takes only valid CSV, so any other line is read apart, and can't swallow the lines after it.
 */
export const csvRecords = async function* (pieces, delimiter, width) {
  const { validRecord, parseValid, parseInvalid } = createDialect(
    delimiter,
    Math.max(width, 2),
  );
  let line = 1;
  let rest = '';

  const read = (text, isLast) => {
    const records = [];
    let validLines = [];
    let validFrom = 0;
    let at = 0;
    const takeValid = () => {
      parseValid(text.slice(validFrom, at)).forEach((cells, index) =>
        records.push({ line: validLines[index], cells, fault: null }),
      );
      validLines = [];
    };

    while (at < text.length) {
      const lineEnd = text.indexOf('\n', at);
      if ((lineEnd < 0 ? text.length : lineEnd) - at > LONGEST_RECORD) {
        throw new Refusal(
          'unreadable_file',
          `Line ${line} is longer than ${LONGEST_RECORD} characters.`,
        );
      }
      validRecord.lastIndex = at;
      if (validRecord.test(text)) {
        const end = validRecord.lastIndex;
        validLines.push(line);
        line +=
          end === lineEnd + 1 ? 1 : text.slice(at, end - 1).split('\n').length;
        at = end;
      } else if (isLast || text.length - at > LONGEST_RECORD) {
        takeValid();
        records.push({ line, ...parseInvalid(text.slice(at, lineEnd)) });
        line += 1;
        at = validFrom = lineEnd + 1;
      } else {
        // The next piece may complete the record.
        break;
      }
    }
    takeValid();
    rest = text.slice(at);
    return records;
  };

  let endedInReturn = false;
  for await (const piece of pieces) {
    const isSplitEnding = endedInReturn && piece[0] === '\n';
    endedInReturn = piece ? piece.endsWith('\r') : endedInReturn;
    yield read(rest + withLineFeeds(isSplitEnding ? piece.slice(1) : piece));
  }
  yield read(rest && `${rest}\n`, true);
};
