import { buildProducts } from '../../server/imports/medicines/buildProducts.js';
import { readBdaEntry } from '../../server/imports/medicines/readBda.js';

const entriesOf = (line, row) => {
  const [name, nameBg, substance, atc, form, strength, sizes, holder = ''] =
    line.trim().split('|');
  return sizes.split(';').map(size => {
    const [count, content = ''] = size.split(' of ');
    return readBdaEntry({
      registration: String(row + 1),
      description: `${strength} ${form} ${nameBg}`,
      supply: /^[CJ]/.test(atc) ? 'По лекарско' : 'Без лекарско',
      formBg: '',
      container: /injection/.test(form) ? 'Ampoule' : '',
      ...{ name, substance, atc, form, strength, count, content, holder },
    });
  });
};

/**
 * Products as the server holds them, every pack with a state price. Each line is
 * `name|nameBg|substance|atc|form|strength|20;10 of 2 ml|holder`. A pack's id is `name strength/size`.
 */
export const productsOf = lines => {
  const entries = lines.trim().split('\n').flatMap(entriesOf);
  const priced = entries.map((entry, at) => ({
    ...entry,
    nationalNumber: String(at + 1),
    amountMinor: 500,
  }));
  return buildProducts([
    { kind: 'bda', entries },
    { kind: 'ncpr_prescription', entries: priced },
  ]).map(({ facts, packs }) => {
    const id = `${facts.name} ${facts.strength}`.trim();
    return {
      ...facts,
      id,
      registered: true,
      packs: packs.map(pack => ({
        ...pack.facts,
        id: `${id}/${pack.sizeKey}`,
        registered: true,
      })),
    };
  });
};
