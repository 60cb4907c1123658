import { Util } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { best, runsOf, sum } from '../numbers.js';
import { describeLine } from '../report/describeLine.js';
import { linesOf } from '../report/lines.js';
import { isValue } from '../report/measures.js';
import { rowsOfPages } from '../report/tables.js';

const TOUCHING = 0.12;
const MOST_GARBLED_SHARE = 0.1;

const degreesOf = ([a, b]) => Math.round((Math.atan2(b, a) * 180) / Math.PI);

const place = ({ str, width, matrix }) => {
  const [a, b, c, d, e, f] = matrix;
  const [cos, sin] = [a, b].map(part => part / Math.hypot(a, b));
  const size = Math.abs(d * cos - c * sin);
  const x0 = e * cos + f * sin;
  const baseline = f * cos - e * sin;
  return { text: str, x0, x1: x0 + width, y: baseline - 0.35 * size, size };
};

/** A change of font, as for µ or a raised 9, cuts a word into runs. */
const touches = (run, next) => {
  const { size, y } = run[0];
  return (
    Math.abs(next.x0 - run.at(-1).x1) < TOUCHING * size &&
    Math.abs(next.y - y) < 0.6 * size
  );
};

/** A power or a footnote's number, which must not become one more digit of what it follows. */
const isRaised = ({ text, y, size }, base) =>
  /^\d/.test(text) && size < 0.9 * base.size && base.y - y > 0.1 * base.size;

/** Bold type is sometimes the same text printed twice. */
const isOverprint = (word, i, words) =>
  words
    .slice(Math.max(0, i - 3), i)
    .some(
      ({ text, x0, y }) =>
        text === word.text && Math.hypot(x0 - word.x0, y - word.y) < 1,
    );

/** A page's text, upright whichever way the page is turned. Text at another angle is a stamp or a margin note. */
export const placeText = (items, viewport) => {
  const runs = items
    .filter(({ str }) => str?.trim())
    .map(item => {
      const matrix = Util.transform(viewport.transform, item.transform);
      return { ...item, matrix, degrees: (degreesOf(matrix) + 360) % 360 };
    });
  const at = angle => runs.filter(({ degrees }) => degrees === angle);
  const angle = best([...new Set(runs.map(({ degrees }) => degrees))], own =>
    sum(at(own).map(({ str }) => str.length)),
  );
  return runsOf(
    at(angle)
      .map(place)
      .filter((...word) => !isOverprint(...word)),
    touches,
  ).map(run => ({
    ...run[0],
    text: run
      .map(part => (isRaised(part, run[0]) ? '^' : '') + part.text)
      .join(''),
    x1: run.at(-1).x1,
  }));
};

/** False without text, and for a font without a Unicode table, whose Cyrillic comes out as `Õåìîãëîáèí`. */
export const isLegible = words => {
  const text = words.map(word => word.text).join('');
  const garbled = text.match(/[À-ÖØ-öø-ʯ\p{Co}\p{Cc}\ufffd?]/gu) ?? [];
  return (
    /\p{L}/u.test(text) && garbled.length < MOST_GARBLED_SHARE * text.length
  );
};

export const holdsResults = words => {
  const lines = linesOf(words).map(describeLine);
  const holdsResult = pieces =>
    pieces.some(isValue) &&
    pieces.some(({ isName, kind }) => isName || kind === 'unit');
  return (
    lines.some(({ pieces }) => holdsResult(pieces)) ||
    rowsOfPages([lines])[0].some(
      ({ name, value }) => value && holdsResult([...name, value]),
    )
  );
};
