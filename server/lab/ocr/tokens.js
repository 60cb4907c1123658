import { runsOf } from '../numbers.js';

// A token is `{text, x0, x1, confidence, isSpaced, isDoubted}`: a word, a number or a sign between them.
export const SURE = 0.9;

export const spell = characters => characters.map(({ text }) => text).join('');

export const spanOf = tokens => ({ x0: tokens[0].x0, x1: tokens.at(-1).x1 });

export const wordsOf = tokens => runsOf(tokens, (_, { isSpaced }) => !isSpaced);

export const hasDoubt = tokens => tokens.some(({ isDoubted }) => isDoubted);

/** Tokens that take another's place, with the space before it. */
export const spacedLike = ({ isSpaced }, tokens) =>
  tokens.map((token, i) => (i === 0 ? { ...token, isSpaced } : token));
