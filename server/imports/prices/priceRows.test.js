import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  companyOfFile,
  readPrice,
  readProduct,
  readStock,
} from './priceRows.js';

test("a file's name gives its brand and company", () => {
  for (const name of [
    'Липа (ЛИПА ЕООД)_123456789.csv',
    'Липа_123456789 (1).xlsx',
  ]) {
    assert.deepEqual(companyOfFile(name), { brand: 'Липа', eik: '123456789' });
  }
  assert.throws(() => companyOfFile('prices.csv'), { code: 'unknown_company' });
});

test('a promotion counts only above zero and below the price', () => {
  assert.deepEqual(
    ['', '0', '5.9399999999999995', '7.46', '9'].map(promotion =>
      readPrice({ price: '7,46', promotion }),
    ),
    [746, 746, 594, 746, 746],
  );
  for (const price of ['', '0', '-1', '2 лв']) {
    assert.throws(() => readPrice({ price, promotion: '1' }), /not a price/);
  }
});

test('a national number survives being formatted as a number', () => {
  for (const text of ['15000', '15 000', '15.000', '15,000.00', '15000.0']) {
    assert.equal(
      readProduct({ name: 'а', nationalNumber: text }).nationalNumber,
      '15000',
    );
  }
});

test('stock is a word in either language, or a number of packs', () => {
  const spellings = {
    in_stock: ['in_stock', 'Да', 'НАЛИЧЕН', '4', '12,000', '1 200'],
    low: ['low', 'Ограничено количество', '1', '3'],
    out: [
      'out',
      'Out of stock',
      'не',
      'Изчерпано',
      'неналичен',
      '0',
      '0,5',
      '-2',
    ],
    unknown: [''],
  };
  for (const [level, texts] of Object.entries(spellings)) {
    texts.forEach(text => assert.equal(readStock(text), level, text));
  }
  assert.throws(() => readStock('по заявка'), /not a stock/);
});
