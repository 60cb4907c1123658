import { around } from 'geokdbush';
import KDBush from 'kdbush';

/** Gives a function that finds the items within some metres of a position, nearest first. */
export const indexByPosition = (items, positionOf) => {
  const index = new KDBush(items.length);
  for (const { lat, lng } of items.map(positionOf)) {
    index.add(lng, lat);
  }
  index.finish();
  return ({ lat, lng }, metres, most) =>
    around(index, lng, lat, most, metres / 1000).map(at => items[at]);
};
