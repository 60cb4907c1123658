import { extractFigures } from '../medicines/quantities.js';
import { remembered } from '../medicines/remembered.js';

// In `4 g/100 g + 1 g/100 g` the plus starts a second strength, and 1 g divides nothing.
const PLUS_AFTER_DIVISOR =
  /(?<=\/ ?[\d.,]* ?(?:gr?|гр?|ml|мл)\.? ?|\/100 )\+/gi;
// Heparins name their assay inside the unit: `9500 anti-Xa IU/ml`.
const ASSAY = /(?:iu )?anti-xa (?=iu)/i;
const DECIMAL_POTENCY = /(?<![a-zа-я])[dд] ?(\d+)/gi;

/** The figures of a register's or a shop's text, and the text without them. */
export const readFigures = text =>
  extractFigures(text.replace(ASSAY, '').replace(PLUS_AFTER_DIVISOR, ';'));

export const figuresOf = remembered(text => readFigures(text).figures);

/** A homeopathic remedy's `D6` and `D12`. */
export const potenciesIn = text =>
  [...text.matchAll(DECIMAL_POTENCY)].map(([, potency]) => Number(potency));
