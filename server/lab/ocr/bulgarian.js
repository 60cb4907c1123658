import { best, overlap, runsOf } from '../numbers.js';
import { partsOfWord } from '../report/lines.js';
import { widthOf } from './blobs.js';
import { readTokens } from './characters.js';
import { stripOf } from './layout.js';
import {
  fromLookAlikes,
  isLatinWord,
  isReportWord,
  mayBeCyrillic,
} from './lexicon.js';
import { SURE, spacedLike, spanOf, spell } from './tokens.js';

const LOOKS = [
  { margin: 4, stretch: 0.9 },
  { margin: 10, stretch: 1.35, zoom: 0.9 },
];
const POOR = 0.45;

const isBulgarian = (word, rivals) => {
  const letters = word.text.match(/[а-яѝ№]+/gi);
  // Alone, these letters are more often digits.
  if (!letters || /\d|^[еозб]$/.test(word.text)) {
    return false;
  }
  if (/^([мж][.:]|Д)$/.test(word.text)) {
    return true;
  }
  // `U/l` and `G/l` are often read as one letter.
  if (letters.join('').length <= 2 && /^([I1l]?U|G)/.test(spell(rivals))) {
    return false;
  }
  return (
    letters.some(isReportWord) ||
    (!rivals.some(
      ({ text }) => (text.length > 2 || text === 'up') && isLatinWord(text),
    ) &&
      !rivals.some(
        ({ text, confidence }) =>
          /^[.,]?\d[\d.,]*$/.test(text) && confidence > SURE,
      ) &&
      word.confidence >
        Math.min(
          0.85,
          ...rivals.map(
            ({ text, confidence }) =>
              confidence / (mayBeCyrillic(text) ? 2 : 1),
          ),
        ))
  );
};

/** The gap in the ink between two of Tesseract's words. */
const gapBetween = (before, after, { gaps, size }) => {
  const between = { x0: Math.min(before.x1, after.x0), x1: after.x0 };
  return (
    best(
      gaps.filter(gap => overlap(gap, between) > -0.3 * size),
      widthOf,
    ) ?? between
  );
};

const isKnown = ({ text }) => isReportWord(text.replace(/\P{L}/gu, ''));

const isPoor = word =>
  word.confidence < POOR ||
  (/^[А-Яа-я]{2,3}$/.test(word.text) &&
    word.confidence < 0.8 &&
    !isKnown(word));

const scoreOf = words =>
  Math.min(...words.map(({ confidence }) => confidence), words.length) +
  words.filter(isKnown).length;

/** Tesseract's words with their places. It often fails on one strip and not on the same one stretched. */
const readPlaced = async ({ page, phrase, tesseract }, span) => {
  const readings = [];
  for (const look of LOOKS) {
    const strip = stripOf(page, { ...phrase, ...span }, look);
    readings.push(
      (await tesseract.read(strip)).map(word => ({
        ...word,
        x0: strip.toPage(word.x0),
        x1: strip.toPage(word.x1),
      })),
    );
    const [words] = readings;
    const needsAnother =
      words.length <= 2 && widthOf(span) > phrase.size && words.every(isPoor);
    if (!needsAnother) {
      break;
    }
  }
  return best(readings, scoreOf);
};

const endsWithPoint = ({ x1 }, { glyphs, baseline, size }) =>
  glyphs.some(
    glyph =>
      !glyph.isPale &&
      Math.abs(glyph.x1 - x1) < 0.2 * size &&
      glyph.y0 > baseline - 0.25 * size,
  );

/** The D of `D-димер` is no О, and Tesseract cannot write the start of `VLDL-холестерол`. */
const withLatinStart = (text, rivals) => {
  const [, start] = /\b([A-Z]+)-/.exec(spell(rivals)) ?? [];
  if (start?.length > 2 && /[DFGLSV]/.test(start) && isLatinWord(start)) {
    return text.replace(/^[^-]+(?=-)/, start);
  }
  return /^[DFGS]$/.test(start) ? text.replace(/^.(?=-)/, start) : text;
};

const readWords = async (context, span, tokens) =>
  (await readPlaced(context, span))
    .flatMap(read =>
      partsOfWord(
        read,
        /^[\d.,]+(?=до)|(?<=\d)до|^(до|над|под|[мж][.:])(?=.?\d)|.+/gi,
      ),
    )
    .map(read => {
      const rivals = tokens.filter(
        token => overlap(token, read) > widthOf(token) / 2,
      );
      // Tesseract sees a stop in many a blank margin.
      const hasStop =
        tokens.some(
          token => overlap(token, read) > 0 && /[.,:;]/.test(token.text),
        ) || endsWithPoint(read, context.phrase);
      const bare = read.text.replace(
        hasStop ? /[!/]+$/ : /(?<=.)[-.,:;!/]+$/,
        '',
      );
      // Tesseract leans to the words that it knows, and takes `ГПТ` for `гот`.
      const text =
        (read.confidence < 0.8 &&
          /^\p{L}{3}$/u.test(bare) &&
          fromLookAlikes(spell(rivals))) ||
        (/\d/.test(bare) && fromLookAlikes(bare)) ||
        bare;
      const word = { ...read, text: withLatinStart(text, rivals) };
      return { ...word, isBulgarian: isBulgarian(word, rivals) };
    });

/** Tesseract's reading of tokens that may be Cyrillic, or null if none is. The rest among them goes back to Paddle, alone. */
export const readAsBulgarian = async (context, tokens) => {
  const span = spanOf(tokens);
  const words = await readWords(context, span, tokens);
  if (!words.some(word => word.isBulgarian)) {
    return null;
  }
  const runs = runsOf(
    words,
    (run, word) => !word.isBulgarian && !run[0].isBulgarian,
  );
  const cuts = runs
    .slice(1)
    .map((run, i) => gapBetween(runs[i].at(-1), run[0], context.phrase));
  const result = [];
  for (const [i, [word]] of runs.entries()) {
    const part = { x0: cuts[i - 1]?.x1 ?? span.x0, x1: cuts[i]?.x0 ?? span.x1 };
    const read =
      word.isBulgarian || spell(runs[i]) === ';'
        ? [{ ...word, ...part }]
        : await readTokens(context, part);
    result.push(...spacedLike({ isSpaced: true }, read));
  }
  return spacedLike(tokens[0], result);
};

/** Paddle sees a slash in л and a bracket in ж. Reads a word so cut as a whole, or gives null if that spells nothing. */
export const readWholeWord = async (context, tokens) => {
  const read = await readAsBulgarian(context, tokens);
  const letters = read && spell(read).match(/[\p{L}\d]+/gu);
  return letters?.every(isReportWord) ? read : null;
};
