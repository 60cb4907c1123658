import assert from 'node:assert/strict';
import { test } from 'node:test';
import { groupEntries } from './groupEntries.js';
import { readBdaEntry } from './readBda.js';
import { readDescription } from './readNcpr.js';

const bda = (registration, name, description, form) =>
  readBdaEntry({
    ...{ registration, name, description, form },
    ...{ formBg: '', strength: '', substance: '', atc: '', holder: '' },
    ...{ supply: '', container: '', count: '20', content: '' },
  });

/** Each product as its BDA registrations, then the places of its NCPR rows, which are `[registration, description]`. */
const grouped = (authorised, rows = []) =>
  groupEntries(
    authorised,
    rows.map(([registration, description], at) => ({
      ...readDescription(`${description}, Pack: 20`),
      registration,
      substance: '',
      nationalNumber: `row ${at + 1}`,
    })),
  )
    .map(group =>
      [...group.authorised, ...group.priced]
        .map(entry => entry.nationalNumber ?? entry.registration)
        .join(', '),
    )
    .sort();

test("a liquid under the tablets' registration is not the tablets", () => {
  assert.deepEqual(
    grouped(
      [bda('A', 'Magne B6', '470 mg/5 mg coated tablets', 'coated tablet')],
      [
        ['A', 'Magne B6, Coated tablet, 470 mg/5, mg'],
        ['A', 'MAGNE B6, Oral solution, 10, ml'],
      ],
    ),
    ['A, row 1', 'row 2'],
  );
});

test('a slip in the form, or an old name, is the same product if the strength agrees', () => {
  assert.deepEqual(
    grouped(
      [
        bda('A', 'Analgin Max', '1000 mg', 'effervescent powder'),
        bda('B', 'Ibuprom for kids', '200 mg', 'coated tablet'),
      ],
      [
        ['A', 'Analgin Max, Effervescent tablet, 1000, mg'],
        ['B', 'Ibuprom, Tablet, 200, mg'],
      ],
    ),
    ['A, row 1', 'B, row 2'],
  );
});

test("BDA's description overrules a form column that says tablets", () => {
  const powder = bda(
    'B',
    'Freshalgin',
    '500 mg effervescent powder x 20 Фрешалгин 500 mg ефервесцентен прах',
    'tablets',
  );
  assert.equal(powder.form, 'effervescent powder');
  assert.deepEqual(
    grouped(
      [bda('A', 'Freshalgin', '500 mg tablets', 'tablets'), powder],
      [
        ['A', 'Freshalgin, Tablet, 500, mg'],
        ['B', 'Freshalgin, Effervescent powder, 500, mg'],
      ],
    ),
    ['A, row 1', 'B, row 2'],
  );
});

test('a starter pack is not its first strength', () => {
  const thinban = (registration, description) =>
    bda(registration, 'Thinban', description, 'tablets');
  const starter = thinban('B', '15 mg tablets Thinban 20 mg tablets');
  assert.equal(starter.strength, '15 mg + 20 mg');
  assert.deepEqual(grouped([thinban('A', '15 mg tablets'), starter]), [
    'A',
    'B',
  ]);
});

test('a row that omits its maker or container stays with its own registration', () => {
  assert.deepEqual(
    grouped(
      [
        bda('A', 'Spiritus Lavandulae', '1%', 'cutaneous solution'),
        bda('B', 'Spiritus Lavandulae Galen', '1%', 'cutaneous solution'),
        bda('C', 'Monoprost', '50 mcg/ml', 'eye drops'),
        bda('D', 'Monoprost', '50 mcg/ml', 'eye drops, single-dose container'),
      ],
      [
        ['B', 'Spiritus Lavandulae, Cutaneous solution, 1, %'],
        ['D', 'Monoprost, Eye drops, 50, mcg/ml'],
      ],
    ),
    ['A', 'B, row 1', 'C', 'D, row 2'],
  );
});

test('a row that contradicts its registration is the product that it describes', () => {
  assert.deepEqual(
    grouped(
      [
        bda('A', 'Allergosan', '1%', 'cream'),
        bda('B', 'Allergosan', '1%', 'ointment'),
      ],
      [['B', 'Allergosan, Cream, 1, %']],
    ),
    ['A, row 1', 'B'],
  );
});

test('vials of one concentration and different amounts are different products', () => {
  const form = 'Powder for suspension for injection';
  assert.deepEqual(
    grouped(
      [bda('A', 'Azacitidine', '25 mg/ml', form)],
      [100, 150].map(amount => [
        'A',
        `Azacitidine, ${form}, 25 mg/ml (1 vial x ${amount} mg), -`,
      ]),
    ),
    ['A, row 1', 'row 2'],
  );
});
