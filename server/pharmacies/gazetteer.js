import { metresBetween } from '@neven/domain/distance';
import { wordsOf } from '@neven/domain/text/fold';
import { readingsOf } from '@neven/domain/text/sound';
import { groupBy } from '../collections.js';
import { loadSettlements } from './loadSettlements.js';
import { memoise } from './memoise.js';
import { indexByPosition } from './nearby.js';
import { preferring } from './preferring.js';

/** How far from its settlement's centre a pharmacy may be. */
export const FARTHEST_KM = 25;
const VILLAGE_METRES = 800;
const CITY_METRES = { 68134: 9000, 56784: 5000, 10135: 6000, '07079': 6000 };
const NEIGHBOURS = 40;

// Roughly how far its houses reach. Sofia's outer quarters are nearer to villages than to its centre.
const reachOf = ({ ekatte, name, province, isTown }) => {
  if (!isTown) {
    return VILLAGE_METRES;
  }
  return CITY_METRES[ekatte] ?? (name === province ? 3000 : 1500);
};

/** "София" from "1000 гр. София, ул. Рила 1". */
export const townName = text =>
  text
    .split(/[,(]/)[0]
    .replace(/\d+/g, '')
    .replace(/^ *((гр|с|общ|обл)[. ]|(град|село|община|област) )/i, '')
    .trim();

const soundOfName = memoise(text =>
  readingsOf(wordsOf(townName(text)).join('')).at(-1),
);

/** Finds settlements by code, by name in either script, or by position. */
export const createGazetteer = settlements => {
  const byCode = groupBy(settlements, ({ ekatte }) => ekatte);
  const bySound = groupBy(settlements, ({ name }) => soundOfName(name));
  const near = indexByPosition(settlements, settlement => settlement);

  return {
    withCode: code => byCode.get(code) ?? [],

    /** Namesakes, narrowed by `{municipality, province}`. */
    named: (text, areas) =>
      Object.entries(areas).reduce(
        (found, [area, name]) =>
          preferring(
            found,
            each => soundOfName(each[area]) === soundOfName(name),
          ),
        bySound.get(soundOfName(text)) ?? [],
      ),

    /** The settlement that a position most likely belongs to, if any is near enough. */
    likeliest: (
      position,
      among = near(position, FARTHEST_KM * 1000, NEIGHBOURS),
    ) =>
      among
        .map(settlement => ({
          settlement,
          metres: metresBetween(position, settlement),
        }))
        .filter(({ metres }) => metres <= FARTHEST_KM * 1000)
        .sort(
          (a, b) =>
            a.metres / reachOf(a.settlement) - b.metres / reachOf(b.settlement),
        )[0]?.settlement,

    isAtSettlement: position =>
      Math.abs(position.lat) <= 90 &&
      Math.abs(position.lng) <= 180 &&
      near(position, VILLAGE_METRES / 2, 1).length > 0,
  };
};

export const loadGazetteer = async db =>
  createGazetteer(await loadSettlements(db));
