import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { testRules } from '../../test/support/matchingRules.js';
import { productsOf } from '../../test/support/products.js';
import { holds } from '../../test/support/property.js';
import { createMatcher } from './createMatcher.js';

const match = await createMatcher(
  productsOf(`
    Faringal Orange|Фарингал Портокал|Benzydamine|R02AX03|lozenge|3 mg|24
    Faringal Lemon|Фарингал Лимон|Benzydamine|R02AX03|lozenge|3 mg|24
    Cardal Duo|Кардал Дуо|Telmisartan, Amlodipine|C09DB04|tablet|80 mg/5 mg|28
    Cardal Duo|Кардал Дуо|Telmisartan, Amlodipine|C09DB04|tablet|80 mg/10 mg|28
    Presol|Пресол|Perindopril|C09AA04|tablet|10 mg|30
    Presol|Пресол|Perindopril|C09AA04|orodispersible tablet|10 mg|30
    Indamol|Индамол|Indapamide|C03BA11|prolonged-release tablet|1.5 mg|30
    Venlax XR|Венлакс XR|Venlafaxine|C09AX16|prolonged-release capsule|150 mg|30
    Lerca|Лерка|Lercanidipine|C08CA13|tablet|10 mg|30
    Dolorin|Долорин|Ibuprofen|M01AE01|tablet|400 mg|10
    Artrolat Emulgel|Артролат Емулгел|Diclofenac|M02AA15|gel|1.16%|1 of 100 g
    Artrolat Forte|Артролат Форте|Diclofenac|M02AA15|gel|2.32%|1 of 100 g
    Gripal Cold|Грипал Колд|Paracetamol|N02BE51|tablet|500 mg|10
    Gripal Coldmax|Грипал Колдмакс|Paracetamol|N02BE51|powder for oral solution|1000 mg/12.2 mg|10
    Metalgin|Металгин|Metamizole|N02BB02|oral drops, solution|500 mg/ml|1 of 20 ml
    Mycostin|Микостин|Nystatin|A07AA02|tablet|500 000 IU|20
    Tussin|Тусин|Cefaclor|J01DC04|syrup|0.2 mg/ml|1 of 125 ml
    Bronchal|Бронхал|Thyme|R05CA10|syrup|5 g/100 g|1 of 150 ml
    Gynelle|Гинел|Desogestrel|G03AA09|tablet|150 µg|21;63
    Uragel with Lidocaine|Урагел с лидокаин|Lidocaine|N01BB52|gel|2%|1 of 12 g
    Budecort|Будекорт|Budesonide|R03BA02|pressurised inhalation, suspension|160 µg|1 of 120 doses
    Budecort Turbuhaler|Будекорт Турбухалер|Budesonide|R03BA02|inhalation powder|160 µg|1 of 120 doses
    Lacrimol|Лакримол|Hypromellose|S01XA20|eye drops, solution|3 mg/ml|1 of 10 ml
    Pyridoxine Sopharma|Пиридоксин Софарма|Pyridoxine|A11HA02|tablet|25 mg|20|Софарма АД
    Rivanol VT|Риванол ВТ|Ethacridine|D08AA01|cutaneous solution|0.1%|1 of 100 ml|Софарма АД
    Rivanol Chemax|Риванол Химакс|Ethacridine|D08AA01|cutaneous solution|0.1%|1 of 100 ml|Химакс Фарма ЕООД`),
);

const CHEMAX = 'Rivanol Chemax 0.1%/1x100';
const DOLORIN = 'Dolorin 400 mg/10';

