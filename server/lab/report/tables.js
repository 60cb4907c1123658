import { runsOf } from '../numbers.js';
import { withRangeOfBar } from './bars.js';
import { findColumns } from './columns.js';
import { withoutComments } from './comments.js';
import { describeLine } from './describeLine.js';
import { fieldsOf } from './fields.js';
import { partCrowdedCells } from './gutters.js';
import { withWrappedHeaders } from './headers.js';
import { lanesOf } from './lanes.js';
import { lineOf } from './lines.js';
import { findProse } from './prose.js';
import { withSecondScales } from './scales.js';
import { isHeading } from './sections.js';
import { findStacks } from './stacks.js';
import { withParentNames } from './subtests.js';
import { joinWrapped } from './wrapped.js';

// A few tiles in a row may be of unequal heights, so they are first tried as lanes.
const WIDE_STACK = 4;
const NARROW_STACK = 2;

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
  const printed = lines.flatMap(line => {
    const title = lineOf(line.cells[0].words);
    if (!line.header) {
      return withRangeOfBar(line, header);
    }
    return isHeading(title) ? describeLine(title) : [];
  });
  const isOwnHeader = Boolean(lines[0].header);
  const rough = findColumns(printed, header, isOwnHeader);
  const body = printed.map(line => partCrowdedCells(line, rough));
  const isParted = body.some((line, i) => line !== printed[i]);
  const columns = isParted ? findColumns(body, header, isOwnHeader) : rough;
  const hasColumns = columns.some(({ pieces }) => pieces.length >= 3);
  // Beside a table, `HbA1c > 6.5 %` is advice, and any other figure in a sentence may be.
  const rows = withSecondScales(
    joinWrapped(withParentNames(body.map(line => fieldsOf(line, columns)))),
  )
    .map(row => ({
      ...row,
      isAside: hasColumns && row.line.pieces.every(({ isInline }) => isInline),
    }))
    .filter(({ isAside, value }) => !(isAside && value?.kind === 'bound'));
  return withStanding(
    rows,
    ({ value }, hasBegun) => (hasBegun || isOwnHeader) && !value?.isInline,
  );
};

/** The rows of the `blocks` that were read already, in their places among those of the other lines. */
const rowsAround = (lines, blocks, rowsOfOthers) => {
  const blockOf = line => blocks.find(block => block.lines.includes(line));
  return runsOf(
    lines,
    ([first], line) => blockOf(line) === blockOf(first),
  ).flatMap(run => {
    const block = blockOf(run[0]);
    return block ? rowsOfParagraph(block) : rowsOfOthers(run);
  });
};

/**
 * Every page's rows in reading order, with headings among them as rows without a result.
 * `isListed` marks those inside a table or a list. A header holds for the pages after it.
 */
export const rowsOfPages = pages => {
  let header = [];
  const rowsOfTables = lines =>
    runsOf(withWrappedHeaders(lines), (_, line) => !line.header).flatMap(
      table => {
        header = table[0].header ?? header;
        return rowsOfTable(table, header);
      },
    );
  return pages.map(lines =>
    rowsAround(
      lines,
      [...findProse(lines), ...findStacks(lines, WIDE_STACK)],
      others =>
        lanesOf(withoutComments(others)).flatMap(lane =>
          rowsAround(lane, findStacks(lane, NARROW_STACK), rowsOfTables),
        ),
    ),
  );
};
