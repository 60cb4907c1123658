import { overlap, runsOf } from '../numbers.js';
import { readDate, withoutDates } from './dates.js';
import { spanOf, textOf } from './lines.js';
import { sexesIn } from './ranges.js';
import { roleOfTitle } from './titles.js';

// In type sizes.
const FARTHEST_WRAP = 1.6;

/** Titles can stand closer than a cell's gap: `Резултат Единици`. */
const titlesIn = ({ words }) =>
  runsOf(words, (run, { text }) => {
    const [before, role] = [roleOfTitle(textOf(run)), roleOfTitle(text)];
    const continues =
      role === 'value' && ['range', 'previous', 'name'].includes(before);
    return (
      !(readDate(textOf(run)) && readDate(text)) &&
      (!before ||
        !role ||
        role === before ||
        continues ||
        !/^\p{Lu}/u.test(text))
    );
  }).map(spanOf);

/** Each title with what stands above it: its own first line, or a title that spans several. */
const stackTitles = lines =>
  lines
    .map(({ cells }) => cells.flatMap(titlesIn))
    .reduce((upper, lower) => {
      const under = top => lower.filter(title => overlap(top, title) > 0);
      const joined = lower.map(title => {
        const tops = upper.filter(top => under(top).includes(title));
        const own = [title, ...tops.filter(top => under(top).length === 1)];
        return {
          text: textOf([...tops, title]),
          x0: Math.min(...own.map(({ x0 }) => x0)),
          x1: Math.max(...own.map(({ x1 }) => x1)),
        };
      });
      return [...upper.filter(top => under(top).length === 0), ...joined];
    })
    .sort((a, b) => a.x0 - b.x0);

/** The titles of a table's columns, each with its role, or null when these lines are no header. */
export const readHeader = lines => {
  const titles = stackTitles(lines);
  const dates = titles.map(({ text }) => readDate(text)).filter(Boolean);
  const latest = dates.toSorted().at(-1);
  const datedRole = text =>
    readDate(text) && (readDate(text) === latest ? 'value' : 'previous');
  const roles = titles.map(title => {
    const [sex, otherSex] = sexesIn(title.text);
    return {
      ...title,
      sex: otherSex ? undefined : sex,
      role:
        (new Set(dates).size > 1 && datedRole(title.text)) ||
        roleOfTitle(title.text.replace(/ от (?=\d)/, ' ')) ||
        datedRole(title.text) ||
        (sex && 'range'),
    };
  });
  const known = roles.filter(({ role }) => role);
  const found = new Set(known.map(({ role }) => role));
  const hasFigures = titles.some(({ text }) =>
    /\d|:./.test(withoutDates(text)),
  );
  // A letterhead has dates, a sex and `Дата на резултата:` too.
  const worded = new Set(
    titles
      .filter(({ text }) => !/дата|date/i.test(text))
      .map(({ text }) => roleOfTitle(text)),
  );
  worded.delete(undefined);
  return !hasFigures &&
    (worded.has('name') || worded.size > 1) &&
    (titles.length > 3 || lines.some(({ cells }) => cells.length > 1)) &&
    found.size >= 2 &&
    known.length * 2 > roles.length &&
    ['value', 'range', 'high'].some(role => found.has(role))
    ? known
    : null;
};

const mayBeTitle = ({ text }) =>
  roleOfTitle(text) ||
  sexesIn(text).length > 0 ||
  /^\P{Lu}|20\d\d|^(Your|Ваш\S*)$/u.test(text);

/** Among four titles or more, one may be unfamiliar or misread. */
const mayHoldTitles = ({ header, cells, pieces }) =>
  header ||
  (!pieces.some(({ isName, kind }) => isName || kind === 'heading') &&
    cells.filter(cell => !mayBeTitle(cell)).length <=
      (cells.length > 3 ? 1 : 0));

const wrapsAsHeader = lines =>
  lines.every(
    (line, i) =>
      mayHoldTitles(line) &&
      (i === 0 || line.y - lines[i - 1].y < FARTHEST_WRAP * line.size),
  ) && readHeader(lines);

/** Makes one line of each header whose titles are wrapped. Titles centred in their cells may make five. */
export const withWrappedHeaders = lines => {
  const joined = [];
  for (let i = 0; i < lines.length;) {
    const own = [5, 4, 3, 2]
      .map(count => lines.slice(i, i + count))
      .find(wrapsAsHeader) ?? [lines[i]];
    const first = own.find(({ header }) => header) ?? own[0];
    joined.push(own.length > 1 ? { ...first, header: readHeader(own) } : first);
    i += own.length;
  }
  return joined;
};
