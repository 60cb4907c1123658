import seedrandom from 'seedrandom';

export const createRandom = seed => {
  const next = seedrandom.alea(seed);
  const between = (low, high) => low + next() * (high - low);
  const integer = (low, high) => Math.floor(between(low, high + 1));
  return {
    between,
    integer,
    chance: share => next() < share,
    pick: items => items[integer(0, items.length - 1)],
  };
};
