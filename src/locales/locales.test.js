/* eslint-env node */
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import i18n from '.';
import bg from './bg';
import en from './en';

const flatten = (texts, path = []) =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[[...path, key].join('.'), value]]
      : flatten(value, [...path, key]),
  );

const placeholdersByKey = texts =>
  Object.fromEntries(
    flatten(texts).map(([key, text]) => [key, new Set(text.match(/\{\{\w+/g))]),
  );

test('both languages have the same texts, with the same placeholders', () => {
  expect(placeholdersByKey(en)).toEqual(placeholdersByKey(bg));
});

test('every text that the source names exists', () => {
  const source = join(__dirname, '..');
  const known = new Set(
    flatten(bg).map(([key]) => key.replace(/_(zero|one|other)$/, '')),
  );
  const named = readdirSync(source, { recursive: true })
    .filter(path => /(?<!\.test)\.js$/.test(path))
    .flatMap(
      path =>
        readFileSync(join(source, path), 'utf8').match(
          /(?<=\bt\(\s*')[\w.]+(?=')/g,
        ) ?? [],
    );

  expect(named.length).toBeGreaterThan(0);
  expect(named.filter(key => !known.has(key))).toEqual([]);
});

test('plurals are right without Intl.PluralRules, which Hermes lacks', () => {
  const rules = jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError();
  });
  const packs = [0, 1, 2, 21].map(count => i18n.t('lists.packs', { count }));
  rules.mockRestore();
  expect(packs).toEqual([
    '0 опаковки',
    '1 опаковка',
    '2 опаковки',
    '21 опаковки',
  ]);
});
