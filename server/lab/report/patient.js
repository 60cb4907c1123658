import { foldText, wordsOf } from '@neven/domain/text/fold';
import { namesMarker } from './names.js';
import { hasLimits } from './ranges.js';
import { namesPatient } from './vocabulary.js';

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

/** The sex that the report prints for its patient, or null. A personal number is never decoded for it. */
export const findSex = lines => {
  const texts = lines
    .filter(({ text }) => /пол|sex|пациент/i.test(text) || !hasLimits(text))
    .map(({ text }) => foldText(text));
  const found = SEXES.filter(([, pattern]) =>
    texts.some(text => pattern.test(text)),
  );
  return found.length === 1 ? found[0][0] : null;
};

const FULL_NAME =
  /\p{L}[\p{L}.]+\s+\p{L}{2,}(?:[ое]ва?|ск[иа]|[oe]va?|sk[ia])(?!\p{L})/u;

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
    FULL_NAME.test(foldText(text)) ||
    wordsOf(text).some(word => patientWords.has(word));
};
