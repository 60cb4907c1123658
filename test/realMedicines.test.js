import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { buildApp } from '../server/app.js';
import { loadProducts } from '../server/catalogue/loadProducts.js';
import { currentRegisters } from '../server/matching/currentRegisters.js';
import {
  generatedQueries,
  isAnsweredBy,
  labelledQueries,
} from './search/queries.js';
import { getJson } from './support/catalogue.js';
import { runCatalogue } from './support/commands.js';
import { createTestDatabase } from './support/database.js';
import {
  importSharedData,
  sharedPath,
  WITHOUT_SHARED,
} from './support/sharedData.js';

const HARD_TEXTS = {
  'ДИКЛАК ГЕЛ 5% 50ГР': 'Diclac Max 5%',
  'НУРОФЕН** сусп. 200мг/5мл /ягода/': 'Nurofen Junior Strawberry 200 mg/5 ml',
  'НУРОФЕН** ФОРТЕ ЕКСПРЕС Х 10': 'Nurofen Express Forte 400 mg',
  'АНАЛГИН АМП 50% 2МЛ Х 10': 'Analgin 500 mg/ml',
  'ДАНСОН КСАЛЕРГАН СОЛ 20МЛ': 'Xallergan 5 mg/ml',
  'СПИРТ КАМФОРОВ ХИМАКС 100МЛ': 'Spiritus Camphorae Chemax Pharma 10 g/100 g',
  'ДИАЛГИН ДЕЦА 20МЛ': 'Dialgin Kids 500 mg/ml',
  'РИЦИНОВО МАСЛО 40МЛ ХИМАКС': undefined,
};

const readLabels = name =>
  JSON.parse(readFileSync(sharedPath('data/labels', name)));

test('the real registers and prices', { skip: WITHOUT_SHARED }, async t => {
  const { db, url, drop } = await createTestDatabase();
  await importSharedData(url);
  const app = await buildApp({ db });
  t.after(() => app.close().then(drop));
  const products = await loadProducts(db);
  const search = async q =>
    (await app.inject({ url: '/products', query: { q, limit: 3 } })).json();
  const related = async (query, relation) =>
    getJson(app, `/products/${(await search(query))[0].id}/${relation}`);

  await t.test(
    '95% of listings are matched, and no labelled one wrongly',
    async () => {
      const { stdout } = await runCatalogue(url, 'listings', '--json');
      const listings = stdout.trim().split('\n').map(JSON.parse);
      const matched = listings.filter(({ packId }) => packId);
      assert.ok(
        matched.length / listings.length >= 0.95,
        `${matched.length} of ${listings.length}`,
      );
      const wrong = readLabels('matches.json').flatMap(label =>
        matched.filter(
          ({ eik, code, nationalNumbers }) =>
            eik === label.eik &&
            code === label.code &&
            nationalNumbers.length + label.nationalNumbers.length > 0 &&
            !nationalNumbers.some(number =>
              label.nationalNumbers.includes(number),
            ),
        ),
      );
      assert.deepEqual(wrong, []);
    },
  );

  await t.test(
    'texts that invite a wrong match get the right one',
    async () => {
      const { matchText, packsById } = await currentRegisters(db);
      for (const [text, expected] of Object.entries(HARD_TEXTS)) {
        const product = packsById.get(matchText(text).packId)?.product;
        assert.equal(
          product && `${product.name} ${product.strength}`,
          expected,
          text,
        );
      }
    },
  );

  const querySets = {
    given: readLabels('search.json').map(({ q: query, expect }) => ({
      query,
      isRight: ({ name, substance }) =>
        new RegExp(expect, 'i').test(`${name} ${substance}`),
    })),
    tuning: labelledQueries('tuning', products),
    'held-out': labelledQueries('heldOut', products),
    generated: generatedQueries(products, 2000, 'test'),
  };
  for (const [name, queries] of Object.entries(querySets)) {
    await t.test(`search answers 98% of the ${name} queries`, async subtest => {
      const missed = [];
      for (const each of queries) {
        if (!isAnsweredBy(each, await search(each.query))) {
          missed.push(each.query);
        }
      }
      subtest.diagnostic(`${missed.length} of ${queries.length} missed`);
      assert.ok(missed.length / queries.length <= 0.02, missed.join(', '));
    });
  }

  await t.test('an EU medicine finds its generics', async () => {
    for (const [query, substance] of [
      ['ксарелто 20', /^rivaroxaban$/i],
      ['aerius таблетки', /^desloratadine?$/i],
    ]) {
      const alternatives = await related(query, 'alternatives');
      assert.ok(alternatives.length >= 3, query);
      alternatives.forEach(each => assert.match(each.substance, substance));
      assert.equal(new Set(alternatives.map(each => each.strength)).size, 1);
    }
  });

  await t.test('what only looks alike is not related', async () => {
    assert.deepEqual(await related('аналгин хин', 'same-substance'), []);
    assert.deepEqual(await related('humalog mix 25', 'alternatives'), []);
  });

  await t.test(
    'Analgin leads with its tablets, and Otipax is one product',
    async () => {
      assert.equal((await search('аналгин'))[0].formBg, 'таблетки');
      assert.equal((await search('отипакс')).length, 1);
    },
  );
});
