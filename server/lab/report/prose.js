import { readUnit } from '@neven/domain/lab/units';
import { overlap, runsOf } from '../numbers.js';
import { advises, statesResult } from './comments.js';
import { fieldsOf } from './fields.js';
import { splitFinding } from './findings.js';
import { lineOf, linesOf, partsOfWord, spanOf, textOf } from './lines.js';
import { isUnitWithSlash, isValue } from './measures.js';
import { namesMarker } from './names.js';
import { inline, splitPhrase } from './phrase.js';
import { sectionOf } from './sections.js';
import { isAmount, namesSediment } from './urinalysis.js';
import { DATE, isPaperwork, namesOtherFluid } from './vocabulary.js';

const WIDEST_SPACE = 2.5;
const FARTHEST_LINE = 2.2;
const FEWEST_LISTED = 3;
const ITEM = /\p{L}[^;]*[-:=]\s*[<>]?\s*\d[^;]*;|^от дата/iu;

const TITLE = /^\p{Lu}\p{L}+( \p{L}+){0,3}:?$/u;

const SERIES_STEP = /(,|\.\.|→|->)$/;
const ITEM_END = /([;,.→]|->)+$|(?<=\d\)).$/;
// A word is cut after a semicolon, and after the dots or the arrow of a series.
const WORD_PART = /.*?(?:;|(?<=^[^(]*\d)(?:\.{2,}|→|->)(?=[<>]?\d))|.+/g;

const startsResult = ({ text }) => /^[<>]?\d/.test(text);

const flows = ({ cells, size }) =>
  cells.every(
    (cell, i) => i === 0 || -overlap(cells[i - 1], cell) < WIDEST_SPACE * size,
  );

const isOpenBracket = words => /\([^)]*$/.test(textOf(words));

/** The `Урина -` of `Урина - белтък отр., глюкоза 0`. */
const isFluidHeading = text =>
  /^\p{L}+ ?-?$/u.test(text) && namesOtherFluid(text);

/** Dots after a second figure are a range's: `140 mmol/l 136..151`. */
const endsWithResult = item =>
  !/\p{L}/u.test(textOf(item)) ||
  splitPhrase(trimmed(item))?.filter(isValue).length === 1;

/** `Седимент - 2-3 левкоцита, единични еритроцити` is one item. */
const continuesSediment = (item, next) =>
  namesSediment(item[0].text) &&
  item.at(-1).text.endsWith(',') &&
  (startsResult(next) || isAmount(next.text));

const endsItem = (item, next) => {
  const { text, y, size } = item.at(-1);
  const startsName = /^\p{L}/u.test(next.text);
  const hasResult = () =>
    Boolean(splitPhrase(trimmed(item)) ?? splitFinding(trimmed(item)));
  if (
    (isOpenBracket(item) && item.length < 20) ||
    continuesSediment(item, next)
  ) {
    return false;
  }
  return (
    text.endsWith(';') ||
    // An engine may read the semicolon after a range as anything.
    (/\d\).$/.test(text) && /^\p{Lu}/u.test(next.text)) ||
    (SERIES_STEP.test(text) && startsResult(next) && endsWithResult(item)) ||
    (startsName && isFluidHeading(textOf(item))) ||
    (DATE.test(textOf(item)) &&
      !/^(г\.?:?|\d\d:\d\d\S*|[-:])$/.test(next.text)) ||
    (text.endsWith(':') && startsName && !namesMarker(textOf(item))) ||
    (/(?<!зр)[,.]$/.test(text) && startsName && hasResult()) ||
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
      text: i === item.length - 1 ? word.text.replace(ITEM_END, '') : word.text,
      x0: i,
      x1: i + 1,
      y: 0,
    })),
  )[0]?.words ?? [];

