import { readUnit } from '@neven/domain/lab/units';
import { withoutDates } from './dates.js';
import { splitFinding } from './findings.js';
import { spanOf, textOf } from './lines.js';
import {
  BARE_NUMBER,
  LONGEST_CELL,
  measuresOf,
  pieceOf,
  textPiece,
} from './measures.js';
import { namesMarker } from './names.js';
import { splitPhrase, splitResultFirst } from './phrase.js';
import { labelsRange, startsWithLimits } from './ranges.js';
import { roleOfTitle } from './titles.js';
import { DATE, isMaterial, isPaperwork, isVerdict } from './vocabulary.js';

// The second half of `5.8 mmol/L = 105 mg/dL`, or of `5.8 mmol/L (105 mg/dL)`.
const RESTATED = /^(= |\()[\d.,]+ \S+\/\S+( [HL])?$/;

const isKnown = ({ kind, text }) => kind !== 'unit' || readUnit(text);

/** `Резултат: 5.4` is a result, and `Предишен: 6.1` a remark. Null for a cell without such a label. */
const piecesAfterLabel = ({ words }) => {
  const end = words.findIndex(({ text }) => text.endsWith(':')) + 1;
  const label = textOf(words.slice(0, end));
  const role = end > 0 && end <= 2 && !namesMarker(label) && roleOfTitle(label);
  const rest = words.slice(end);
  if (
    role === 'previous' ||
    (/^\d/.test(words[1]?.text) && roleOfTitle(words[0].text) === 'previous')
  ) {
    return [pieceOf('remark', words)];
  }
  if (!['name', 'value', 'unit', 'flag'].includes(role) || isPaperwork(label)) {
    return null;
  }
  return rest.length > 0 ? piecesOfCell(spanOf(rest)) : [];
};

/** `Normal 4.19 mmol/L`, where the verdict is no result and no range's label. */
const piecesAfterVerdict = ({ words }) => {
  const end = [1, 2].find(n => isVerdict(textOf(words.slice(0, n))));
  const rest = end && measuresOf(words.slice(end));
  return rest?.[0]?.kind === 'number' ||
    (rest?.[0]?.kind === 'bound' && rest.length > 1)
    ? rest
    : null;
};

/** `Белтък: отр.` and `Q10: 1.6 (ref. 0.5 - 1.7)` are rows, though they hold a result's or a range's word. */
const opensWithOwnName = words => {
  const [name, result] = splitPhrase(words) ?? [];
  return (
    name?.text.endsWith(':') &&
    ['number', 'word'].includes(result.kind) &&
    !labelsRange(name.text)
  );
};

/** `2.2 mg/L в норма` is no magnesium. */
const opensWithResult = measures =>
  measures?.[0].kind === 'number' &&
  /\//.test(readUnit(measures[1]?.text ?? ''));

const opensWithDate = text => DATE.exec(text)?.index === 0;

/** Words that are wholly a date, a material or measures in known units, as their pieces. */
const plainPiecesOf = words => {
  const text = textOf(words);
  if (opensWithDate(text) && /^\W*(г\.?)?\W*$/.test(withoutDates(text))) {
    return [pieceOf('date', words)];
  }
  if (isMaterial(text)) {
    return [pieceOf('material', words)];
  }
  const measures = measuresOf(words);
  return measures?.every(isKnown) ? measures : null;
};

/** Neighbouring columns may run together in every row: `11.4 серум`, `10.5 03.05.2026`, `серум 5.4`. */
const piecesOfCrowded = words => {
  for (let end = words.length - 1; end > 0; end--) {
    const [first, rest] = [
      plainPiecesOf(words.slice(0, end)),
      words.slice(end),
    ];
    const endsInRemark =
      first?.[0].kind === 'number' && /^\p{L}{2}/u.test(rest[0].text);
    const second =
      first && (plainPiecesOf(rest) ?? (endsInRemark && [textPiece(rest)]));
    if (second) {
      return [...first, ...second];
    }
  }
  return null;
};

const piecesOfOverlong = ({ words }) =>
  words.length > LONGEST_CELL && [pieceOf('text', words)];

const piecesOfDated = ({ words, text }) => {
  if (!opensWithDate(text)) {
    return null;
  }
  const crowded = !plainPiecesOf(words) && piecesOfCrowded(words);
  return crowded || [pieceOf('date', words)];
};

const piecesOfMaterial = ({ words, text }) =>
  isMaterial(text) && [pieceOf('material', words)];

const piecesOfPageCount = ({ words, text }) =>
  /^\d (от|of|\/) \d$/.test(text) && [pieceOf('remark', words)];

/** Some analysers flag a result with a sign after it. */
const piecesOfSigned = ({ words }) =>
  words.length === 2 &&
  BARE_NUMBER.test(words[0].text) &&
  /^[-+<>]$/.test(words[1].text) && [
    pieceOf('number', [words[0]]),
    pieceOf('flag', [words[1]]),
  ];

const piecesWithoutUncertainty = ({ words, text }) =>
  /^[\d.,]+ ± ?[\d.,]+/.test(text) &&
  piecesOfCell(spanOf(words.toSpliced(1, words[1].text === '±' ? 2 : 1)));

const piecesBeforeRestated = ({ words }, isFirst) => {
  const restated = words.findIndex(
    (_, i) =>
      i > 1 &&
      RESTATED.test(textOf(words.slice(i))) &&
      readUnit(words[i - 1].text),
  );
  return (
    restated > 0 && piecesOfCell(spanOf(words.slice(0, restated)), isFirst)
  );
};

const opensWithName = ({ words, text, isName }, measures) => {
  const isLabelled = measures?.[0].kind === 'range' && !startsWithLimits(text);
  return (
    splitResultFirst(words) ||
    splitFinding(words) ||
    (isName && !readUnit(text) && !opensWithResult(measures)) ||
    (isLabelled && namesMarker(text.split(/[:<>]| \d/)[0])) ||
    (text.includes(':') && opensWithOwnName(words))
  );
};

const piecesOfOrdinary = ({ words }, isFirst) => {
  const asText = textPiece(words);
  const measures = measuresOf(words);
  if (opensWithName(asText, measures)) {
    return [asText];
  }
  const isSpoilt = !measures?.every(isKnown) && isMaterial(words.at(-1).text);
  return (
    (!isSpoilt && measures) || (!isFirst && piecesOfCrowded(words)) || [asText]
  );
};

/** In the order in which they are tried. Each gives nothing for a cell of another form. */
const SPECIAL_FORMS = [
  piecesOfOverlong,
  piecesOfDated,
  piecesOfMaterial,
  piecesOfPageCount,
  piecesOfSigned,
  piecesWithoutUncertainty,
  piecesBeforeRestated,
  piecesAfterLabel,
  piecesAfterVerdict,
];

/** What the words of one cell are. A line's first cell may be a name that starts with a number. */
export const piecesOfCell = (cell, isFirst) =>
  SPECIAL_FORMS.reduce((pieces, read) => pieces || read(cell, isFirst), null) ||
  piecesOfOrdinary(cell, isFirst);
