import assert from 'node:assert/strict';
import { test } from 'node:test';
import { productsOf } from '../../test/support/products.js';
import { createMatcher } from './createMatcher.js';

const NCPR_POTENCY = { strength: '5 CH', strengths: ['5 CH'] };

const match = await createMatcher(
  productsOf(`
    Gastroprotect|Гастропротект|Famotidine|A02BA53|chewable tablet|10 mg|24
    Gastroprotect Raft|Гастропротект Рафт|Alginic acid|A02BX13|oral suspension|500 mg/10 ml|1 of 150 ml
    Lokelma|Локелма|Sodium zirconium cyclosilicate|V03AE10|powder for oral suspension|5 g|30
    Albutein|Албутеин|Albumin|B05AA01|solution for infusion|200 g/l|1 of 50 ml
    Almiral|Алмирал|Diclofenac|M01AB05|solution for injection|75 mg/3 ml|5 of 3 ml
    Octaplex 1000 IU|Октаплекс|Coagulation factors|B02BD01|powder for solution for injection||1
    Tyrez|Тирез|Bisoprolol|C07AB07|tablet|5 mg|30
    Tores|Торес|Losartan|C09CA01|tablet|50 mg|30
    Betaloc ZOK|Беталок ЗОК|Metoprolol|C07AB02|tablet|50 mg|28
    Yasmin|Ясмин|Ethinylestradiol, Drospirenone|G03AA12|tablet|0.03 mg/3 mg|21
    Fungocap|Фунгокап|Fluconazole|J02AC01|capsule|150 mg|1;2
    Protopic|Протопик|Tacrolimus|D11AH01|ointment|0.1%|1 of 10 g
    Neurotop|Неуротоп|Carbamazepine|N03AF01|tablet|200 mg|50
    Senna (= Cassia angustifolia)||Senna||pillules|5 CH|1 of 4 g`).map(
    product => ({
      ...product,
      rxRequired: true,
      ...(product.form === 'pillules' && NCPR_POTENCY),
    }),
  ),
);

const assertBrands = examples => {
  for (const [text, brand] of Object.entries(examples)) {
    assert.equal(match(text).packId?.split(/ [\d(]/)[0] ?? null, brand, text);
  }
};

test('a name before a size is no shelf code', () => {
  assertBrands({
    'ГАСТРОПРОТЕКТ РАФТ 150МЛ': 'Gastroprotect Raft',
    'ГАСТРОПРОТЕКТ Х 24 РАФТ 15': 'Gastroprotect',
  });
});

test('another dose is not taken for a size, or passed over', () => {
  assertBrands({
    'ЛОКЕЛМА 5Г Х 30': 'Lokelma',
    'ЛОКЕЛМА 10Г Х 30': null,
    'АЛБУТЕИН 200Г/Л 50МЛ': 'Albutein',
    'АЛБУТЕИН 50Г/Л 250МЛ': null,
    'АЛМИРАЛ 75МГ/МЛ Х 5': 'Almiral',
    'АЛМИРАЛ 75МГ/2МЛ Х 5': null,
    'ОКТАПЛЕКС 1000IU Х 1': 'Octaplex',
    'ОКТАПЛЕКС 500IU Х 1': null,
  });
});

test('one brand is no misspelling of another', () => {
  assertBrands({ 'ТИРЕЗ 50МГ Х 30': null, 'ТУРЕС 50МГ Х 30': 'Tores' });
});

test("a prescription medicine's shortened name needs its strength", () => {
  assertBrands({ 'БЕТАЛОК Х 28': null, 'БЕТАЛОК 50МГ Х 28': 'Betaloc ZOK' });
});

test('a figure that may count blisters leaves doubt', () => {
  assertBrands({
    'ЯСМИН ТАБЛ 3МГ Х 21': 'Yasmin',
    'ЯСМИН ТАБЛ 3 Х 21': null,
    'ТИРЕЗ 5МГ Х 30 1 БЛИСТЕР': null,
  });
});

test('a homeopathic remedy goes by either name and its potency', () => {
  assertBrands({
    'СЕНА 5СН': 'Senna',
    'CASSIA ANGUSTIFOLIA 5 CH 4 G': 'Senna',
    'СЕНА 9СН': null,
    'СЕНА 4СН': null,
    'СЕНА 5МГ': null,
  });
});

test('Latin forms, spelled-out counts and neuro- names are read', () => {
  assertBrands({
    'Protopic ung. 0,1% 10g': 'Protopic',
    'НЕВРОТОП 200МГ Х 50': 'Neurotop',
  });
  assert.equal(match('ФУНГОКАП 150МГ 1 КАПСУЛА').packId, 'Fungocap 150 mg/1');
  assert.equal(
    match('ФУНГОКАП 150МГ 2 твърди капсули').packId,
    'Fungocap 150 mg/2',
  );
});
