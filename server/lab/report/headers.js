import { overlap, runsOf } from '../numbers.js';
import { readDate } from './dates.js';
import { spanOf } from './lines.js';
import { DATE, hasWord } from './vocabulary.js';

// In type sizes.
const FARTHEST_WRAP = 1.5;

const TITLES = Object.entries({
  previous: hasWord(
    'предиш предх пред\\. минал стар$ история previous prior earlier history last$ prev$',
  ),
  low: hasWord('мин$ минимум долна от$ min$ lower low$ from$'),
  high: hasWord('макс горна до$ max upper high$ to$'),
  range: hasWord('реф норм граници интервал обхват ref norm range interval'),
  unit: hasWord('единиц мерн мярка м\\._ед ед$ ме$ дименси unit'),
  value: hasWord('резултат стойност текущ result value current'),
  name: hasWord(
    'име$ тест изследван показател параметър анализ наименован test analy parameter name$ investigation',
  ),
  flag: hasWord('флаг откл flag'),
  index: hasWord('№ no$ nr$ код$ code$ #'),
  other: hasWord(
    'метод материал апарат забележ коментар method material specimen comment',
  ),
});

const roleOf = text => TITLES.find(([, test]) => test(text))?.[0];

/** Titles can stand closer than a cell's gap: `Резултат Единици`. */
const titlesIn = ({ words }) =>
  runsOf(words, (run, { text }) => {
    const [before, role] = [roleOf(spanOf(run).text), roleOf(text)];
    const continues =
      role === 'value' && ['range', 'previous', 'name'].includes(before);
    return (
      !before || !role || role === before || continues || !/^\p{Lu}/u.test(text)
    );
  }).map(spanOf);

/** The titles of a table's columns, each with its role, or null when the line is no header. */
export const readHeader = line => {
  const titles = line.cells.flatMap(titlesIn);
  const dates = titles.map(({ text }) => readDate(text)).filter(Boolean);
  const latest = dates.toSorted().at(-1);
  const datedRole = text =>
    readDate(text) && (readDate(text) === latest ? 'value' : 'previous');
  const roles = titles.map(title => ({
    ...title,
    role:
      (dates.length > 1 && datedRole(title.text)) ||
      roleOf(title.text.replace(/ от (?=\d)/, ' ')) ||
      datedRole(title.text),
  }));
  const known = roles.filter(({ role }) => role);
  const found = new Set(known.map(({ role }) => role));
  const hasFigures = titles.some(({ text }) =>
    /\d|:./.test(text.replace(DATE, '')),
  );
  return !hasFigures &&
    found.size >= 2 &&
    known.length * 2 > roles.length &&
    (found.has('value') || found.has('range'))
    ? known
    : null;
};

/** A wrapped title may leave its `Предишен` on the line above or below the other titles. */
export const withWrappedTitles = lines =>
  lines.map((line, i) => {
    if (!line.header) {
      return line;
    }
    const earlier = [lines[i - 1], lines[i + 1]]
      .filter(
        other =>
          other && Math.abs(other.y - line.y) < FARTHEST_WRAP * line.size,
      )
      .flatMap(({ cells }) => cells)
      .filter(({ text, words }) => words.length <= 2 && !text.includes(':'))
      .map(cell => ({ ...cell, role: roleOf(cell.text) }))
      .filter(({ role }) => role === 'previous');
    const header = line.header
      .filter(title => earlier.every(cell => overlap(cell, title) <= 0))
      .concat(earlier)
      .sort((a, b) => a.x0 - b.x0);
    return header.some(({ role }) => role === 'value')
      ? { ...line, header }
      : line;
  });
