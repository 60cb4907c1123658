import { wordsOf } from '@neven/domain/text/fold';
import { distinct } from '../collections.js';
import { remembered } from '../medicines/remembered.js';

const SHORTEST_FORM_TERM = 4;

const stemOf = text => text.replace(/(?<=.{5})(ен|н?[аио])$/, '');

/** Gives a test of whether these products' forms are described with a word, or with one that it shortens. */
export const createFormTermTest = products => {
  const forms = distinct(
    products.flatMap(({ form, formBg }) => [form, formBg]),
  );
  const terms = distinct(forms.flatMap(form => wordsOf(form)));
  const isTerm = remembered(text => {
    const stem = stemOf(text);
    return terms.some(term => term.startsWith(stem));
  });
  return ({ text }) => text.length >= SHORTEST_FORM_TERM && isTerm(text);
};
