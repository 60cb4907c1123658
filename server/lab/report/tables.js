import { median, runsOf } from '../numbers.js';
import { findColumns } from './columns.js';
import { fieldsOf } from './fields.js';
import { readHeader, withWrappedTitles } from './headers.js';
import { lineOf, spanOf } from './lines.js';
import { FILLERS, keyWordsOf } from './nameIndex.js';
import { isValue, piecesOf } from './pieces.js';
import { findProse } from './prose.js';
import { withSecondScales } from './scales.js';
import { isHeading } from './sections.js';
import { joinWrapped } from './wrapped.js';

export const describeLine = line => {
  const header = readHeader(line);
  const pieces =
    header || isHeading(line)
      ? [{ ...spanOf(line.words), kind: 'heading' }]
      : piecesOf(line);
  return { ...line, header, pieces };
};

/** Where a second name follows a result and has a result of its own. */
const secondNameIn = ({ pieces }) => {
  const first = pieces.findIndex(({ isName }) => isName);
  const result = pieces.findIndex((piece, i) => i > first && isValue(piece));
  const second = pieces.findIndex(({ isName }, i) => i > result && isName);
  return first >= 0 &&
    result > 0 &&
    second > 0 &&
    pieces.slice(second).some(({ kind }) => kind === 'number')
    ? pieces[second]
    : null;
};

const holdsMeasure = pieces =>
  ['number', 'unit', 'range'].every(own =>
    pieces.some(({ kind }) => kind === own),
  );

/** Where a name, known or not, stands between two results that each have a unit and a range. */
const secondRowIn = ({ pieces }) =>
  pieces[0]?.kind === 'text' &&
  pieces.findLast(
    ({ kind, text }, i) =>
      kind === 'text' &&
      holdsMeasure(pieces.slice(0, i)) &&
      holdsMeasure(pieces.slice(i)) &&
      !keyWordsOf(text).every(word => FILLERS.has(word)),
  );

const secondTableIn = line => secondNameIn(line) ?? secondRowIn(line);

/** Two tables side by side are read one after the other. */
const unfold = lines => {
  const doubled = lines.filter(secondTableIn);
  if (doubled.length < 2 && !doubled.some(secondRowIn)) {
    return [lines];
  }
  const edge =
    median(doubled.map(line => secondTableIn(line).x0)) - doubled[0].size / 2;
  return [word => word.x0 < edge, word => word.x0 >= edge].map(isOnSide =>
    lines
      .map(({ words }) => words.filter(isOnSide))
      .filter(words => words.length > 0)
      .map(words => describeLine(lineOf(words))),
  );
};

const isSure = ({ value, name, unit, range }) =>
  value &&
  (name.some(({ isName }) => isName) || unit.length * range.length > 0);

const withStanding = (rows, isListed) => {
  const [first, last] = [rows.findIndex(isSure), rows.findLastIndex(isSure)];
  return rows.map((row, i) => ({
    ...row,
    isListed: isListed(row, i >= first && first >= 0),
    isBetweenResults: i > first && i < last,
  }));
};

/** In a letter, the first and last items of a list of results belong to it as much as the others. */
const rowsOfParagraph = ({ rows }) =>
  runsOf(
    withStanding(rows, () => true),
    (list, { value }) =>
      value && list[0].value && /[;,]$/.test(list.at(-1).line.text),
  ).flatMap(list =>
    list.some(isSure)
      ? list.map(row => ({ ...row, isBetweenResults: true }))
      : list,
  );

const rowsOfTable = (lines, header) => {
  // A section's name may stand in place of the first column's title.
  const body = lines.flatMap(line => {
    const title = lineOf(line.cells[0].words);
    if (!line.header) {
      return line;
    }
    return isHeading(title) ? describeLine(title) : [];
  });
  const columns = findColumns(body, header);
  const hasColumns = columns.some(({ pieces }) => pieces.length >= 3);
  // Beside a table, `HbA1c > 6.5 %` is advice, and any other figure in a sentence may be.
  const rows = withSecondScales(
    joinWrapped(body.map(line => fieldsOf(line, columns))),
  )
    .map(row => ({
      ...row,
      isAside: hasColumns && row.line.pieces.every(({ isInline }) => isInline),
    }))
    .filter(({ isAside, value }) => !(isAside && value?.kind === 'bound'));
  return withStanding(
    rows,
    ({ value }, hasBegun) =>
      (hasBegun || Boolean(lines[0].header)) && !value?.isInline,
  );
};

/**
 * Every page's rows in reading order, with headings among them as rows without a result.
 * `isListed` marks those inside a table or a list. A header holds for the pages after it.
 */
export const rowsOfPages = pages => {
  let header = [];
  return pages.map(withWrappedTitles).map(lines => {
    const prose = findProse(lines);
    const paragraphOf = line => prose.find(found => found.lines.includes(line));
    return runsOf(
      lines,
      (run, line) => !line.header && paragraphOf(line) === paragraphOf(run[0]),
    ).flatMap(run => {
      const paragraph = paragraphOf(run[0]);
      return paragraph
        ? rowsOfParagraph(paragraph)
        : unfold(run).flatMap(table => {
            header = table[0].header ?? header;
            return rowsOfTable(table, header);
          });
    });
  });
};
