import { foldText } from '../text/fold.js';
import { readingsOf } from '../text/sound.js';

const FILLERS = new Set(
  `аптека аптеки ул улица бул булевард пл площад гр град с село кв жк ж к
   apteka apteki ul ulitsa bul bulevard gr grad selo pharmacy str street blvd boulevard`.split(
    /\s+/,
  ),
);
const TOWNS_SUGGESTED = 4;

// Digits stay in their word, since people type 6umen for Шумен.
const split = text => foldText(text).match(/[a-zа-яѝ\d]+/g) ?? [];

// Ъ is typed as a or u, and the c of SOpharmacy is heard as с.
const soundsOf = word =>
  /^\d+$/.test(word)
    ? [word]
    : [...new Set([word, word.replace(/ъ/g, 'у')])]
        .flatMap(readingsOf)
        .map(sound => sound.replace(/C/g, 's'));

const readQuery = text => {
  const words = split(text);
  const telling = words.filter(word => !FILLERS.has(word));
  return (telling.length > 0 ? telling : words).map(soundsOf);
};

/** Gives a function from typed text to `{whole, partial}`: the items that have every word, in full or as a beginning. */
const createFinder = (items, textsOf) => {
  const soundsByText = new Map();
  const spell = text => {
    if (!soundsByText.has(text)) {
      soundsByText.set(text, split(text).flatMap(soundsOf).join(' '));
    }
    return soundsByText.get(text);
  };
  const lines = items.map(
    item => ` ${textsOf(item).filter(Boolean).map(spell).join(' ')} `,
  );

  return text => {
    const query = readQuery(text);
    const has = (line, ending) =>
      query.every(sounds =>
        sounds.some(sound => line.includes(` ${sound}${ending}`)),
      );
    const found = { whole: [], partial: [] };
    lines.forEach((line, at) => {
      if (query.length > 0 && has(line, '')) {
        found[has(line, ' ') ? 'whole' : 'partial'].push(items[at]);
      }
    });
    return found;
  };
};

/** Finds by name, chain, street or town, in either script. `sort` orders matches that are equally good. */
export const createPharmacyFinder = pharmacies => {
  const find = createFinder(pharmacies, ({ name, chain, address, city }) => [
    name,
    chain,
    address,
    city,
  ]);
  return (text, sort = found => found) => {
    const { whole, partial } = find(text);
    return [...sort(whole), ...sort(partial)];
  };
};

const townsFirst = (a, b) =>
  b.isTown - a.isTown || a.name.length - b.name.length;

/** Suggests a few settlements, or all that bear exactly the name: many villages share one. */
export const createTownFinder = settlements => {
  const find = createFinder(settlements, ({ name }) => [name]);
  return text => {
    const { whole, partial } = find(text);
    const wordCount = readQuery(text).length;
    const named = whole.filter(
      ({ name }) => readQuery(name).length === wordCount,
    );
    return [
      ...new Set([
        ...named.sort(townsFirst),
        ...[...whole, ...partial].sort(townsFirst),
      ]),
    ].slice(0, Math.max(TOWNS_SUGGESTED, named.length));
  };
};
