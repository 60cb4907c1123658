import { partsOfWord, textOf } from './lines.js';
import { measuresOf, pieceOf, textPiece } from './measures.js';
import { inline } from './phrase.js';
import { mayLabelRangeInBrackets } from './rangeLabel.js';
import {
  isBareCount,
  isFinding,
  namesSediment,
  namesUrinalysisTest,
  namesUrineOnlyTest,
} from './urinalysis.js';

const LONGEST_NAME = 5;
const LONGEST_FINDING = 14;

/** A colour or a kind of crystal may be any few words. Those after `Седимент` may be a heading's. */
const isDescription = (name, text) =>
  /[-:]$/.test(name) &&
  namesUrineOnlyTest(name) &&
  !namesSediment(name) &&
  /^\p{L}[\p{Ll} ,.-]+$/u.test(text);

const piecesOfFinding = (name, words) => {
  const start = words.findIndex(({ text }) => mayLabelRangeInBrackets(text));
  const [own, range] =
    start > 0 ? [words.slice(0, start), words.slice(start)] : [words, null];
  const text = textOf(own);
  const measures = measuresOf(words);
  // `5 /HPF` is a number with its unit.
  if (measures?.[0].kind === 'number') {
    return null;
  }
  const isSure = isFinding(text) || isDescription(name, text);
  if (!isSure && !isBareCount(text)) {
    return null;
  }
  return measures?.[0].kind === 'word'
    ? measures
    : [
        { ...pieceOf('word', own), needsUrine: !isSure },
        ...(range ? [pieceOf('range', range)] : []),
      ];
};

/** `Левкоцити: 2-3 в зр. поле` as a urine test's name and what was found, as printed. Otherwise null. */
export const splitFinding = phrase => {
  const words = phrase.flatMap(word => partsOfWord(word, /^\p{L}+:|.+/gu));
  if (words.length > LONGEST_NAME + LONGEST_FINDING) {
    return null;
  }
  for (let end = Math.min(LONGEST_NAME, words.length - 1); end > 0; end--) {
    const name = words.slice(0, end);
    const found =
      namesUrinalysisTest(textOf(name)) &&
      piecesOfFinding(textOf(name), words.slice(end));
    if (found) {
      return inline([textPiece(name), ...found]);
    }
  }
  return null;
};
