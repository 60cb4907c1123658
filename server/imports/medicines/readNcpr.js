import { parseAmountMinor } from '@neven/domain/money';
import { squeezeSpaces } from '@neven/domain/text/fold';
import { namesAForm, pieceUnitOf } from '../../medicines/forms.js';
import { figuresIn } from '../../medicines/quantities.js';
import { RowFault } from '../report.js';
import { readContent, readCount } from './packText.js';
import { readAtcCode } from './readBda.js';

const SHARED_COLUMNS = {
  nationalNumber: {
    label: 'Национален номер',
    heading: /^национален (номер|№)/,
  },
  status: { label: 'Статус', heading: /^статус$/ },
};

export const CEILING_COLUMNS = {
  ...SHARED_COLUMNS,
  substance: {
    label: 'Международно непатентно наименование',
    heading: /^международно/,
  },
  registration: { label: 'Регистрационен №', heading: /^регистрационен/ },
  description: {
    label: 'Наименование на лекарствения продукт',
    heading: /^наименование на лекарствения/,
  },
  holder: { heading: /^притежател/, optional: true },
  makers: { heading: /^производител/, optional: true },
  ceiling: {
    label: 'Утвърдена цена',
    heading: /максимална продажна цена|^утвърдена цена/,
  },
};

export const REIMBURSEMENT_COLUMNS = {
  ...SHARED_COLUMNS,
  atc: { label: 'АТС-код', heading: /^анатомо/ },
  paid: {
    label: 'Ниво на заплащане (стойност)',
    heading: /^ниво на заплащане \(стойност/,
  },
};

const readAmount = text => {
  const minor = parseAmountMinor(text);
  if (minor === null) {
    throw new RowFault(`"${text}" is not a price`);
  }
  return minor;
};

const readNationalNumber = text => {
  if (!/^\d+$/.test(text)) {
    throw new RowFault(`"${text}" is not a national number`);
  }
  return text;
};

const SOLD_BY_WEIGHT =
  /gel|cream|ointment|paste|pillul|foam|tea|cutaneous|drops|syrup|liquid|shampoo|spray|emulsion/i;

/** Splits `500 mg/ml - 20 ml` or `1% 100 ml` into the strength and what one container holds. */
const readDose = (text, form) => {
  const plain = text.replace(/\([^)]*[-–№][^)]*\)/g, '');
  const [, strength, sizeText] =
    /^(.*\S)\s*[-–]\s*(\d.*)$/.exec(plain) ??
    /^(.*(?:%|\/[\d., ]*(?:ml|g))) x? ?([1-9]\d+ ?(?:ml|g))$/.exec(plain) ??
    /^(.*\S) \(\D*(\d+ (?:actuations|doses))\)$/.exec(plain) ??
    [];
  const content = strength ? readContent(figuresIn(sizeText)) : null;
  if (content) {
    return { strength, content };
  }
  const figures = figuresIn(plain);
  const only =
    figures.length === 1 && !pieceUnitOf(form) ? readContent(figures) : null;
  return only && (only.unit !== 'g' || SOLD_BY_WEIGHT.test(form))
    ? { strength: '', content: only }
    : { strength: text, content: null };
};

/** Reads `Name, Form[, more of the form], amount, unit, Pack: count, container`. A decimal comma has no space after it. */
export const readDescription = description => {
  const [, head, count, container = ''] =
    /^(.*?),? Pack: ?([^,]*)(?:, ?(.*))?$/i.exec(squeezeSpaces(description)) ??
    [];
  const parts = head?.split(/ ?, /) ?? [];
  if (parts.length < 3) {
    throw new RowFault(
      `"${description}" is not "name, form, strength, unit, Pack: count"`,
    );
  }
  const formAt = Math.max(
    1,
    parts.findIndex(
      (part, at) => at > 0 && /^\D/.test(part) && namesAForm(part),
    ),
  );
  const doseAt = parts.findIndex(
    (part, at) =>
      at > formAt && (/\d|^-$/.test(part) || at >= parts.length - 2),
  );
  const form = parts.slice(formAt, doseAt).join(', ');
  const amount = parts.slice(doseAt, -1).join(', ').replace(/^-$/, '');
  const dose = /\d$/.test(amount)
    ? `${amount} ${parts.at(-1).replace(/^-$/, '')}`.trim()
    : amount;
  return {
    name: parts.slice(0, formAt).join(', '),
    form,
    ...readDose(dose, form),
    count: readCount(count),
    container,
  };
};

export const readCeilingEntry = (fields, rxRequired) => ({
  ...readDescription(fields.description),
  registration: fields.registration,
  nationalNumber: readNationalNumber(fields.nationalNumber),
  substance: squeezeSpaces(fields.substance),
  holder: squeezeSpaces(fields.holder).replace(/, ?[А-я ]+$/, ''),
  makers: squeezeSpaces(fields.makers),
  rxRequired,
  amountMinor: readAmount(fields.ceiling),
});

export const readReimbursementEntry = fields => ({
  nationalNumber: readNationalNumber(fields.nationalNumber),
  atcCode: readAtcCode(fields.atc),
  amountMinor: readAmount(fields.paid),
});