/** `СУЕ - 10/25` and `Глюкоза - 5,4 при приемане` hold no plain result, so their figures are kept as printed. */
const splitLoosely = words => {
  const start = words.findIndex(
    (word, i) =>
      i > 0 && /[-:=]$/.test(words[i - 1].text) && startsResult(word),
  );
  const name = words.slice(0, start);
  if (
    start < 0 ||
    DATE.test(textOf(words.slice(0, start + 1))) ||
    !namesMarker(textOf(name))
  ) {
    return null;
  }
  const [figures, [after] = []] = runsOf(
    words.slice(start),
    (_, { text }) => !/[\p{L}%(]/u.test(text),
  );
  return inline([
    { ...spanOf(name), kind: 'text', isName: true },
    { ...spanOf(figures), kind: 'word', isLoose: true },
    ...(after && readUnit(after.text)
      ? [{ ...spanOf([after]), kind: 'unit' }]
      : []),
  ]);
};

const rowOf = (item, pieces) =>
  fieldsOf({ ...lineOf(item), ...spanOf(item), pieces: pieces ?? [] }, []);

const readItem = item => {
  const words = trimmed(item);
  const finding = splitFinding(words);
  if (finding && !finding[1].needsUrine) {
    return rowOf(item, finding);
  }
  const pieces = DATE.test(textOf(item)) ? null : splitPhrase(words);
  return rowOf(
    item,
    pieces?.[0].isName ? pieces : (splitLoosely(words) ?? finding ?? pieces),
  );
};

/** The `8,1` of `Левкоцити - 12,3; 8,1` as one more row of that test. Null for any other item. */
const readNextResult = (item, { name: [name] }) => {
  const pieces =
    name &&
    startsResult(item[0]) &&
    splitPhrase(trimmed([...name.words, ...item]));
  return pieces && pieces[0].text === name.text ? rowOf(item, pieces) : null;
};

/** Nothing says which result of a series belongs to the letter's date. Its unit is often printed once. */
const rowsOfSeries = series =>
  series.map(row => ({
    ...row,
    unit: [row, ...series].find(({ unit }) => unit.length > 0)?.unit ?? [],
    isUnsettled: series.length > 1 || row.value?.isLoose,
  }));

/** The `2.` that opens a line numbers an item, unless the line above waits for its result. */
const withoutNumbering = ({ words, text }, above) =>
  /^\d{1,2}[.)] \p{L}/u.test(text) && !/[-=]$/.test(above?.text ?? '')
    ? words.slice(1)
    : words;

const rowsOf = lines => {
  const items = runsOf(
    lines.flatMap((line, i) =>
      withoutNumbering(line, lines[i - 1]).flatMap(word =>
        partsOfWord(word, WORD_PART),
      ),
    ),
    (item, next) => !endsItem(item, next),
  );
  const series = [];
  for (const item of items) {
    const next = series.length > 0 && readNextResult(item, series.at(-1)[0]);
    if (next) {
      series.at(-1).push(next);
    } else {
      series.push([readItem(item)]);
    }
  }
  return series.flatMap(rowsOfSeries);
};

/** Without `name - value;`, it takes several markers to tell a list from a sentence. */
const listsMarkers = line => {
  const results = /[;,] /.test(line.text)
    ? rowsOf([line]).filter(
        ({ name, value }) => name[0]?.isName && value?.kind === 'number',
      )
    : [];
  return (
    results.length >= FEWEST_LISTED ||
    results.filter(({ unit }) => unit.length > 0).length > 1
  );
};

/** A letterhead's fields may be parted by semicolons too. */
const isLetterhead = line =>
  isPaperwork(line.text) &&
  !/от дата/i.test(line.text) &&
  !rowsOf([line]).some(({ name }) => name[0]?.isName);

const opensList = line =>
  flows(line) &&
  ((ITEM.test(line.text) && !isLetterhead(line)) || listsMarkers(line));

const isNoAdvice = ({ name: [name], value }) =>
  !value || statesResult(name, value) || !advises(name?.text ?? '');

/** A comment has the same punctuation as a list, but few plain results. */
const listsResults = ({ lines, rows }) =>
  lines.some(({ text }) => advises(text))
    ? rows.filter(({ name, value }) => statesResult(name[0], value)).length >=
      Math.min(FEWEST_LISTED, Math.max(rows.length, 2))
    : rows.some(
        ({ name, unit }) => name[0]?.isName || unit.some(isUnitWithSlash),
      );

/**
 * Finds the paragraphs in which a discharge letter lists `name - value;`.
 * Gives each as `{lines, rows}`, where an item may run over the end of a line.
 */
export const findProse = lines =>
  runsOf(
    lines,
    (run, line) =>
      opensList(run[0]) &&
      flows(line) &&
      !(/[;.]$/.test(run.at(-1).text) && TITLE.test(line.text)) &&
      !(sectionOf(lineOf(line.words.slice(0, 1))) === 'treatment') &&
      line.y - run.at(-1).y < FARTHEST_LINE * line.size,
  )
    .filter(([first]) => opensList(first))
    .map(run => ({ lines: run, rows: rowsOf(run).filter(isNoAdvice) }))
    .filter(listsResults);
