import { readReport } from '../../server/lab/report/readReport.js';

const SIZE = 10;

/** Text as a typewriter would place it. `?` after a word stands for an engine's doubt. */
const wordsOf = text =>
  text.split('\n').flatMap((line, row) =>
    [...line.matchAll(/(\S+?)(\??)(?=\s|$)/g)].map(
      ({ 1: word, 2: doubt, index }) => ({
        text: word,
        x0: index * 0.6 * SIZE,
        x1: (index + word.length) * 0.6 * SIZE,
        y: row * 1.4 * SIZE,
        size: SIZE,
        isDoubted: doubt !== '',
      }),
    ),
  );

/** Reads pages typed in a test, without a PDF or an engine. */
export const readTyped = (pages, traits) =>
  readReport(
    [pages].flat().map(text => ({ words: wordsOf(text), ...traits })),
    { language: 'bg', today: '2027-01-01' },
  );

/** Each marker in a line, such as `glucose 6.2 mmol/L 3.3..6.1 high`. A `?` ends one that needs a check. */
export const rowsIn = (pages, traits) =>
  readTyped(pages, traits).markers.map(marker =>
    [
      marker.code === 'unknown' ? `[${marker.name}]` : marker.code,
      (marker.comparator ?? '') + (marker.value ?? marker.valueText),
      marker.unit,
      marker.refText ??
        [marker.refLow, marker.refHigh].join('..').replace(/^\.\.$/, ''),
      marker.flag !== 'unknown' && marker.flag,
      marker.needsCheck && '?',
    ]
      .filter(Boolean)
      .join(' '),
  );
