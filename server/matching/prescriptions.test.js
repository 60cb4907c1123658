import assert from 'node:assert/strict';
import { test } from 'node:test';
import { productsOf } from '../../test/support/products.js';
import { createMatcher } from './createMatcher.js';

const NCPR_STRENGTHS = { Fraxiparine: ['9500 anti-Xa IU/ml'] };
const UNITS = { Lantus: 'pen', Humalog: 'piece', 'Humalog KwikPen': 'pen' };

const match = await createMatcher(
  productsOf(`
    Lipertance|Липертанс|Atorvastatin, Perindopril, Amlodipine|C10BX11|tablet|40 mg/10 mg/10 mg|30
    Triplixam|Трипликсам|Perindopril, Indapamide, Amlodipine|C09BX01|tablet|10 mg/2.5 mg/5 mg|30
    Exforge HCT|Ексфордж HCT|Amlodipine, Valsartan, Hydrochlorothiazide|C09DX01|tablet|5 mg/160 mg/12.5 mg|28
    Augmentin|Аугментин|Amoxicillin, Clavulanic acid|J01CR02|tablet|875 mg/125 mg|14
    Enap-H|Енап-Н|Enalapril, Hydrochlorothiazide|C09BA02|tablet|10 mg/25 mg|20
    Eliquis|Еликвис|Apixaban|B01AF02|film-coated tablet|5 mg|60
    Euthyrox|Еутирокс|Levothyroxine|H03AA01|tablet|50 µg|50;100
    Glucophage XR|Глюкофаж XR|Metformin|A10BA02|prolonged-release tablet|750 mg|60
    Fraxiparine|Фраксипарин|Nadroparin|B01AB06|solution for injection|9500 IU/ml|10 of 0.3 ml;10 of 1 ml
    Lantus|Лантус|Insulin glargine|A10AE04|solution for injection|100 IU/ml|5 of 3 ml
    Humalog KwikPen|Хумалог КуикПен|Insulin lispro|A10AB04|solution for injection|100 IU/ml|10 of 3 ml
    Humalog|Хумалог|Insulin lispro|A10AB04|solution for injection|100 IU/ml|10 of 3 ml`).map(
    product => ({
      ...product,
      strengths: NCPR_STRENGTHS[product.name] ?? product.strengths,
      packs: product.packs.map(pack => ({
        ...pack,
        unit: UNITS[product.name] ?? pack.unit,
      })),
    }),
  ),
);

const RULES = {
  'every figure of a combination counts, in its order': {
    'ТРИПЛИКСАМ 10/2,5/5 Х 30': 'Triplixam 10 mg/2.5 mg/5 mg/30',
    'ТРИПЛИКСАМ 5/2.5/10МГ Х 30': null,
    'ЛИПЕРТАНС 40/10/5 Х 30': null,
    'АУГМЕНТИН ТАБЛ 875МГ Х 14': 'Augmentin 875 mg/125 mg/14',
    'АУГМЕНТИН ТАБЛ 125МГ Х 14': null,
  },
  "a combination's mark is needed in either script": {
    'ЕНАП Н 10МГ Х 20': 'Enap-H 10 mg/25 mg/20',
    'ЕНАП Х ТАБЛ 10МГ Х 20': 'Enap-H 10 mg/25 mg/20',
    'ЕНАП 10МГ Х 20': null,
  },
  'a bare strength may be in micrograms': {
    'ЕУТИРОКС 50 Х 100': 'Euthyrox 50 µg/100',
    'ЕУТИРОКС 50МКГ ТАБЛ 50': 'Euthyrox 50 µg/50',
    'ЕУТИРОКС 75 Х 100': null,
  },
  "an injection's strength may give its volume": {
    'ФРАКСИПАРИН 2850IU/0.3МЛ Х 10': 'Fraxiparine 9500 IU/ml/10x0.3',
    'ФРАКСИПАРИН 5700IU/0.6МЛ Х 10': null,
  },
  'a pen is not a cartridge': {
    'ЛАНТУС СОЛОСТАР 3МЛ Х 5': 'Lantus 100 IU/ml/5x3',
    'ЛАНТУС предв. напълнена писалка 3МЛ Х 5 + 4 ИГЛИ': 'Lantus 100 IU/ml/5x3',
    'ЛАНТУС 3МЛ Х 5 ПАТРОНИ': null,
    'ХУМАЛОГ 100 МЕ/МЛ 10 Х 3МЛ': 'Humalog 100 IU/ml/10x3',
    'ХУМАЛОГ КВИКПЕН 3МЛ Х 10': 'Humalog KwikPen 100 IU/ml/10x3',
    'ХУМАЛОГ ПАТРОНИ 3МЛ Х 10': 'Humalog 100 IU/ml/10x3',
    'ХУМАЛОГ 3МЛ Х 10 ПИСАЛКИ': null,
  },
  'a blister is not its box': { 'ЕЛИКВИС 5МГ Х 60 1 БЛИСТЕР': null },
  'English names and Latin marks have several spellings': {
    'ЕЛИКУИС ТБ 5МГ Х 60': 'Eliquis 5 mg/60',
    'ELIQUIS FILM TABL 5MG X60': 'Eliquis 5 mg/60',
    'ЕКСФОРЖ НСТ 5/160/12.5 Х 28': 'Exforge HCT 5 mg/160 mg/12.5 mg/28',
    'ГЛЮКОФАЖ ХР 750МГ Х 60': 'Glucophage XR 750 mg/60',
  },
};

for (const [rule, examples] of Object.entries(RULES)) {
  test(rule, () => {
    for (const [text, packId] of Object.entries(examples)) {
      assert.equal(match(text).packId, packId, text);
    }
  });
}
