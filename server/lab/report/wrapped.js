import { median, runsOf } from '../numbers.js';
import { byColumnSize } from './columns.js';
import { textOf } from './lines.js';
import { isWholeName, namesMarker } from './names.js';
import { labelsRange } from './ranges.js';
import { isCaption, isMaterial, isPaperwork } from './vocabulary.js';

// In type sizes. Lines closer than `OVERLAID` can only be cells centred in one row.
const OVERLAID = 0.9;
const FARTHEST_WRAP = 1.85;
const TIGHTER = 0.9;
const SMALLER = 0.95;

const gapBetween = (above, below) =>
  above && below
    ? (below.line.y - above.line.y) / ((above.line.size + below.line.size) / 2)
    : Infinity;

const nameOf = group => textOf(group.flatMap(({ name }) => name));
const rangeOf = group => textOf(group.flatMap(({ range }) => range));
const hasValue = group => group.some(({ value }) => value);

const isUnfinished = text =>
  /[-,(]$|(?<!(^| )\/[^/]+)\/$|(^| )(на|в|за|от|of|in)$/.test(text) ||
  text.split('(').length > text.split(')').length;

const isTail = text => /^([(/)]|\p{Ll}{2,}( |$)|[вс] )/u.test(text);

const isHeading = ([{ name, line }]) =>
  name[0]?.kind === 'heading' && !isTail(line.text);

const isInCapitals = text => /^\P{Ll}{8,}$/u.test(text);

/** A section's name may stand as close to its first test as a wrapped name would. */
const headsName = (group, name) => {
  const own = nameOf(group);
  return (
    !hasValue(group) &&
    (isHeading(group) ||
      own.endsWith(':') ||
      (isInCapitals(own) && /\p{Ll}/u.test(name))) &&
    /^\P{Ll}/u.test(name) &&
    !namesMarker(own) &&
    isWholeName(name)
  );
};

/** How strongly their words say that two neighbours are one row. Negative when they say the opposite. */
const affinity = (above, below) => {
  const [first, second] = [nameOf(above), nameOf(below)];
  if (first && second && [first, second].some(isMaterial) && !isTail(second)) {
    return -1;
  }
  if (headsName(above, second)) {
    return -1;
  }
  // What is left of a name, with its result, never goes on in a new name.
  if (
    hasValue(above) &&
    /^[-•·]|^\p{Ll}{3}/u.test(first) &&
    /^\p{Lu}\p{Ll}/u.test(second) &&
    namesMarker(second)
  ) {
    return -1;
  }
  if (first && second && isWholeName(`${first} ${second}`)) {
    const isFull = group => group.some(({ unit }) => unit.length > 0);
    const isCompleted = hasValue(above) && !namesMarker(first);
    return isFull(above) && isFull(below) ? -1 : 2 + isCompleted;
  }
  if (isHeading(above) || isHeading(below)) {
    return -1;
  }
  if (!first || !second) {
    const isSecondRange = !second && !hasValue(below) && rangeOf(below);
    return isSecondRange && labelsRange(rangeOf(above) || rangeOf(below))
      ? 1
      : 0;
  }
  if (isUnfinished(first)) {
    return 2;
  }
  if (namesMarker(first) && namesMarker(second)) {
    return -1;
  }
  return isTail(second) && !namesMarker(nameOf(below.slice(0, 1))) ? 1 : 0;
};

const isRemark = ({ line, value, name, range }) =>
  !value &&
  range.length === 0 &&
  !name[0]?.isName &&
  (isPaperwork(line.text) || textOf(name).split(' ').length > 8);

/** The usual distance between rows, which is the widest gap between one result and the next. */
const pitchOf = fields => {
  const results = fields.flatMap(({ value }, i) => (value ? i : []));
  const gaps = fields.slice(1).map((below, i) => gapBetween(fields[i], below));
  return (
    median(
      results
        .slice(1)
        .map((end, i) => Math.max(...gaps.slice(results[i], end))),
    ) ?? (results.length === 1 ? Infinity : 0)
  );
};

/** A line under a name may be its end, or else a caption, a remark or a translation. */
const joinNames = lines => {
  const [first = [], ...rest] = lines;
  if (rest.length === 0 || isWholeName(textOf(lines.flat()))) {
    return lines.flat();
  }
  const parted = lines.flatMap(name => [{ text: '/' }, ...name]).slice(1);
  const isSmaller = ([{ words }]) =>
    words[0].size < SMALLER * first[0].words[0].size;
  if (!namesMarker(textOf(parted))) {
    return lines.flat();
  }
  if (isWholeName(textOf(first)) && rest.every(isSmaller)) {
    return first;
  }
  return namesMarker(textOf(lines.flat())) ? lines.flat() : parted;
};

const merge = group => {
  const main = group.find(({ value }) => value) ?? group[0];
  const all = field => group.flatMap(fields => fields[field]);
  const names = group.map(({ name }) => name).filter(name => name.length > 0);
  const captions = names.slice(1).filter(name => isCaption(textOf(name)));
  return {
    ...main,
    name: joinNames(names.filter(name => !captions.includes(name))),
    // Two lines that half cover each other are a bent row, which may have met the wrong name.
    isAskew:
      group.length === 2 &&
      main.name.length === 0 &&
      gapBetween(...group) < OVERLAID,
    unit: byColumnSize(all('unit')),
    range: all('range'),
    flag: all('flag'),
    material: all('material').find(Boolean) ?? captions[0]?.[0],
    section: all('section').find(Boolean),
  };
};

/** On a narrow slip, names and results take turns at even distances. The list's ends show which goes first. */
const standAboveResults = fields => {
  const isResult = ({ value, unit }) => value && unit.length > 0;
  const results = fields.filter(isResult);
  const isName = own => !own?.value && own?.name[0]?.isName;
  return (
    results.filter(({ name }) => name.length === 0).length * 2 >
      results.length &&
    isName(fields[fields.findIndex(isResult) - 1]) &&
    !isName(
      fields[
        fields.findLastIndex(({ value, name }) => value && name.length === 0) +
          1
      ],
    )
  );
};

const isWorded = ({ value }) => ['word', 'text'].includes(value?.kind);

/** A result in words may be wrapped too: `Non-` above `reactive`. */
const joinWordResults = fields =>
  runsOf(
    fields,
    (run, below) =>
      [run[0], below].every(isWorded) &&
      run[0].name.length > 0 &&
      below.line.pieces.length === 1 &&
      /^\p{Ll}/u.test(below.value.text) &&
      gapBetween(run.at(-1), below) < FARTHEST_WRAP,
  ).map(([first, ...rest]) => {
    const values = [first, ...rest].map(({ value }) => value);
    return rest.length === 0
      ? first
      : {
          ...first,
          value: {
            ...values[0],
            kind: 'word',
            text: textOf(values).replace('- ', '-'),
          },
        };
  });

/** Joins the lines of each row whose name or range is wrapped, closest and surest first. A row has one result. */
export const joinWrapped = lines => {
  const fields = joinWordResults(lines);
  const pitch = pitchOf(fields);
  const namesLead = standAboveResults(fields);
  const groups = fields.map(own => [own]);
  const seams = fields
    .slice(1)
    .map((below, i) => ({ i, gap: gapBetween(fields[i], below) }))
    .filter(({ i }) => !isRemark(fields[i]) && !isRemark(fields[i + 1]))
    .filter(({ gap }) => gap < FARTHEST_WRAP)
    .sort((a, b) => Math.round(a.gap * 10) - Math.round(b.gap * 10));
  const rules = [
    gap => gap < OVERLAID,
    (gap, score) => gap < TIGHTER * pitch && score() >= 0,
    (gap, score) => score() === 3,
    (gap, score) => score() === 2,
    (gap, score) => score() === 1,
    (gap, score, below) =>
      namesLead && hasValue(below) && !nameOf(below) && score() === 0,
  ];
  for (const joins of rules) {
    for (const { i, gap } of seams) {
      const [above, below] = [groups[i], groups[i + 1]];
      if (
        above !== below &&
        !(hasValue(above) && hasValue(below)) &&
        joins(gap, () => affinity(above, below), below)
      ) {
        groups.fill(
          [...above, ...below],
          i + 1 - above.length,
          i + 1 + below.length,
        );
      }
    }
  }
  return [...new Set(groups)].map(merge);
};
