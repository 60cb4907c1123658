import { foldText, squeezeSpaces } from '@neven/domain/text/fold';
import { distinct } from '../../collections.js';
import { namesAForm, pieceUnitOf } from '../../medicines/forms.js';
import { figuresIn } from '../../medicines/quantities.js';
import { RowFault } from '../report.js';
import { findBulgarianName } from './bulgarianName.js';
import { readContent, readCount } from './packText.js';

export const BDA_COLUMNS = {
  registration: { label: 'Рег. №', heading: /^рег\.? ?(№|номер)/ },
  name: { label: 'Търговско име', heading: /^търговско (име|наименование)/ },
  description: { label: 'Описание', heading: /^описание/ },
  formBg: { label: 'Лек. форма', heading: /^лек(\.|арствена) ?форма$/ },
  form: { label: 'Лек. форма EN', heading: /^лек(\.|арствена) ?форма \W?en/ },
  strength: { label: 'Количество на акт.в-во', heading: /^количество на акт/ },
  container: { label: 'Опаковка', heading: /^опаковка/ },
  content: { label: 'Обем/Дозова единица', heading: /^обем/ },
  count: {
    label: 'Количество в крайна опаковка',
    heading: /^количество в крайна/,
  },
  holder: { heading: /^притежател/, optional: true },
  substance: { label: 'INN', heading: /^inn$/ },
  atc: { label: 'АТС-Код', heading: /^(атс|atc)/ },
  supply: { label: 'Режим на предписване', heading: /^режим/ },
};

/** `N02BB 2` is N02BB02, and `R02AA 0` is only the group R02AA. Several codes keep their commas. */
export const readAtcCode = text =>
  [
    ...foldText(text)
      .toUpperCase()
      .matchAll(/\b([A-Z]\d\d(?:[A-Z]{1,2})?) *(\d{1,2})?/g),
  ]
    .map(([, group, number]) =>
      group.length === 5 && Number(number)
        ? group + number.padStart(2, '0')
        : group,
    )
    .sort()
    .join(', ') || null;

const STRENGTH_UNIT = String.raw`(?:micrograms?|mcg|[µμ]g|mg|g|ml|l|mmol|MBq|GBq|M?IU|(?:Ph\. ?Eur\. ?)?(?:units|U)|%(?: ?[vw]/[vw])?|doses?|actuation|h|hours)(?![a-z])`;
const STRENGTH_FIGURE = String.raw`\d+(?:[.,]\d+| 000)*(?: ?${STRENGTH_UNIT})?`;
const STRENGTH = `${STRENGTH_FIGURE}(?: ?[/+] ?(?:${STRENGTH_FIGURE}|${STRENGTH_UNIT}))*`;
const LEADING_STRENGTH = new RegExp(`^${STRENGTH}`, 'i');
const TABLET_STRENGTHS = new RegExp(`${STRENGTH}(?= [a-z -]*tablet)`, 'gi');

const leadingStrength = text => {
  const [strength = ''] =
    LEADING_STRENGTH.exec(
      squeezeSpaces(text.replace(/(?<=IU) ?\(.*?\)/, '')),
    ) ?? [];
  return /[a-z%]/i.test(strength) ? strength : '';
};

const englishPartOf = description =>
  squeezeSpaces(description.split(/\S*[а-я]{2}/i)[0]);

/** A starter pack describes each of its tablets in turn, and is not the first of them. */
const starterStrength = description => {
  const strengths = distinct(
    (englishPartOf(description).match(TABLET_STRENGTHS) ?? []).map(
      leadingStrength,
    ),
  );
  return strengths.length > 1 ? strengths.join(' + ') : '';
};

/** The form columns sometimes have the tablets or capsules of another row. The description is then right. */
const readForm = ({ form, formBg, description }) => {
  const english = englishPartOf(description);
  const described = english
    .replace(LEADING_STRENGTH, '')
    .replace(/ [xх] ?\d.*/, '')
    .trim();
  const pieceUnit = pieceUnitOf(form);
  return pieceUnit &&
    namesAForm(described) &&
    pieceUnitOf(english) !== pieceUnit
    ? { form: described, formBg: '' }
    : { form: squeezeSpaces(form), formBg: squeezeSpaces(formBg) };
};

export const readBdaEntry = fields => {
  if (!fields.registration || !fields.name) {
    throw new RowFault('the registration number or the trade name is empty');
  }
  const name = squeezeSpaces(fields.name).replace(/[,®]+$/, '');
  return {
    registration: fields.registration,
    name,
    nameBg: findBulgarianName(name, fields.description),
    ...readForm(fields),
    // The description is the authorised name. The strength column is retyped, and sometimes wrong.
    strength:
      starterStrength(fields.description) ||
      leadingStrength(fields.description) ||
      leadingStrength(fields.strength),
    substance: squeezeSpaces(fields.substance),
    atcCode: readAtcCode(fields.atc),
    holder: squeezeSpaces(fields.holder),
    rxRequired: !/^без/i.test(fields.supply),
    container: fields.container,
    count: readCount(fields.count),
    content:
      readContent(figuresIn(fields.content)) ??
      readContent(figuresIn(fields.count)),
  };
};
