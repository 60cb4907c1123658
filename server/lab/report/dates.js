import { foldText } from '@neven/domain/text/fold';
import { z } from 'zod';
import { overlap } from '../numbers.js';
import { DATE, hasWord } from './vocabulary.js';

const EARLIEST = '1990';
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
  'взет взем взима пробовзем пробонаб проба материал collect sampl drawn specimen taken',
);

/** From the surest label of the sample's date to the weakest. */
const LABELS = [
  isSampling,
  hasWord('от_дата'),
  hasWord(`визита посещен регистр прием приет получ постъп заявк поръчк изследван
    visit regist receiv order test`),
  label => /(дата|date)( и час|\/час| and time|\/time)?\P{L}*$/u.test(label),
];

const withMonthNumbers = text =>
  MONTHS.reduce(
    (result, names, i) =>
      result
        .replace(
          new RegExp(
            `(\\d{1,2})[ -](?:${names})\\p{L}*\\.?,?[ -](\\d{4})`,
            'gu',
          ),
          `$1.${i + 1}.$2`,
        )
        .replace(
          new RegExp(`(?:${names})\\p{L}*\\.? (\\d{1,2}),? (\\d{4})`, 'gu'),
          `$1.${i + 1}.$2`,
        ),
    foldText(text),
  );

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
  const match = DATE.exec(text);
  return match && isoOf(match);
};

const labelledDates = (line, above) =>
  line.cells.flatMap((cell, c) => {
    const text = withMonthNumbers(cell.text);
    const matches = [...text.matchAll(new RegExp(DATE, 'g'))];
    const neighbour = [
      line.cells[c - 1],
      above?.cells.find(other => overlap(other, cell) > 0),
    ].find(other => other && !/\d|:./.test(other.text));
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
      /\d\d/.test(line.text) ? labelledDates(line, lines[i - 1]) : [],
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
