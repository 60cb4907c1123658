import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { productsOf } from '../../test/support/products.js';
import { holds } from '../../test/support/property.js';
import { createSearch } from './createSearch.js';

const search = await createSearch(
  productsOf(`
    ACC|АЦЦ|Acetylcysteine||effervescent tablet|600 mg|10
    Acetysal|Ацетизал|Acetylsalicylic acid||tablet|500 mg|20
    Analgin|Аналгин|Metamizole sodium||tablet|500 mg|20
    Analgin|Аналгин|Metamizole sodium||solution for injection|500 mg/ml|10
    Analgin Max|Аналгин Макс|Metamizole sodium||effervescent powder|1 g|6
    Amalgin|Амалгин|Magaldrate||tablet|800 mg|20
    Januvia||Sitagliptin||tablet|100 mg|28
    Magne B6|Магне B6|Magnesium, Pyridoxine||tablet||50
    MIG-400|МИГ-400|Ibuprofen||tablet|400 mg|10
    No-Spa|Но-шпа|Drotaverine||tablet|40 mg|24
    Vitamin B12|Витамин B12|Cyanocobalamin||tablet|6 mg|50
    Xarelto||Rivaroxaban||tablet|20 mg|28`),
);
const idsFor = (query, options) =>
  search(query, { limit: 10, ...options }).map(({ id }) => id);

test('finds a medicine as Bulgarians type it', () => {
  const queries = {
    'Analgin 500 mg':
      'аналгин; ANALGIN; анал; оналгин; анлагин; метамизол; аналгин хапчета',
    'Analgin 500 mg/ml': 'аналгин ампули; аналгин 50%',
    'Analgin Max 1 g': 'аналгин макс; аналгинмакс; аналгин 1000 мг',
    'Januvia 100 mg': 'янувия; qnuviq; yanuviya',
    'No-Spa 40 mg': 'ношпа; но шпа; no6pa; nospa',
    'Xarelto 20 mg': 'ксарелто; ksarelto; ривароксабан',
  };
  for (const [id, typed] of Object.entries(queries)) {
    typed
      .split('; ')
      .forEach(query => assert.equal(idsFor(query)[0], id, query));
  }
});

test('short names and numbers get no look-alikes', () => {
  assert.deepEqual(idsFor('АЦЦ'), ['ACC 600 mg']);
  assert.deepEqual(idsFor('400'), ['MIG-400 400 mg']);
  for (const query of ['B6', 'в6', 'б 6']) {
    assert.deepEqual(idsFor(query), ['Magne B6'], query);
  }
});

test('an exact name hides a look-alike, even one on sale', () => {
  const reachOf = ({ name }) => (name === 'Amalgin' ? 100 : 0);
  assert.deepEqual(idsFor('аналгин', { reachOf }), [
    'Analgin 500 mg',
    'Analgin 500 mg/ml',
    'Analgin Max 1 g',
  ]);
});

test('what is on sale comes first, and tablets before a more widely sold injection', () => {
  const first = reach =>
    idsFor('аналгин', { reachOf: ({ id }) => reach[id] ?? 0 })[0];
  assert.equal(first({ 'Analgin Max 1 g': 1 }), 'Analgin Max 1 g');
  assert.equal(
    first({ 'Analgin 500 mg': 5, 'Analgin 500 mg/ml': 90 }),
    'Analgin 500 mg',
  );
});

test('a filter never turns a medicine into its look-alike', () => {
  assert.deepEqual(
    idsFor('аналгин', { accepts: ({ name }) => name === 'Amalgin' }),
    [],
  );
});

test('any text gives distinct results within the limit', () =>
  holds(
    fc.property(
      fc.array(
        fc.oneof(
          fc.string({ unit: 'binary' }),
          fc.constantFrom('а', 'ан', '4', ' ', 'за', 'constructor'),
        ),
      ),
      parts => {
        const ids = idsFor(parts.join(''), { limit: 3 });
        assert.ok(ids.length <= 3 && new Set(ids).size === ids.length);
      },
    ),
  ));
