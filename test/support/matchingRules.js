import assert from 'node:assert/strict';
import { test } from 'node:test';

/** One test for each rule of `{rule: {text: packId}}`. A null pack means that the text stays unmatched. */
export const testRules = (match, rules) => {
  for (const [rule, examples] of Object.entries(rules)) {
    test(rule, () => {
      for (const [text, packId] of Object.entries(examples)) {
        assert.equal(match(text).packId, packId, text);
      }
    });
  }
};
