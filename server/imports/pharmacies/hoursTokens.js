const DAY_NAMES = [
  'неделя|нед|нд|н|su',
  'понеделник|пон|пн|mo',
  'вторник|втор|вто|вт|tu',
  'сряда|сря|ср|we',
  'четвъртък|четв|чет|чт|th',
  'петък|пет|пт|пк|fr',
  'събота|съб|сб|sa',
];
const DAY_PATTERNS = DAY_NAMES.map(names => new RegExp(`^(?:${names})$`));
const WORD_END = '(?![a-zа-я])';
const DAY = `(${DAY_NAMES.join('|')})${WORD_END}\\.?`;
const TIME = String.raw`(\d{1,2})(?::([0-5]\d))?(?!\d)(?: ?(?:часа|ч|h)${WORD_END}\.?)?`;
const UNTIL = ' ?(?:-|до) ?';
const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)';

export const DAY_MINUTES = 24 * 60;
export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

const daysBetween = (...names) => {
  const [first, last] = names.map(name =>
    DAY_PATTERNS.findIndex(pattern => pattern.test(name)),
  );
  return EVERY_DAY.slice(0, ((last - first + 7) % 7) + 1).map(
    step => (first + step) % 7,
  );
};

const minutesOf = (hour, minute = 0) => hour * 60 + Number(minute);

/** Minutes from the day's start, so a range past midnight ends after `DAY_MINUTES`. */
const readRange = (open, written) => {
  const close = written === minutesOf(23, 59) ? DAY_MINUTES : written;
  const end = close > open ? close : close + DAY_MINUTES;
  // "9-6" is more likely an afternoon than 21 hours.
  const mayMeanAfternoon =
    open < minutesOf(12) && close <= open && close >= minutesOf(4);
  return open < DAY_MINUTES && end - open <= DAY_MINUTES && !mayMeanAfternoon
    ? { kind: 'times', values: [[open, end]] }
    : null;
};

const token =
  (kind, values = []) =>
  () => ({ kind, values });

// Holidays are days that the week has no place for. The app says that hours may differ on them.
const holiday = token('days');

const VOCABULARY = [
  [
    String.raw`(?:00?(?::00)? ?- ?24(?::00)? )?(?:денонощ(?:но|на|ен)|нон[ -]?стоп|non[ -]?stop)|24 ?/ ?(?:7|24)|24 ?(?:часа|ч|h)`,
    token('times', [[0, DAY_MINUTES]]),
  ],
  [
    `${TIME}${UNTIL}${TIME}`,
    (...parts) =>
      readRange(minutesOf(...parts.slice(0, 2)), minutesOf(...parts.slice(2))),
  ],
  [
    `${DAY}(?:${UNTIL}${DAY})?`,
    (first, last = first) => ({
      kind: 'days',
      values: daysBetween(first, last),
    }),
  ],
  [
    'всеки ден|ежедневно|всички дни|цялата седмица|7 дни в седмицата',
    token('days', EVERY_DAY),
  ],
  [
    '(?:делнични|работни)(?:те)? дни|(?:всеки )?(?:делник|делничен ден|работен ден)|делници(?:те)?',
    token('days', [1, 2, 3, 4, 5]),
  ],
  ['уикенд(?:а|и|ите)?', token('days', [6, 0])],
  [
    '(?:по )?(?:(?:официални|национални)(?:те)? )?(?:празници(?:те)?|празник|празнични(?:те)? дни)',
    holiday,
  ],
  [
    String.raw`(?:ph|easter|dec 2[45]-(?:dec )?2[56]|(?:dec 31-jan |jan 01-)0[12]|${MONTH} \d\d)(?![:-]| ${DAY})`,
    holiday,
  ],
  [
    'без (?:почивен ден|почивни дни|(?:обедна )?почивка|прекъсване)|раб(?:отно|\\.) ?време|отворено|работи|аптека|open|от|през|във|в|на|и',
    token('filler'),
  ],
  [
    'почив(?:ен ден|ни дни|ен|ни|на)|затворен[оа]?|не работи|неработ(?:ен|ни)(?: ден| дни)?|off|closed',
    token('closed'),
  ],
  ['(?:с )?(?:(?:обедна |об\\. ?)?почивка|прекъсване)', token('break')],
  ['без|освен', token('except')],
].map(([source, read]) => ({
  pattern: new RegExp(`^(?:${source})${WORD_END}`),
  read,
}));

/**
 * Cuts folded hours into `{kind, values, isAfterComma}`. The kinds are days, times, closed,
 * break and except. Null if any word is unknown, as it may change the meaning of the rest.
 */
export const tokeniseHours = text => {
  const tokens = [];
  let rest = text;
  for (;;) {
    const [gap] = /^[ ,;:.()/|-]*/.exec(rest);
    const phrase = rest.slice(gap.length);
    if (!phrase) {
      return tokens.filter(({ kind }) => kind !== 'filler');
    }
    const [longest] = VOCABULARY.map(({ pattern, read }) => ({
      match: pattern.exec(phrase),
      read,
    }))
      .filter(({ match }) => match)
      .sort((a, b) => b.match[0].length - a.match[0].length);
    const next = longest?.read(...longest.match.slice(1));
    if (!next) {
      return null;
    }
    tokens.push({ ...next, isAfterComma: gap.includes(',') });
    rest = phrase.slice(longest.match[0].length);
  }
};
