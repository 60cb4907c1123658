import { sum } from '../numbers.js';
import { invertBanners } from './banners.js';
import { widthOf } from './blobs.js';
import { readTokens } from './characters.js';
import { uncurl } from './curl.js';
import { erase, findLayout, stripOf } from './layout.js';
import { startPaddle } from './paddle.js';
import { isEnglish, readPhrase } from './readPhrase.js';
import { straighten } from './straighten.js';
import { startTesseract } from './tesseract.js';
import { whiten } from './whiten.js';

const SMALLEST_TYPE_PX = 9;
const MOST_PHRASES = 1200;
const TURN_SAMPLES = 12;
const CLEAR_LEAD = 6;

// Shares of a page's numbers that are in doubt.
const WARY_SHARE = 0.04;
const UNREADABLE_SHARE = 0.2;

export const startEngines = async () => {
  const [paddle, tesseract] = await Promise.all([
    startPaddle(),
    startTesseract(),
  ]);
  return { paddle, tesseract };
};

/** Reads short phrases both ways up, until one way clearly reads better. */
const isUpsideDown = async (page, { phrases, size }, paddle) => {
  const short = phrases
    .filter(phrase => widthOf(phrase) > 1.5 * size)
    .sort(
      (a, b) =>
        Math.abs(widthOf(a) - 4 * size) - Math.abs(widthOf(b) - 4 * size),
    );
  const scoreOf = async strip =>
    sum((await paddle.read(strip)).map(({ confidence }) => confidence ** 20));
  let lead = 0;
  for (const phrase of short.slice(0, TURN_SAMPLES)) {
    const strip = stripOf(page, {
      ...phrase,
      x1: Math.min(phrase.x1, phrase.x0 + 15 * size),
    });
    lead += await scoreOf(strip);
    lead -= await scoreOf({ ...strip, data: strip.data.toReversed() });
    if (Math.abs(lead) > CLEAR_LEAD) {
      break;
    }
  }
  return lead < 0;
};

/** On a page with many doubts, the engine may also be sure of a whole number whose point it never saw. */
const readLayout = async (page, { marks, phrases }, engines) => {
  const signs = marks.filter(({ text }) => text);
  const placed = uncurl([...signs, ...phrases], page);
  const first = new Map();
  for (const phrase of placed.filter(({ text }) => !text)) {
    first.set(phrase, await readTokens({ page, phrase, ...engines }, phrase));
  }
  const context = {
    page,
    ...engines,
    isEnglish: isEnglish([...first.values()].flat()),
  };
  const wordsOf = (phrase, isWary) =>
    readPhrase({ ...context, phrase, isWary }, first.get(phrase));
  const read = new Map();
  for (const phrase of placed) {
    read.set(phrase, phrase.text ? [phrase] : await wordsOf(phrase));
  }
  const numbers = [...read.values()]
    .flat()
    .filter(({ text }) => /^[\d.,<>()-]*\d\)?$/.test(text));
  const doubts = numbers.filter(({ isDoubted }) => isDoubted).length;
  if (doubts > Math.max(3, UNREADABLE_SHARE * numbers.length)) {
    return { words: [], isBlurred: true };
  }
  if (doubts > WARY_SHARE * numbers.length) {
    for (const [phrase, words] of read) {
      if (words.some(({ text }) => /(?<![\d.,])\d{2,5}(?![\d.,])/.test(text))) {
        read.set(phrase, await wordsOf(phrase, true));
      }
    }
  }
  return { words: [...read.values()].flat() };
};

/** A picture's words with their places, or `isBlurred` when it is too poor to trust. */
export const scanPage = async (image, engines) => {
  const flat = await straighten(image, engines.paddle);
  if (!flat || flat.typeSize < SMALLEST_TYPE_PX) {
    return { words: [], isBlurred: Boolean(flat) };
  }
  const page = await whiten(flat);
  let layout = findLayout(page);
  if (layout.phrases.length > MOST_PHRASES) {
    return { words: [], isBlurred: true };
  }
  if (invertBanners(flat, page, layout)) {
    layout = findLayout(page);
  }
  if (await isUpsideDown(page, layout, engines.paddle)) {
    [page.data, page.ink, page.paper].forEach(pixels => pixels.reverse());
    layout = findLayout(page);
  }

  layout.marks.forEach(mark => erase(page, mark));
  return readLayout(page, layout, engines);
};
