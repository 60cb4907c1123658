import { checkDigitOf } from '@neven/domain/barcodes';
import { readDemoTable, workbookFile } from './tables.js';

// Each form as the registers and the shops write it, its container, and the unit of a measured pack.
const FORMS = {
  tablet: ['tablet', 'таблетки', 'табл.', 'Blister'],
  coated: ['film-coated tablet', 'филмирани таблетки', 'табл.', 'Blister'],
  resistant: [
    'gastro-resistant tablet',
    'стомашно-устойчиви таблетки',
    'табл.',
    'Blister',
  ],
  prolonged: [
    'prolonged-release tablet',
    'таблетки с удължено освобождаване',
    'табл.',
    'Blister',
  ],
  effervescent: [
    'effervescent tablet',
    'ефервесцентни таблетки',
    'еф. табл.',
    'Strip',
  ],
  lozenge: ['lozenge', 'таблетки за смучене', 'пастили', 'Blister'],
  capsule: ['capsule, hard', 'твърди капсули', 'капс.', 'Blister'],
  suppository: ['suppository', 'супозитории', 'суп.', 'Strip'],
  sachet: [
    'powder for oral solution',
    'прах за перорален разтвор',
    'саше',
    'Sachet',
  ],
  syrup: ['syrup', 'сироп', 'сироп', 'Bottle', 'ml'],
  suspension: [
    'oral suspension',
    'перорална суспензия',
    'сусп.',
    'Bottle',
    'ml',
  ],
  drops: ['oral drops, solution', 'перорални капки', 'капки', 'Bottle', 'ml'],
  spray: ['nasal spray, solution', 'спрей за нос', 'спрей', 'Bottle', 'ml'],
  gel: ['gel', 'гел', 'гел', 'Tube', 'g'],
  cream: ['cream', 'крем', 'крем', 'Tube', 'g'],
};
const CEILING_OVER_TYPICAL = 1.25;

const packsOf = ({ strengths, sizes, euro, ...medicine }, row) => {
  const [form, formBg, shopForm, container, measure] = FORMS[medicine.form];
  const firstSize = parseFloat(sizes);
  return strengths.split(';').flatMap((strength, step) =>
    sizes.split(';').map((size, at) => ({
      ...medicine,
      form,
      formBg,
      container,
      strength,
      registration: String(90000000 + row * 10 + step),
      nationalNumber: String(900000 + row * 100 + step * 10 + at),
      count: measure ? '1' : size,
      content: measure ? `${size} ${measure}` : '',
      shopName:
        `${medicine.nameBg} ${shopForm} ${strength} ${measure ? size + measure : `x ${size}`}`.toUpperCase(),
      typicalEuro: euro * 1.35 ** step * (size / firstSize) ** 0.85,
    })),
  );
};

const isSample = ({ name, count }) => name === 'Analgin' && count === '20';

/** Analgin's 20 tablets get the first code, 3800000000010, which is easy to type. */
const withBarcode = pack => {
  const digits = `380${(isSample(pack) ? '1' : pack.nationalNumber).padStart(9, '0')}`;
  return { ...pack, barcode: digits + checkDigitOf(digits) };
};

/** Familiar names with invented numbers and prices. `reach` is `wide`, `none` (never sold) or blank. */
export const DEMO_PACKS = readDemoTable('medicines.csv', '|')
  .flatMap(packsOf)
  .map(withBarcode);

const bdaRow = pack => ({
  'Рег. №': pack.registration,
  'Търговско име': pack.name,
  Описание: `${pack.strength} ${pack.form} ${pack.nameBg} ${pack.strength} ${pack.formBg}`,
  'Лек. форма': pack.formBg,
  'Лек. форма EN': pack.form,
  'Количество на акт.в-во': pack.strength,
  Опаковка: pack.container,
  'Обем/Дозова единица': pack.content,
  'Количество в крайна опаковка': pack.count,
  INN: pack.substance,
  'АТС-Код': pack.atc,
  'Режим на предписване':
    pack.supply === 'otc'
      ? 'Без лекарско предписание'
      : 'По лекарско предписание',
});

const ncprRow = pack => ({
  'Национален номер': pack.nationalNumber,
  Статус: 'Активен',
});

const ceilingRow = priceHeading => pack => {
  const dose = [pack.strength, pack.content]
    .filter(Boolean)
    .join(' - ')
    .replace(/ (\w+)$/, ', $1');
  return {
    ...ncprRow(pack),
    'Международно непатентно наименование': pack.substance,
    'Регистрационен №': pack.registration,
    'Наименование на лекарствения продукт': `${pack.name}, ${pack.form}, ${dose}, Pack: ${pack.count}, ${pack.container}`,
    [priceHeading]: (pack.typicalEuro * CEILING_OVER_TYPICAL).toFixed(2),
  };
};

const reimbursementRows = pack =>
  (pack.atc.startsWith('C') ? [0.25, 0.5] : [0.75]).map(share => ({
    ...ncprRow(pack),
    'Анатомо-терапевтичен код': pack.atc,
    'Ниво на заплащане (стойност)': (pack.typicalEuro * share).toFixed(2),
  }));

/** The demo medicines as BDA's and NCPR's workbooks. `edition` is written DD.MM.YYYY. */
export const registerFiles = (edition, packs = DEMO_PACKS) => {
  const workbook = (name, rows, subheadings = []) =>
    workbookFile(`${name}.xlsx`, [
      [`Демо регистър към ${edition}`],
      Object.keys(rows[0]),
      subheadings,
      ...rows.map(Object.values),
    ]);
  const supplied = supply => packs.filter(pack => pack.supply === supply);
  return Promise.all([
    workbook('authorised', packs.map(bdaRow)),
    workbook(
      'over-the-counter',
      supplied('otc').map(ceilingRow('Максимална продажна цена')),
    ),
    workbook('prescription', supplied('rx').map(ceilingRow('Утвърдена цена')), [
      ...Array(5).fill(''),
      'Общо с ДДС',
    ]),
    workbook(
      'reimbursed',
      supplied('rx')
        .filter(({ atc }) => /^(A10|B01|C|H03)/.test(atc))
        .flatMap(reimbursementRows),
    ),
  ]);
};
