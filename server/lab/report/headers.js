import { runsOf } from '../numbers.js';
import { readDate } from './dates.js';
import { spanOf } from './lines.js';
import { DATE, hasWord } from './vocabulary.js';

const TITLES = Object.entries({
  previous: hasWord('предиш предход стар$ previous prior last$ prev$'),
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
