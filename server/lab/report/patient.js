import { foldText, wordsOf } from '@neven/domain/text/fold';
import { overlap } from '../numbers.js';
import { isMarkerWord, keyWordsOf } from './nameIndex.js';
import { namesMarker } from './names.js';
import { hasLimits } from './ranges.js';
import { hasWord, namesPatient } from './vocabulary.js';

const AGE = String.raw`\d{1,3}\s*(?:г|r|y)`;

const statements = (letter, word) =>
  new RegExp(
    [
      String.raw`(?:пол|sex|gender)\s*[:/-]?\s*(?:${letter}|${word})`,
      String.raw`\(\s*${letter}\s*[,.;/]\s*\d+\p{L}*`,
      String.raw`${letter}\s*[,;/]\s*${AGE}\p{L}*`,
      String.raw`${AGE}\p{L}*\.?\s*[,;/]\s*${letter}`,
      word,
    ]
      .map(form => String.raw`(?<!\p{L}(?=\p{L}))(?:${form})(?!\p{L}|\.к)`)
      .join('|'),
    'u',
  );

const SEXES = Object.entries({
  male: statements('[мm]', 'мъж|мъжки|male'),
  // An engine may read Ж as K or X.
  female: statements('[жfkx]', 'жена|женски|female'),
});

const BLANK_CHOICE = /(м|мъж|m|male)\s*\/\s*(ж|жена|f|female)(?!\p{L})/u;

/** A letterhead may be a table, with `Пол` above its answer. */
const answersBelow = (line, below) =>
  line.cells
    .filter(({ text }) => /^(пол|sex|gender)$/i.test(text))
    .flatMap(label =>
      (below?.cells ?? [])
        .filter(cell => overlap(cell, label) > 0 && cell.text.length === 1)
        .map(({ text }) => `${label.text} ${text}`),
    );

/** The sex that the report prints for its patient, or null. A personal number is never decoded for it. */
export const findSex = lines => {
  const texts = lines
    .filter(({ text }) => /пол|sex|пациент/i.test(text) || !hasLimits(text))
    .map(({ text }) => text)
    .concat(lines.flatMap((line, i) => answersBelow(line, lines[i + 1])))
    .map(text => foldText(text).replace(BLANK_CHOICE, ''));
  const found = SEXES.filter(([, pattern]) =>
    texts.some(text => pattern.test(text)),
  );
  return found.length === 1 ? found[0][0] : null;
};

const FULL_NAME =
  /\p{L}[\p{L}.]+\s+\p{L}{2,}(?:[ое]ва?|ск[иа]|[oe]va?|sk[ia])(?!\p{L})/u;

// `Валпроева киселина` ends as a surname does.
const namesAcid = hasWord('киселин к-на');

// So do `единични плоски` and `кристали калциев оксалат`.
const SURNAME_TWINS = /(?<!\p{L})(плоски|калциев|амониев|оранжева)(?!\p{L})/gu;

const hasLabWord = hasWord(`
  група фактор индекс тегло плътност клетки цилиндри кристали бактерии реакция обем време брой тела$
  group factor index ratio score gravity cells casts crystals bacteria volume time$ count$ bodies
`);

/** Whether text is written as a name in any language is: a few capitalised words that no lab uses. */
export const looksLikeName = text => {
  const words = text.split(/[\s,.:/()-]+/).filter(Boolean);
  const proper = words.filter(
    word => !/^(van|von|de[rl]?|ван|фон|де)$/.test(word),
  );
  return (
    proper.every(word => /^\p{Lu}[\p{L}'’]*$/u.test(word)) &&
    // One short word in capitals is an abbreviation.
    (words.length > 1 || /\p{Ll}{2}|\p{L}{5}/u.test(text)) &&
    !hasLabWord(text) &&
    !keyWordsOf(text).some(word => word.length > 3 && isMarkerWord(word)) &&
    !namesMarker(text)
  );
};

/** A test for text that may identify someone: a long number, a full name, or a word of the patient's. */
export const createPersonalTest = lines => {
  const patientWords = new Set(
    lines
      .filter(({ header }) => !header)
      .flatMap(({ cells }) =>
        cells.flatMap(({ text }, i) => {
          const [label, own] = text.split(/:|(?<=^пациент) /i);
          return namesPatient(label) ? ((own || cells[i + 1]?.text) ?? []) : [];
        }),
      )
      .flatMap(text => wordsOf(text).slice(0, 3))
      .filter(word => /^\p{L}{3}/u.test(word) && !namesMarker(word)),
  );
  return text =>
    /\d{7}|@/.test(text) ||
    (FULL_NAME.test(foldText(text).replace(SURNAME_TWINS, '-')) &&
      !namesAcid(text)) ||
    wordsOf(text).some(word => patientWords.has(word));
};
