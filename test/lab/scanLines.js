import { linesOf } from '../../server/lab/report/lines.js';
import { withSpeltUnit } from '../../server/lab/report/unitShapes.js';
import { scanPage } from '../../server/lab/ocr/scanPage.js';
import { decodeImage } from '../../server/lab/pages/image.js';
import { capture } from './camera.js';

const SIZE = 10;
const ROW_HEIGHT = 20;
const COLUMNS = [30, 190, 270, 350];
// A page needs some text to be straightened by.
const FILLER = [
  ['Haemoglobin concentration', '142', 'g/L', '120 - 160'],
  ['Mean corpuscular volume', '88.3', 'fL', '82 - 98'],
  ['Total cholesterol', '4.62', 'mmol/L', '3.2 - 5.2'],
];

const baselineOf = row => 40 + (FILLER.length + row) * ROW_HEIGHT;

/** A filled rectangle, placed from the baseline of a row. */
export const box = (row, { x, above, width, height, colour }) => ({
  x,
  y: baselineOf(row) - above,
  width,
  height,
  colour,
});

/**
 * Draws rows of cells over the `under` marks, scans them, and gives the lines read, with `|`
 * between cells and `?` after a word in doubt. A cell is its text, or a mark with a style.
 */
export const scanLines = async (
  engines,
  rows,
  { font = 'Arimo', under = [] } = {},
) => {
  const marks = [...FILLER, ...rows].flatMap((cells, row) =>
    cells.map((cell, column) => ({
      x: COLUMNS[column],
      y: baselineOf(row - FILLER.length),
      font,
      size: SIZE,
      ...(typeof cell === 'string' ? { text: cell } : cell),
    })),
  );
  const sheet = { width: 595, height: 421, marks: [...under, ...marks] };
  const picture = await capture(sheet, 'scan', { side: 1650 });
  const { words } = await scanPage(await decodeImage(picture, 1), engines);
  const spell = ({ text, isDoubted }) => text + (isDoubted ? '?' : '');
  return linesOf(words.map(withSpeltUnit))
    .slice(FILLER.length)
    .map(({ cells }) =>
      cells.map(cell => cell.words.map(spell).join(' ')).join('|'),
    );
};
