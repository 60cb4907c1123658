import { foldText, squeezeSpaces } from '@neven/domain/text/fold';
import { Refusal } from '../../refusal.js';

export const HEADER_SEARCH_ROWS = 30;

export const foldHeading = cell =>
  squeezeSpaces(foldText(cell).replace(/[_"]/g, ' '));

/**
 * Finds the header among a table's first rows. `columns` maps each field to
 * `{label, heading, optional}`, where `heading` is a pattern for the folded cell.
 */
export const findHeader = (rows, columns) =>
  rows
    .slice(0, HEADER_SEARCH_ROWS)
    .map((cells, index) => {
      const headings = cells.map(foldHeading);
      const positions = Object.entries(columns).map(([field, { heading }]) => [
        field,
        headings.findIndex(text => heading.test(text)),
      ]);
      const missing = positions
        .filter(([field, at]) => at < 0 && !columns[field].optional)
        .map(([field]) => columns[field].label);
      return {
        index,
        positions,
        missing,
        width: headings.findLastIndex(Boolean) + 1,
      };
    })
    .sort(byCompleteness)[0];

export const byCompleteness = (a, b) => a.missing.length - b.missing.length;

export const requireColumns = header => {
  if (!header) {
    throw new Refusal('empty_file', 'The file is empty.');
  }
  if (header.missing.length > 0) {
    throw new Refusal(
      'missing_columns',
      `No column is headed ${header.missing.map(label => `"${label}"`).join(', ')}.`,
    );
  }
};

/** A row's cells by field. An absent column reads as empty. */
export const fieldsOf = (cells, { positions }) => {
  const fields = {};
  for (const [field, at] of positions) {
    fields[field] = at < 0 ? '' : (cells[at] ?? '').trim();
  }
  return fields;
};
