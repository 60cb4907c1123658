import { MARKERS } from '@neven/domain/lab/lookup';
import { toLatinTwins } from '@neven/domain/lab/twins';
import { foldText } from '@neven/domain/text/fold';
import { distance } from 'fastest-levenshtein';

const GREEK = { α: ' alpha ', β: ' beta ', ß: ' beta ', γ: ' gamma ' };

/** A name's runs of letters or digits. Slashes and brackets part it into segments, each often a whole name. */
export const tokensOf = name =>
  foldText(name)
    .replace(/[αβßγ]/g, letter => GREEK[letter])
    .replace(/haem/g, 'hem')
    .replace(/й/g, 'и')
    .replace(/(?<=(?:ca|са)\s?)\+\+/, '2')
    .split(/[/()[\],]| - /)
    .flatMap((part, segment) =>
      [...part.matchAll(/(\p{L}+|\d+)(\.?)/gu)].map(([, word, dot]) => ({
        word: toLatinTwins(word),
        isShortened: dot !== '',
        segment,
      })),
    );

export const keyWordsOf = text => tokensOf(text).map(({ word }) => word);

/** Words that a name means the same without. */
export const FILLERS = new Set(
  keyWordsOf(`в на и от по за серум серумен серумна серумно серума плазма плазмен кръв кръвта
    венозна капилярна пълна общ обща общо общи тотален брой бр абс абсолютен абсолютни процент
    отн относителен количествено количествен гладно ниво концентрация изчислен изчислена тест
    стойност in of the serum plasma blood whole venous total count abs absolute percent relative
    quantitative fasting level concentration calculated calc test edta метод method ензимен
    ензимно enzymatic jaffe яфе вестергрен westergren автоматично ise eclia clia cmia elisa hplc`),
);

/** `Mean cell volume (MCV)` is two spellings, and each may be written without its spaces. */
const spellingsOf = marker =>
  marker.names
    .flatMap(name => name.split(/ \((?=[^(]*\)$)/))
    .map(keyWordsOf)
    .flatMap(words => [
      words.filter(
        (word, i) =>
          !FILLERS.has(word) ||
          (word.length === 1 && !/^\p{L}{4}/u.test(words[i + 1] ?? '')),
      ),
      [words.join('')],
    ]);

const ENTRIES = MARKERS.map(marker => {
  const spellings = spellingsOf(marker);
  return {
    marker,
    spellings,
    words: new Set([...spellings.flat(), ...marker.names.flatMap(keyWordsOf)]),
  };
});

const WORDS = new Set(ENTRIES.flatMap(({ words }) => [...words]));
const SPACED_WORDS = [
  ...new Set(MARKERS.flatMap(({ names }) => names.flatMap(keyWordsOf))),
];

export const isMarkerWord = word => WORDS.has(word);

export const entriesWith = words =>
  ENTRIES.filter(entry => words.some(word => entry.words.has(word)));

const allowedSlips = (word, isScanned) => {
  if (isScanned) {
    return [4, 9, 16].filter(length => word.length >= length).length;
  }
  return word.length >= 8 ? 1 : 0;
};

/** An engine may drop the space between two words, or read a slash as a letter. */
const gluedWordsIn = word =>
  SPACED_WORDS.filter(
    first => first.length >= 3 && word.startsWith(first),
  ).flatMap(first =>
    [word.slice(first.length), word.slice(first.length + 1)]
      .filter(
        second =>
          (first.length >= 4 && /^л.{1,4}$/.test(second)) ||
          (second.length >= 2 && (WORDS.has(second) || FILLERS.has(second))),
      )
      .flatMap(second => [first, second]),
  );

/** The known words that a token may stand for: itself, what it shortens, or the nearest to a slip. */
export const meaningsOf = ({ word, isShortened }, isScanned) => {
  const longer =
    isShortened && /^\p{L}{2}/u.test(word)
      ? SPACED_WORDS.filter(known => known.startsWith(word))
      : [];
  if (WORDS.has(word) || longer.length > 0) {
    return [word, ...longer];
  }
  if (isScanned && WORDS.has(word.replace(/^l/, 'i'))) {
    return [word.replace(/^l/, 'i')];
  }
  for (let slips = 1; slips <= allowedSlips(word, isScanned); slips++) {
    const near = [...WORDS].filter(
      known =>
        Math.abs(known.length - word.length) <= slips &&
        known.length >= 5 &&
        !/\d/.test(known) &&
        distance(known, word) === slips,
    );
    if (near.length > 0) {
      return near;
    }
  }
  return isScanned ? gluedWordsIn(word) : [];
};
