import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { productsOf } from '../../test/support/products.js';
import { holds } from '../../test/support/property.js';
import { createMatcher } from './createMatcher.js';

const match = await createMatcher(
  productsOf(`
    Analgin|Аналгин|Metamizole sodium|N02BB02|tablet|500 mg|20;30|Софарма АД
    Analgin|Аналгин|Metamizole sodium|N02BB02|solution for injection|500 mg/ml|10 of 2 ml;10 of 5 ml|Софарма АД
    Dialgin|Диалгин|Metamizole sodium|N02BB02|oral drops, solution|500 mg/ml|1 of 20 ml|Химакс Фарма ЕООД
    Dialgin Kids|Диалгин за деца|Metamizole sodium|N02BB02|oral drops, solution|500 mg/ml|1 of 20 ml;1 of 50 ml|Химакс Фарма ЕООД
    Diclac|Диклак|Diclofenac|M02AA15|gel|1%|1 of 50 g
    Diclac Max|Диклак Макс|Diclofenac|M02AA15|gel|5%|1 of 50 g;1 of 150 g
    Nurofen Forte|Нурофен Форте|Ibuprofen|M01AE01|coated tablet|400 mg|10
    Nurofen Express Forte|Нурофен Експрес Форте|Ibuprofen|M01AE01|capsule, soft|400 mg|10
    Nurofen Express Forte Compact|Нурофен Експрес Форте Компакт|Ibuprofen|M01AE01|capsule, soft|400 mg|10
    Nurofen for Children Strawberry|Нурофен за деца с вкус на ягода|Ibuprofen|M01AE01|oral suspension|100 mg/5 ml|1 of 100 ml
    Nurofen Junior Strawberry|Нурофен за юноши ягода|Ibuprofen|M01AE01|oral suspension|200 mg/5 ml|1 of 100 ml
    Xallergan|Ксалерган|Levocetirizine|R06AE09|film-coated tablet|5 mg|20|Дансон ООД
    Avoran|Аворан|Naratriptan|N02CC02|tablet|2.5 mg|6|Беста Мед ЕООД
    Ambrex|Амбрекс|Ambroxol|R05CB06|syrup|15 mg/5 ml|1 of 100 ml
    Aspirin C|Аспирин С|Acetylsalicylic acid, Ascorbic acid|N02BA51|effervescent tablet|400 mg/240 mg|10
    Aspirin Ultra|Аспирин Ултра|Acetylsalicylic acid|N02BA01|coated tablet|500 mg|20
    Elaxa Pico|Елакса Пико|Sodium picosulfate|A06AB08|tablet|5 mg|20
    Spiritus Camphorae Chemax|Камфоров спирт Химакс|Camphor|M02AX10|cutaneous solution|10%|1 of 100 ml;1 of 800 g|Химакс Фарма ЕООД
    Spiritus Camphorae|Камфоров спирт|Camphor|M02AX10|cutaneous solution|10%|1 of 100 ml|Купро ЕООД
    Ricini oleum VT|Рициново масло ВТ|Castor oil|A06AB05|oral liquid||1 of 40 ml|Софарма АД
    Concor AM|Конкор АМ|Bisoprolol, Amlodipine|C07FB07|tablet|5 mg/10 mg|30
    Lorista H|Лориста H|Losartan, Hydrochlorothiazide|C09DA01|tablet|50 mg/12.5 mg|28
    Augmentin|Аугментин|Amoxicillin, Clavulanic acid|J01CR02|tablet|875 mg/125 mg|14
    Zepilen|Зепилен|Cefazolin|J01DB04|powder for solution for injection|2 g|10`),
);

const MATCHED = {
  'АНАЛГИН ТБ 500МГ 20БР СОФ 1 S4\\ST3\\F2': 'Analgin 500 mg/20',
  '*Aналгин** табл.500мгх30': 'Analgin 500 mg/30',
  'ANALGIN 0,5 g tabl. x 20': 'Analgin 500 mg/20',
  'АНАЛГИН ТАБЛ 500МГ 3х10': 'Analgin 500 mg/30',
  '12345 Аналгин при болка 500 мг х 20 -15% 05.2027': 'Analgin 500 mg/20',
  'АНАЛГИН АМП 50% 2МЛ Х 10': 'Analgin 500 mg/ml/10x2',
  'АНАЛГИН ТБ 500МГ 20БР БЕСТА МЕД B15': 'Analgin 500 mg/20',
  'ДИАЛГИН ДЕЦА СОЛ 500МГ/МЛ 20МЛ': 'Dialgin Kids 500 mg/ml/1x20',
  'ДИАЛГИН СОЛ 500МГ/МЛ 20МЛ': 'Dialgin 500 mg/ml/1x20',
  'ДИКЛАК ГЕЛ 5% 50ГР': 'Diclac Max 5%/1x50',
  'ДИКЛАК гел 1% срещу силна мускулна болка 50 г': 'Diclac 1%/1x50',
  'НУРОФЕН** ФОРТЕ ЕКСПРЕС капс. 400мг Х 10': 'Nurofen Express Forte 400 mg/10',
  'НУРОФЕН** сусп. 200мг/5мл /ягода/':
    'Nurofen Junior Strawberry 200 mg/5 ml/1x100',
  'НУРОФЕН СИРОП ЯГОДА 100МГ/5МЛ 100МЛ':
    'Nurofen for Children Strawberry 100 mg/5 ml/1x100',
  'ДАНСОН КСАЛЕРГАН 5МГ Х 20': 'Xallergan 5 mg/20',
  'АМБРЕКС ЗА ДЕЦА сир.15мг/5мл.100мл.': 'Ambrex 15 mg/5 ml/1x100',
  'АСПИРИН + ВИТ. С ЕФ. ТАБЛ. Х 10': 'Aspirin C 400 mg/240 mg/10',
  'СПИРТ КАМФОРОВ 100МЛ ХИМАКС': 'Spiritus Camphorae Chemax 10%/1x100',
  'СПИРТ КАМФОРОВ 1Л ХИМАКС': 'Spiritus Camphorae Chemax 10%/1x800',
  'КОНКОР АМ 5/10МГ Х 30': 'Concor AM 5 mg/10 mg/30',
  'ЛОРИСТА Н 50МГ Х 28': 'Lorista H 50 mg/12.5 mg/28',
  'АУГМЕНТИН 1000МГ Х 14': 'Augmentin 875 mg/125 mg/14',
};

