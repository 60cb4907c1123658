import { best, sum } from '../numbers.js';

// Powers of x and y: the sag of a row may change down the page.
const TERMS = [1, 2, 3].flatMap(i => [0, 1, 2].map(j => [i, j]));
const ROUNDS = 4;
const SWEEPS = 200;
const STIFFNESS = 0.002;
const SAME_ROW = 0.5;

/** Least squares, one weight at a time. */
const fit = samples => {
  const weights = TERMS.map(() => 0);
  const errors = samples.map(({ drop }) => drop);
  for (let step = 0; step < SWEEPS * TERMS.length; step++) {
    const k = step % TERMS.length;
    const change =
      (sum(samples.map(({ terms, trust }, n) => trust * terms[k] * errors[n])) -
        STIFFNESS * weights[k]) /
      (sum(samples.map(({ terms, trust }) => trust * terms[k] ** 2)) +
        STIFFNESS);
    weights[k] += change;
    samples.forEach(({ terms }, n) => (errors[n] -= change * terms[k]));
  }
  return weights;
};

/** Paper is seldom flat. Moves each phrase's `y` by the smooth sag that best lines it up with its neighbours. */
export const uncurl = (phrases, { width, height }) => {
  const termsOf = new Map(
    phrases.map(phrase => [
      phrase,
      TERMS.map(
        ([i, j]) =>
          ((phrase.x0 + phrase.x1) / width - 1) ** i *
          ((2 * phrase.y) / height - 1) ** j,
      ),
    ]),
  );
  let levels = new Map(phrases.map(phrase => [phrase, phrase.y]));
  for (let round = 0; round < ROUNDS; round++) {
    const known = levels;
    const offset = (a, b) => Math.abs(known.get(a) - known.get(b)) / a.size;
    const weights = fit(
      phrases.flatMap(left => {
        const right = best(
          phrases.filter(
            other => other.x0 > left.x1 && offset(left, other) < SAME_ROW,
          ),
          other => -other.x0,
        );
        return right
          ? {
              drop: right.y - left.y,
              trust: 1 / (1 + 25 * round * offset(left, right) ** 2),
              terms: termsOf
                .get(right)
                .map((term, k) => term - termsOf.get(left)[k]),
            }
          : [];
      }),
    );
    levels = new Map(
      phrases.map(phrase => [
        phrase,
        phrase.y - sum(termsOf.get(phrase).map((term, k) => term * weights[k])),
      ]),
    );
  }
  return phrases.map(phrase => ({ ...phrase, y: levels.get(phrase) }));
};
