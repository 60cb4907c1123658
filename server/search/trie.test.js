import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { distance } from 'fastest-levenshtein';
import { holds } from '../../test/support/property.js';
import { createTrie } from './trie.js';

const words = fc.stringMatching(/^[abя]{1,5}$/);
const swapsOf = word =>
  [...word.slice(1)].map(
    (letter, at) => word.slice(0, at) + letter + word[at] + word.slice(at + 2),
  );

test('the trie finds what a scan of all terms finds', () =>
  holds(
    fc.property(
      fc.uniqueArray(words, { maxLength: 60, size: 'max' }),
      words,
      (terms, word) => {
        const { postings, find } = createTrie(
          new Map(terms.map((term, at) => [term, [at]])),
        );
        const termsIn = (start, end) =>
          [...postings.subarray(start, end)].map(at => terms[at]);
        const [near, longer] = [[], []];
        find(word, 1, (edits, start, ownEnd, end) => {
          near.push(...termsIn(start, ownEnd));
          longer.push(...(edits === 0 ? termsIn(start, end) : []));
        });
        assert.deepEqual(
          near.sort(),
          terms
            .filter(
              term => distance(term, word) <= 1 || swapsOf(word).includes(term),
            )
            .sort(),
        );
        assert.deepEqual(
          longer,
          terms.filter(term => term.startsWith(word)).sort(),
        );
      },
    ),
  ));
