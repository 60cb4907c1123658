import { runsOf } from '../numbers.js';
import { readScannedUnit } from '../report/unitShapes.js';
import { widthOf } from './blobs.js';
import { readAsBulgarian, readWholeWord } from './bulgarian.js';
import { readTokens } from './characters.js';
import { readPower } from './exponents.js';
import {
  fromLookAlikes,
  isLatinWord,
  isReportWord,
  mayBeCyrillic,
  mayBeLimitWord,
} from './lexicon.js';
import { mayBeLoneZero, readAsZero, withLoneLetters } from './lone.js';
import { respell } from './spelling.js';
import {
  SURE,
  hasDoubt,
  spacedLike,
  spanOf,
  spell,
  wordsOf,
} from './tokens.js';

const FIGURES = /^[\d.,=÷+<>≤≥-]+$/;
const CLOSER_LOOKS = [{ stretch: 1.4 }, { stretch: 1.1, zoom: 1.2 }];
const WIDE_LOOK = { stretch: 1.6 };

const WELL_READ = 0.7;
const ENGLISH_SHARE = 0.75;

/** Paddle reads `общ` as `06`, and `до 55` as `1055` or `055`. A gap after the 0 gives it away. */
const mayHideWord = (token, next, { gaps, size, letterGap }) =>
  token.text === '06' ||
  (/^\d?0$/.test(token.text) && /^\d/.test(next?.text)) ||
  (/^\d?0\d/.test(token.text) &&
    gaps.some(
      gap =>
        Math.abs(gap.x0 - token.x0 - 1.15 * size) < 0.3 * size &&
        widthOf(gap) - letterGap > 0.17 * size,
    ));

const isLatin = (token, next, phrase) => {
  const { text, confidence, hasSpareInk } = token;
  if (!/[a-z]/i.test(text)) {
    return (
      !hasSpareInk && confidence > 0.4 && !mayHideWord(token, next, phrase)
    );
  }
  if (/^[\d<>]/.test(next?.text) && mayBeLimitWord(text)) {
    return false;
  }
  return isLatinWord(text)
    ? confidence > 0.6 && !hasSpareInk
    : confidence > 0.88 && !hasSpareInk && !mayBeCyrillic(text);
};

/** In `от 82 до 98`, Paddle may read `820 98`. */
const followsFrom = (tokens, i) =>
  /^[oO0]?[Tt]$/.test(tokens[i - 1]?.text) &&
  tokens[i].isSpaced &&
  !tokens[i].isFixed &&
  /^\d/.test(tokens[i].text);

/** Marks the tokens that are surely not Cyrillic. */
const settle = (read, phrase) => {
  const tokens = wordsOf(read).flatMap(word => {
    const text = spell(word).replace(/[;,]$/, '');
    const isUnit =
      Boolean(readScannedUnit(text)) &&
      widthOf(spanOf(word)) < (0.65 * text.length + 1.3) * phrase.size;
    return word.map(token => ({
      ...token,
      isUnit,
      isDoubted: token.isDoubted && !isUnit,
    }));
  });
  const latin = tokens.map(
    (token, i) =>
      token.isUnit ||
      (!followsFrom(tokens, i) && isLatin(token, tokens[i + 1], phrase)),
  );
  return tokens.map((token, i) => {
    const open = [latin[i - 1], latin[i + 1]].filter(
      own => own === false,
    ).length;
    const goesWithThem =
      (open === 2 &&
        (/^[.,:]$/.test(token.text) ||
          token.confidence < SURE ||
          (token.text === '-' && !token.isSpaced))) ||
      (open > 0 && !token.isUnit && /^[AEOPCXHTBMK]{2}$/.test(token.text));
    return { ...token, isSettled: latin[i] && !goesWithThem };
  });
};

/** Narrow letters, as in `mmol/l` or `direct`, come apart when the word is stretched. */
const readWider = async (context, word) => {
  const again = settle(
    await readTokens(context, spanOf(word), WIDE_LOOK),
    context.phrase,
  );
  const isBetter =
    again.length > 0 &&
    (again.every(({ isSettled }) => isSettled) ||
      spell(again).length > spell(word).length);
  return isBetter ? spacedLike(word[0], again) : word;
};

