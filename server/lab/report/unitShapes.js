import { toLatinTwins } from '@neven/domain/lab/twins';

/** A unit with the characters that an engine confuses made alike: `mmo1/I` has the shape of `mmol/L`. */
export const shapeOfUnit = text =>
  toLatinTwins(text.toLowerCase())
    .replace(/[\s^*°'"×.,]|^x/g, '')
    .replace(/[1i|!\]/]/g, 'l')
    .replace(/0/g, 'o')
    .replace(/²/g, '2')
    .replace(/[µμ]/g, 'u');
