import { overlap, runsOf } from '../numbers.js';
import { fieldsOf } from './fields.js';
import { lineOf, linesOf, partsOfWord, spanOf, textOf } from './lines.js';
import { namesMarker } from './names.js';
import { splitPhrase } from './pieces.js';
import { DATE } from './vocabulary.js';

const WIDEST_SPACE = 2.5;
const FARTHEST_LINE = 2.2;
const ITEM = /\p{L}[^;]*[-:=]\s*[<>]?\s*\d[^;]*;|^от дата/iu;

const flows = ({ cells, size }) =>
  cells.every(
    (cell, i) => i === 0 || -overlap(cells[i - 1], cell) < WIDEST_SPACE * size,
  );

const isOpenBracket = words => /\([^)]*$/.test(textOf(words));

const endsItem = (item, next) => {
  const { text, y, size } = item.at(-1);
  const startsName = /^\p{L}/u.test(next.text);
  const hasResult = () => splitPhrase(trimmed(item)) !== null;
  if (isOpenBracket(item) && item.length < 20) {
    return false;
  }
  return (
    text.endsWith(';') ||
    (DATE.test(textOf(item)) &&
      !/^(г\.?:?|\d\d:\d\d\S*|[-:])$/.test(next.text)) ||
    (text.endsWith(':') && startsName && !namesMarker(textOf(item))) ||
    (/[,.]$/.test(text) && startsName && hasResult()) ||
    (next.y - y > size / 2 &&
      /^(\p{Lu}\p{Ll}{2}|От$)/u.test(next.text) &&
      hasResult())
  );
};

/** An item's words without the punctuation that ends it, laid out again on one line. */
const trimmed = item =>
  linesOf(
    item.map((word, i) => ({
      ...word,
      text:
        i === item.length - 1 ? word.text.replace(/[;,.]+$/, '') : word.text,
      x0: i,
      x1: i + 1,
      y: 0,
    })),
  )[0]?.words ?? [];

const rowsOf = lines =>
  runsOf(
    lines.flatMap(({ words }) =>
      words.flatMap(word => partsOfWord(word, /[^;]+;?|;/g)),
    ),
    (item, next) => !endsItem(item, next),
  ).map(item => {
    const pieces = DATE.test(textOf(item)) ? null : splitPhrase(trimmed(item));
    const line = { ...lineOf(item), ...spanOf(item), pieces: pieces ?? [] };
    return fieldsOf(line, []);
  });

/**
 * Finds the paragraphs in which a discharge letter lists `name - value;`.
 * Gives each as `{lines, rows}`, where an item may run over the end of a line.
 */
export const findProse = lines =>
  runsOf(
    lines,
    (run, line) =>
      flows(run[0]) &&
      ITEM.test(run[0].text) &&
      flows(line) &&
      line.y - run.at(-1).y < FARTHEST_LINE * line.size,
  )
    .filter(([first]) => flows(first) && ITEM.test(first.text))
    .map(run => ({ lines: run, rows: rowsOf(run) }))
    .filter(({ rows }) => rows.some(({ name }) => name[0]?.isName));
