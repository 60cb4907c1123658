import { toLatinTwins } from '@neven/domain/lab/twins';
import { foldText } from '@neven/domain/text/fold';
import { ANALYSER_CODES } from './nameSpellings.js';

const GREEK = { α: ' alpha ', β: ' beta ', ß: ' beta ', γ: ' gamma ' };

const whole = source =>
  new RegExp(String.raw`(?<![\p{L}\d])(?:${source})(?![\p{L}\d])`, 'gu');

const HOUR = String.raw`(?:0?[6-9]|1\d|2[0-3])`;

const CLOCK_TIME = [
  String.raw`${HOUR}(?:[:.]\d\d)?\s?(?:ч|часа?|[ap]\.?m|hrs?)`,
  // The H of `Кортизол 8 H` is a flag.
  String.raw`${HOUR}(?:[:.]00|:\d\d)?\s?h(?<!^\S+ [\d.]+ h)`,
  String.raw`(?:${HOUR}|24):[03]0(?:\s?[чh])?`,
]
  .map(time => String.raw`(?:${HOUR}(?:[:.]\d\d)?\s?-\s?)?${time}`)
  .join('|');

const CONTRACTIONS = {
  'к-на': 'киселина',
  'к-ни': 'киселини',
  'к-во': 'количество',
  'с/у': 'срещу',
  'ст-ст': 'стоиност',
  'ф-за': 'фосфатаза',
  'ф-р': 'фактор',
  'х-н': 'хормон',
};

const LETTERS = [
  [/[αβßγ]/g, letter => GREEK[letter]],
  [/haem/g, 'hem'],
  [/й/g, 'и'],
  [/(?<=(?:ca|са)\s?)(?:\+\+|[2²]\+)/g, ' ion '],
];