testRules(match, {
  'lost spaces are put back': {
    'КАРДАЛ ДУО 80МГ/5МГТАБЛ. Х 28': 'Cardal Duo 80 mg/5 mg/28',
    'ФАРИНГАЛ ПОРТОКАЛПАСТИЛИ Х 24': 'Faringal Orange 3 mg/24',
    'ФАРИНГАЛ ЛИМОН ПАСТИЛИХ 24': 'Faringal Lemon 3 mg/24',
    'РИВАНОЛ 0,1% 100МЛХИМАКС': CHEMAX,
    'ДОЛОРИНФОРТЕ Х 10': null,
  },
  'a slip in a form or a flavour is put right': {
    'ДОЛОРИН ТАБЛЕКТИ Х 10': DOLORIN,
    'ФАРИНГАЛ ПОРТОКЛА Х 24': 'Faringal Orange 3 mg/24',
    'ДОЛОРИН СУПОЗИТОРИЙ Х 10': null,
  },
  'a lone Х after the volume is Химакс': {
    'РИВАНОЛ 0,1% 100МЛ Х': CHEMAX,
    'РИВАНОЛ 0,1% 100МЛ Х 1': null,
    'РИВАНОЛ 0,1% 100МЛ Х БР': null,
    'РИВАНОЛ Р-Р, КОЖА 0,1% 100МЛ Х': null,
    'МЕТАЛГИН КАПКИ 20МЛ Х': 'Metalgin 500 mg/ml/1x20',
  },
  'a release mark describes a prolonged form that has no mark of its own': {
    'ИНДАМОЛ SR 1.5МГ Х 30': 'Indamol 1.5 mg/30',
    'ЛЕРКА SR 10МГ Х 30': null,
    'ВЕНЛАКС SR 150МГ Х 30': null,
  },
  'a short unknown word, or one with a second strength, makes another product':
    {
      'ДОЛОРИН ФАСТ 400МГ Х 10': null,
      'ИНДАМОЛ ТЕНЗО 1.5МГ Х 30': 'Indamol 1.5 mg/30',
      'ИНДАМОЛ ТЕНЗО 1.5МГ/1.5МГ Х 30': null,
    },
  'an inhaler, a syringe and single doses are not taken for their kin': {
    'БУДЕКОРТ ИНХ. 160МКГ 120 ДОЗИ': null,
    'БУДЕКОРТ АЕРОЗОЛ 160МКГ 120 ДОЗИ': 'Budecort 160 µg/1x120d',
    'ЛАКРИМОЛ КАПКИ': 'Lacrimol 3 mg/ml/1x10',
    'ЛАКРИМОЛ КАПКИ МОНОДОЗИ': null,
  },
  'a vitamin with no maker may be a supplement': {
    'ПИРИДОКСИН ТАБЛ': null,
    'ПИРИДОКСИН ТАБЛ 25МГ Х 20': 'Pyridoxine Sopharma 25 mg/20',
  },
  'the stronger kind of a brand is named, and a whole word beats a shortened one':
    {
      'АРТРОЛАТ ГЕЛ 100Г': 'Artrolat Emulgel 1.16%/1x100',
      'АРТРОЛАТ ГЕЛ 2,32% 100Г': 'Artrolat Forte 2.32%/1x100',
      'ГРИПАЛ КОЛД Х 10': 'Gripal Cold 500 mg/10',
      'АРТРОЛАТ ГЕЛ 100Г ЧЕРВЕН': null,
      'ФАРИНГАЛ Х 24': null,
    },
  'a figure may be rounded, repeated, or in a wrong unit': {
    'ГРИПАЛ КОЛДМАКС 1000МГ/12МГ Х 10': 'Gripal Coldmax 1000 mg/12.2 mg/10',
    'ГРИПАЛ КОЛДМАКС 1000МГ/10МГ Х 10': null,
    'КАРДАЛ ДУО 80 ТБЛ.80/5МГ.Х28': 'Cardal Duo 80 mg/5 mg/28',
    'МЕТАЛГИН КАПКИ 500МГ/20МЛ': 'Metalgin 500 mg/ml/1x20',
    'МЕТАЛГИН КАПКИ 500МГ/50МЛ': null,
    'МИКОСТИН 500МГ Х 20': 'Mycostin 500 000 IU/20',
    'МИКОСТИН 100МГ Х 20': null,
  },
  'a syrup of 100 ml weighs 125 g, whichever unit is written': {
    'ТУСИН СИРОП 100МЛ': 'Tussin 0.2 mg/ml/1x125',
    'БРОНХАЛ СИРОП 120МЛ': null,
  },
  'the pill is counted in months, and a plus may join two words of a name': {
    'ГИНЕЛ ТАБЛ. 3 Х 21': 'Gynelle 150 µg/63',
    'ГИНЕЛ ТБЛ.1Х21': 'Gynelle 150 µg/21',
    'УРАГЕЛ+ЛИДОКАИН ГЕЛ 12Г': 'Uragel with Lidocaine 2%/1x12',
    'УРАГЕЛ + ГЕЛ 12Г': null,
  },
});

test('tablets that melt in the mouth are told from plain ones', () => {
  const [plain, melting] = match('ПРЕСОЛ ТАБЛ. 10МГ Х 30').fitting;
  assert.equal(match('ПРЕСОЛ ТАБЛ. 10МГ Х 30').packId, plain);
  assert.equal(match('ПРЕСОЛ ОРО ТАБЛ. 10МГ Х 30').packId, melting);
});

test('a lost space never gives another pack', () => {
  const names = fc.constantFrom(
    'КАРДАЛ ДУО 80МГ/10МГ ТАБЛ Х 28',
    'ФАРИНГАЛ ЛИМОН ПАСТИЛИ 3МГ Х 24',
    'АРТРОЛАТ ФОРТЕ ГЕЛ 100Г',
    'ГРИПАЛ КОЛДМАКС САШЕ Х 10',
    'РИВАНОЛ РАЗТВОР 100МЛ СОФАРМА',
  );
  holds(
    fc.property(names, fc.nat(), (name, at) => {
      const words = name.split(' ');
      const lost = at % (words.length - 1);
      const glued = words.toSpliced(lost, 2, words[lost] + words[lost + 1]);
      assert.ok(match(name).packId, name);
      assert.ok(
        [null, match(name).packId].includes(match(glued.join(' ')).packId),
      );
    }),
  );
});
