/** How labs word a report. The reader's own lists are not used, so that it is not tested against itself. */
export const WORDING = {
  bg: {
    titles: {
      index: '№',
      short: 'Код',
      name: 'Показател',
      value: 'Резултат',
      previous: 'Предишен',
      unit: 'Единици',
      range: 'Реф. граници',
      low: 'Мин.',
      high: 'Макс.',
      flag: 'Флаг',
      method: 'Метод',
      material: 'Материал',
    },
    sections: {
      blood: 'Хематология',
      chemistry: 'Клинична химия',
      hormones: 'Хормони и витамини',
      urine: 'Изследване на урина',
    },
    materials: { blood: 'кръв', urine: 'урина', other: 'серум' },
    letterhead: ({ sex, date }) => [
      ['СМДЛ „Образец“ ООД'],
      ['Пациент: Радост Измислена Примерова', 'ЕГН: 7503140000'],
      [
        `Пол: ${sex === 'male' ? 'мъж' : 'жена'}`,
        'Дата на раждане: 14.03.1975',
      ],
      [`Дата на вземане: ${date} 07:45`, 'Лекар: д-р Тестов'],
    ],
    footer: 'Синтетичен образец. Отпечатано на 28.12.2026 г.',
  },
  en: {
    titles: {
      name: 'Test',
      value: 'Result',
      unit: 'Units',
      range: 'Reference range',
      low: 'Min',
      high: 'Max',
      flag: 'Flag',
      method: 'Method',
    },
    sections: {
      blood: 'Haematology',
      chemistry: 'Biochemistry',
      hormones: 'Immunoassays',
      urine: 'Urinalysis',
    },
    materials: { blood: 'blood', urine: 'urine', other: 'serum' },
    letterhead: ({ sex, date }) => [
      ['Specimen Laboratories Ltd'],
      ['Patient: Radost Primerova', `Sex: ${sex}`],
      ['Date of birth: 14.03.1975', `Collected: ${date}`],
    ],
    footer: 'Synthetic sample. Printed 28.12.2026',
  },
};

export const UNIT_STYLES = {
  plain: unit => unit,
  lower: unit =>
    ({ '10^9/L': 'G/l', '10^12/L': 'T/l', 'L/L': 'l/l', 'mIU/L': 'uIU/ml' })[
      unit
    ] ?? unit.replace('µ', 'u').replace('L', 'l'),
  powers: unit => unit.replace('10^', 'x10^'),
};

export const FLAG_STYLES = {
  letters: { low: 'L', high: 'H' },
  arrows: { low: '↓', high: '↑' },
  stars: { low: '*', high: '*' },
};

const limits =
  (dash, below, above) =>
  ([low, high]) =>
    low && high ? low + dash + high : (high && below + high) || above + low;

const perSex =
  (write, join) =>
  (own, { male, female }) =>
    female ? join(write(male), write(female)) : write(own);

/** Each takes the patient's own `[low, high]`, then both sexes'. */
export const RANGE_STYLES = {
  signs: limits(' - ', '< ', '> '),
  words: limits(' – ', 'До ', 'Над '),
  brackets: own => `(${limits('-', '<', '>')(own)})`,
  compact: perSex(
    limits('-', '<', '>='),
    (male, female) => `${male} m; ${female} f`,
  ),
  bySex: perSex(
    limits(' ÷ ', 'до ', 'над '),
    (male, female) => `мъже: ${male}\nжени: ${female}`,
  ),
};
