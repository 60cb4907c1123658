import { wordsOf } from '@neven/domain/text/fold';

const RESPELLINGS = {
  losenge: 'lozenge',
  suppositorie: 'suppository',
  pessarie: 'pessary',
  siringe: 'syringe',
  cutatenous: 'cutaneous',
  patche: 'patch',
  talet: 'tablet',
};
const FILLERS = new Set(['a', 'and', 'for', 'in', 'or']);

const formWords = form =>
  wordsOf(form)
    .filter(word => !FILLERS.has(word))
    .map(word => word.replace(/(?<![siua])s$/, ''))
    .map(word => (Object.hasOwn(RESPELLINGS, word) ? RESPELLINGS[word] : word));

/** Equal for `capsules, hard` and `Hard capsule`. */
export const formKey = form => formWords(form).sort().join(' ');

/** Like `formKey`, but plain, coated and film-coated tablets are one form. */
export const interchangeableFormKey = form => {
  const words = formWords(form);
  return (
    words.includes('tablet')
      ? words.filter(word => !/^(film|coated|filmcoated)$/.test(word))
      : words
  )
    .sort()
    .join(' ');
};

const UNIT_BY_FORM = [
  [/lozenge|pastille/, 'lozenge'],
  [/tablet/, 'tablet'],
  [/capsule/, 'capsule'],
  [/suppository/, 'suppository'],
  [/pessary|ovule/, 'pessary'],
  [/patch|plaster/, 'patch'],
  [/gum|film|implant/, 'piece'],
];

/** The unit of a form that comes in pieces. Null for liquids, powders and creams. */
export const pieceUnitOf = form => {
  const key = formKey(form);
  return UNIT_BY_FORM.find(([pattern]) => pattern.test(key))?.[1] ?? null;
};