/** Doubt is cleared only when two closer looks are sure, agree, and lose nothing of what was read at first. */
const readCloser = async (context, figures) => {
  const readings = [];
  for (const look of CLOSER_LOOKS) {
    readings.push(await readTokens(context, spanOf(figures), look));
  }
  const [first, second, third] = [figures, ...readings].map(tokens =>
    spell(tokens).replace(/,/g, '.').replace(/[÷+]/g, '-'),
  );
  if (!second || second !== third || /^o$/i.test(second)) {
    return figures.map(token => ({ ...token, isDoubted: true }));
  }
  const digitsOf = text => text.replace(/\D/g, '');
  const isDoubted =
    digitsOf(first) !== digitsOf(second) ||
    second.length < first.length ||
    readings.some(own => hasDoubt(own.filter(({ text }) => /\d/.test(text))));
  return spacedLike(
    figures[0],
    readings[0].map(token => ({ ...token, isDoubted })),
  );
};

const isMisspelt = ({ text, isBulgarian }) =>
  isBulgarian && !text.match(/[\p{L}№]+/gu).every(isReportWord);

const isKnown = token =>
  token.isBulgarian && token.text.length > 3 && !isMisspelt(token);

const isCut = word =>
  word.length > 1 &&
  (word.some(isMisspelt) || /^\p{L}+\)\p{L}/u.test(spell(word)));

const isWellRead = ({ confidence }) => confidence > WELL_READ;

/** Whether nearly all the words that Paddle read on a page are Latin ones. */
export const isEnglish = tokens => {
  const words = tokens.filter(({ text }) => /[a-z]{4}/i.test(text));
  const latin = words.filter(
    word => isWellRead(word) && !mayBeCyrillic(word.text),
  );
  return latin.length > ENGLISH_SHARE * words.length;
};

/** Where Tesseract finds no word that we know, Paddle's look-alikes may spell one. */
const readOpen = async (context, run) => {
  const alike = fromLookAlikes(spell(run));
  if (context.isEnglish && !alike && run.every(isWellRead)) {
    return null;
  }
  const read = await readAsBulgarian(context, run);
  const text =
    (!read || (read.some(isMisspelt) && !read.some(isKnown))) &&
    (alike ?? (read && fromLookAlikes(spell(read))));
  return text
    ? spacedLike(run[0], [{ text, ...spanOf(run), isBulgarian: true }])
    : read;
};

const replaceRuns = async (runs, replace) => {
  const tokens = [];
  for (const run of runs) {
    tokens.push(...((await replace(run)) || run));
  }
  return tokens;
};

const runsBy = (tokens, test) =>
  runsOf(tokens, ([first], token) => test(first) === test(token));

/** A phrase's words, from Paddle's first reading of it. Every digit comes from Paddle, and Tesseract sees only what may be Cyrillic. */
export const readPhrase = async (context, first) => {
  const { phrase } = context;
  const read = withLoneLetters(first, phrase);
  const isOneLetter = widthOf(phrase) < 0.7 * phrase.size;
  const isFigure = ({ text, isUnit, isFixed }) =>
    (FIGURES.test(text) && !isUnit) || (isFixed && !text.includes(':'));
  const isOpen = ({ isSettled }) => isSettled === false;
  const isOpenLatin = word =>
    word.some(isOpen) &&
    !word.some(({ isBulgarian }) => isBulgarian) &&
    !word.every(isFigure);

  let tokens = await replaceRuns(wordsOf(read), word =>
    mayBeLoneZero(word, phrase)
      ? readAsZero(context, word)
      : readPower(context, word),
  );
  tokens = settle(
    read.length > 0
      ? tokens
      : [{ ...spanOf([phrase]), text: '', confidence: 0 }],
    phrase,
  );
  tokens = await replaceRuns(
    runsBy(tokens, isOpen),
    run => isOpen(run[0]) && !isOneLetter && readOpen(context, run),
  );
  tokens = await replaceRuns(
    wordsOf(tokens),
    word => isCut(word) && readWholeWord(context, word),
  );
  tokens = await replaceRuns(
    wordsOf(tokens),
    word => isOpenLatin(word) && readWider(context, word),
  );
  tokens = await replaceRuns(
    runsBy(tokens, isFigure),
    run =>
      isFigure(run[0]) &&
      (hasDoubt(run) || context.isWary) &&
      readCloser(context, run),
  );
  // Ink that neither engine read may be part of the number beside it.
  return respell(
    wordsOf(tokens).map((word, i, words) => ({
      text: spell(word),
      ...spanOf(word),
      y: phrase.y,
      size: phrase.size,
      isDoubted:
        hasDoubt(word) ||
        [words[i - 1], words[i + 1]].some(
          other => other && spell(other) === '',
        ),
    })),
  );
};
