import { foldText, wordsOf } from '@neven/domain/text/fold';
import { addTo, distinct } from '../../collections.js';
import { memoise } from '../memoise.js';
import { tidyAddress } from './tidyAddress.js';
import { isNumber, isSameWord } from './words.js';

const NUMERALS = new Map(
  [
    'i първи',
    'ii втори',
    'iii трети',
    'iv четвърти',
    'пети',
    'шести',
    'седми',
    'осми',
    'девети',
  ].flatMap((words, at) => words.split(' ').map(word => [word, `${at + 1}`])),
);
// People give or drop these freely.
const TITLE =
  /^(св|свет[аи]|ген|генерал|проф|професор|доктор|акад|академик|до|срещу|зад|str?|street|blvd|boulevard|sq|square)$/;
const LONGEST_ABBREVIATION = 4;
const WIDEST_RANGE = 8;
const MARKED = /^(?:(б?ул|пл|ж\.к|к\.к|кв|бл|вх|гр|с|общ|обл)\. )?(.*)$/;
const NUMBER = String.raw`(\d{1,4})(?:-(\d{1,4}))?([a-zа-я])?(?![\da-zа-я]| \d{1,3}[a-zа-я]?$|-[а-я])`;
const NAME_AND_NUMBER = new RegExp(`^(.+?) ${NUMBER}`);
const BLOCK = new RegExp(`^${NUMBER}`);

const readName = text =>
  text
    .replace(/(?<=\d)[ -]?(ви|ри|ти|ми|[vrtm]i)(?![a-zа-я])|д-р/g, ' ')
    .split(' ')
    .flatMap(written =>
      wordsOf(written).map(word => ({
        word: NUMERALS.get(word) ?? word,
        isShort:
          !NUMERALS.has(word) &&
          !isNumber(word) &&
          word.length <= (written.endsWith('.') ? LONGEST_ABBREVIATION : 2),
      })),
    )
    .filter(({ word }) => !TITLE.test(word));

const readNumber = (first, last = first, letter = '') => {
  const width = last - first;
  return {
    // 52-54 is one building on one side of the street.
    numbers: Array.from(
      { length: width > 0 && width <= WIDEST_RANGE ? width / 2 + 1 : 1 },
      (_, step) => Number(first) + step * 2,
    ),
    letter,
  };
};

const readStreet = ({ marker, text }) => {
  const [, name = text, ...number] = NAME_AND_NUMBER.exec(text) ?? [];
  return {
    name: readName(name),
    isSquare: marker ? marker === 'пл' : null,
    ...(number.length > 0 && readNumber(...number)),
  };
};

/** `{street, block}`. Each is absent or has a `name`, and with a door also `numbers` and a `letter`. */
const readAddress = memoise(address => {
  const parts = foldText(tidyAddress(address))
    .split(', ')
    .map(part => MARKED.exec(part))
    .map(([, marker = '', text]) => ({ marker, text }));
  const marked = pattern => parts.find(({ marker }) => pattern.test(marker));
  const plain = parts.filter(({ marker, text }) => !marker && text);

  const blockNumber = BLOCK.exec(marked(/бл/)?.text ?? '')?.slice(1);
  const street =
    marked(/ул|пл/) ??
    (!blockNumber &&
      (plain.find(({ text }) => /\D \d{1,3}(?!\d)/.test(text)) ??
        plain.at(-1)));
  const quarter = marked(/к/) ?? (street || plain.at(-1));
  return {
    street: street ? readStreet(street) : undefined,
    block: blockNumber &&
      quarter && {
        name: readName(quarter.text),
        ...readNumber(...blockNumber),
      },
  };
});

const fits = (a, b) =>
  isSameWord(a.word, b.word) ||
  (a.isShort && b.word.startsWith(a.word)) ||
  (b.isShort && a.word.startsWith(b.word));

/** "Г. С. Раковски" and "Раковски" are both "Георги Сава Раковски". */
const isSameName = (...names) => {
  const [shorter, longer] = names.sort((a, b) => a.length - b.length);
  let next = 0;
  return (
    shorter.some(({ isShort }) => !isShort) &&
    shorter.every(word => {
      next =
        longer.findIndex((other, at) => at >= next && fits(word, other)) + 1;
      return next > 0;
    }) &&
    shorter.some(({ word }) =>
      longer.some(other => isSameWord(word, other.word)),
    )
  );
};

const digitsOf = name =>
  name
    .map(({ word }) => word)
    .filter(isNumber)
    .join();

const compareDoors = (a, b, isSamePlace) => {
  if (!isSamePlace) {
    return 'unsure';
  }
  if (!a.numbers || !b.numbers) {
    return 'unknown';
  }
  if (!a.numbers.some(number => b.numbers.includes(number))) {
    return 'different';
  }
  if (isSameWord(a.letter, b.letter)) {
    return 'same';
  }
  return a.letter && b.letter ? 'different' : 'unsure';
};

const compareStreets = (a, b) =>
  compareDoors(
    a,
    b,
    isSameName(a.name, b.name) &&
      (a.isSquare ?? b.isSquare) === (b.isSquare ?? a.isSquare),
  );

// Младост 1 and Младост 2 each have a block 12.
const compareBlocks = (a, b) =>
  compareDoors(
    a,
    b,
    isSameName(a.name, b.name) && digitsOf(a.name) === digitsOf(b.name),
  );

/**
 * Two addresses of one settlement are the 'same' door, 'different' doors of one street, 'unsure'
 * (two streets, which may meet at a corner, or 2 and 2А), or 'unknown' when one says too little.
 */
export const compareAddresses = (address, other) => {
  const [a, b] = [address, other].map(text => readAddress(text ?? ''));
  const verdicts = [
    a.street && b.street && compareStreets(a.street, b.street),
    a.block && b.block && compareBlocks(a.block, b.block),
  ];
  return (
    ['different', 'same', 'unsure'].find(verdict =>
      verdicts.includes(verdict),
    ) ?? 'unknown'
  );
};

const doorNumbers = address => {
  const { street, block } = readAddress(address ?? '');
  return [...(street?.numbers ?? []), ...(block?.numbers ?? [])];
};

export const hasDoor = address => doorNumbers(address).length > 0;

/** Gives a function that finds the items at a place's very door. `placeOf` gives `{ekatte, address}`. */
export const indexByDoor = (items, placeOf) => {
  const keysOf = ({ ekatte, address }) =>
    ekatte ? doorNumbers(address).map(number => `${ekatte} ${number}`) : [];
  const byNumber = new Map();
  for (const item of items) {
    keysOf(placeOf(item)).forEach(key => addTo(byNumber, key, item));
  }
  return place =>
    distinct(keysOf(place).flatMap(key => byNumber.get(key))).filter(
      item => compareAddresses(place.address, placeOf(item).address) === 'same',
    );
};
