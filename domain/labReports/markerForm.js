import { z } from 'zod';
import { flagOf } from '../lab/flag.js';
import { spellUnit } from '../lab/units.js';
import { LONGEST_TEXT, UNKNOWN_CODE } from '../records/analysis.js';
import { parseDecimal } from '../text/decimal.js';

const SIGNS = { '≤': '<=', '≥': '>=' };
const FIGURE = /^([<>]=?|[≤≥])?\s*(.{1,15})$/;
// A word, a titre (1:160), a count per field (3-5) or a grade (2+). A mistyped number is none of these.
const NOT_A_NUMBER = /^\D*[^\d\s<>=≤≥.,]\D*$|^[<>]?\d+\s*[:–-]\s*\d+$|^\d\+$/;

/** `<5,0` as `{comparator: '<', number: 5, decimals: 1}`. Null for anything but a number. */
const readFigure = text => {
  const [, sign = null, digits = ''] = FIGURE.exec(text) ?? [];
  const number = parseDecimal(
    digits.replace(/^[−–]/, '-').replace(/(\d)\s(?=\d{3}\b)/g, '$1'),
  );
  return number === null
    ? null
    : {
        comparator: SIGNS[sign] ?? sign,
        number,
        decimals: digits.split(/[.,]/)[1]?.length ?? 0,
      };
};

const text = z.string().trim().max(LONGEST_TEXT, 'lab.form.errors.tooLong');

const limit = sign =>
  text.refine(typed => {
    const figure = readFigure(typed);
    return figure ? (figure.comparator ?? sign).startsWith(sign) : !typed;
  }, 'lab.form.errors.number');

/** A marker as it is typed. A result that the lab printed in words may stay, whatever it looks like. */
export const markerFormSchema = printedText =>
  z
    .object({
      code: z.string(),
      name: text.min(1, 'lab.form.errors.name'),
      result: text.refine(
        typed =>
          readFigure(typed) ||
          NOT_A_NUMBER.test(typed) ||
          typed === printedText,
        'lab.form.errors.result',
      ),
      unit: text,
      refLow: limit('>'),
      refHigh: limit('<'),
    })
    .refine(
      ({ refLow, refHigh }) =>
        !(readFigure(refLow)?.number > readFigure(refHigh)?.number),
      {
        path: ['refHigh'],
        error: 'lab.form.errors.range',
      },
    );

export const blankMarker = (id, reportId) => ({
  id,
  reportId,
  code: UNKNOWN_CODE,
  name: '',
  value: null,
  valueText: null,
  comparator: null,
  unit: '',
  refLow: null,
  refHigh: null,
  refText: null,
  decimals: { value: 0, refLow: 0, refHigh: 0 },
  explanation: '',
  page: null,
});

/** The marker once the user has confirmed `form`. Only a real difference counts as a correction. */
export const applyMarkerForm = (marker, form) => {
  const [result, low, high] = [form.result, form.refLow, form.refHigh].map(
    readFigure,
  );
  const keepsCode = form.code === marker.code;
  const facts = {
    code: form.code,
    // A known marker's name is shown in the app's language, whichever it was stored in.
    name: keepsCode && form.code !== UNKNOWN_CODE ? marker.name : form.name,
    value: result?.number ?? null,
    valueText: result ? null : form.result,
    comparator: result?.comparator ?? null,
    unit: form.unit === marker.unit ? marker.unit : spellUnit(form.unit),
    refLow: low?.number ?? null,
    refHigh: high?.number ?? null,
  };
  const isCorrected = Object.keys(facts).some(
    key => facts[key] !== marker[key],
  );
  return {
    ...marker,
    ...facts,
    refText: low || high ? null : marker.refText,
    decimals: {
      value: result?.decimals ?? 0,
      refLow: low?.decimals ?? 0,
      refHigh: high?.decimals ?? 0,
    },
    flag:
      isCorrected || form.code !== UNKNOWN_CODE ? flagOf(facts) : marker.flag,
    explanation: keepsCode ? marker.explanation : '',
    needsCheck: false,
    editedByUser: isCorrected || marker.editedByUser,
  };
};
