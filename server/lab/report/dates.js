import { foldText } from '@neven/domain/text/fold';
import { z } from 'zod';
import { overlap } from '../numbers.js';
import { textOf } from './lines.js';
import { DATE, hasWord } from './vocabulary.js';

const EARLIEST = '1990';
const TIME = /\d\d?:\d\d(:\d\d)?/;
const MONTHS =
  'яну|jan фев|feb мар|mar апр|apr май|may юни|jun юли|jul авг|aug сеп|sep окт|oct ное|nov дек|dec'.split(
    ' ',
  );

const isOtherDate = hasWord(`
  ражд рожд роден род$ д\\.р отпечат печат разпечат издад издава валид готов резултат завърш приключ
  генерир изпис предиш предход следващ направлен акредит сертиф версия birth born dob$ d\\.o\\.b print
  issue report result releas approv generated previous version
`);
const isSampling = hasWord(
  'взет взем взима пробовзем пробонаб венепункц проба материал collect sampl draw specimen taken',
);

/** From the surest label of the sample's date to the weakest. */
const LABELS = [
  isSampling,
  hasWord('от_дата (изследвани[яе]|кръв)_от$'),
  hasWord(`визита посещен регистр прием приет получ постъп заявк поръчк изследван
    visit regist receiv order test`),
  label => /(дата|date)( и час|\/час| and time|\/time)?\P{L}*$/u.test(label),
];

const MONTH = String.raw`(${MONTHS.join('|')})\p{L}*\.?`;
const DAY_FIRST = new RegExp(
  String.raw`(\d{1,2})[ -]${MONTH},?[ -](\d{4})`,
  'gu',
);
const MONTH_FIRST = new RegExp(String.raw`${MONTH} (\d{1,2}),? (\d{4})`, 'gu');

const inFigures = (day, month, year) =>
  [day, MONTHS.findIndex(names => names.includes(month)) + 1, year].join('.');

const withMonthNumbers = text =>
  foldText(text)
    .replace(DAY_FIRST, (_, day, month, year) => inFigures(day, month, year))
    .replace(MONTH_FIRST, (_, month, day, year) => inFigures(day, month, year));

const isoOf = match => {
  const parts = match.slice(1).filter(Boolean);
  const [year, ...rest] = parts[0].length === 4 ? parts : parts.reverse();
  const date = [
    year.padStart(4, '20'),
    ...rest.map(part => part.padStart(2, '0')),
  ].join('-');
  return z.iso.date().safeParse(date).data ?? null;
};

/** The first date in a text, day first, as ISO. Null when there is none. */
export const readDate = text => {
  const match = DATE.exec(withMonthNumbers(text));
  return match && isoOf(match);
};

export const withoutDates = text =>
  withMonthNumbers(text).replace(new RegExp(DATE, 'g'), '').replace(TIME, '');

/** A label that is wrapped stands half above its date's line, and half below. */
const labelAround = (line, c, others) => ({
  text: textOf(
    others
      .filter(other => other && Math.abs(other.y - line.y) < line.size)
      .flatMap(({ cells }) =>
        cells.filter(
          ({ x0, x1 }) =>
            x1 < line.cells[c].x0 && x0 > (line.cells[c - 1]?.x1 ?? -Infinity),
        ),
      ),
  ),
});

/** A line may break between a label and its date. */
const labelEnding = line => ({
  text: /[^;,:]+:$/.exec(line?.text ?? '')?.[0],
});

const labelledDates = (line, above, below) =>
  line.cells.flatMap((cell, c) => {
    const text = withMonthNumbers(cell.text);
    const matches = [...text.matchAll(new RegExp(DATE, 'g'))];
    const neighbours = [
      labelAround(line, c, [above, below]),
      line.cells[c - 1] ?? labelEnding(above),
      above?.cells.find(other => overlap(other, cell) > 0),
    ].filter(other => other?.text && !/\d|:./.test(other.text));
    const neighbour =
      neighbours.find(other =>
        [isOtherDate, ...LABELS].some(test => test(foldText(other.text))),
      ) ?? neighbours[0];
    return matches.map((match, i) => {
      const start = i > 0 ? matches[i - 1].index + matches[i - 1][0].length : 0;
      // Only the last label counts in `Пациент: …, Дата:`.
      const own = text
        .slice(start, match.index)
        .split(/[:,;](?=.*\p{L}{3})/u)
        .at(-1);
      return {
        date: isoOf(match),
        label: (/\p{L}{2}/u.test(own)
          ? own
          : foldText(neighbour?.text ?? '')
        ).trim(),
        isDoubted: cell.words.some(
          word => word.isDoubted && word.text.includes(match[0]),
        ),
      };
    });
  });

/** The day the sample was taken. Null when no date is labelled so, or two such dates differ. */
export const findTestDate = (lines, today) => {
  const dates = lines
    .flatMap((line, i) =>
      /\d\d/.test(line.text)
        ? labelledDates(line, lines[i - 1], lines[i + 1])
        : [],
    )
    .filter(({ label }) => !isOtherDate(label.split(' ').slice(-4).join(' ')));
  const surest = LABELS.map(test =>
    dates.filter(({ label }) => test(label)),
  ).find(found => found.length > 0);
  const [date, other] = new Set(
    surest?.filter(({ isDoubted }) => !isDoubted).map(found => found.date),
  );
  return date && other === undefined && date > EARLIEST && date <= today
    ? date
    : null;
};
