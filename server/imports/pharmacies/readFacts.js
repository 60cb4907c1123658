import { metresBetween } from '@neven/domain/distance';
import { squeezeSpaces } from '@neven/domain/text/fold';
import { FARTHEST_KM, townName } from '../../pharmacies/gazetteer.js';
import { memoise } from '../../pharmacies/memoise.js';
import { isInBulgaria, readEkatte, readPosition } from '../places.js';
import { RowFault } from '../report.js';
import { readHours } from './readHours.js';
import { readPhone } from './readPhone.js';

const LONGEST_TEXT = 500;
const BLANK = /^(-*|—|–|\?|n\/?a|няма данни|unknown)$/i;

export const cleanText = (text = '') =>
  squeezeSpaces(
    text
      .toWellFormed()
      .normalize()
      .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e]/g, '')
      .replace(/\p{Cc}/gu, ' '),
  );

const readEik = text =>
  /^(?:BG)?(\d{9}|\d{13})(?:[.,]0+)?$/i.exec(
    text.replace(/[ .,](?=\d{3})/g, ''),
  )?.[1] ?? null;

const readAnswer = text => {
  if (/^(да|има|yes|y|true|1|[xх+✓✔])$/i.test(text)) {
    return true;
  }
  return /^(не|няма|no|n|false|0)$/i.test(text) ? false : null;
};

// A pharmacy is worth showing without these, so one that can't be read is only left unknown.
const DETAILS = {
  eik: { what: 'the company number', read: readEik },
  phone: { what: 'the phone', read: readPhone },
  hours: { what: 'the hours', read: memoise(readHours) },
  nhifContract: { what: 'the insurance-fund answer', read: readAnswer },
  greenRx: { what: 'the green-prescription answer', read: readAnswer },
};

const readDetails = (fields, warn) =>
  Object.fromEntries(
    Object.entries(DETAILS).map(([field, { what, read }]) => {
      const text = cleanText(fields[field]);
      if (BLANK.test(text)) {
        return [field, null];
      }
      const value = text.length > LONGEST_TEXT ? null : read(text);
      if (value === null) {
        warn(`${what} "${text.slice(0, LONGEST_TEXT)}" can't be read`);
      }
      return [field, value];
    }),
  );

const readText = (fields, field) => {
  const text = cleanText(fields[field]);
  if (text.length > LONGEST_TEXT) {
    throw new RowFault(
      `the ${field} is longer than ${LONGEST_TEXT} characters`,
    );
  }
  return BLANK.test(text) ? '' : text;
};

const chooseUnplaced = (named, given) => {
  // Of a town and the villages that share its name, a bare name means the town.
  const meansTown = !/^(с[. ]|село )/i.test(given);
  const meant =
    named.length > 1
      ? named.filter(({ isTown }) => isTown === meansTown)
      : named;
  if (meant.length === 1) {
    return meant[0];
  }
  if (named.length > 1) {
    throw new RowFault(
      `${named.length} settlements are called "${given}": add the municipality, the code or a position`,
    );
  }
  throw new RowFault(
    `there is no position, and ${given ? `no settlement "${given}"` : 'no settlement'}`,
  );
};

const readPlace = (text, { gazetteer, isOsm, warn }) => {
  const given = text('ekatte') || text('city');
  const named = text('ekatte')
    ? gazetteer.withCode(readEkatte(given))
    : gazetteer.named(given || text('address'), {
        municipality: text('municipality'),
        province: text('province'),
      });
  if (!text('lat') && !text('lng')) {
    const settlement = chooseUnplaced(named, given);
    warn('there is no position');
    return { settlement, position: null };
  }

  const position = readPosition(
    text('lat'),
    text('lng'),
    point => isInBulgaria(point) || gazetteer.isAtSettlement(point),
  );
  // An address may begin with a street that is named after a town.
  const settlement = given && gazetteer.likeliest(position, named);
  if (given && !settlement && !isOsm) {
    if (named.length > 0) {
      const km = Math.round(metresBetween(position, named[0]) / 1000);
      throw new RowFault(
        `the position is ${km} km from ${named[0].name}, and at most ${FARTHEST_KM} is believed`,
      );
    }
    warn(`no settlement "${given}" is known, so the position decides`);
  }
  return { settlement: settlement || gazetteer.likeliest(position), position };
};

/** What one row says of its pharmacy. What it doesn't say is null. */
export const readFacts = (fields, context) => {
  const text = field => readText(fields, field);
  const [name, chain, address] = ['name', 'chain', 'address'].map(
    field => text(field) || null,
  );
  if (!context.isOsm && !name && !chain) {
    throw new RowFault('the name is empty');
  }
  const { settlement, position } = readPlace(text, context);
  return {
    name: name ?? chain,
    chain,
    address,
    ekatte: settlement?.ekatte ?? null,
    city: settlement?.name ?? townName(text('city')),
    position,
    ...readDetails(fields, context.warn),
  };
};