const UNMATCHED = {
  'ЕУБИОТИК капс х 20бр': /no registered medicine/,
  'АНАЛГИН ТАБЛ 500МГ Х 20 + ПОДАРЪК': /bundle/,
  'АНАЛГИН ТАБЛ 500МГ': /several/,
  'АНАЛГИН АМП 500МГ/МЛ Х 10': /several/,
  'АНАЛГИН АМП 500МГ/МЛ 2МЛ': /size is not stated/,
  'КАМФОРОВ СПИРТ 100МЛ': /several/,
  'ДИКЛАК ГЕЛ 50ГР': /several/,
  'ДИАЛГИН СОЛ 50МЛ': /no pack of this size/,
  'АНАЛГИН ФОРТЕ ТАБЛ 500МГ Х 20': /no registered pack/,
  'АНАЛГИН НАТУРА ТАБЛ Х 20': /no registered pack/,
  'АНАЛГИН ЗА ДЕЦА ТАБЛ Х 20': /no registered pack/,
  'НУРОФЕН сусп. 200мг/5мл 100мл /портокал/': /no registered pack/,
  'РИЦИНОВО МАСЛО 40МЛ ХИМАКС': /no registered pack/,
  'АСПИРИН ТАБЛ 500МГ Х 20': /no registered pack/,
  'ЕЛАКСА КАПС Х 20': /no registered pack/,
  'КОНКОР АМ 10/5МГ Х 30': /no registered pack/,
  'КОНКОР АМ 10/10МГ Х 30': /no registered pack/,
  'ЛОРИСТА 50МГ Х 28': /no registered pack/,
  'ЗЕПИЛЕН ФЛ. 1Г Х 10': /no registered pack/,
};

test("reads shops' abbreviations, marks and word order", () => {
  for (const [text, packId] of Object.entries(MATCHED)) {
    assert.equal(match(text).packId, packId, text);
  }
});

test('leaves doubt unmatched, and says why', () => {
  for (const [text, cause] of Object.entries(UNMATCHED)) {
    assert.equal(match(text).packId, null, text);
    assert.match(match(text).cause, cause, text);
  }
});

test('offers the nearest packs as candidates', () => {
  assert.deepEqual(match('АНАЛГИН ТАБЛ 500МГ Х 10').candidates.slice(0, 2), [
    'Analgin 500 mg/20',
    'Analgin 500 mg/30',
  ]);
});

test('only the stated strength and count match, however they are written', () =>
  holds(
    fc.property(
      fc.constantFrom(5, 50, 250, 500, 1000),
      fc.constantFrom(2, 10, 20, 30, 200),
      fc.constantFrom('Х #', 'x#', '#БР', 'х # бр.'),
      fc.shuffledSubarray([0, 1, 2], { minLength: 3 }),
      fc.constantFrom('', '^', ' +', ' СФ', ' 1 S4\\F2'),
      (strength, count, counted, order, mark) => {
        const parts = ['табл.', `${strength}мг`, counted.replace('#', count)];
        const text = `АНАЛГИН ${order.map(at => parts[at]).join(' ')}${mark}`;
        const exists = strength === 500 && [20, 30].includes(count);
        assert.equal(
          match(text).packId,
          exists ? `Analgin 500 mg/${count}` : null,
          text,
        );
      },
    ),
  ));

test('any text gives a pack or a cause', () =>
  holds(
    fc.property(
      fc.array(
        fc.oneof(
          fc.string({ unit: 'binary' }),
          fc.constantFrom(
            'АНАЛГИН ',
            '0',
            'мг',
            '/',
            'мл',
            '%',
            ' х ',
            'constructor',
          ),
        ),
      ),
      parts => {
        const { packId, cause } = match(parts.join(''));
        assert.notEqual(packId === null, cause === null);
      },
    ),
  ));
