import assert from 'node:assert/strict';
import { test } from 'node:test';
import { productsOf } from '../../test/support/products.js';
import { relateProducts } from './alternatives.js';

/** Each is `name|substance|atc|form|strength`. Says whether the first two are alternatives. */
const areAlternatives = async (...lines) => {
  const products = productsOf(
    lines.map(line => `${line.replace('|', '||')}|10`).join('\n'),
  );
  const [first, second] = lines.map(line =>
    products.find(({ name }) => line.startsWith(`${name}|`)),
  );
  const { alternativesOf } = await relateProducts(products);
  const isRelated = alternativesOf(first).includes(second);
  assert.equal(alternativesOf(second).includes(first), isRelated);
  return isRelated;
};

const TABLET = 'Aa|Paracetamol|N02BE01|tablet|500 mg';

const ALIKE = {
  'a film coat': [TABLET, 'Bb|paracetamol|N02BE 1|Film coated tablets|0,5 g'],
  'a percentage': [
    'Aa|Diclofenac|M02AA15|gel|1%',
    'Bb|Diclofenac|M02AA15|gel|10 mg/g',
  ],
  'ingredients in another order': [
    'Aa|Sitagliptin, Metformin|A10BD07|tablet|50 mg/1000 mg',
    'Bb|Metformin and sitagliptin|A10BD07|tablet|50 mg/1000 mg',
  ],
  'an ATC code that only its rivals state': [
    'Xarelto|Rivaroxaban||tablet|20 mg',
    'Bb|Rivaroxaban|B01AF01|tablet|20 mg',
  ],
};

const UNLIKE = {
  'another strength': [TABLET, 'Bb|Paracetamol|N02BE01|tablet|1000 mg'],
  'an effervescent form': [
    TABLET,
    'Bb|Paracetamol|N02BE01|effervescent tablet|500 mg',
  ],
  'a slow release': [
    TABLET,
    'Bb|Paracetamol|N02BE01|prolonged-release tablet|500 mg',
  ],
  'a slow release that only the name tells': [
    TABLET,
    'Bb SR|Paracetamol|N02BE01|tablet|500 mg',
  ],
  'another ATC code': [TABLET, 'Bb|Paracetamol|N02BE03|tablet|500 mg'],
  'a blank substance': [
    'Aa||N02BE01|tablet|500 mg',
    'Bb||N02BE01|tablet|500 mg',
  ],
  'unnamed combinations': [
    'Aa|Combinations|R05CA10|tablet|5 mg',
    'Bb|Combinations|R05CA10|tablet|5 mg',
  ],
  'combinations under one substance': [
    'Aa|Paracetamol|N02BE51|tablet|500 mg',
    'Bb|Paracetamol|N02BE51|tablet|500 mg',
  ],
  insulins: [
    'Aa N|Insulin|A10AC01|suspension for injection|100 IU/ml',
    'Aa M|Insulin|A10AC01|suspension for injection|100 IU/ml',
  ],
  'syringes of one concentration': [
    'Aa|Methotrexate|L04AX03|solution for injection|10 mg/0.2 ml',
    'Bb|Methotrexate|L04AX03|solution for injection|25 mg/0.5 ml',
  ],
  'strengths that may be in either order': [
    'Aa|Perindopril, Amlodipine|C09BB04|tablet|10 mg/5 mg',
    'Bb|Perindopril, Amlodipine|C09BB04|tablet|10 mg/5 mg',
    'Bb|Perindopril, Amlodipine|C09BB04|tablet|5 mg/10 mg',
  ],
};

for (const [difference, lines] of Object.entries(ALIKE)) {
  test(`alternatives allow ${difference}`, async () =>
    assert.equal(await areAlternatives(...lines), true));
}
for (const [difference, lines] of Object.entries(UNLIKE)) {
  test(`alternatives exclude ${difference}`, async () =>
    assert.equal(await areAlternatives(...lines), false));
}

test('a withdrawn product has alternatives, but is none', async () => {
  const [kept, withdrawn] = productsOf(`
    Aa||Paracetamol|N02BE01|tablet|500 mg|10
    Bb||Paracetamol|N02BE01|tablet|500 mg|10`);
  withdrawn.registered = false;
  const { alternativesOf } = await relateProducts([kept, withdrawn]);
  assert.deepEqual(
    [alternativesOf(withdrawn), alternativesOf(kept)],
    [[kept], []],
  );
});
