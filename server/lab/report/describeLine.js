import { readHeader } from './headers.js';
import { spanOf } from './lines.js';
import { piecesOf } from './pieces.js';
import { isHeading } from './sections.js';

/** A line with its `pieces`, and its `header` if it titles a table's columns. */
export const describeLine = line => {
  const header = readHeader([line]);
  const pieces =
    header || isHeading(line)
      ? [{ ...spanOf(line.words), kind: 'heading' }]
      : piecesOf(line);
  return { ...line, header, pieces };
};
