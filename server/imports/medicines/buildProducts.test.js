import assert from 'node:assert/strict';
import { test } from 'node:test';
import { productsOf } from '../../../test/support/products.js';
import { buildProducts } from './buildProducts.js';
import { readAtcCode } from './readBda.js';
import { readDescription } from './readNcpr.js';

const entryOf = (registration, description, more) => ({
  ...readDescription(description),
  registration,
  substance: 'Phenazone',
  ...more,
});
const build = (authorised, priced) =>
  buildProducts([
    { kind: 'bda', entries: authorised },
    { kind: 'ncpr_prescription', entries: priced },
  ]);

test('names, substances and forms read as natural Bulgarian', () => {
  const products = productsOf(`
    ANALGIN MAX|AНАЛГИН МАКС|Metamizole sodium||effervescent powder|1 g|6
    Prestarium - Co|Престариум - Ко|Perindopril, Indapamide||Tablets|5 mg|30
    Vitamin C DS|Витамин С ДС|Ascorbic acid||oral drops, solution|100 mg/ml|1
    Xarelto||Rivaroxaban||capsule, hard|20 mg|28
    Zzyzx||Hederae folium||spell|1 mg|1`);
  assert.deepEqual(
    products.map(each =>
      [each.name, each.nameBg, each.substanceBg, each.formBg].join('|'),
    ),
    [
      'Analgin Max|Аналгин Макс|метамизол натрий|ефервесцентен прах',
      'Prestarium-Co|Престариум-Ко|периндоприл, индапамид|таблетки',
      'Vitamin C DS|Витамин С ДС|аскорбинова киселина|перорални капки, разтвор',
      'Xarelto|Ксарелто|ривароксабан|твърди капсули',
      'Zzyzx|||',
    ],
  );
});

test('ATC codes are read as BDA types them', () => {
  assert.deepEqual(['N02BB 2', 'R02AA 0', ''].map(readAtcCode), [
    'N02BB02',
    'R02AA',
    null,
  ]);
});

test("NCPR's name cell gives the strength and the content apart", () => {
  const doses = {
    'Cream, 0,25 mg/g - 15, g': ['0,25 mg/g', 15],
    'Oral suspension, 100 mg/5 ml 120, ml': ['100 mg/5 ml', 120],
    'Ear drops, solution, 1% 15, ml': ['1%', 15],
    'Ointment, 50, g': ['', 50],
    'Tablet, 1, g': ['1 g', undefined],
  };
  for (const [dose, expected] of Object.entries(doses)) {
    const { strength, content } = readDescription(`Name, ${dose}, Pack: 1`);
    assert.deepEqual([strength, content?.amount], expected, dose);
  }
});

test('rows that differ in importer or by a slip are one pack, with the highest ceiling', () => {
  const otipax = dose => `Otipax, Ear drops, ${dose} - 15, ml, Pack: 1`;
  const products = build(
    [entryOf('1', otipax('4 g/100 g + 1 g/100 g'))],
    [
      entryOf('1', otipax('4 g/100 g + 1 g/100 g'), {
        nationalNumber: '11',
        amountMinor: 462,
      }),
      entryOf('1', otipax('4 g/100 +1 g/100 g'), {
        nationalNumber: '9',
        amountMinor: 470,
      }),
    ],
  );
  assert.deepEqual(
    products
      .flatMap(({ packs }) => packs)
      .map(({ facts }) => [
        facts.size,
        facts.unit,
        facts.nationalNumbers,
        facts.ceilingMinor,
      ]),
    [[15, 'ml', ['9', '11'], 470]],
  );
});

test('another strength under one registration number is another product', () => {
  const spirit = percent =>
    `Spiritus, Cutaneous solution, ${percent}% - 100, ml, Pack: 1`;
  const countWith = percent =>
    build(
      [entryOf('1', spirit(70))],
      [entryOf('1', spirit(percent), { nationalNumber: '5' })],
    ).length;
  assert.deepEqual([95, 7].map(countWith), [2, 1]);
});

test('registrations with no stated strength, and pens of one concentration, stay apart', () => {
  const kreon = 'Kreon, Capsule, -, -, Pack: 20';
  const pen = dose =>
    entryOf('EU/1', `Ovaleap, Solution for injection, ${dose}, ml, Pack: 1`, {
      nationalNumber: dose,
    });
  assert.equal(build([entryOf('1', kreon), entryOf('2', kreon)], []).length, 2);
  assert.deepEqual(
    build([], ['300 IU/0.5', '900 IU/1.5'].map(pen)).map(
      ({ packs }) => packs[0].facts.size,
    ),
    [0.5, 1.5],
  );
});