/** Figures that belong to a name, each as the words that it amounts to. */
const FIGURES = [
  [/(?<=(?:mg|fe|zn|cu)\s?)[2²]\+/, ''],
  [/(?<=\d)(?:-?(?:а?та|[врт]ия?|то|[вр]а|м[аи])|st|nd|rd|th)(?!\p{L})/gu, ''],
  [/(?<=0)\s?['’′`]/g, ' min '],
  // After a word alone, 60 or 120 may be its result.
  [/(?<=^gluc?[ -]?|(?:ogtt|огтт).*\D)(?:60|120)$/, '$& min'],
  [
    whole(String.raw`(?<![.,:])0\s?(?:мин\p{L}*|min\p{L}*|час|[чh])`),
    'fasting',
  ],
  [whole(String.raw`(?:с |with )?75\s?(?:g|гр?)`), 'load'],
  [whole(String.raw`\d{1,2}(?:-\d{1,2})? ден|(?:ден|day) \d{1,2}`), 'cycle'],
  [whole(CLOCK_TIME), 'oclock'],
  [
    whole(
      String.raw`\d\.?[ -](?:gen|generation|генерация|поколение)|gen\.? ?\d`,
    ),
    'generation',
  ],
  [whole(String.raw`37\s?°\s?[cс]?|[35][ -]?diff?`), 'method'],
  [whole(String.raw`(?:(?:с|без|with|without|no) )?p-?5'?-?p`), 'method'],
  [/(?<=.)ph\s?=?\s?7[.,]40?/, 'method'],
  [
    /(?:\/|на|per)\s?100\s?(?:wbc|rbc|leu\p{L}*|ery\p{L}*|левк\p{L}*)/u,
    ' percent ',
  ],
];

/** Words that mean something only together. */
const PHRASES = [
  [/първия? (?=час)/, '1 '],
  [/втория? (?=час)/, '2 '],
  [/преди (?:натоварване|обременяване|хранене)/, 'fasting'],
  [
    /(?:с|без|with|without) (?:пиридоксал|pyridoxal)[- ]?(?:5-)?(?:фосфат|phosphate)?|(?:non-?\s?)?african american/,
    'method',
  ],
  [
    /(?:high(?:ly)?|ultra)[- ]?sens[a-z]*|(?:с )?(?:висок[ао]|ултра|свръх)[- ]?(?:чувств|сензит)[а-я]*/g,
    ' hs ',
  ],
  [/(?:липиден|lipid) (?:профил|profile)/, 'lipids'],
  [/(?:туморен|tumou?r) (?:маркер|markers?)|онкомаркер/, 'test'],
  [
    /(?<![а-я])[а-я]{1,2}[-/][а-я]{1,2}(?![а-я])/g,
    short => CONTRACTIONS[short] ?? short,
  ],
];

const rewritten = (text, rules) =>
  rules.reduce((result, [from, to]) => result.replace(from, to), text);

const plainTextOf = name => {
  const text = rewritten(
    foldText(
      name.replace(/\w[\w+-]*/g, code => ANALYSER_CODES.get(code) ?? code),
    ),
    LETTERS,
  );
  return rewritten(/\d/.test(text) ? rewritten(text, FIGURES) : text, PHRASES);
};

/** What engines write for letters of the same shape, where no name has the figure or letter that they wrote. */
const MISREADINGS = [
  [
    /(?<=\p{L})0(?![\d'.,:]| ?(?:min|мин))|(?<![\d.,:])0(?=[HН]|[a-z]{4})/gu,
    'O',
  ],
  [/(?<=(?:Tn|Тропонин|Troponin)[ -]?)[l1](?![\p{L}\d.,])/giu, 'I'],
  [/^[MМNН][oо][nп](?=[ -]?HDL)/i, 'Non'],
  [whole('[CС]V[EЕ]'), 'СУЕ'],
  [whole('[EЕ]г'), 'Er'],
  [whole('[HН][ЬЪьъ]'), 'Hb'],
  [whole('[CС][I1]'), 'Cl'],
  [/(?<![\p{L}\d.,])(p?[CС]?)0(?=2(?![\d.,]\d|\d))/gu, '$1O'],
  [/(?<=(?:lysin|лизин)[ -])0(?![\d.,])/giu, 'O'],
  [whole('[BВ][HNUНИ][TТ]'), 'Вит'],
  [/^L(?=-реакт)/, 'Ц'],
  [/(?<=\d ?)u(?= ?\.)/, 'ч'],
  // A slash between a name and its code.
  [/(?<=[а-я.])л(?=[A-Z]{2})/, '/'],
];

export const withoutMisreadings = name => rewritten(name, MISREADINGS);

/** A name's runs of letters or digits. Slashes and brackets part it into segments, each often a whole name. */
export const tokensOf = name =>
  plainTextOf(name)
    .split(/[/()[\],]| - |(?::| to | към )(?=\s*hdl)/)
    .flatMap((part, segment) =>
      [...part.matchAll(/(\p{L}+|\d+)(\.?)/gu)].map(([, printed, dot]) => ({
        word: toLatinTwins(printed),
        printed,
        isShortened: dot !== '',
        segment,
      })),
    );

export const keyWordsOf = text => tokensOf(text).map(({ word }) => word);

const ending = choices =>
  new RegExp(`(?<=\\p{L}{4})(?:${toLatinTwins(choices)})$`, 'u');

const BULGARIAN_ENDINGS = [
  ending('ите|[ая]та|[ое]то|ия?т?(?<!ит)|ът|[аоея]'),
  ending('ен|[ое]в|(?<![аеио])н'),
];

/** A key word without its article and its ending: `еритроцитите` and `еритроцитен` have one stem. */
export const stemOf = word =>
  /[а-я]/.test(word)
    ? BULGARIAN_ENDINGS.reduce((stem, end) => stem.replace(end, ''), word)
    : word.replace(/(?<=\p{L}{5})(?:ies|e?s|um|[ey])$/u, '');

const LATIN_SOUNDS = Object.fromEntries(
  'аa бb вv гg дd еe жj зs иi кc лl мm нn оo пp рr сs тt уu фf хh цc чh шsh щsht ъa юu яia'
    .split(' ')
    .map(pair => [pair[0], pair.slice(1)]),
);

/** Alike for one word in either alphabet: `Холестерол`, `Holesterol` and `Cholesterol`. */
export const soundOf = printed =>
  printed
    .replace(/[а-я]/g, letter => LATIN_SOUNDS[letter] ?? '')
    .replace(/ph/g, 'f')
    .replace(/[ck]h/g, 'h')
    .replace(/th/g, 't')
    .replace(/x/g, 'cs')
    .replace(/k|t[sz]/g, 'c')
    .replace(/z/g, 's')
    .replace(/y/g, 'i')
    .replace(/(.)\1/g, '$1')
    .replace(/[aeio]+$/, '');
