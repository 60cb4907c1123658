import { foldText, squeezeSpaces, wordsOf } from '@neven/domain/text/fold';
import { hasDoor } from '../identity/addresses.js';
import { brandWords, LEGAL_FORM } from '../identity/brands.js';
import { standardMarkers, tidyAddress } from '../identity/tidyAddress.js';
import { calmCapitals, isNumber, wholeWords } from '../identity/words.js';
import { memoise } from '../memoise.js';

const SHOP_CODE = / \/ ?\d+ ?\/(?: |$)/;
const MARKER = /(?<!\p{L})(?:б?ул|пл|ж\.к|к\.к|кв)\. /u;
const TOWN_PREFIX = /(?<![\p{L}.])(?:[Гг][Рр][. ]|с\.|(?:град|село) \p{Lu})/u;
const STREET_AND_NUMBER = /^\p{L}[\p{L}. -]{3,} \d+\p{L}?$/u;
const NOT_A_STREET = wholeWords('аптека|обект|филиал|магазин|склад|каса');
const COMPANY = new RegExp(`^.+?${LEGAL_FORM.source}(?!\\.? ?\\d)`, 'iu');

/** Велико Търново is also written "В.Търново". */
const patternOfTown = memoise(town =>
  wholeWords(
    wordsOf(town)
      .map((word, at, words) =>
        at < words.length - 1
          ? `(?:${word}[ -]|${word[0]}\\p{L}{0,2}\\. ?)`
          : word,
      )
      .join(''),
    'g',
  ),
);

const cutAt = (text, at) => [text.slice(0, at), text.slice(at)];

/** With no "ул.", a name and a number are an address only after the town, a dash or a comma, or alone. */
const cutUnmarked = (text, { brand, town }) =>
  [...text.matchAll(patternOfTown(town)), ...text.matchAll(/^| - |,/g)]
    .map(match => cutAt(text, match.index + match[0].length))
    .find(([, rest]) => {
      const words = wordsOf(rest);
      return (
        STREET_AND_NUMBER.test(tidyAddress(rest)) &&
        !NOT_A_STREET.test(rest) &&
        rest.search(patternOfTown(town)) < 0 &&
        !brandWords(brand).some(word => words.includes(word))
      );
    });

const cutLabel = (text, shop) => {
  const code = SHOP_CODE.exec(text);
  if (code) {
    const [, address] = cutLabel(text.slice(code.index + code[0].length), shop);
    return [text.slice(0, code.index).split(MARKER)[0], address];
  }
  const marker = MARKER.exec(text);
  return marker
    ? cutAt(text, marker.index)
    : (cutUnmarked(text, shop) ?? [text, '']);
};

const trimPunctuation = text =>
  squeezeSpaces(text).replace(/^[ ,./-]+|[ ,./-]+$/g, '');

const readName = (head, hasAddress, { brand, town }) => {
  const written = trimPunctuation(head.split(TOWN_PREFIX)[0]);
  const name = trimPunctuation(
    written.replace(COMPANY, '').split(/,(?!\d)/)[0],
  );
  const townless = trimPunctuation(name.replace(patternOfTown(town), ''));
  if (brandWords(townless).length === 0) {
    return [brand, ...wordsOf(townless).filter(isNumber)].join(' ');
  }
  return hasAddress && !/\d$/.test(name) ? townless : name;
};

/** After a house number, ", ДКЦ 5" would only mislead a maps app. */
const withoutLandmark = address => {
  const shorter = address.replace(/(?<=\d\p{L}?), [^.]+$/u, '');
  return hasDoor(shorter) ? shorter : address;
};

/** A price file's label for a shop, as `{name, address}`. The address is empty when the label has none. */
export const readLabel = ({ label, brand, town }) => {
  const [head, rest] = cutLabel(standardMarkers(label), { brand, town });
  const address = withoutLandmark(tidyAddress(rest));
  const name = calmCapitals(readName(head, address !== '', { brand, town }))
    .replace(/^(?:[аa]птек[аи]|ча) /i, '')
    .replace(/ - /g, ' ');
  return {
    name: /аптек/.test(foldText(name)) ? name : `Аптека ${name}`,
    address,
  };
};
